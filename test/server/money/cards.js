import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, cancelBooking, editSession } from '../../support/bookings.js';
import { addPlan, bookAndPay, pay, purchaseOf, readPayment, record } from '../../support/money.js';
import { assertHas, owedBy, scene, statusOf } from './steps.js';

export default function cards(server) {
  test('the member pays the price they booked at, whatever they send, and the club bears the flat fee', async () => {
    const { club, member, session } = await scene(server);
    const booking = await book(member, session);
    assert.equal(await owedBy(member), 550);
    await editSession(club.founder, session, { price: 900 });
    const payment = await member.post('/payments', {
      ...purchaseOf(session, member),
      method: 'card',
      amount: 1,
      fee: 0,
    });

    assertHas(payment, {
      status: 'paid',
      amount: 550,
      fee: 35,
      userId: member.id,
      refundDue: false,
      checkoutUrl: null,
    });
    assertHas(server.cards.chargesOf(club)[0], {
      id: payment.id,
      amount: 550,
      fee: 35,
      currency: 'GBP',
      returnUrl: `${server.url}/c/${club.id}/payments/${payment.id}`,
    });
    assert.equal(await statusOf(member, booking), 'confirmed');
    assert.equal(await owedBy(member), 0);
  });

  test('many taps on Pay, at once or afterwards, make one charge and one receipt', async () => {
    const { club, member, session } = await scene(server);
    await book(member, session);
    const tap = () => pay(member, session, 'card');
    const payments = [...(await Promise.all([tap(), tap(), tap()])), await tap()];
    await server.sweep();

    assert.equal(new Set(payments.map(({ id }) => id)).size, 1);
    assert.equal(server.cards.chargesOf(club).length, 1);
    const receipts = server.mailbox.all.filter(({ text }) => text.includes(payments[0].reference));
    assert.deepEqual(
      receipts.map(({ recipients }) => recipients),
      [[member.email]],
    );
    assert.match(receipts[0].text, /Item: Skills camp.*Amount: £5\.50/s);
  });

  test('a retried request for a plan does not buy a second year', async () => {
    const { club, member } = await scene(server);
    const body = { ...purchaseOf(await addPlan(club), member), method: 'card' };
    const send = () => member.post('/payments', body, { 'Idempotency-Key': 'one' });
    assert.deepEqual(await send(), await send());
    assert.equal((await member.list('/memberships')).length, 1);
  });

  test('a failed payment leaves the booking held, and a retry is a new payment', async () => {
    const { club, member, session } = await scene(server, { cards: 'failed' });
    const { booking, payment } = await bookAndPay(member, session, 'card');
    assert.deepEqual([payment.status, await statusOf(member, booking)], ['failed', 'pending_payment']);

    server.cards.behave(club, 'paid');
    assert.notEqual((await pay(member, session, 'card')).id, payment.id);
    assert.equal(await statusOf(member, booking), 'confirmed');
  });

  test('a pending payment stays the one open payment, and the sweep settles it with the app closed', async () => {
    const { club, member, session } = await scene(server, { cards: 'pending' });
    const { booking, payment } = await bookAndPay(member, session, 'card');
    assert.match(payment.checkoutUrl, /^http:.*checkout/);
    assert.deepEqual(await pay(member, session, 'direct'), payment);
    await assert.rejects(record(club, payment), { code: 'not_direct' });

    server.cards.settle(payment, 'paid');
    await server.sweep();
    assert.equal(await statusOf(member, booking), 'confirmed');
  });

  async function payLate(meanwhile) {
    const made = await scene(server, { cards: 'pending' });
    const { booking, payment } = await bookAndPay(made.member, made.session, 'card');
    await meanwhile({ ...made, booking, payment });
    server.cards.settle(payment, 'paid');
    const { status, refundDue } = await readPayment(made.member, payment);
    assert.equal(status, 'paid');
    return { ...made, outcome: [await statusOf(made.member, booking), refundDue] };
  }

  test('money that comes after the hold ran out confirms the booking if the place is free', async () => {
    const { outcome } = await payLate(() => server.clock.advance({ minutes: 16 }));
    assert.deepEqual(outcome, ['confirmed', false]);
  });

  test('P2: if someone else has taken the place, nothing is overbooked and a refund is due', async () => {
    const { club, session, outcome } = await payLate((made) => {
      server.clock.advance({ minutes: 16 });
      return book(made.club.founder, made.session);
    });
    assert.deepEqual(outcome, ['cancelled', true]);
    assert.equal((await club.founder.list(`/sessions/${session.id}/bookings`)).length, 1);
  });

  test('late money is due back if the booking was cancelled, the session has started or the payer has rebooked', async () => {
    const rebook = ({ member, session }) => {
      server.clock.advance({ minutes: 16 });
      return book(member, session);
    };
    const cancel = ({ member, booking }) => cancelBooking(member, booking);
    for (const meanwhile of [cancel, rebook, () => server.clock.advance({ days: 3 })]) {
      assert.deepEqual((await payLate(meanwhile)).outcome, ['cancelled', true]);
    }
  });

  test('a card given up for a direct payment, which then goes through, settles the debt', async () => {
    const { member, outcome } = await payLate(async (made) => {
      await made.member.post(`/payments/${made.payment.id}/cancel`);
      assertHas(await pay(made.member, made.session, 'direct'), { method: 'direct', status: 'pending' });
    });
    assert.deepEqual([...outcome, await owedBy(member)], ['confirmed', false, 0]);
  });

  test('no card is charged without a place, or for another family', async () => {
    const { club, member, session } = await scene(server);
    await assert.rejects(pay(member, session, 'card'), { code: 'not_booked' });
    await book(member, session);
    await assert.rejects(pay(club.founder, session, 'card', member), { status: 403 });
    await assert.rejects(bookAndPay(club.founder, session, 'card'), { code: 'waitlisted' });
    server.clock.advance({ minutes: 16 });
    await assert.rejects(pay(member, session, 'card'), /hold on this place has run out/);
    assert.deepEqual(server.cards.chargesOf(club), []);
  });
}
