import { z } from 'zod';
import { out } from '#rules/schemas/common.js';

const offer = z.object({ id: out.id, clubId: out.id, name: out.text, price: out.count, retired: out.flag });

export const plan = offer.extend({ periodMonths: out.count });

export const passType = offer.extend({ uses: out.count, validMonths: out.count.nullable() });

const holding = z.object({
  id: out.id,
  clubId: out.id,
  personRef: out.id,
  name: out.text,
  status: out.text,
  paymentId: out.id.nullable(),
});

export const membership = holding.extend({
  planId: out.id,
  startsOn: out.day.nullable(),
  endsOn: out.day.nullable(),
});

export const pass = holding.extend({
  passTypeId: out.id,
  uses: out.count,
  usesLeft: out.count,
  expiresOn: out.day.nullable(),
});

export const nonMember = z.object({
  personRef: out.id,
  name: out.text,
  lastPlan: out.text.nullable(),
  endedOn: out.day.nullable(),
});

const purchase = z.object({
  itemType: out.text,
  itemId: out.id,
  personRef: out.id.nullable(),
  amount: out.count,
});

const item = purchase.extend({
  itemName: out.text,
  personName: out.text.nullable(),
  startsAt: out.instant.nullish(),
});

export const payment = item.extend({
  id: out.id,
  clubId: out.id,
  userId: out.id.nullable(),
  payerName: out.text,
  bookingId: out.id.nullable(),
  fee: out.count,
  method: out.text,
  status: out.text,
  dropped: out.flag,
  droppedAt: out.instant.nullable(),
  refund: out.text.nullable(),
  refundDue: out.flag,
  refunding: out.flag,
  reference: out.text,
  providerRef: out.text.nullable(),
  checkoutUrl: out.text.nullable(),
  createdAt: out.instant,
  datedAt: out.instant,
  paidAt: out.instant.nullable(),
  refundedAt: out.instant.nullable(),
});

/** A free plan or pass starts at once, and makes no payment. */
export const nothingToPay = purchase.extend({ id: z.null(), status: out.text });

export const unpaidItem = item.extend({
  method: out.text.nullable(),
  heldUntil: out.instant.nullable(),
  paymentId: out.id.nullable(),
});

export const checkout = item.extend({
  payerName: out.text,
  paymentId: out.id.optional(),
  retired: out.flag.optional(),
  uses: out.count.optional(),
  startsOn: out.day.optional(),
  endsOn: out.day.nullish(),
  secondsLeft: out.count.nullish(),
  passes: z.array(pass).default([]),
  booking: z
    .object({
      status: out.text,
      paidWith: out.text,
      cancelReason: out.text.nullable(),
      passId: out.id.nullable(),
    })
    .optional(),
});

export const totals = z.object({
  taken: out.count,
  fees: out.count,
  refunds: out.count,
  net: out.count,
  unpaid: out.count,
  toRefund: out.count,
  counts: z.object({ paid: out.count, unpaid: out.count, toRefund: out.count, refunded: out.count }),
});
