import { index, text, unique, uuid } from 'drizzle-orm/pg-core';
import { clubTable } from './clubs.js';
import { id, instant } from './columns.js';
import { people } from './people.js';

/** A person's role in a club. The row stays when they leave, because their past bookings point at it. */
export const clubMembers = clubTable(
  'club_members',
  {
    id: id(),
    personRef: uuid()
      .notNull()
      .references(() => people.id, { onDelete: 'cascade' }),
    role: text({ enum: ['member', 'coach', 'committee'] }).notNull(),
    status: text({ enum: ['active', 'left'] }).notNull(),
    joinedAt: instant().notNull(),
  },
  (t) => [
    unique('club_members_person').on(t.personRef, t.clubId),
    index('club_members_by_role').on(t.clubId, t.status, t.role),
  ],
);
