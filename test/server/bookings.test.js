import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { addDays } from '#rules/dates.js';
import { book, cancelBooking, editSession, readBooking, readSession } from '../support/bookings.js';
import { addDependant, addSession, createAccount, enrol, startClub } from '../support/people.js';
import { queriesOf } from '../support/queries.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.stop);

/** A club with its committee, a session of one place, and three members. Ann has a child in it. */
async function setUp(details) {
  const club = await startClub(await createAccount(server));
  const person = await createAccount(server, { name: 'Ann Lee' });
  const child = await addDependant(person, { name: 'Robin Lee' });
  const [ann, ben, cat] = await Promise.all([
    enrol(club, 'member', { person, dependantIds: [child.id] }),
    enrol(club),
    enrol(club),
  ]);
  const session = await addSession(club, { capacity: 1, ...details });
  const statuses = (...bookings) =>
    Promise.all(bookings.map(async (booking) => (await readBooking(club.founder, booking)).status));
  const placesLeft = async () => (await readSession(club.founder, session)).placesLeft;
  return { club, committee: club.founder, ann, ben, cat, child, session, statuses, placesLeft };
}

const bookGroup = (caller, { id }, people, more) =>
  caller.post(`/sessions/${id}/group-bookings`, { personRefs: people.map((person) => person.id), ...more });

const threeWeeks = () => ({ repeatUntil: addDays(server.clock.after({ days: 3 }).slice(0, 10), 14) });

describe('booking', () => {
  test('a free place is confirmed, and those who come after the last one wait in order', async () => {
    const { ann, ben, cat, session, placesLeft, committee } = await setUp();
    const { status, paidWith, bookedBy } = await book(ann, session);
    assert.deepEqual([status, paidWith, bookedBy, await placesLeft()], ['confirmed', 'free', ann.id, 0]);
    await book(ben, session);
    assert.equal((await book(cat, session)).position, 2);

    const listed = await committee.list(`/sessions/${session.id}/bookings?limit=2`);
    assert.deepEqual(
      listed.map((each) => [each.personRef, each.status, each.position]),
      [
        [ann.id, 'confirmed', null],
        [ben.id, 'waitlisted', 1],
        [cat.id, 'waitlisted', 2],
      ],
    );
  });

  test('a person cannot book twice, but can book again after cancelling', async () => {
    const { ann, session } = await setUp();
    const first = await book(ann, session);
    await assert.rejects(book(ann, session), { status: 409, message: /Ann Lee is already booked/ });
    await cancelBooking(ann, first);
    const second = await book(ann, session);
    assert.equal((await cancelBooking(ann, first)).status, 'cancelled');
    assert.equal((await readBooking(ann, second)).status, 'confirmed');
  });

  test('a family is booked in one go, or not at all', async () => {
    const { ann, ben, child, session, placesLeft } = await setUp();
    await assert.rejects(bookGroup(ann, session, [child, ben]), { status: 403 });
    await assert.rejects(bookGroup(ann, session, [child, await addDependant(ann)]), { status: 404 });
    assert.equal(await placesLeft(), 1);

    await bookGroup(ann, session, [child, ann]);
    const { family } = await readSession(ann, session);
    assert.deepEqual(
      family.map(({ name, booking }) => `${name} ${booking.status}`),
      ['Ann Lee waitlisted', 'Robin Lee confirmed'],
    );
    assert.doesNotMatch(
      JSON.stringify([await readSession(ben, session), await ben.list('/bookings')]),
      /Lee/,
    );
  });

  test('the rest of a free repeat is booked in one step, around weeks that are full or already booked', async () => {
    const { ann, ben, cat, committee, session } = await setUp(threeWeeks());
    const [, second, third] = await ann.list('/sessions');
    await book(ann, second);
    await book(ben, third);
    const { items } = await bookGroup(ann, session, [ann], { restOfRepeat: true });
    assert.deepEqual(
      items.map(({ sessionId, status }) => [sessionId, status]),
      [
        [session.id, 'confirmed'],
        [third.id, 'waitlisted'],
      ],
    );

    await editSession(committee, third, { price: 200 });
    await assert.rejects(bookGroup(cat, session, [cat], { restOfRepeat: true }), { code: 'not_free' });
  });

  test('committee books and cancels for anyone, and the family is told', async () => {
    const { ann, child, committee, session } = await setUp();
    const booking = await book(committee, session, child);
    assert.equal((await readBooking(ann, booking)).bookedBy, committee.id);
    await server.mailbox.next(ann.email, /made you a booking/);
    assert.equal((await cancelBooking(committee, booking)).cancelReason, 'by_club');
    await server.mailbox.next(ann.email, /booking for .* is cancelled/);
  });

  test("the family's upcoming bookings come soonest first, without those cancelled or over", async () => {
    const { club, ann, child, session } = await setUp();
    const inHours = (hours) => addSession(club, { startsAt: server.clock.after({ hours }) });
    const late = await book(ann, session);
    await book(ann, await inHours(1));
    const soon = await book(ann, await inHours(30), child);
    await cancelBooking(ann, await book(ann, await inHours(40)));
    server.clock.advance({ hours: 3 });

    assert.deepEqual(await ann.list('/bookings?upcoming=1&limit=1'), [soon, late]);
    assert.equal((await ann.list('/bookings?limit=3')).length, 4);
  });
});

