import { book, editSession } from '../support/bookings.js';
import {
  addPaidSession,
  addPassType,
  addPlan,
  bookAndPay,
  pay,
  record,
  sell,
  sellPass,
  startPayingClub,
} from '../support/money.js';
import { enrol, memberRow } from '../support/people.js';

const LONG =
  'The Honourable Company of Gentlefolk and Players of Little Marden, Greater Marden and the Surrounding Parishes, Founded';

const inClub =
  (key, path) =>
  ({ clubs }) =>
    `/c/${clubs[key].id}/${path}`;
const inOwnClub =
  (path) =>
  ({ club }) =>
    `/c/${club.id}/${path}`;

async function newClub({ server }, details) {
  const club = await startPayingClub(server, details);
  return { club, treasurer: club.founder, member: await enrol(club, 'member', { name: 'Jo Marsh' }) };
}

async function heldPlace(samples, { full } = {}) {
  const made = await newClub(samples);
  const session = await addPaidSession(made.club, { capacity: 1 });
  await sellPass(made.club, made.member);
  if (full) await book(made.treasurer, session);
  await book(made.member, session);
  return { ...made, session };
}

async function longNames({ server }) {
  const club = await startPayingClub(server, { currency: 'KWD' });
  const member = await enrol(club, 'member', { name: LONG });
  await sell(club, await addPlan(club, { name: LONG, price: 99_999_125 }), member);
  await sellPass(club, member, { name: LONG, uses: 500 });
  await pay(member, await addPassType(club, { name: LONG, price: 1250 }), 'direct');
  return { club, member, treasurer: club.founder };
}

async function cancelledSession(samples) {
  const made = await newClub(samples);
  const session = await addPaidSession(made.club);
  for (const person of [made.member, made.treasurer]) {
    await record(made.club, (await bookAndPay(person, session, 'direct')).payment);
  }
  await editSession(made.treasurer, session, { status: 'cancelled' });
  return made;
}

const checkout = (name, setUp, shows) => ({
  name: `checkout ${name}`,
  route: 'Checkout',
  setUp,
  who: 'member',
  at: ({ club, session, member }) => `/c/${club.id}/checkout/session/${session.id}/${member.id}`,
  shows,
});

const addressOf = ({ clubId, id }) => `/c/${clubId}/payments/${id}`;

const cardPayment = (status) => ({
  name: `payment ${status}`,
  route: 'Payment',
  async setUp(samples) {
    const made = await heldPlace(samples);
    samples.server.cards.behave(made.club, status);
    return { ...made, payment: await pay(made.member, made.session, 'card') };
  },
  who: 'member',
  at: ({ payment }) => addressOf(payment),
  shows: `Payment ${status}`,
});

const samplePayment = (name, who, pick, shows) => ({
  name: `payment ${name}`,
  route: 'Payment',
  who,
  at: ({ payments }) => addressOf(pick(payments)),
  shows,
});

const ledger = (name, shows, ...presses) => ({
  name: `who has paid ${name}`.trim(),
  route: 'WhoHasPaid',
  who: 'sam',
  at: inClub('football', 'who-has-paid'),
  async steps({ press }) {
    for (const control of presses) await press(control);
  },
  shows,
});

const membership = { route: 'Membership', at: inOwnClub('membership') };
const plans = { route: 'PlansAndPasses', who: 'sam', at: inClub('football', 'plans') };

export default [
  {
    name: 'membership',
    ...membership,
    who: 'priya',
    at: inClub('football', 'membership'),
    shows: '3 uses left',
  },
  {
    name: 'membership renewing',
    ...membership,
    who: 'tom',
    at: inClub('choir', 'membership'),
    steps: ({ press }) => press('Renew'),
    shows: 'Same as before',
  },
  {
    name: 'membership empty',
    ...membership,
    setUp: newClub,
    who: 'treasurer',
    shows: 'No plans or passes yet',
  },
  { name: 'membership long names', ...membership, setUp: longNames, who: 'member', shows: '500 uses left' },
  {
    name: 'your payments',
    route: 'YourPayments',
    who: 'siobhan',
    at: inClub('football', 'payments'),
    shows: 'Holiday skills camp',
  },

  checkout('session', heldPlace, 'Place held for'),
  checkout('waitlist', (samples) => heldPlace(samples, { full: true }), 'even at night'),
  {
    name: 'checkout plan',
    route: 'Checkout',
    who: 'priya',
    at: ({ offers: { season }, children }) =>
      `/c/${season.clubId}/checkout/membership/${season.id}/${children.anaya.id}`,
    shows: 'Pay £120.00',
  },

  samplePayment('paid', 'siobhan', ({ camp }) => camp.niamh, 'The booking is confirmed'),
  cardPayment('pending'),
  cardPayment('failed'),
  samplePayment('unpaid', 'rachel', ({ season }) => season.noah, 'Give this reference'),
  samplePayment('owed for a session', 'priya', ({ camp }) => camp.anaya, 'Use a pass instead'),
  samplePayment('to decide', 'sam', ({ camp }) => camp.elif, /cancelled \d+ days before the start/),

  ledger('', 'Refund due'),
  ledger('unpaid', 'payments to come in', 'Unpaid · 2'),
  {
    ...ledger('refunding all', 'you pay that back yourself', 'Refund the 2 that are due'),
    setUp: cancelledSession,
    who: 'treasurer',
    at: inOwnClub('who-has-paid?show=toRefund'),
  },
  {
    ...ledger('for one person', 'Net', 'Payments'),
    setUp: async ({ clubs, children }) => ({ row: await memberRow(clubs.football, children.anaya) }),
    at: ({ clubs, row }) => `/c/${clubs.football.id}/people/${row.id}`,
  },
  ledger('no membership', 'Month by month ended', 'No membership'),
  ledger('choosing an item', 'All memberships', 'Everything'),
  ledger('choosing dates', 'Last month', 'All time'),
  ledger('recording', '3 uses', 'Record a payment', 'Dan Whitlock'),
  { ...ledger('empty', 'No payments yet'), setUp: newClub, who: 'treasurer', at: inOwnClub('who-has-paid') },
  {
    ...ledger('long names', '100,000.025'),
    setUp: longNames,
    who: 'treasurer',
    at: inOwnClub('who-has-paid'),
  },

  { name: 'plans and passes', ...plans, shows: 'Three camp days' },
  { name: 'editing a plan', ...plans, steps: ({ press }) => press('Full season'), shows: 'Retire this plan' },
  {
    name: 'new pass with errors',
    ...plans,
    async steps({ press }) {
      await press('Add a pass');
      await press('Save');
    },
    shows: 'Enter a name',
  },
  { name: 'on home', route: 'Home', who: 'priya', at: inClub('football', ''), shows: 'membership ends' },
  {
    name: 'on a session',
    route: 'SessionDetail',
    setUp: heldPlace,
    who: 'member',
    at: ({ club, session }) => `/c/${club.id}/sessions/${session.id}`,
    shows: 'Pay £5.50',
  },
];
