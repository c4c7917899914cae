import assert from 'node:assert/strict';
import { after, afterEach, describe, test } from 'node:test';
import { loadNotices } from '../../server/src/services/delivery/notices.js';
import { notify } from '../../server/src/services/notify.js';
import { inClub } from '../../server/src/repositories/walls.js';
import { book, cancelBooking } from '../support/bookings.js';
import { addPhone, bookedMember, startServerWithGateway } from '../support/notifications.js';
import { createAccount, enrol, memberRow, signInAgain, startClub } from '../support/people.js';

const server = await startServerWithGateway();
const { gateway, mailbox } = server;
after(server.stop);
afterEach(() => gateway.setState('up'));
const club = await startClub(await createAccount(server));

const changeMails = ({ email }) => mailbox.sentTo(email).filter(({ subject }) => /has changed/.test(subject));

async function sweepAfter(duration) {
  server.clock.advance(duration);
  await server.sweep();
}

/** Has a change wait in the outbox while `meanwhile` happens, and then lets it go. */
async function heldBack(edit, meanwhile) {
  gateway.setState('down');
  await edit({ venue: 'Sports hall' });
  await server.sweep();
  await meanwhile();
  gateway.setState('up');
  await sweepAfter({ minutes: 1 });
}

describe('devices', () => {
  test('a device starts with everything on, and a save changes only what it names', async () => {
    const person = await createAccount(server);
    const phone = await addPhone(person);
    await phone.save({ chat: false, leadHours: 3 });
    const { deviceId, mail, ...read } = await phone.read();
    const rest = { reminders: true, announcements: true, changes: true, allOff: false };
    assert.deepEqual(read, { ...rest, chat: false, leadHours: 3, serverPushes: true, getsPushes: true });

    const { chat, getsPushes } = await (await createAccount(server)).get(phone.path);
    assert.deepEqual({ chat, getsPushes }, { chat: true, getsPushes: false });
  });

  test('bad input is refused at its field, and changes nothing', async () => {
    const phone = await addPhone(await createAccount(server));
    const before = await phone.read();
    const bad = { leadHours: 2, platform: 'pager', chat: 'yes', pushToken: 'x'.repeat(1025) };
    const error = await phone.save({ ...bad, allOff: true }).catch((refusal) => refusal);
    assert.deepEqual([error.status, Object.keys(error.fields).sort()], [400, Object.keys(bad).sort()]);
    assert.deepEqual(await phone.read(), before);
  });

  test('past 20 devices, old browsers are forgotten before a phone is', async () => {
    const person = await createAccount(server);
    const phone = await addPhone(person);
    const saving = (_, n) => person.put(`/devices/browser-${n}`, { platform: 'web', chat: false });
    await Promise.all(Array.from({ length: 25 }, saving));
    const rows = await server.sql`select saved_last from device_preferences where user_id = ${person.id}`;
    assert.deepEqual([rows.length, rows.filter((row) => row.saved_last).length], [20, 1]);
    assert.equal((await phone.read()).getsPushes, true);
  });
});

