import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseSetCookie } from 'cookie';
import { clientFor } from '../../support/client.js';
import { newcomer, tokenWorks } from './steps.js';

const cookieOf = ({ headers }) => parseSetCookie(headers.get('Set-Cookie'));
const carrying = (reply) => ({ Cookie: `${cookieOf(reply).name}=${cookieOf(reply).value}` });

export default function cookie(server) {
  const browser = clientFor(server);
  const register = () => browser.send('POST', '/auth/register', newcomer({ cookie: true }));
  const refresh = (headers) => browser.send('POST', '/auth/refresh', { cookie: true }, headers);

  test('the refresh token comes as an HttpOnly, SameSite=Strict cookie only when asked for', async () => {
    const web = await register();
    const { httpOnly, sameSite, maxAge } = cookieOf(web);
    assert.deepEqual([httpOnly, sameSite, maxAge], [true, 'strict', 180 * 24 * 3600]);
    assert.deepEqual(Object.keys(web.body), ['token', 'user']);

    const phone = await browser.send('POST', '/auth/register', newcomer());
    assert.equal(phone.headers.get('Set-Cookie'), null);
  });

  test('a refresh rotates the cookie, and never hands its token to a script', async () => {
    const first = await register();
    const second = await refresh(carrying(first));
    assert.ok(await tokenWorks(server, second.body));
    assert.notEqual(cookieOf(second).value, cookieOf(first).value);
    assert.equal(second.body.refreshToken, undefined);

    await assert.rejects(browser.post('/auth/refresh', {}, carrying(second)), { status: 400 });
    assert.equal((await refresh()).status, 401);
  });

  test("another site's page can neither use the cookie nor plant one", async () => {
    const headers = { ...carrying(await register()), Origin: 'https://elsewhere.example' };
    const body = JSON.stringify(newcomer({ cookie: true }));

    for (const path of ['/auth/refresh', '/auth/register']) {
      // A browser sends only these types without asking the server first.
      for (const type of ['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data']) {
        const reply = await browser.send('POST', path, body, { ...headers, 'Content-Type': type });
        assert.deepEqual([reply.status, reply.headers.get('Set-Cookie')], [400, null]);
      }
      const preflight = await browser.send('OPTIONS', path, undefined, headers);
      assert.equal(preflight.headers.get('Access-Control-Allow-Origin'), null);
    }
  });

  test("signing out clears the cookie, unless it is by now another sign-in's", async () => {
    const [earlier, present] = [await register(), await register()];
    const signOut = ({ body }) => clientFor(server, body).send('POST', '/auth/logout', {}, carrying(present));
    assert.equal((await signOut(earlier)).headers.get('Set-Cookie'), null);
    assert.equal(cookieOf(await signOut(present)).value, '');
  });

  test('over https the cookie is Secure, and bound to the one host', async () => {
    await server.restart({ env: { PUBLIC_URL: 'https://clubs.example.org' } });
    const web = await register();
    const { name, secure, path } = cookieOf(web);
    assert.deepEqual([name, secure, path], ['__Host-hatstand', true, '/']);
    assert.equal((await refresh(carrying(web))).status, 200);
  });
}
