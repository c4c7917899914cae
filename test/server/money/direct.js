import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, cancelBooking } from '../../support/bookings.js';
import { addPlan, bookAndPay, pay, readPayment, record, sell } from '../../support/money.js';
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
}
