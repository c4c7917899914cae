import { sql } from 'drizzle-orm';
import { index, integer, text, unique, uuid } from 'drizzle-orm/pg-core';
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
    index('sessions_by_start').on(t.clubId, t.startsAt, t.id, t.endsAt),
    index('sessions_by_category').on(t.clubId, t.category, t.startsAt, t.id, t.endsAt),
    index('sessions_by_coach').on(t.coachId, t.clubId, t.startsAt, t.id),
    index('sessions_by_length').on(t.clubId, sql`(${t.endsAt} - ${t.startsAt})`),
    index('sessions_by_repeat').on(t.repeatId, t.startsAt),
    unique('sessions_start').on(t.id, t.clubId, t.startsAt),
    inSameClub('sessions_coach', t.coachId, clubMembers.personRef),
  ],
);
