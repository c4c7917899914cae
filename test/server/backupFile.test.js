import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { restoreBackup } from '../../server/src/backup/restore.js';
import { saveBackup } from '../../server/src/backup/save.js';
import { dumpDatabase } from '../../server/src/db/copy/dump.js';
import { connectDatabase } from '../../server/src/db/database.js';
import { violates } from '../../server/src/db/errors.js';
import { migrate, readMigrations } from '../../server/src/db/migrate.js';
import { databaseOptions, emptyFolder, freshDatabase, runSql } from '../support/database.js';
import { assertRefused } from '../support/serverProcess.js';

const migration = (text) => ({ sql: [text], hash: 'test', folderMillis: 1 });

// A table that the backup code has never heard of, with whatever is awkward to copy.
const RELEASE = [
  ...readMigrations(),
  migration(`create table trophies (
    id bigint generated always as identity primary key, ticket serial, rival bigint references trophies,
    "order" text, won_at timestamptz, details jsonb, tags text[], photo bytea, weight float8,
    twice bigint generated always as (id * 2) stored)`),
];
const NEXT_RELEASE = [...RELEASE, migration('alter table trophies rename "order" to engraving')];

const [source, target, files] = await Promise.all([freshDatabase(), freshDatabase(), emptyFolder()]);
const database = await connectDatabase(databaseOptions(source.env));
after(() => database.close().then(() => Promise.all([source.drop(), target.drop(), files.drop()])));

await database.transaction((db) => migrate(db, RELEASE));
await runSql(
  database,
  String.raw`insert into trophies (rival, "order", won_at, details, tags, photo, weight) values
     (2, E'Zoë O''Neill 🏆\n\t\\N "\u2028"', '2027-01-07 18:00:00.123456+01', '{"n": 9007199254740993}',
      '{"a,b",NULL,"NULL"}', '\x00ff', 0.1::float8 + 0.2),
     (1200, '', 'infinity', 'null', '{}', '', 'NaN') ${', (null, null, null, null, null, null, null)'.repeat(1198)}`,
);

const pathTo = (name) => join(files.env.DATA_DIR, name);
const save = (path, dump = (emit) => dumpDatabase(database, emit)) => saveBackup(path, new Date(), dump);
const restore = (path, { env }, release = RELEASE) => restoreBackup(path, databaseOptions(env), release);
const trophiesOf = (from) => runSql(from, 'select trophies::text from trophies order by id');

const BACKUP = pathTo('club.backup');
await save(BACKUP);
const whole = await readFile(BACKUP);
const trophies = await trophiesOf(database);

async function inside({ env }, task) {
  const opened = await connectDatabase(databaseOptions(env));
  return task(opened).finally(opened.close);
}

async function recordsOf(from, onRecord) {
  const records = [];
  await dumpDatabase(from, (record) => records.push(record) && onRecord?.(record));
  return records;
}

async function assertUnchangedBy(attempt) {
  const before = await inside(target, recordsOf);
  await attempt();
  assert.deepEqual(await inside(target, recordsOf), before);
}

async function restoredAfresh(t, release) {
  const place = await freshDatabase();
  t.after(place.drop);
  await restore(BACKUP, place, release);
  return place;
}

test('every value, sequence and foreign key of any table comes back exactly', async (t) => {
  await inside(await restoredAfresh(t), async (restored) => {
    assert.deepEqual(await trophiesOf(restored), trophies);
    assert.deepEqual(await runSql(restored, 'insert into trophies default values returning id, ticket'), [
      { id: 1201, ticket: 1201 },
    ]);
    await assert.rejects(runSql(restored, 'update trophies set rival = -1'), (error) =>
      violates(error, 'trophies_rival_fkey'),
    );
  });
});

