import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, cancelBooking, editSession, readBooking } from '../../support/bookings.js';
import { addPaidSession, addPassType, bookWithPass, pay, sellPass, usesLeft } from '../../support/money.js';
import { assertLastUseBuysOne } from '../../support/moneyRaces.js';
import { addSession } from '../../support/people.js';
import { assertHas, scene, statusOf } from './steps.js';

export default function passes(server) {
  async function withPass(details) {
    const made = await scene(server);
    return { ...made, pass: await sellPass(made.club, made.member, details) };
  }

  test('a booking takes one use and makes no payment, and cancelling gives it back once', async () => {
    const { club, member, session, pass } = await withPass();
    const booking = await bookWithPass(member, session, pass);
    assertHas(booking, { status: 'confirmed', paidWith: 'pass' });
    await assert.rejects(bookWithPass(member, session, pass), { code: 'already_booked' });
    await assert.rejects(pay(member, session, 'card'), { code: 'nothing_to_pay' });
    assert.equal(await usesLeft(member, pass), 1);

    await Promise.all([cancelBooking(member, booking), cancelBooking(member, booking)]);
    assert.equal(await usesLeft(member, pass), 2);
    await bookWithPass(member, session, pass);
    await editSession(club.founder, session, { status: 'cancelled' });
    assert.equal(await usesLeft(member, pass), 2);
  });

  test('it pays for a booking that is already held, and a free session takes no use', async () => {
    const { club, member, session, pass } = await withPass();
    const { id } = await book(member, session);
    assertHas(await bookWithPass(member, session, pass), { id, status: 'confirmed', paidWith: 'pass' });
    assert.equal((await bookWithPass(member, await addSession(club), pass)).paidWith, 'free');
    assert.equal(await usesLeft(member, pass), 1);
  });

  test('the last use, spent on two sessions at once, buys one', async () => {
    const { club, member } = await scene(server);
    await assertLastUseBuysOne(club, [member, member]);
  });

  test("it must be the person's own, and valid on the session's day", async () => {
    const { club, member, session, pass } = await withPass({ validMonths: 1 });
    const borrowed = { ...pass, personRef: club.founder.id };
    await assert.rejects(bookWithPass(club.founder, session, borrowed), { status: 404 });
    const tooLate = await addPaidSession(club, { startsAt: server.clock.after({ days: 33 }) });
    await assert.rejects(bookWithPass(member, tooLate, pass), { code: 'pass_expired' });
    assert.deepEqual(await member.list('/bookings'), []);

    const lastDay = await addPaidSession(club, { startsAt: `${pass.expiresOn}T20:00:00Z` });
    assert.equal((await bookWithPass(member, lastDay, pass)).status, 'confirmed');
  });

  test('chosen on two waitlists with one use left, promotion spends it on one and holds the other', async () => {
    const { club, member, session, pass } = await withPass({ uses: 1 });
    const waiting = [];
    for (const each of [session, await addPaidSession(club, { capacity: 1 })]) {
      await book(club.founder, each);
      waiting.push(await bookWithPass(member, each, pass));
    }
    assert.deepEqual([await statusOf(member, waiting[0]), await usesLeft(member, pass)], ['waitlisted', 1]);

    server.clock.advance({ minutes: 16 });
    await server.sweep();
    const promoted = await Promise.all(waiting.map((booking) => readBooking(member, booking)));
    assert.deepEqual(promoted.map(({ status }) => status).sort(), ['confirmed', 'pending_payment']);
    server.clock.advance({ minutes: 16 });
    await server.sweep();
    assert.equal(await usesLeft(member, pass), 0);
  });

  test('a pass does not exist until it is paid for, and its record cannot be undone once it is used', async () => {
    const { club, member, session, pass } = await withPass();
    await pay(member, await addPassType(club), 'direct');
    assert.deepEqual(await member.list('/passes'), [pass]);
    await bookWithPass(member, session, pass);
    await assert.rejects(club.founder.delete(`/payments/${pass.paymentId}/record`), { code: 'pass_used' });
  });

  test('a person can have a free pass once', async () => {
    const { club, member } = await scene(server);
    const taster = await addPassType(club, { price: 0 });
    await pay(member, taster);
    await assert.rejects(pay(member, taster), { code: 'once_each' });
    assert.equal((await member.list('/passes')).length, 1);
  });
}
