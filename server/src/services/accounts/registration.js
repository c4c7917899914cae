import { Refusal } from '../../refusals.js';
import { addAccount, findUser, setVerifiedAddress } from '../../repositories/accounts.js';
import { spend } from '../rateLimits.js';
import { claimAddress } from './addresses.js';
import { allowMailTo, mailCode, redeemCode } from './codes.js';
import { codesFromNetwork } from './limits.js';
import { hashNewPassword } from './passwordHashes.js';
import { startSignIn } from './signIns.js';
import { rememberNetwork } from './usualNetworks.js';

export async function register({ transaction }, { name, email, password, deviceName, network }) {
  await transaction((call) => spend(call, [codesFromNetwork(network)]));
  const passwordHash = await hashNewPassword(password);
  return transaction(async (call) => {
    await allowMailTo(call, email);
    const user = await claimAddress(call, email, () => addAccount(call, { name, email, passwordHash }));
    await mailCode(call, 'verify', user);
    return startSignIn(call, user, { deviceName, network });
  });
}

function demandUnverified({ user }) {
  if (user.verified) throw new Refusal(403, 'already_verified', 'Your e-mail address is already verified');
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
    const user = await findUser(call, call.user.id);
    await rememberNetwork(call, user, network);
    return user;
  });
}
