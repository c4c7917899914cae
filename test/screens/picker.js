import { addDependant, enrol, signUp, startClub } from '../support/people.js';

const LONG_NAME =
  'The Upper and Lower Little Marden Amateur Operatic, Dramatic, Horticultural and Bell-Ringing Society (established 1887)';

async function someoneInLongNamedClubs({ server }) {
  const [busy, secretary] = await Promise.all([signUp(server, { name: 'Jo Marsh' }), signUp(server)]);
  const child = await addDependant(busy, { name: 'Bartholomew Featherstonehaugh-Montgomery' });
  const society = await startClub(secretary, { name: LONG_NAME, kind: 'community' });
  await enrol(society, 'member', { person: busy, dependantIds: [child.id] });
  await startClub(busy, { name: 'Tuesday Knitters', kind: 'other' });
  const inviting = await startClub(secretary, { name: 'Marden Harriers' });
  await inviting.founder.post('/invitations', { email: busy.email, role: 'coach' });
  return { busy, society };
}

export default [
  { name: 'after signing in', route: 'Start', who: 'sam', at: '/', shows: 'Little Marden Village Hall' },
  { name: 'a parent', route: 'ClubPicker', who: 'priya', at: '/account/clubs', shows: 'Rohan Nair' },
  {
    name: 'no club yet',
    route: 'Start',
    setUp: async ({ server }) => ({ newcomer: await signUp(server) }),
    who: 'newcomer',
    at: '/',
    shows: "You're not in any club yet",
  },
  { name: 'no club, one invitation', route: 'Start', who: 'nina', at: '/', shows: 'Invited as member' },
  {
    name: 'sheet',
    who: 'sam',
    at: ({ clubs }) => `/c/${clubs.football.id}`,
    steps: ({ press }) => press(/^Switch club/),
    shows: 'Ashcombe Community Choir',
  },
  {
    name: 'sheet with long names and an invitation',
    setUp: someoneInLongNamedClubs,
    who: 'busy',
    at: ({ society }) => `/c/${society.id}`,
    steps: ({ press }) => press(/^Switch club/),
    shows: 'Invited as coach',
  },
  {
    name: 'no access',
    who: 'tom',
    at: ({ clubs }) => `/c/${clubs.choir.id}/manage`,
    shows: "You don't have access",
  },
  {
    name: 'not in this club',
    who: 'tom',
    at: ({ clubs }) => `/c/${clubs.football.id}/sessions`,
    shows: "You're not in this club",
  },
  {
    name: 'only invited to this club',
    who: 'nina',
    at: ({ clubs }) => `/c/${clubs.choir.id}/sessions`,
    shows: 'See the invitation',
  },
  { name: 'unknown address', who: 'tom', at: '/account/nowhere', shows: "There's nothing at this address" },
];
