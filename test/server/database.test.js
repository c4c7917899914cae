import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { openDatabase } from '../../server/src/db/database.js';
import { redactedError, violates } from '../../server/src/db/errors.js';
import { migrate, readMigrations, schemaVersion } from '../../server/src/db/migrate.js';
import { named, prepared } from '../../server/src/db/prepared.js';
import { prepareJsonQuery } from '../../server/src/repositories/json.js';
import { arrivals } from '../support/arrivals.js';
import { databaseOptions, freshDatabase, runSql } from '../support/database.js';

const place = await freshDatabase();
const database = await openDatabase(databaseOptions(place.env));
after(() => database.close().then(place.drop));
await runSql(database, 'create table notes (word text primary key)');

const addNote = (db, word) => db.execute(sql`insert into notes values (${word})`);
const hasNote = async (word) => (await runSql(database, 'table notes')).some((note) => note.word === word);
const share = prepared('share', sql`select 12 / ${sql.placeholder('among')}::int as each`);
const hasEnded = (error) => /transaction has ended/.test(redactedError(error).message);

test('a transaction that throws saves nothing', async () => {
  const work = async (db) => {
    await addNote(db, 'undone');
    throw new Error('Changed my mind');
  };
  await assert.rejects(database.transaction(work), /Changed my mind/);
  assert.equal(await hasNote('undone'), false);
});

test('a transaction that swallowed a failed statement does not pass for saved', async () => {
  const work = async (db) => {
    await addNote(db, 'twice');
    await assert.rejects(addNote(db, 'twice'), (error) => violates(error, 'notes_pkey'));
  };
  await assert.rejects(database.transaction(work), /Nothing was saved/);
  assert.equal(await hasNote('twice'), false);
});

test('a read-only transaction cannot write', async () => {
  const attempt = database.transaction((db) => addNote(db, 'smuggled'), { readOnly: true });
  await assert.rejects(attempt, (error) => /read-only/.test(error.cause.message));
});

test('a handle dies with its transaction, however that ends', async () => {
  const handles = [];
  await database.transaction((db) => handles.push(db));
  await database.transaction((db) => handles.push(db), { readOnly: true });
  await assert.rejects(database.transaction((db) => handles.push(db) && share(db, { among: 0 })));

  for (const dead of handles) {
    await database.transaction(async () => {
      await assert.rejects(addNote(dead, 'late'), hasEnded);
      await assert.rejects(share(dead, { among: 1 }), hasEnded);
    });
  }
  assert.equal(await hasNote('late'), false);
});

test('a JSON query returns each timestamp as ISO text with milliseconds', async () => {
  const timestamps = [
    '2027-01-07T18:00:00.000Z',
    '2027-06-07T18:00:00.500Z',
    '2027-01-07T18:00:00.007Z',
    null,
  ];
  const selectTimestamps = prepareJsonQuery('timestamps', (db) =>
    db
      .select(named({ sentAt: sql`value` }))
      .from(sql`unnest(${sql.placeholder('timestamps')}::timestamptz[]) value`),
  );

  const rows = await database.transaction((db) => selectTimestamps(db, { timestamps }));

  assert.deepEqual(
    rows,
    timestamps.map((sentAt) => ({ sentAt })),
  );
});

test('a JSON query does not rewrite text that resembles a timestamp', async () => {
  const body = '2027-01-07T18:00:00+00:00';
  const selectBody = prepareJsonQuery('body', (db) =>
    db.select(named({ body: sql`value` })).from(sql`cast(${sql.placeholder('body')} as text) value`),
  );

  assert.deepEqual(await database.transaction((db) => selectBody(db, { body })), [{ body }]);
});

test('a prepared statement is parsed once on a connection, however often it runs', async () => {
  const double = prepared('double', sql`select 2 * ${sql.placeholder('number')}::int`);
  const { rows } = await database.transaction(async (db) => {
    for (let number = 0; number < 20; number += 1) await double(db, { number });
    return db.execute(
      sql`select generic_plans + custom_plans as runs from pg_prepared_statements where name like '%double'`,
    );
  });
  assert.deepEqual(rows, [{ runs: 20 }]);
});

test('among many transactions at once, some failing, each gets its own answer', async () => {
  const divisors = Array.from({ length: 300 }, (unused, index) => index % 5);
  const divide = (among, index) =>
    database
      .transaction((db) => share(db, { among }), { readOnly: index % 2 === 0 })
      .then(([{ each }]) => each)
      .catch((error) => error.cause.message);
  assert.deepEqual(
    await Promise.all(divisors.map(divide)),
    divisors.map((among) => (among === 0 ? 'division by zero' : 12 / among)),
  );
});

test('a long queue of transactions lets a timer run before it ends', async () => {
  let finished = 0;
  const queue = Array.from({ length: 2000 }, () =>
    database.transaction((db) => share(db, { among: 1 })).then(() => (finished += 1)),
  );
  await queue[0];
  const finishedByThen = await new Promise((resolve) => setTimeout(() => resolve(finished)));
  await Promise.all(queue);
  assert.ok(finishedByThen < queue.length);
});

test('times come back as ISO text, days unshifted and counts as numbers', async () => {
  const text = `select timestamptz '2027-03-28 02:30:00.5+01' as time, date '2028-02-29' as day, count(*)`;
  assert.deepEqual(await runSql(database, text), [
    { time: '2027-03-28T01:30:00.500Z', day: '2028-02-29', count: 1 },
  ]);
});

test('a listener hears from transactions that commit, and from no others', async () => {
  const heard = arrivals();
  await database.listen('news', heard.add);
  await assert.rejects(runSql(database, "notify news, 'undone'; select 1 / 0"));
  await runSql(database, "notify news, 'saved'");
  assert.equal(await heard.next(() => true, 'a notification'), 'saved');
});

test('what may be logged of a failed query holds none of its values', async () => {
  const address = 'private@example.org';
  await database.transaction((db) => addNote(db, address));
  for (const work of [(db) => addNote(db, address), (db) => share(db, { among: address })]) {
    await assert.rejects(
      database.transaction(work),
      (error) => !JSON.stringify(redactedError(error)).includes(address),
    );
  }
});

test('a migration that fails half way leaves the schema as it was', async () => {
  const broken = { sql: ['drop table notes', 'select 1 / 0'], hash: 'broken', folderMillis: 1 };
  await assert.rejects(database.transaction((db) => migrate(db, [...readMigrations(), broken])));
  assert.equal(await database.transaction(schemaVersion), readMigrations().length);
  await database.transaction((db) => addNote(db, 'still here'));
});

test("an older release refuses a newer release's database", async () => {
  const older = readMigrations().slice(0, -1);
  await assert.rejects(
    database.transaction((db) => migrate(db, older)),
    /newer Hatstand/,
  );
});
