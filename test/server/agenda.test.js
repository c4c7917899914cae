import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import ICAL from 'ical.js';
import { later } from '../../server/src/moments.js';
import { book, cancelBooking, editSession } from '../support/bookings.js';
import { clubContents } from '../support/catalogue.js';
import { clientFor } from '../support/client.js';
import { addSession, enrol, memberRow } from '../support/people.js';
import { startServer } from '../support/server.js';
import { twoClubFamily } from '../support/twoClubFamily.js';

const server = await startServer();
after(server.stop);

const titles = (entries) => entries.map(({ title }) => title);
const clashesWith = (person, session) => person.list(`/sessions/${session.id}/clashes`);

describe('the agenda', () => {
  test('holds bookings and duties from every club, each with its club, people and clashes', async () => {
    const { parent, ben, drama, rehearsal } = await twoClubFamily(server);
    await book(parent.in(drama), rehearsal, ben);
    await enrol(drama, 'coach', { person: parent });
    await addSession(drama, { title: 'Lighting', startsAt: rehearsal.endsAt, coachId: parent.id });

    const agenda = await parent.list('/agenda?limit=1');
    assert.deepEqual(
      agenda.map(({ title, clubName, people: [{ name, status }], clashes }) => [
        title,
        clubName,
        name,
        status,
        titles(clashes),
      ]),
      [
        ['Stage 4 lesson', 'Otters Swimming', 'Ada Taylor', 'confirmed', ['Panto rehearsal']],
        ['Panto rehearsal', 'Footlights Drama', 'Ben Taylor', 'confirmed', ['Stage 4 lesson']],
        ['Lighting', 'Footlights Drama', parent.name, 'coaching', []],
      ],
    );
  });

  test('shows two of the family on one session as one entry, with no clash', async () => {
    const { parent, swim, lesson } = await twoClubFamily(server);
    await book(parent.in(swim), lesson);
    const [entry, ...others] = await parent.list('/agenda');
    assert.deepEqual([entry.people.length, entry.clashes, others], [2, [], []]);
    assert.deepEqual(await clashesWith(parent.in(swim), lesson), []);
  });

  test('drops a cancelled booking, a lapsed hold, a cancelled session and a club that was left', async () => {
    const { parent, ben, swim, drama, rehearsal } = await twoClubFamily(server);
    const atDrama = parent.in(drama);
    await cancelBooking(atDrama, await book(atDrama, await addSession(drama), ben));
    await book(atDrama, await addSession(drama, { price: 500 }), ben);
    await book(atDrama, rehearsal, ben);
    await editSession(drama.founder, rehearsal, { status: 'cancelled' });
    server.clock.advance({ minutes: 16 });
    assert.deepEqual(titles(await parent.list('/agenda')), ['Stage 4 lesson']);

    await parent.in(swim).post('/club/leave');
    assert.deepEqual(await parent.list('/agenda'), []);
  });
});

describe('a clash', () => {
  test('is known before booking, and does not stop it', async () => {
    const { parent, ben, drama, rehearsal } = await twoClubFamily(server);
    const [clash] = await clashesWith(parent.in(drama), rehearsal);
    assert.deepEqual(
      [clash.title, clash.clubName, clash.laterWeek],
      ['Stage 4 lesson', 'Otters Swimming', false],
    );
    assert.equal((await book(parent.in(drama), rehearsal, ben)).status, 'confirmed');
  });

  test('is found in a later week of a repeat', async () => {
    const { parent, ada, swim, drama } = await twoClubFamily(server);
    const startsAt = server.clock.after({ days: 4 });
    const repeat = await addSession(drama, {
      startsAt,
      repeatUntil: later(startsAt, { days: 20 }).slice(0, 10),
    });
    const allDay = {
      startsAt: later(startsAt, { days: 6, hours: 20 }),
      endsAt: later(startsAt, { days: 7, hours: 4 }),
    };
    await book(parent.in(swim), await addSession(swim, { title: 'Gala', ...allDay }), ada);

    const clashes = await clashesWith(parent.in(drama), repeat);
    assert.deepEqual([titles(clashes), clashes[0].laterWeek], [['Gala'], true]);
  });

  test("tells a club's committee nothing of the family's other club or child", async () => {
    const { parent, ben, swim, drama, rehearsal } = await twoClubFamily(server);
    const { founder } = drama;
    const booking = await book(founder, rehearsal, ben);
    const paths = [
      ...['/agenda', '/clubs', '/members', '/log', `/bookings/${booking.id}`],
      `/members/${(await memberRow(drama, parent)).id}`,
      ...['', '/bookings', `/clashes?personRef=${ben.id}`].map((part) => `/sessions/${rehearsal.id}${part}`),
    ];
    const seen = [
      booking,
      await clubContents(server, drama),
      await Promise.all(paths.map((path) => founder.get(path))),
    ];
    assert.match(JSON.stringify(seen), /Ben Taylor/);
    assert.doesNotMatch(JSON.stringify(seen), new RegExp(`Otters|Stage 4|Ada Taylor|${swim.id}`));
  });
});

