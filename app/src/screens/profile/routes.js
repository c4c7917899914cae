import { DeleteAccount } from './DeleteAccount';
import { EditEmail } from './EditEmail';
import { EditName } from './EditName';
import { EditPassword } from './EditPassword';
import { Profile } from './Profile';
import { SignedInDevices } from './SignedInDevices';

export default [
  { name: 'Profile', path: 'account/profile', title: 'Profile', component: Profile },
  { name: 'EditName', path: 'account/name', title: 'Edit name', component: EditName },
  { name: 'EditEmail', path: 'account/email', title: 'Change e-mail', component: EditEmail },
  { name: 'EditPassword', path: 'account/password', title: 'Change password', component: EditPassword },
  {
    name: 'SignedInDevices',
    path: 'account/devices',
    title: 'Signed-in devices',
    component: SignedInDevices,
  },
  { name: 'DeleteAccount', path: 'account/delete', title: 'Delete account', component: DeleteAccount },
].map((route) => ({ ...route, place: 'account' }));
