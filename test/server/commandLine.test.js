import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile, stat } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { freshDatabase, freshEmbedded } from '../support/database.js';
import { eventually } from '../support/eventually.js';
import { startMailbox } from '../support/mailbox.js';
import { assertRefused, runHatstand, startServerProcess } from '../support/serverProcess.js';

const [place, mailbox] = await Promise.all([freshDatabase(), startMailbox()]);
after(() => Promise.all([place.drop(), mailbox.stop()]));
const serving = ({ env }) => ({ PORT: '0', SMTP_URL: mailbox.url, ...env });
const env = serving(place);

/** A port whose owner hangs up on every caller. */
async function takenPort(t) {
  const other = createServer((socket) => socket.destroy());
  await once(other.listen(0, '127.0.0.1'), 'listening');
  t.after(() => other.close());
  return String(other.address().port);
}

test('--help and --version need no settings', async () => {
  const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
  assert.equal((await runHatstand(['--version'])).stdout, `${version}\n`);
  const help = await runHatstand(['--help']);
  assert.equal(help.code, 0);
  assert.match(help.stdout, /backup <file>.*restore <file>.*SMTP_URL/s);
});

test('an unknown command or a missing argument starts nothing', async () => {
  await assertRefused(['juggle'], env, /unknown command/);
  await assertRefused(['backup'], env, /missing required argument 'file'/);
});

test('a missing or bad setting is named in one line', async () => {
  await assertRefused([], { ...env, SMTP_URL: '' }, /^SMTP_URL/);
  await assertRefused([], { ...env, PORT: 'eighty' }, /^PORT/);
  await assertRefused([], serving({ env: { DATA_DIR: import.meta.filename } }), /folder .* cannot be used/);
});

test('a port in use is named in one line', async (t) => {
  await assertRefused([], { ...env, PORT: await takenPort(t) }, /another program is using it/);
});

test('a database out of reach is named in one line, without its password', async (t) => {
  const DATABASE_URL = `postgres://club:hunter2@127.0.0.1:${await takenPort(t)}/club`;
  await assertRefused([], { ...env, DATABASE_URL }, /^The database cannot be reached(?!.*hunter2)/);
});

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`${signal} stops the server cleanly`, async () => {
    const server = await startServerProcess(env);
    const { status } = await fetch(`${server.url}/health`);
    server.child.kill(signal);
    const { code, stdout, stderr } = await server.ended;
    assert.deepEqual({ status, code, stderr }, { status: 200, code: 0, stderr: '' });
    assert.equal(JSON.parse(stdout.trim().split('\n').at(-1)).msg, 'stopped');
  });
}

test('a server holds its data folder', async (t) => {
  const folder = await freshEmbedded();
  let server = await startServerProcess(serving(folder));
  t.after(() => server.stop().then(folder.drop));

  await t.test('a second server on it is refused in one line', async () => {
    await assertRefused([], serving(folder), /^Another Hatstand is using the data folder/);
    assert.equal((await fetch(`${server.url}/health`)).status, 200);
  });

  await t.test("it takes jobs only from those who can read the folder's key", async () => {
    const keyFile = join(folder.env.DATA_DIR, 'handover.json');
    const { port, key } = await eventually(async () => JSON.parse(await readFile(keyFile)));
    assert.equal((await stat(keyFile)).mode & 0o777, 0o600);
    const ask = async (headers) =>
      (
        await fetch(`http://127.0.0.1:${port}`, { method: 'POST', headers, body: '{"name":"backup"}' })
      ).text();
    assert.equal(await ask({}), '');
    assert.equal(await ask({ authorization: '0'.repeat(key.length) }), '');
    assert.match(await ask({ authorization: key }), /schemaVersion/);
  });

  await t.test('its hold ends with kill -9', async () => {
    await server.kill();
    server = await startServerProcess(serving(folder));
    assert.equal((await fetch(`${server.url}/health`)).status, 200);
  });
});
