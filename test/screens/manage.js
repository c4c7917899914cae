import { signUp, startClub } from '../support/people.js';

const atFootball = (name, route, path, shows) => ({
  name,
  route,
  who: 'sam',
  at: ({ clubs }) => `/c/${clubs.football.id}/${path}`,
  shows,
});

const person = (name, search, shows) => ({
  name,
  route: 'Person',
  who: 'sam',
  setUp: async ({ clubs }) => ({ row: (await clubs.football.founder.list(`/members?search=${search}`))[0] }),
  at: ({ clubs, row }) => `/c/${clubs.football.id}/people/${row.id}`,
  shows,
});

export default [
  atFootball('tiles', 'Manage', 'manage', 'Adults'),
  atFootball('people', 'People', 'people', 'dan@hatstand.test'),
  { ...atFootball('people for a coach', 'People', 'people', 'Anaya Nair'), who: 'dan' },
  {
    ...atFootball('nobody found', 'People', 'people', 'Nobody matches'),
    steps: ({ type }) => type('Search people', 'zzz'),
  },
  person('an adult', 'siobhan', 'Family in this club'),
  person('a child', 'bartholomew', 'Date of birth'),
  person('an invitation', 'kofi', 'Waiting for an answer'),
  atFootball('invite', 'Invite', 'invite', '30 days to accept'),
  atFootball('join link', 'JoinLink', 'join-link', 'Anyone with the link'),
  {
    name: 'join link turned off',
    route: 'JoinLink',
    async setUp({ server }) {
      const club = await startClub(await signUp(server));
      await club.founder.patch('/club', { joinByCode: false });
      return { club, secretary: club.founder };
    },
    who: 'secretary',
    at: ({ club }) => `/c/${club.id}/join-link`,
    shows: 'Joining by code is off',
  },
  atFootball('settings', 'ClubSettings', 'settings', 'Refund policy'),
  atFootball('log', 'ClubLog', 'log', /Today|Yesterday/),
];
