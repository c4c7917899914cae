import { sql } from 'drizzle-orm';
import { schemaVersion } from '../migrate.js';
import { senderOf } from '../transaction.js';
import { listSequences, listTables, nameList } from './catalogue.js';

const ROWS_AT_ONCE = 500;
// PostgreSQL's own text for a value is exact, and every version of it reads that text back.
const AS_TEXT = { getTypeParser: () => String };
let cursorCount = 0;

// A held cursor outlives its transaction: the database copies its rows aside at the commit. The embedded
// database's one connection is thus free for requests while the rows are read, however slowly.
async function holdEveryRow(db) {
  // Makes PostgreSQL fail where it would otherwise leave rows out.
  await db.execute(sql`set local row_security = off`);
  const tables = (await listTables(db)).map((table) => ({ ...table, cursor: `dump_${++cursorCount}` }));
  for (const { name, columns, cursor } of tables) {
    await db.execute(sql`
      declare ${sql.raw(cursor)} no scroll cursor with hold for
      select ${nameList(columns)} from ${sql.identifier(name)}`);
  }
  return { version: await schemaVersion(db), tables, sequences: await listSequences(db) };
}

async function nextRows(db, cursor) {
  const text = `fetch ${ROWS_AT_ONCE} from ${cursor}`;
  return (await senderOf(db)({ text, rowMode: 'array', parsers: AS_TEXT })).rows;
}

/**
 * Passes all that the database held at one moment to `emit`, as these records in this order:
 * `{ schemaVersion }`; for each table `{ table, columns }` and any number of `{ rows }`; `{ sequences }`.
 */
export function dumpDatabase(database, emit) {
  return database.onOneConnection(async (transaction) => {
    const read = (work) => transaction(work, { readOnly: true });
    const { version, tables, sequences } = await transaction(holdEveryRow, { snapshot: true });
    try {
      await emit({ schemaVersion: version });
      for (const { name, columns, cursor } of tables) {
        await emit({ table: name, columns });
        let rows;
        while ((rows = await read((db) => nextRows(db, cursor))).length > 0) await emit({ rows });
      }
      await emit({ sequences });
    } finally {
      await read((db) => db.execute(sql.raw(tables.map(({ cursor }) => `close ${cursor};`).join(''))));
    }
  });
}
