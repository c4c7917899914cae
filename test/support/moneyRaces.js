// Races that run on both engines. On PostgreSQL their callers go through different server processes.
import assert from 'node:assert/strict';
import { addPaidSession, addPlan, bookWithPass, pay, sellPass, usesLeft } from './money.js';

export async function assertLastUseBuysOne(club, devices) {
  const pass = await sellPass(club, devices[0], { uses: 1 });
  const sessions = await Promise.all(devices.map(() => addPaidSession(club)));
  const outcomes = await Promise.allSettled(
    devices.map((device, index) => bookWithPass(device, sessions[index], pass)),
  );
  assert.deepEqual(outcomes.map(({ value, reason }) => value?.status ?? reason.code).sort(), [
    'confirmed',
    ...devices.slice(1).map(() => 'pass_used_up'),
  ]);
  assert.equal(await usesLeft(devices[0], pass), 0);
}

export async function assertRefundsMakeOne(club, member, treasurers) {
  const { server } = club.founder;
  const { id } = await pay(member, await addPlan(club), 'card');
  await Promise.all(treasurers.map((treasurer) => treasurer.post(`/payments/${id}/refund`)));
  assert.equal((await club.founder.get('/payments/totals')).refunds, 9000);
  const entries = (await club.founder.list('/log')).filter(({ kind }) => kind === 'payment.refunded');
  assert.deepEqual(
    entries.map(({ actorId }) => actorId),
    [club.founder.id],
  );
  assert.deepEqual(
    server.cards.chargesOf(club).map(({ refunded }) => refunded),
    [true],
  );
}
