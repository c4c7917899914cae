import { formatWhen } from '#rules/dates.js';
import { hasEnded, HOLD_MINUTES } from '#rules/places.js';
import { findSession } from '../repositories/sessions.js';

/** A notice about a session as it now stands. `words` gets the session with its `when`, and the notice's data. */
const aboutSession = (words, { cancelled = false } = {}) => ({
  topic: 'changes',
  async word(call, data) {
    const session = await findSession(call, data.sessionId);
    if (hasEnded(session, call.now) || (session.status === 'cancelled') !== cancelled) return null;
    const when = formatWhen(session.startsAt, session.endsAt, call.club.timeZone);
    return {
      path: `/c/${call.clubId}/sessions/${session.id}`,
      button: `See the ${session.kind}`,
      ...words({ ...session, when }, data),
    };
  },
});

export default {
  'session.changed': aboutSession(({ title, when, venue }) => ({
    title: `${title} has changed`,
    text: `It is now on ${when}, at ${venue}.`,
  })),

  'session.cancelled': aboutSession(
    ({ title, when }, { later }) => ({
      title: `${title} is cancelled`,
      text: later
        ? `${later + 1} weeks of ${title}, from ${when}, will not go ahead. Their bookings are cancelled.`
        : `${title} on ${when} will not go ahead. Its bookings are cancelled.`,
    }),
    { cancelled: true },
  ),

  'booking.promoted': aboutSession(({ title, when, venue }) => ({
    title: `You have a place on ${title}`,
    text: `A place has come free, so your booking has moved off the waitlist and is confirmed: ${when}, at ${venue}.`,
  })),

  'booking.offered': aboutSession(({ title, when }) => ({
    title: `A place has come free on ${title}`,
    text: `You are next on the waitlist for ${when}. Pay within ${HOLD_MINUTES} minutes to keep the place.`,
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
