import { noticeMail } from '../../letters/noticeMail.js';
import { ensureSubscriptions, listSubscriptions } from '../../repositories/mailSubscriptions.js';
import { emptyLane } from './lane.js';
import { loadNotices } from './notices.js';

/** A mail that stands in for a push goes only to a subscriber, and carries the key to unsubscribe. */
async function addressed(call, rows) {
  const notices = await loadNotices();
  const standsIn = ({ kind }) => notices[kind]?.topic;
  const userIds = rows.filter(standsIn).map(({ userId }) => userId);
  if (userIds.length === 0) return rows;

  await ensureSubscriptions(call, userIds);
  const subscriptions = await listSubscriptions(call, userIds);
  return rows.flatMap((row) => {
    if (!standsIn(row)) return row;
    const { subscribed, key } = subscriptions.find(({ userId }) => userId === row.userId);
    return subscribed && !notices[row.kind].pushOnly ? { ...row, unsubscribeKey: key } : [];
  });
}

function toMail({ id, address, club, notice, words, unsubscribeKey }, { publicUrl }) {
  const url = words.path && publicUrl + words.path;
  const unsubscribeUrl = unsubscribeKey && `${publicUrl}/unsubscribe/${unsubscribeKey}`;
  const isCode = notice.code;
  const content = noticeMail(words, { clubName: club?.name, isCode, url, unsubscribeUrl });
  return { id, isCode, address, unsubscribeUrl, ...content };
}

export function sendMail(system, stopping, lane) {
  const { mail } = system.adapters;
  const send = (rows, signal) =>
    Promise.all(rows.map((row) => mail.send(toMail(row, system.settings), signal)));
  return emptyLane(system, stopping, { lane, atOnce: mail.atOnce, addressed, send });
}
