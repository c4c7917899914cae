import { NEXT_BOOKINGS } from '../../services/bookings';
import { MEMBERSHIPS } from '../../services/memberships';
import { UNPAID } from '../../services/payments';
import { NEXT_SESSIONS } from '../../services/sessions';
import { LATEST_ANNOUNCEMENTS } from '../../services/threads';
import { Home } from './Home';

export default [
  {
    name: 'Home',
    place: 'tab',
    path: '',
    title: 'Home',
    component: Home,
    icon: 'home-outline',
    warm: [NEXT_BOOKINGS, NEXT_SESSIONS, UNPAID, MEMBERSHIPS, LATEST_ANNOUNCEMENTS],
  },
];
