// Memberships and passes. Every day here is the club's own, as YYYY-MM-DD, so days compare as text.
import { addMonths, daysBetween } from './dates.js';

const ENDING_SOON_DAYS = 14;

/** The days of a membership paid for today, by someone whose latest one ends on `lastEndsOn`, if they have one. */
export function nextPeriod(lastEndsOn, today, months) {
  const startsOn = lastEndsOn && lastEndsOn > today ? lastEndsOn : today;
  return { startsOn, endsOn: addMonths(startsOn, months) };
}

const monthNumber = (day) => 12 * Number(day.slice(0, 4)) + Number(day.slice(5, 7));

/** Of one person's paid memberships, earliest first, those yet to start that must move up to close a gap. */
export function movedUp(memberships, today) {
  const moved = [];
  let lastEndsOn = null;
  for (const { id, startsOn, endsOn } of memberships) {
    const period = nextPeriod(lastEndsOn, today, monthNumber(endsOn) - monthNumber(startsOn));
    const moves = period.startsOn < startsOn;
    if (moves) moved.push({ id, ...period });
    lastEndsOn = moves ? period.endsOn : endsOn;
  }
  return moved;
}

export const membershipStatus = ({ status, endsOn }, today) =>
  status === 'active' && endsOn < today ? 'expired' : status;

/** Of one person's memberships, the paid one that runs furthest. */
export const latestOf = (memberships) =>
  memberships
    .filter(({ status }) => status === 'active' || status === 'expired')
    .sort((a, b) => b.endsOn.localeCompare(a.endsOn))[0];

export const endsSoon = ({ endsOn }, today) =>
  endsOn >= today && daysBetween(today, endsOn) <= ENDING_SOON_DAYS;

export const passExpiry = (today, months) => (months ? addMonths(today, months) : null);

/** How a pass stands on a day: active, cancelled, used_up or expired. */
export function passStatus({ cancelled, usesLeft, expiresOn }, day) {
  if (cancelled) return 'cancelled';
  if (usesLeft === 0) return 'used_up';
  return expiresOn && expiresOn < day ? 'expired' : 'active';
}
