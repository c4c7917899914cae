import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, cancelBooking, editSession } from '../../support/bookings.js';
import {
  addPlan,
  bookAndPay,
  bookWithPass,
  pay,
  readPayment,
  refund,
  sellPass,
} from '../../support/money.js';
import { assertRefundsMakeOne } from '../../support/moneyRaces.js';
import { assertHas, loggedKinds, scene, statusOf } from './steps.js';

const decline = (club, { id }) => club.founder.post(`/payments/${id}/decline-refund`);
const toRefund = async (club) => (await club.founder.list('/payments?show=toRefund')).map(({ id }) => id);

export default function refunds(server) {
  test('a session that the club cancels is refund due until refunded, and that cannot be declined', async () => {
    const { club, member, session } = await scene(server);
    const { payment } = await bookAndPay(member, session, 'card');
    await editSession(club.founder, session, { status: 'cancelled' });
    assert.equal((await readPayment(member, payment)).refundDue, true);
    await assert.rejects(decline(club, payment), { status: 409 });

    assertHas(await refund(club, payment), { status: 'refunded', refundDue: false });
    assert.deepEqual([server.cards.chargesOf(club)[0].refunded, await toRefund(club)], [true, []]);
  });

  test("a member's own cancellation is listed until committee decides", async () => {
    const { club, member, session } = await scene(server);
    const { booking, payment } = await bookAndPay(member, session, 'card');
    server.clock.advance({ hours: 3 });
    const cancelledAt = server.clock().toISOString();
    await cancelBooking(member, booking);
    assert.ok((await readPayment(member, payment)).droppedAt >= cancelledAt);
    assert.deepEqual(
      [(await readPayment(member, payment)).refundDue, await toRefund(club)],
      [false, [payment.id]],
    );
    assertHas(await decline(club, payment), { status: 'paid', refund: 'declined' });
    assert.deepEqual([await toRefund(club), await loggedKinds(club)], [[], ['refund.declined']]);
  });

  test('a refund cancels the booking and hands on its place', async () => {
    const { club, member, session } = await scene(server);
    const { booking, payment } = await bookAndPay(member, session, 'card');
    const waiting = await book(club.founder, session);
    await refund(club, payment);
    assert.equal(await statusOf(member, booking), 'cancelled');
    assert.equal(await statusOf(club.founder, waiting), 'pending_payment');
    assert.deepEqual(await toRefund(club), []);
  });

  test("refunding an earlier booking leaves the person's new one alone", async () => {
    const { club, member, session } = await scene(server);
    const first = await bookAndPay(member, session, 'card');
    await cancelBooking(member, first.booking);
    const second = await bookAndPay(member, session, 'card');
    await refund(club, first.payment);
    assert.equal(await statusOf(member, second.booking), 'confirmed');
  });

  test('a refund cancels a membership or a pass, and no use comes back to a cancelled pass', async () => {
    const { club, member, session } = await scene(server);
    await refund(club, await pay(member, await addPlan(club), 'card'));
    assert.equal((await member.list('/memberships'))[0].status, 'cancelled');

    const pass = await sellPass(club, member);
    const booking = await bookWithPass(member, session, pass);
    await refund(club, { id: pass.paymentId });
    await cancelBooking(member, booking);
    assertHas((await member.list('/passes'))[0], { status: 'cancelled', usesLeft: 0 });
  });

  test('what was never paid cannot be refunded', async () => {
    const { club, member } = await scene(server);
    await assert.rejects(refund(club, await pay(member, await addPlan(club), 'direct')), {
      code: 'not_paid',
    });
  });

  test('two refunds at once make one', async () => {
    const { club, member } = await scene(server);
    await assertRefundsMakeOne(club, member, [club.founder, club.founder]);
  });
}
