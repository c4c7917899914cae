// Every call to the payment adapter. None is made inside a transaction, and each may safely be made again.
import { later } from '../../moments.js';
import { currentClub } from '../../repositories/clubs.js';
import { lockStoredPayment, savePayment } from '../../repositories/payments.js';
import { inClub } from '../../repositories/walls.js';
import { restoreDebt } from './debts.js';
import { tellOfMoney } from './news.js';
import { isUnsettled, lockPayment, markPaid, markRefunded } from './settling.js';

// As nobody, so that an answer is recorded even if whoever asked has since signed out or left.
const inClubOf = (system, { clubId }, work, options) =>
  system.transaction((call) => inClub(call, clubId, work), options);

// A provider's message can quote a key or a card holder, so only the kind of error is logged.
const warn = ({ log }, { id }, error) =>
  log.warn({ paymentId: id, reason: error?.name, code: error?.code }, 'the payment adapter failed');

/** At every sweep while the payer may still be at it, and then hourly. */
const nextAsk = ({ createdAt }, now) =>
  now < later(createdAt, { hours: 2 }) ? now : later(now, { hours: 1 });

async function askProvider(system, payment) {
  const { id, amount, fee, clubId, itemName, providerRef } = payment;
  if (providerRef) return system.adapters.payment.check(providerRef);
  const { name, currency } = await inClubOf(system, payment, currentClub, { readOnly: true });
  const returnUrl = `${system.settings.publicUrl}/c/${clubId}/payments/${id}`;
  const description = `${name}: ${itemName}`;
  return system.adapters.payment.start({ id, amount, fee, currency, clubId, description, returnUrl });
}

async function keepWaiting(call, { id }, { providerRef, checkoutUrl }) {
  const payment = await lockStoredPayment(call, id);
  if (!isUnsettled(payment)) return;
  const started = providerRef && { providerRef, checkoutUrl: payment.dropped ? null : checkoutUrl };
  await savePayment(call, id, { status: 'pending', askAt: nextAsk(payment, call.now), ...started });
  if (payment.status === 'created') await tellOfMoney(call, [payment]);
}

async function markFailed(call, payment) {
  await savePayment(call, payment.id, { status: 'failed' });
  await restoreDebt(call, payment);
  await tellOfMoney(call, [payment]);
}

async function settle(call, asked, { status, providerRef }) {
  const payment = await lockPayment(call, asked);
  if (!isUnsettled(payment)) return;
  await savePayment(call, payment.id, { providerRef, checkoutUrl: null, askAt: null });
  await (status === 'paid' ? markPaid : markFailed)(call, payment);
}

/**
 * Starts a stored card payment with the provider, or asks how it stands, and records the answer.
 * With no answer the card may have been charged, so the payment stays pending and is asked about again.
 */
export async function followCardPayment(system, payment) {
  if (payment.method !== 'card' || !isUnsettled(payment) || !system.adapters.payment) return;
  const answer = await askProvider(system, payment).catch((error) => {
    warn(system, payment, error);
    return { status: 'pending' };
  });
  const record = answer.status === 'pending' ? keepWaiting : settle;
  await inClubOf(system, payment, (call) => record(call, payment, answer));
}

/** Has the provider refund a payment. Gives refunded, refused, or unanswered, which the sweep follows up. */
export async function sendCardRefund(system, asked, ifRefused) {
  const outcome = await system.adapters.payment.refund(asked.providerRef).then(
    () => 'refunded',
    (error) => {
      warn(system, asked, error);
      return error?.name === 'TimeoutError' ? 'unanswered' : 'refused';
    },
  );
  await inClubOf(system, asked, async (call) => {
    const payment = await lockPayment(call, asked);
    if (payment.status !== 'paid') return;
    if (outcome === 'refunded') return markRefunded(call, payment);
    const changes = outcome === 'refused' ? { askAt: null, ...ifRefused } : { askAt: call.now };
    return tellOfMoney(call, [await savePayment(call, payment.id, changes)]);
  });
  return outcome;
}

/** Nobody is watching a refund that the sweep takes up, so a refusal puts it on committee's list. */
export const resumeCardRefund = (system, payment) => sendCardRefund(system, payment, { refund: 'due' });
