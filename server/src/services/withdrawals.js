import { holdActivePeople } from '../repositories/bookablePeople.js';
import { futureBookingsOf, standingBookings } from '../repositories/bookings.js';
import { clearCoaches, lockSessions, updateSessions } from '../repositories/sessions.js';
import { cancelBookings, settlePlaces, tellOfSessions } from './bookingStates.js';
import { canCoach } from './sessions.js';

const personRefsOf = (rows) => rows.map(({ personRef }) => personRef);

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

/**
 * For a locked session that has moved from the past to the future. Whoever left the club, or stopped
 * coaching, in between is still on it, and now comes off. Gives the session.
 */
export async function withdrawLeaversFrom(call, session) {
  const bookings = await standingBookings(call, [session.id]);
  const staying = new Set(personRefsOf(await holdActivePeople(call, personRefsOf(bookings))));
  const ofLeavers = bookings.filter(({ personRef }) => !staying.has(personRef));
  await cancelBookings(call, ofLeavers, 'withdrawn');
  if (!session.coachId || (await canCoach(call, session.coachId))) return session;
  const [uncoached] = await updateSessions(call, [session.id], { coachId: null });
  return uncoached;
}
