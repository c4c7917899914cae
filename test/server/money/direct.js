import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, cancelBooking } from '../../support/bookings.js';
import {
  addPaidSession,
  addPlan,
  bookAndPay,
  bookWithPass,
  pay,
  payByCardInstead,
  readPayment,
  record,
  sell,
  sellPass,
  usesLeft,
} from '../../support/money.js';
import { enrol } from '../../support/people.js';
import { assertHas, loggedKinds, owedBy, scene, statusOf } from './steps.js';

export default function direct(server) {
  test('it confirms the booking, carries no fee, and is unpaid until committee records it', async () => {
    const { club, member, session } = await scene(server);
    const { booking, payment } = await bookAndPay(member, session, 'direct');
    server.clock.advance({ hours: 1 });
    await server.sweep();
    assertHas(payment, { status: 'pending', fee: 0 });
    assert.match(payment.reference, /^[A-Z2-9]{8}$/);
    assert.deepEqual([await statusOf(member, booking), await owedBy(member)], ['confirmed', 550]);
    assertHas((await member.list('/payments/unpaid'))[0], { paymentId: payment.id, amount: 550 });
    await assert.rejects(member.post(`/payments/${payment.id}/cancel`), { code: 'still_booked' });

    assert.deepEqual(await record(club, payment), await record(club, payment));
    assert.deepEqual([await owedBy(member), await loggedKinds(club)], [0, ['payment.recorded']]);
  });

  test('a club with no payment instructions does not offer it', async () => {
    const { club, member, session } = await scene(server);
    assert.deepEqual((await club.founder.patch('/club', { paymentInstructions: '' })).paymentMethods, [
      'card',
    ]);
    await assert.rejects(bookAndPay(member, session, 'direct'), { code: 'method_unavailable' });
  });

  test('a membership starts only once recorded, and stops if the record is undone', async () => {
    const { club, member } = await scene(server);
    const payment = await pay(member, await addPlan(club), 'direct');
    const statuses = async () => (await member.list('/memberships')).map(({ status }) => status);
    assert.deepEqual(await statuses(), ['pending_payment']);
    await record(club, payment);
    assert.deepEqual(await statuses(), ['active']);

    assert.deepEqual(await club.founder.delete(`/payments/${payment.id}/record`), payment);
    assert.deepEqual([await statuses(), await owedBy(member)], [['pending_payment', 'cancelled'], 9000]);
  });

  test('cancelling drops the debt, and a transfer that turns up afterwards is refund due', async () => {
    const { club, member, session } = await scene(server);
    const { booking, payment } = await bookAndPay(member, session, 'direct');
    await cancelBooking(member, booking);
    assert.equal(await owedBy(member), 0);
    assertHas(await record(club, payment), { status: 'paid', refundDue: true });
    assert.equal(await statusOf(member, booking), 'cancelled');
  });

  test('chosen on the waitlist, it is owed only from promotion, which confirms the booking', async () => {
    const { club, member, session } = await scene(server);
    await book(club.founder, session);
    const { booking, payment } = await bookAndPay(member, session, 'direct');
    assert.deepEqual([await statusOf(member, booking), await owedBy(member)], ['waitlisted', 0]);
    await assert.rejects(record(club, payment), { code: 'waitlisted' });

    server.clock.advance({ hours: 8 });
    await server.sweep();
    assert.deepEqual([await statusOf(member, booking), await owedBy(member)], ['confirmed', 550]);
  });

  test('money recorded against a payment given up on the waitlist jumps no queue', async () => {
    const { club, member, session } = await scene(server);
    await book(club.founder, session);
    const { booking, payment } = await bookAndPay(member, session, 'direct');
    await member.post(`/payments/${payment.id}/cancel`);
    assert.equal((await record(club, payment)).refundDue, true);
    assert.equal(await statusOf(member, booking), 'waitlisted');
  });

  test('committee records cash for a held place, and a card that then pays too is refund due', async () => {
    const { club, member, session } = await scene(server, { cards: 'pending' });
    const { booking, payment } = await bookAndPay(member, session, 'card');
    assertHas(await sell(club, session, member), { status: 'paid', method: 'direct', userId: member.id });
    server.cards.settle(payment, 'paid');
    assert.equal((await readPayment(member, payment)).refundDue, true);

    await club.founder.post(`/payments/${payment.id}/refund`);
    assert.equal(await statusOf(member, booking), 'confirmed');
  });

  test('someone who leaves no longer owes for a plan that never started', async () => {
    const { club, member } = await scene(server);
    await pay(member, await addPlan(club), 'direct');
    await member.post('/club/leave');
    assert.equal((await club.founder.get('/payments/totals')).unpaid, 0);
  });

  test('undoing the record of someone who has left stops their membership, and leaves no debt', async () => {
    const { club, member } = await scene(server);
    const payment = await sell(club, await addPlan(club), member);
    await member.post('/club/leave');
    await club.founder.delete(`/payments/${payment.id}/record`);
    assertHas(await club.founder.get('/payments/totals'), { taken: 0, unpaid: 0 });
    await enrol(club, 'member', { person: member });
    assert.deepEqual(
      (await member.list('/memberships')).map(({ status }) => status),
      ['cancelled'],
    );
  });

  test('a pass pays for a booking that is owed directly, but not for one that is paid', async () => {
    const { club, member, session } = await scene(server);
    const pass = await sellPass(club, member);
    const { booking } = await bookAndPay(member, session, 'direct');
    assertHas(await bookWithPass(member, session, pass), {
      id: booking.id,
      status: 'confirmed',
      paidWith: 'pass',
    });

    const other = await addPaidSession(club);
    await record(club, (await bookAndPay(member, other, 'direct')).payment);
    await assert.rejects(bookWithPass(member, other, pass), { code: 'already_booked' });
    assert.deepEqual([await owedBy(member), await usesLeft(member, pass)], [0, 1]);
  });

  test('a card can pay for a booking that is owed directly, which stays owed once until it has', async () => {
    const { club, member, session } = await scene(server, { cards: 'pending' });
    const { booking, payment: debt } = await bookAndPay(member, session, 'direct');
    const state = async () => [
      await statusOf(member, booking),
      await owedBy(member),
      (await club.founder.get('/payments/totals')).unpaid,
    ];
    const giveUp = ({ id }) => member.post(`/payments/${id}/cancel`);
    for (const end of [(card) => server.cards.settle(card, 'failed'), giveUp]) {
      const card = await payByCardInstead(member, session);
      assert.deepEqual([card.method, ...(await state())], ['card', 'confirmed', 550, 550]);
      await end(card);
      await server.sweep();
      assert.deepEqual(await readPayment(member, debt), debt);
    }

    server.cards.settle(await payByCardInstead(member, session), 'paid');
    await server.sweep();
    assert.deepEqual(await state(), ['confirmed', 0, 0]);
    assert.equal((await record(club, debt)).refundDue, true);
  });
}
