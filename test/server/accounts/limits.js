import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  codesFromNetwork,
  passwordsFromNetwork,
  passwordsFromStrangers,
} from '../../../server/src/services/accounts/limits.js';
import { queueAtDoor } from '../../../server/src/services/accounts/queues.js';
import { limitGuesses, rateLimit } from '../../../server/src/services/rateLimits.js';
import { useAllButOne } from '../../support/allowances.js';
import { clientFor } from '../../support/client.js';
import { newAddress, signInAgain, signUp } from '../../support/people.js';
import {
  anyCodeBut,
  atOnce,
  NEW_PASSWORD,
  newcomer,
  reset,
  resetCodeFor,
  tally,
  tokenWorks,
} from './steps.js';

export default function limits(server) {
  const from = (network, path, body) =>
    clientFor(server).send('POST', path, body, { 'X-Forwarded-For': network });
  const signIn = (network, { email, password }) => from(network, '/auth/login', { email, password });
  const guess = (network, { email }) => signIn(network, { email, password: 'a guess' });

  test('of thirty passwords guessed at once, ten are answered, and only the guesser is shut out', async () => {
    const person = await signUp(server);
    assert.deepEqual(tally(await atOnce(30, () => guess('192.0.2.1', person))), { 401: 10, 429: 20 });

    const { status, headers, body } = await signIn('192.0.2.1', person);
    assert.equal(status, 429);
    assert.match(body.error.message, /^Too many wrong passwords\. Try again in \d+ minutes$/);
    assert.ok(headers.get('Retry-After') > 0 && headers.get('Retry-After') <= 900);
    assert.equal((await signIn('192.0.2.2', person)).status, 200);

    server.clock.advance({ minutes: 15 });
    assert.equal((await signIn('192.0.2.1', person)).status, 200);
  });

  test('a right guess is refused if wrong ones used up the allowance while it was being checked', async () => {
    const allowance = rateLimit('riddles', { most: 2, per: { hours: 1 }, message: 'No more' })('sphinx');
    const attempt = (check) => limitGuesses({ system: server }, [allowance], check);
    const slowAndRight = () => atOnce(2, () => attempt(() => false)).then(() => 'right');
    await assert.rejects(attempt(slowAndRight), { status: 429 });
  });

  test('an address with no account is limited in the same way, and an IPv6 /64 is one network', async () => {
    const nobody = newcomer();
    const replies = await atOnce(12, (index) => guess(`2001:db8:0:1::${index}`, nobody));
    assert.deepEqual(tally(replies), { 401: 10, 429: 2 });
  });

  test('guesses from many networks stop at fifty, sign nobody out, and a reset lets the owner in anywhere', async () => {
    const person = await signUp(server);
    const replies = await atOnce(52, (index) => guess(`198.51.100.${index}`, person));
    assert.deepEqual(tally(replies), { 401: 50, 429: 2 });
    assert.ok(await tokenWorks(server, person));

    await reset(person, await resetCodeFor(person));
    assert.equal((await signIn('192.0.2.7', { ...person, password: NEW_PASSWORD })).status, 200);
  });

  test("strangers' guesses do not hold up a network where the verified owner has been signed in", async () => {
    const person = await signUp(server, { verified: false });
    const [beforeVerifying, home, work, hotel] = ['192.0.2.8', '192.0.2.9', '192.0.2.10', '192.0.2.11'];
    await signIn(beforeVerifying, person);
    await person.post('/auth/verify', { code: await server.mailbox.nextCode(person.email) });
    await signIn(home, person);
    await from(work, '/auth/refresh', { refreshToken: person.refreshToken });
    await useAllButOne(server, passwordsFromStrangers(person.email));
    await guess('198.51.100.1', person);

    const replies = await Promise.all([beforeVerifying, home, work, hotel].map((at) => signIn(at, person)));
    assert.deepEqual(
      replies.map(({ status }) => status),
      [429, 200, 200, 429],
    );
  });

  /** Asks for codes to reset a password, and tries wrong ones, past every limit. Gives the asks' replies. */
  async function pester(network, { email }) {
    const asks = [];
    while (asks.length < 6) {
      asks.push(await from(network, '/auth/forgot', { email }));
      if (asks.at(-1).status !== 204) continue;
      const code = anyCodeBut(await server.mailbox.nextCode(email));
      await atOnce(5, () => from(network, '/auth/reset', { email, code, password: NEW_PASSWORD }));
    }
    return tally(asks);
  }

  async function resetFrom(network, { email }) {
    assert.equal((await from(network, '/auth/forgot', { email })).status, 204);
    const code = await server.mailbox.nextCode(email);
    return (await from(network, '/auth/reset', { email, code, password: NEW_PASSWORD })).status;
  }

  test('a stranger on one network cannot hold up a reset from any other', async () => {
    const person = await signUp(server);
    assert.deepEqual(await pester('198.51.100.1', person), { 204: 5, 429: 1 });
    assert.equal(await resetFrom('192.0.2.12', person), 200);
  });

  test("strangers on many networks cannot hold up a reset from the owner's usual one", async () => {
    const person = await signUp(server);
    await signIn('192.0.2.13', person);
    for (const network of ['198.51.100.1', '198.51.100.2', '198.51.100.3']) {
      server.clock.advance({ hours: 1 });
      await pester(network, person);
    }
    assert.deepEqual(await pester('198.51.100.4', person), { 204: 3, 429: 3 });
    assert.equal(await resetFrom('192.0.2.13', person), 200);
  });

  test('one network cannot try a password on address after address', async () => {
    await useAllButOne(server, passwordsFromNetwork('192.0.2.3'));
    assert.deepEqual(tally(await atOnce(3, () => guess('192.0.2.3', newcomer()))), { 401: 1, 429: 2 });
  });

  test('right passwords use up nothing', async () => {
    const person = await signUp(server);
    assert.deepEqual(tally(await atOnce(15, () => signIn('192.0.2.4', person))), { 200: 15 });
  });

  test("someone at a signed-in device has ten guesses, and cannot hold up the owner's other device", async () => {
    const borrowed = await signUp(server);
    const owner = await signInAgain(borrowed);
    const replies = await atOnce(12, () => borrowed.send('DELETE', '/me', { password: 'a guess' }));
    assert.deepEqual(tally(replies), { 400: 10, 429: 2 });
    await owner.post('/me/password', { currentPassword: owner.password, newPassword: NEW_PASSWORD });
    assert.equal(await tokenWorks(server, borrowed), false);
  });

  test('an address gets eight codes an hour, whoever asks and however', async () => {
    const person = await signUp(server, { verified: false });
    const { email } = person;
    const replies = await atOnce(20, (index) => from(`198.51.100.${index}`, '/auth/forgot', { email }));
    assert.deepEqual(tally(replies), { 204: 7, 429: 13 });

    const other = await signUp(server);
    await assert.rejects(person.post('/auth/resend'), { status: 429 });
    await assert.rejects(signUp(server, { email }), { status: 429 });
    await assert.rejects(other.post('/me/email', { email, password: other.password }), { status: 429 });
    await server.sweep();
    assert.equal(server.mailbox.sentTo(email).length, 8);
  });

  test('one account cannot have codes sent to address after address', async () => {
    const { send, password } = await signUp(server);
    const replies = await atOnce(10, () => send('POST', '/me/email', { email: newAddress(), password }));
    assert.deepEqual(tally(replies), { 204: 8, 429: 2 });
  });

  test("two hundred people sign up at once from one hall's Wi-Fi", async () => {
    const people = await atOnce(200, () => signUp(server));
    assert.equal(new Set(people.map(({ id }) => id)).size, 200);
  });

  test('when the queue to sign in is full, one more is refused at once and other calls go on', async () => {
    const person = await signUp(server);
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const crowd = atOnce(604, () => queueAtDoor(() => held));
    const meanwhile = [(await signIn('192.0.2.6', person)).status, await tokenWorks(server, person)];
    release();
    await crowd;
    assert.deepEqual(meanwhile, [429, true]);
    assert.equal((await signIn('192.0.2.6', person)).status, 200);
  });

  test('a network that floods is stopped, and a restart forgets nothing', async () => {
    await useAllButOne(server, codesFromNetwork('192.0.2.5'));
    await server.restart();
    const replies = await atOnce(3, () => from('192.0.2.5', '/auth/register', newcomer()));
    assert.deepEqual(tally(replies), { 201: 1, 429: 2 });
  });

  test('with no proxy trusted, a caller cannot choose their network', async () => {
    await server.restart({ env: { TRUST_PROXY: 'off' } });
    const nobody = newcomer();
    const replies = await atOnce(12, (index) => guess(`203.0.113.${index}`, nobody));
    assert.deepEqual(tally(replies), { 401: 10, 429: 2 });
  });
}
