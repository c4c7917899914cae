import { dayHeading, toLocal } from '#rules/dates.js';

const RUN_GAP_MS = 5 * 60_000;

export const isUnread = (message, { unread, readTo }, userId) =>
  unread > 0 && message.position > readTo && message.authorId !== userId && !message.deletedAt;

// Working out a time in a zone is slow enough to be felt in a long thread, so it is done once for each message.
const localTimes = new WeakMap();

function localTimeOf(message, timeZone) {
  if (!localTimes.has(message)) localTimes.set(message, toLocal(message.sentAt, timeZone));
  return localTimes.get(message);
}

/** How to draw each of a thread's messages, newest first. One person's close messages make a run. */
export function entriesOf(messages, { userId, timeZone, today, firstUnreadId }) {
  const dayOf = (message) => message && localTimeOf(message, timeZone).day;
  const runsOn = (earlier, later) =>
    Boolean(earlier?.authorId) &&
    earlier.authorId === later?.authorId &&
    later.id !== firstUnreadId &&
    dayOf(earlier) === dayOf(later) &&
    Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < RUN_GAP_MS;

  return messages.map((message, index) => {
    const [later, earlier] = [messages[index - 1], messages[index + 1]];
    const mine = message.authorId === userId;
    return {
      // One's own message keeps its place in the list as it goes from sending to sent.
      id: (mine && message.clientId) || message.id,
      message,
      mine,
      time: localTimeOf(message, timeZone).time,
      day: dayOf(message) === dayOf(earlier) ? null : dayHeading(dayOf(message), today),
      isFirstUnread: message.id === firstUnreadId,
      opensRun: !runsOn(earlier, message),
      closesRun: !runsOn(message, later),
    };
  });
}
