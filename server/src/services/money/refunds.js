import { conflict } from '../../refusals.js';
import { findPayment } from '../../repositories/paymentLists.js';
import { savePayment } from '../../repositories/payments.js';
import { sendCardRefund } from './cards.js';
import { tellOfMoney } from './news.js';
import { lockPayment, logPayment, markRefunded } from './settling.js';

/** Refunds a direct payment. A card's refund is only noted, so that the sweep finishes it after a crash. */
async function beginRefund(call, asked) {
  const { id, status, method } = await lockPayment(call, asked);
  if (status === 'refunded') return null;
  if (status !== 'paid') throw conflict('not_paid', "This hasn't been paid, so there is nothing to refund");
  if (method === 'card' && !call.adapters.payment) {
    throw conflict('method_unavailable', 'Card payments are turned off, so no card can be refunded');
  }
  const payment = await savePayment(call, id, { refundedBy: call.user.id, askAt: call.now });
  if (method === 'card') return payment;
  await markRefunded(call, payment);
  return null;
}

/** Refunding it again changes nothing. */
export async function refundPayment(steps, asked) {
  const toSend = await steps.transaction((call) => beginRefund(call, asked));
  if (toSend && (await sendCardRefund(steps.system, toSend)) === 'refused') {
    throw conflict('refund_failed', "The card provider didn't make the refund. Try again later.");
  }
  return steps.transaction((call) => findPayment(call, asked.id), { readOnly: true });
}

export async function declineRefund(call, asked) {
  const payment = await lockPayment(call, asked);
  if (payment.refund !== 'undecided' || payment.askAt) {
    throw conflict('not_undecided', "Only a refund for a member's own cancellation can be declined");
  }
  await savePayment(call, payment.id, { refund: 'declined' });
  await logPayment(call, 'refund.declined', payment);
  await tellOfMoney(call, [payment]);
  return findPayment(call, payment.id);
}
