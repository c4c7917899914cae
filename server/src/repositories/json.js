import { sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { parseJsonTimestamp } from '../db/values.js';

/** A moment as the driver would give it. Left alone, JSON from the database ends it with +00:00. */
export const isoText = (moment) => sql`to_char(${moment}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Returns the single row of `query` as a JSON object, or null. `query` selects timestamps through `isoText`. */
export const toJsonObject = (query) => sql`(select to_json(nested) from ${query} nested)`;

// Faster than `isoText`, above all on the embedded database.
function normaliseTimestamps(rows) {
  const timestampKeys = Object.keys(rows[0] ?? {}).filter((key) => key.endsWith('At'));
  for (const key of timestampKeys) {
    for (const row of rows) row[key] &&= parseJsonTimestamp(row[key]);
  }
}

/**
 * Like `prepared`, but the rows are transferred as one JSON array. For a page of wide rows, one JSON.parse
 * is faster than decoding each field, and leaves less garbage.
 * `buildQuery` must select `named(fields)`, in which a key ends in "At" if and only if it is a timestamp.
 */
export function prepareJsonQuery(name, buildQuery) {
  const statement = prepared(
    name,
    (db) => sql`select array_to_json(array(select page from ${buildQuery(db)} page)) as "rows"`,
  );
  return async (db, values) => {
    const [{ rows }] = await statement(db, values);
    normaliseTimestamps(rows);
    return rows;
  };
}
