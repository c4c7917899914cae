// Reports on the sessions that start from `since` and before `until`.
import { sql } from 'drizzle-orm';
import { people } from '../db/schema/people.js';
import { sessions } from '../db/schema/sessions.js';
import { linesOfSession, standingMark } from './marks.js';
import { pagedBy } from './paging.js';

const KEYS = { startsAt: sessions.startsAt, id: sessions.id };
const oldestFirst = pagedBy(KEYS);
const latestFirst = pagedBy(KEYS, { descending: true });
const byName = pagedBy({ sortName: people.sortName, personRef: people.id });

const SESSION = sql`sessions.id, title, category, venue, starts_at as "startsAt", ends_at as "endsAt"`;
const TALLY = sql`
  count(*) filter (where mark = 'present') as present,
  count(*) filter (where mark = 'absent') as absent,
  count(*) filter (where mark = 'late') as late`;

// A register may be taken as people gather, so a session counts from its start or its first mark.
const isReported = ({ clubId, now }, { since, until }) => sql`
  sessions.club_id = ${clubId} and starts_at >= ${since} and starts_at < ${until} and status <> 'cancelled'
  and (starts_at <= ${now} or (select true from attendance_records where session_id = sessions.id limit 1))`;

export function tallyBySession(call, range) {
  const query = sql`
    select ${SESSION}, tally.* from sessions, lateral (
      select ${TALLY}, count(*) filter (where mark is null) as unmarked from (${linesOfSession(call.now)}) line
    ) tally
    where ${isReported(call, range)}`;
  return latestFirst.fetch(call.db, query, range);
}

export function tallyByPerson(call, range) {
  const query = sql`
    select people.id as "personRef", name, sort_name as "sortName", present, absent, late
    from people, (
      select person_ref, ${TALLY} from sessions, lateral (${linesOfSession(call.now)}) line
      where ${isReported(call, range)} and mark is not null group by person_ref
    ) tally
    where people.id = person_ref`;
  return byName.fetch(call.db, query, range);
}

export function listMarksOf(call, personRef, range) {
  const query = sql`
    select ${SESSION}, ${standingMark(sessions.id, personRef)} as mark from sessions
    where ${isReported(call, range)}
      and sessions.id in (select session_id from attendance_records where person_ref = ${personRef})`;
  return latestFirst.fetch(call.db, query, range);
}

export const listReportedSessions = (call, range) =>
  oldestFirst.fetch(call.db, sql`select ${SESSION} from sessions where ${isReported(call, range)}`, range);

/** Someone who is in the club, or once was. */
export async function findKnownPerson({ db, clubId }, personRef) {
  const { rows } = await db.execute(sql`
    select person_ref as "personRef", name from club_members join people on people.id = person_ref
    where club_id = ${clubId} and person_ref = ${personRef}`);
  return rows[0];
}
