import { conflict } from '../../refusals.js';
import { addAccount, eraseAccount, lockAccount, setVerifiedAddress } from '../../repositories/accounts.js';
import { spend } from '../rateLimits.js';
import { allowMailTo, mailCode, redeemCode } from './codes.js';
import { codesFromNetwork } from './limits.js';
import { hashNewPassword } from './passwordHashes.js';
import { startSignIn } from './signIns.js';

const TAKEN = 'This e-mail address already has an account';

/** Refuses an address that someone has verified. Gives the unverified account that holds it, if any. */
export async function demandUnclaimed(call, email) {
  const holder = await lockAccount(call, { email });
  if (holder?.user.verified) throw conflict('email_taken', TAKEN, { email: TAKEN });
  return holder;
}

/** Anyone can type any address, so an account that never verified its own gives way. */
export async function vacateAddress(call, email) {
  const holder = await demandUnclaimed(call, email);
  if (holder) await eraseAccount(call, holder.user.id);
}

export async function register({ transaction }, { name, email, password, deviceName, network }) {
  await transaction((call) => spend(call, [codesFromNetwork(network)]));
  const passwordHash = await hashNewPassword(password);
  return transaction(async (call) => {
    await allowMailTo(call, email);
    await vacateAddress(call, email);
    const user = await addAccount(call, { name, email, passwordHash });
    await mailCode(call, 'verify', user);
    return startSignIn(call, user, deviceName);
  });
}

function demandUnverified({ user }) {
  if (user.verified) throw conflict('already_verified', 'Your e-mail address is already verified');
}

export async function resendVerification(call, { network }) {
  demandUnverified(call);
  await spend(call, [codesFromNetwork(network)]);
  await allowMailTo(call, call.user.email);
  await mailCode(call, 'verify', call.user);
}

export function verifyAddress(steps, { code, network }) {
  demandUnverified(steps);
  const attempt = { purpose: 'verify', address: steps.user.email, code, network };
  return redeemCode(steps, attempt, async (call) => {
    await setVerifiedAddress(call, call.user.id, call.user.email);
    return { ...call.user, verified: true };
  });
}
