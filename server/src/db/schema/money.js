import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { clubTable, inSameClub } from './clubs.js';
import { day, id, instant } from './columns.js';
import { clubMembers } from './members.js';
import { mentionId } from './people.js';

/** Something that a club sells. It is retired and never deleted, because what was sold points at it. */
const offerTable = (name, terms) =>
  clubTable(
    name,
    {
      id: id(),
      name: text().notNull(),
      price: integer().notNull(),
      ...terms,
      retired: boolean().notNull().default(false),
    },
    (t) => [index(`${name}_by_price`).on(t.clubId, t.price, t.id)],
  );

export const plans = offerTable('plans', { periodMonths: integer().notNull() });

export const passTypes = offerTable('pass_types', { uses: integer().notNull(), validMonths: integer() });

/** A condition: the payment is still expected. */
export const isOpenPayment = (t) => sql`(${t.status} in ('created', 'pending') and not ${t.dropped})`;

export const awaitsRefund = (t) => sql`${t.refund} in ('due', 'undecided')`;

/** The heading that a payment counts under in the totals, if any. */
export const HEADING = sql`(case
  when refund in ('due', 'undecided') then 'toRefund'
  when status in ('paid', 'refunded') then status
  when status = 'pending' and dropped_at is null then 'unpaid' end)`;

export const payments = clubTable(
  'payments',
  {
    id: id(),
    userId: mentionId(),
    // The club's record of who paid, which outlives their account.
    payerName: text().notNull(),
    personRef: mentionId(),
    itemType: text({ enum: ['session', 'membership', 'pass'] }).notNull(),
    itemId: uuid().notNull(),
    // The item's name and terms when it was bought.
    itemName: text().notNull(),
    months: integer(),
    uses: integer(),
    // No foreign key, as a payment outlives the booking of a deleted person.
    bookingId: uuid(),
    amount: integer().notNull(),
    fee: integer().notNull(),
    method: text({ enum: ['card', 'direct'] }).notNull(),
    // `created` is a card payment that the adapter has yet to hear of, or a direct one chosen on a waitlist.
    status: text({ enum: ['created', 'pending', 'paid', 'failed', 'refunded'] }).notNull(),
    // Since then it buys nothing: its item was cancelled, or paid for in another way.
    droppedAt: instant(),
    dropped: boolean()
      .notNull()
      .generatedAlwaysAs(sql`dropped_at is not null`),
    refund: text({ enum: ['due', 'undecided', 'declined'] }),
    reference: text().notNull(),
    providerRef: text(),
    checkoutUrl: text(),
    // Set while the adapter owes an answer: about the payment or, once that is paid, about its refund.
    askAt: instant(),
    createdAt: instant().notNull(),
    paidAt: instant(),
    datedAt: instant()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(paid_at, created_at)`),
    refundedAt: instant(),
    refundedBy: mentionId(),
    // The heading that `paymentSums` has it under.
    summedAs: text(),
    summed: boolean()
      .notNull()
      .generatedAlwaysAs(sql`summed_as is not distinct from ${HEADING}`),
  },
  (t) => [
    uniqueIndex('payments_one_open').on(t.personRef, t.itemId).where(isOpenPayment(t)),
    index('payments_by_date').on(t.clubId, t.datedAt, t.id),
    index('payments_by_start').on(t.clubId, t.createdAt, t.id),
    index('payments_to_sum')
      .on(t.clubId, t.datedAt)
      .where(sql`not ${t.summed}`),
    index('payments_by_status').on(t.clubId, t.status, t.datedAt, t.id),
    index('payments_by_type').on(t.clubId, t.itemType, t.datedAt, t.id),
    index('payments_to_refund').on(t.clubId, t.datedAt, t.id).where(awaitsRefund(t)),
    index('payments_by_item').on(t.clubId, t.itemId, t.datedAt, t.id),
    index('payments_by_payer').on(t.userId, t.clubId, t.datedAt, t.id),
    index('payments_by_person').on(t.personRef, t.itemId),
    index('payments_by_booking').on(t.bookingId),
    index('payments_by_reference').on(t.reference),
    index('payments_by_refunder').on(t.refundedBy),
    index('payments_to_ask')
      .on(t.askAt)
      .where(sql`${t.askAt} is not null`),
  ],
);

/** A club's payments, added up. A sweep keeps it, so that no payment waits for another. */
export const paymentSums = clubTable(
  'payment_sums',
  {
    heading: text().notNull(),
    count: integer().notNull(),
    amount: bigint({ mode: 'number' }).notNull(),
    fee: bigint({ mode: 'number' }).notNull(),
  },
  (t) => [primaryKey({ name: 'payment_sums_once', columns: [t.clubId, t.heading] })],
);

/** Something that one person has bought. A free one has no payment. */
const holdingTable = (name, columns, extras) =>
  clubTable(
    name,
    { id: id(), personRef: uuid().notNull(), paymentId: uuid(), ...columns, createdAt: instant().notNull() },
    (t) => [
      index(`${name}_by_person`).on(t.personRef, t.clubId),
      index(`${name}_by_payment`).on(t.paymentId),
      inSameClub(`${name}_person`, t.personRef, clubMembers.personRef).onDelete('cascade'),
      inSameClub(`${name}_payment`, t.paymentId, payments.id),
      ...extras(t),
    ],
  );

export const memberships = holdingTable(
  'memberships',
  {
    planId: uuid().notNull(),
    // An active one reads as expired from the day after endsOn.
    status: text({ enum: ['pending_payment', 'active', 'cancelled'] }).notNull(),
    startsOn: day(),
    endsOn: day(),
  },
  (t) => [inSameClub('memberships_plan', t.planId, plans.id)],
);

export const passes = holdingTable(
  'passes',
  {
    passTypeId: uuid().notNull(),
    uses: integer().notNull(),
    usesLeft: integer().notNull(),
    expiresOn: day(),
    cancelled: boolean().notNull().default(false),
  },
  (t) => [
    inSameClub('passes_type', t.passTypeId, passTypes.id),
    check('passes_uses_left', sql`${t.usesLeft} between 0 and ${t.uses}`),
  ],
);
