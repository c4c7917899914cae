import { DEFAULT_SWITCHES, wants } from '#rules/notifications.js';
import { CODE_MINUTES } from '#rules/schemas/accounts.js';
import { redactedError } from '../../db/errors.js';
import { later } from '../../moments.js';
import { activeAmong } from '../../repositories/audience.js';
import { inClub } from '../../repositories/walls.js';
import { groupedBy } from '../../rows.js';
import { noticeOf } from './notices.js';

const lifeOf = ({ code }) => (code ? { minutes: CODE_MINUTES } : { days: 3 });

const usersOf = (rows) => [...new Set(rows.map(({ userId }) => userId).filter(Boolean))];

const isWanted = ({ switches }, { topic }) => !topic || wants(switches ?? DEFAULT_SWITCHES, topic);

async function stillInClub(call, notice, rows) {
  const userIds = usersOf(rows);
  if (!call.clubId || notice.evenIfLeft || userIds.length === 0) return rows;
  const active = usersOf(await activeAmong(call, userIds));
  return rows.filter(({ userId }) => !userId || active.includes(userId));
}

async function wordInClub(call, notice, wanting) {
  const rows = await stillInClub(call, notice, wanting);
  const words = rows.length > 0 && (await notice.word(call, rows[0].data, usersOf(rows)));
  if (!words) return [];
  return rows
    .filter(({ userId }) => words.only?.includes(userId) ?? true)
    .map((row) => {
      const expiresAt = words.expiresAt ?? later(row.queuedAt, lifeOf(notice));
      if (expiresAt > call.now) return Object.assign(row, { notice, words, expiresAt });
      return { ...row, failed: { reason: row.failure ?? 'It waited too long to be sent', forGood: true } };
    });
}

async function wordOneNotice(system, rows) {
  const [{ kind, club }] = rows;
  try {
    const notice = await noticeOf(kind);
    const wanting = rows.filter((row) => isWanted(row, notice));
    return await system.transaction((call) =>
      inClub(call, club?.id ?? null, (inside) => wordInClub({ ...inside, club }, notice, wanting)),
    );
  } catch (error) {
    system.log.error({ kind, error: redactedError(error) }, 'a notice could not be worded');
    return rows.map((row) => ({ ...row, failed: { reason: 'It could not be worded' } }));
  }
}

/**
 * Gives each row that should still go its `notice`, `words` and `expiresAt`, or else `failed`. A row is
 * left out if its notice no longer applies, or its reader has switched it off or left the club.
 */
export async function wordRows(system, rows) {
  const byNotice = groupedBy(rows, ({ kind, club, data }) => JSON.stringify([kind, club?.id, data]));
  const worded = [];
  for (const same of byNotice.values()) worded.push(...(await wordOneNotice(system, same)));
  return worded;
}
