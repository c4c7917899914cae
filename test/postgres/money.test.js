import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addToSums } from '../../server/src/repositories/paymentSums.js';
import { inClub } from '../../server/src/repositories/walls.js';
import { assertBooksBalance, makeMove, movesOf, openBooks } from '../server/money/randomBooks.js';
import { scene } from '../server/money/steps.js';
import { book, cancelBooking } from '../support/bookings.js';
import { addPlan, bookAndPay, pay, readPayment, refund } from '../support/money.js';
import { assertLastUseBuysOne, assertRefundsMakeOne } from '../support/moneyRaces.js';
import { signUp } from '../support/people.js';
import { startServerWithStandIns } from '../support/standIns.js';
import { startSecondProcess } from './secondProcess.js';

const server = await startServerWithStandIns({ env: { PLATFORM_FEE_FLAT: '35' } });
const second = await startSecondProcess(server);

const onBoth = (person) => Array.from({ length: 8 }, (_, index) => (index % 2 ? person.via(second) : person));

test('taps on Pay through two processes make one charge, and polls through both start one membership', async () => {
  const { club, member, session } = await scene(server, { cards: 'pending' });
  await book(member, session);
  for (const item of [session, await addPlan(club)]) {
    const [payment] = await Promise.all(onBoth(member).map((device) => pay(device, item, 'card')));
    server.cards.settle(payment, 'paid');
    await Promise.all(onBoth(member).map((device) => readPayment(device, payment)));
  }
  assert.equal(server.cards.chargesOf(club).length, 2);
  assert.deepEqual(
    (await member.list('/payments')).map(({ status, refundDue }) => [status, refundDue]),
    [
      ['paid', false],
      ['paid', false],
    ],
  );
  assert.equal((await member.list('/memberships')).length, 1);
});

test('the last use of a pass, spent through two processes at once, buys one place', async () => {
  const { club, member } = await scene(server);
  await assertLastUseBuysOne(club, onBoth(member));
});

test('refunds through two processes at once make one', async () => {
  const { club, member } = await scene(server);
  await assertRefundsMakeOne(club, member, onBoth(club.founder));
});

test('plans that are paid for at once follow one another', async () => {
  const { club, member } = await scene(server);
  await Promise.all(onBoth(member).map(async (device) => pay(device, await addPlan(club), 'card')));
  assert.equal(new Set((await member.list('/memberships')).map(({ startsOn }) => startsOn)).size, 8);
});

test('money that arrives as its booking is cancelled ends up on the list of refunds', async () => {
  const { club, member, session } = await scene(server, { cards: 'pending' });
  for (let round = 0; round < 8; round += 1) {
    const { booking, payment } = await bookAndPay(member, session, 'card');
    server.cards.settle(payment, 'paid');
    await Promise.all([readPayment(member, payment), cancelBooking(member.via(second), booking)]);
  }
  assert.equal((await club.founder.get('/payments/totals')).toRefund, 8 * 550);
});

test('the totals are exact while payments are refunded and added up at once', async () => {
  const { club, member } = await scene(server);
  const payments = await Promise.all(
    onBoth(member).map(async (device) => pay(device, await addPlan(club), 'card')),
  );
  const everything = { before: server.clock.after({ hours: 1 }), limit: 100 };
  const addUp = () =>
    server.transaction((call) => inClub(call, club.id, (inside) => addToSums(inside, everything)));
  await Promise.all(
    payments.map(async (payment) => {
      await Promise.all([addUp(), refund(club, payment)]);
      const [{ taken }] = await Promise.all([club.founder.get('/payments/totals'), addUp()]);
      assert.equal(taken, 8 * 9000);
    }),
  );
  assert.equal((await club.founder.get('/payments/totals')).refunds, 8 * 9000);
});

test('the books balance after random moves that are made eight at a time', async () => {
  const people = await Promise.all([signUp(server), signUp(server), signUp(server)]);
  const balances = fc.asyncProperty(movesOf(64, { except: 'wait' }), async (moves) => {
    const world = await openBooks(server, people);
    const worlds = [world, { ...world, members: world.members.map((member) => member.via(second)) }];
    for (let from = 0; from < moves.length; from += 8) {
      await Promise.all(moves.slice(from, from + 8).map((move, index) => makeMove(worlds[index % 2], move)));
    }
    await assertBooksBalance(world);
  });
  await fc.assert(balances, { seed: 5, numRuns: 8, endOnFailure: true });
});
