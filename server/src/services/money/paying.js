import { addMonths } from '#rules/dates.js';
import { LIMITS } from '#rules/limits.js';
import { conflict } from '../../refusals.js';
import { choosePass } from '../../repositories/bookings.js';
import { currentClub } from '../../repositories/clubs.js';
import { deleteUnpaidMembershipOf } from '../../repositories/memberships.js';
import { hasHadPass } from '../../repositories/passes.js';
import { findPayment } from '../../repositories/paymentLists.js';
import { dropPayment, findRepeated, findStoredPayment, insertPayment } from '../../repositories/payments.js';
import { givePlaces } from '../bookingStates.js';
import { demand } from '../demand.js';
import { readableCode } from '../joinCodes.js';
import { followCardPayment } from './cards.js';
import { isForConfirmedBooking, replacesDebt, restoreDebt } from './debts.js';
import { clubToday, expectHolding, periodOf, startHolding } from './holdings.js';
import { findOwnItem, lockItem } from './items.js';
import { paymentMethods } from './methods.js';
import { tellOfMoney } from './news.js';
import { lockPayment } from './settling.js';

const READ = { readOnly: true };
const REFERENCE_LENGTH = 8;

const NOT_OFFERED = {
  card: "This club doesn't take card payments",
  direct: "This club hasn't said how to pay it directly",
};

function demandPlaceToPayFor({ booking, method }) {
  if (!booking || booking.status === 'cancelled') {
    const lapsed = booking?.cancelReason === 'hold_lapsed';
    throw conflict(
      'not_booked',
      lapsed ? 'The hold on this place has run out. Book again.' : 'Book a place first',
    );
  }
  if (booking.paidWith !== 'payment')
    throw conflict('nothing_to_pay', 'There is nothing to pay for this booking');
  if (booking.status === 'waitlisted' && method === 'card') {
    throw conflict('waitlisted', 'You can pay by card once you have a place');
  }
}

async function demandOnSale(call, item) {
  if (item.retired) throw conflict('retired', `${item.itemName} is no longer on sale`);
  const { startsOn } = await periodOf(call, item);
  // Otherwise years of a free plan could be taken before the club gives it a price.
  const monthsAhead = item.itemType === 'membership' && item.amount === 0 ? item.months : LIMITS.months;
  if (startsOn > addMonths(await clubToday(call), monthsAhead)) {
    throw conflict('too_far_ahead', 'This membership is renewed as far ahead as it can be');
  }
}

export const demandPayable = (call, item) =>
  item.session ? demandPlaceToPayFor(item) : demandOnSale(call, item);

/** Stores a payment for a locked item. A direct one confirms a held place, and on a waitlist waits for one. */
export async function openPayment(call, item) {
  const { userId, payerName, personRef, itemType, itemId, itemName, months, uses, amount, method, booking } =
    item;
  const byCard = method === 'card';
  const payment = await insertPayment(call, {
    ...{ userId, payerName, personRef, itemType, itemId, itemName, months, uses, amount, method },
    bookingId: booking?.id,
    fee: byCard ? (await currentClub(call)).platformFeeFlat : 0,
    status: byCard || booking?.status === 'waitlisted' ? 'created' : 'pending',
    reference: readableCode(REFERENCE_LENGTH),
    askAt: byCard ? call.now : null,
  });
  await expectHolding(call, payment);
  if (booking && !byCard) {
    await choosePass(call, booking.id, null);
    if (booking.status === 'pending_payment') await givePlaces(call, [{ ...booking, passId: null }]);
  }
  await tellOfMoney(call, [payment]);
  return payment;
}

async function takeFree(call, item) {
  // Otherwise a free taster would pay for every session.
  if (item.itemType === 'pass' && (await hasHadPass(call, item))) {
    throw conflict('once_each', `${item.personName} has already had this free pass`);
  }
  await startHolding(call, item);
  await tellOfMoney(call, [item]);
}

/** The id of the payment for a purchase, new or repeated. A free item starts at once, and has none. */
async function paymentIdFor(call, purchase, askedAt) {
  await lockItem(call, purchase);
  const item = await findOwnItem(call, purchase);
  const repeated = await findRepeated(call, item, askedAt);
  if (repeated && !replacesDebt(item, repeated)) return repeated.id;

  await demandPayable(call, item);
  if (item.amount === 0) {
    await takeFree(call, item);
    return null;
  }
  if (!paymentMethods(call, await currentClub(call)).includes(item.method)) {
    throw conflict('method_unavailable', NOT_OFFERED[item.method]);
  }
  if (repeated) await dropPayment(call, repeated.id);
  return (await openPayment(call, item)).id;
}

/** A stored payment as it stands once the adapter has been asked. */
export async function refreshPayment(steps, payment) {
  await followCardPayment(steps.system, payment);
  return steps.transaction((call) => findPayment(call, payment.id), READ);
}

export async function pay(steps, purchase) {
  const id = await steps.transaction((call) => paymentIdFor(call, purchase, steps.now), { once: true });
  if (!id) return { ...purchase, id: null, amount: 0, status: 'paid' };
  return refreshPayment(steps, await steps.transaction((call) => findStoredPayment(call, id), READ));
}

export function demandOwnPayment(call, { userId }) {
  if (userId !== call.user.id) demand(call, 'payment.manage');
}

/** Gives up an unpaid payment, to pay in another way or not to buy at all. */
export async function abandonPayment(call, asked) {
  demandOwnPayment(call, asked);
  const payment = await lockPayment(call, asked);
  if (payment.paidAt) throw conflict('already_paid', 'This has already been paid');
  if (payment.method === 'direct' && (await isForConfirmedBooking(call, payment))) {
    throw conflict('still_booked', 'This is owed for a booking. Cancel the booking instead.');
  }
  if (await dropPayment(call, payment.id)) await restoreDebt(call, payment);
  await deleteUnpaidMembershipOf(call, payment.id);
  await tellOfMoney(call, [payment]);
  return findPayment(call, payment.id);
}
