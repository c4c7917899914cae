import { uniqueKey } from '../utils/uniqueKey';

const outcomeUnknown = (error) => error.status === 0 || error.status >= 500;

/**
 * Wraps `request` for the changes a person makes. A create that got no clear answer keeps its
 * Idempotency-Key, so trying the same thing again cannot make it twice.
 */
export function createAttempts(request) {
  const keys = new Map();

  return async (call) => {
    const thing = JSON.stringify(call);
    if (call.method === 'POST' && !keys.has(thing)) keys.set(thing, uniqueKey());
    try {
      const reply = await request({
        ...call,
        headers: { 'Idempotency-Key': keys.get(thing), ...call.headers },
      });
      // The person has moved on: booking again after a cancellation is a new booking, not a retry.
      keys.clear();
      return reply;
    } catch (error) {
      if (!outcomeUnknown(error)) keys.delete(thing);
      throw error;
    }
  };
}
