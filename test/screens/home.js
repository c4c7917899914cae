import { signUp, startClub } from '../support/people.js';

const homeOf =
  (key) =>
  ({ clubs }) =>
    `/c/${clubs[key].id}`;

export default [
  { name: 'parent', route: 'Home', who: 'siobhan', at: homeOf('football'), shows: "Niamh O'Connor" },
  { name: 'coach', route: 'Home', who: 'dan', at: homeOf('football'), shows: "You're coaching" },
  { name: 'committee', route: 'Home', who: 'sam', at: homeOf('football'), shows: 'to settle' },
  {
    name: 'new club',
    route: 'Home',
    async setUp({ server }) {
      const secretary = await signUp(server);
      return { secretary, club: await startClub(secretary) };
    },
    who: 'secretary',
    at: ({ club }) => `/c/${club.id}`,
    shows: 'Get your club started',
  },
];
