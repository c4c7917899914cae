// The Club Picker's rows: each club that the caller is in or is invited to, in one query.
import { and, eq, sql } from 'drizzle-orm';
import { clubs } from '../../db/schema/clubs.js';
import { invitations } from '../../db/schema/invitations.js';
import { clubMembers } from '../../db/schema/members.js';
import { people } from '../../db/schema/people.js';
import { isOpenAt } from '../invitations.js';
import { pagedBy } from '../paging.js';
import { unpaidTotal } from '../unpaid.js';
import { nextSessionOf } from './nextSession.js';
import { unreadInClub } from './unread.js';

/** Someone who is only invited learns nothing from inside the club. */
const onceJoined = (figure, otherwise) =>
  sql`case when ${clubMembers.id} is null then ${otherwise} else ${figure} end`;

const status = onceJoined(sql`'active'`, sql`'invited'`);
const joinedFirst = pagedBy({ status: [status, 'text'], name: clubs.name, id: clubs.id });

const dependantsOf = (userId) => sql`(
  select coalesce(json_agg(json_build_object('id', child.id, 'name', child.name)
    order by child.date_of_birth, child.name), '[]')
  from ${people} child join ${clubMembers} place on place.person_ref = child.id
  where child.guardian_id = ${userId} and place.club_id = ${clubs.id} and place.status = 'active')`;

export async function pageOfMyClubs({ db, user, now }, { after, limit }) {
  const isMine = and(eq(clubMembers.personRef, user.id), eq(clubMembers.status, 'active'));
  const isForMe = and(eq(invitations.email, user.email), isOpenAt(now));
  const isOneOfMyClubs = sql`${clubs.id} = any(array(
    select club_id from ${clubMembers} where ${isMine}
    union select club_id from ${invitations} where ${isForMe}))`;

  const rows = await db
    .select({
      id: clubs.id,
      name: clubs.name,
      kind: clubs.kind,
      currency: clubs.currency,
      timeZone: clubs.timeZone,
      role: sql`coalesce(${clubMembers.role}, ${invitations.role})`,
      status,
      hasInvitation: sql`${invitations.id} is not null`,
      guardianOnly: sql`${clubMembers.guardianOnly} is true`,
      unpaid: onceJoined(unpaidTotal(user.id, clubs.id, now), sql`0`),
      dependants: dependantsOf(user.id),
      unread: onceJoined(unreadInClub(user.id, clubs.id), sql`0`),
      next: onceJoined(nextSessionOf(user.id, clubs.id, now), sql`null`),
    })
    .from(clubs)
    .leftJoin(clubMembers, and(eq(clubMembers.clubId, clubs.id), isMine))
    .leftJoin(invitations, and(eq(invitations.clubId, clubs.id), isForMe))
    .where(and(isOneOfMyClubs, joinedFirst.after(after)))
    .orderBy(...joinedFirst.order)
    .limit(limit + 1);
  return joinedFirst.page(rows, limit);
}
