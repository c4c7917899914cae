import { HOLD_MINUTES } from '#rules/places.js';

function ofBooking({ status, paidWith, cancelReason }) {
  if (status === 'confirmed') {
    return {
      tone: 'good',
      title: 'Booking confirmed',
      message: paidWith === 'pass' && 'One use of the pass has paid for it.',
    };
  }
  if (cancelReason === 'hold_lapsed') {
    return {
      tone: 'bad',
      title: 'The hold has run out',
      message: `A place is held for ${HOLD_MINUTES} minutes, so this booking is cancelled. You can book again.`,
    };
  }
  return status === 'cancelled' ? { tone: 'bad', title: 'This booking is cancelled' } : null;
}

/** Why Checkout has nothing to pay, as a Banner's props, or else null. */
export function closingOf({ booking, retired }, ways) {
  const ended = booking && ofBooking(booking);
  if (ended) return ended;
  if (retired)
    return { tone: 'waiting', title: 'This is no longer on sale', message: 'See Membership for what is.' };
  if (ways.length > 0) return null;
  if (booking?.status === 'waitlisted') {
    return {
      title: "You're on the waitlist",
      message: `If a place comes free, we'll tell you, and hold it for ${HOLD_MINUTES} minutes while you pay.`,
    };
  }
  return {
    tone: 'waiting',
    title: "This club can't take payments yet",
    message: 'Nothing has been paid. Ask the committee to add payment instructions, then try again.',
  };
}
