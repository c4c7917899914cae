import { formatTime, localDay, relativeDay, zoneNote } from '#rules/dates.js';
import { LIMITS } from '#rules/limits.js';
import { characterCount } from '#rules/schemas/common.js';

const COUNT_FROM = 200;

export const DELETED = 'Message deleted';

export const authorOf = ({ authorName }) => authorName ?? 'A former member';

const dayOf = (instant, now, timeZone) => relativeDay(localDay(instant, timeZone), localDay(now, timeZone));

/** Tomorrow, 18:00, by the club's clocks. It names the zone where the device's differ. */
export const dayAndTime = (instant, now, timeZone) =>
  [`${dayOf(instant, now, timeZone)},`, formatTime(instant, timeZone), zoneNote(instant, timeZone)]
    .filter(Boolean)
    .join(' ');

/** The time if it was today, and otherwise the day. */
export const dayOrTime = (instant, now, timeZone) =>
  localDay(instant, timeZone) === localDay(now, timeZone)
    ? formatTime(instant, timeZone)
    : dayOf(instant, now, timeZone);

export const charactersLeft = (text) => LIMITS.message - characterCount(text.trim());

/** Nothing until a message nears the limit. */
export function countdown(left) {
  if (left > COUNT_FROM) return undefined;
  const count = Math.abs(left);
  return `${count} ${count === 1 ? 'character' : 'characters'} ${left < 0 ? 'too many' : 'left'}`;
}

/** An author deletes a message, and committee removes one. */
export const deletionQuestion = (verb) => ({
  title: `${verb} this message?`,
  message: `Everyone will see "${DELETED}" in its place. You can't undo this.`,
  confirmLabel: verb,
  danger: true,
});
