import { COMMITTEE, IN_CLUB, STAFF, VERIFIED } from '../../support/matrix.js';
import { addDependant, enrol, memberRow, newAddress, signUp, startClub } from '../../support/people.js';

const details = { name: 'Tuesday Singers', kind: 'choir', currency: 'GBP', timeZone: 'Europe/London' };

const anotherClub = ({ club }) => startClub(club.founder);

const itsCode = async (world) => ({ body: { joinCode: (await anotherClub(world)).joinCode } });

const invitedTo = (answer) => async (world, who) => {
  const club = await startClub(await signUp(world.server));
  await club.founder.post('/invitations', { email: who.email, role: 'coach' });
  return { path: `/clubs/${club.id}/${answer}` };
};

const pathOf = async (club, person) => `/members/${(await memberRow(club, person)).id}`;

const invitationPath = async ({ founder }) =>
  `/members/${(await founder.post('/invitations', { email: newAddress(), role: 'member' })).id}`;

// Only a caller who will succeed needs someone new to act on.
const someoneFor = ({ club, callers }, who) => (who === callers.committee ? enrol(club) : callers.member);

const ownChild = (prefix, body) => async (world, who) => ({
  path: `${prefix}/${(await addDependant(who)).id}`,
  body,
});

const forCommittee = (route, can, ask) => ({ route, allowed: COMMITTEE, can, ask });

export default [
  { route: 'GET /clubs', allowed: VERIFIED },
  { route: 'POST /clubs', allowed: VERIFIED, ask: () => ({ body: details }) },
  {
    route: 'GET /clubs/preview',
    allowed: VERIFIED,
    ask: ({ club }) => ({ path: `/clubs/preview?joinCode=${club.joinCode}` }),
  },
  { route: 'POST /clubs/join', allowed: VERIFIED, ask: itsCode },
  { route: 'GET /clubs/:id/invitation', allowed: VERIFIED, ask: invitedTo('invitation') },
  { route: 'POST /clubs/:id/accept', allowed: VERIFIED, ask: invitedTo('accept') },
  { route: 'POST /clubs/:id/decline', allowed: VERIFIED, ask: invitedTo('decline') },

  { route: 'GET /club', allowed: IN_CLUB, can: 'club.view' },
  { route: 'POST /club/leave', allowed: IN_CLUB, can: 'club.leave', alone: true },
  forCommittee('PATCH /club', 'club.manage', () => ({ body: { refundPolicy: 'Ask the treasurer.' } })),
  { ...forCommittee('POST /club/join-code', 'club.manage'), alone: true },
  forCommittee('GET /log', 'log.view'),

  { route: 'GET /members', allowed: STAFF, can: 'member.list' },
  forCommittee('GET /members/counts', 'member.details'),
  forCommittee('GET /members/:id', 'member.details', async ({ club, callers }) => ({
    path: await pathOf(club, callers.member),
  })),
  forCommittee('PATCH /members/:id', 'member.manage', async (world, who) => ({
    path: await pathOf(world.club, await someoneFor(world, who)),
    body: { role: 'coach' },
  })),
  forCommittee('PATCH /members/:id', 'member.manage', async ({ club }) => ({
    path: await invitationPath(club),
    body: { role: 'coach' },
  })),
  forCommittee('DELETE /members/:id', 'member.manage', async (world, who) => ({
    path: await pathOf(world.club, await someoneFor(world, who)),
  })),
  forCommittee('DELETE /members/:id', 'member.manage', async ({ club }) => ({
    path: await invitationPath(club),
  })),
  forCommittee('POST /invitations', 'member.manage', () => ({
    body: { email: newAddress(), role: 'coach' },
  })),

  { route: 'GET /dependants', allowed: VERIFIED },
  {
    route: 'POST /dependants',
    allowed: VERIFIED,
    ask: () => ({ body: { name: 'Robin Taylor', dateOfBirth: '2017-05-14' } }),
  },
  { route: 'PATCH /dependants/:id', allowed: VERIFIED, ask: ownChild('/dependants', { name: 'Robyn' }) },
  { route: 'DELETE /dependants/:id', allowed: VERIFIED, ask: ownChild('/dependants') },
  ...['PUT', 'DELETE'].map((method) => ({
    route: `${method} /club/dependants/:id`,
    allowed: IN_CLUB,
    can: 'family.enrol',
    ask: ownChild('/club/dependants'),
  })),
];
