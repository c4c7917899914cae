// Memberships and passes. An `order` is a payment for one, or a free item, which has no id.
import { localDay } from '#rules/dates.js';
import { membershipStatus, nextPeriod, passExpiry, passStatus } from '#rules/memberships.js';
import { currentClub } from '../../repositories/clubs.js';
import {
  cancelMembershipOf,
  insertMembership,
  lastEndsOn,
  pageOfFamilyMemberships,
  pageWithoutMembership,
  takeUnpaidMembership,
} from '../../repositories/memberships.js';
import { cancelPassOf, insertPass, pageOfFamilyPasses } from '../../repositories/passes.js';
import { dropPurchasesOf } from '../../repositories/payments.js';
import { tellOfMoney } from './news.js';

export const clubToday = async (call) => localDay(call.now, (await currentClub(call)).timeZone);

/** The `startsOn` and `endsOn` of a membership or pass that is paid for now. */
export async function periodOf(call, { itemType, personRef, months }) {
  const today = await clubToday(call);
  if (itemType === 'pass') return { startsOn: today, endsOn: passExpiry(today, months) };
  return nextPeriod(await lastEndsOn(call, personRef), today, months);
}

/** A membership shows as awaiting its payment. A pass does not exist until it is paid for. */
export async function expectHolding(call, { id: paymentId, itemType, itemId: planId, personRef }) {
  if (itemType !== 'membership') return;
  const { id } = (await takeUnpaidMembership(call, personRef, planId)) ?? {};
  await insertMembership(call, { id, personRef, planId, paymentId, status: 'pending_payment' });
}

export async function startHolding(call, order) {
  const { id: paymentId, itemType, itemId, personRef, uses } = order;
  const period = await periodOf(call, order);
  if (itemType === 'pass') {
    await insertPass(call, { personRef, paymentId, passTypeId: itemId, uses, expiresOn: period.endsOn });
  } else {
    const { id } = (await takeUnpaidMembership(call, personRef, itemId)) ?? {};
    await insertMembership(call, { id, personRef, paymentId, planId: itemId, status: 'active', ...period });
  }
}

export const cancelHolding = (call, { id, itemType }) =>
  itemType === 'pass' ? cancelPassOf(call, id) : cancelMembershipOf(call, id);

/** Clears away what waited for payments that have just been dropped. */
export async function forgetHoldings(call, dropped) {
  for (const { itemType, personRef, itemId } of dropped) {
    if (itemType === 'membership') await takeUnpaidMembership(call, personRef, itemId);
  }
  await tellOfMoney(call, dropped);
}

/** People who leave owe nothing for a membership or pass that never started. */
export const dropPurchases = async (call, personRefs) =>
  forgetHoldings(call, await dropPurchasesOf(call, personRefs));

const withStatus = (pageOf, statusOf) => async (call, query) => {
  const [{ items, next }, today] = await Promise.all([pageOf(call, query), clubToday(call)]);
  return { items: items.map((item) => ({ ...item, status: statusOf(item, today) })), next };
};

export const listMemberships = withStatus(pageOfFamilyMemberships, membershipStatus);

export const listPasses = withStatus(pageOfFamilyPasses, passStatus);

export const listWithoutMembership = async (call, query) =>
  pageWithoutMembership(call, await clubToday(call), query);
