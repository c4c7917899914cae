import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { formatTime } from '#rules/dates.js';
import { earlier, later } from '../../server/src/moments.js';
import { book, cancelBooking } from '../support/bookings.js';
import { addPhone, bookedMember, startServerWithGateway } from '../support/notifications.js';
import { addDependant, addSession, createAccount, enrol, signInAgain, startClub } from '../support/people.js';

const server = await startServerWithGateway();
const { gateway, mailbox } = server;
after(server.stop);
afterEach(() => gateway.setState('up'));
const club = await startClub(await createAccount(server), { timeZone: 'Asia/Kolkata' });

const pushed = ({ token }) => gateway.sentTo(token).filter(({ message }) => message.startsWith('Reminder'));
const counts = (...phones) => phones.map((phone) => pushed(phone).length);
const mailed = ({ email }) =>
  mailbox.sentTo(email).filter(({ subject }) => subject.includes('Reminder')).length;
const hoursLater = ({ startsAt, endsAt }, hours) => ({
  startsAt: later(startsAt, { hours }),
  endsAt: later(endsAt, { hours }),
});

async function sweepWith(timeLeft, { startsAt }) {
  server.clock.set(earlier(startsAt, timeLeft));
  await server.sweep();
}

test("each device gets one reminder, at its own lead time, in the club's time zone", async () => {
  const { member, session } = await bookedMember(club);
  const choices = [
    { leadHours: 24 },
    { leadHours: 3 },
    { leadHours: 1 },
    { reminders: false },
    { allOff: true },
  ];
  const phones = await Promise.all(choices.map((switches) => addPhone(member, switches)));

  for (const [timeLeft, expected] of [
    [{ hours: 24, minutes: 5 }, [0, 0, 0, 0, 0]],
    [{ hours: 24 }, [1, 0, 0, 0, 0]],
    [{ hours: 3 }, [1, 1, 0, 0, 0]],
    [{ hours: 1 }, [1, 1, 1, 0, 0]],
    [{ minutes: -1 }, [1, 1, 1, 0, 0]],
  ]) {
    await sweepWith(timeLeft, session);
    assert.deepEqual(counts(...phones), expected, JSON.stringify(timeLeft));
  }

  const [{ title, message, data, expiration }] = pushed(phones[0]);
  assert.deepEqual([title, data.body.path], [club.name, `/c/${club.id}/sessions/${session.id}`]);
  assert.ok(message.includes(formatTime(session.startsAt, 'Asia/Kolkata')), message);
  assert.equal(expiration, Math.floor(Date.parse(session.startsAt) / 1000));
  assert.equal(mailed(member), 0);
  assert.deepEqual(await server.sql`select from reminders where session_id = ${session.id}`, []);
});

test('the coach and each confirmed family get one, and the waitlist and an unpaid hold none', async () => {
  const [coach, waiting, parent] = [
    await enrol(club, 'coach'),
    await enrol(club),
    await createAccount(server),
  ];
  const children = [await addDependant(parent), await addDependant(parent, { name: 'Kit Taylor' })];
  const guardian = await enrol(club, 'member', {
    person: parent,
    dependantIds: children.map(({ id }) => id),
  });
  const session = await addSession(club, { capacity: 2, coachId: coach.id });
  for (const child of children) await book(guardian, session, child);
  assert.equal((await book(waiting, session)).status, 'waitlisted');
  const phones = await Promise.all([coach, guardian, waiting].map((person) => addPhone(person)));

  await sweepWith({ hours: 2 }, session);
  const paid = await addSession(club, { startsAt: session.startsAt, price: 500 });
  assert.equal((await book(waiting, paid)).status, 'pending_payment');
  await server.sweep();
  assert.deepEqual(counts(...phones), [1, 1, 0]);
});

test('D4: a moved session has no reminder for its old time, and one for the new', async () => {
  const { member, session, edit } = await bookedMember(club);
  const [early, late] = [await addPhone(member), await addPhone(member, { leadHours: 1 })];
  await sweepWith({ hours: 2 }, session);
  const moved = await edit(hoursLater(session, 30));

  await sweepWith({ minutes: 30 }, session);
  assert.deepEqual(counts(early, late), [1, 0]);
  await sweepWith({ minutes: 30 }, moved);
  assert.deepEqual(counts(early, late), [2, 1]);
  assert.ok(pushed(late)[0].message.includes(formatTime(moved.startsAt, club.timeZone)));
});

test('D4: a cancelled session has no reminder, for those booked or for its coach', async () => {
  const coach = await enrol(club, 'coach');
  const { member, session, edit } = await bookedMember(club, { coachId: coach.id });
  const phones = [await addPhone(member), await addPhone(coach)];
  await edit({ status: 'cancelled' });
  await sweepWith({ hours: 1 }, session);
  assert.deepEqual(counts(...phones), [0, 0]);
});

for (const [meanwhile, expected, act] of [
  ['nothing has changed', 1, () => {}],
  ['the session has started', 0, ({ session }) => server.clock.set(session.startsAt)],
  ['the session has moved', 0, ({ session, edit }) => edit(hoursLater(session, 30))],
  ['the booking is cancelled', 0, ({ member, booking }) => cancelBooking(member, booking)],
]) {
  test(`a reminder that waited for the gateway is ${expected ? 'sent' : 'dropped'} if ${meanwhile}`, async () => {
    const booked = await bookedMember(club);
    const phone = await addPhone(booked.member);
    gateway.setState('down');
    await sweepWith({ hours: 1 }, booked.session);
    await act(booked);
    await server.sweep();
    gateway.setState('up');
    server.clock.advance({ minutes: 2 });
    await server.sweep();
    assert.deepEqual(counts(phone), [expected]);
    assert.deepEqual(await server.sql`select from outbox where user_id = ${booked.member.id}`, []);
  });
}

test('someone whom no push can reach gets one mail, by the lead time that they saved last', async () => {
  const { member: untouched, session } = await bookedMember(club);
  const chooser = await enrol(club);
  await book(chooser, session);
  await chooser.put('/devices/work', { platform: 'web', leadHours: 1 });
  await chooser.put('/devices/home', { platform: 'web', leadHours: 3 });

  await sweepWith({ hours: 24 }, session);
  assert.deepEqual([mailed(untouched), mailed(chooser)], [1, 0]);
  await sweepWith({ hours: 3 }, session);
  assert.deepEqual([mailed(untouched), mailed(chooser)], [1, 1]);
});

test('signing out and in again, or restarting the server, brings no second reminder', async () => {
  const { member, session } = await bookedMember(club);
  const onPhone = await signInAgain(member);
  const phone = await addPhone(onPhone);
  await sweepWith({ hours: 5 }, session);
  await onPhone.post('/auth/logout');
  await server.sweep();
  await member.put(phone.path, { platform: 'ios', pushToken: phone.token });
  await server.restart();
  await server.sweep();
  assert.deepEqual([counts(phone), mailed(member)], [[1], 0]);
});
