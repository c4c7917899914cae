// The counts are rows, so every server process shares them, and they follow the one clock.
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { later } from '../moments.js';
import { tooOften } from '../refusals.js';
import { addToCounters, deleteCounters, listRunningCounters } from '../repositories/rateCounters.js';
import { acrossClubs } from '../repositories/walls.js';
import { hashSecret } from '../secrets.js';

const UP = { roundingMethod: 'ceil' };

/**
 * Declares a limit of `most` in each `per`, such as `{ hours: 1 }`. Gives a function from whoever or
 * whatever is counted to their allowance. A refusal is `message`, followed by how long to wait.
 */
export const rateLimit =
  (name, { most, per, message }) =>
  (...counted) => ({ key: hashSecret(JSON.stringify([name, ...counted])), most, per, message });

const keysOf = (allowances) => allowances.map(({ key }) => key);

const usedUp = ({ now }, { message }, { resetsAt }) =>
  tooOften(
    `${message}. Try again in ${formatDistanceStrict(resetsAt, now, UP)}`,
    differenceInSeconds(resetsAt, now, UP),
  );

/** Takes `amount` from each allowance. Gives, for each, its counter if that has passed the limit. */
export async function overspent(call, allowances, amount = 1) {
  if (call.clubId) return acrossClubs(call, (outside) => overspent(outside, allowances, amount));
  const fresh = allowances.map(({ key, per }) => ({ key, resetsAt: later(call.now, per) }));
  const counters = new Map((await addToCounters(call, fresh, amount)).map((each) => [each.key, each]));
  return allowances.map(({ key, most }) => counters.get(key).count > most && counters.get(key));
}

/** Takes `amount` from each allowance, or refuses. Like any write, it is undone with its transaction. */
export async function spend(call, allowances, amount) {
  const counters = await overspent(call, allowances, amount);
  const index = counters.findIndex(Boolean);
  if (index >= 0) throw usedUp(call, allowances[index], counters[index]);
}

/** Refuses if any of these allowances is used up. */
export async function demandAllowance(call, allowances) {
  for (const counter of await listRunningCounters(call, keysOf(allowances))) {
    const allowance = allowances.find(({ key }) => key === counter.key);
    if (counter.count >= allowance.most) throw usedUp(call, allowance, counter);
  }
}

export const restoreAllowances = (call, allowances) => deleteCounters(call, keysOf(allowances));

/**
 * For a route with `steps`. Gives the result of `guess`, which changes nothing and gives nothing if it is
 * wrong. Only wrong guesses count. The allowances are judged again afterwards, so that among guesses sent
 * all at once, a right one past the limit is refused just as a wrong one is.
 */
export async function limitGuesses({ system }, allowances, guess) {
  const judge = () => system.transaction((call) => demandAllowance(call, allowances), { readOnly: true });
  await judge();
  const found = await guess();
  await (found ? judge() : system.transaction((call) => spend(call, allowances)));
  return found;
}
