import { BrandHeader } from '../../navigation/BrandHeader';
import { ClubPicker } from './ClubPicker';
import { Start } from './Start';

const page = {
  place: 'account',
  title: 'Your clubs',
  options: { animation: 'none', header: () => <BrandHeader /> },
};

export default [
  { ...page, name: 'Start', path: '', component: Start },
  { ...page, name: 'ClubPicker', path: 'account/clubs', component: ClubPicker },
];
