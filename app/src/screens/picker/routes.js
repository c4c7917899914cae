import { ClubPicker } from './ClubPicker';
import { Start } from './Start';

const page = { place: 'account', title: 'Your clubs', header: false, options: { animation: 'none' } };

export default [
  { ...page, name: 'Start', path: '', component: Start },
  { ...page, name: 'ClubPicker', path: 'account/clubs', component: ClubPicker },
];
