// An "instant" is a moment: ISO text, a Date or milliseconds. A "day" is 'YYYY-MM-DD' and a "time" is
// 'HH:mm'; neither has a zone, so neither ever shifts. Leaving out `timeZone` means the device's own.
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { otherNameOf } from './timeZones.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const clocks = new Map();

// These options are ones that Hermes has.
function newClock(timeZone, otherName) {
  const two = '2-digit';
  const fields = { year: 'numeric', month: two, day: two, hour: two, minute: two };
  try {
    return new Intl.DateTimeFormat('en-US', { ...fields, hour12: false, timeZone });
  } catch (error) {
    if (!otherName) throw error;
    return newClock(otherName);
  }
}

// Building a formatter costs far more than using one.
function clockIn(timeZone) {
  const key = timeZone?.toLowerCase();
  if (!clocks.has(key)) clocks.set(key, newClock(timeZone, otherNameOf(timeZone)));
  return clocks.get(key);
}

/** What the calendar and the clock say in a zone at an instant: `{ day, time }`. */
export function toLocal(instant, timeZone) {
  const [month, day, year, hour, minute] = clockIn(timeZone).format(new Date(instant)).match(/\d+/g);
  return {
    day: `${year.padStart(4, '0')}-${month}-${day}`,
    // Some engines call midnight 24.
    time: `${hour === '24' ? '00' : hour}:${minute}`,
  };
}

function wallClockMs(instant, timeZone) {
  const { day, time } = toLocal(instant, timeZone);
  return Date.parse(`${day}T${time}:00Z`);
}

/**
 * The instant when a zone's clocks show this day and time. A time that happens twice means the
 * first, and one that the clocks skip moves forward with them.
 */
export function toInstant(day, time, timeZone) {
  const wanted = Date.parse(`${day}T${time}:00Z`);
  const candidates = [wanted - DAY_MS, wanted + DAY_MS].map(
    (nearby) => wanted - (wallClockMs(nearby, timeZone) - nearby),
  );
  const exact = candidates.find((candidate) => wallClockMs(candidate, timeZone) === wanted);
  return new Date(exact ?? candidates[0]).toISOString();
}

/** The day of an instant in a zone. A club's today is `localDay(now, club.timeZone)`. */
export const localDay = (instant, timeZone) => toLocal(instant, timeZone).day;

export const startOfDay = (day, timeZone) => toInstant(day, '00:00', timeZone);

export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export function isTimeZone(name) {
  try {
    return typeof name === 'string' && /^[a-z]/i.test(name) && Boolean(clockIn(name));
  } catch {
    return false;
  }
}

// Noon, because some zones change their clocks at midnight.
const noonOn = (day) => new Date(`${day}T12:00:00`);
const dayOf = (date) => format(date, 'yyyy-MM-dd');

export const addDays = (day, days) => dayOf(addDaysToDate(noonOn(day), days));

/** Clamped to the month's end: a month after 31 January is the last day of February. */
export const addMonths = (day, months) => dayOf(addMonthsToDate(noonOn(day), months));

export const daysBetween = (from, to) => differenceInCalendarDays(noonOn(to), noonOn(from));

export const ageOn = (dateOfBirth, day) => differenceInYears(noonOn(day), noonOn(dateOfBirth));

/** How many sessions a weekly repeat makes, counting the first. Check it before making them. */
export const countWeekly = (startsAt, until, timeZone) =>
  Math.max(0, Math.floor(daysBetween(localDay(startsAt, timeZone), until) / 7) + 1);

/** A session's times, then the same local start and the same length each week up to the day `until`. */
export function repeatWeekly({ startsAt, endsAt }, until, timeZone) {
  const { day, time } = toLocal(startsAt, timeZone);
  const first = new Date(startsAt).getTime();
  const length = new Date(endsAt).getTime() - first;
  const seconds = first % 60_000;
  return Array.from({ length: countWeekly(startsAt, until, timeZone) }, (_, week) => {
    const start = week ? Date.parse(toInstant(addDays(day, week * 7), time, timeZone)) + seconds : first;
    return { startsAt: new Date(start).toISOString(), endsAt: new Date(start + length).toISOString() };
  });
}

/** 7 Jan 2027 */
export const formatDay = (day) => format(noonOn(day), 'd MMM yyyy');

/** Thu 7 Jan */
export const formatShortDay = (day) => format(noonOn(day), 'EEE d MMM');

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const formatFromToday = (pattern) => (day, today) =>
  NEAR_DAYS[daysBetween(today, day)] ??
  format(noonOn(day), day.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} yyyy`);

/** `(day, today)`: Today, Tomorrow, Yesterday or Thursday 14 January, with the year if it is another. */
export const dayHeading = formatFromToday('EEEE d MMMM');

/** The same, short: Today or Thu 14 Jan. */
export const relativeDay = formatFromToday('EEE d MMM');

/** 18:00 */
export const formatTime = (instant, timeZone) => toLocal(instant, timeZone).time;

/** Thu 7 Jan, 18:00 */
export function formatInstant(instant, timeZone) {
  const { day, time } = toLocal(instant, timeZone);
  return `${formatShortDay(day)}, ${time}`;
}

/** 18:00–19:30, or 22:00 – Fri 8 Jan, 01:00 when it ends on another day. */
export function formatTimeRange(startsAt, endsAt, timeZone) {
  const start = toLocal(startsAt, timeZone);
  const end = toLocal(endsAt, timeZone);
  return start.day === end.day
    ? `${start.time}–${end.time}`
    : `${start.time} – ${formatInstant(endsAt, timeZone)}`;
}

/** Thu 7 Jan, 18:00–19:30 */
export const formatWhen = (startsAt, endsAt, timeZone) =>
  `${formatShortDay(localDay(startsAt, timeZone))}, ${formatTimeRange(startsAt, endsAt, timeZone)}`;

/** New York, for America/New_York. */
export const zoneCity = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');

/** "London time" when the zone's clocks differ from the device's at that instant, and otherwise null. */
export const zoneNote = (instant, timeZone, deviceZone) =>
  wallClockMs(instant, timeZone) === wallClockMs(instant, deviceZone) ? null : `${zoneCity(timeZone)} time`;
