import { sql } from 'drizzle-orm';
import { named, prepared } from '../db/prepared.js';

/** A moment as the driver would give it. Left alone, JSON from the database ends it with +00:00. */
export const isoText = (moment) => sql`to_char(${moment}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const isTimestampColumn = (field) => field.getSQLType?.() === 'timestamp with time zone';

/** Returns a selection that PostgreSQL can serialise to JSON with the keys of `fields` and ISO timestamps. */
export function toJsonFields(fields) {
  const formatEntry = ([key, field]) => [key, isTimestampColumn(field) ? isoText(field) : field];
  return named(Object.fromEntries(Object.entries(fields).map(formatEntry)));
}

/**
 * Like `prepared`, but the rows are transferred as one JSON array. `buildQuery` selects `toJsonFields(…)`.
 * For a page of wide rows, one JSON.parse is faster than decoding each field, and leaves less garbage.
 */
export function prepareJsonQuery(name, buildQuery) {
  const statement = prepared(
    name,
    (db) => sql`select array_to_json(array(select page from ${buildQuery(db)} page)) as "rows"`,
  );
  return async (db, values) => (await statement(db, values))[0].rows;
}
