import { futureBookingsOf } from '../repositories/bookings.js';
import { clearCoaches, lockSessions } from '../repositories/sessions.js';
import { cancelBookings, settlePlaces, tellOfSessions } from './bookingStates.js';

/** Clears people as coach of the club's future sessions. */
export async function releaseFromCoaching(call, userIds) {
  await clearCoaches(call, userIds);
  await tellOfSessions(call);
}

/** Takes people off the club's future sessions, and hands on their places. Mark them as having left first. */
export async function withdrawFromSessions(call, personRefs) {
  const sessionIds = (await futureBookingsOf(call, personRefs)).map(({ sessionId }) => sessionId);
  const sessions = await lockSessions(call, sessionIds);
  // Read again, because a booking may have changed while this waited for the locks.
  await cancelBookings(call, await futureBookingsOf(call, personRefs), 'withdrawn');
  await settlePlaces(call, sessions);
  await releaseFromCoaching(call, personRefs);
}
