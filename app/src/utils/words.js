import { formatTime, formatTimeRange, formatWhen, localDay, relativeDay, zoneNote } from '#rules/dates.js';

/** 1 place, 2 places. */
export const counted = (count, noun, plural = `${noun}s`) => `${count} ${count === 1 ? noun : plural}`;

/** Ann; Ann and Ben; Ann, Ben and Cat. */
export const namesOf = (people) =>
  people
    .map(({ name }, index) => (index === 0 ? '' : index === people.length - 1 ? ' and ' : ', ') + name)
    .join('');

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

const withZone = (time, instant, timeZone) => [time, zoneNote(instant, timeZone)].filter(Boolean).join(' ');

/** 18:00–19:30, followed by the club's zone if the device is in another. */
export const timesOf = ({ startsAt, endsAt }, timeZone) =>
  withZone(formatTimeRange(startsAt, endsAt, timeZone), startsAt, timeZone);

/** 18:00, with the zone as timesOf gives it. */
export const timeOf = (instant, timeZone) => withZone(formatTime(instant, timeZone), instant, timeZone);

/** Tomorrow, 18:00, with the zone as timesOf gives it. */
export function dayAndTime(instant, now, timeZone) {
  const day = relativeDay(localDay(instant, timeZone), localDay(now, timeZone));
  return `${day}, ${timeOf(instant, timeZone)}`;
}

/** Sat 9 Jan, 18:00–19:30, with the zone as timesOf gives it. */
export const dayAndTimesOf = ({ startsAt, endsAt }, timeZone) =>
  withZone(formatWhen(startsAt, endsAt, timeZone), startsAt, timeZone);

/** 4 of 4 booked · 2 waiting */
export const takeUp = ({ capacity, placesLeft, waiting }) =>
  dotted(`${capacity - placesLeft} of ${capacity} booked`, waiting > 0 && `${waiting} waiting`);
