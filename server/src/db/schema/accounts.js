import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from './columns.js';
import { ownerId, users } from './people.js';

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
    // Stamps its refresh tokens, so that an old one is still known for what it is after its row has gone.
    stampKey: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (t) => [
    index('sign_ins_user').on(t.userId, t.createdAt, t.id),
    index('sign_ins_last_use').on(t.lastUsedAt),
  ],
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

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    signInId: signInId(),
    used: boolean().notNull().default(false),
    // Set once another token of the sign-in has taken over.
    endsAt: instant(),
  },
  (t) => [index('refresh_tokens_sign_in').on(t.signInId), index('refresh_tokens_end').on(t.endsAt)],
).enableRLS();

/** The latest code for each purpose and holder. One asked for an address with no account names nobody. */
export const codes = pgTable(
  'codes',
  {
    key: text().primaryKey(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    email: text(),
    hash: text().notNull(),
    wrongTries: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index('codes_user').on(t.userId), index('codes_expiry').on(t.expiresAt)],
).enableRLS();
