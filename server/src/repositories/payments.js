// Payments as they are stored. Whoever changes one holds the lock on its session, or else on its person.
import { and, desc, eq, gt, inArray, lte, ne, not, or, sql } from 'drizzle-orm';
import { isOpenPayment, payments } from '../db/schema/money.js';

const isOpen = isOpenPayment(payments);
const isKept = and(eq(payments.status, 'paid'), not(payments.dropped));
const forBookings = (ids) => sql`${payments.bookingId} = any(${sql.param(ids)}::uuid[])`;
const forItem = ({ personRef, itemId }) =>
  and(eq(payments.personRef, personRef), eq(payments.itemId, itemId));

const selectWhere = (db, condition) => db.select().from(payments).where(condition);
const change = (db, changes, condition) => db.update(payments).set(changes).where(condition).returning();
const first = async (rows) => (await rows)[0];

export const findStoredPayment = ({ db, clubId }, id) =>
  first(selectWhere(db, and(eq(payments.id, id), eq(payments.clubId, clubId))));

export const lockStoredPayment = ({ db }, id) =>
  first(selectWhere(db, eq(payments.id, id)).for('no key update'));

export const findOpenPayment = ({ db }, item) => first(selectWhere(db, and(forItem(item), isOpen)));

/** The payment that has paid for a booking. */
export const findPaymentKeptFor = ({ db }, bookingId) =>
  first(selectWhere(db, and(forBookings([bookingId]), isKept)));

/** The payment that a call made at `askedAt` repeats: one that is open now or was then, or its booking's. */
export function findRepeated({ db, now }, item, askedAt) {
  const isSame = item.booking
    ? forBookings([item.booking.id])
    : and(gt(payments.paidAt, askedAt), lte(payments.paidAt, now));
  const found = selectWhere(db, and(forItem(item), or(isOpen, and(isKept, isSame))));
  return first(found.orderBy(desc(payments.createdAt)));
}

export const insertPayment = ({ db, clubId, now }, payment) =>
  first(
    db
      .insert(payments)
      .values({ ...payment, clubId, createdAt: now })
      .returning(),
  );

export const savePayment = ({ db }, id, changes) => first(change(db, changes, eq(payments.id, id)));

// A card payment may yet go through, so only the adapter can say that it has failed.
const droppedAt = (now) => ({
  droppedAt: now,
  checkoutUrl: null,
  status: sql`case when ${payments.method} = 'direct' then 'failed' else ${payments.status} end`,
});

export const dropPayment = ({ db, now }, id) =>
  first(change(db, droppedAt(now), and(eq(payments.id, id), isOpen)));

export const dropOpenPayment = ({ db, now }, item) =>
  first(change(db, droppedAt(now), and(forItem(item), isOpen)));

export const dropPaymentsFor = ({ db, now }, bookingIds) =>
  change(db, droppedAt(now), and(forBookings(bookingIds), isOpen));

export function reopenDirectPayment({ db }, bookingId) {
  const latest = db
    .select({ id: payments.id })
    .from(payments)
    .where(and(forBookings([bookingId]), eq(payments.method, 'direct'), eq(payments.status, 'failed')))
    .orderBy(desc(payments.createdAt))
    .limit(1);
  return change(db, { status: 'pending', droppedAt: null }, inArray(payments.id, latest));
}

/** Drops what these people had yet to pay for memberships and passes. */
export function dropPurchasesOf({ db, clubId, now }, personRefs) {
  const theirs = and(inArray(payments.personRef, personRefs), eq(payments.clubId, clubId));
  return change(db, droppedAt(now), and(theirs, ne(payments.itemType, 'session'), isOpen));
}

export const markForRefund = ({ db, now }, bookingIds, refund) =>
  change(db, { droppedAt: now, refund }, and(forBookings(bookingIds), isKept));

/** The direct payments that were chosen for these bookings on the waitlist fall due. */
export const callInDirectPayments = ({ db }, bookingIds) =>
  change(db, { status: 'pending' }, and(forBookings(bookingIds), eq(payments.method, 'direct'), isOpen));