test('a later release restores an older backup through its migrations', async (t) => {
  const place = await restoredAfresh(t, NEXT_RELEASE);
  const [first] = await inside(place, (restored) => runSql(restored, 'table trophies order by id'));
  assert.match(first.engraving, /^Zoë O'Neill/);
});

test('a backup is of one moment, and writes go on while it is read', async () => {
  const before = await recordsOf(database);
  const during = await recordsOf(database, () => runSql(database, 'insert into trophies default values'));
  assert.deepEqual(during, before);
  assert.equal((await trophiesOf(database)).length, trophies.length + before.length);
});

test('only its owner can read a backup', async () => {
  assert.equal((await stat(BACKUP)).mode & 0o777, 0o600);
});

test('a backup that fails half way keeps the earlier one, and leaves nothing behind', async () => {
  const names = await readdir(files.env.DATA_DIR);
  const failing = (emit) =>
    dumpDatabase(database, (record) => (record.rows ? assert.fail('Lost') : emit(record)));
  await assert.rejects(save(BACKUP, failing), /Lost/);
  assert.deepEqual(await readFile(BACKUP), whole);
  assert.deepEqual(await readdir(files.env.DATA_DIR), names);
  assert.deepEqual(await runSql(database, 'select name from pg_cursors where is_holdable'), []);
});

test('a backup replaces an earlier backup, but no other file, and not with an empty database', async () => {
  await writeFile(pathTo('nightly'), whole);
  await assertRefused(['backup', pathTo('nightly')], target.env, /is empty.*hatstand restore/);
  assert.deepEqual(await readFile(pathTo('nightly')), whole);
  await save(pathTo('nightly'));
  assert.notDeepEqual(await readFile(pathTo('nightly')), whole);

  await writeFile(pathTo('minutes.txt'), 'Minutes');
  await assert.rejects(save(pathTo('minutes.txt')), /exists and is not a Hatstand backup/);
  assert.equal(await readFile(pathTo('minutes.txt'), 'utf8'), 'Minutes');
});

test('a mistyped path is refused in one line, and creates nothing', async () => {
  const nowhere = pathTo('nowhere');
  await assertRefused(['backup', pathTo('new')], { DATA_DIR: nowhere }, /There is no database in/);
  await assertRefused(['backup', join(nowhere, 'new')], target.env, /cannot be written/);
  await assertRefused(['restore', pathTo('new')], { DATA_DIR: nowhere }, /cannot be read/);
  assert.equal(existsSync(nowhere), false);
});

test('a damaged backup is refused and changes nothing', async () => {
  const edited = (change) => gzipSync(change(gunzipSync(whole).toString()));
  const damaged = [
    '',
    'Minutes',
    whole.subarray(0, whole.length / 2),
    whole.subarray(0, -1),
    Buffer.from(whole).fill(0x55, 200, 220),
    edited((text) => text.replace('Zoë', 'Zoe')),
    edited((text) => text.replace(/{"rows"[^\n]*\n/, '')),
    edited((text) => text.replace(/{"sha256".*\n/, '')),
    Buffer.concat([whole, whole]),
  ];
  await assertUnchangedBy(async () => {
    for (const contents of damaged) {
      await writeFile(pathTo('damaged'), contents);
      await assert.rejects(restore(pathTo('damaged'), target), /is damaged, or is not a Hatstand backup/);
    }
    await assertRefused(['restore', pathTo('damaged')], target.env, /is damaged/);
  });
});

test('a restore that fails at its last step changes nothing', async () => {
  const failing = [...RELEASE, migration('alter table trophies add check (id < 5)')];
  await assertUnchangedBy(() => assert.rejects(restore(BACKUP, target, failing), /Nothing was restored/));
});

test("a newer release's backup, or one of another schema, is refused and changes nothing", async () => {
  const fork = [...readMigrations(), migration('create table trophies (id bigint)')];
  await writeFile(pathTo('future'), gzipSync('{"format":"hatstand-backup","version":2}\n'));
  await assertUnchangedBy(async () => {
    await assertRefused(['restore', BACKUP], target.env, /made by a newer Hatstand/);
    await assert.rejects(restore(pathTo('future'), target), /made by a newer Hatstand/);
    await assert.rejects(restore(BACKUP, target, fork), /does not match .* trophies/);
  });
});

test('a restore over existing data is refused and changes nothing', async () => {
  await inside(target, (used) => runSql(used, "insert into people (name) values ('Sam Taylor')"));
  await assertUnchangedBy(() => assert.rejects(restore(BACKUP, target), /already holds data/));
});
