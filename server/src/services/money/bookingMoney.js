// What a change of a booking's state does to its pass and its payments. Their sessions are locked.
import { localDay } from '#rules/dates.js';
import { passStatus } from '#rules/memberships.js';
import { currentClub } from '../../repositories/clubs.js';
import { changeUses, lockPasses } from '../../repositories/passes.js';
import { callInDirectPayments, dropPaymentsFor, markForRefund } from '../../repositories/payments.js';
import { idsOf } from '../../rows.js';
import { tellOfMoney } from './news.js';

// For any other reason, committee decides by the club's refund policy.
const REFUND_IS_DUE = ['by_club', 'session_cancelled'];

const passIdsOf = (bookings) => bookings.map(({ passId }) => passId);

async function spendPasses(call, bookings) {
  if (bookings.length === 0) return [];
  const { timeZone } = await currentClub(call);
  const passes = new Map((await lockPasses(call, passIdsOf(bookings))).map((pass) => [pass.id, pass]));
  const paid = [];
  for (const booking of bookings) {
    const pass = passes.get(booking.passId);
    if (passStatus(pass, localDay(booking.startsAt, timeZone)) !== 'active') continue;
    pass.usesLeft -= 1;
    paid.push(booking);
  }
  await changeUses(call, passIdsOf(paid), -1);
  return paid;
}

/** Applies the pass or direct payment chosen for bookings that are getting a place. The rest are `unpaid`. */
export async function applyChosenPayment(call, bookings) {
  if (bookings.length === 0) return { byPass: [], direct: [], unpaid: [] };
  const byPass = await spendPasses(
    call,
    bookings.filter(({ passId }) => passId),
  );
  const others = bookings.filter((booking) => !byPass.includes(booking));
  const owed = new Set((await callInDirectPayments(call, idsOf(others))).map(({ bookingId }) => bookingId));
  await tellOfMoney(call, bookings);
  return {
    byPass,
    direct: others.filter(({ id }) => owed.has(id)),
    unpaid: others.filter(({ id }) => !owed.has(id)),
  };
}

/** For bookings as they were before being cancelled: uses go back, debts go, and what was paid awaits a refund. */
export async function releaseMoney(call, bookings, cancelReason) {
  const priced = bookings.filter(({ price }) => price > 0);
  if (priced.length === 0) return;
  await changeUses(call, passIdsOf(priced.filter(({ paidWith }) => paidWith === 'pass')), 1);
  await dropPaymentsFor(call, idsOf(priced));
  await markForRefund(call, idsOf(priced), REFUND_IS_DUE.includes(cancelReason) ? 'due' : 'undecided');
  await tellOfMoney(call, priced);
}
