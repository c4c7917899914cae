import { and, eq, gt, gte, lt, ne, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { sessions } from '../db/schema/sessions.js';
import { linesOfSession, OVERTURNED_TAKER } from './marks.js';
import { pagedBy } from './paging.js';
import { earliestStart } from './places.js';

const soonestFirst = pagedBy({ startsAt: sessions.startsAt, id: sessions.id });
const byName = pagedBy({ sortName: [sql`person.sort_name`, 'text'], personRef: [sql`person_ref`, 'uuid'] });

// Each `limit 1` keeps its subquery as one look-up for a line, whatever the planner guesses of their number.
const selectLines = (now) => sql`
  select sessions.id as "sessionId", person_ref as "personRef", person.name, person.sort_name as "sortName",
    walk_in as "walkIn", mark, taken_at as "takenAt", taken_by as "takenBy",
    (select name from people where id = taken_by) as "takenByName",
    (select json_build_object('takenBy', id, 'takenByName', name) from people where id = other.taker) as overturned
  from sessions,
    lateral (${linesOfSession(now)}) line,
    lateral (select name, sort_name from people where id = person_ref limit 1) person,
    lateral (select ${OVERTURNED_TAKER} as taker limit 1) other`;

const lines = prepared(
  'register_lines',
  sql`${selectLines(sql.placeholder('now'))}
    where sessions.id = any(${sql.placeholder('sessionIds')}::uuid[])
    order by ${sql.join([...soonestFirst.order, ...byName.order], sql`, `)}`,
);

/** The lines of these sessions' registers, session by session and then by name. */
export const listLines = ({ db, now }, sessionIds) => lines(db, { sessionIds, now });

export const pageOfLines = ({ db, now }, sessionId, page) =>
  byName.fetch(db, sql`${selectLines(now)} where sessions.id = ${sessionId}`, page);

/** The sessions that go ahead and overlap a span of time: everyone's, or those of one coach. */
export async function listSessionsDuring({ db, clubId }, { since, until, coachId, after, limit }) {
  const rows = await db
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.clubId, clubId),
        gte(sessions.startsAt, earliestStart(clubId, since)),
        gt(sessions.endsAt, since),
        lt(sessions.startsAt, until),
        ne(sessions.status, 'cancelled'),
        coachId && eq(sessions.coachId, coachId),
        soonestFirst.after(after),
      ),
    )
    .orderBy(...soonestFirst.order)
    .limit(limit + 1);
  return soonestFirst.page(rows, limit);
}
