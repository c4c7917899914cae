import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, cancelBooking, editSession } from '../support/bookings.js';
import { assertPlacesGoInOrder, assertTapsMakeOneBooking } from '../support/bookingRaces.js';
import { addSession, enrol, signUp, startClub } from '../support/people.js';
import { startServer } from '../support/server.js';
import { startSecondProcess } from './secondProcess.js';

const server = await startServer();
const second = await startSecondProcess(server);

const club = await startClub(await signUp(server));
const joined = await Promise.all(Array.from({ length: 50 }, () => enrol(club)));
const members = joined.map((member, index) => (index % 2 ? member.via(second) : member));
const lineOf = ({ id }) => club.founder.list(`/sessions/${id}/bookings`);

test('P1: fifty people take the last place through two processes, and one gets it', () =>
  assertPlacesGoInOrder(club, members, 1));

test('P1: a tap on Book at each of two processes makes one booking', () =>
  assertTapsMakeOneBooking(club, [joined[0], joined[0].via(second)]));

test('cancellations, newcomers and a higher capacity at once give the places to the front of the line', async () => {
  const session = await addSession(club, { capacity: 10 });
  const early = [];
  for (const member of members.slice(0, 30)) early.push(await book(member, session));
  await Promise.all([
    ...early.slice(0, 12).map((booking, index) => cancelBooking(members[index], booking)),
    ...members.slice(30).map((member) => book(member, session)),
    editSession(club.founder, session, { capacity: 15 }),
  ]);

  const line = await lineOf(session);
  assert.equal(line.length, 38);
  assert.deepEqual(
    line.filter(({ status }) => status === 'confirmed').map(({ id }) => id),
    early.slice(12, 27).map(({ id }) => id),
  );
});

test('a session cancelled while people book it is left with no bookings', async () => {
  const session = await addSession(club);
  const tryToBook = (member) => book(member, session).catch((error) => assert.equal(error.code, 'cancelled'));
  await Promise.all([
    ...members.slice(0, 25).map(tryToBook),
    club.founder.patch(`/sessions/${session.id}`, { updatedAt: session.updatedAt, status: 'cancelled' }),
    ...members.slice(25).map(tryToBook),
  ]);
  assert.deepEqual(await lineOf(session), []);
});

test('people who book at the moment they leave keep no place', async () => {
  const session = await addSession(club, { capacity: 5 });
  const leavers = await Promise.all(Array.from({ length: 10 }, () => enrol(club)));
  await Promise.all(
    leavers.flatMap((leaver) => [
      book(leaver.via(second), session).catch((error) => assert.ok([403, 404].includes(error.status), error)),
      leaver.post('/club/leave'),
    ]),
  );
  assert.deepEqual(await lineOf(session), []);
});
