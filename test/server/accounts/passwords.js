import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientFor } from '../../support/client.js';
import { newAddress, signInAgain, signUp } from '../../support/people.js';
import { openSocket } from '../../support/socket.js';
import {
  anyCodeBut,
  atOnce,
  moveCodeFor,
  NEW_PASSWORD,
  refresh,
  reset,
  resetCodeFor,
  RUN_OUT,
  tokenWorks,
} from './steps.js';

export default function passwords(server) {
  async function answerTo(path, sent) {
    const { status, body } = await clientFor(server).send('POST', path, sent);
    return { status, body };
  }

  test('a password is 8 to 128 characters of any kind, and every one counts', async () => {
    for (const password of ['hat-peg8', '🎩'.repeat(128), ' spaces count ', 'a nul \0 inside']) {
      const person = await signUp(server, { password });
      assert.equal((await signInAgain(person)).id, person.id);
      const nearly = Array.from(password).slice(0, -1).join('');
      await assert.rejects(signInAgain({ ...person, password: nearly }), { status: 401 });
    }
  });

  test('an accent matches however a keyboard encodes it', async () => {
    const person = await signUp(server, { password: 'café crème'.normalize('NFC') });
    assert.equal((await signInAgain({ ...person, password: 'café crème'.normalize('NFD') })).id, person.id);
  });

  test('common passwords are refused', async () => {
    for (const password of ['password', 'Password123', 'qwertyuiop', '12345678', '00000000', 'abcdefgh']) {
      await assert.rejects(signUp(server, { password }), /400: This password is too common/);
    }
  });

  test('signing in does not tell whether an address has an account', async () => {
    const { email } = await signUp(server);
    const known = await answerTo('/auth/login', { email, password: NEW_PASSWORD });
    assert.equal(known.status, 401);
    assert.deepEqual(await answerTo('/auth/login', { email: newAddress(), password: NEW_PASSWORD }), known);
  });

  test('resetting a password does not tell whether an address has an account', async () => {
    const [known, unknown] = [(await signUp(server)).email, newAddress()];
    const alike = async (path, more) =>
      assert.deepEqual(
        await answerTo(path, { email: known, ...more }),
        await answerTo(path, { email: unknown, ...more }),
      );

    await alike('/auth/forgot');
    const code = anyCodeBut(await server.mailbox.nextCode(known));
    for (let tries = 0; tries < 7; tries++) await alike('/auth/reset', { code, password: NEW_PASSWORD });
    await server.sweep();
    assert.deepEqual(server.mailbox.sentTo(unknown), []);
  });

  test('a reset signs in with the new password, and ends every other sign-in and its socket', async () => {
    const person = await signUp(server);
    const socket = await openSocket(person);
    const grant = await reset(person, await resetCodeFor(person));

    assert.ok(await tokenWorks(server, grant));
    assert.equal(await socket.closed, 4401);
    assert.equal(await tokenWorks(server, person), false);
    await assert.rejects(refresh(server, person), { status: 401 });
    await assert.rejects(signInAgain(person), { status: 401 });
    assert.equal((await signInAgain({ ...person, password: NEW_PASSWORD })).id, person.id);
  });

  test('no sign-in with the old password survives a reset that it races', async () => {
    const person = await signUp(server);
    const resetting = reset(person, await resetCodeFor(person));
    const grants = [];
    await atOnce(3, async () => {
      for (let grant; (grant = await signInAgain(person).catch(() => null));) grants.push(grant);
    });
    await resetting;
    for (const grant of [person, ...grants]) assert.equal(await tokenWorks(server, grant), false);
  });

  test('a reset to a common password changes nothing, and the code still works', async () => {
    const person = await signUp(server);
    const code = await resetCodeFor(person);
    await assert.rejects(reset(person, code, 'password1'), /too common/);
    assert.ok(await tokenWorks(server, person));
    assert.equal((await reset(person, code)).user.id, person.id);
  });

  test('a reset verifies the address, since the code was read there', async () => {
    const person = await signUp(server, { verified: false });
    await server.mailbox.nextCode(person.email);
    assert.ok((await reset(person, await resetCodeFor(person))).user.verified);
  });

  test('changing the password keeps this sign-in, and ends the others and any code', async () => {
    const person = await signUp(server);
    const other = await signInAgain(person);
    const socket = await openSocket(other);
    const code = await moveCodeFor(other, newAddress());
    await person.post('/me/password', { currentPassword: person.password, newPassword: NEW_PASSWORD });

    assert.ok(await tokenWorks(server, await refresh(server, person)));
    assert.equal(await socket.closed, 4401);
    assert.equal(await tokenWorks(server, other), false);
    await assert.rejects(person.post('/me/email/verify', { code }), RUN_OUT);
    await assert.rejects(signInAgain(person), { status: 401 });
    assert.equal((await signInAgain({ ...person, password: NEW_PASSWORD })).id, person.id);
  });

  test('of two devices that change the password at once, one succeeds and stays signed in', async () => {
    const person = await signUp(server);
    const devices = [person, await signInAgain(person)];
    const change = { currentPassword: person.password, newPassword: NEW_PASSWORD };
    const replies = await Promise.all(devices.map(({ send }) => send('POST', '/me/password', change)));
    const winners = devices.filter((device, index) => replies[index].status === 204);
    assert.equal(winners.length, 1);
    assert.ok(await tokenWorks(server, winners[0]));
  });

  test('a wrong password on a signed-in call is an error at its field, not a sign-out', async () => {
    const person = await signUp(server);
    const at = (field) => ({ status: 400, fields: { [field]: "That isn't your password" } });
    const change = { currentPassword: 'wrong', newPassword: NEW_PASSWORD };

    await assert.rejects(person.post('/me/password', change), at('currentPassword'));
    await assert.rejects(
      person.post('/me/email', { email: newAddress(), password: 'wrong' }),
      at('password'),
    );
    await assert.rejects(person.delete('/me', { password: 'wrong' }), at('password'));
    assert.ok(await tokenWorks(server, person));
    assert.equal((await signInAgain(person)).id, person.id);
  });
}
