import { randomUUID } from 'node:crypto';
import { book, editSession } from './bookings.js';
import { startGateway } from './gateway.js';
import { addSession, enrol } from './people.js';
import { startServer } from './server.js';

/** A test server that posts its pushes to a `gateway` of its own. */
export async function startServerWithGateway({ env } = {}) {
  const gateway = await startGateway();
  const server = await startServer({ env: { ...env, PUSH_GATEWAY_URL: gateway.url } });
  return { ...server, gateway, stop: () => server.stop().finally(gateway.stop) };
}

/** Registers a phone under this person's sign-in. `save` changes it, and `read` reads it back. */
export async function addPhone(person, { pushToken: token = randomUUID(), ...details } = {}) {
  const path = `/devices/${randomUUID()}`;
  const save = (changes) => person.put(path, { platform: details.platform ?? 'ios', ...changes });
  await save({ pushToken: token, ...details });
  return { token, path, save, read: () => person.get(path) };
}

/** A new member who is booked on a new session. `edit(changes)` changes the session as committee. */
export async function bookedMember(club, details) {
  const member = await enrol(club);
  const session = await addSession(club, details);
  const booking = await book(member, session);
  const edit = (changes) => editSession(club.founder, session, changes);
  return { member, session, booking, edit };
}
