import { index, text, unique, uuid } from 'drizzle-orm/pg-core';
import { clubTable, inSameClub } from './clubs.js';
import { id, instant } from './columns.js';
import { clubMembers } from './members.js';
import { mentionId } from './people.js';
import { sessions } from './sessions.js';

/** Every mark that has arrived. Rows are only ever added, so the order of arrival cannot change a register. */
export const attendanceRecords = clubTable(
  'attendance_records',
  {
    id: id(),
    sessionId: uuid().notNull(),
    personRef: uuid().notNull(),
    mark: text({ enum: ['present', 'absent', 'late'] }).notNull(),
    takenBy: mentionId(),
    // The time that the device gave, by which a resend is known.
    claimedAt: instant().notNull(),
    // That time, or the time of first arrival if that was earlier.
    takenAt: instant().notNull(),
  },
  (t) => [
    unique('attendance_once').on(t.sessionId, t.personRef, t.claimedAt, t.mark, t.takenBy),
    index('attendance_by_person').on(t.personRef, t.clubId, t.sessionId),
    index('attendance_by_taker').on(t.takenBy),
    inSameClub('attendance_session', t.sessionId, sessions.id),
    inSameClub('attendance_person', t.personRef, clubMembers.personRef).onDelete('cascade'),
  ],
);
