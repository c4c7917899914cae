import { editSession } from '../support/bookings.js';
import { addSession, signUp, startClub } from '../support/people.js';
import { setUpRegister } from '../support/registers.js';

const inFootball = (path) => (samples) => `/c/${samples.clubs.football.id}/${path(samples)}`;
const today = inFootball(({ sessions }) => `sessions/${sessions.training.id}/register`);
const lastWeek = (suffix) =>
  inFootball(({ sessions }) => `sessions/${sessions.training.earlier.at(-1).id}${suffix}`);
const attendance = (query = '') => inFootball(() => `attendance${query}`);

async function newClub({ server }) {
  const club = await startClub(await signUp(server));
  const session = await addSession(club, { startsAt: server.clock.after({ days: 30 }) });
  return { club, secretary: club.founder, session };
}

const inNewClub = (path) => ({
  setUp: newClub,
  who: 'secretary',
  at: (made) => `/c/${made.club.id}/${path(made)}`,
});

async function cancelled({ server }) {
  const made = await setUpRegister(server);
  await editSession(made.coach, made.session, { status: 'cancelled' });
  return made;
}

const pressing =
  (...names) =>
  async ({ press }) => {
    for (const name of names) await press(name);
  };

const refused = (...then) => ({
  setUp: cancelled,
  who: 'coach',
  at: ({ path }) => path,
  steps: pressing('Add a walk-in', 'Ada', 'Ben', 'Done', 'Save', ...then),
});

export default [
  { name: 'not taken', route: 'Register', who: 'dan', at: today, shows: 'Anaya Nair' },
  {
    name: 'being taken',
    route: 'Register',
    setUp: ({ server }) => setUpRegister(server),
    who: 'coach',
    at: ({ path }) => path,
    steps: pressing('Present: Ada', 'Absent: Ben', 'Add a walk-in', 'Zoë Møller', 'Done'),
    shows: '3 marks to save',
  },
  {
    name: 'taken by two',
    route: 'Register',
    who: 'dan',
    at: lastWeek('/register'),
    shows: 'Check who is here',
  },
  {
    name: 'one name found',
    route: 'Register',
    who: 'sam',
    at: lastWeek('/register'),
    steps: ({ type }) => type('Find on the register', 'tobi'),
    shows: 'Was marked absent by Dan Whitlock',
  },
  {
    name: 'walk-in search',
    route: 'Register',
    who: 'dan',
    at: today,
    steps: pressing('Add a walk-in'),
    shows: 'Elif Demir',
  },
  {
    name: 'nobody booked',
    route: 'Register',
    ...inNewClub(({ session }) => `sessions/${session.id}/register`),
    shows: 'Nobody has booked',
  },
  { name: 'refused', route: 'Register', ...refused(), shows: 'See unsent marks' },
  {
    name: 'nothing unsent',
    route: 'UnsentMarks',
    who: 'dan',
    at: '/account/marks',
    shows: 'Nothing is waiting',
  },
  { name: 'unsent', route: 'UnsentMarks', ...refused('See unsent marks'), shows: 'Try again' },
  { name: 'refused on Home', route: 'Home', ...refused('Back'), shows: 'See unsent marks' },
  {
    name: 'this week',
    route: 'Registers',
    who: 'sam',
    at: inFootball(() => 'registers'),
    shows: 'Goalkeeping clinic',
  },
  { name: 'none this week', route: 'Registers', ...inNewClub(() => 'registers'), shows: 'No registers' },
  { name: 'attendance by session', route: 'Attendance', who: 'sam', at: attendance(), shows: '% came' },
  {
    name: 'attendance by person',
    route: 'Attendance',
    who: 'sam',
    at: attendance('?by=person'),
    shows: 'Anaya Nair',
  },
  {
    name: 'attendance dates',
    route: 'Attendance',
    who: 'sam',
    at: attendance(),
    steps: pressing('Dates…'),
    shows: 'Last day',
  },
  {
    name: 'no attendance',
    route: 'Attendance',
    ...inNewClub(() => 'attendance'),
    shows: 'No sessions on these days',
  },
  {
    name: 'one person',
    route: 'PersonAttendance',
    who: 'sam',
    at: inFootball(({ children }) => `attendance/${children.tobi.id}`),
    shows: 'Tobi Adeyemi',
  },
  {
    name: 'mark on a past booking',
    route: 'SessionDetail',
    who: 'marcus',
    at: lastWeek(''),
    shows: 'Marked late',
  },
  {
    name: 'marks on past bookings',
    route: 'Sessions',
    who: 'marcus',
    at: inFootball(() => 'sessions?mine=1&past=1'),
    shows: 'Tobi Adeyemi: late',
  },
];
