import { invalid, Refusal } from '../../refusals.js';
import {
  findAccount,
  findUser,
  lockAccount,
  setPasswordHash,
  setVerifiedAddress,
} from '../../repositories/accounts.js';
import { deleteFeedOf } from '../../repositories/calendarFeeds.js';
import { deleteCodesOf } from '../../repositories/codes.js';
import { limitGuesses, restoreAllowances, spend } from '../rateLimits.js';
import { checkCode, mailCode, makeCode, redeemCode } from './codes.js';
import {
  codesFromNetwork,
  codesToAddress,
  passwordsForAddressFromNetwork,
  passwordsFromNetwork,
  passwordsFromSignIn,
  passwordsFromStrangers,
  resetCodesFromNetwork,
  wrongResetsFromNetwork,
  wrongResetsFromStrangers,
} from './limits.js';
import { hashNewPassword, isPasswordOf } from './passwordHashes.js';
import { endSignIns, startSignIn } from './signIns.js';
import { unlessUsual } from './usualNetworks.js';

const wrongDetails = () => new Refusal(401, 'wrong_details', "That e-mail address or password isn't right");

const wrongPassword = (field) => invalid({ [field]: "That isn't your password" });

const READ = { readOnly: true };

/** The account with this `{ id }` or `{ email }`, if the password is its own. */
const unlock = (steps, which, password, allowances) =>
  limitGuesses(steps, allowances, async () => {
    const account = await steps.transaction((call) => findAccount(call, which), READ);
    return (await isPasswordOf(account, password)) ? account : undefined;
  });

/** Locks an account that `unlock` gave. False if its password was replaced while it was being checked. */
async function holdPassword(call, { user, passwordHash }) {
  return (await lockAccount(call, user))?.passwordHash === passwordHash;
}

export async function signInByPassword(steps, { email, password, deviceName, network }) {
  const shared = await steps.transaction(
    (call) => unlessUsual(call, { email, network }, [passwordsFromStrangers(email)]),
    READ,
  );
  const allowances = [
    passwordsFromNetwork(network),
    ...shared,
    passwordsForAddressFromNetwork(email, network),
  ];
  const checked = await unlock(steps, { email }, password, allowances);
  if (!checked) throw wrongDetails();
  return steps.transaction(async (call) => {
    if (!(await holdPassword(call, checked))) throw wrongDetails();
    return startSignIn(call, checked.user, { deviceName, network });
  });
}

/** For a signed-in call that asks for the password again. A wrong one is bad input: a 401 would sign them out. */
export async function demandPassword(steps, password, field = 'password') {
  const account = await unlock(steps, { id: steps.user.id }, password, [passwordsFromSignIn(steps.signInId)]);
  if (!account) throw wrongPassword(field);
  return account;
}

/** Ends the sign-ins and codes of anyone who knew the old password. */
async function replacePassword(call, userId, passwordHash) {
  await lockAccount(call, { id: userId });
  await setPasswordHash(call, userId, passwordHash);
  await endSignIns(call, userId, { except: call.signInId });
  await deleteCodesOf(call, userId);
}

export async function replaceOwnPassword(steps, { currentPassword, newPassword }) {
  const checked = await demandPassword(steps, currentPassword, 'currentPassword');
  const passwordHash = await hashNewPassword(newPassword, 'newPassword');
  await steps.transaction(async (call) => {
    if (!(await holdPassword(call, checked))) throw wrongPassword('currentPassword');
    await replacePassword(call, call.user.id, passwordHash);
  });
}

/** Answers, counts and later refuses in the same way whether or not the address has an account. */
export async function sendResetCode(call, { email, network }) {
  const shared = await unlessUsual(call, { email, network }, codesToAddress(email));
  await spend(call, [codesFromNetwork(network), ...shared, ...resetCodesFromNetwork(email, network)]);
  const account = await lockAccount(call, { email });
  if (account) await mailCode(call, 'reset', account.user);
  else await makeCode(call, { purpose: 'reset', address: email });
}

export async function resetByCode(steps, { email, code, password, deviceName, network }) {
  const shared = await steps.transaction(
    (call) => unlessUsual(call, { email, network }, [wrongResetsFromStrangers(email)]),
    READ,
  );
  const alsoCounted = [...shared, wrongResetsFromNetwork(email, network)];
  const attempt = { purpose: 'reset', address: email, code, network, alsoCounted };
  // A hash is dear, so a wrong code never gets one.
  await checkCode(steps, attempt);
  const passwordHash = await hashNewPassword(password);
  return redeemCode(steps, attempt, async (call, { userId }) => {
    await replacePassword(call, userId, passwordHash);
    await deleteFeedOf(call, userId);
    await setVerifiedAddress(call, userId, email);
    await restoreAllowances(call, [
      passwordsFromStrangers(email),
      passwordsForAddressFromNetwork(email, network),
    ]);
    return startSignIn(call, await findUser(call, userId), { deviceName, network });
  });
}
