import { formatWhen } from '#rules/dates.js';
import { listExpected } from '../repositories/expected.js';
import { findSession } from '../repositories/sessions.js';

export default {
  'session.reminder': {
    topic: 'reminders',
    async word(call, data) {
      const { id, kind, title, startsAt, endsAt, venue, status } = await findSession(call, data.sessionId);
      const hasMoved = Date.parse(startsAt) !== Date.parse(data.startsAt);
      if (hasMoved || status === 'cancelled' || startsAt <= call.now) return null;
      return {
        title: `Reminder for ${title}`,
        text: `${formatWhen(startsAt, endsAt, call.club.timeZone)}, at ${venue}.`,
        path: `/c/${call.clubId}/sessions/${id}`,
        button: `See the ${kind}`,
        only: await listExpected(call, id),
        expiresAt: startsAt,
      };
    },
  },
};
