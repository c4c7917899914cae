import { formatWhen } from '#rules/dates.js';
import { HOLD_MINUTES } from '#rules/places.js';
import { standingBookings } from '../repositories/bookings.js';
import { findSession } from '../repositories/sessions.js';

/**
 * A notice about a session as it now stands, which applies until the session ends, or its data's `until`.
 * `words` gets the session with its `when`, the notice's data and the call.
 */
const aboutSession = (words, { cancelled = false } = {}) => ({
  topic: 'changes',
  async word(call, data) {
    const session = await findSession(call, data.sessionId);
    const isOver = (data.until ?? session.endsAt) <= call.now;
    if (isOver || (session.status === 'cancelled') !== cancelled) return null;
    const when = formatWhen(session.startsAt, session.endsAt, call.club.timeZone);
    return {
      path: `/c/${call.clubId}/sessions/${session.id}`,
      button: `See the ${session.kind}`,
      ...(await words({ ...session, when }, data, call)),
    };
  },
});

/** News of a place. It goes only to families who still have a booking that `stands`. */
const aboutPlace = (stands, words) =>
  aboutSession(async (session, data, call) => {
    const bookings = (await standingBookings(call, [session.id])).filter((each) => stands(each, call.now));
    return { ...words(session, bookings), only: bookings.map(({ userId }) => userId) };
  });

const isConfirmed = ({ status }) => status === 'confirmed';
const isHeld = ({ heldUntil }, now) => heldUntil !== null && heldUntil > now;

export default {
  'session.changed': aboutSession(({ title, when, venue }) => ({
    title: `${title} has changed`,
    text: `It is now on ${when}, at ${venue}.`,
  })),

  'session.cancelled': aboutSession(
    ({ title, when }, { weeks }) => ({
      title: `${title} is cancelled`,
      text: weeks
        ? `${weeks} weeks of ${title}, from ${when}, will not go ahead. Their bookings are cancelled.`
        : `${title} on ${when} will not go ahead. Its bookings are cancelled.`,
    }),
    { cancelled: true },
  ),

  'booking.promoted': aboutPlace(isConfirmed, ({ title, when, venue }) => ({
    title: `You have a place on ${title}`,
    text: `A place has come free, so your booking has moved off the waitlist and is confirmed: ${when}, at ${venue}.`,
  })),

  'booking.offered': aboutPlace(isHeld, ({ title, when }, holds) => ({
    title: `A place has come free on ${title}`,
    text: `You are next on the waitlist for ${when}. Pay within ${HOLD_MINUTES} minutes to keep the place.`,
    expiresAt: holds
      .map(({ heldUntil }) => heldUntil)
      .sort()
      .at(-1),
  })),

  'booking.lapsed': aboutSession(({ title, when }) => ({
    title: `Your hold on ${title} has run out`,
    text: `The booking for ${when} was not paid within ${HOLD_MINUTES} minutes, so it is cancelled.`,
  })),

  'booking.made': aboutSession(({ title, when, venue }) => ({
    title: `The club has made you a booking for ${title}`,
    text: `It is on ${when}, at ${venue}. Open it to see who the booking is for, and whether it is confirmed.`,
  })),

  'booking.cancelled': aboutSession(({ title, when }) => ({
    title: `Your booking for ${title} is cancelled`,
    text: `The club has cancelled a booking of yours for ${when}.`,
  })),
};
