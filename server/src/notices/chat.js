import { formatInstant } from '#rules/dates.js';
import { roleAllows } from '#rules/permissions.js';
import { activeAmong } from '../repositories/audience.js';
import { findMessage } from '../repositories/messages.js';
import { stillToNotify } from '../repositories/readers.js';
import { findReport } from '../repositories/reports.js';
import { findThread } from '../repositories/threads.js';

// The text is read at each try, so a message that was deleted meanwhile never goes.
const wordMessage =
  (titleOf) =>
  async (call, { messageId }, userIds) => {
    const message = await findMessage(call, messageId);
    if (message.deletedAt) return null;
    const thread = await findThread(call, message.threadId);
    return {
      title: titleOf(message.authorName ?? 'A former member', thread, call.club),
      text: message.body,
      path: `/c/${call.clubId}/chat/${thread.id}`,
      button: 'Open the thread',
      only: await stillToNotify(call, message, userIds),
    };
  };

const wordChat = wordMessage(
  (author, { title, startsAt }, { timeZone }) =>
    `${author} in ${title}, ${formatInstant(startsAt, timeZone)}`,
);

export default {
  'announcement.posted': {
    topic: 'announcements',
    word: wordMessage((author) => `Announcement from ${author}`),
  },

  'message.fromCoach': { topic: 'chat', word: wordChat },

  'message.posted': { topic: 'chat', pushOnly: true, word: wordChat },

  'message.reported': {
    async word(call, { reportId }, userIds) {
      if ((await findReport(call, reportId)).status !== 'open') return null;
      const reviewers = (await activeAmong(call, userIds)).filter(({ role }) =>
        roleAllows(role, 'report.review'),
      );
      return {
        title: 'A message has been reported',
        text: 'Someone has asked the committee to look at a message. You can remove it, or dismiss the report.',
        path: `/c/${call.clubId}/reports`,
        button: 'See the report',
        only: reviewers.map(({ userId }) => userId),
      };
    },
  },
};
