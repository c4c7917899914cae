import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { clubPolicy, day, id, instant, THIS_USER } from './columns.js';
import { sortName } from './folding.js';

// club_members has its own policy, so this finds only the present club's people, past ones included.
const knownToClub = (personRef) => sql`exists (select from club_members where person_ref = ${personRef})`;

/** Everyone a personRef can name: adults, and dependants, who have a guardian. */
export const people = pgTable(
  'people',
  {
    id: id(),
    name: text().notNull(),
    sortName: sortName(sql`name`),
    guardianId: uuid().references(() => people.id, { onDelete: 'cascade' }),
    dateOfBirth: day(),
  },
  (t) => [
    index('people_guardian').on(t.guardianId),
    unique('people_sort_name').on(t.id, t.sortName),
    clubPolicy('club_or_own_family', {
      for: 'select',
      using: sql`${t.id} = ${THIS_USER} or ${t.guardianId} = ${THIS_USER} or ${knownToClub(t.id)}`,
    }),
  ],
);

/** An adult's account. It shares the person's id, and goes when the person does. */
export const users = pgTable(
  'users',
  {
    id: uuid()
      .primaryKey()
      .references(() => people.id, { onDelete: 'cascade' }),
    email: text().notNull().unique('users_email'),
    verified: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (t) => [
    clubPolicy('club_or_self', { for: 'select', using: sql`${t.id} = ${THIS_USER} or ${knownToClub(t.id)}` }),
  ],
);

/** The account that a row belongs to, and goes with. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A person whom a row names, until they are deleted. */
export const mentionId = () => uuid().references(() => people.id, { onDelete: 'set null' });
