import { z } from 'zod';
import { out, pageOf, pageQuery } from '#rules/schemas/common.js';
import { newPayment, paymentFilters, purchase } from '#rules/schemas/money.js';
import { pageOfPaidSessions } from '../repositories/paymentLists.js';
import { findStoredPayment } from '../repositories/payments.js';
import { listUnpaid } from '../repositories/unpaid.js';
import { describeCheckout } from '../services/money/items.js';
import { exportPayments, listPayments, totalPayments } from '../services/money/ledger.js';
import { abandonPayment, demandOwnPayment, pay, refreshPayment } from '../services/money/paying.js';
import { recordPayment, recordPurchase, undoRecord } from '../services/money/recording.js';
import { declineRefund, refundPayment } from '../services/money/refunds.js';
import { checkout, nothingToPay, payment, totals, unpaidItem } from './replies/money.js';

const forFamilies = { scope: 'club', action: 'payment.make' };
const forCommittee = { scope: 'club', action: 'payment.manage' };

const onePayment = (service) => ({
  subject: (call, { params }) => findStoredPayment(call, params.id),
  reply: payment,
  handle: (call, { subject }) => service(call, subject),
});

export default [
  {
    route: 'GET /payments/checkout',
    summary: 'See what an item costs one of the family, and what can pay for it',
    ...forFamilies,
    query: purchase,
    reply: checkout,
    handle: (call, { query }) => describeCheckout(call, query),
  },
  {
    route: 'POST /payments',
    summary: 'Pay for a booked session, a plan or a pass type. A repeat gives the open payment.',
    ...forFamilies,
    steps: true,
    body: newPayment,
    reply: z.union([payment, nothingToPay]),
    status: 201,
    handle: (steps, { body }) => pay(steps, body),
  },
  {
    route: 'GET /payments',
    summary: "List the caller's payments or, for committee, the club's, newest first",
    ...forFamilies,
    query: pageQuery.extend({ ...paymentFilters.shape, mine: z.stringbool().optional() }),
    reply: pageOf(payment),
    handle: (call, { query }) => listPayments(call, query),
  },
  {
    route: 'GET /payments/unpaid',
    summary: 'List what the family has yet to pay',
    ...forFamilies,
    reply: pageOf(unpaidItem),
    handle: listUnpaid,
  },
  {
    route: 'GET /payments/:id',
    summary: 'Read a payment, first asking the card provider if it is pending',
    ...forFamilies,
    steps: true,
    ...onePayment((steps, subject) => {
      demandOwnPayment(steps, subject);
      return refreshPayment(steps, subject);
    }),
  },
  {
    route: 'POST /payments/:id/cancel',
    summary: 'Give up an unpaid payment',
    ...forFamilies,
    ...onePayment(abandonPayment),
  },
  {
    route: 'GET /payments/totals',
    summary: 'Add up the payments that fit the filters',
    ...forCommittee,
    query: paymentFilters,
    reply: totals,
    handle: (call, { query }) => totalPayments(call, query),
  },
  {
    route: 'GET /payments/sessions',
    summary: 'List the sessions that have payments, latest first',
    ...forCommittee,
    query: pageQuery,
    reply: pageOf(z.object({ id: out.id, title: out.text, startsAt: out.instant })),
    handle: (call, { query }) => pageOfPaidSessions(call, query),
  },
  {
    route: 'GET /payments/export',
    summary: 'Download the payments that fit the filters, for a spreadsheet',
    ...forCommittee,
    steps: true,
    query: paymentFilters,
    produces: 'text/csv',
    reply: null,
    handle: (steps, { query }) => exportPayments(steps, query),
  },
  {
    route: 'POST /payments/received',
    summary: "Record cash or a transfer for anyone's booking, plan or pass type",
    ...forCommittee,
    body: purchase,
    reply: payment,
    status: 201,
    handle: (call, { body }) => recordPurchase(call, body),
  },
  {
    route: 'POST /payments/:id/record',
    summary: 'Record that a direct payment has arrived',
    ...forCommittee,
    ...onePayment(recordPayment),
  },
  {
    route: 'DELETE /payments/:id/record',
    summary: 'Undo a mistaken record',
    ...forCommittee,
    ...onePayment(undoRecord),
  },
  {
    route: 'POST /payments/:id/refund',
    summary: 'Refund a payment in whole, and cancel what it bought',
    ...forCommittee,
    steps: true,
    ...onePayment(refundPayment),
  },
  {
    route: 'POST /payments/:id/decline-refund',
    summary: "Keep the money for a member's own cancellation",
    ...forCommittee,
    ...onePayment(declineRefund),
  },
];
