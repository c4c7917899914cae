import { localDay, relativeDay, toLocal } from '#rules/dates.js';
import { LIMITS } from '#rules/limits.js';
import { characterCount } from '#rules/schemas/common.js';
import { counted } from '../../utils/words';

const COUNT_FROM = 200;

export const DELETED = 'Message deleted';

export const authorOf = ({ authorName }) => authorName ?? 'A former member';

/** The time if it was today, and otherwise the day. */
export function dayOrTime(instant, now, timeZone) {
  const { day, time } = toLocal(instant, timeZone);
  const today = localDay(now, timeZone);
  return day === today ? time : relativeDay(day, today);
}

export const charactersLeft = (text) => LIMITS.message - characterCount(text.trim());

/** Nothing until a message nears the limit. */
export function countdown(left) {
  if (left > COUNT_FROM) return undefined;
  return `${counted(Math.abs(left), 'character')} ${left < 0 ? 'too many' : 'left'}`;
}

/** An author deletes a message, and committee removes one. */
export const deletionQuestion = (verb) => ({
  title: `${verb} this message?`,
  message: `Everyone will see "${DELETED}" in its place. You can't undo this.`,
  confirmLabel: verb,
  danger: true,
});
