// A network is usual for an account that has lately been signed in there. Strangers elsewhere cannot use up
// what a usual network is allowed, so they cannot shut the owner out.
import { later } from '../../moments.js';
import { findAccount } from '../../repositories/accounts.js';
import { addToCounters, listRunningCounters } from '../../repositories/rateCounters.js';
import { hashSecret } from '../../secrets.js';

const REMEMBERED_FOR = { days: 90 };

const keyOf = (userId, network) => hashSecret(`signed in ${userId} ${network}`);

export async function rememberNetwork(call, user, network) {
  // Anyone can register an address, and sign in to it until its owner does.
  if (!user.verified) return;
  await addToCounters(call, [{ key: keyOf(user.id, network), resetsAt: later(call.now, REMEMBERED_FOR) }], 1);
}

/** Gives these allowances, which all strangers to an address share, unless the network is usual for it. */
export async function unlessUsual(call, { email, network }, allowances) {
  const account = await findAccount(call, { email });
  const [usual] = await listRunningCounters(call, [keyOf(account?.user.id, network)]);
  return usual ? [] : allowances;
}
