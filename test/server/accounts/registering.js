import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allContents } from '../../support/catalogue.js';
import { clientFor } from '../../support/client.js';
import { newAddress, signInAgain, signUp } from '../../support/people.js';
import { atOnce, newcomer, refresh, tokenWorks } from './steps.js';

export default function registering(server) {
  const anyone = clientFor(server);
  const register = (details) => anyone.post('/auth/register', newcomer(details));

  test('a new account is signed in, and can do more once the mailed code verifies it', async () => {
    const { token, user } = await register({ name: '  Jo Patel ' });
    const jo = clientFor(server, { token });
    const { id, email, createdAt } = user;
    assert.deepEqual(user, { id, authId: id, name: 'Jo Patel', email, verified: false, createdAt });
    assert.ok(Date.parse(createdAt) <= server.clock());
    assert.deepEqual(await jo.get('/me'), user);
    await assert.rejects(jo.get('/clubs'), { status: 403, code: 'unverified' });

    const code = await server.mailbox.nextCode(user.email);
    assert.deepEqual(await jo.post('/auth/verify', { code }), { ...user, verified: true });
    assert.deepEqual(await jo.list('/clubs'), []);
  });

  test('an address ignores case and outer spaces', async () => {
    const { email, password } = newcomer();
    const { user } = await register({ email: ` ${email.toUpperCase()} `, password });
    assert.equal(user.email, email);
    assert.equal((await signInAgain({ server, email: `${email.toUpperCase()}\t`, password })).id, user.id);
  });

  test('each bad detail gets an error at its field', async () => {
    const cases = {
      name: ['', '   ', 'x'.repeat(121), 'a\0b', 7, undefined],
      email: ['jo', 'jo@example.org\nBcc: all@example.org', 'a@example.org, b@example.org', {}, undefined],
      password: ['', 'seven-7', '🎩'.repeat(7), 'ab-'.repeat(43), 12345678, undefined],
    };
    for (const [field, values] of Object.entries(cases)) {
      for (const value of values) {
        const { status, body } = await anyone.send('POST', '/auth/register', newcomer({ [field]: value }));
        assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]], `${field}: ${value}`);
      }
    }
  });

  test('a verified address cannot be registered again, and its owner loses nothing', async () => {
    const owner = await signUp(server);
    await assert.rejects(register({ email: owner.email }), { status: 409, code: 'email_taken' });
    assert.equal((await signInAgain(owner)).id, owner.id);
    assert.ok(await tokenWorks(server, owner));
  });

  test('registering an address that was never verified replaces that account and ends its sign-ins', async () => {
    const squatter = await signUp(server, { verified: false });
    await server.mailbox.nextCode(squatter.email);
    const owner = await signUp(server, { email: squatter.email });

    assert.notEqual(owner.id, squatter.id);
    assert.equal(await tokenWorks(server, squatter), false);
    await assert.rejects(refresh(server, squatter), { status: 401 });
    await assert.rejects(signInAgain(squatter), { status: 401 });
  });

  test('one address registered five times at once leaves one account', async () => {
    const email = newAddress();
    const grants = await atOnce(5, () => register({ email }));
    const working = await Promise.all(grants.map((grant) => tokenWorks(server, grant)));
    assert.equal(working.filter(Boolean).length, 1);
  });

  test("a code's mail holds nothing that the sender typed", async () => {
    const { user } = await register({ name: 'Visit prizes.example' });
    const { subject, text, html } = await server.mailbox.next(user.email);
    assert.doesNotMatch(subject + text + html, /prizes/);
  });

  test('no password, token or sent code is in the database or the log', async () => {
    const person = await signUp(server, { verified: false });
    const code = await server.mailbox.nextCode(person.email);
    await server.sweep();
    const logged = JSON.stringify(server.logs);
    const kept = (await allContents(server)).join('\n') + logged;

    for (const secret of [person.password, person.token, ...person.refreshToken.split('.').slice(1)]) {
      assert.ok(!kept.includes(secret));
    }
    assert.doesNotMatch(kept, new RegExp(`\\b${code}\\b`));
    assert.ok(!logged.includes(person.email));
    assert.match(kept, /\$argon2id\$v=19\$m=19456,t=2,/);
  });
}
