import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { eventually } from '../support/eventually.js';
import {
  addDependant,
  addSession,
  enrol,
  memberRow,
  newAddress,
  signUp,
  startClub,
} from '../support/people.js';
import { startServer } from '../support/server.js';
import { startSecondProcess } from './secondProcess.js';

const ROUNDS = 15;

const server = await startServer();
const second = await startSecondProcess(server);
const [founder, person] = [await signUp(server), await signUp(server)];

/** Runs `race` in one new club after another. Its two committee members call different server processes. */
async function inEachRound(race) {
  for (let round = 0; round < ROUNDS; round += 1) {
    const club = await startClub(founder);
    const seated = async (who) => ({ ...who, path: `/members/${(await memberRow(club, who)).id}` });
    const treasurer = (await enrol(club, 'committee', { person })).via(second);
    await race(await seated(club.founder), await seated(treasurer), club);
  }
}

const statusesOf = async (...calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

/** Makes each call once those before it wait for a lock, and then commits `hold`. Gives their statuses. */
async function queuedBehind(hold, ...calls) {
  const replies = [];
  await server.transaction(async ({ db }) => {
    await db.execute(hold);
    for (const call of calls) {
      replies.push(call());
      await eventually(async () => {
        const waiting = await server.sql`
          select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
        assert.ok(waiting.length >= replies.length);
      });
    }
  });
  return (await Promise.all(replies)).map(({ status }) => status);
}

const lockOn = (club) => sql`select from clubs where id = ${club.id} for no key update`;

test('R4: when the only two committee members demote each other at once, one succeeds', () =>
  inEachRound(async (one, other) => {
    const demote = (who, whom) => who.send('PATCH', whom.path, { role: 'member' });
    assert.deepEqual(await statusesOf(demote(one, other), demote(other, one)), [200, 403]);
  }));

test('when they remove each other at once, one succeeds', () =>
  inEachRound(async (one, other) => {
    assert.deepEqual(
      await statusesOf(one.send('DELETE', other.path), other.send('DELETE', one.path)),
      [204, 403],
    );
  }));

test('when both step down at once, one has to stay', () =>
  inEachRound(async (one, other) => {
    const stepDown = (who) => who.send('PATCH', who.path, { role: 'member' });
    assert.deepEqual(await statusesOf(stepDown(one), stepDown(other)), [200, 409]);
  }));

test('a committee invitation sent at the moment of a demotion does not outlive it', () =>
  inEachRound(async (one, other) => {
    await Promise.all([
      other.send('POST', '/invitations', { email: newAddress(), role: 'committee' }),
      one.patch(other.path, { role: 'member' }),
    ]);
    assert.deepEqual(await one.list('/members?status=invited'), []);
  }));

test('someone who joins as the only adult leaves is never left in a club with no committee', () =>
  inEachRound(async (one, other, { joinCode }) => {
    await other.post('/club/leave');
    const joiner = (await signUp(server)).via(second);
    const statuses = await statusesOf(
      joiner.send('POST', '/clubs/join', { joinCode }),
      one.send('POST', '/club/leave'),
    );
    assert.match(statuses.join(), /^(200,409|204,404)$/);
  }));

test('a booking made at the moment of a removal does not keep its place', () =>
  inEachRound(async (one, other, club) => {
    const { id } = await addSession(club, { capacity: 1 });
    await Promise.all([
      one.delete(other.path),
      other.send('POST', `/sessions/${id}/bookings`, { personRef: other.id }),
    ]);
    assert.equal((await one.get(`/sessions/${id}`)).placesLeft, 1);
  }));

test('a child who is renamed as they are put in a club is found by the new name', () =>
  inEachRound(async (one) => {
    const { id } = await addDependant(one);
    await Promise.all([
      one.put(`/club/dependants/${id}`),
      one.via(second).patch(`/dependants/${id}`, { name: 'Wren' }),
    ]);
    assert.equal((await one.list('/members?search=wren')).length, 1);
  }));

test('an account that is being deleted can start no club and add no child', async () => {
  const club = await startClub(founder);
  const { send, password } = await enrol(club);
  const statuses = await queuedBehind(
    lockOn(club),
    () => send('DELETE', '/me', { password }),
    () => send('POST', '/clubs', { name: 'Hall', kind: 'hall', currency: 'GBP', timeZone: 'UTC' }),
    () => send('POST', '/dependants', { name: 'Wren', dateOfBirth: '2019-01-01' }),
  );
  assert.deepEqual(statuses, [204, 404, 401]);
});

test('a child who is removed during an edit is not found', async () => {
  const { id } = await addDependant(person);
  const edit = () => person.send('PATCH', `/dependants/${id}`, { name: 'Wren' });
  assert.deepEqual(await queuedBehind(sql`delete from people where id = ${id}`, edit), [404]);
});

test('someone who renews the join code as they are removed is not given the new one', async () => {
  const club = await startClub(founder);
  const treasurer = await enrol(club, 'committee', { person });
  const { id } = await memberRow(club, treasurer);
  const statuses = await queuedBehind(
    lockOn(club),
    () => club.founder.send('DELETE', `/members/${id}`),
    () => treasurer.send('POST', '/club/join-code'),
  );
  assert.deepEqual(statuses, [204, 403]);
});
