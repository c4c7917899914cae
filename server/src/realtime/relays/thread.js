// A signal says only that a thread has changed. What each socket gets is read from the database, by the
// thread's counter, so it comes once and in order whichever process took the message.
import { activeAmong } from '../../repositories/audience.js';
import { listBlocksAgainst } from '../../repositories/blocks.js';
import { listInSpan } from '../../repositories/messages.js';
import { findThread } from '../../repositories/threads.js';
import { inClub } from '../../repositories/walls.js';

// This many of the longest messages fit in what a socket may have unsent.
const CHANGES_AT_ONCE = 20;

/** The frames that a message gives rise to, each `at` its value of the counter. */
function changesOf(clubId, message) {
  const { id: messageId, threadId, authorId, position, revision, deletedAt } = message;
  const change = (at, frame) => ({ at, authorId, text: JSON.stringify(frame) });
  const sending = change(position, { type: 'message', clubId, message });
  if (!deletedAt) return [sending];
  return [sending, change(revision, { type: 'deleted', clubId, threadId, messageId, revision, deletedAt })];
}

async function readBatch(call, { threadId, from, userIds }) {
  const { kind, counter } = await findThread(call, threadId);
  const to = Math.min(counter, from + CHANGES_AT_ONCE);
  const [messages, audience] = await Promise.all([
    listInSpan(call, { threadId, from, to }),
    activeAmong(call, userIds),
  ]);
  const authorIds = messages.map(({ authorId }) => authorId);
  return {
    to,
    isLast: to === counter,
    changes: messages.flatMap((message) => changesOf(call.clubId, message)).sort((a, b) => a.at - b.at),
    inTheClub: new Set(audience.map(({ userId }) => userId)),
    blocks: kind === 'announcements' ? [] : await listBlocksAgainst(call, authorIds),
  };
}

function sendBatch(connection, threadId, { to, changes, inTheClub, blocks }) {
  const from = connection.threads.get(threadId);
  if (!inTheClub.has(connection.userId)) return connection.leave(threadId);
  if (from === undefined || from >= to) return;

  const isBlocked = ({ authorId }) =>
    blocks.some(({ userId, blockedId }) => userId === connection.userId && blockedId === authorId);
  connection.threads.set(threadId, to);
  for (const change of changes) {
    if (change.at > from && change.at <= to && !isBlocked(change)) connection.sendText(change.text);
  }
}

export default ({ system, hub }) => {
  const delivering = new Set();
  const waiting = new Set();

  async function deliver(clubId, threadId) {
    const joined = hub.byThread.get(threadId);
    if (joined.length === 0) return;
    const from = joined.reduce((least, { threads }) => Math.min(least, threads.get(threadId)), Infinity);
    const userIds = joined.map(({ userId }) => userId);
    const batch = await system.transaction(
      (call) => inClub(call, clubId, (inside) => readBatch(inside, { threadId, from, userIds })),
      { readOnly: true },
    );
    for (const connection of joined) sendBatch(connection, threadId, batch);
    if (!batch.isLast) waiting.add(threadId);
  }

  return async ({ clubId, threadId }) => {
    waiting.add(threadId);
    if (delivering.has(threadId)) return;
    delivering.add(threadId);
    try {
      while (waiting.delete(threadId)) await deliver(clubId, threadId);
    } catch (error) {
      // No other signal may come, and an app catches up when it reconnects.
      for (const connection of hub.byThread.get(threadId)) connection.askToReconnect();
      throw error;
    } finally {
      delivering.delete(threadId);
    }
  };
};
