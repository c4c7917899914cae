// The Club Picker's rows: each club that the caller is in or is invited to, in one query.
import { and, eq, sql } from 'drizzle-orm';
import { named, preparedByFilters } from '../../db/prepared.js';
import { clubs } from '../../db/schema/clubs.js';
import { invitations } from '../../db/schema/invitations.js';
import { clubMembers } from '../../db/schema/members.js';
import { people } from '../../db/schema/people.js';
import { isOpenAt } from '../invitations.js';
import { ANY_PAGE_ROWS, pagedBy } from '../paging.js';
import { unpaidTotal } from '../unpaid.js';
import { nextSessionOf } from './nextSession.js';
import { unreadInClub } from './unread.js';

const USER = sql.placeholder('userId');
const NOW = sql.placeholder('now');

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

function myClubsQuery(db, { after }) {
  const isMine = and(eq(clubMembers.personRef, USER), eq(clubMembers.status, 'active'));
  const isForMe = and(eq(invitations.email, sql.placeholder('email')), isOpenAt(NOW));
  const isOneOfMyClubs = sql`${clubs.id} = any(array(
    select club_id from ${clubMembers} where ${isMine}
    union select club_id from ${invitations} where ${isForMe}))`;

  return db
    .select(
      named({
        id: clubs.id,
        name: clubs.name,
        kind: clubs.kind,
        currency: clubs.currency,
        timeZone: clubs.timeZone,
        role: sql`coalesce(${clubMembers.role}, ${invitations.role})`,
        status,
        hasInvitation: sql`${invitations.id} is not null`,
        guardianOnly: sql`${clubMembers.guardianOnly} is true`,
        unpaid: onceJoined(unpaidTotal(USER, clubs.id, NOW), sql`0`),
        dependants: dependantsOf(USER),
        unread: onceJoined(unreadInClub(USER, clubs.id), sql`0`),
        next: onceJoined(nextSessionOf(USER, clubs.id, NOW), sql`null`),
      }),
    )
    .from(clubs)
    .leftJoin(clubMembers, and(eq(clubMembers.clubId, clubs.id), isMine))
    .leftJoin(invitations, and(eq(invitations.clubId, clubs.id), isForMe))
    .where(and(isOneOfMyClubs, joinedFirst.afterKeys(after)))
    .orderBy(...joinedFirst.order)
    .limit(ANY_PAGE_ROWS)
    .getSQL();
}

const myClubs = preparedByFilters('my_clubs', myClubsQuery);

export async function pageOfMyClubs({ db, user, now }, { after, limit }) {
  const values = { userId: user.id, email: user.email, now, limit, ...joinedFirst.keysIn(after) };
  return joinedFirst.page(await myClubs({ after })(db, values), limit);
}
