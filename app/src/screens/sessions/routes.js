import { ALL_SESSIONS, CATEGORIES } from '../../services/sessions';
import { Attendees } from './Attendees';
import { CopySession, EditSession, NewSession } from './form/screens';
import { SessionDetail } from './SessionDetail';
import { Sessions } from './Sessions';

export default [
  {
    name: 'Sessions',
    place: 'tab',
    path: 'sessions',
    title: 'Sessions',
    component: Sessions,
    icon: 'calendar-month-outline',
    warm: [ALL_SESSIONS, CATEGORIES],
  },
  {
    name: 'NewSession',
    place: 'club',
    path: 'sessions/new',
    title: 'New session',
    component: NewSession,
    needs: 'session.create',
    icon: 'calendar-plus',
    tile: { group: 'sessions', says: 'Or an event, once or every week' },
  },
  {
    name: 'ManageSessions',
    place: 'club',
    path: 'programme',
    title: 'Sessions and events',
    component: Sessions,
    needs: 'session.edit',
    icon: 'calendar-edit',
    tile: { group: 'sessions', says: 'Edit, copy or cancel one' },
  },
  {
    name: 'SessionDetail',
    place: 'club',
    path: 'sessions/:sessionId',
    title: 'Session',
    component: SessionDetail,
  },
  {
    name: 'EditSession',
    place: 'club',
    path: 'sessions/:sessionId/edit',
    title: 'Edit session',
    component: EditSession,
    needs: 'session.edit',
  },
  {
    name: 'CopySession',
    place: 'club',
    path: 'sessions/:sessionId/copy',
    title: 'Copy session',
    component: CopySession,
    needs: 'session.create',
  },
  {
    name: 'Attendees',
    place: 'club',
    path: 'sessions/:sessionId/bookings',
    title: 'Who is booked',
    component: Attendees,
    needs: 'register.take',
  },
];
