// What happens when money arrives or goes back. Each function takes a payment from `lockPayment`.
import { isOpen } from '#rules/places.js';
import { holdActivePeople } from '../../repositories/bookablePeople.js';
import { findStoredBooking, standingBookings } from '../../repositories/bookings.js';
import {
  dropOpenPayment,
  dropPaymentsFor,
  findPaymentKeptFor,
  lockStoredPayment,
  savePayment,
} from '../../repositories/payments.js';
import { findSession } from '../../repositories/sessions.js';
import { cancelBookings, confirmBookings, settlePlaces } from '../bookingStates.js';
import { writeToLog } from '../clubLog.js';
import { notify } from '../notify.js';
import { cancelHolding, startHolding } from './holdings.js';
import { lockItem } from './items.js';
import { tellOfMoney } from './news.js';

export const isUnsettled = ({ status }) => status === 'created' || status === 'pending';

/** The payment as it stands once nothing else can change it, or what it buys. */
export async function lockPayment(call, payment) {
  await lockItem(call, payment);
  return lockStoredPayment(call, payment.id);
}

export const logPayment = (call, kind, { userId, amount, itemName }) =>
  writeToLog(call, { kind, personRef: userId, details: { amount, itemName } });

async function tellPayer(call, kind, payment) {
  await tellOfMoney(call, [payment]);
  if (payment.userId)
    await notify(call, { kind, userIds: [payment.userId], data: { paymentId: payment.id } });
}

async function canHavePlaceBack(call, { sessionId, personRef, cancelReason }) {
  const session = await findSession(call, sessionId);
  if (cancelReason !== 'hold_lapsed' || !isOpen(session, call.now)) return false;
  const standing = await standingBookings(call, [sessionId]);
  if (standing.length >= session.capacity || standing.some((each) => each.personRef === personRef))
    return false;
  return (await holdActivePeople(call, [personRef])).length > 0;
}

async function needsPaying(call, booking) {
  if (booking.status === 'cancelled') return canHavePlaceBack(call, booking);
  if (booking.status === 'waitlisted' || booking.paidWith !== 'payment') return false;
  return !(await findPaymentKeptFor(call, booking.id));
}

async function buyPlace(call, payment) {
  const booking = await findStoredBooking(call, payment.bookingId);
  // Its person has been deleted since, and may still have owed for a session they came to.
  if (!booking) return !payment.dropped;
  if (!(await needsPaying(call, booking))) return false;
  await dropPaymentsFor(call, [booking.id]);
  await confirmBookings(call, [booking], 'payment');
  return true;
}

async function buyHolding(call, payment) {
  if (!payment.personRef) return false;
  // One that was given up for another way to pay takes that one's place, if it is still unpaid.
  if (payment.dropped && !(await dropOpenPayment(call, payment))) return false;
  await startHolding(call, payment);
  return true;
}

/** The money has come. If it can no longer buy its item, it is due back. */
export async function markPaid(call, payment) {
  const bought = await (payment.bookingId ? buyPlace : buyHolding)(call, payment);
  const outcome = bought ? { droppedAt: null } : { droppedAt: payment.droppedAt ?? call.now, refund: 'due' };
  await savePayment(call, payment.id, { status: 'paid', paidAt: call.now, ...outcome });
  await tellPayer(call, 'payment.receipt', payment);
}

async function cancelPlace(call, { bookingId, itemId }) {
  const booking = await findStoredBooking(call, bookingId);
  if (!booking) return;
  await cancelBookings(call, [booking], 'by_club');
  await settlePlaces(call, [await findSession(call, itemId)]);
}

/** The money has gone back, so whatever it still bought is cancelled. */
export async function markRefunded(call, payment) {
  await savePayment(call, payment.id, {
    status: 'refunded',
    refundedAt: call.now,
    refund: null,
    askAt: null,
  });
  if (!payment.dropped) await (payment.bookingId ? cancelPlace : cancelHolding)(call, payment);
  // The sweep may finish a refund, but the log names whoever asked for it.
  await logPayment({ ...call, user: { id: payment.refundedBy } }, 'payment.refunded', payment);
  await tellPayer(call, 'payment.refunded', payment);
}
