import assert from 'node:assert/strict';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '../../server/src/db/database.js';
import { databaseOptions, freshEmbedded, runSql, withDatabase } from '../support/database.js';
import { eventually } from '../support/eventually.js';
import { startNode } from '../support/serverProcess.js';

const open = ({ env }) => openDatabase(databaseOptions(env));
const pathIn = ({ env }, ...names) => join(env.DATA_DIR, ...names);

const shared = await freshEmbedded();
const database = await open(shared);
after(() => database.close().then(shared.drop));

const valueOf = async (text) => Object.values((await runSql(database, text))[0])[0];

async function ownFolder(t) {
  const folder = await freshEmbedded();
  t.after(folder.drop);
  return folder;
}

test('a write is on the disk before it is acknowledged', async (t) => {
  const synced = [];
  const { fsyncSync } = fs;
  const spy = t.mock.method(fs, 'fsyncSync', (descriptor) => {
    fsyncSync(descriptor);
    synced.push(fs.fstatSync(descriptor).ino);
  });
  syncBuiltinESMExports();
  await runSql(database, 'create table durable as select 1 as number');
  spy.mock.restore();
  syncBuiltinESMExports();

  const logFile = await valueOf('select pg_walfile_name(pg_current_wal_lsn())');
  assert.ok(synced.includes(fs.statSync(pathIn(shared, 'database', 'pg_wal', logFile)).ino));
});

test('a failing disk ends the process, and earlier writes are there at the next start', async (t) => {
  const { env } = await ownFolder(t);
  const script = fileURLToPath(new URL('../support/failingDisk.js', import.meta.url));
  const { code, stdout } = await startNode([script], env).ended;
  assert.equal(code, 1);
  assert.match(JSON.parse(stdout).msg, /check its disk/);
  const [first] = await withDatabase(env, (again) => runSql(again, 'table notes'));
  assert.equal(first.word, 'before');
});

test('a folder is opened once at a time, and is free again after closing', async (t) => {
  const folder = await ownFolder(t);
  await withDatabase(folder.env, () => assert.rejects(open(folder), /Another Hatstand is using/));
  await withDatabase(folder.env, (again) => runSql(again, 'select 1'));
});

test('the planner gets statistics for a table that has grown', async () => {
  await runSql(database, 'create table grown as select n % 7 as weekday from generate_series(1, 700) n');
  const distinct = "select n_distinct from pg_stats where tablename = 'grown'";
  await eventually(async () => assert.equal(await valueOf(distinct), 7));
});

test('the space of deleted rows is given back', async () => {
  await runSql(database, 'create table swept as select generate_series(1, 5000); delete from swept');
  await eventually(async () => assert.equal(await valueOf("select pg_relation_size('swept')"), 0));
});

test('a checkpoint follows heavy writing, so the log that a crash must replay stays short', async () => {
  await runSql(database, "create table heavy as select repeat('x', 1000) from generate_series(1, 20000)");
  const written = await valueOf('select pg_current_wal_lsn()');
  const passed = `select redo_lsn >= '${written}' from pg_control_checkpoint()`;
  await eventually(async () => assert.ok(await valueOf(passed)));
});

test('a transaction opened inside another fails in the end, and the database carries on', async (t) => {
  const nested = database.transaction(() => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const inner = runSql(database, 'create table nested ()');
    t.mock.timers.runAll();
    t.mock.timers.reset();
    return inner;
  });
  await assert.rejects(nested, /inside another/);
  assert.equal(await valueOf("select to_regclass('nested')"), null);
});

test("another PGlite version's folder is refused, with the way across", async (t) => {
  const folder = await ownFolder(t);
  fs.writeFileSync(pathIn(folder, 'pglite-version'), '0.1\n');
  await assert.rejects(open(folder), /written by PGlite 0\.1.*hatstand backup.*hatstand restore/);
});

test('a damaged folder is refused, never replaced by an empty database', async (t) => {
  for (const lost of ['PG_VERSION', 'global/pg_control']) {
    const folder = await ownFolder(t);
    fs.rmSync(pathIn(folder, 'database', lost));
    await assert.rejects(open(folder), /cannot be used/);
    assert.equal(fs.existsSync(pathIn(folder, 'database', lost)), false);
  }
});
