import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from './columns.js';
import { ownerId } from './people.js';

export const credentials = pgTable('credentials', {
  userId: ownerId().primaryKey(),
  passwordHash: text().notNull(),
}).enableRLS();

export const signIns = pgTable(
  'sign_ins',
  {
    id: id(),
    userId: ownerId(),
    deviceName: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (t) => [index('sign_ins_user').on(t.userId)],
).enableRLS();

/** The sign-in that a row belongs to, and ends with. */
export const signInId = () =>
  uuid()
    .notNull()
    .references(() => signIns.id, { onDelete: 'cascade' });

export const accessTokens = pgTable(
  'access_tokens',
  {
    hash: text().primaryKey(),
    signInId: signInId(),
    // A copy of the sign-in's, which saves every call a join.
    userId: uuid().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index('access_tokens_sign_in').on(t.signInId), index('access_tokens_expiry').on(t.expiresAt)],
).enableRLS();
