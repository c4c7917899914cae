// Who follows a thread, and what they have not read: parts of queries that join a thread to its session.
import { sql } from 'drizzle-orm';
import { LIMITS } from '#rules/limits.js';
import { bookings } from '../db/schema/bookings.js';
import { blocks, messages, readers, threads } from '../db/schema/chat.js';
import { people } from '../db/schema/people.js';
import { sessions } from '../db/schema/sessions.js';
import { headOfFamily, inFamily } from './family.js';

const isPlaceOn = (sessionId) =>
  sql`${bookings.sessionId} = ${sessionId} and ${bookings.status} not in ('cancelled', 'waitlisted')`;

/** A condition: the user follows this thread. `readers` is their row of it, if they have one. */
export const isFollowedBy = (userId) => sql`(
  ${threads.subjectId} is null or ${readers.hasPosted} or ${sessions.coachId} = ${userId}
  or exists (select from ${bookings} where ${isPlaceOn(threads.id)} and ${inFamily(bookings.personRef, userId)})
) is true`;

/** The same rule from the other side: a query for the ids of those who follow a session's thread. */
export const followersOfSession = (id) => sql`
  select ${readers.userId} from ${readers} where ${readers.threadId} = ${id} and ${readers.hasPosted}
  union select ${sessions.coachId} from ${sessions} where ${sessions.id} = ${id}
  union select (select ${headOfFamily} from ${people} where ${people.id} = ${bookings.personRef})
    from ${bookings} where ${isPlaceOn(id)}`;

/** A condition on a message. A block never hides an announcement, which is the club speaking. */
export const isShownTo = (userId) => sql`(${messages.threadId} = ${messages.clubId} or not exists (
  select from ${blocks} where ${blocks.userId} = ${userId}
    and ${blocks.clubId} = ${messages.clubId} and ${blocks.blockedId} = ${messages.authorId}))`;

export const isBehind = sql`${readers.heardTo} > ${readers.readTo}`;

export const MOST_COUNTED = sql.raw(String(LIMITS.unreadCounted));

/** A query with one row for each message of this thread that counts as unread. */
export const unreadBy = (userId) => sql`
  select from ${messages}
  where ${isBehind} and ${isFollowedBy(userId)}
    and ${messages.threadId} = ${threads.id} and ${messages.position} > ${readers.readTo}
    and ${messages.deletedAt} is null and ${messages.authorId} is distinct from ${userId} and ${isShownTo(userId)}
  order by ${messages.position} limit ${MOST_COUNTED}`;
