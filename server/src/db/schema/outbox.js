import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { clubs } from './clubs.js';
import { id, instant } from './columns.js';
import { pushTokens } from './devices.js';
import { users } from './people.js';

/** One mail or push that is still to go, or that failed for good. A row is deleted once it is sent. */
export const outbox = pgTable(
  'outbox',
  {
    id: id(),
    // Each lane has a sweep of its own name, so that none waits for another.
    lane: text({ enum: ['codeMail', 'mail', 'pushes'] }).notNull(),
    kind: text().notNull(),
    data: jsonb().notNull(),
    fromClubId: uuid().references(() => clubs.id),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    email: text(),
    pushTokenId: uuid().references(() => pushTokens.id, { onDelete: 'set null' }),
    queuedAt: instant().notNull(),
    // Null once it has failed for good.
    dueAt: instant(),
    tries: integer().notNull().default(0),
    failure: text(),
  },
  (t) => [
    index('outbox_due').on(t.lane, t.dueAt),
    index('outbox_user').on(t.userId),
    index('outbox_email')
      .on(t.email)
      .where(sql`${t.email} is not null`),
    index('outbox_push_token').on(t.pushTokenId),
  ],
).enableRLS();
