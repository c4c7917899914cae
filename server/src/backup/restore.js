import { loadDatabase } from '../db/copy/load.js';
import { connectDatabase } from '../db/database.js';
import { OperatorError, redactedError } from '../db/errors.js';
import { readMigrations } from '../db/migrate.js';
import { fromNewerRelease, readRecords } from './format.js';

async function inspect(path) {
  const found = { rows: 0 };
  for await (const record of readRecords(path)) {
    found.madeAt ??= record.madeAt;
    found.version ??= record.schemaVersion;
    found.rows += record.rows?.length ?? 0;
  }
  return found;
}

/** Restores the backup at `path` into the empty database that `target` names: all of it, or nothing. */
export async function restoreBackup(path, target, migrations = readMigrations()) {
  // Read through once first, so that a damaged file does not so much as create the data folder.
  const { madeAt, version, rows } = await inspect(path);
  if (version > migrations.length) throw fromNewerRelease(path);

  const database = await connectDatabase(target);
  try {
    await database.transaction((db) => loadDatabase(db, { version, records: readRecords(path), migrations }));
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`Nothing was restored: ${redactedError(error).message}`);
  } finally {
    await database.close();
  }
  return { madeAt, rows };
}
