import { signUp, startClub } from '../support/people.js';

const joinAs = (name, who, at, shows) => ({ name, route: 'JoinClub', who, at, shows });

const permissionsAt = (club, shows) => ({
  name: `permissions at the ${club}`,
  route: 'Permissions',
  who: 'sam',
  at: ({ clubs }) => `/c/${clubs[club].id}/permissions`,
  shows,
});

const start = { route: 'StartClub', who: 'tom', at: '/account/start-club' };

export default [
  { ...start, name: 'start a club', shows: 'Kind of club' },
  {
    ...start,
    name: 'start with errors',
    steps: ({ press }) => press('Start'),
    shows: "Enter the club's name",
  },
  joinAs('enter a code', 'nina', '/join', "Enter your club's code"),
  joinAs('join by link', 'priya', ({ clubs }) => `/join/${clubs.hall.joinCode}`, 'Who is joining?'),
  {
    ...joinAs(
      'join a club with a long name',
      'tom',
      ({ club }) => `/join/${club.joinCode}`,
      'Who is joining?',
    ),
    setUp: async ({ server }) => ({
      club: await startClub(await signUp(server), {
        name: 'Upper and Lower Marden Amateur Operatic '.repeat(3),
      }),
    }),
  },
  {
    name: 'invitation',
    route: 'Invitation',
    who: 'nina',
    at: ({ clubs }) => `/invite/${clubs.choir.id}`,
    shows: 'From Margaret Ellery',
  },
  { name: 'clubs and roles', route: 'MyClubs', who: 'sam', at: '/account/roles', shows: 'Start a club' },
  permissionsAt('choir', "You're a coach here"),
  permissionsAt('hall', "You're a member here"),
  {
    ...permissionsAt('hall', 'You take Zara Okafor with you'),
    name: 'leaving',
    steps: ({ press }) => press('Leave this club'),
  },
];
