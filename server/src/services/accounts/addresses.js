import { violates } from '../../db/errors.js';
import { conflict, invalid } from '../../refusals.js';
import { eraseAccount, findUser, lockAccount, setVerifiedAddress } from '../../repositories/accounts.js';
import { deleteCodesOf } from '../../repositories/codes.js';
import { deleteMailTo } from '../../repositories/outbox.js';
import { refreshPickers } from '../pickers.js';
import { notify } from '../notify.js';
import { spend } from '../rateLimits.js';
import { allowMailTo, mailCode, redeemCode } from './codes.js';
import { codesFromNetwork, codesFromUser } from './limits.js';
import { demandPassword } from './passwords.js';

const TAKEN = 'This e-mail address already has an account';
const taken = () => conflict('email_taken', TAKEN, { email: TAKEN });

/** Refuses an address that someone has verified. Gives the unverified account that holds it, if any. */
async function demandUnclaimed(call, email) {
  const holder = await lockAccount(call, { email });
  if (holder?.user.verified) throw taken();
  return holder;
}

/** Frees an address for `take`. Anyone can type any address, so an account that never verified gives way. */
export async function claimAddress(call, email, take) {
  const holder = await demandUnclaimed(call, email);
  if (holder) await eraseAccount(call, holder.user.id);
  return take().catch((error) => {
    throw violates(error, 'users_email') ? taken() : error;
  });
}

export async function startMove(steps, { email, password, network }) {
  if (email === steps.user.email) throw invalid({ email: 'This is already your e-mail address' });
  await demandPassword(steps, password);
  // Counted apart from the rest, so that asking about taken addresses counts too.
  await steps.transaction((call) => spend(call, [codesFromNetwork(network), codesFromUser(call.user.id)]));
  await steps.transaction(async (call) => {
    await allowMailTo(call, email);
    await demandUnclaimed(call, email);
    await mailCode(call, 'move', call.user, email);
  });
}

export function finishMove(steps, { code, network }) {
  const attempt = { purpose: 'move', address: steps.user.email, code, network };
  return redeemCode(steps, attempt, async (call, { email }) => {
    const { user } = call;
    await claimAddress(call, email, () => setVerifiedAddress(call, user.id, email));
    await deleteCodesOf(call, user.id);
    await deleteMailTo(call, user.email);
    await notify(call, { kind: 'account.moved', userIds: [user.id], email: user.email });
    // Invitations belong to an address.
    await refreshPickers(call, [user.id]);
    return findUser(call, user.id);
  });
}
