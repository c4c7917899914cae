import { milliseconds } from 'date-fns/milliseconds';

/** The real time, plus however far a test has moved it. Call it for the Date. */
export function movableClock() {
  let ahead = 0;
  return Object.assign(() => new Date(Date.now() + ahead), {
    /** Takes `{ days, hours, minutes, seconds }`. */
    advance(duration) {
      ahead += milliseconds(duration);
    },
    set(moment) {
      ahead = new Date(moment) - Date.now();
    },
    reset() {
      ahead = 0;
    },
    /** The moment this long from now, as ISO text. */
    after: (duration) => new Date(Date.now() + ahead + milliseconds(duration)).toISOString(),
  });
}
