import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inClub } from '../../../server/src/repositories/walls.js';
import { exportPayments } from '../../../server/src/services/money/ledger.js';
import { allContents } from '../../support/catalogue.js';
import {
  addPaidSession,
  addPassType,
  addPlan,
  bookAndPay,
  bookWithPass,
  pay,
  record,
  refund,
} from '../../support/money.js';
import { addDependant, enrol, signUp } from '../../support/people.js';
import { assertHas, exported, scene } from './steps.js';

export default function ledger(server) {
  test('the list, the totals and the export agree, by session, plan, person, dates and search', async () => {
    server.clock.set('2031-06-30T22:30Z');
    const { club, member, session } = await scene(server);
    const [zoe, plan] = [await enrol(club, 'member', { name: "Zoë O'Neill" }), await addPlan(club)];
    const { payment: place } = await bookAndPay(member, session, 'card');
    const transfer = await pay(member, plan, 'direct');
    server.clock.advance({ hours: 1 });
    await record(club, transfer);
    const owed = await pay(zoe, plan, 'direct');

    const expected = {
      '': [owed, transfer, place],
      [`itemId=${session.id}`]: [place],
      [`itemId=${plan.id}&show=paid`]: [transfer],
      'itemType=membership': [owed, transfer],
      [`personRef=${member.id}`]: [transfer, place],
      'to=2031-06-30': [place],
      'from=2031-07-01&to=2031-07-01': [owed, transfer],
      'show=unpaid': [owed],
      'search=zoe+oneill': [owed],
      [`search=${transfer.reference.toLowerCase()}`]: [transfer],
      'search=%25': [],
    };
    for (const [query, payments] of Object.entries(expected)) {
      const references = payments.map(({ reference }) => reference);
      const listed = await club.founder.list(`/payments?limit=2&${query}`);
      assert.deepEqual(
        listed.map(({ reference }) => reference),
        references,
        query,
      );
      assert.deepEqual(
        (await exported(club, query)).map(({ Reference }) => Reference),
        references,
        query,
      );
      const { taken, unpaid } = await club.founder.get(`/payments/totals?${query}`);
      assert.equal(
        taken + unpaid,
        payments.reduce((sum, { amount }) => sum + amount, 0),
        query,
      );
    }
    assert.deepEqual(
      (await club.founder.list('/payments/sessions')).map(({ id }) => id),
      [session.id],
    );
    assert.deepEqual(await club.founder.list('/payments?mine=true'), []);
  });

  test('the totals stay exact while the sweep adds payments up, and when those change afterwards', async () => {
    const { club, member } = await scene(server);
    const plan = await addPlan(club);
    const [card, transfer] = [await pay(member, plan, 'card'), await pay(member, plan, 'direct')];
    async function assertTotals(expected) {
      assertHas(await club.founder.get('/payments/totals'), expected);
      server.clock.advance({ minutes: 16 });
      await server.sweep();
      assert.deepEqual(await server.sql`select from payments where club_id = ${club.id} and not summed`, []);
      assertHas(await club.founder.get('/payments/totals'), expected);
      for (const show of ['paid', 'unpaid', 'toRefund', 'refunded']) {
        const path = `/payments/totals?show=${show}`;
        assert.deepEqual(await club.founder.get(path), await club.founder.get(`${path}&itemId=${plan.id}`));
      }
    }
    await assertTotals({ taken: 9000, fees: 35, refunds: 0, unpaid: 9000 });
    await Promise.all([refund(club, card), record(club, transfer)]);
    await assertTotals({ taken: 18_000, fees: 35, refunds: 9000, unpaid: 0 });
    await club.founder.delete(`/payments/${transfer.id}/record`);
    await member.post(`/payments/${transfer.id}/cancel`);
    await assertTotals({ taken: 9000, net: -35, counts: { paid: 0, unpaid: 0, toRefund: 0, refunded: 1 } });
  });

  test('an export holds once a payment that is paid between its pages', async () => {
    const { club, member } = await scene(server);
    const oldest = await pay(member, await addPlan(club), 'direct');
    await server.sql`
      insert into payments
        (club_id, payer_name, item_type, item_id, item_name, amount, fee, method, status, reference, created_at)
      select club_id, payer_name, item_type, item_id, item_name, amount, fee, method, 'failed', nth,
        created_at + interval '1 second'
      from payments, generate_series(1, 600) nth where id = ${oldest.id}`;
    server.clock.advance({ minutes: 1 });

    const transaction = (work) =>
      server.transaction((call) => inClub(call, club.id, (inside) => work({ ...inside, role: 'committee' })));
    const pages = [];
    for await (const page of (await exportPayments({ transaction }, {})).content) {
      if (pages.push(page) === 2) await record(club, oldest);
    }
    const rows = pages.slice(1).join('').trim().split('\r\n');
    assert.deepEqual([rows.length, rows.filter((row) => row.includes(oldest.reference)).length], [601, 1]);
  });

  test('in the export a name starting with = stays text, and a loss stays a number', async () => {
    const { club } = await scene(server);
    const member = await enrol(club, 'member', { name: '=HYPERLINK("x","Zoë")' });
    await refund(club, await pay(member, await addPlan(club, { name: '@Home, "away"' }), 'card'));
    assertHas((await exported(club))[0], { Payer: `'${member.name}`, Item: `'@Home, "away"`, Net: '-0.35' });

    const headers = { Authorization: `Bearer ${club.founder.token}`, 'X-Club-Id': club.id };
    const file = await fetch(`${server.url}/payments/export`, { headers });
    assert.match(Buffer.from(await file.arrayBuffer()).toString(), /^\ufeffDate,Payer,.*\r\n.*Zoë.*\r\n$/);
  });

  for (const [currency, Taken, Fee, inReceipt] of [
    ['JPY', '1250', '50', /¥1,250\n/],
    ['KWD', '1.250', '0.000', /\s1\.250\n/],
  ]) {
    test(`1250 minor units of ${currency} are ${Taken} in the export and the receipt`, async () => {
      const { club, member } = await scene(server, { currency });
      const { reference } = await pay(member, await addPlan(club, { price: 1250 }), 'card');
      assertHas((await exported(club))[0], { Currency: currency, Taken, Fee });
      await server.sweep();
      assert.match(server.mailbox.all.find(({ text }) => text.includes(reference)).text, inReceipt);
    });
  }

  test("a deleted account's payments keep amount, item, date and the payer's name, and nothing else of the family", async () => {
    const { club, session } = await scene(server);
    const person = await signUp(server, { name: 'Perpetua Quill' });
    const child = await addDependant(person, { name: 'Zebedee' });
    const parent = await enrol(club, 'member', { person, dependantIds: [child.id] });
    await record(club, await pay(parent, await addPlan(club), 'direct', child));
    const forPass = await pay(parent, await addPassType(club), 'card', child);
    await bookWithPass(parent, await addPaidSession(club), (await parent.list('/passes'))[0]);
    const { payment: debt } = await bookAndPay(parent, session, 'direct', child);
    server.clock.advance({ days: 2, hours: 2 });

    const data = await person.get('/me/data');
    assert.deepEqual([data.payments.length, data.memberships.length, data.passes.length], [3, 1, 1]);
    const books = () => Promise.all([club.founder.list('/payments'), club.founder.get('/payments/totals')]);
    const [payments, totals] = await books();
    await person.delete('/me', { password: person.password });

    const blanked = payments.map((payment) => ({
      ...payment,
      userId: null,
      personRef: null,
      personName: null,
    }));
    assert.deepEqual(await books(), [blanked, totals]);
    assert.equal(blanked[0].payerName, 'Perpetua Quill');
    assert.deepEqual(await club.founder.list('/payments?search=quill'), blanked);
    const traces = new RegExp([person.email, person.id, child.id, child.name].join('|'), 'i');
    assert.deepEqual(
      (await allContents(server)).filter((row) => traces.test(row)),
      [],
    );

    assertHas(await record(club, debt), { status: 'paid', refundDue: false });
    assert.equal((await refund(club, forPass)).status, 'refunded');
  });
}
