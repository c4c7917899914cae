// A code's slot is `{ purpose, address }`, where the address is the account's. A new code replaces the last.
import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES } from '#rules/schemas/accounts.js';
import { later } from '../../moments.js';
import { invalid } from '../../refusals.js';
import { countWrongTry, deleteCode, lockLiveCode, putCode } from '../../repositories/codes.js';
import { hashSecret } from '../../secrets.js';
import { notify } from '../notify.js';
import { demandAllowance, spend } from '../rateLimits.js';
import { codesToAddress, wrongCodesForAddress, wrongCodesFromNetwork } from './limits.js';

const TRIES = 5;
const WRONG = "That code isn't right. Check the newest e-mail";
const RUN_OUT = 'That code no longer works. Ask for a new one';

const keyOf = ({ purpose, address }) => hashSecret(`${purpose} ${address}`);
const hashCode = (key, code) => hashSecret(`${key} ${code}`);

/** Counts a mail to this address. Calls about one address take turns from here on. */
export const allowMailTo = (call, email) => spend(call, codesToAddress(email));

/** Fills a slot, and gives the code. On its own, it makes an address with no account act as if it had one. */
export async function makeCode(call, slot, owner) {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const key = keyOf(slot);
  const expiresAt = later(call.now, { minutes: CODE_MINUTES });
  await putCode(call, { ...owner, key, hash: hashCode(key, code), expiresAt });
  return code;
}

export async function mailCode(call, purpose, user, email = user.email) {
  const code = await makeCode(call, { purpose, address: user.email }, { userId: user.id, email });
  await notify(call, { kind: `code.${purpose}`, userIds: [user.id], email, data: { code } });
}

async function judge(call, { code, network, alsoCounted = [], ...slot }) {
  const key = keyOf(slot);
  const held = await lockLiveCode(call, key);
  const allowances = [
    wrongCodesFromNetwork(network),
    wrongCodesForAddress(held?.email ?? slot.address),
    ...alsoCounted,
  ];
  await demandAllowance(call, allowances);
  if (!held || held.wrongTries >= TRIES) return { problem: RUN_OUT };
  if (held.userId && held.hash === hashCode(key, code)) return { held };

  await spend(call, allowances);
  await countWrongTry(call, key);
  return { problem: held.wrongTries + 1 < TRIES ? WRONG : RUN_OUT };
}

/**
 * Refuses unless `attempt`, a slot with the `code` typed and its `network`, is right. Then does `work`, in
 * the same transaction, with the `{ userId, email }` that the code was sent to. A wrong try also
 * counts against any allowances in the attempt's `alsoCounted`.
 */
export async function checkCode({ transaction }, attempt, work) {
  const { problem, result } = await transaction(async (call) => {
    const verdict = await judge(call, attempt);
    return verdict.held ? { result: await work?.(call, verdict.held) } : verdict;
  });
  // Refused only now, so that the wrong try stays counted.
  if (problem) throw invalid({ code: problem });
  return result;
}

/** As `checkCode`, and the code is used up. */
export const redeemCode = (steps, attempt, work) =>
  checkCode(steps, attempt, async (call, held) => {
    await deleteCode(call, held.key);
    return work(call, held);
  });
