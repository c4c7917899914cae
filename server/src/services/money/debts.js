// A confirmed booking that is unpaid always has an open payment: its direct one, or a card tried in its place.
import { findStoredBooking } from '../../repositories/bookings.js';
import { reopenDirectPayment } from '../../repositories/payments.js';

export const isForConfirmedBooking = async (call, { dropped, bookingId }) =>
  !dropped && Boolean(bookingId) && (await findStoredBooking(call, bookingId))?.status === 'confirmed';

export const replacesDebt = ({ insteadOfDirect, method, booking }, payment) =>
  insteadOfDirect &&
  method === 'card' &&
  booking &&
  payment.method === 'direct' &&
  payment.status === 'pending';

/** For a card payment as it was before it failed or was given up. */
export async function restoreDebt(call, payment) {
  if (await isForConfirmedBooking(call, payment)) await reopenDirectPayment(call, payment.bookingId);
}