describe('the calendar feed', () => {
  const statusAt = async (url) => (await fetch(url)).status;

  async function eventsAt(url) {
    const response = await fetch(url);
    assert.match(response.headers.get('Content-Type'), /^text\/calendar/);
    const events = ICAL.Component.fromString(await response.text()).getAllSubcomponents('vevent');
    const fieldsOf = (event) => event.getAllProperties().map((field) => [field.name, field.getFirstValue()]);
    return events.map((event) => Object.fromEntries(fieldsOf(event)));
  }

  test('is off until asked for, and its address can be renewed or ended', async () => {
    const { parent } = await twoClubFamily(server);
    assert.deepEqual(await parent.get('/calendar'), { url: null });
    const first = await parent.post('/calendar');
    assert.deepEqual(await parent.get('/calendar'), first);

    const second = await parent.post('/calendar');
    assert.deepEqual([await statusAt(first.url), await statusAt(second.url)], [404, 200]);
    await parent.delete('/calendar');
    assert.equal(await statusAt(second.url), 404);
  });

  test('is read by another parser, and follows a session that moves and is then cancelled', async () => {
    const { parent, swim, lesson } = await twoClubFamily(server);
    const { url } = await parent.post('/calendar');
    const [booked] = await eventsAt(url);
    assert.deepEqual(
      [booked.summary, booked.description, booked.location, booked.status, booked.dtstart.toUnixTime()],
      [
        'Stage 4 lesson – Ada Taylor',
        'Otters Swimming',
        'Town baths',
        'CONFIRMED',
        Math.floor(Date.parse(lesson.startsAt) / 1000),
      ],
    );

    server.clock.advance({ minutes: 1 });
    await editSession(swim.founder, lesson, { startsAt: later(lesson.startsAt, { minutes: 10 }) });
    const [moved] = await eventsAt(url);
    assert.deepEqual(
      [moved.uid, moved.dtstart.toUnixTime() - booked.dtstart.toUnixTime()],
      [booked.uid, 600],
    );
    assert.ok(moved.sequence > booked.sequence);

    await editSession(swim.founder, lesson, { status: 'cancelled' });
    const [cancelled] = await eventsAt(url);
    assert.deepEqual([cancelled.uid, cancelled.status], [booked.uid, 'CANCELLED']);
  });

  test("keeps a club's words as text", async () => {
    const { parent, swim, lesson } = await twoClubFamily(server);
    const words = `${'🏊'.repeat(30)}; a, b\\c\nEND:VEVENT\nBEGIN:VEVENT`;
    await editSession(swim.founder, lesson, { title: words, venue: words });
    const events = await eventsAt((await parent.post('/calendar')).url);
    assert.deepEqual(
      events.map(({ summary, location }) => [summary, location]),
      [[`${words} – Ada Taylor`, words]],
    );
  });

  test('ends with a password reset', async () => {
    const { parent } = await twoClubFamily(server);
    const { url } = await parent.post('/calendar');
    const { email } = parent;
    await clientFor(server).post('/auth/forgot', { email });
    const code = await server.mailbox.nextCode(email);
    await clientFor(server).post('/auth/reset', { email, code, password: randomUUID() });
    assert.equal(await statusAt(url), 404);
  });
});