describe('a push', () => {
  test('goes at once, names its club, and says whose it is and what it opens', async () => {
    const { member, session, edit } = await bookedMember(club);
    const phones = [await addPhone(member), await addPhone(member, { platform: 'android' })];
    await edit({ venue: 'Sports hall' });
    const [ios, android] = await Promise.all(phones.map(({ token }) => gateway.next(token, /Sports hall/)));

    const body = { userId: member.id, clubId: club.id, path: `/c/${club.id}/sessions/${session.id}` };
    for (const { title, data } of [ios, android]) assert.deepEqual([title, data], [club.name, { body }]);
    assert.deepEqual([ios.platform, ios.topic], [1, 'org.hatstand.app']);
    assert.deepEqual([android.platform, android.topic], [2, undefined]);
    await server.sweep();
    assert.deepEqual(changeMails(member), []);
    assert.deepEqual(await server.sql`select id from outbox where user_id = ${member.id}`, []);
  });

  test("obeys each device's own switches, and one that is switched off is not mailed instead", async () => {
    const { member, edit } = await bookedMember(club);
    const choices = [{ changes: false }, { allOff: true }, { chat: false, announcements: false }];
    const phones = await Promise.all(choices.map((switches) => addPhone(member, switches)));
    await edit({ venue: 'Sports hall' });
    await server.sweep();
    assert.deepEqual(
      phones.map(({ token }) => gateway.sentTo(token).length),
      [0, 0, 1],
    );
    assert.deepEqual(changeMails(member), []);
  });

  test('fits in 4,096 bytes with the longest text, and is never mailed if it is only for pushing', async () => {
    const word = () => ({ title: '<'.repeat(120), text: '🎺'.repeat(2000) });
    (await loadNotices())['test.chatter'] = { topic: 'chat', pushOnly: true, word };
    const [reached, unreached] = [await enrol(club), await enrol(club)];
    const { token } = await addPhone(reached);
    const notice = { kind: 'test.chatter', userIds: [reached.id, unreached.id, reached.id] };
    await server.transaction((call) => inClub(call, club.id, (inside) => notify(inside, notice)));
    await server.sweep();

    const [push, ...repeats] = gateway.sentTo(token);
    assert.match(push.message, /🎺…$/);
    assert.ok(Buffer.byteLength(JSON.stringify(push)) < 4096);
    assert.deepEqual(
      [repeats, mailbox.sentTo(unreached.email).filter(({ text }) => /🎺/.test(text))],
      [[], []],
    );
  });

  test('is dropped if its switch goes off while it waits', async () => {
    const { member, edit } = await bookedMember(club);
    const phone = await addPhone(member);
    await heldBack(edit, () => phone.save({ changes: false }));
    assert.deepEqual(gateway.sentTo(phone.token), []);
  });

  test('that offers a place lasts only as long as the hold, and is dropped after it', async () => {
    const { session, edit } = await bookedMember(club, { price: 500, capacity: 1 });
    const waiting = [await enrol(club), await enrol(club)];
    const [prompt, late] = await Promise.all(waiting.map((person) => addPhone(person)));
    for (const person of waiting) await book(person, session);
    await edit({ capacity: 2 });
    const { expiration } = await gateway.next(prompt.token, /come free/);
    assert.ok(expiration * 1000 <= Date.parse(server.clock.after({ minutes: 15 })));

    await heldBack(
      () => edit({ capacity: 3 }),
      () => server.clock.advance({ minutes: 15 }),
    );
    await gateway.next(late.token, /has run out/);
    assert.equal(gateway.sentTo(late.token).length, 1);
  });

  test('that confirms a place is dropped if the place is given up while it waits', async () => {
    const { session, edit } = await bookedMember(club, { capacity: 1 });
    const person = await enrol(club);
    const { token } = await addPhone(person);
    const booking = await book(person, session);
    await heldBack(
      () => edit({ capacity: 2 }),
      () => cancelBooking(person, booking),
    );
    assert.deepEqual(gateway.sentTo(token), []);
  });

  test('is dropped if its reader is removed from the club while it waits', async () => {
    const { member, edit } = await bookedMember(club);
    const { token } = await addPhone(member);
    await heldBack(edit, async () => club.founder.delete(`/members/${(await memberRow(club, member)).id}`));
    assert.deepEqual([gateway.sentTo(token), changeMails(member)], [[], []]);
  });
});

