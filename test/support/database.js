import { createHash, randomBytes } from 'node:crypto';
import { cpSync, existsSync } from 'node:fs';
import { mkdtemp, open, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { waitForLock } from 'fs-native-extensions';
import { Client } from 'pg';
import pino from 'pino';
import { openDatabase } from '../../server/src/db/database.js';
import { readMigrations } from '../../server/src/db/migrate.js';

const { TEST_DATABASE_URL } = process.env;

/** What openDatabase needs, for the `env` of a test's database. */
export function databaseOptions(env) {
  return { databaseUrl: env.DATABASE_URL, dataDir: env.DATA_DIR, log: pino({ enabled: false }) };
}

/** Runs SQL text in a transaction of its own, and gives the rows if it is one statement. */
export function runSql(database, text) {
  return database.transaction(async (db) => (await db.execute(sql.raw(text))).rows);
}

/** Gives `task` the migrated database that `env` names, and closes it afterwards. */
export async function withDatabase(env, task) {
  const database = await openDatabase(databaseOptions(env));
  try {
    return await task(database);
  } finally {
    await database.close();
  }
}

// Making and migrating a database takes seconds, so tests copy one made once for these migrations.
async function templateKey() {
  const { dependencies } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
  const parts = [userInfo().username, dependencies['@electric-sql/pglite'], readMigrations()];
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 16);
}

const migrateOnce = (env) => withDatabase(env, () => {});

/** An embedded database that has never been opened. */
export async function emptyFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'hatstand-test-'));
  return { env: { DATA_DIR: folder }, drop: () => rm(folder, { recursive: true, force: true }) };
}

export async function freshEmbedded() {
  const template = join(tmpdir(), `hatstand-template-${await templateKey()}`);
  const lock = await open(`${template}.lock`, 'a');
  try {
    await waitForLock(lock.fd);
    if (!existsSync(template)) {
      await migrateOnce({ DATA_DIR: `${template}.new` });
      await rename(`${template}.new`, template);
    }
  } finally {
    await lock.close();
  }
  const copy = await emptyFolder();
  cpSync(template, copy.env.DATA_DIR, { recursive: true });
  return copy;
}

async function asAdministrator(task) {
  if (!TEST_DATABASE_URL) throw new Error('Set TEST_DATABASE_URL to a PostgreSQL server for the tests.');
  const client = new Client(TEST_DATABASE_URL);
  await client.connect();
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}

function envFor(name) {
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return { DATABASE_URL: url.href };
}

/** A new PostgreSQL database, made with these options of CREATE DATABASE. By default it has no tables. */
export async function newPostgres(options = 'template template0') {
  const name = `hatstand_test_${randomBytes(8).toString('hex')}`;
  await asAdministrator((client) => client.query(`create database ${name} ${options}`));
  return {
    env: envFor(name),
    drop: () => asAdministrator((client) => client.query(`drop database if exists ${name} with (force)`)),
  };
}

export async function freshPostgres() {
  const template = `hatstand_template_${await templateKey()}`;
  await asAdministrator(async (client) => {
    await client.query("select pg_advisory_lock(hashtext('hatstand test template'))");
    const { rowCount } = await client.query('select from pg_database where datname = $1', [template]);
    if (rowCount > 0) return;
    await client.query(`drop database if exists ${template}_new with (force)`);
    await client.query(`create database ${template}_new template template0`);
    await migrateOnce(envFor(`${template}_new`));
    await client.query(`alter database ${template}_new rename to ${template}`);
  });
  return newPostgres(`template ${template}`);
}

/** A migrated database with no rows, as `{ env, drop() }`: on PostgreSQL when TEST_DATABASE_URL is set. */
export function freshDatabase() {
  return TEST_DATABASE_URL ? freshPostgres() : freshEmbedded();
}
