import { randomBytes } from 'node:crypto';
import { existsSync, rmSync, statSync } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { syncDirectory } from '../db/durableFiles.js';
import { OperatorError } from '../db/errors.js';
import { readRecords, writeRecords } from './format.js';

async function startsAsBackup(path) {
  const records = readRecords(path);
  const header = await records.next().catch(() => null);
  await records.return();
  return header !== null;
}

/** Whether `path` holds an earlier backup. Anything else that would be lost there is refused. */
async function holdsEarlierBackup(path) {
  const existing = statSync(path, { throwIfNoEntry: false });
  if (!existing || (existing.isFile() && existing.size === 0)) return false;
  if (existing.isFile() && (await startsAsBackup(path))) return true;
  throw new OperatorError(`${path} exists and is not a Hatstand backup. Give another file name.`);
}

async function writeDraft(draft, now, dump) {
  let rows = 0;
  const file = await open(draft, 'wx', 0o600);
  try {
    await writeRecords(file, now, (emit) =>
      dump((record) => {
        rows += record.rows?.length ?? 0;
        return emit(record);
      }),
    );
    await file.sync();
  } finally {
    await file.close();
  }
  return rows;
}

/** Saves what `dump(emit)` emits. `path` only ever holds a whole backup, which only its owner can read. */
export async function saveBackup(path, now, dump) {
  const draft = `${path}.${randomBytes(4).toString('hex')}.partial`;
  const discardDraft = () => existsSync(draft) && rmSync(draft);
  // An interrupted command leaves through process.exit(), which runs no `finally`.
  process.once('exit', discardDraft);
  try {
    const replacing = await holdsEarlierBackup(path);
    const rows = await writeDraft(draft, now, dump);
    if (replacing && rows === 0) {
      throw new OperatorError(`The database is empty, so ${path} was kept. Did you mean "hatstand restore"?`);
    }
    await rename(draft, path);
    syncDirectory(dirname(path));
    return { rows };
  } catch (error) {
    discardDraft();
    throw error.syscall ? new OperatorError(`${path} cannot be written: ${error.message}`) : error;
  } finally {
    process.off('exit', discardDraft);
  }
}
