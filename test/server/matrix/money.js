import { book, cancelBooking } from '../../support/bookings.js';
import { COMMITTEE, IN_CLUB } from '../../support/matrix.js';
import { addPassType, addPlan, INSTRUCTIONS, pay, purchaseOf, sell, sellPass } from '../../support/money.js';

const paying = { allowed: IN_CLUB, can: 'payment.make' };
const managing = { allowed: COMMITTEE, can: 'payment.manage' };
const selling = { allowed: COMMITTEE, can: 'plan.manage' };

const offerRows = (path, add, terms) => [
  { route: `GET ${path}`, allowed: IN_CLUB, can: 'club.view' },
  { route: `POST ${path}`, ...selling, ask: () => ({ body: { name: 'Spring', price: 500, ...terms } }) },
  {
    route: `PATCH ${path}/:id`,
    ...selling,
    ask: async ({ club }) => ({ path: `${path}/${(await add(club)).id}`, body: { retired: true } }),
  },
];

async function heldPlace(world, who) {
  const session = await world.session({ price: 500 });
  return { ...session, booking: await book(who, session) };
}

const allowDirect = ({ club }) => club.founder.patch('/club', { paymentInstructions: INSTRUCTIONS });

const queried = (path, makeItem) => async (world, who) => ({
  path: `${path}?${new URLSearchParams(purchaseOf(await makeItem(world, who), who))}`,
});

const purchaseRows = (makeItem) => [
  { route: 'GET /payments/checkout', ...paying, ask: queried('/payments/checkout', makeItem) },
  {
    route: 'POST /payments',
    ...paying,
    async ask(world, who) {
      await allowDirect(world);
      return { body: { ...purchaseOf(await makeItem(world, who), who), method: 'direct' } };
    },
  },
  {
    route: 'POST /payments/received',
    ...managing,
    ask: async (world, who) => ({ body: purchaseOf(await makeItem(world, who), who) }),
  },
];

async function unpaid(world, who) {
  await allowDirect(world);
  return pay(who, await addPlan(world.club), 'direct');
}

const anotherFamilys = (world) => unpaid(world, world.club.founder);

const paid = async ({ club }, who) => sell(club, await addPassType(club), who);

async function cancelled(world, who) {
  const session = await heldPlace(world, who);
  const payment = await sell(world.club, session, who);
  await cancelBooking(who, session.booking);
  return payment;
}

const onPayment = (route, access, makePayment) => ({
  route,
  ...access,
  ask: async (world, who) => ({
    path: route.split(' ')[1].replace(':id', (await makePayment(world, who)).id),
  }),
});

async function soldPassType({ club }, who) {
  const passType = await addPassType(club);
  await sell(club, passType, who);
  return passType;
}

// As a filter, another club's id finds nothing.
const filtered = (path, access, refuses) => ({
  route: `GET ${path}`,
  ...access,
  ask: queried(path, soldPassType),
  refuses,
});

export default [
  ...offerRows('/plans', addPlan, { periodMonths: 3 }),
  ...offerRows('/pass-types', addPassType, { uses: 5 }),
  { route: 'GET /memberships', ...paying },
  { route: 'GET /memberships/missing', ...managing },
  { route: 'GET /passes', ...paying },
  {
    route: 'POST /sessions/:id/bookings',
    ...paying,
    ask: async (world, who) => ({
      path: `/sessions/${(await world.session({ price: 500 })).id}/bookings`,
      body: { personRef: who.id, passId: (await sellPass(world.club, who)).id },
    }),
  },

  ...purchaseRows(heldPlace),
  ...purchaseRows(({ club }) => addPlan(club)),
  ...purchaseRows(({ club }) => addPassType(club)),
  { route: 'GET /payments/unpaid', ...paying },
  { route: 'GET /payments/sessions', ...managing },
  filtered('/payments', paying, ({ items }) => items.length === 0),
  filtered('/payments/totals', managing, ({ taken }) => taken === 0),
  filtered('/payments/export', managing, (file) => !file.trim().includes('\n')),

  onPayment('GET /payments/:id', paying, unpaid),
  onPayment('GET /payments/:id', managing, anotherFamilys),
  onPayment('POST /payments/:id/cancel', paying, unpaid),
  onPayment('POST /payments/:id/cancel', managing, anotherFamilys),
  onPayment('POST /payments/:id/record', managing, unpaid),
  onPayment('DELETE /payments/:id/record', managing, paid),
  onPayment('POST /payments/:id/refund', managing, paid),
  onPayment('POST /payments/:id/decline-refund', managing, cancelled),
];
