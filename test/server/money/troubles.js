import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book } from '../../support/bookings.js';
import { eventually } from '../../support/eventually.js';
import { addPlan, bookAndPay, pay, purchaseOf, readPayment, refund } from '../../support/money.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { assertHas, scene, statusOf } from './steps.js';

export default function troubles(server) {
  const { cards } = server;
  const untilCharged = (club, fields) => eventually(() => assertHas(cards.chargesOf(club)[0], fields));

  test('an adapter that throws leaves the payment pending, and the sweep finishes it once the provider is back', async () => {
    const { club, member, session } = await scene(server, { cards: 'down' });
    const { booking, payment } = await bookAndPay(member, session, 'card');
    assertHas(payment, { status: 'pending', providerRef: null });
    assert.equal(await statusOf(member, booking), 'pending_payment');

    cards.behave(club, 'paid');
    await server.sweep();
    assert.deepEqual(
      cards.chargesOf(club).map(({ id }) => id),
      [payment.id],
    );
    assert.equal(await statusOf(member, booking), 'confirmed');
  });

  test('a refund that the adapter refuses changes nothing', async () => {
    const { club, member } = await scene(server);
    const payment = await pay(member, await addPlan(club), 'card');
    cards.behave(club, 'down');
    await assert.rejects(refund(club, payment), { code: 'refund_failed' });
    assertHas(await readPayment(member, payment), { status: 'paid', refunding: false });
    assert.equal((await member.list('/memberships'))[0].status, 'active');
  });

  test("killed between the provider's work and our record, the server loses neither a payment nor a refund", async () => {
    const [paying, refunding] = [await scene(server, { cards: 'silent' }), await scene(server)];
    const booking = await book(paying.member, paying.session);
    const paid = await pay(refunding.member, await addPlan(refunding.club), 'card');
    cards.behave(refunding.club, 'silent');

    async function meanwhile() {
      const doomed = await startServerProcess(server.env);
      const calls = Promise.allSettled([
        pay(paying.member.via(doomed), paying.session, 'card'),
        refunding.club.founder.via(doomed).post(`/payments/${paid.id}/refund`),
      ]);
      await Promise.all([
        untilCharged(paying.club, { status: 'paid' }),
        untilCharged(refunding.club, { refunded: true }),
      ]);
      await doomed.kill();
      assert.deepEqual(
        (await calls).map(({ status }) => status),
        ['rejected', 'rejected'],
      );
      for (const { club } of [paying, refunding]) cards.behave(club, 'paid');
    }
    await server.restart({ meanwhile });
    await server.sweep();

    assert.equal(await statusOf(paying.member, booking), 'confirmed');
    assert.equal((await pay(paying.member, paying.session, 'card')).status, 'paid');
    assert.equal(cards.chargesOf(paying.club).length, 1);
    assert.equal((await readPayment(refunding.member, paid)).status, 'refunded');
  });

  test('while the adapter hangs, others book the same session, and the payer is then told it is pending', async () => {
    await server.restart({ env: { PAYMENT_WAIT_SECONDS: '3' } });
    const { club, member, session } = await scene(server, { cards: 'silent' });
    const booking = await book(member, session);
    const paying = pay(member, session, 'card');
    await untilCharged(club, { status: 'paid' });
    cards.behave(club, 'paid');
    assert.equal((await Promise.race([paying, book(club.founder, session)])).status, 'waitlisted');

    assert.equal((await paying).status, 'pending');
    assert.equal((await readPayment(member, await paying)).status, 'paid');
    assert.deepEqual([await statusOf(member, booking), cards.chargesOf(club).length], ['confirmed', 1]);
  });

  test('shutdown waits for a payment request whose client has disconnected', async () => {
    await server.restart({ env: { PAYMENT_WAIT_SECONDS: '1' } });
    const { club, member } = await scene(server, { cards: 'silent' });
    const abortController = new AbortController();
    const request = fetch(`${server.url}/payments`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${member.token}`,
        'X-Club-Id': club.id,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ ...purchaseOf(await addPlan(club), member), method: 'card' }),
      signal: abortController.signal,
    });
    const requestSettled = Promise.allSettled([request]);
    await untilCharged(club, { status: 'paid' });
    abortController.abort();
    await requestSettled;
    cards.behave(club, 'down');

    await server.restart();

    assert.deepEqual(await server.sql`select status from payments where club_id = ${club.id}`, [
      { status: 'pending' },
    ]);
  });

  test('with neither an adapter nor instructions, nothing pretends to be paid', async () => {
    await server.restart({ env: { PAYMENT_ADAPTER: '' } });
    const { club, member, session } = await scene(server);
    assert.deepEqual((await club.founder.patch('/club', { paymentInstructions: '' })).paymentMethods, []);
    const booking = await book(member, session);
    for (const method of ['card', 'direct'])
      await assert.rejects(pay(member, session, method), { code: 'method_unavailable' });
    assert.deepEqual(
      [await statusOf(member, booking), await member.list('/payments')],
      ['pending_payment', []],
    );
  });
}
