// `now` is ISO text in UTC, like every other time here, so times compare as text.

export const HOLD_MINUTES = 15;

/** When a place that is held from `now` is given up, unless it has been paid for. */
export const holdEndFrom = (now) => new Date(Date.parse(now) + HOLD_MINUTES * 60_000).toISOString();

export const hasStarted = ({ startsAt }, now) => startsAt <= now;

export const hasEnded = ({ endsAt }, now) => endsAt <= now;

/** Whether a session still gives out places, to newcomers or to its waitlist. */
export const isOpen = (session, now) => session.status !== 'cancelled' && !hasStarted(session, now);
