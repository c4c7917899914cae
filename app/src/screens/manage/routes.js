import { MEMBER_COUNTS } from '../../services/members';
import { ClubLog } from './ClubLog';
import { ClubSettings } from './ClubSettings';
import { Invite } from './Invite';
import { JoinLink } from './JoinLink';
import { Manage } from './Manage';
import { People } from './People';
import { Person } from './Person';

export default [
  {
    name: 'Manage',
    place: 'tab',
    path: 'manage',
    title: 'Manage',
    component: Manage,
    needs: 'club.manage',
    icon: 'view-dashboard-outline',
    warm: [MEMBER_COUNTS],
  },
  {
    name: 'People',
    place: 'club',
    path: 'people',
    title: 'People and roles',
    component: People,
    needs: 'member.list',
    icon: 'account-group',
    tile: { group: 'people', says: 'Find someone, or change their role' },
  },
  {
    name: 'Person',
    place: 'club',
    path: 'people/:memberId',
    title: 'Details',
    component: Person,
    needs: 'member.details',
  },
  {
    name: 'Invite',
    place: 'club',
    path: 'invite',
    title: 'Invite someone',
    component: Invite,
    needs: 'member.manage',
    icon: 'email-plus-outline',
    tile: { group: 'people', says: 'By e-mail, with a role' },
  },
  {
    name: 'JoinLink',
    place: 'club',
    path: 'join-link',
    title: 'Join link',
    component: JoinLink,
    needs: 'club.manage',
    icon: 'qrcode',
    tile: { group: 'people', says: 'Show, share or renew the code' },
  },
  {
    name: 'ClubSettings',
    place: 'club',
    path: 'settings',
    title: 'Club settings',
    component: ClubSettings,
    needs: 'club.manage',
    icon: 'cog-outline',
    tile: { group: 'club', says: 'Name, how to pay and refunds' },
  },
  {
    name: 'ClubLog',
    place: 'club',
    path: 'log',
    title: 'Club log',
    component: ClubLog,
    needs: 'log.view',
    icon: 'history',
    tile: { group: 'club', says: 'Who did what, and when' },
  },
];
