// The operator's own module, as docs/payment-adapter.md describes it, held to a deadline and to its contract.
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { OperatorError } from '../db/errors.js';

const checked = z.object({ status: z.enum(['paid', 'failed', 'pending']) });

const started = checked
  .extend({
    providerRef: z.string().min(1).nullish(),
    checkoutUrl: z.url({ protocol: /^https?$/ }).nullish(),
  })
  .refine(({ status, providerRef }) => providerRef || status === 'failed', 'providerRef is missing');

async function load(path) {
  const module = await import(pathToFileURL(path)).catch((error) => {
    throw new OperatorError(`PAYMENT_ADAPTER cannot be loaded: ${error.message.split('\n')[0]}`);
  });
  const missing = ['start', 'check', 'refund'].find((name) => typeof module[name] !== 'function');
  if (missing) throw new OperatorError(`PAYMENT_ADAPTER must export a function named ${missing}.`);
  return module;
}

async function within(seconds, work) {
  let timer;
  const deadline = new Promise((resolve, reject) => {
    const late = () => reject(new DOMException('The payment adapter did not answer', 'TimeoutError'));
    timer = setTimeout(late, seconds * 1000);
  });
  try {
    return await Promise.race([work(), deadline]);
  } finally {
    clearTimeout(timer);
  }
}

export default async function openPayment({ paymentAdapter, paymentWaitSeconds }) {
  if (!paymentAdapter) return undefined;
  const adapter = await load(paymentAdapter);
  const underWay = new Map();

  // A second tap, a poll and the sweep may all ask the same thing at once. They share one call.
  function ask(question, work) {
    if (!underWay.has(question)) {
      const answer = within(paymentWaitSeconds, work).finally(() => underWay.delete(question));
      underWay.set(question, answer);
    }
    return underWay.get(question);
  }

  return {
    start: (payment) => ask(`start ${payment.id}`, async () => started.parse(await adapter.start(payment))),
    check: (ref) => ask(`check ${ref}`, async () => checked.parse(await adapter.check(ref))),
    refund: (ref) => ask(`refund ${ref}`, () => adapter.refund(ref)),
  };
}
