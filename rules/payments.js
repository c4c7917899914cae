// The words for a payment, which the app, a receipt and the export share.
import { formatInstant } from './dates.js';

export const ITEM_NAMES = { session: 'Session', membership: 'Membership', pass: 'Pass' };

export const METHOD_NAMES = { card: 'Card', direct: 'Cash or transfer' };

export const STANDING_NAMES = {
  paid: 'Paid',
  pending: 'Pending',
  failed: 'Failed',
  unpaid: 'Unpaid',
  waitlisted: 'On the waitlist',
  cancelled: 'Cancelled',
  due: 'Refund due',
  undecided: 'Refund to decide',
  declined: 'Refund declined',
  refunding: 'Refund on its way',
  refunded: 'Refunded',
};

/** How a payment stands, as one of the names above. */
export function standingOf({ status, method, dropped, refund, refunding }) {
  if (status === 'refunded') return status;
  if (status === 'paid') return refunding ? 'refunding' : (refund ?? status);
  if (dropped) return 'cancelled';
  if (status === 'failed') return status;
  if (method === 'card') return 'pending';
  return status === 'created' ? 'waitlisted' : 'unpaid';
}

/** An item's name, with its start if it is a session, as the weeks of a repeat share a name. */
export const itemLine = ({ itemName, startsAt }, timeZone) =>
  startsAt ? `${itemName}, ${formatInstant(startsAt, timeZone)}` : itemName;
