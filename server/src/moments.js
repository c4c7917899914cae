import { milliseconds } from 'date-fns/milliseconds';

const shifted = (moment, ms) => new Date(Date.parse(moment) + ms).toISOString();

/** The moment this long after another. A duration is `{ days, hours, minutes, seconds }`. */
export const later = (moment, duration) => shifted(moment, milliseconds(duration));

export const earlier = (moment, duration) => shifted(moment, -milliseconds(duration));
