// A process whose disk fails under the embedded database in DATA_DIR, between two writes.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import pino from 'pino';
import { openDatabase } from '../../server/src/db/database.js';
import { runSql } from './database.js';

const database = await openDatabase({ dataDir: process.env.DATA_DIR, log: pino() });
await runSql(database, "create table notes as select 'before' as word");

Object.assign(fs, {
  fsyncSync() {
    throw new Error('EIO: i/o error, fsync');
  },
});
syncBuiltinESMExports();

await runSql(database, "insert into notes values ('after')").catch(() => {});
console.log('carried on');
