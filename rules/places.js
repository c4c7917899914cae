// `now` is ISO text in UTC, like every other time here, so times compare as text.

/** How long a place is held for someone to pay. */
export const HOLD_MINUTES = 15;

export const hasStarted = ({ startsAt }, now) => startsAt <= now;

export const hasEnded = ({ endsAt }, now) => endsAt <= now;

/** Whether a session still gives out places, to newcomers or to its waitlist. */
export const isOpen = (session, now) => session.status !== 'cancelled' && !hasStarted(session, now);
