import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addSession, createAccount, enrol, startClub } from '../../support/people.js';

export default (server) => {
  test('whoever starts a club is its committee', async () => {
    const club = await startClub(await createAccount(server), { name: '  Tuesday Singers ', kind: 'choir' });
    const [{ id, name, kind, role, status, unread, can }] = await club.founder.list('/clubs');
    assert.deepEqual(
      { id, name, kind, role, status, unread },
      { id: club.id, name: 'Tuesday Singers', kind: 'choir', role: 'committee', status: 'active', unread: 0 },
    );
    assert.ok(can.includes('club.manage'));
  });

  test('bad details get an error at each field, and make no club', async () => {
    const person = await createAccount(server);
    const bad = { name: 'x'.repeat(121), kind: 'cult', currency: 'XXQ', timeZone: 'Mars/Olympus' };
    const { status, body } = await person.send('POST', '/clubs', bad);
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, Object.keys(bad)]);
    assert.deepEqual(await person.list('/clubs'), []);
  });

  test('the list of my clubs pages, with invitations last', async () => {
    const person = await createAccount(server);
    const inviting = await startClub(await createAccount(server), { name: 'Archers' });
    await inviting.founder.post('/invitations', { email: person.email, role: 'member' });
    for (const name of ['Darts', 'Bowls', 'Chess']) await startClub(person, { name });
    const names = (await person.list('/clubs?limit=1')).map(({ name }) => name);
    assert.deepEqual(names, ['Bowls', 'Chess', 'Darts', 'Archers']);
  });

  test("the fee is the operator's for the club's currency, and the club cannot choose another", async () => {
    const club = await startClub(await createAccount(server), { currency: 'EUR', platformFeeFlat: 7 });
    assert.equal(club.platformFeeFlat, 0);
    assert.equal((await club.founder.patch('/club', { currency: 'GBP' })).platformFeeFlat, 35);
    assert.equal((await club.founder.patch('/club', { platformFeeFlat: 0 })).platformFeeFlat, 35);
    assert.equal((await startClub(club.founder, { currency: 'JPY' })).platformFeeFlat, 50);
  });

  test('members see the settings that committee saves, and what is not sent stays', async () => {
    const club = await startClub(await createAccount(server));
    const member = await enrol(club);
    const changes = { name: 'Marden Hall', kind: 'hall', timeZone: 'Asia/Tokyo', refundPolicy: 'None.' };
    await club.founder.patch('/club', changes);
    await club.founder.patch('/club', { paymentInstructions: 'Cash at the door.' });
    const seen = await member.get('/club');
    assert.deepEqual(seen, { ...seen, ...changes, paymentInstructions: 'Cash at the door.' });
  });

  test('the currency is fixed once the club has a price above zero', async () => {
    const club = await startClub(await createAccount(server));
    await addSession(club, { price: 0 });
    await club.founder.patch('/club', { currency: 'EUR' });
    await addSession(club, { price: 500 });
    await assert.rejects(club.founder.patch('/club', { currency: 'JPY' }), {
      status: 409,
      code: 'currency_fixed',
    });
    const { currency, currencyFixed } = await club.founder.patch('/club', { currency: 'EUR' });
    assert.deepEqual([currency, currencyFixed], ['EUR', true]);
  });

  test('with CLUB_STARTERS set, only those addresses may start a club', async (t) => {
    const [listed, other] = [await createAccount(server), await createAccount(server)];
    await server.restart({ env: { CLUB_STARTERS: listed.email.toUpperCase() } });
    t.after(() => server.restart());
    await assert.rejects(startClub(other), { status: 403 });
    assert.equal((await startClub(listed)).role, 'committee');
  });
};
