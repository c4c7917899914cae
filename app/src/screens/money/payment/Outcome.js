import { STANDING_NAMES, standingOf } from '#rules/payments.js';
import { Banner } from '../../../components/Banner';
import { counted } from '../../../utils/words';
import { STANDING_LOOKS } from '../standingLooks';

const BOUGHT = {
  session: 'The booking is confirmed.',
  membership: 'The membership is active.',
  pass: 'The pass is ready to use.',
};

const HOUR_MS = 3_600_000;

/** A refund policy usually turns on this, and speaks in hours up to 72. */
function noticeGiven({ startsAt, droppedAt }) {
  const hours = Math.floor((Date.parse(startsAt) - Date.parse(droppedAt)) / HOUR_MS);
  if (hours < 1) return "with less than an hour's notice";
  return `${hours > 72 ? counted(Math.floor(hours / 24), 'day') : counted(hours, 'hour')} before the start`;
}

const MESSAGES = {
  paid: ({ itemType }) => BOUGHT[itemType],
  pending: ({ checkoutUrl }) =>
    checkoutUrl
      ? "The payment isn't finished on the card provider's page. The result shows here once it is."
      : "We're waiting for the card provider. The result shows here, and the card is never charged twice.",
  failed: () => 'No money was taken.',
  unpaid: ({ itemType }) =>
    itemType === 'session'
      ? 'The booking is confirmed. It shows as paid once the club records the money.'
      : `The ${itemType} starts once the club records the money.`,
  waitlisted: () =>
    'Nothing is owed yet. If a place comes free, the booking is confirmed and this falls due.',
  cancelled: () => 'Nothing is owed.',
  due: ({ dropped }) =>
    dropped
      ? 'What this was for is cancelled, or was paid for in another way. The club owes the money back.'
      : "The card provider didn't make the refund, so the committee must try again.",
  undecided: (payment) =>
    `The booking was cancelled ${noticeGiven(payment)}. The committee decides on a refund, by the club's policy.`,
  declined: () => 'The booking was cancelled, and the committee has decided not to refund it.',
  refunding: () => "We've asked the card provider for the refund, and will go on asking until it answers.",
  refunded: ({ method }) =>
    method === 'card'
      ? 'The money has gone back to the card. It can take a few days to show.'
      : 'The club pays this back directly.',
};

const TITLES = { ...STANDING_NAMES, pending: 'Payment pending', failed: 'Payment failed' };

/** How a payment stands, and what that means. */
export function Outcome({ payment }) {
  const standing = standingOf(payment);
  const { tone, icon } = STANDING_LOOKS[standing];
  const title = payment.amount === 0 ? 'Nothing to pay' : TITLES[standing];
  return <Banner tone={tone} icon={icon} title={title} message={MESSAGES[standing](payment)} />;
}
