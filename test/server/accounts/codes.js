import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUp } from '../../support/people.js';
import { anyCodeBut, atOnce, reset, resetCodeFor, RUN_OUT, tally } from './steps.js';

export default function codes(server) {
  async function awaitingCode(email) {
    const person = await signUp(server, { email, verified: false });
    return [person, await server.mailbox.nextCode(person.email)];
  }
  async function resend(person) {
    await person.post('/auth/resend');
    return server.mailbox.nextCode(person.email);
  }
  const verify = (person, code) => person.post('/auth/verify', { code });
  const miss = (person, code, times) =>
    atOnce(times, () => person.send('POST', '/auth/verify', { code: anyCodeBut(code) }));

  test('a code works for ten minutes', async () => {
    const [prompt, late] = [await awaitingCode(), await awaitingCode()];
    server.clock.advance({ minutes: 9 });
    assert.ok((await verify(...prompt)).verified);
    server.clock.advance({ minutes: 1 });
    await assert.rejects(verify(...late), RUN_OUT);
  });

  test('a code works on its fifth try and not on its sixth', async () => {
    const [careless, guesser] = [await awaitingCode(), await awaitingCode()];
    assert.deepEqual(tally(await miss(...careless, 4)), { 400: 4 });
    assert.ok((await verify(...careless)).verified);
    await miss(...guesser, 5);
    await assert.rejects(verify(...guesser), RUN_OUT);
  });

  test('of forty tries at once, five are judged', async () => {
    const [person, code] = await awaitingCode();
    await miss(person, code, 40);
    const rows = await server.sql`select wrong_tries from codes where user_id = ${person.id}`;
    assert.deepEqual(rows, [{ wrong_tries: 5 }]);
    await assert.rejects(verify(person, code), RUN_OUT);
  });

  test('a new code replaces the last', async () => {
    const [person, first] = await awaitingCode();
    const second = await resend(person);
    await assert.rejects(verify(person, first), { status: 400 });
    assert.ok((await verify(person, ` ${second.slice(0, 3)} ${second.slice(3)}`)).verified);
  });

  test('an address has fifteen wrong tries a day, across resends and new registrations', async () => {
    const [first, firstCode] = await awaitingCode();
    await miss(first, firstCode, 5);
    await miss(first, await resend(first), 5);
    const [second, secondCode] = await awaitingCode(first.email);
    assert.deepEqual(tally(await miss(second, secondCode, 5)), { 400: 5 });
    await assert.rejects(verify(second, await resend(second)), { status: 429 });

    server.clock.advance({ days: 1 });
    assert.ok((await verify(second, await resend(second))).verified);
  });

  test('a code serves one purpose and one account', async () => {
    const [person, verifyCode] = await awaitingCode();
    const [, othersCode] = await awaitingCode();
    const resetCode = await resetCodeFor(person);
    await assert.rejects(reset(person, verifyCode), { status: 400 });
    await assert.rejects(verify(person, resetCode), { status: 400 });
    await assert.rejects(verify(person, othersCode), { status: 400 });
    assert.ok((await verify(person, verifyCode)).verified);
  });

  test('a code works once, even when it is sent three times at once', async () => {
    const person = await signUp(server);
    const code = await resetCodeFor(person);
    const grants = await atOnce(3, () => reset(person, code).catch(() => null));
    assert.equal(grants.filter(Boolean).length, 1);
    await assert.rejects(reset(person, code), RUN_OUT);
  });
}