describe('a token', () => {
  test('ends with its own sign-in and no other', async () => {
    const { member, edit } = await bookedMember(club);
    const elsewhere = await signInAgain(member);
    const phones = [await addPhone(elsewhere), await addPhone(member)];
    await heldBack(edit, () => elsewhere.post('/auth/logout'));
    assert.deepEqual(
      phones.map(({ token }) => gateway.sentTo(token).length),
      [0, 1],
    );
    assert.deepEqual(changeMails(member), []);
  });

  test("S6: goes to whoever registers it, and the last owner's waiting push is mailed instead", async () => {
    const { member, edit } = await bookedMember(club);
    const phone = await addPhone(member);
    await heldBack(edit, async () => addPhone(await enrol(club), { pushToken: phone.token }));
    assert.deepEqual([gateway.sentTo(phone.token), changeMails(member).length], [[], 1]);
    assert.equal((await phone.read()).getsPushes, false);
  });

  test('that is reported unregistered is dropped, and its owner gets one mail', async () => {
    const { member, edit } = await bookedMember(club);
    const phones = [await addPhone(member), await addPhone(member, { platform: 'android' })];
    gateway.refuse(phones[0].token, 'Unregistered');
    gateway.refuse(phones[1].token, 'Requested entity was not found.');
    await edit({ venue: 'Sports hall' });
    await server.sweep();
    assert.equal(changeMails(member).length, 1);
    assert.equal((await phones[0].read()).mail.instead, true);
  });

  test('is kept through any other failure, which is recorded without it', async () => {
    const { member, edit } = await bookedMember(club);
    const [hopeless, delayed] = [await addPhone(member), await addPhone(member)];
    gateway.refuse(hopeless.token, 'BadDeviceToken');
    gateway.refuse(delayed.token, `Post /3/device/${delayed.token}: EOF`);
    await edit({ venue: 'Sports hall' });
    await server.sweep();
    const rows = await server.sql`select failure from outbox where user_id = ${member.id} order by 1`;
    assert.deepEqual(rows, [{ failure: 'BadDeviceToken' }, { failure: 'Post /3/device/[token]: EOF' }]);

    for (const { token } of [hopeless, delayed]) gateway.refuse(token, null);
    await sweepAfter({ minutes: 1 });
    assert.deepEqual([gateway.sentTo(hopeless.token).length, gateway.sentTo(delayed.token).length], [0, 1]);
    assert.equal((await hopeless.read()).getsPushes, true);
  });
});

describe('when the gateway', () => {
  test('is down, the action succeeds, and the push is tried at growing intervals and arrives once', async () => {
    const { member, edit } = await bookedMember(club);
    const { token } = await addPhone(member);
    const waits = [];
    await heldBack(edit, async () => {
      for (let tries = 0; tries < 6; tries += 1) {
        const [row] = await server.sql`select due_at from outbox where user_id = ${member.id}`;
        waits.push(Date.parse(row.due_at) - server.clock());
        server.clock.set(row.due_at);
        await server.sweep();
      }
    });
    assert.ok(waits[3] < waits[4] && waits[4] < waits[5], `${waits}`);
    assert.deepEqual(gateway.sentTo(token), []);
    await sweepAfter({ minutes: 15 });
    await sweepAfter({ minutes: 15 });
    assert.equal(gateway.sentTo(token).length, 1);
  });

  test('hangs, calls and mail go on, the server can stop, and the push goes after a restart', async () => {
    const { member, edit } = await bookedMember(club);
    const { token } = await addPhone(member);
    gateway.setState('hanging');
    await edit({ venue: 'Sports hall' });
    await gateway.nextUnanswered();

    const other = await bookedMember(club);
    await other.edit({ venue: 'Bottom pitch' });
    await mailbox.next(other.member.email, /Bottom pitch/);

    await server.restart({ meanwhile: () => gateway.setState('up') });
    await sweepAfter({ minutes: 1 });
    assert.equal(gateway.sentTo(token).length, 1);
  });

  test('accepts a push without a report, the push is not sent again', async () => {
    const { member, edit } = await bookedMember(club);
    const { token } = await addPhone(member);
    gateway.setState('terse');
    await edit({ venue: 'Sports hall' });
    await server.sweep();
    await sweepAfter({ minutes: 1 });
    assert.equal(gateway.sentTo(token).length, 1);
  });

  test('is taken out of the settings, waiting and later pushes are mailed', async () => {
    const { member, edit } = await bookedMember(club);
    const phone = await addPhone(member);
    await heldBack(edit, () => server.restart({ env: { PUSH_GATEWAY_URL: '' } }));
    await edit({ venue: 'Bottom pitch' });
    await server.sweep();
    assert.deepEqual([gateway.sentTo(phone.token), changeMails(member).length], [[], 2]);
    const { serverPushes, getsPushes, mail } = await phone.read();
    assert.deepEqual([serverPushes, getsPushes, mail.instead], [false, false, true]);
    await server.restart();
  });
});
