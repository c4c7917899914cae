import { sql } from 'drizzle-orm';
import { inFamily } from '../family.js';

const COLUMNS_BLANKED_ON_DELETE = sql`
  select relname as table_name, attname as column_name
  from pg_constraint
  join pg_class on pg_class.oid = conrelid
  join pg_attribute on attrelid = conrelid and attnum = conkey[1]
  where confrelid in ('people'::regclass, 'users'::regclass) and confdeltype = 'n'
  order by 1, 2`;

/**
 * Blanks every `mentionId` of a family that is about to be deleted. The foreign keys would do it, but
 * in mid-cascade, where PostgreSQL can check a blanked row's other keys against rows that have just gone.
 */
export async function blankMentionsOf({ db }, userId) {
  const { rows } = await db.execute(COLUMNS_BLANKED_ON_DELETE);
  for (const row of rows) {
    const [table, column] = [sql.identifier(row.table_name), sql.identifier(row.column_name)];
    await db.execute(sql`update ${table} set ${column} = null where ${inFamily(column, userId)}`);
  }
}
