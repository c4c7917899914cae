import { boolean, foreignKey, index, text, unique, uuid } from 'drizzle-orm/pg-core';
import { clubTable } from './clubs.js';
import { id, instant } from './columns.js';
import { people } from './people.js';

/** A person's role in a club. The row stays when they leave, because their past bookings point at it. */
export const clubMembers = clubTable(
  'club_members',
  {
    id: id(),
    personRef: uuid().notNull(),
    // A copy, which the foreign key keeps up to date, so that one index lists a club by name.
    sortName: text().notNull(),
    role: text({ enum: ['member', 'coach', 'committee'] }).notNull(),
    status: text({ enum: ['active', 'left'] }).notNull(),
    // They joined for their children, and do not take part themselves.
    guardianOnly: boolean().notNull().default(false),
    // The committee removed them, so only an invitation brings them back.
    removed: boolean().notNull().default(false),
    joinedAt: instant().notNull(),
  },
  (t) => [
    foreignKey({
      name: 'club_members_name',
      columns: [t.personRef, t.sortName],
      foreignColumns: [people.id, people.sortName],
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
    unique('club_members_person').on(t.personRef, t.clubId),
    index('club_members_by_name').on(t.clubId, t.status, t.sortName, t.id),
    index('club_members_by_role').on(t.clubId, t.status, t.role),
  ],
);
