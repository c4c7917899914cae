import { spend } from '../../server/src/services/rateLimits.js';

/** Brings a rate limit to its last go, without the hundreds of calls that it would take. */
export const useAllButOne = (server, allowance) =>
  server.transaction((call) => spend(call, [allowance], allowance.most - 1));
