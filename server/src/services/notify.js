import { queueForUsers, queueLetters } from '../repositories/outbox.js';
import { acrossClubs } from '../repositories/walls.js';
import { noticeOf } from './delivery/notices.js';
import { wakeSweep } from './live.js';

/**
 * Queues a notice from the call's club, if it is in one, to go once the transaction commits. It goes to
 * `userIds`, or to a bare `email`; with both, it is that one user's mail to another address. `letters` is
 * many bare addresses at once, as `{ email, data }`, and `groups` is many lists of users, as
 * `{ userIds, data }`. docs/notifications.md says how a kind is worded.
 */
export async function notify(call, { kind, userIds, email, data = {}, ...many }) {
  const { letters = [{ email, data }], groups = userIds && [{ userIds, data }] } = many;
  if ((groups?.flatMap((group) => group.userIds) ?? letters).length === 0) return;
  const { code, topic } = await noticeOf(kind);
  const mailLane = code ? 'codeMail' : 'mail';
  const pushed = Boolean(topic && call.settings.pushGatewayUrl);
  const lanes = await acrossClubs(call, () =>
    groups
      ? queueForUsers(call, { kind, groups, email, mailLane, pushed })
      : queueLetters(call, { kind, letters, mailLane }),
  );
  for (const lane of lanes) await wakeSweep(call, lane);
}
