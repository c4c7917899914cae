import { sql } from 'drizzle-orm';
import { boolean, foreignKey, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { clubPolicy, id, instant, THIS_CLUB } from './columns.js';

const thisClubOnly = (clubId) => clubPolicy('this_club', { using: sql`${clubId} = ${THIS_CLUB}` });

export const clubs = pgTable(
  'clubs',
  {
    id: id(),
    name: text().notNull(),
    kind: text().notNull(),
    joinCode: text().notNull().unique('clubs_join_code'),
    joinByCode: boolean().notNull().default(true),
    currency: text().notNull(),
    timeZone: text().notNull(),
    platformFeeFlat: integer().notNull(),
    paymentInstructions: text().notNull().default(''),
    refundPolicy: text().notNull().default(''),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (t) => [thisClubOnly(t.id)],
);

/** A table of one club's rows: it gets `clubId`, the policy on it, and a key for `inSameClub` to point at. */
export function clubTable(name, columns, extras) {
  const clubId = uuid()
    .notNull()
    .references(() => clubs.id);
  return pgTable(name, { clubId, ...columns }, (t) => [
    thisClubOnly(t.clubId),
    ...(t.id ? [unique(`${name}_in_club`).on(t.id, t.clubId)] : []),
    ...extras(t),
  ]);
}

/** A foreign key that includes the club, so that `column` cannot point at another club's `target`. */
export const inSameClub = (name, column, target) =>
  foreignKey({
    name,
    columns: [column, column.table.clubId],
    foreignColumns: [target, target.table.clubId],
  });
