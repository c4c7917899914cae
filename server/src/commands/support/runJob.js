import { connectDatabase } from '../../db/database.js';
import { FolderInUse, OperatorError } from '../../db/errors.js';
import { readMigrations, schemaVersion } from '../../db/migrate.js';
import { handOver } from './handover.js';

// A command never migrates: an older server may be running, and a backup must come before an upgrade.
async function checkSchema(database, { anySchema }) {
  const version = await database.transaction(schemaVersion, { readOnly: true });
  if (version === 0) {
    throw new OperatorError('Hatstand has never run on this database. Check DATA_DIR or DATABASE_URL.');
  }
  if (!anySchema && version !== readMigrations().length) {
    throw new OperatorError('Another release of Hatstand last ran on this database. Start this one first.');
  }
}

/** Runs a command's job here, or in the running server when that holds the embedded database. */
export async function runJob(command, { settings, log }, input, emit) {
  let database;
  try {
    database = await connectDatabase({ ...settings, mustExist: true, log });
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    return handOver(settings.dataDir, { name: command.name, input, emit });
  }
  try {
    await checkSchema(database, command);
    return await command.job({ database, settings, log, emit }, input);
  } finally {
    await database.close();
  }
}
