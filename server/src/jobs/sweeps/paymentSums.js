import { earlier } from '../../moments.js';
import { clubsWithPaymentsToSum } from '../../repositories/acrossClubs/payments.js';
import { addToSums } from '../../repositories/paymentSums.js';
import { inClub } from '../../repositories/walls.js';

// By then most payments have stopped changing, so each is added once.
const LEFT_TO_SETTLE = { minutes: 15 };
const AT_ONCE = 200;

export default async function sweepPaymentSums(system, stopping) {
  const before = earlier(system.clock().toISOString(), LEFT_TO_SETTLE);
  const addSome = (call) => addToSums(call, { before, limit: AT_ONCE });
  const clubs = await system.transaction((call) => clubsWithPaymentsToSum(call, before), { readOnly: true });
  for (const { clubId } of clubs) {
    let added = AT_ONCE;
    while (added === AT_ONCE && !stopping.aborted) {
      added = await system.transaction((call) => inClub(call, clubId, addSome));
    }
  }
}
