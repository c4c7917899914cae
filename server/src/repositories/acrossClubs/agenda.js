import { and, eq, gt, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { clubs } from '../../db/schema/clubs.js';
import { clubMembers } from '../../db/schema/members.js';
import { people } from '../../db/schema/people.js';
import { sessions } from '../../db/schema/sessions.js';
import { inFamily } from '../family.js';
import { pagedBy } from '../paging.js';
import { earliestStart, isLive } from '../places.js';

const FROM = sql.placeholder('from');

export const agendaOrder = pagedBy({ startsAt: sessions.startsAt, sessionId: sessions.id });

const partsPlayed = sql`(
  select session_id, status from ${bookings}
  where person_ref = ${clubMembers.personRef} and club_id = ${clubMembers.clubId}
    and starts_at >= ${earliestStart(clubMembers.clubId, FROM)}
    and (${isLive(sql.placeholder('now'))} or cancel_reason = 'session_cancelled')
  union all
  select id, 'coaching' from ${sessions}
  where coach_id = ${clubMembers.personRef} and club_id = ${clubMembers.clubId}
    and starts_at >= ${earliestStart(clubMembers.clubId, FROM)}
) part`;

const parts = prepared('agenda', (db) =>
  db
    .select({
      sessionId: sessions.id,
      clubId: clubs.id,
      clubName: clubs.name,
      timeZone: clubs.timeZone,
      title: sessions.title,
      venue: sessions.venue,
      startsAt: sessions.startsAt,
      endsAt: sessions.endsAt,
      status: sessions.status,
      updatedAt: sessions.updatedAt,
      person: { personRef: people.id, name: people.name, status: sql`part.status` },
    })
    .from(clubMembers)
    .crossJoinLateral(partsPlayed)
    .innerJoin(sessions, eq(sessions.id, sql`part.session_id`))
    .innerJoin(clubs, eq(clubs.id, clubMembers.clubId))
    .innerJoin(people, eq(people.id, clubMembers.personRef))
    .where(
      and(
        inFamily(clubMembers.personRef, sql.placeholder('userId')),
        eq(clubMembers.status, 'active'),
        gt(sessions.endsAt, FROM),
      ),
    )
    .orderBy(...agendaOrder.order, people.sortName),
);

/**
 * The sessions ending after `from` that a family is booked on or coaches, in all their clubs, soonest first
 * and each with its `people`. One that the club cancelled is among them.
 */
export async function listCommitments({ db, now }, userId, from) {
  const entries = [];
  for (const { person, ...session } of await parts(db, { userId, now, from })) {
    if (entries.at(-1)?.sessionId !== session.sessionId) entries.push({ ...session, people: [] });
    entries.at(-1).people.push(person);
  }
  return entries;
}
