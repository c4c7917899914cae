import { addAbortListener } from 'node:events';
import { later } from '../../moments.js';
import { deleteTokens } from '../../repositories/devices.js';
import { claimDue, deleteRows, recordFailures } from '../../repositories/outbox.js';
import { wordRows } from './wording.js';

const PATIENCE_MS = 30_000;
const PATIENCE_ON_STOPPING_MS = 3000;
// Longer than any try, so that a claim runs out only when its process has died.
const CLAIM_SECONDS = 90;
const FIRST_RETRY_SECONDS = 5;
const LONGEST_RETRY_SECONDS = 15 * 60;

const backOff = (tries) => Math.min(FIRST_RETRY_SECONDS * 2 ** (tries - 1), LONGEST_RETRY_SECONDS);

async function withPatience(stopping, work) {
  const patience = new AbortController();
  const giveUpIn = (ms) => setTimeout(() => patience.abort(new Error('No answer came in time')), ms);
  const timers = [giveUpIn(PATIENCE_MS)];
  const listener = addAbortListener(stopping, () => timers.push(giveUpIn(PATIENCE_ON_STOPPING_MS)));
  try {
    return await work(patience.signal);
  } finally {
    listener[Symbol.dispose]();
    timers.forEach(clearTimeout);
  }
}

async function settle(call, claimed, unsent) {
  const done = claimed.filter(({ id }) => !unsent.some((row) => row.id === id));
  const retryAt = ({ failed, tries }) =>
    failed.forGood ? null : later(call.now, { seconds: backOff(tries) });
  await deleteRows(
    call,
    done.map(({ id }) => id),
  );
  await recordFailures(
    call,
    unsent.map((row) => ({ id: row.id, failure: row.failed.reason, dueAt: retryAt(row) })),
  );
  await deleteTokens(
    call,
    unsent.filter(({ failed }) => failed.unregistered).map(({ token }) => token),
  );
}

/** Gives whether there may be more to send now. */
async function sendBatch(system, stopping, { lane, atOnce, addressed, send }) {
  const { claimed, rows } = await system.transaction(async (call) => {
    const due = await claimDue(call, {
      lane,
      most: atOnce,
      until: later(call.now, { seconds: CLAIM_SECONDS }),
    });
    return { claimed: due, rows: await addressed(call, due) };
  });
  if (claimed.length === 0) return false;

  const worded = await wordRows(system, rows);
  const ready = worded.filter(({ failed }) => !failed);
  const failures = ready.length > 0 ? await withPatience(stopping, (signal) => send(ready, signal)) : [];
  const tried = ready.map((row, index) => ({ ...row, failed: failures[index] }));
  const unsent = [...worded, ...tried].filter(({ failed }) => failed);
  await system.transaction((call) => settle(call, claimed, unsent));
  if (unsent.length > 0) {
    system.log.warn({ lane, count: unsent.length, reason: unsent[0].failed.reason }, 'notices were not sent');
  }

  // When a whole batch has to wait, the other end is down, and the rest can wait for the next sweep.
  const waiting = failures.filter((failed) => failed && !failed.forGood && !failed.unregistered);
  return claimed.length === atOnce && waiting.length < atOnce;
}

/**
 * Sends what is due in one lane of the outbox, `atOnce` rows at a time, with no transaction open meanwhile.
 * `addressed(call, rows)` gives the rows that have somewhere to go, and `send(rows, signal)` their failures.
 */
export async function emptyLane(system, stopping, channel) {
  let more = true;
  while (more && !stopping.aborted) more = await sendBatch(system, stopping, channel);
}
