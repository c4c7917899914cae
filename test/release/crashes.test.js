import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { assertKillsLoseNothing } from '../support/crashes.js';
import { emptyFolder, freshEmbedded, runSql, withDatabase } from '../support/database.js';
import { startMailbox } from '../support/mailbox.js';
import { startHatstandProcess } from '../support/serverProcess.js';

test('twenty kill -9s under writes lose no acknowledged write on the embedded database', async (t) => {
  await assertKillsLoseNothing(t, await freshEmbedded());
});

test('a folder left half made by a crash at first start is made again', async (t) => {
  const [{ env, drop }, mailbox] = await Promise.all([emptyFolder(), startMailbox()]);
  t.after(() => Promise.all([drop(), mailbox.stop()]));
  const files = join(env.DATA_DIR, 'database');

  const first = startHatstandProcess([], { ...env, PORT: '0', SMTP_URL: mailbox.url });
  // PGlite takes a folder that has this file for a whole database.
  while (!existsSync(join(files, 'PG_VERSION')) && first.child.exitCode === null) await pause(1);
  assert.equal((await first.kill()).signal, 'SIGKILL');
  // A power cut would also lose files that were written and not yet synced.
  if (existsSync(join(env.DATA_DIR, 'first-start')))
    await rm(join(files, 'global'), { recursive: true, force: true });

  const users = await withDatabase(env, (database) => runSql(database, 'select count(*) from users'));
  assert.deepEqual(users, [{ count: 0 }]);
});
