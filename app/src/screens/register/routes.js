import { Attendance } from './Attendance';
import { PersonAttendance } from './PersonAttendance';
import { Register } from './Register';
import { Registers } from './Registers';
import { UnsentMarks } from './UnsentMarks';

export default [
  {
    name: 'Register',
    place: 'club',
    path: 'sessions/:sessionId/register',
    title: 'Register',
    component: Register,
    needs: 'register.take',
  },
  {
    name: 'Registers',
    place: 'club',
    path: 'registers',
    title: 'Registers',
    component: Registers,
    needs: 'register.take',
    icon: 'clipboard-check-outline',
    tile: { group: 'sessions', says: "Take this week's, even offline" },
  },
  {
    name: 'Attendance',
    place: 'club',
    path: 'attendance',
    title: 'Attendance',
    component: Attendance,
    needs: 'attendance.review',
    icon: 'chart-box-outline',
    tile: { group: 'sessions', says: 'Who came, by session or person' },
  },
  {
    name: 'PersonAttendance',
    place: 'club',
    path: 'attendance/:personRef',
    title: 'Attendance',
    component: PersonAttendance,
    needs: 'attendance.review',
  },
  {
    name: 'UnsentMarks',
    place: 'account',
    path: 'account/marks',
    title: 'Unsent marks',
    component: UnsentMarks,
  },
];
