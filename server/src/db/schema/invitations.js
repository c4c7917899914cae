import { sql } from 'drizzle-orm';
import { index, jsonb, text, unique } from 'drizzle-orm/pg-core';
import { clubTable } from './clubs.js';
import { id, instant } from './columns.js';
import { sortName } from './folding.js';
import { mentionId } from './people.js';

/** Only what committee typed. It points at no account, so it cannot tell them whether there is one. */
export const invitations = clubTable(
  'invitations',
  {
    id: id(),
    email: text().notNull(),
    role: text({ enum: ['member', 'coach', 'committee'] }).notNull(),
    name: text(),
    sortName: sortName(sql`coalesce(name, email)`),
    // Each is `{ name, dateOfBirth }`, and becomes a dependant when the invitation is accepted.
    children: jsonb().notNull().default([]),
    status: text({ enum: ['open', 'declined', 'withdrawn'] }).notNull(),
    invitedBy: mentionId(),
    sentAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [
    unique('invitations_address').on(t.email, t.clubId),
    index('invitations_by_name').on(t.clubId, t.status, t.sortName, t.id),
    index('invitations_by_sender').on(t.invitedBy),
    index('invitations_expiry').on(t.expiresAt),
  ],
);
