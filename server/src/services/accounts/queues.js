// A burst of sign-ins waits here, where it holds up nothing else.
import pLimit from 'p-limit';
import { tooOften } from '../../refusals.js';

// About as many as can be served before the app stops waiting.
const MOST_WAITING = 600;
const RETRY_SECONDS = 10;

/** Gives a function that does work in its turn, or refuses at once when the queue is full. */
function boundedQueue(atOnce) {
  const queue = pLimit(atOnce);
  return async (work) => {
    if (queue.activeCount + queue.pendingCount >= atOnce + MOST_WAITING) {
      throw tooOften('A lot of people are signing in just now. Try again in a moment', RETRY_SECONDS);
    }
    return queue(work);
  };
}

/** For the whole of a call that signs someone in, so that its queries do not crowd the database's queue. */
export const queueAtDoor = boundedQueue(4);

/** Hashes run on Node's four worker threads. Half are left for files, name look-ups and compression. */
export const queueToHash = boundedQueue(2);
