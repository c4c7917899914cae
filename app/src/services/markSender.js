import { LIMITS } from '#rules/limits.js';
import { onForeground } from '../utils/foreground';
import { groupsOf } from '../utils/groupsOf';
import { isOnline, onOnlineChange } from '../utils/online';
import { createTurns } from '../utils/turns';
import { latestOf, whoseMark } from './markQueue';
import { showMerged } from './registers';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

// Only these answers of our own server are final. Any other, a hotel Wi-Fi's 403 included, is tried again.
const REASONS = {
  not_in_club: 'You are no longer in this club',
  forbidden: 'You are no longer the coach of this session, or your role has changed',
  not_found: 'The session no longer exists',
  invalid: 'The server could not read them',
};

async function post({ request }, marks) {
  const [{ clubId, sessionId }] = marks;
  const body = { marks: marks.map(({ personRef, mark, takenAt }) => ({ personRef, mark, takenAt })) };
  try {
    return await request({ clubId, method: 'POST', path: `/sessions/${sessionId}/register`, body });
  } catch (error) {
    const reason = REASONS[error.code];
    return reason && { refused: marks.map(({ personRef }) => ({ personRef, reason })) };
  }
}

/**
 * Sends a person's saved marks, for every club, until the function it gives is called.
 * `onAnswer({ sent, refused, items })` hears what the server made of each register's.
 */
export function startSending(connection, onAnswer) {
  const queue = connection.marks;
  const inTurn = createTurns();
  let failures = 0;
  let stopped = false;
  let timer;

  /** Settles only marks from before the call, so a tap made while it is under way waits for the next. */
  async function sendRegister(sent, saved) {
    const reply = await post(connection, sent);
    if (!reply || stopped) return false;
    if (reply.items) await showMerged(connection, sent[0], reply.items);

    const reasons = new Map(reply.refused.map(({ personRef, reason }) => [personRef, reason]));
    const refused = sent.filter(({ personRef }) => reasons.has(personRef));
    const answered = new Set(sent.map(whoseMark));
    const kept = new Set(refused);
    await queue.remove(saved.filter((mark) => answered.has(whoseMark(mark)) && !kept.has(mark)));
    await queue.rewrite(refused, ({ personRef }) => ({ refused: reasons.get(personRef) }));
    onAnswer({ ...reply, sent });
    return true;
  }

  /** Gives whether nothing that was waiting is left. */
  async function sendAll() {
    const saved = queue.getSaved();
    const waiting = latestOf(saved).filter(({ refused }) => !refused);
    let finished = true;
    for (const marks of groupsOf(waiting, ({ sessionId }) => sessionId)) {
      const answered = !stopped && isOnline() && (await sendRegister(marks.slice(0, LIMITS.marks), saved));
      finished &&= answered && marks.length <= LIMITS.marks;
    }
    return finished;
  }

  const drain = () =>
    inTurn(async () => {
      await queue.reload();
      failures = (await sendAll()) ? 0 : failures + 1;
      // Even with nothing waiting it looks again, for marks left by a tab that has closed.
      const wait = failures ? FIRST_WAIT_MS * 2 ** (failures - 1) : LONGEST_WAIT_MS;
      clearTimeout(timer);
      if (!stopped) timer = setTimeout(drain, Math.min(wait, LONGEST_WAIT_MS));
    });

  function drainAfresh() {
    failures = 0;
    drain();
  }

  const stops = [
    queue.followOtherTabs(),
    ...[queue.onReady, onOnlineChange, onForeground].map((on) => on(drainAfresh)),
  ];
  drain();

  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
