// Every change of a booking's state happens here. Each function takes stored bookings, or sessions,
// whose sessions the caller has locked.
import { HOLD_MINUTES, isOpen } from '#rules/places.js';
import { later } from '../moments.js';
import { dueAPlace, lapsedHolds, setBookingState, waivePrice } from '../repositories/bookings.js';
import { groupedBy, idsOf } from '../rows.js';
import { tellClub } from './live.js';
import { applyChosenPayment, releaseMoney } from './money/bookingMoney.js';
import { notify } from './notify.js';

// A family that cancels or leaves needs no telling, and a cancelled session has a notice of its own.
const NOTICE_OF_REASON = { by_club: 'booking.cancelled', hold_lapsed: 'booking.lapsed' };

export async function tellOfSessions(call) {
  await tellClub(call, ['sessions', 'bookings', 'agenda']);
  await tellClub(call, ['registers'], 'register.take');
}

/** Sends one notice about each session to the families of its bookings. */
export async function notifyFamilies(call, kind, bookings) {
  const groups = [...groupedBy(bookings, ({ sessionId }) => sessionId)].map(([sessionId, onSession]) => ({
    userIds: onSession.map(({ userId }) => userId),
    data: { sessionId },
  }));
  await notify(call, { kind, groups });
}

async function changeState(call, bookings, state) {
  if (bookings.length === 0) return [];
  await setBookingState(call, idsOf(bookings), state);
  await tellOfSessions(call);
  return bookings.map((booking) => ({ ...booking, ...state }));
}

export const confirmBookings = (call, bookings, paidWith) =>
  changeState(call, bookings, { status: 'confirmed', paidWith });

const holdPlaces = (call, bookings) =>
  changeState(call, bookings, {
    status: 'pending_payment',
    heldUntil: later(call.now, { minutes: HOLD_MINUTES }),
  });

/** Follow it with `settlePlaces`, which hands on the places. */
export async function cancelBookings(call, bookings, cancelReason) {
  await changeState(call, bookings, { status: 'cancelled', cancelReason });
  await releaseMoney(call, bookings, cancelReason);
  if (NOTICE_OF_REASON[cancelReason]) await notifyFamilies(call, NOTICE_OF_REASON[cancelReason], bookings);
}

/** Gives each booking its place, whether it is new or has waited: on hold, unless it is free or has a way to pay. */
export async function givePlaces(call, bookings) {
  const free = bookings.filter(({ price }) => price === 0);
  const owing = bookings.filter(({ price }) => price > 0);
  const { byPass, direct, unpaid } = await applyChosenPayment(call, owing);
  return [
    ...(await confirmBookings(call, free, 'free')),
    ...(await confirmBookings(call, byPass, 'pass')),
    ...(await confirmBookings(call, direct, 'payment')),
    ...(await holdPlaces(call, unpaid)),
  ];
}

export async function expireHolds(call, sessions) {
  await cancelBookings(call, await lapsedHolds(call, idsOf(sessions)), 'hold_lapsed');
}

/** Nobody pays for a place on a session that has become free while they waited. Gives the bookings. */
async function waiveIfNowFree(call, bookings, sessions) {
  const freeIds = new Set(idsOf(sessions.filter(({ price }) => price === 0)));
  const isWaived = ({ sessionId, price }) => price > 0 && freeIds.has(sessionId);
  const waived = bookings.filter(isWaived);
  if (waived.length === 0) return bookings;
  await releaseMoney(call, waived, 'by_club');
  await waivePrice(call, idsOf(waived));
  return bookings.map((booking) => (isWaived(booking) ? { ...booking, price: 0 } : booking));
}

/** Gives every free place to the front of the waitlist. Bookings in `justMade` get no notice of it. */
export async function promoteWaiting(call, sessions, justMade = []) {
  const open = sessions.filter((session) => isOpen(session, call.now));
  const due = await dueAPlace(call, idsOf(open));
  const placed = await givePlaces(call, await waiveIfNowFree(call, due, open));
  const newIds = new Set(idsOf(justMade));
  const promotedTo = (wanted) => placed.filter(({ id, status }) => status === wanted && !newIds.has(id));
  await notifyFamilies(call, 'booking.promoted', promotedTo('confirmed'));
  await notifyFamilies(call, 'booking.offered', promotedTo('pending_payment'));
}

/** For whenever a place may have come free. */
export async function settlePlaces(call, sessions) {
  await expireHolds(call, sessions);
  await promoteWaiting(call, sessions);
}
