import { sql } from 'drizzle-orm';
import { text } from 'drizzle-orm/pg-core';

// Unicode does not split these into a plain letter and an accent. Apostrophes have no pair, and are dropped.
const UNSPLIT = sql.raw(`'ØøŁłĐđı’''', 'oollddi'`);
const ACCENTS = sql.raw(String.raw`'[\u0300-\u036f]'`);

/** Text without case or accents. It uses no extension, so it is the same on both engines. */
export const folded = (value) =>
  sql`lower(translate(regexp_replace(normalize(${value}, NFD), ${ACCENTS}, '', 'g'), ${UNSPLIT}))`;

/** A name as lists sort and search it, cut to a length that fits in a page's `next`. */
export const sortName = (name) =>
  text()
    .notNull()
    .generatedAlwaysAs(sql`left(${folded(name)}, 120)`);
