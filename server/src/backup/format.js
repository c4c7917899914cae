import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { createGunzip, gzip } from 'node:zlib';
import { OperatorError } from '../db/errors.js';
import { jsonLine, linesOf } from './lines.js';

// docs/backups.md describes this format. Every release must go on reading every earlier version of it.
const FORMAT = 'hatstand-backup';
const VERSION = 1;

export const fromNewerRelease = (path) =>
  new OperatorError(`${path} was made by a newer Hatstand. Upgrade Hatstand to restore it.`);

/** Writes to an open file the records that `dump(emit)` emits. */
export async function writeRecords(file, madeAt, dump) {
  const hash = createHash('sha256');
  async function emit(record) {
    const line = jsonLine(record);
    hash.update(line);
    // Gzip files joined end to end are one gzip file.
    await file.appendFile(await promisify(gzip)(line));
  }
  await emit({ format: FORMAT, version: VERSION, madeAt });
  await dump(emit);
  await emit({ sha256: hash.copy().digest('hex') });
}

async function* checkedRecords(path) {
  const hash = createHash('sha256');
  let header;
  let sealed = false;
  // A failure anywhere in the pipeline also ends the reading of its last stream, below.
  for await (const line of linesOf(pipeline(createReadStream(path), createGunzip(), () => {}))) {
    const record = JSON.parse(line);
    header ??= record;
    if (header.format !== FORMAT) break;
    if (header.version > VERSION) throw fromNewerRelease(path);
    sealed = 'sha256' in record && record.sha256 === hash.copy().digest('hex');
    hash.update(`${line}\n`);
    yield record;
  }
  if (!sealed) throw new Error('The checksum is missing or wrong.');
}

/** A backup's records. Damage may show only at the end, so nothing read before then can be trusted. */
export async function* readRecords(path) {
  try {
    yield* checkedRecords(path);
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    if (error.syscall) throw new OperatorError(`${path} cannot be read: ${error.message}`);
    throw new OperatorError(`${path} is damaged, or is not a Hatstand backup.`, { cause: error });
  }
}
