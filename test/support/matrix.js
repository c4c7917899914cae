// The files of test/server/matrix/ hold the expected answers for every route and socket event. They never
// import the permission table that they check. A row is:
//
//   route or event   as it is declared
//   allowed          the callers who succeed. The others get 401 if signed out, and otherwise 403.
//   can              the action that must be in `can` for just those callers
//   ask(world, who)  makes whatever the call needs, and gives `{ path, body, about }`, or `{ frame, about }`.
//                    `who` is the caller if they are in the club or allowed, and otherwise the plain member.
//                    `about` is the path of the thing whose `can` applies: the club's unless given.
//                    Between them, a route's rows must fill in every id that it takes.
//   alone            the call changes who the caller is, so it gets callers of its own
//   refuses(reply)   for a route that refuses another club's id with something other than an error
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { clientFor } from './client.js';
import { addSession, createAccount, enrol, signUp, startClub } from './people.js';
import { connectSocket } from './socket.js';

export const COMMITTEE = ['committee'];
export const SESSION_STAFF = ['assignedCoach', ...COMMITTEE];
export const STAFF = ['coach', ...SESSION_STAFF];
export const IN_CLUB = ['member', ...STAFF];
export const VERIFIED = ['stranger', 'invited', 'left', 'otherCommittee', ...IN_CLUB];
export const SIGNED_IN = ['unverified', ...VERIFIED];
export const ANYONE = ['signedOut', ...SIGNED_IN];

export async function loadRows() {
  const folder = new URL('../server/matrix/', import.meta.url);
  const files = await Promise.all(readdirSync(folder).map((file) => import(new URL(file, folder))));
  return files.flatMap((file) => file.default);
}

async function someoneWho(server, does) {
  const person = await createAccount(server);
  await does(person);
  return person;
}

/**
 * A club, and one of each kind of caller. `club.founder` is on its committee but is never the caller.
 * `session(details)` makes a new session, which the assigned coach coaches.
 */
export async function makeWorld(server) {
  const club = await startClub(await createAccount(server));
  const making = {
    unverified: signUp(server, { verified: false }),
    stranger: createAccount(server),
    invited: someoneWho(server, ({ email }) =>
      club.founder.post('/invitations', { email, role: 'committee' }),
    ),
    left: someoneWho(server, async (person) =>
      (await enrol(club, 'committee', { person })).post('/club/leave'),
    ),
    otherCommittee: someoneWho(server, startClub),
    member: enrol(club, 'member'),
    coach: enrol(club, 'coach'),
    assignedCoach: enrol(club, 'coach'),
    committee: enrol(club, 'committee'),
  };
  const made = await Promise.all(Object.values(making));
  const callers = Object.fromEntries(Object.keys(making).map((kind, index) => [kind, made[index].in(club)]));
  callers.signedOut = { server, clubId: club.id, ...clientFor(server, { clubId: club.id }) };

  const session = (details) => addSession(club, { coachId: callers.assignedCoach.id, ...details });
  return { server, club, callers, session };
}

async function sendFrame(caller, frame) {
  const socket = await connectSocket(caller.server);
  const labelled = { clubId: caller.clubId, token: caller.token, clientId: randomUUID(), ...frame };
  // A caller whose socket cannot sign in is refused at this first frame.
  if (caller.token) socket.send({ ...labelled, type: 'auth' });
  socket.send(labelled);
  // Frames are answered in order, so the refusal of this one comes after any answer to ours.
  socket.send({ type: 'no such type', clientId: 'last' });
  await socket.next(({ clientId }) => clientId === 'last');
  socket.close();
  const refusal = socket.frames.find(
    ({ type, clientId }) => type === 'error' && clientId === labelled.clientId,
  );
  return { status: refusal?.status ?? 200, body: refusal };
}

/** Makes a row's call as this caller, and gives `{ status, body }`. */
export function attempt(caller, { route, event }, { path, body, frame }) {
  if (event) return sendFrame(caller, { type: event, ...frame });
  const [method, declaredPath] = route.split(' ');
  return caller.send(method, path ?? declaredPath, body);
}

export const askOf = async (row, world, who) => (await row.ask?.(world, who)) ?? {};
