import { sql } from 'drizzle-orm';
import { OperatorError } from '../errors.js';
import { lockSchema, migrate, schemaVersion } from '../migrate.js';
import { listCopyRefreshes, listRowRules, listTables, nameList } from './catalogue.js';

const namesOf = (tables) => nameList(tables.map(({ name }) => name));

const doesNotFit = (table) =>
  new OperatorError(`The backup does not match this Hatstand's schema, at the table ${table}.`);

async function refuseExistingData(db) {
  for (const { name } of await listTables(db)) {
    // Held until the end, so that a running server cannot write between this check and the load.
    await db.execute(sql`lock table ${sql.identifier(name)}`);
    const { rows } = await db.execute(sql`select from ${sql.identifier(name)} limit 1`);
    if (rows.length > 0) {
      throw new OperatorError('This database already holds data. Restore into a new DATA_DIR or database.');
    }
  }
}

async function buildSchema(db, version, migrations) {
  if ((await schemaVersion(db)) > version) {
    throw new OperatorError(
      'This database has a later schema than the backup. Restore into a new DATA_DIR or database.',
    );
  }
  await migrate(db, migrations.slice(0, version));
  const tables = await listTables(db);
  // Rows that a migration writes are in the backup too.
  await db.execute(sql`truncate ${namesOf(tables)}`);
  return tables;
}

function insertRows(db, { name, columns, types }, rows) {
  const values = sql.raw(types.map((type, index) => `(row ->> ${index})::${type}`).join(', '));
  return db.execute(sql`
    insert into ${sql.identifier(name)} (${nameList(columns)})
    overriding system value
    select ${values} from jsonb_array_elements(${JSON.stringify(rows)}::jsonb) as row`);
}

async function fillTables(db, tables, records) {
  const waiting = new Map(tables.map((table) => [table.name, table]));
  let table;
  for await (const record of records) {
    if (record.table) {
      table = waiting.get(record.table);
      if (String(table?.columns) !== String(record.columns)) throw doesNotFit(record.table);
      waiting.delete(record.table);
    }
    if (record.rows) await insertRows(db, table, record.rows);
    for (const { name, next } of record.sequences ?? []) {
      await db.execute(sql`alter sequence ${sql.identifier(name)} restart ${sql.raw(`${BigInt(next)}`)}`);
    }
  }
  if (waiting.size > 0) throw doesNotFit([...waiting.keys()][0]);
}

/**
 * Fills an empty database with the `records` of a dump, in the schema that it had then, and runs the
 * later `migrations` over them. All of it happens in the caller's transaction, so a failure leaves nothing.
 */
export async function loadDatabase(db, { version, records, migrations }) {
  await lockSchema(db);
  await db.execute(sql`set local row_security = off`);
  await refuseExistingData(db);
  const tables = await buildSchema(db, version, migrations);

  // Tables then load in any order, and each foreign key is checked once rather than for every row.
  const rules = await listRowRules(db);
  const refreshes = await listCopyRefreshes(db);
  for (const { suspend } of rules) await db.execute(sql.raw(suspend));
  await fillTables(db, tables, records);
  await db.execute(sql`analyze ${namesOf(tables)}`);
  for (const refresh of refreshes) await db.execute(sql.raw(refresh));
  for (const { resume } of rules) await db.execute(sql.raw(resume));

  await migrate(db, migrations);
}
