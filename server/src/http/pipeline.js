// The one way in. Every HTTP call and socket event is an `ask`, which is
// `{ token, clubId, params, query, body, idempotencyKey }`, answered here as its declaration says.
import { admit } from './admit.js';
import { nameOf } from './declarations.js';
import { onlyOnce } from './idempotency.js';
import { readInput } from './input.js';

const READ = { readOnly: true };
const WRITE = { readOnly: false };

// Parsing drops every field that the schema does not name.
const shape = ({ reply, produces }, result) => (produces ? result : reply?.parse(result));

function inOneTransaction(system, declaration, ask, channel) {
  const work = async (anonymous) => {
    const call = await admit(anonymous, declaration, ask);
    const input = await readInput(call, declaration, ask);
    const respond = async () => shape(declaration, await declaration.handle(call, input, channel));
    return onlyOnce(call, declaration, ask, respond);
  };
  return system.transaction(work, declaration.route?.startsWith('GET') ? READ : WRITE);
}

// For work that waits on something other than the database, and must hold no connection meanwhile.
// The caller is admitted afresh to each transaction.
async function inSteps(system, declaration, ask, channel) {
  const transaction = (work, { once, ...options } = {}) =>
    system.transaction(async (anonymous) => {
      const call = await admit(anonymous, declaration, ask);
      return once ? onlyOnce(call, declaration, ask, () => work(call)) : work(call);
    }, options);

  const begin = async (call) => ({ call, input: await readInput(call, declaration, ask) });
  const { call, input } = await transaction(begin, READ);
  const result = await declaration.handle({ ...call, db: null, transaction, system }, input, channel);
  return shape(declaration, result);
}

// A query's text holds none of its values.
function loggingQueries(system, declaration) {
  const onQuery = (query) => system.log.trace({ route: nameOf(declaration), query }, 'queried');
  return { ...system, transaction: (work, options) => system.transaction(work, { ...options, onQuery }) };
}

/** `channel` is `{ request, response }` or `{ connection }`, for the few handlers that need it. */
export function answer(system, declaration, ask, channel) {
  const parts = system.log.isLevelEnabled('trace') ? loggingQueries(system, declaration) : system;
  return (declaration.steps ? inSteps : inOneTransaction)(parts, declaration, ask, channel);
}
