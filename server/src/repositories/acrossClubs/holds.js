import { lte, sql } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';

/** Each club that has lapsed holds, with the `sessionIds` that they are on. */
export function clubsWithLapsedHolds({ db, now }) {
  return db
    .select({ clubId: bookings.clubId, sessionIds: sql`array_agg(distinct ${bookings.sessionId})` })
    .from(bookings)
    .where(lte(bookings.heldUntil, now))
    .groupBy(bookings.clubId);
}
