import pLimit from 'p-limit';
import { paymentsToAskAbout } from '../../repositories/acrossClubs/payments.js';
import { followCardPayment, resumeCardRefund } from '../../services/money/cards.js';

const IN_ONE_RUN = 200;
const AT_ONCE = 10;

/** Settles card payments whose app is closed, and finishes payments and refunds that a crash interrupted. */
export default async function sweepPayments(system, stopping) {
  if (!system.adapters.payment) return;
  const due = await system.transaction((call) => paymentsToAskAbout(call, IN_ONE_RUN), { readOnly: true });
  const inTurn = pLimit(AT_ONCE);

  async function ask(payment) {
    if (stopping.aborted) return;
    await (payment.status === 'paid' ? resumeCardRefund : followCardPayment)(system, payment);
  }

  const outcomes = await Promise.allSettled(due.map((payment) => inTurn(ask, payment)));
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}
