import { emptyMessage, findMessage, findRepeat, insertMessage } from '../repositories/messages.js';
import { listCountingUnread, markUnreadForFollowers, saveReader } from '../repositories/readers.js';
import { settleReportsOf } from '../repositories/reports.js';
import { countDeletion, countMessage, findThread, lockThread } from '../repositories/threads.js';
import { writeToLog } from './clubLog.js';
import { tellClub, tellThread } from './live.js';
import { notify } from './notify.js';
import { refreshPickers } from './pickers.js';

export const tellOfReports = (call) => tellClub(call, ['reports'], 'report.review');

async function tellOfChange(call, threadId, withNewCounts) {
  await tellThread(call, threadId);
  await tellClub(call, threadId === call.clubId ? ['threads', 'announcements'] : ['threads']);
  await refreshPickers(call, withNewCounts);
}

function noticeKind({ user }, thread) {
  if (thread.kind === 'announcements') return 'announcement.posted';
  return thread.coachId === user.id ? 'message.fromCoach' : 'message.posted';
}

/** Gives the new message, or the one that the caller sent before with this `clientId`. */
export async function postMessage(call, thread, { clientId, body }) {
  const threadId = thread.id;
  await lockThread(call, threadId);
  const repeat = clientId && (await findRepeat(call, { threadId, clientId }));
  if (repeat) return repeat;

  const counted = await countMessage(call, threadId);
  const position = counted.counter;
  const messageId = await insertMessage(call, {
    threadId,
    clientId,
    body,
    position,
    sentAt: counted.lastMessageAt,
  });
  await saveReader(call, counted, { hasPosted: true });
  const followers = await markUnreadForFollowers(call, thread, position);
  await tellOfChange(call, threadId, followers);
  await notify(call, { kind: noticeKind(call, thread), userIds: followers, data: { messageId } });
  return findMessage(call, messageId);
}

export const postAnnouncement = async (call, { body }) =>
  postMessage(call, await findThread(call, call.clubId), { body });

/** Gives the message as it now stands. Deleting it again changes nothing. */
export async function withdrawMessage(call, { id, threadId, authorId }) {
  await lockThread(call, threadId);
  const message = await findMessage(call, id);
  if (message.deletedAt) return message;

  const { counter } = await countDeletion(call, threadId);
  await emptyMessage(call, id, counter);
  if (authorId !== call.user.id) {
    await settleReportsOf(call, id, 'removed');
    await writeToLog(call, { kind: 'message.removed', personRef: authorId });
  }
  await tellOfChange(call, threadId, await listCountingUnread(call, message));
  await tellOfReports(call);
  return findMessage(call, id);
}
