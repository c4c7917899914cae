import { NEXT_BOOKINGS } from '../../services/bookings';
import { NEXT_SESSIONS } from '../../services/sessions';
import { Home } from './Home';

export default [
  {
    name: 'Home',
    place: 'tab',
    path: '',
    title: 'Home',
    component: Home,
    icon: 'home-outline',
    warm: [NEXT_BOOKINGS, NEXT_SESSIONS],
  },
];
