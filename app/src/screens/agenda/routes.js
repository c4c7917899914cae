import { Agenda } from './Agenda';
import { CalendarFeed } from './CalendarFeed';

export default [
  {
    name: 'Agenda',
    place: 'account',
    path: 'account/agenda',
    title: 'All my clubs',
    component: Agenda,
  },
  {
    name: 'CalendarFeed',
    place: 'account',
    path: 'account/calendar',
    title: 'Calendar feed',
    component: CalendarFeed,
    icon: 'calendar-sync-outline',
    row: { group: 'news', says: 'Your bookings, in your own calendar' },
  },
];
