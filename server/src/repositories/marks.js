// The one place that says which of a person's marks stands, and who is on a register.
import { sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { bookings } from '../db/schema/bookings.js';
import { inFamily } from './family.js';
import { isLive, isOnSession } from './places.js';

// At the very same time, present beats late and late beats absent, which is the alphabet backwards.
const WINNER_FIRST = sql`taken_at desc nulls last, claimed_at desc, mark desc, taken_by`;

/** The mark that stands for one person at one session, or null. */
export const standingMark = (sessionId, personRef) => sql`(
  select mark from attendance_records record
  where record.session_id = ${sessionId} and record.person_ref = ${personRef}
  order by ${WINNER_FIRST} limit 1)`;

/** The marks of one user's family at one session, as `[{ personRef, name, mark }]`. */
export const familyMarks = (sessionId, userId) => sql`(
  select coalesce(json_agg(own order by name) filter (where mark is not null), '[]') from (
    select relative.id as "personRef", name, ${standingMark(sessionId, sql`relative.id`)} as mark
    from people relative where ${inFamily(sql`relative.id`, userId)}
  ) own)`;

/** A query with a line for everyone who has a place on the outer query's session, or a mark at it. */
export const linesOfSession = (now) => sql`
  select distinct on (person_ref) person_ref, mark, taken_at, taken_by,
    bool_and(mark is not null) over person as walk_in,
    bool_or(mark = 'absent') over person as ever_absent
  from (
    select person_ref, mark, taken_at, claimed_at, taken_by from attendance_records where session_id = sessions.id
    union all
    select person_ref, null, null, null, null from ${bookings}
    where ${isOnSession} and ${bookings.status} <> 'waitlisted' and ${isLive(now)}
  ) known
  window person as (partition by person_ref)
  order by person_ref, ${WINNER_FIRST}`;

/** For a `line` that says someone came: another taker whose own last word is that they were absent. */
export const OVERTURNED_TAKER = sql`case when line.ever_absent and line.mark <> 'absent' then (
  select taken_by from (
    select distinct on (taken_by) * from attendance_records record
    where record.session_id = sessions.id and record.person_ref = line.person_ref and taken_by is not null
    order by taken_by, ${WINNER_FIRST}
  ) last_words
  where mark = 'absent' order by ${WINNER_FIRST} limit 1
) end`;

const insert = prepared(
  'insert_marks',
  sql`
    insert into attendance_records (club_id, session_id, person_ref, mark, taken_by, claimed_at, taken_at)
    select ${sql.placeholder('clubId')}::uuid, ${sql.placeholder('sessionId')}::uuid, "personRef", mark,
      ${sql.placeholder('userId')}::uuid, "takenAt", least("takenAt", ${sql.placeholder('now')}::timestamptz)
    from json_to_recordset(${sql.placeholder('marks')}::json) as sent ("personRef" uuid, mark text, "takenAt" timestamptz)
    order by "personRef", "takenAt", mark
    on conflict do nothing
    returning person_ref`,
);

/** Keeps the marks that have not arrived before, and gives the personRef of each. */
export async function insertMarks({ db, clubId, user, now }, sessionId, marks) {
  const rows = await insert(db, { clubId, sessionId, userId: user.id, now, marks: JSON.stringify(marks) });
  return rows.map((row) => row.person_ref);
}