describe('the waitlist', () => {
  test('a cancellation promotes the oldest waiting booking, and tells that person', async () => {
    const { ann, ben, cat, session, statuses } = await setUp();
    const [first, second, third] = [
      await book(ann, session),
      await book(ben, session),
      await book(cat, session),
    ];
    await cancelBooking(ann, first);

    assert.deepEqual(await statuses(first, second, third), ['cancelled', 'confirmed', 'waitlisted']);
    assert.equal((await readBooking(cat, third)).position, 1);
    await server.mailbox.next(ben.email, /You have a place/);
  });

  test('a higher capacity promotes, and a lower one cannot go below the places taken', async () => {
    const { ann, ben, cat, committee, session, statuses } = await setUp();
    const bookings = [await book(ann, session), await book(ben, session), await book(cat, session)];
    await editSession(committee, session, { capacity: 2 });
    assert.deepEqual(await statuses(...bookings), ['confirmed', 'confirmed', 'waitlisted']);

    const fields = { capacity: "2 places are taken, so capacity can't be less than 2" };
    await assert.rejects(editSession(committee, session, { capacity: 1 }), { status: 409, fields });
    assert.equal((await readSession(ann, session)).capacity, 2);
  });

  test("leaving the club, or removing a child, hands on that family's future places", async () => {
    const { ann, ben, cat, child, session, statuses } = await setUp();
    await book(ann, session, child);
    const [second, third] = [await book(ben, session), await book(cat, session)];
    await ann.delete(`/dependants/${child.id}`);
    assert.deepEqual(await statuses(second, third), ['confirmed', 'waitlisted']);
    await ben.post('/club/leave');
    assert.deepEqual(await statuses(second, third), ['cancelled', 'confirmed']);
  });

  test('someone who waited while the session became free is confirmed, and owes nothing', async () => {
    const { ann, ben, committee, session } = await setUp({ price: 500 });
    await committee.patch('/club', { paymentInstructions: 'Cash on the night' });
    await book(ann, session);
    const waiting = await book(ben, session);
    await ben.post('/payments', {
      itemType: 'session',
      itemId: session.id,
      personRef: ben.id,
      method: 'direct',
    });
    await editSession(committee, session, { price: 0, capacity: 2 });

    const { status, paidWith, price } = await readBooking(ben, waiting);
    const [{ unpaid }] = await ben.list('/clubs');
    assert.deepEqual([status, paidWith, price, unpaid], ['confirmed', 'free', 0, 0]);
  });

  test('P3: after the start nobody books, only committee cancels, and nobody is promoted or told', async () => {
    const { ann, ben, cat, committee, session, statuses } = await setUp();
    const [first, second] = [await book(ann, session), await book(ben, session)];
    server.clock.set(session.startsAt);
    await assert.rejects(book(cat, session), { status: 409, code: 'started' });
    await assert.rejects(cancelBooking(ann, first), { status: 409, code: 'started' });
    await cancelBooking(committee, first);
    await editSession(committee, session, { capacity: 5 });
    await server.sweep();

    assert.deepEqual(await statuses(first, second), ['cancelled', 'waitlisted']);
    assert.ok(!server.mailbox.sentTo(ben.email).some(({ subject }) => subject.includes(session.title)));
  });
});

