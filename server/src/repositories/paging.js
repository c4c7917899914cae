import { asc, desc, sql } from 'drizzle-orm';
import { z } from 'zod';
import { day, id, instant } from '#rules/schemas/common.js';
import { invalid } from '../refusals.js';

const SCHEMAS = {
  uuid: id,
  text: z.string().regex(/^[^\0]*$/),
  integer: z.int32(),
  bigint: z.int(),
  date: day,
  'timestamp with time zone': instant,
};

const row = (parts) => sql`(${sql.join(parts, sql`, `)})`;

/** For a prepared query: a page's `limit`, and one more row to tell whether another page follows. */
export const PAGE_ROWS = sql`${sql.placeholder('limit')}::int + 1`;

/** The same, hidden from the planner, which then settles on one plan for every limit and keeps it. */
export const ANY_PAGE_ROWS = sql`(select ${PAGE_ROWS})`;

/**
 * Pages a list by its sort keys, so that a late page costs no more than the first. `keys` maps fields of
 * a row to their columns, or to `[expression, sqlType]`. Together they must tell any two rows apart.
 */
export function pagedBy(keys, { descending = false } = {}) {
  const fields = Object.keys(keys);
  const typed = Object.values(keys).map((key) => (Array.isArray(key) ? key : [key, key.getSQLType()]));
  const columns = typed.map(([column]) => column);
  const cursor = z.tuple(typed.map(([, type]) => SCHEMAS[type]));

  /** The keys of the last row of the page before. */
  function read(after) {
    try {
      return cursor.parse(JSON.parse(Buffer.from(after, 'base64url')));
    } catch {
      throw invalid({ after: 'Use the `next` of the page before' });
    }
  }

  /** A condition: the row comes after these values or placeholders. */
  const beyond = (values) =>
    sql`${row(columns)} ${sql.raw(descending ? '<' : '>')} ${row(values.map((value) => sql`${value}`))}`;

  return {
    read,
    order: columns.map((column) => (descending ? desc : asc)(column)),
    after: (after) => (after ? beyond(read(after)) : undefined),

    /** Gives one page of an sql`` template that ends in its where clause. */
    async fetch(db, query, { after, limit }) {
      const { rows } = await db.execute(sql`${query} and ${this.after(after) ?? sql`true`}
        order by ${sql.join(this.order, sql`, `)} limit ${limit + 1}`);
      return this.page(rows, limit);
    },

    /** `after` for a prepared query, which is then run with the values of `keysIn(after)`. */
    afterKeys: (after) => (after ? beyond(fields.map((field) => sql.placeholder(field))) : undefined),
    keysIn: (after) =>
      after ? Object.fromEntries(read(after).map((key, index) => [fields[index], key])) : {},

    /** Makes `{ items, next }` from a query that asked for `limit + 1` rows. */
    page(rows, limit) {
      if (rows.length <= limit) return { items: rows, next: null };
      const lastKeys = fields.map((field) => rows[limit - 1][field]);
      return {
        items: rows.slice(0, limit),
        next: Buffer.from(JSON.stringify(lastKeys)).toString('base64url'),
      };
    },
  };
}
