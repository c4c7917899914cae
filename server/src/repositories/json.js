import { sql } from 'drizzle-orm';

/** A moment as the driver would give it. Left alone, JSON from the database ends it with +00:00. */
export const isoText = (moment) => sql`to_char(${moment}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/**
 * Wraps `query` so that it returns one row, whose `rows` column is a JSON array in the order of `query`.
 * For a page of wide rows, one JSON.parse is faster than the driver's decoding of each field.
 * Select timestamps through `isoText`.
 */
export const aggregateToJson = (query) =>
  sql`select array_to_json(array(select page from ${query} page)) as "rows"`;
