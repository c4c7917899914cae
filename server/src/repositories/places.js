// Parts of queries about places. Each takes `now` as a value or a placeholder, so that a hold counts as
// lapsed from the moment it runs out, before any sweep has cancelled it.
import { sql } from 'drizzle-orm';
import { bookings } from '../db/schema/bookings.js';
import { sessions } from '../db/schema/sessions.js';

/** A condition: the booking has a place, holds one, or waits for one. */
export const isLive = (now) =>
  sql`(${bookings.status} <> 'cancelled' and (${bookings.heldUntil} is null or ${bookings.heldUntil} > ${now}))`;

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

/** A condition: the session is going on, or is still to come. */
export const isUpcoming = (clubId, now) =>
  sql`(${sessions.startsAt} >= ${earliestStart(clubId, now)} and ${sessions.endsAt} > ${now})`;
