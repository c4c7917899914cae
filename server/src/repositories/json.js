import { sql } from 'drizzle-orm';

/** A moment as the driver would give it. Left alone, JSON from the database ends it with +00:00. */
export const isoText = (moment) => sql`to_char(${moment}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
