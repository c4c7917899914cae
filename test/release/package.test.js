import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { sql } from 'drizzle-orm';
import { openDatabase } from '../../server/src/db/database.js';
import { databaseOptions } from '../support/database.js';
import { startMailbox } from '../support/mailbox.js';
import { addSession, enrol, signUp, startClub } from '../support/people.js';
import { startServerProcess } from '../support/serverProcess.js';
import { copyOfCheckout, run, scratchFolder } from './support.js';

const BUILD_TOOLS = ['expo', 'metro', 'react', 'react-native', '@babel/core', 'workbox-build', 'drizzle-kit'];

async function tarball() {
  const folder = scratchFolder();
  const [{ filename }] = JSON.parse(await run('npm', ['pack', '--json', '--pack-destination', folder]));
  return join(folder, filename);
}

async function gitAddress() {
  const cwd = await copyOfCheckout();
  const git = (...args) =>
    run('git', ['-c', 'user.name=Test', '-c', 'user.email=test@example.org', ...args], { cwd });
  await git('init');
  await git('add', '.');
  await git('commit', '--no-gpg-sign', '--message', 'Release');
  return `git+${pathToFileURL(cwd)}`;
}

async function install(source) {
  // Node's version managers install under a folder whose name starts with a dot, which file servers refuse.
  const cwd = join(scratchFolder(), '.versions');
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{}');
  await run('npm', ['install', '--prefer-offline', '--no-audit', '--no-fund', source], { cwd });
  return join(cwd, 'node_modules');
}

async function countAccounts(env) {
  const database = await openDatabase(databaseOptions(env));
  try {
    return (await database.transaction((db) => db.execute(sql`select from users`))).rows.length;
  } finally {
    await database.close();
  }
}

for (const [origin, makeSource] of Object.entries({ 'npm pack': tarball, 'a git address': gitAddress })) {
  describe(`installed from ${origin}`, () => {
    let modules, command, mailbox, server;
    const newSettings = () => ({ DATA_DIR: scratchFolder(), SMTP_URL: mailbox.url });

    before(async () => {
      mailbox = await startMailbox();
      modules = await install(await makeSource());
      command = join(modules, '.bin', 'hatstand');
      server = { ...(await startServerProcess(newSettings(), command)), mailbox };
    });
    after(() => Promise.all([server?.stop(), mailbox.stop()]));

    test("it is the server, the rules and the built web app, with none of the app's build tools", () => {
      const inside = (folder) => readdirSync(join(modules, folder)).filter((name) => !name.includes('.'));
      assert.deepEqual(inside('hatstand'), ['app', 'rules', 'server']);
      assert.deepEqual(inside('hatstand/app'), ['dist']);
      assert.deepEqual(
        BUILD_TOOLS.filter((tool) => existsSync(join(modules, tool))),
        [],
      );
    });

    test('with no settings, hatstand names the missing one in a line', async () => {
      const started = run(command, [], { cwd: scratchFolder(), env: { SMTP_URL: '' } });
      await assert.rejects(started, { stderr: /^.*SMTP_URL.*\n$/ });
    });

    test('it starts with no account', async () => {
      const settings = newSettings();
      await (await startServerProcess(settings, command)).stop();
      assert.equal(await countAccounts(settings), 0);
    });

    test('it serves the web app, compressed', async () => {
      const page = await (await fetch(`${server.url}/join/ABCDEF`)).text();
      const script = await fetch(server.url + /<script src="([^"]+)"/.exec(page)[1]);
      assert.match(script.headers.get('Content-Encoding'), /br|gzip/);
      assert.match(await script.text(), /not in any club yet/);
      assert.equal((await fetch(`${server.url}/sw.js`)).status, 200);
    });

    test('one sign-in is committee in one club and a member in another', async () => {
      const person = await signUp(server);
      const football = await startClub(person);
      const choir = await startClub(await signUp(server), { name: 'Ashcombe Choir', kind: 'choir' });
      const singer = await enrol(choir, 'member', { person });
      await addSession(football, { title: 'Training' });
      await addSession(choir, { title: 'Rehearsal' });

      const titles = async (club) => (await person.in(club).list('/sessions')).map(({ title }) => title);
      assert.deepEqual(await titles(football), ['Training']);
      assert.deepEqual(await titles(choir), ['Rehearsal']);
      await assert.rejects(addSession({ ...choir, founder: singer }), { status: 403 });
    });
  });
}
