// The contract test for an operator's payment adapter. It uses no database.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { formatMoney, isCurrency } from '#rules/money.js';
import openPayment from '../adapters/payment.js';
import { OperatorError } from '../db/errors.js';

const AMOUNT = 500;
const POLL_MS = 1000;

const say = (line) => process.stdout.write(`${line}\n`);

async function prove(rule, holds) {
  const problem = await holds().then(
    (held) => !held && 'It gave a different answer.',
    (error) => `It threw: ${String(error?.message ?? error).replace(/\s+/g, ' ')}`,
  );
  if (problem) throw new OperatorError(`Failed: ${rule}. ${problem}`);
  say(`Passed: ${rule}`);
}

async function waitForPayer(adapter, { providerRef, checkoutUrl }, price) {
  let { status } = await adapter.check(providerRef);
  if (status === 'pending') say(`Waiting for you to pay ${price}${checkoutUrl ? ` at ${checkoutUrl}` : ''}`);
  while (status === 'pending') {
    await pause(POLL_MS);
    ({ status } = await adapter.check(providerRef));
  }
  return status;
}

export default {
  name: 'check-payments',
  summary: 'make one payment through the payment adapter, and refund it',
  arguments: {
    '<club-id>': 'a club that the adapter serves',
    '<currency>': "that club's currency, as GBP",
  },

  async run({ settings }, clubId, currency) {
    if (!settings.paymentAdapter) throw new OperatorError('PAYMENT_ADAPTER is not set.');
    if (!isCurrency(currency)) throw new OperatorError('The currency must be a code in capitals, as GBP.');
    // Two, as two server processes would have.
    const [adapter, other] = [await openPayment(settings), await openPayment(settings)];
    const payment = {
      id: randomUUID(),
      amount: AMOUNT,
      fee: settings.platformFeeFlat[currency] ?? settings.platformFeeFlat.any,
      currency,
      clubId,
      description: 'Hatstand: a check of the payment adapter',
      returnUrl: settings.publicUrl ?? `http://${settings.host}:${settings.port}`,
    };
    let started;
    const isTheSame = ({ providerRef }) => providerRef === started.providerRef;

    await prove('start, called twice at once, makes one payment that has not failed', async () => {
      const both = await Promise.all([adapter.start(payment), other.start(payment)]);
      [started] = both;
      return started.status !== 'failed' && both.every(isTheSame);
    });
    await prove('check says paid once it is paid', async () => {
      return (await waitForPayer(adapter, started, formatMoney(AMOUNT, currency))) === 'paid';
    });
    await prove('start, called again later, gives the same payment', async () =>
      isTheSame(await adapter.start(payment)),
    );
    for (const rule of ['refund resolves', 'refund resolves when called again']) {
      await prove(rule, () => adapter.refund(started.providerRef).then(() => true));
    }
    return `The adapter keeps the contract. Your provider should list one payment, ${started.providerRef}, refunded once.`;
  },
};
