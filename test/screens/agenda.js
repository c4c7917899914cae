import { book } from '../support/bookings.js';
import { signUp } from '../support/people.js';
import { twoClubFamily } from '../support/twoClubFamily.js';

const agenda = { route: 'Agenda', at: '/account/agenda' };
const feed = { route: 'CalendarFeed', at: '/account/calendar' };
const asNewcomer = { setUp: async ({ server }) => ({ newcomer: await signUp(server) }), who: 'newcomer' };

export default [
  { ...agenda, name: 'all my clubs', who: 'sam', shows: '(coaching)' },
  { ...agenda, ...asNewcomer, name: 'nothing booked', shows: 'Nothing booked yet' },
  {
    ...agenda,
    name: 'a clash',
    async setUp({ server }) {
      const { parent, drama, rehearsal, ben } = await twoClubFamily(server);
      await book(parent.in(drama), rehearsal, ben);
      return { parent };
    },
    who: 'parent',
    shows: 'Clashes with Panto rehearsal',
  },
  {
    name: 'warning before booking',
    route: 'SessionDetail',
    setUp: ({ server }) => twoClubFamily(server),
    who: 'parent',
    at: ({ drama, rehearsal }) => `/c/${drama.id}/sessions/${rehearsal.id}`,
    shows: 'This clashes',
  },
  { ...feed, name: 'feed off', who: 'sam', shows: 'Turn the feed on' },
  {
    ...feed,
    ...asNewcomer,
    name: 'feed on',
    steps: ({ press }) => press('Turn the feed on'),
    shows: 'Your private address',
  },
];
