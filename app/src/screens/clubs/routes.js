import { Invitation } from './Invitation';
import { JoinClub } from './JoinClub';
import { MyClubs } from './MyClubs';
import { Permissions } from './Permissions';
import { StartClub } from './StartClub';

export default [
  {
    name: 'StartClub',
    place: 'account',
    path: 'account/start-club',
    title: 'Start a club',
    component: StartClub,
  },
  { name: 'JoinClub', place: 'account', path: 'join/:code?', title: 'Join a club', component: JoinClub },
  {
    name: 'Invitation',
    place: 'account',
    path: 'invite/:clubId',
    title: 'Invitation',
    component: Invitation,
  },
  {
    name: 'MyClubs',
    place: 'account',
    path: 'account/roles',
    title: 'Clubs and roles',
    component: MyClubs,
    icon: 'hat-fedora',
    row: { group: 'family', says: 'See your role in each club, or leave one' },
  },
  {
    name: 'Permissions',
    place: 'club',
    path: 'permissions',
    title: 'What can I do here?',
    component: Permissions,
  },
];
