import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from './errors.js';
import { explainingRights } from './rights.js';

// Drizzle's own record of what has run, so that drizzle-kit agrees with us.
const RECORD_NAME = 'drizzle.__drizzle_migrations';
const RECORD = sql.raw(RECORD_NAME);

/** This release's migrations, oldest first. */
export function readMigrations() {
  return readMigrationFiles({ migrationsFolder: fileURLToPath(new URL('migrations', import.meta.url)) });
}

/** How many migrations the database has had. */
export async function schemaVersion(db) {
  const found = await db.execute(sql`select where to_regclass(${RECORD_NAME}) is not null`);
  if (found.rows.length === 0) return 0;
  const { rows } = await db.execute(sql`select count(*) as version from ${RECORD}`);
  return rows[0].version;
}

/** Makes any other process that wants to change the schema wait for the end of this transaction. */
export async function lockSchema(db) {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('hatstand schema'))`);
}

async function applyMissing(db, migrations) {
  await db.execute(sql`create schema if not exists drizzle`);
  await db.execute(
    sql`create table if not exists ${RECORD} (id serial primary key, hash text not null, created_at bigint)`,
  );
  const version = await schemaVersion(db);
  if (version > migrations.length) {
    throw new OperatorError('This database belongs to a newer Hatstand. Upgrade Hatstand to use it.');
  }
  for (const { sql: statements, hash, folderMillis } of migrations.slice(version)) {
    for (const statement of statements) await db.execute(sql.raw(statement));
    await db.execute(sql`insert into ${RECORD} (hash, created_at) values (${hash}, ${folderMillis})`);
  }
}

/**
 * Applies those of `migrations` that the database has not had, inside the caller's transaction.
 * Drizzle's migrator takes no lock and commits by itself, and a restore must be able to undo it.
 */
export async function migrate(db, migrations) {
  await lockSchema(db);
  await explainingRights(db, () => applyMissing(db, migrations));
}
