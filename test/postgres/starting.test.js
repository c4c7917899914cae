import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { Client } from 'pg';
import { connectDatabase } from '../../server/src/db/database.js';
import { lockSchema, readMigrations, schemaVersion } from '../../server/src/db/migrate.js';
import { arrivals } from '../support/arrivals.js';
import { backupPath } from '../support/backups.js';
import { startCluster } from '../support/cluster.js';
import { databaseOptions, runSql, withDatabase } from '../support/database.js';
import { eventually } from '../support/eventually.js';
import { startMailbox } from '../support/mailbox.js';
import { addSession, signUp, startClub } from '../support/people.js';
import { assertRefused, runHatstand, startServerProcess } from '../support/serverProcess.js';

// These tests change roles and stop PostgreSQL, so they have a cluster to themselves.
const [cluster, mailbox] = await Promise.all([startCluster(), startMailbox()]);
after(() => Promise.all([cluster.drop(), mailbox.stop()]));

async function asSuperuser(text) {
  const client = new Client(cluster.url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** A new user and a database that it owns, both called `name`. Gives the server's settings. */
async function ownedBy(name, rights = 'createrole') {
  await asSuperuser(`create role ${name} login ${rights}`);
  await asSuperuser(`create database ${name} owner ${name}`);
  const url = Object.assign(new URL(cluster.url), { username: name, pathname: name });
  return { DATABASE_URL: url.href, SMTP_URL: mailbox.url, PORT: '0' };
}

async function serve(t, env) {
  const server = await startServerProcess(env);
  t.after(server.stop);
  return { ...server, mailbox };
}

const titlesIn = async (club) => (await club.founder.list('/sessions')).map(({ title }) => title);

async function assertClubsWork(server) {
  const founder = await signUp(server);
  const [choir, hall] = [await startClub(founder), await startClub(founder)];
  await addSession(choir, { title: 'Rehearsal' });
  assert.deepEqual([await titlesIn(choir), await titlesIn(hall)], [['Rehearsal'], []]);
  return choir;
}

// First, because from PostgreSQL 16 only the user who made a role can grant it.
test('an owner who has CREATEROLE and is no superuser can serve, back up and restore', async (t) => {
  const env = await ownedBy('steward', 'nocreaterole');
  await assertRefused([], env, /CREATE ROLE hatstand_club NOLOGIN/);
  await asSuperuser('alter role steward createrole');
  const choir = await assertClubsWork(await serve(t, env));

  const file = await backupPath(t);
  await asSuperuser('create database steward_again owner steward');
  const again = { ...env, DATABASE_URL: `${env.DATABASE_URL}_again` };
  assert.equal((await runHatstand(['backup', file], env)).stderr, '');
  assert.equal((await runHatstand(['restore', file], again)).stderr, '');
  assert.deepEqual(await titlesIn({ founder: choir.founder.via(await serve(t, again)) }), ['Rehearsal']);
});

test('an owner without CREATEROLE is told what to ask for, and that is enough', async (t) => {
  const env = await ownedBy('tenant', 'nocreaterole');
  await assertRefused([], env, /"GRANT hatstand_club TO tenant"/);
  await asSuperuser('GRANT hatstand_club TO tenant');
  await assertClubsWork(await serve(t, env));

  await asSuperuser('revoke hatstand_club from tenant');
  await assertRefused([], env, /"GRANT hatstand_club TO tenant"/);
});

test('a user who does not own the database is told so', async () => {
  const env = await ownedBy('lodger');
  await asSuperuser('alter database lodger owner to postgres');
  await assertRefused([], env, /"ALTER DATABASE lodger OWNER TO lodger"/);
});

test('two processes that start at once on an empty database migrate it once', async (t) => {
  const env = await ownedBy('twins', 'superuser');
  const database = await connectDatabase(databaseOptions(env));
  t.after(database.close);

  // Both are held at the start line, so that they truly race.
  const { starting } = await database.transaction(async (db) => {
    await lockSchema(db);
    const both = Promise.all([serve(t, env), serve(t, env)]);
    await eventually(async () =>
      assert.equal((await asSuperuser('select from pg_locks where not granted')).length, 2),
    );
    return { starting: both };
  });
  const [first, second] = await starting;
  const choir = await assertClubsWork(first);
  assert.deepEqual(await titlesIn({ founder: choir.founder.via(second) }), ['Rehearsal']);
  assert.equal(await database.transaction(schemaVersion), readMigrations().length);
});

test('the server answers 503 while PostgreSQL is away, and recovers by itself', async (t) => {
  const server = await serve(t, await ownedBy('patient', 'superuser'));
  const choir = await assertClubsWork(server);

  for (const mode of ['fast', 'immediate']) {
    const calls = Array.from({ length: 200 }, () => choir.founder.send('GET', '/sessions'));
    await cluster.stop(mode);
    try {
      for (const { status } of await Promise.all(calls)) assert.ok([200, 503].includes(status));
      assert.equal((await fetch(`${server.url}/health`)).status, 503);
      await assert.rejects(addSession(choir), { status: 503 });
    } finally {
      await cluster.start();
    }
    assert.deepEqual(await titlesIn(choir), ['Rehearsal']);
    await assertClubsWork(server);
  }
  assert.equal((await server.stop()).code, 0);
});

test('the server stops cleanly while PostgreSQL is away', async (t) => {
  const server = await serve(t, await ownedBy('leaver', 'superuser'));
  await cluster.stop('immediate');
  t.after(cluster.start);
  assert.equal((await server.stop()).code, 0);
});

test('a listener is told when PostgreSQL is back, and hears again', async () => {
  await withDatabase(await ownedBy('listener', 'superuser'), async (database) => {
    const heard = arrivals();
    await database.listen('news', heard.add, () => heard.add('resumed'));
    await cluster.stop('fast').then(cluster.start);
    assert.equal(await heard.next(() => true, 'the listener to resume'), 'resumed');
    await runSql(database, "notify news, 'again'");
    assert.equal(await heard.next(() => true, 'a notification'), 'again');
  });
});

test('the loser of a deadlock runs again, and both are saved', async () => {
  await withDatabase(await ownedBy('rivals', 'superuser'), async (database) => {
    await runSql(database, 'create table scores as select generate_series(1, 2) as team, 0 as points');
    const score = (db, team) => db.execute(sql`update scores set points = points + 1 where team = ${team}`);
    let attempts = 0;
    const scoreBoth = (first, second) =>
      database.transaction(async (db) => {
        await score(db, first);
        attempts += 1;
        await eventually(() => assert.ok(attempts >= 2));
        await score(db, second);
      });
    await Promise.all([scoreBoth(1, 2), scoreBoth(2, 1)]);
    assert.ok(attempts > 2);
    assert.deepEqual(await runSql(database, 'select points from scores'), [{ points: 2 }, { points: 2 }]);
  });
});
