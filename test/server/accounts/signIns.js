import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { signInAgain, signUp } from '../../support/people.js';
import { openSocket } from '../../support/socket.js';
import { atOnce, refresh, tokenWorks } from './steps.js';

const PAST_THE_GRACE = { minutes: 1 };
const REFUSED = { status: 401 };

export default function signIns(server) {
  const renew = (grant) => refresh(server, grant);
  const works = (grant) => tokenWorks(server, grant);

  test('a token lasts fifteen minutes, and a refresh gives two new tokens', async () => {
    const person = await signUp(server);
    server.clock.advance({ minutes: 14 });
    assert.ok(await works(person));
    server.clock.advance({ minutes: 1 });
    assert.equal(await works(person), false);

    const next = await renew(person);
    assert.ok(await works(next));
    assert.notEqual(next.refreshToken, person.refreshToken);
    assert.equal(next.user.id, person.id);
  });

  test('a sign-in lasts 180 days from its last use', async () => {
    let grant = await signUp(server);
    for (const days of [179, 179]) {
      server.clock.advance({ days });
      await server.sweep();
      grant = await renew(grant);
    }
    server.clock.advance({ days: 180 });
    await assert.rejects(renew(grant), REFUSED);
  });

  test('a lost reply signs nobody out, however often and however late the refresh is retried', async () => {
    const held = await renew(await signUp(server));
    for (let lost = 0; lost < 20; lost++) {
      await renew(held);
      server.clock.advance({ days: 3 });
      await server.sweep();
    }
    const arrived = await renew(held);
    server.clock.advance({ days: 3 });
    assert.ok(await works(await renew(arrived)));
  });

  test('S4: ten refreshes at once all succeed, and the device may keep any one reply', async () => {
    let held = await signUp(server);
    for (const kept of [0, 9, 4]) {
      const grants = await atOnce(10, () => renew(held));
      for (const grant of grants) assert.ok(await works(grant));
      held = grants[kept];
      server.clock.advance({ days: 1 });
    }
    assert.ok(await works(await renew(held)));
  });

  test('a refresh that was overtaken on its way still succeeds, and harms nothing', async () => {
    const first = await signUp(server);
    const third = await renew(await renew(first));
    assert.ok(await works(await renew(first)));
    server.clock.advance(PAST_THE_GRACE);
    assert.ok(await works(await renew(third)));
  });

  test('reusing an old refresh token ends that sign-in and its socket, and no other', async () => {
    const first = await signUp(server);
    const otherDevice = await signInAgain(first);
    const socket = await openSocket(first);
    const third = await renew(await renew(first));
    server.clock.advance(PAST_THE_GRACE);

    await assert.rejects(renew(first), REFUSED);
    assert.equal(await socket.closed, 4401);
    assert.equal(await works(third), false);
    await assert.rejects(renew(third), REFUSED);
    assert.ok(await works(otherDevice));
  });

  test('reuse is noticed long after the old token has been swept away', async () => {
    const first = await signUp(server);
    const third = await renew(await renew(first));
    server.clock.advance({ days: 90 });
    await server.sweep();
    await assert.rejects(renew(first), REFUSED);
    await assert.rejects(renew(third), REFUSED);
  });

  test('two holders of one refresh token cannot both carry on', async () => {
    const copied = await signUp(server);
    const owner = await renew(copied);
    const thief = await renew(await renew(copied));
    server.clock.advance(PAST_THE_GRACE);
    await assert.rejects(renew(owner), REFUSED);
    await assert.rejects(renew(thief), REFUSED);
  });

  test('a made-up refresh token is refused, and ends nothing', async () => {
    const person = await signUp(server);
    const [signInId] = person.refreshToken.split('.');
    for (const refreshToken of [
      '',
      '\0',
      person.token,
      signInId,
      `${signInId}.a.b`,
      `${person.refreshToken}x`,
    ]) {
      await assert.rejects(renew({ refreshToken }), REFUSED);
    }
    assert.equal(await works({ token: person.refreshToken }), false);
    assert.ok(await works(await renew(person)));
  });

  test("signing out ends this device's tokens and socket, and no other's", async () => {
    const person = await signUp(server);
    const otherDevice = await signInAgain(person);
    const socket = await openSocket(person);
    await person.post('/auth/logout');

    assert.equal(await socket.closed, 4401);
    assert.equal(await works(person), false);
    await assert.rejects(renew(person), REFUSED);
    assert.ok(await works(otherDevice));
  });

  test('a person lists their devices, and signs one out at once, socket included', async () => {
    const person = await signUp(server);
    server.clock.advance({ seconds: 1 });
    const phone = await signInAgain(person, { deviceName: 'iPhone' });
    const socket = await openSocket(phone);
    const listed = await person.list('/me/sign-ins?limit=1');
    assert.deepEqual(
      listed.map(({ deviceName, current }) => `${deviceName} ${current}`),
      ['iPhone false', 'Unnamed device true'],
    );

    await person.delete(`/me/sign-ins/${listed[0].id}`);
    assert.equal(await works(phone), false);
    assert.equal(await socket.closed, 4401);
    await assert.rejects(renew(phone), REFUSED);
    assert.deepEqual(await person.list('/me/sign-ins'), [listed[1]]);
  });

  test("nobody can sign out another person's device", async () => {
    const [person, stranger] = [await signUp(server), await signUp(server)];
    const [{ id }] = await person.list('/me/sign-ins');
    await assert.rejects(stranger.delete(`/me/sign-ins/${id}`), { status: 404 });
    assert.ok(await works(person));
  });

  test('old codes, tokens, sign-ins and counters are swept away', async () => {
    const count = async (table) => (await server.sql`select from ${sql.identifier(table)}`).length;
    const counts = () =>
      Promise.all(['codes', 'access_tokens', 'rate_counters', 'refresh_tokens', 'sign_ins'].map(count));

    server.clock.advance({ days: 181 });
    await renew(await renew(await renew(await signUp(server, { verified: false }))));
    await server.sweep();
    server.clock.advance({ days: 2 });
    await server.sweep();
    assert.deepEqual(await counts(), [0, 0, 0, 2, 1]);
    server.clock.advance({ days: 180 });
    await server.sweep();
    assert.deepEqual(await counts(), [0, 0, 0, 0, 0]);
  });
}
