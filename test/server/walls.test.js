import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { acrossClubs, inClub } from '../../server/src/repositories/walls.js';
import { allTables, clubTables } from '../support/catalogue.js';
import { askOf, attempt, loadRows, makeWorld } from '../support/matrix.js';
import { addDependant } from '../support/people.js';
import { startServer } from '../support/server.js';

const FOREIGN_KEY_VIOLATION = '23503';
const NOT_PERMITTED = '42501';

const server = await startServer();
after(server.stop);

/** A club in which every call has been made once, so that its tables have rows. */
async function busyWorld() {
  const world = await makeWorld(server);
  for (const row of await loadRows()) {
    const who = world.callers[row.allowed.at(-1)];
    if (!row.alone) await attempt(who, row, await askOf(row, world, who));
  }
  return world;
}

const [ours, theirs] = [await busyWorld(), await busyWorld()];
const tables = await clubTables(server);

const rowsOf = async ({ db }, query) => (await db.execute(query)).rows;
const insideOurs = (work) => server.transaction((call) => inClub(call, ours.club.id, work));
const askInsideOurs = (query) => insideOurs((call) => rowsOf(call, query));
const failsWith = (code) => (error) => error.cause?.code === code;

test('every table has row-level security', async () => {
  const open =
    await server.sql`select tablename from pg_tables where schemaname = 'public' and not rowsecurity`;
  assert.deepEqual(open, []);
});

test('every club table has a policy, and each of its policies holds it to the club', async () => {
  for (const table of tables) {
    const policies = await server.sql`select qual, with_check from pg_policies where tablename = ${table}`;
    const conditions = policies.flatMap(Object.values).filter(Boolean);
    assert.ok(conditions.length > 0, `${table} has no policy`);
    for (const condition of conditions) assert.match(condition, /^\(club_id = .*hatstand\.club_id/, table);
  }
});

test("a club's role can neither sign in nor bypass a policy, and owns no table", async () => {
  const powers = await server.sql`
    select rolsuper or rolbypassrls or rolcanlogin or exists (select from pg_class where relowner = r.oid) as any
    from pg_roles r where rolname = 'hatstand_club'`;
  assert.deepEqual(powers, [{ any: false }]);
});

test('a query with no club filter finds all of this club and nothing of another', async () => {
  for (const table of tables) {
    const count = sql`select club_id, count(*) from ${sql.identifier(table)} group by 1`;
    const [seen, all] = await insideOurs(async (call) => [
      await rowsOf(call, count),
      await acrossClubs(call, (outside) => rowsOf(outside, count)),
    ]);
    const clubIds = (rows) => rows.map((row) => row.club_id);
    assert.deepEqual(
      clubIds(seen),
      clubIds(all).filter((id) => id === ours.club.id),
      table,
    );
  }
  assert.deepEqual(await askInsideOurs(sql`select id from clubs`), [{ id: ours.club.id }]);
  assert.ok((await server.sql`select from sessions where club_id = ${theirs.club.id}`).length > 0);
});

test("a club sees neither another club's people nor a member's child who is not in it", async () => {
  const child = await addDependant(ours.callers.member);
  const ids = await askInsideOurs(sql`select id from people union select id from users`);
  const isSeen = (person) => ids.some(({ id }) => id === person.id);
  assert.deepEqual([ours.callers.member, theirs.callers.member, child].map(isSeen), [true, false, false]);
});

test('tables that belong to no club, such as passwords and tokens, are empty to a club', async () => {
  const others = (await allTables(server)).filter(
    (name) => ![...tables, 'clubs', 'people', 'users'].includes(name),
  );
  assert.ok(others.includes('credentials'));
  for (const table of others) {
    assert.deepEqual(await askInsideOurs(sql`select from ${sql.identifier(table)}`), [], table);
  }
});

test("a club cannot change another's rows, or hand it one of its own", async () => {
  const changed = await askInsideOurs(
    sql`update sessions set title = 'Ours now' where club_id = ${theirs.club.id} returning id`,
  );
  assert.deepEqual(changed, []);
  const handOver = sql`update sessions set club_id = ${theirs.club.id}`;
  await assert.rejects(askInsideOurs(handOver), failsWith(NOT_PERMITTED));
});

test('every foreign key between club tables includes the club', async () => {
  const keys = await server.sql`
    select conrelid::regclass::text as source, confrelid::regclass::text as target,
      pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f'`;
  const between = keys.filter(({ source, target }) => tables.includes(source) && tables.includes(target));
  assert.ok(between.length > 0);
  for (const { definition } of between) assert.match(definition, /club_id.* REFERENCES .*club_id/);
});

test("even outside the walls, a row cannot point at another club's", async () => {
  const session = await ours.session();
  await assert.rejects(
    server.sql`update sessions set coach_id = ${theirs.callers.coach.id} where id = ${session.id}`,
    failsWith(FOREIGN_KEY_VIOLATION),
  );
});

test('a transaction is back inside its club after a step outside has failed', async () => {
  const seen = await insideOurs(async (call) => {
    await assert.rejects(acrossClubs(call, () => Promise.reject(new Error('No'))));
    return rowsOf(call, sql`select id from clubs`);
  });
  assert.deepEqual(seen, [{ id: ours.club.id }]);
});

test('no club or role is left on a connection after its transaction', async () => {
  const many = (task) => Promise.all(Array.from({ length: 30 }, task));
  await many(() => ours.callers.member.get('/sessions'));
  const leftovers = await many(
    () => server.sql`
      select where current_user = 'hatstand_club' or current_setting('hatstand.club_id', true) <> ''`,
  );
  assert.deepEqual(leftovers.flat(), []);
});
