import { addSession, createAccount, enrol, memberRow, startClub } from './people.js';

async function clubWithSession(server, { name, kind, ...session }) {
  const club = await startClub(await createAccount(server, { name: 'Pat Secretary' }), { name, kind });
  return { ...club, session: await addSession(club, session) };
}

/** Someone who is committee at `football` and a member of `choir`. Each club has one `session`. */
export async function inTwoClubs(server) {
  const [person, football, choir] = await Promise.all([
    createAccount(server, { name: 'Jo Marsh' }),
    clubWithSession(server, { name: 'Riverside Juniors', kind: 'sport', title: 'Penalty practice' }),
    clubWithSession(server, {
      name: 'Ashcombe Choir',
      kind: 'choir',
      title: 'Carol rehearsal',
      venue: 'Nave',
    }),
  ]);
  await enrol(football, 'committee', { person });
  await enrol(choir, 'member', { person });
  return { person, football, choir };
}

const memberPath = async (club, person) => `/members/${(await memberRow(club, person)).id}`;

export const setRole = async (club, person, role) =>
  club.founder.patch(await memberPath(club, person), { role });

export const removeFrom = async (club, person) => club.founder.delete(await memberPath(club, person));
