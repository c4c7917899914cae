import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPlan, pay, readPayment, record, refund, sell } from '../../support/money.js';
import { addDependant, enrol, signUp, startClub } from '../../support/people.js';
import { assertHas, owedBy, scene } from './steps.js';

const periodsOf = async (member) =>
  (await member.list('/memberships')).map(({ startsOn, endsOn }) => [startsOn, endsOn]);

export default function memberships(server) {
  function sceneAt(moment, details) {
    server.clock.set(moment);
    return scene(server, details);
  }

  for (const [day, periodMonths, endsOn] of [
    ['2031-01-31', 1, '2031-02-28'],
    ['2028-02-29', 12, '2029-02-28'],
  ]) {
    test(`D1: ${periodMonths} months bought on ${day} end on ${endsOn}`, async () => {
      const { club, member } = await sceneAt(`${day}T12:00Z`);
      await pay(member, await addPlan(club, { periodMonths }), 'card');
      assert.deepEqual(await periodsOf(member), [[day, endsOn]]);
    });
  }

  test('D2: renewing two months early loses no day, and renewing late starts that day', async () => {
    const { club, member } = await sceneAt('2031-03-10T12:00Z');
    const plan = await addPlan(club, { periodMonths: 3 });
    for (const day of ['2031-03-10', '2031-04-10', '2031-09-20']) {
      server.clock.set(`${day}T13:00Z`);
      await pay(member, plan, 'card');
    }
    assert.deepEqual(await periodsOf(member), [
      ['2031-09-20', '2031-12-20'],
      ['2031-06-10', '2031-09-10'],
      ['2031-03-10', '2031-06-10'],
    ]);
  });

  test('renewals move up behind a membership that is refunded, so they leave no gap', async () => {
    const { club, member } = await sceneAt('2031-01-31T12:00Z');
    const payments = [];
    for (const periodMonths of [1, 12, 3, 6]) {
      payments.push(await pay(member, await addPlan(club, { periodMonths }), 'card'));
    }
    server.clock.set('2031-02-10T12:00Z');
    await refund(club, payments[1]);
    assert.deepEqual((await periodsOf(member)).toSpliced(2, 1), [
      ['2031-05-28', '2031-11-28'],
      ['2031-02-28', '2031-05-28'],
      ['2031-01-31', '2031-02-28'],
    ]);
    await refund(club, payments[0]);
    assert.deepEqual((await periodsOf(member)).slice(0, 2), [
      ['2031-05-10', '2031-11-10'],
      ['2031-02-10', '2031-05-10'],
    ]);
  });

  test('a card given up for a direct payment, which then goes through, starts the membership', async () => {
    const { club, member } = await scene(server, { cards: 'pending' });
    const plan = await addPlan(club);
    const card = await pay(member, plan, 'card');
    await member.post(`/payments/${card.id}/cancel`);
    await pay(member, plan, 'direct');
    server.cards.settle(card, 'paid');
    assertHas(await readPayment(member, card), { status: 'paid', refundDue: false });
    assert.deepEqual([(await periodsOf(member)).length, await owedBy(member)], [1, 0]);
    assertHas((await member.list('/memberships'))[0], { status: 'active', paymentId: card.id });
  });

  test('one whose card failed stops waiting when its payment is given up, or its holder leaves', async () => {
    const { club, member } = await scene(server, { cards: 'failed' });
    const { id } = await pay(member, await addPlan(club), 'card');
    await member.post(`/payments/${id}/cancel`);
    assert.deepEqual(await member.list('/memberships'), []);

    await pay(member, await addPlan(club), 'card');
    await member.post('/club/leave');
    await enrol(club, 'member', { person: member });
    assert.deepEqual(await member.list('/memberships'), []);
  });

  test("it is expired from the day after endsOn by the club's clocks, and its holder is then listed", async () => {
    const { club, member } = await sceneAt('2031-03-09T20:00Z', { timeZone: 'Asia/Tokyo' });
    await pay(member, await addPlan(club, { periodMonths: 1 }), 'card');
    async function stateAt(moment) {
      server.clock.set(moment);
      const missing = await club.founder.list('/memberships/missing?limit=1');
      return [(await member.list('/memberships'))[0].status, missing.map(({ endedOn }) => endedOn)];
    }
    assert.deepEqual(await stateAt('2031-04-10T14:55Z'), ['active', [null]]);
    assert.deepEqual(await stateAt('2031-04-10T15:00Z'), ['expired', ['2031-04-10', null]]);
  });

  test("a guardian buys a child's membership, which no other family sees, and keeps its payment if the child is removed", async () => {
    const { club, member } = await scene(server);
    const child = await addDependant(member);
    await enrol(club, 'member', { person: member, dependantIds: [child.id] });
    assertHas(await pay(member, await addPlan(club), 'card', child), {
      userId: member.id,
      personRef: child.id,
    });
    assertHas((await member.list('/memberships'))[0], { personRef: child.id, status: 'active' });

    const other = await enrol(club);
    for (const path of [
      '/memberships',
      '/payments',
      `/payments?personRef=${child.id}&mine=false`,
      '/payments?search=Robin',
    ]) {
      assert.deepEqual(await other.list(path), []);
    }

    await member.delete(`/dependants/${child.id}`);
    assertHas((await member.list('/payments'))[0], { amount: 9000, personName: null });
  });

  test('a free plan starts at once, and makes no payment', async () => {
    const { club, member } = await scene(server);
    assertHas(await pay(member, await addPlan(club, { price: 0 }), 'card'), { id: null, amount: 0 });
    assert.equal((await member.list('/memberships'))[0].status, 'active');
    assert.deepEqual([await member.list('/payments'), server.cards.chargesOf(club)], [[], []]);
  });

  test('a free plan is renewed one period ahead at most', async () => {
    const { club, member } = await scene(server);
    const plan = await addPlan(club, { price: 0 });
    await pay(member, plan);
    await pay(member, plan);
    await assert.rejects(pay(member, plan), { code: 'too_far_ahead' });
  });

  test('editing and retiring a plan leave what was ordered as it was, and stop new sales', async () => {
    const { club, member } = await sceneAt('2031-03-10T12:00Z');
    const plan = await addPlan(club);
    const ordered = await pay(member, plan, 'direct');
    await club.founder.patch(`/plans/${plan.id}`, { price: 100, periodMonths: 1, retired: true });
    assert.equal((await record(club, ordered)).amount, 9000);
    assert.deepEqual(await periodsOf(member), [['2031-03-10', '2032-03-10']]);
    assert.deepEqual(await member.list('/plans'), []);
    await assert.rejects(pay(member, plan, 'card'), { code: 'retired' });
    await assert.rejects(sell(club, plan, member), { code: 'retired' });
  });

  test("a plan's bad fields are named, and its price fixes the club's currency", async () => {
    const club = await startClub(await signUp(server));
    const refusal = await addPlan(club, { name: ' ', price: 5.5, periodMonths: 0 }).catch((error) => error);
    assert.deepEqual(Object.keys(refusal.fields), ['name', 'price', 'periodMonths']);
    await addPlan(club);
    await assert.rejects(club.founder.patch('/club', { currency: 'JPY' }), { code: 'currency_fixed' });
  });
}
