// Memberships and passes. An `order` is a payment for one, or a free item, which has no id.
import { localDay } from '#rules/dates.js';
import { membershipStatus, movedUp, nextPeriod, passExpiry, passStatus } from '#rules/memberships.js';
import { currentClub } from '../../repositories/clubs.js';
import {
  cancelMembershipOf,
  deleteUnpaidMemberships,
  insertMembership,
  lastEndsOn,
  listPaidMemberships,
  pageOfFamilyMemberships,
  pageWithoutMembership,
  savePeriods,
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

/** Renewals that waited behind a cancelled membership move up, so that what is paid for has no gap. */
export async function cancelHolding(call, { id, itemType, personRef }) {
  if (itemType === 'pass') return cancelPassOf(call, id);
  await cancelMembershipOf(call, id);
  return savePeriods(call, movedUp(await listPaidMemberships(call, personRef), await clubToday(call)));
}

/** People who leave owe nothing for a membership or pass that never started. */
export async function dropPurchases(call, personRefs) {
  await deleteUnpaidMemberships(call, personRefs);
  await tellOfMoney(call, await dropPurchasesOf(call, personRefs));
}

const withStatus = (pageOf, statusOf) => async (call, query) => {
  const [{ items, next }, today] = await Promise.all([pageOf(call, query), clubToday(call)]);
  return { items: items.map((item) => ({ ...item, status: statusOf(item, today) })), next };
};

export const listMemberships = withStatus(pageOfFamilyMemberships, membershipStatus);

export const listPasses = withStatus(pageOfFamilyPasses, passStatus);

export const listWithoutMembership = async (call, query) =>
  pageWithoutMembership(call, await clubToday(call), query);
