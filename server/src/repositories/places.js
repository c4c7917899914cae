// Parts of queries about places. Each takes `now` as a value or a placeholder, so that a hold counts as
// lapsed from the moment it runs out, before any sweep has cancelled it.
import { sql } from 'drizzle-orm';
import { bookings } from '../db/schema/bookings.js';
import { sessions } from '../db/schema/sessions.js';
import { inFamily } from './family.js';

/** A condition: the booking has a place, holds one, or waits for one. */
export const isLive = (now) =>
  sql`(${bookings.status} <> 'cancelled' and (${bookings.heldUntil} is null or ${bookings.heldUntil} > ${now}))`;

/** A condition: the booking is on the session. With its start named too, `bookings_places` has all the answers. */
export const isOnSession = sql`${bookings.startsAt} = ${sessions.startsAt} and ${bookings.sessionId} = ${sessions.id}`;

/** What a column of a booking will say once its lapsed hold, if it has one, has been swept. */
export const onceLapsed = (column, value, now) =>
  sql`case when ${bookings.heldUntil} <= ${now} then ${value} else ${column} end`;

/** An aggregate of a session's live bookings. A place that the waitlist is about to take is not left. */
export const placesLeft = (now) => sql`greatest(0, ${sessions.capacity} - count(*) filter (
  where ${bookings.status} <> 'waitlisted' or ${sessions.startsAt} > ${now}))::int`;

/** No session of the club that is still going on began before this, so an index can skip the rest. */
export const earliestStart = (clubId, now) => sql`(
  select ${now}::timestamptz - (ends_at - starts_at) from sessions longest
  where longest.club_id = ${clubId} order by ends_at - starts_at desc limit 1)`;

/**
 * An array of one column of a family's bookings in a club: the first `limit` of each person's that fit `where`,
 * which may name their sessions. Asked person by person, the index gives them in order and reads no others.
 */
export const firstOfFamily = (column, { userId, clubId, where, order, limit }) => sql`array(
  select own.value from people relative, lateral (
    select ${column} as value from ${bookings} join ${sessions} on ${sessions.id} = ${bookings.sessionId}
    where ${bookings.personRef} = relative.id and ${bookings.clubId} = ${clubId} and ${where}
    order by ${sql.join(order, sql`, `)} limit ${limit}
  ) own
  where ${inFamily(sql`relative.id`, userId)})`;
