import { formatDay, localDay } from '#rules/dates.js';
import { formatMoney } from '#rules/money.js';
import { itemLine, METHOD_NAMES } from '#rules/payments.js';
import { findPayment } from '../repositories/paymentLists.js';

/** A mail about a payment, dated by one of its fields. It is dropped if that has since been undone. */
const aboutPayment = (dated, words) => ({
  evenIfLeft: true,
  async word(call, { paymentId }) {
    const { currency, timeZone } = call.club;
    const payment = await findPayment(call, paymentId);
    if (!payment[dated]) return null;
    const amount = formatMoney(payment.amount, currency);
    const { title, opening } = words(payment, amount);
    const details = [
      `Item: ${itemLine(payment, timeZone)}`,
      payment.personName && `For: ${payment.personName}`,
      `Amount: ${amount}`,
      `Date: ${formatDay(localDay(payment[dated], timeZone))}`,
      `Method: ${METHOD_NAMES[payment.method]}`,
      `Reference: ${payment.reference}`,
    ];
    return {
      title,
      text: `${opening}\n\n${details.filter(Boolean).join('\n')}`,
      path: `/c/${call.clubId}/payments/${paymentId}`,
      button: 'See the payment',
    };
  },
});

export default {
  'payment.receipt': aboutPayment('paidAt', ({ itemName, refundDue }, amount) => ({
    title: `Receipt for ${itemName}`,
    opening: refundDue
      ? `The club has your ${amount}, but what it was for is cancelled or already paid. A refund is due to you.`
      : `Thank you. The club has your payment of ${amount}.`,
  })),

  'payment.refunded': aboutPayment('refundedAt', ({ itemName, method }, amount) => ({
    title: `Refund for ${itemName}`,
    opening:
      method === 'card'
        ? `The club has refunded ${amount} to your card. It can take a few days to show.`
        : `The club has recorded a refund of ${amount}, which it pays to you directly.`,
  })),
};
