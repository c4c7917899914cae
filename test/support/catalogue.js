// Asks the database itself what tables it has, so that a new table is checked without being listed.
import { sql } from 'drizzle-orm';

const names = (rows) => rows.map(({ name }) => name);

export const allTables = async (server) =>
  names(await server.sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`);

export const clubTables = async (server) =>
  names(
    await server.sql`
      select table_name as name from information_schema.columns
      where table_schema = 'public' and column_name = 'club_id' order by 1`,
  );

async function contents(server, tables, condition) {
  const rowsOf = (table) =>
    sql`select ${table}::text || ' ' || t::text as name from ${sql.identifier(table)} t where ${condition}`;
  return names(await server.sql`${sql.join(tables.map(rowsOf), sql` union all `)} order by 1`);
}

/** Every row of a club, each as a line of text. */
export const clubContents = async (server, club) => [
  ...(await contents(server, ['clubs'], sql`id = ${club.id}`)),
  ...(await contents(server, await clubTables(server), sql`club_id = ${club.id}`)),
];

/** Every row in the database, each as a line of text. */
export const allContents = async (server) => contents(server, await allTables(server), sql`true`);
