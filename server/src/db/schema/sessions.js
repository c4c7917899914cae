import { index, integer, text, uuid } from 'drizzle-orm/pg-core';
import { clubTable, inSameClub } from './clubs.js';
import { id, instant } from './columns.js';
import { clubMembers } from './members.js';
import { mentionId } from './people.js';

export const sessions = clubTable(
  'sessions',
  {
    id: id(),
    kind: text({ enum: ['session', 'event'] }).notNull(),
    title: text().notNull(),
    description: text().notNull(),
    category: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    venue: text().notNull(),
    capacity: integer().notNull(),
    price: integer().notNull(),
    coachId: mentionId(),
    status: text({ enum: ['scheduled', 'changed', 'cancelled'] }).notNull(),
    // Shared by the sessions of one weekly repeat.
    repeatId: uuid(),
    updatedAt: instant().notNull(),
  },
  (t) => [
    index('sessions_by_start').on(t.clubId, t.startsAt, t.id),
    index('sessions_by_coach').on(t.coachId, t.startsAt),
    inSameClub('sessions_coach', t.coachId, clubMembers.personRef),
  ],
);
