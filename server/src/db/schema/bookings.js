import { sql } from 'drizzle-orm';
import { foreignKey, index, integer, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { clubTable, inSameClub } from './clubs.js';
import { id, instant } from './columns.js';
import { clubMembers } from './members.js';
import { passes } from './money.js';
import { mentionId } from './people.js';
import { sessions } from './sessions.js';

export const bookings = clubTable(
  'bookings',
  {
    id: id(),
    sessionId: uuid().notNull(),
    // The session's, kept in step by a foreign key, so that an index finds a person's next bookings.
    startsAt: instant().notNull(),
    personRef: uuid().notNull(),
    bookedBy: mentionId(),
    // The order in which a session's bookings were made. Many can share one createdAt.
    turn: integer().notNull(),
    status: text({ enum: ['pending_payment', 'confirmed', 'cancelled', 'waitlisted'] }).notNull(),
    paidWith: text({ enum: ['payment', 'pass', 'free'] }).notNull(),
    // The pass that has paid, or that was chosen on the waitlist.
    passId: uuid(),
    // The session's price when the booking was made.
    price: integer().notNull(),
    createdAt: instant().notNull(),
    // Set only while the status is pending_payment.
    heldUntil: instant(),
    cancelReason: text({ enum: ['by_family', 'by_club', 'hold_lapsed', 'session_cancelled', 'withdrawn'] }),
  },
  (t) => [
    uniqueIndex('bookings_once')
      .on(t.sessionId, t.personRef)
      .where(sql`${t.status} <> 'cancelled'`),
    // Holds all that counting places needs, in the order of a list of sessions, which then reads a few pages.
    index('bookings_places')
      .on(t.clubId, t.startsAt, t.sessionId, t.status, t.heldUntil, t.personRef)
      .where(sql`${t.status} <> 'cancelled'`),
    index('bookings_by_turn').on(t.sessionId, t.turn),
    index('bookings_by_person').on(t.personRef, t.clubId, t.startsAt, t.sessionId, t.id),
    index('bookings_by_booker').on(t.bookedBy),
    index('bookings_held')
      .on(t.heldUntil)
      .where(sql`${t.heldUntil} is not null`),
    index('bookings_by_pass')
      .on(t.passId)
      .where(sql`${t.passId} is not null`),
    inSameClub('bookings_pass', t.passId, passes.id).onDelete('cascade'),
    inSameClub('bookings_person', t.personRef, clubMembers.personRef).onDelete('cascade'),
    foreignKey({
      name: 'bookings_session',
      columns: [t.sessionId, t.clubId, t.startsAt],
      foreignColumns: [sessions.id, sessions.clubId, sessions.startsAt],
    }).onUpdate('cascade'),
  ],
);
