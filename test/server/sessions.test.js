import assert from 'node:assert/strict';
import { after, afterEach, describe, test } from 'node:test';
import { addDays, formatTime } from '#rules/dates.js';
import { book, cancelBooking, editSession, readBooking, readSession } from '../support/bookings.js';
import { addDependant, addSession, createAccount, enrol, memberRow, startClub } from '../support/people.js';
import { startServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';

const server = await startServer();
after(server.stop);
afterEach(server.clock.reset);

const inHours = (hours) => server.clock.after({ hours });
const inWeeks = (weeks) => addDays(inHours(72).slice(0, 10), weeks * 7);
const newClub = async () => startClub(await createAccount(server));
const titles = async (person, query = '') =>
  (await person.list(`/sessions${query}`)).map(({ title }) => title);

async function subjectsFor(person, pattern) {
  await server.sweep();
  return server.mailbox
    .sentTo(person.email)
    .map(({ subject }) => subject)
    .filter((subject) => pattern.test(subject));
}

describe('creating', () => {
  test('a new session has its details, all its places, a thread and a coach', async () => {
    const club = await newClub();
    const coach = await enrol(club, 'coach', { name: 'Dan Whitlock' });
    const session = await addSession(club, {
      kind: 'event',
      title: ' Gala ',
      capacity: 30,
      coachId: coach.id,
    });

    const { kind, title, status, placesLeft, coachName, threadId, repeatId } = session;
    assert.deepEqual(
      { kind, title, status, placesLeft, coachName, threadId, repeatId },
      {
        kind: 'event',
        title: 'Gala',
        status: 'scheduled',
        placesLeft: 30,
        coachName: 'Dan Whitlock',
        threadId: session.id,
        repeatId: null,
      },
    );
  });

  test("a thread's kind equals its session's kind", async () => {
    const club = await newClub();
    const { threadId } = await addSession(club, { kind: 'event' });

    const thread = await club.founder.get(`/threads/${threadId}`);
    assert.equal(thread.kind, 'event');
  });

  test('bad input gets an error at its field and makes nothing', async () => {
    const club = await newClub();
    const member = await enrol(club);
    const bad = {
      capacity: [0, 501, 1.5, '3', null],
      price: [-1, 0.5, 2 ** 31],
      title: ['', ' ', 'x'.repeat(121), 'a\0'],
      endsAt: [inHours(1), 'tomorrow', '2027-02-30T10:00:00Z'],
      coachId: [member.id, 'dan'],
      repeatUntil: [inWeeks(-1), inWeeks(53)],
      kind: ['party'],
    };
    for (const [field, values] of Object.entries(bad)) {
      for (const value of values) {
        const refusal = await addSession(club, { [field]: value }).catch((error) => error);
        assert.deepEqual([refusal.status, Object.keys(refusal.fields)], [400, [field]], `${field}: ${value}`);
      }
    }
    assert.deepEqual(await titles(club.founder), []);
  });

  test('D3: a weekly repeat stays at 18:00 local time when the clocks go forward', async () => {
    const club = await newClub();
    const first = await addSession(club, { startsAt: '2099-03-18T18:00:00Z', repeatUntil: '2099-04-08' });
    const starts = (await club.founder.list('/sessions')).map(({ startsAt }) => startsAt);

    assert.equal(first.laterRepeats, 3);
    assert.deepEqual(
      starts.map((start) => start.slice(5, 16)),
      ['03-18T18:00', '03-25T18:00', '04-01T17:00', '04-08T17:00'],
    );
    assert.ok(starts.every((start) => formatTime(start, 'Europe/London') === '18:00'));
  });
});

describe('listing', () => {
  test('sessions are listed soonest first until they end, and then as past, latest first', async () => {
    const club = await newClub();
    await addSession(club, { title: 'Later', startsAt: inHours(5) });
    await addSession(club, { title: 'Long ago', startsAt: inHours(-50) });
    await addSession(club, { title: 'Tour', startsAt: inHours(-200), endsAt: inHours(1) });
    await addSession(club, { title: 'Just over', startsAt: inHours(-1.1) });
    await addSession(club, { title: 'On now', startsAt: inHours(-0.5) });

    assert.deepEqual(await titles(club.founder), ['Tour', 'On now', 'Later']);
    assert.deepEqual(await titles(club.founder, '?past=1&limit=1'), ['Just over', 'Long ago']);
  });

  test('paging gives each session once, even those that start together', async () => {
    const club = await newClub();
    const year = { startsAt: inHours(48), repeatUntil: inWeeks(52) };
    await Promise.all([addSession(club, year), addSession(club, year)]);

    assert.equal((await club.founder.get('/sessions')).items.length, 50);
    const ids = (await club.founder.list('/sessions?limit=7')).map(({ id }) => id);
    assert.deepEqual([ids.length, new Set(ids).size], [106, 106]);
  });

  test("the filters give a category, the family's bookings and a coach's sessions", async () => {
    const club = await newClub();
    const person = await createAccount(server);
    const child = await addDependant(person);
    const coach = await enrol(club, 'coach', { person, dependantIds: [child.id] });
    const match = await addSession(club, { title: 'Match', category: 'Matches', startsAt: inHours(1) });
    const drills = await addSession(club, { title: 'Drills', coachId: coach.id, startsAt: inHours(30) });
    await book(coach, match, child);
    await cancelBooking(coach, await book(coach, drills));
    await book(club.founder, drills);

    assert.deepEqual(await titles(coach, '?category=Matches'), ['Match']);
    assert.deepEqual(await titles(coach, '?mine=1'), ['Match']);
    assert.deepEqual(await titles(coach, '?coaching=true'), ['Drills']);
    assert.deepEqual(await titles(coach, '?mine=1&category=Training'), []);
    assert.deepEqual(
      (await coach.list('/sessions')).map(({ familyStatus }) => familyStatus),
      ['confirmed', null],
    );

    server.clock.advance({ hours: 3 });
    assert.deepEqual(await titles(coach, '?mine=1&past=1'), ['Match']);
    assert.deepEqual(await coach.list('/sessions/categories?limit=1'), [
      { name: 'Matches', upcoming: false },
      { name: 'Training', upcoming: true },
    ]);
  });

  test('the picker gives the next booking or duty in each club', async () => {
    const [club, other, quiet] = await Promise.all([newClub(), newClub(), newClub()]);
    const coach = await enrol(club, 'coach');
    await Promise.all([other, quiet].map((each) => enrol(each, 'member', { person: coach })));
    const duty = await addSession(club, { coachId: coach.id, startsAt: inHours(3) });
    await book(coach, await addSession(club));
    const booked = await addSession(other, { title: 'Rehearsal' });
    await book(coach.in(other), booked);

    const rows = await coach.list('/clubs');
    const nextOf = ({ id, title, startsAt }, isDuty) => ({ sessionId: id, title, startsAt, duty: isDuty });
    assert.deepEqual(
      [club, other, quiet].map(({ id }) => rows.find((row) => row.id === id).next),
      [nextOf(duty, true), nextOf(booked, false), null],
    );
  });

  test('open apps are told when a session is added or booked', async () => {
    const club = await newClub();
    const socket = await openSocket(await enrol(club));
    const told = () => socket.next(({ clubId, what }) => clubId === club.id && what?.includes('sessions'));
    const session = await addSession(club);
    await told();
    await book(club.founder, session);
    assert.ok((await told()).what.includes('bookings'));
    socket.close();
  });
});

describe('editing', () => {
  test('a new time or venue marks a session changed and tells those booked; a new title does neither', async () => {
    const club = await newClub();
    const [member, bystander, coach] = await Promise.all([enrol(club), enrol(club), enrol(club, 'coach')]);
    const session = await addSession(club, { coachId: coach.id });
    const booking = await book(member, session);

    assert.equal(
      (await editSession(club.founder, session, { title: 'Nets', venue: session.venue })).status,
      'scheduled',
    );
    assert.deepEqual(await subjectsFor(member, /changed/), []);

    const startsAt = inHours(47);
    assert.equal(
      (await editSession(club.founder, session, { startsAt, venue: 'The barn' })).status,
      'changed',
    );
    assert.equal((await readBooking(member, booking)).startsAt, startsAt);
    assert.match((await server.mailbox.next(member.email, /Nets has changed/)).text, /The barn/);
    assert.equal((await subjectsFor(coach, /changed/)).length, 1);
    assert.deepEqual(await subjectsFor(bystander, /changed/), []);
  });

  test('of two edits made on one copy, the second is refused, even if the clock has not moved on', async () => {
    const club = await newClub();
    const { id, updatedAt } = await addSession(club);
    server.clock.advance({ minutes: -1 });
    const edit = (venue) => club.founder.send('PATCH', `/sessions/${id}`, { updatedAt, venue });
    const [won, lost] = (await Promise.all([edit('North'), edit('South')])).sort(
      (a, b) => a.status - b.status,
    );

    assert.deepEqual([won.status, lost.status, lost.body.error.code], [200, 409, 'outdated']);
    assert.equal(Date.parse(won.body.updatedAt), Date.parse(updatedAt) + 1);
    assert.equal((await readSession(club.founder, { id })).venue, won.body.venue);
  });

  test('an edit cannot put the start after the end that is stored', async () => {
    const club = await newClub();
    await assert.rejects(editSession(club.founder, await addSession(club), { startsAt: inHours(60) }), {
      status: 400,
      fields: { endsAt: 'The end must be later than the start' },
    });
  });

  test('a coach may send the price and coach unchanged, but not change them', async () => {
    const club = await newClub();
    const coach = await enrol(club, 'coach');
    const session = await addSession(club, { price: 300, coachId: coach.id });

    await editSession(coach, session, { price: 300, coachId: coach.id, title: 'Nets' });
    await assert.rejects(editSession(coach, session, { price: 0, title: 'Free nets' }), { status: 403 });
    await assert.rejects(editSession(coach, session, { coachId: null }), { status: 403 });
    assert.deepEqual(await titles(coach), ['Nets']);
  });

  test('a coach who becomes a member, or leaves, is cleared from future sessions only', async () => {
    const club = await newClub();
    const [demoted, leaver] = await Promise.all([enrol(club, 'coach'), enrol(club, 'coach')]);
    const past = await addSession(club, { coachId: leaver.id, startsAt: inHours(-5) });
    await Promise.all([demoted, leaver].map(({ id }) => addSession(club, { coachId: id })));
    await club.founder.patch(`/members/${(await memberRow(club, demoted)).id}`, { role: 'member' });
    await leaver.post('/club/leave');

    assert.deepEqual(
      (await club.founder.list('/sessions')).map(({ coachId }) => coachId),
      [null, null],
    );
    assert.equal((await readSession(club.founder, past)).coachId, leaver.id);
  });
});

describe('cancelling', () => {
  test('cancelling a session cancels its bookings and its waitlist, tells them, and is final', async () => {
    const club = await newClub();
    const members = await Promise.all([enrol(club), enrol(club)]);
    const session = await addSession(club, { capacity: 1 });
    for (const member of members) await book(member, session);
    await editSession(club.founder, session, { status: 'cancelled' });

    for (const member of members) {
      const [{ status, cancelReason }] = await member.list('/bookings');
      assert.deepEqual([status, cancelReason], ['cancelled', 'session_cancelled']);
      assert.equal((await subjectsFor(member, /training/)).length, 1);
    }
    await assert.rejects(book(members[0], session), { status: 409, code: 'cancelled' });
    await assert.rejects(editSession(club.founder, session, { status: 'scheduled' }), { code: 'cancelled' });
  });

  test("cancelling the rest of a repeat sends one notice, and spares earlier weeks and another coach's", async () => {
    const club = await newClub();
    const [member, coach] = await Promise.all([enrol(club), enrol(club, 'coach')]);
    const first = await addSession(club, { repeatUntil: inWeeks(4), coachId: coach.id });
    const weeks = await member.list('/sessions');
    await editSession(club.founder, weeks[3], { coachId: club.founder.id });
    await member.post(`/sessions/${first.id}/group-bookings`, {
      personRefs: [member.id],
      restOfRepeat: true,
    });

    assert.deepEqual(await coach.post(`/sessions/${weeks[1].id}/cancel-rest`), { cancelled: 3 });
    assert.deepEqual(
      (await member.list('/sessions')).map(({ status }) => status),
      ['scheduled', 'cancelled', 'cancelled', 'scheduled', 'cancelled'],
    );
    assert.equal((await member.list('/sessions?goingAhead=1')).length, 2);
    assert.equal((await member.list('/bookings?upcoming=1')).length, 2);
    assert.equal((await subjectsFor(member, /cancelled/)).length, 1);
  });
});