describe('holds', () => {
  test('Pending payment expiry: after 15 minutes the booking is cancelled and the place is freed', async () => {
    const { ann, session, statuses, placesLeft } = await setUp({ price: 500 });
    const booking = await book(ann, session);
    server.clock.advance({ minutes: 14 });
    await server.sweep();
    assert.deepEqual([await statuses(booking), await placesLeft()], [['pending_payment'], 0]);

    server.clock.advance({ minutes: 1 });
    assert.deepEqual([await statuses(booking), await placesLeft()], [['cancelled'], 1]);
    const beforeSweep = await readBooking(ann, booking);
    await server.sweep();
    assert.deepEqual(await readBooking(ann, booking), beforeSweep);
    await server.mailbox.next(ann.email, /hold .* has run out/);
  });

  test('someone whose hold has just lapsed can book again at once', async () => {
    const { ann, session, statuses } = await setUp({ price: 500 });
    const lapsed = await book(ann, session);
    server.clock.advance({ minutes: 15 });
    assert.deepEqual(await statuses(lapsed, await book(ann, session)), ['cancelled', 'pending_payment']);
  });

  test('a newcomer does not pass the waitlist to a lapsed place, and whoever is promoted gets 15 minutes', async () => {
    const { ann, ben, cat, session, statuses, placesLeft } = await setUp({ price: 500 });
    const [first, second] = [await book(ann, session), await book(ben, session)];
    server.clock.advance({ minutes: 20 });
    assert.equal(await placesLeft(), 0);
    const third = await book(cat, session);
    await server.mailbox.next(ben.email, /Pay within 15 minutes/);

    server.clock.advance({ minutes: 14 });
    await server.sweep();
    assert.deepEqual(await statuses(first, second, third), ['cancelled', 'pending_payment', 'waitlisted']);
  });

  test('a hold that runs out while the server is down is handed on when it starts', async () => {
    const { ann, ben, session, statuses } = await setUp({ price: 500 });
    const [first, second] = [await book(ann, session), await book(ben, session)];
    await server.restart({ meanwhile: () => server.clock.advance({ hours: 2 }) });
    await server.mailbox.next(ben.email, /A place has come free/);
    assert.deepEqual(await statuses(first, second), ['cancelled', 'pending_payment']);
  });

  test('a new price does not change what earlier bookings owe', async () => {
    const { ann, ben, cat, committee, session } = await setUp();
    await book(ann, session);
    const waiting = await book(ben, session);
    await editSession(committee, session, { price: 700, capacity: 3 });

    const owed = [await readBooking(ben, waiting), await book(cat, session)];
    assert.deepEqual(
      owed.map(({ status, price }) => `${status} ${price}`),
      ['confirmed 0', 'pending_payment 700'],
    );
  });
});

describe('a session that is over', () => {
  test('when moved to a later day, drops those who have since left or stopped coaching', async () => {
    const { club, ann, ben, committee, session, statuses } = await setUp();
    const coach = await enrol(club, 'coach');
    await editSession(committee, session, { coachId: coach.id });
    const bookings = [await book(ann, session), await book(ben, session)];
    server.clock.set(session.endsAt);
    for (const leaver of [ann, coach]) await leaver.post('/club/leave');

    const [startsAt, endsAt] = [48, 49].map((hours) => server.clock.after({ hours }));
    assert.equal((await editSession(committee, session, { startsAt, endsAt })).coachId, null);
    assert.deepEqual(await statuses(...bookings), ['cancelled', 'confirmed']);
  });

  test('when cancelled with its later weeks, tells those booked on the weeks to come', async () => {
    const { ann, ben, committee, session } = await setUp(threeWeeks());
    await book(ann, session);
    await book(ben, (await ben.list('/sessions')).at(-1));
    server.clock.set(session.endsAt);
    await committee.post(`/sessions/${session.id}/cancel-rest`);
    await server.sweep();

    await server.mailbox.next(ben.email, /2 weeks of .* will not go ahead/);
    assert.ok(!server.mailbox.sentTo(ann.email).some(({ subject }) => /cancelled/.test(subject)));
  });
});

test("handing on a leaver's places tells of each one, in no more queries for four than for one", async () => {
  const club = await startClub(await createAccount(server));

  async function leaveFrom(titles) {
    const [leaver, next] = await Promise.all([enrol(club), enrol(club)]);
    for (const title of titles) {
      const session = await addSession(club, { title, capacity: 1 });
      await book(leaver, session);
      await book(next, session);
    }
    const queries = await queriesOf(server, 'POST /club/leave', () => leaver.post('/club/leave'));
    for (const title of titles) await server.mailbox.next(next.email, new RegExp(title));
    return queries;
  }

  assert.equal(await leaveFrom(['Sopranos', 'Altos', 'Tenors', 'Basses']), await leaveFrom(['Tutti']));
});
