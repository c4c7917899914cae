import { NewAccount, OtherAddress } from './NewAccount';
import { PasswordReset } from './PasswordReset';
import { Verify } from './Verify';
import { Welcome } from './Welcome';

export default [
  { name: 'Welcome', place: 'welcome', path: '', title: 'Welcome', component: Welcome },
  {
    name: 'NewAccount',
    place: 'welcome',
    path: 'account/register',
    title: 'Register',
    component: NewAccount,
  },
  {
    name: 'PasswordReset',
    place: 'welcome',
    path: 'account/reset',
    title: 'Reset your password',
    component: PasswordReset,
  },
  {
    name: 'Verify',
    place: 'unverified',
    path: 'account/verify',
    title: 'Check your e-mail',
    component: Verify,
  },
  {
    name: 'OtherAddress',
    place: 'unverified',
    path: 'account/other-address',
    title: 'Use another address',
    component: OtherAddress,
  },
];
