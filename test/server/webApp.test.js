import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { compressFolder } from '../../scripts/compress.js';
import { startServer } from '../support/server.js';

const SCRIPT = `index-${'0123456789abcdef'.repeat(2)}.js`;
const FILES = {
  'index.html': '<title>The app</title>',
  [SCRIPT]: 'start();',
  'sw.js': 'wait();',
  '.built': '1',
};

const folder = mkdtempSync(join(tmpdir(), '.hatstand-web-'));
let server;

before(async () => {
  for (const [name, content] of Object.entries(FILES)) writeFileSync(join(folder, name), content);
  await compressFolder(folder, { quick: true });
  server = await startServer({
    env: {
      WEB_APP_DIR: folder,
      PUBLIC_URL: 'https://clubs.example.org',
      APP_ID: 'org.example.clubs',
      APPLE_TEAM_ID: 'TEAM123456',
      ANDROID_CERTIFICATES: 'AA:BB,CC:DD',
    },
  });
});

after(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

const get = (path, headers) => fetch(server.url + path, { headers });

test("every one of the app's addresses gives its page, which a browser must ask for each time", async () => {
  for (const path of [
    '/',
    '/?from=mail',
    '/c/1/sessions/2',
    '/join/ABCDEF',
    '/invite/1',
    '/account/profile',
  ]) {
    const response = await get(path);
    assert.equal(await response.text(), FILES['index.html'], path);
    assert.equal(response.headers.get('Cache-Control'), 'no-cache');
  }
});

test('any other address is refused as the API would refuse it', async () => {
  for (const path of ['/nothing', '/accounts', '/index-gone.js', '/.built', '/..%2fpackage.json', '/%00']) {
    const response = await get(path);
    assert.ok([400, 404].includes(response.status), `${path} gave ${response.status}`);
    assert.ok((await response.json()).error.message, path);
  }
  assert.equal((await get('/%zz')).status, 400);
});

test('a page may run only its own scripts, and no other site may frame it', async () => {
  const { headers } = await get('/');
  const policy = headers.get('Content-Security-Policy').split(';');
  assert.ok(policy.includes("default-src 'self'"));
  assert.ok(policy.includes("frame-ancestors 'none'"));
  assert.ok(!policy.some((directive) => directive.startsWith('script-src')));
  assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
  assert.equal(headers.get('Referrer-Policy'), 'no-referrer');
  assert.match(headers.get('Strict-Transport-Security'), /max-age/);
});

test('a file comes in the best compression that the browser takes', async () => {
  for (const [accepted, sent] of [
    ['gzip, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const response = await get(`/${SCRIPT}`, { 'Accept-Encoding': accepted });
    assert.equal(response.headers.get('Content-Encoding'), sent);
    assert.match(response.headers.get('Content-Type'), /javascript/);
    assert.equal(await response.text(), FILES[SCRIPT]);
  }
});

test('a file named by its hash is cached for good, and the service worker is not', async () => {
  assert.match((await get(`/${SCRIPT}`)).headers.get('Cache-Control'), /immutable/);
  assert.equal((await get('/sw.js')).headers.get('Cache-Control'), 'no-cache');
});

test('the server vouches for the phone app, so that its links open there', async () => {
  const { applinks } = await (await get('/.well-known/apple-app-site-association')).json();
  assert.deepEqual(applinks.details[0].appIDs, ['TEAM123456.org.example.clubs']);
  assert.ok(applinks.details[0].components.some((component) => component['/'] === '/join/*'));

  const [{ target }] = await (await get('/.well-known/assetlinks.json')).json();
  assert.equal(target.package_name, 'org.example.clubs');
  assert.deepEqual(target.sha256_cert_fingerprints, ['AA:BB', 'CC:DD']);
});

test('with no web app built, the API works and a page says how to build it', async () => {
  await server.restart({ env: { WEB_APP_DIR: join(folder, 'missing') } });
  assert.equal((await get('/health')).status, 200);
  assert.match(await (await get('/')).text(), /npm run build/);
});
