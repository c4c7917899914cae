import { DatabaseUnavailable } from '../errors.js';
import { LONGEST_WAIT_MS } from '../transaction.js';

/**
 * Gives `inTurn(task)`, which runs async tasks one at a time, in the order they asked. The wait has a limit
 * because a transaction opened inside another waits for itself, and would stop every request for good.
 */
export function takingTurns() {
  let last = Promise.resolve();
  return (task) =>
    new Promise((resolve, reject) => {
      let waiting = true;
      const timer = setTimeout(() => {
        waiting = false;
        reject(new DatabaseUnavailable(new Error('it stayed busy. Is one transaction inside another?')));
      }, LONGEST_WAIT_MS);
      last = last.then(async () => {
        clearTimeout(timer);
        if (waiting) await task().then(resolve, reject);
      });
    });
}
