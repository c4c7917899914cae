import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parsePrice } from '#rules/money.js';
import { standingOf } from '#rules/payments.js';
import { book, cancelBooking } from '../../support/bookings.js';
import {
  addPaidSession,
  addPassType,
  addPlan,
  bookWithPass,
  pay,
  payByCardInstead,
  sell,
  startPayingClub,
} from '../../support/money.js';
import { createAccount, enrol } from '../../support/people.js';
import { assertHas, exported } from './steps.js';

const sum = (rows, amountOf = ({ amount }) => amount) =>
  rows.reduce((total, row) => total + amountOf(row), 0);

const paying =
  (method) =>
  async ({ member, items, pick }) => {
    const item = pick(items);
    if (item.startsAt) await book(member, item).catch(ignoreRefusal);
    await pay(member, item, method);
  };

const onPayment =
  (method, step) =>
  async ({ club, pick }) => {
    const payment = pick(await club.founder.list('/payments'));
    if (payment) await club.founder[method](`/payments/${payment.id}/${step}`);
  };

const providerSays =
  (status) =>
  async ({ club, pick }) => {
    const { cards } = club.founder.server;
    const charge = pick(cards.chargesOf(club).filter((each) => each.status === 'pending'));
    if (!charge) return;
    cards.settle(charge, status);
    await club.founder.get(`/payments/${charge.id}`);
  };

const MOVES = {
  payByCard: paying('card'),
  payDirectly: paying('direct'),
  switchToCard: ({ member, sessions, pick }) => payByCardInstead(member, pick(sessions)),
  cardPays: providerSays('paid'),
  cardFails: providerSays('failed'),
  record: onPayment('post', 'record'),
  undoRecord: onPayment('delete', 'record'),
  refund: onPayment('post', 'refund'),
  decline: onPayment('post', 'decline-refund'),
  giveUp: onPayment('post', 'cancel'),
  takeCash: ({ club, member, items, pick }) => sell(club, pick(items), member),
  wait: ({ club }) => club.founder.server.clock.advance({ minutes: 16 }),
  async usePass({ member, sessions, pick }) {
    await bookWithPass(member, pick(sessions), pick(await member.list('/passes')));
  },
  async cancel({ member, pick }) {
    const booking = pick(await member.list('/bookings?upcoming=true'));
    if (booking) await cancelBooking(member, booking);
  },
};

function ignoreRefusal(error) {
  if (error.status !== 409) throw error;
}

export const movesOf = (length, { except } = {}) =>
  fc.array(
    fc.tuple(
      fc.constantFrom(...Object.keys(MOVES).filter((name) => name !== except)),
      fc.nat(2),
      fc.nat(999),
    ),
    {
      minLength: length,
      maxLength: length,
    },
  );

export async function openBooks(server, people) {
  const club = await startPayingClub(server);
  const members = await Promise.all(people.map((person) => enrol(club, 'member', { person })));
  const sessions = [
    await addPaidSession(club, { capacity: 1 }),
    await addPaidSession(club, { capacity: 2, price: 1999 }),
  ];
  const passType = await addPassType(club, { uses: 1 });
  for (const member of members) await sell(club, passType, member);
  return { club, members, sessions, items: [...sessions, ...sessions, passType, await addPlan(club)] };
}

/** Makes a move. A rule may refuse it, but nothing else may go wrong. */
export async function makeMove(world, [name, who, choice]) {
  const pick = (list) => list[choice % list.length];
  await Promise.resolve(MOVES[name]({ ...world, member: world.members[who], pick })).catch(ignoreRefusal);
}

async function assertTotalsAddUp(club, payments) {
  const taken = payments.filter(({ status }) => ['paid', 'refunded'].includes(status));
  const refunded = payments.filter(({ status }) => status === 'refunded');
  const byCard = (some) => some.filter(({ method }) => method === 'card');
  const figures = { taken: sum(taken), fees: 35 * byCard(taken).length, refunds: sum(refunded) };
  assertHas(await club.founder.get('/payments/totals'), {
    ...figures,
    net: figures.taken - figures.fees - figures.refunds,
    unpaid: sum(payments.filter((payment) => ['pending', 'unpaid'].includes(standingOf(payment)))),
  });

  const rows = await exported(club);
  const column = (heading) => sum(rows, (row) => parsePrice(row[heading], 'GBP').amount);
  assert.deepEqual(['Taken', 'Fee', 'Refunded'].map(column), Object.values(figures));

  const charges = club.founder.server.cards.chargesOf(club);
  assert.equal(sum(charges.filter(({ status }) => status === 'paid')), sum(byCard(taken)));
  assert.equal(sum(charges.filter((charge) => charge.refunded)), sum(byCard(refunded)));
}

/** Each thing held is paid or owed for exactly once, and money that buys nothing is marked for a refund. */
async function assertMoneyMatchesGoods({ members, sessions }, payments) {
  const everyones = async (path) => (await Promise.all(members.map((member) => member.list(path)))).flat();
  const [bookings, memberships, passes] = await Promise.all(
    ['/bookings', '/memberships', '/passes'].map(everyones),
  );
  const sorted = (rows, field) => rows.map((row) => row[field]).sort();
  const standing = (...names) => payments.filter((payment) => names.includes(standingOf(payment)));
  const confirmed = bookings.filter(({ status }) => status === 'confirmed');
  const cardsForDebts = standing('pending').filter(({ bookingId }) =>
    confirmed.some(({ id }) => id === bookingId),
  );

  assert.deepEqual(
    sorted(
      [...standing('paid', 'unpaid'), ...cardsForDebts].filter(({ bookingId }) => bookingId),
      'bookingId',
    ),
    sorted(
      confirmed.filter(({ paidWith }) => paidWith === 'payment'),
      'id',
    ),
  );
  assert.deepEqual(
    sorted(
      standing('paid').filter(({ bookingId }) => !bookingId),
      'id',
    ),
    sorted(
      [...memberships, ...passes].filter(({ status }) => ['active', 'used_up'].includes(status)),
      'paymentId',
    ),
  );
  for (const { id, capacity } of sessions) {
    const placed = bookings.filter(
      ({ sessionId, status }) => sessionId === id && /confirmed|pending/.test(status),
    );
    assert.ok(placed.length <= capacity);
  }
}

export async function assertBooksBalance(world) {
  const payments = await world.club.founder.list('/payments');
  await assertTotalsAddUp(world.club, payments);
  await assertMoneyMatchesGoods(world, payments);
  return payments;
}

export default function randomBooks(server) {
  test("the totals equal the sum of the payments, the export's columns and the provider's charges", async () => {
    const people = await Promise.all([createAccount(server), createAccount(server), createAccount(server)]);
    const reached = new Set();
    const balances = fc.asyncProperty(movesOf(40), async (moves) => {
      const world = await openBooks(server, people);
      for (const half of [moves.slice(0, 20), moves.slice(20)]) {
        for (const move of half) await makeMove(world, move);
        await server.sweep();
      }
      for (const payment of await assertBooksBalance(world)) reached.add(standingOf(payment));
    });
    await fc.assert(balances, { seed: 5, numRuns: 10, endOnFailure: true });
    const missed = ['paid', 'unpaid', 'failed', 'cancelled', 'due', 'refunded'].filter(
      (each) => !reached.has(each),
    );
    assert.deepEqual(missed, []);
  });
}
