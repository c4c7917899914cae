import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';

export const rateCounters = pgTable(
  'rate_counters',
  {
    // A hash, because what is counted is often an e-mail or network address.
    key: text().primaryKey(),
    count: integer().notNull(),
    resetsAt: instant().notNull(),
  },
  (t) => [index('rate_counters_reset').on(t.resetsAt)],
).enableRLS();
