import { sql } from 'drizzle-orm';

// Asking the database what it holds means that a new table or column needs no change to backups.

export const nameList = (names) => sql.join(names.map(sql.identifier), sql`, `);

/** Every table, with the names and SQL types of the columns that can be written. */
export async function listTables(db) {
  const { rows } = await db.execute(sql`
    select relname::text as name,
           array_agg(attname::text order by attnum) as columns,
           array_agg(format_type(atttypid, atttypmod) order by attnum) as types
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = 'public'::regnamespace and relkind = 'r'
        and attnum > 0 and not attisdropped and attgenerated = ''
      group by relname order by relname`);
  return rows;
}

/** Every sequence, with the value that it would give next. */
export async function listSequences(db) {
  const { rows: sequences } = await db.execute(
    sql`select sequencename as name, increment_by as step from pg_sequences where schemaname = 'public'`,
  );
  return Promise.all(
    sequences.map(async ({ name, step }) => {
      const { rows } = await db.execute(
        sql`select (last_value + is_called::int * ${step})::text as next from ${sql.identifier(name)}`,
      );
      return { name, next: rows[0].next };
    }),
  );
}

/** For each foreign key and trigger, a statement that sets it aside and one that puts it back. */
export async function listRowRules(db) {
  const { rows } = await db.execute(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as suspend,
           format('alter table %s add constraint %I %s', conrelid::regclass, conname,
                  pg_get_constraintdef(oid)) as resume
      from (select * from pg_constraint order by oid) as oldest_first
      where contype = 'f' and connamespace = 'public'::regnamespace
    union all
    select format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
           format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
      from pg_trigger join pg_class on pg_class.oid = tgrelid
      where not tgisinternal and tgenabled = 'O' and relnamespace = 'public'::regnamespace`);
  return rows;
}

/**
 * Statements that refresh each copy that a foreign key keeps of a generated column. Another database may
 * generate other values: what lower() does to a name depends on its locale and its version of Unicode.
 */
export async function listCopyRefreshes(db) {
  const { rows } = await db.execute(sql`
    select format('update %s copy set %s from %s source where %s and not (%s)',
                  conrelid::regclass, string_agg(same, ', ') filter (where is_generated), confrelid::regclass,
                  string_agg('copy.' || same, ' and ') filter (where not is_generated),
                  string_agg('copy.' || same, ' and ') filter (where is_generated)) as statement
      from pg_constraint
        cross join unnest(conkey, confkey) as pair (own, other)
        join pg_attribute own on (own.attrelid, own.attnum) = (conrelid, pair.own)
        join pg_attribute other on (other.attrelid, other.attnum) = (confrelid, pair.other)
        cross join lateral (
          select format('%I = source.%I', own.attname, other.attname) as same,
                 other.attgenerated <> '' as is_generated) as columns
      where contype = 'f' and connamespace = 'public'::regnamespace
      group by pg_constraint.oid, conrelid, confrelid
      having bool_or(is_generated) and not bool_and(is_generated)`);
  return rows.map(({ statement }) => statement);
}
