import { sql } from 'drizzle-orm';

/** A moment as the driver would give it. Left alone, JSON from the database ends it with +00:00. */
export const isoText = (moment) => sql`to_char(${moment}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** A selection for `asJson`: each field keeps its name, and each moment its spelling. */
export function jsonFields(fields) {
  const valueOf = (field) => (field.getSQLType?.().startsWith('timestamp') ? isoText(field) : sql`${field}`);
  return Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, valueOf(field).as(name)]));
}

/** Gives a query's `rows` as one JSON value, which Node reads in far less time than the rows themselves. */
export const asJson = (query) => sql`select coalesce(json_agg(found), '[]') as rows from ${query} found`;
