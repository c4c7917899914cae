import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { signInId } from './accounts.js';
import { id, instant } from './columns.js';
import { ownerId } from './people.js';

/** One person's switches on one device. They outlast a sign-in, because mail obeys those saved last. */
export const devicePreferences = pgTable(
  'device_preferences',
  {
    id: id(),
    userId: ownerId(),
    deviceId: text().notNull(),
    platform: text({ enum: ['ios', 'android', 'web'] }).notNull(),
    reminders: boolean().notNull(),
    chat: boolean().notNull(),
    announcements: boolean().notNull(),
    changes: boolean().notNull(),
    leadHours: integer().notNull(),
    allOff: boolean().notNull(),
    savedLast: boolean().notNull(),
    seenAt: instant().notNull(),
  },
  (t) => [unique('device_preferences_device').on(t.userId, t.deviceId)],
).enableRLS();

export const pushTokens = pgTable(
  'push_tokens',
  {
    id: id(),
    token: text().notNull().unique('push_tokens_token'),
    signInId: signInId(),
    preferenceId: uuid()
      .notNull()
      .unique('push_tokens_device')
      .references(() => devicePreferences.id, { onDelete: 'cascade' }),
  },
  (t) => [index('push_tokens_sign_in').on(t.signInId)],
).enableRLS();

/** `key` is in the unsubscribe link of every mail that stands in for a push. It can do nothing else. */
export const mailSubscriptions = pgTable('mail_subscriptions', {
  userId: ownerId().primaryKey(),
  key: uuid().notNull().defaultRandom().unique('mail_subscriptions_key'),
  subscribed: boolean().notNull().default(true),
}).enableRLS();
