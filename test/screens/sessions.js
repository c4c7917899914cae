import { addDependant, addSession, enrol, signUp, startClub } from '../support/people.js';

const list =
  (query = '') =>
  ({ clubs }) =>
    `/c/${clubs.football.id}/sessions${query}`;
const sample =
  (key, suffix = '') =>
  ({ sessions }) =>
    `/c/${sessions[key].clubId}/sessions/${sessions[key].id}${suffix}`;
const ownList = ({ club }) => `/c/${club.id}/sessions`;
const ownSession = ({ club, session }) => `/c/${club.id}/sessions/${session.id}`;

const LONG =
  'The Annual Inter-Parish Championship for Handbell Ringers, Morris Dancers and Friends of Llanfairpwllgwyngyll Hall';

/** A parent in a club of their own making, which has one session unless `details` is null. */
const ownClub =
  (details, clubDetails) =>
  async ({ server }) => {
    const club = await startClub(await signUp(server), clubDetails);
    const person = await signUp(server, { name: 'Ann Lee' });
    const child = await addDependant(person, { name: 'Robin Lee' });
    const parent = await enrol(club, 'member', { person, dependantIds: [child.id] });
    return { club, parent, session: details && (await addSession(club, details)) };
  };

const abroad = ownClub(
  { title: LONG, venue: LONG, category: LONG, price: 125_000 },
  { timeZone: 'Pacific/Chatham' },
);

export default [
  { name: 'list', route: 'Sessions', who: 'sam', at: list(), shows: 'Goalkeeping clinic' },
  { name: 'past bookings', route: 'Sessions', who: 'priya', at: list('?mine=1&past=1'), shows: 'Finished' },
  {
    name: 'nothing to coach',
    route: 'Sessions',
    who: 'sam',
    at: list('?coaching=1'),
    shows: 'Nothing to coach',
  },
  {
    name: 'empty',
    route: 'Sessions',
    setUp: ownClub(null),
    who: 'parent',
    at: ownList,
    shows: 'No sessions',
  },
  {
    name: 'long names abroad',
    route: 'Sessions',
    setUp: abroad,
    who: 'parent',
    at: ownList,
    shows: '£1,250.00',
  },
  {
    name: 'from Manage',
    route: 'ManageSessions',
    who: 'graham',
    at: ({ clubs }) => `/c/${clubs.hall.id}/programme`,
    shows: 'Repair café',
  },
  { name: 'detail', route: 'SessionDetail', who: 'priya', at: sample('seniors'), shows: 'Who is coming?' },
  {
    name: 'detail booked',
    route: 'SessionDetail',
    who: 'siobhan',
    at: sample('match'),
    shows: 'Your booking',
  },
  {
    name: 'detail for committee',
    route: 'SessionDetail',
    who: 'sam',
    at: sample('clinic'),
    shows: 'No. 1 on the waitlist',
  },
  {
    name: 'detail for its coach',
    route: 'SessionDetail',
    who: 'dan',
    at: sample('match'),
    shows: 'Need a place too?',
  },
  { name: 'detail full', route: 'SessionDetail', who: 'dan', at: sample('clinic'), shows: 'Join waitlist' },
  {
    name: 'detail cancelled',
    route: 'SessionDetail',
    who: 'arthur',
    at: sample('repairCafe'),
    shows: 'This event is cancelled',
  },
  {
    name: 'detail with long names',
    route: 'SessionDetail',
    setUp: abroad,
    who: 'parent',
    at: ownSession,
    shows: 'Who is coming?',
  },
  {
    name: 'confirmation',
    route: 'SessionDetail',
    setUp: ownClub({}),
    who: 'parent',
    at: ownSession,
    async steps({ press }) {
      await press('Robin Lee');
      await press('Book');
    },
    shows: 'Booking confirmed',
  },
  {
    name: 'who is booked',
    route: 'Attendees',
    who: 'sam',
    at: sample('clinic', '/bookings'),
    shows: 'No. 2 on the waitlist',
  },
  {
    name: 'book someone on',
    route: 'Attendees',
    who: 'sam',
    at: sample('clinic', '/bookings'),
    steps: ({ press }) => press('Book someone on'),
    shows: 'Anaya Nair',
  },
  { name: 'new', route: 'NewSession', who: 'sam', at: list('/new'), shows: 'No coach' },
  {
    name: 'form with errors',
    route: 'NewSession',
    who: 'sam',
    at: list('/new'),
    async steps({ press, type }) {
      await type('Capacity', '0');
      await press('Save');
    },
    shows: '1 to 500',
  },
  { name: 'copy', route: 'CopySession', who: 'sam', at: sample('camp', '/copy'), shows: 'Dan Whitlock' },
  {
    name: 'edit as coach',
    route: 'EditSession',
    who: 'dan',
    at: sample('match', '/edit'),
    shows: 'Only the committee can',
  },
];
