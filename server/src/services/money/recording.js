// Committee's record of cash and transfers.
import { conflict } from '../../refusals.js';
import { findActivePerson } from '../../repositories/members.js';
import { lockPassOf } from '../../repositories/passes.js';
import { findPayment } from '../../repositories/paymentLists.js';
import { dropPayment, findOpenPayment, findRepeated, savePayment } from '../../repositories/payments.js';
import { cancelHolding, expectHolding } from './holdings.js';
import { findItem, lockItem } from './items.js';
import { tellOfMoney } from './news.js';
import { demandPayable, openPayment } from './paying.js';
import { lockPayment, logPayment, markPaid } from './settling.js';

async function lockDirectPayment(call, asked) {
  if (asked.method === 'card')
    throw conflict('not_direct', 'Only the card provider can say whether a card has paid');
  return lockPayment(call, asked);
}

/** Recording it again changes nothing. */
export async function recordPayment(call, asked) {
  const payment = await lockDirectPayment(call, asked);
  if (payment.status === 'created') throw conflict('waitlisted', 'Nothing is owed until they have a place');
  if (payment.status === 'refunded') throw conflict('refunded', 'This payment has been refunded');
  if (payment.status !== 'paid') {
    await markPaid(call, payment);
    await logPayment(call, 'payment.recorded', payment);
  }
  return findPayment(call, payment.id);
}

/** Records money from someone who has not been through Checkout, or who left a card payment unfinished. */
export async function recordPurchase(call, purchase) {
  await lockItem(call, purchase);
  const item = await findItem(call, { ...purchase, method: 'direct' });
  const earlier = await findRepeated(call, item, call.now);
  if (earlier?.method === 'direct') return recordPayment(call, earlier);
  if (earlier?.paidAt) throw conflict('already_paid', 'This has already been paid by card');

  await demandPayable(call, item);
  if (item.amount === 0) throw conflict('nothing_to_pay', `${item.itemName} is free`);
  if (earlier) await dropPayment(call, earlier.id);
  return recordPayment(call, await openPayment(call, item));
}

async function takeHoldingBack(call, payment) {
  const pass = await lockPassOf(call, payment.id);
  if (pass && pass.usesLeft < pass.uses) {
    throw conflict('pass_used', 'This pass has been used. Cancel its bookings first.');
  }
  if (await findOpenPayment(call, payment)) {
    throw conflict(
      'bought_again',
      'There is a newer unpaid payment for the same thing. Cancel that one first.',
    );
  }
  await cancelHolding(call, payment);
}

/** Puts a payment that was recorded by mistake back as it was. */
export async function undoRecord(call, asked) {
  const payment = await lockDirectPayment(call, asked);
  if (payment.status !== 'paid') throw conflict('not_paid', "This isn't recorded as paid");
  const boughtHolding = !payment.dropped && !payment.bookingId;
  if (boughtHolding) await takeHoldingBack(call, payment);
  // Someone who has gone owes nothing for a membership or pass that they do not have.
  const dropped = boughtHolding ? !(await findActivePerson(call, payment.personRef)) : payment.dropped;
  if (!dropped) await expectHolding(call, payment);
  await savePayment(call, payment.id, {
    status: dropped ? 'failed' : 'pending',
    droppedAt: dropped ? (payment.droppedAt ?? call.now) : null,
    paidAt: null,
    refund: null,
  });
  await logPayment(call, 'payment.unrecorded', payment);
  await tellOfMoney(call, [payment]);
  return findPayment(call, payment.id);
}
