import { setTimeout as pause } from 'node:timers/promises';
import { lostARace } from './errors.js';
import { migrate, readMigrations } from './migrate.js';

const ATTEMPTS = 5;
const RETRY_SPREAD_MS = 20;

/** Opens PostgreSQL when there is a `databaseUrl`, else the embedded database, leaving its schema as it is. */
export async function connectDatabase({ databaseUrl, dataDir, mustExist, log }) {
  // Imported on demand, so that a process on PostgreSQL never loads the embedded engine.
  const engine = databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl, log)
    : await (await import('./embedded/engine.js')).openEmbedded({ dataDir, mustExist, log });

  /**
   * Gives `work` a Drizzle handle that dies with the transaction. `work` runs again if it loses a
   * race, so it must touch nothing but the database. With `snapshot`, every statement sees one moment.
   */
  async function transaction(work, options = {}) {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await engine.transaction(work, options);
      } catch (error) {
        if (attempt === ATTEMPTS || !lostARace(error)) throw error;
        await pause(Math.random() * RETRY_SPREAD_MS * attempt);
      }
    }
  }

  let closing;
  return {
    engine: engine.name,
    transaction,
    onOneConnection: engine.onOneConnection,
    listen: engine.listen,
    close: () => (closing ??= engine.close()),
  };
}

/** Opens the database and brings its schema up to date. */
export async function openDatabase(options) {
  const database = await connectDatabase(options);
  try {
    await database.transaction((db) => migrate(db, readMigrations()));
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
