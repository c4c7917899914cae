import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';
import { ownerId } from './people.js';

/** The reminders that have been queued, so that none is queued twice. A row goes when its time has passed. */
export const reminders = pgTable(
  'reminders',
  {
    userId: ownerId(),
    sessionId: uuid().notNull(),
    startsAt: instant().notNull(),
    // Empty for a reminder by mail.
    deviceId: text().notNull(),
  },
  (t) => [
    primaryKey({ name: 'reminders_once', columns: [t.userId, t.sessionId, t.startsAt, t.deviceId] }),
    index('reminders_by_start').on(t.startsAt),
  ],
).enableRLS();
