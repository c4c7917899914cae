import { openCheckout } from '../utils/openCheckout';

/** The payments interface. Screens reach it through useStartPayment(). */
export const checkoutServiceFor = (connection) => ({
  /**
   * Takes `{ clubId, itemType, itemId, personRef, method }`. Gives `{ status }`, which is paid, failed or
   * pending, and the payment's `id` if one was made.
   */
  async startPayment({ clubId, ...body }) {
    const payment = await connection.attempt({ method: 'POST', path: '/payments', clubId, body });
    if (payment.checkoutUrl) await openCheckout(payment.checkoutUrl);
    return payment;
  },
});
