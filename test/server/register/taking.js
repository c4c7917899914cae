import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { book, cancelBooking, editSession, readSession } from '../../support/bookings.js';
import { addSession, enrol, memberRow } from '../../support/people.js';
import { markAll, readLines, sendMarks, setUpRegister } from '../../support/registers.js';
import { openSocket } from '../../support/socket.js';

const namesOf = (lines) => lines.map(({ name }) => name);

export default function taking(server) {
  test('it lists everyone with a place by name, page by page, and nobody who waits or has cancelled', async () => {
    const { club, coach, parent, children, sister } = await setUpRegister(server);
    const session = await addSession(club, { coachId: coach.id, capacity: 3 });
    await cancelBooking(parent, await book(parent, session));
    for (const child of [...children.toReversed(), sister]) await book(parent, session, child);

    const lines = await coach.list(`/sessions/${session.id}/register?limit=2`);
    assert.deepEqual(namesOf(lines), ['Ada', 'Ben', 'Cy']);
    assert.ok(lines.every(({ mark, takenAt, walkIn }) => mark === null && takenAt === null && !walkIn));
  });

  test('a walk-in joins the register without taking a place, and each mark says who took it', async () => {
    const { coach, session, children, sister } = await setUpRegister(server);
    const { items, refused } = await markAll(coach, session, [children[0], sister], 'late');

    assert.deepEqual(refused, []);
    assert.deepEqual(
      items.map(({ name, mark, walkIn, takenByName }) => `${name} ${mark} ${walkIn} ${takenByName}`),
      [
        'Ada late false Dan Whitlock',
        'Ben null false null',
        'Cy null false null',
        'Zoë Møller late true Dan Whitlock',
      ],
    );
    assert.deepEqual(await readLines(coach, session), items);
    assert.equal((await readSession(coach, session)).placesLeft, 17);
  });

  test('a mark for someone outside the club is refused with its reason, and blocks no other', async () => {
    const { club, coach, session, children, onServer } = await setUpRegister(server);
    const leaver = await enrol(club);
    await leaver.post('/club/leave');
    const outsiders = [{ id: randomUUID() }, leaver];
    const { refused } = await markAll(coach, session, [...outsiders, children[0]], 'present');

    assert.deepEqual(
      refused,
      outsiders.map(({ id }) => ({ personRef: id, reason: 'This person is not in the club' })),
    );
    assert.deepEqual(await onServer(), { Ada: 'present' });
  });

  test('a child who was booked, and left the club before the marks arrived, is still marked', async () => {
    const { club, coach, session, children, onServer } = await setUpRegister(server);
    await club.founder.delete(`/members/${(await memberRow(club, children[0])).id}`);
    await markAll(coach, session, [children[0]], 'present');
    assert.deepEqual(await onServer(), { Ada: 'present' });
  });

  test('marks for a cancelled session are refused with that reason', async () => {
    const { coach, session, sister, onServer } = await setUpRegister(server);
    await editSession(coach, session, { status: 'cancelled' });
    const { refused } = await markAll(coach, session, [sister], 'present');
    assert.deepEqual(refused, [{ personRef: sister.id, reason: 'The session was cancelled' }]);
    assert.deepEqual(await onServer(), {});
  });

  test('an unknown mark, a time that is not one, and 1,001 marks are each refused whole', async () => {
    const { coach, session, sister, onServer } = await setUpRegister(server);
    const good = [sister, 'present'];
    for (const marks of [
      [good, [sister, 'asleep']],
      [good, [sister, 'late', 'teatime']],
      Array(1001).fill(good),
    ]) {
      await assert.rejects(sendMarks(coach, session, marks), { status: 400 });
    }
    assert.deepEqual(await onServer(), {});
  });

  test("a device is given the coming week's registers: a coach's own, and all of them for committee", async () => {
    const { club, coach } = await setUpRegister(server);
    const add = (title, days, coachId) =>
      addSession(club, { title, coachId, startsAt: server.clock.after({ days }) });
    await Promise.all([add('Next week', 7, coach.id), add('Far off', 9, coach.id), add('Uncoached', 2)]);
    await editSession(coach, await add('Called off', 1, coach.id), { status: 'cancelled' });
    const titles = async (person) => (await person.list('/registers?limit=1')).map(({ title }) => title);

    assert.deepEqual(await titles(coach), ['Nets', 'Next week']);
    assert.deepEqual(await titles(club.founder), ['Nets', 'Uncoached', 'Next week']);
    assert.deepEqual(
      (await coach.list('/registers')).map(({ people }) => namesOf(people)),
      [['Ada', 'Ben', 'Cy'], []],
    );
    server.clock.advance({ days: 2 });
    assert.deepEqual(await titles(coach), ['Next week', 'Far off']);
  });

  test('a family sees its own marks on its bookings, and its open app hears of them', async () => {
    const { club, coach, parent, session, children } = await setUpRegister(server);
    const sockets = await Promise.all([openSocket(parent), openSocket(club.founder)]);
    await sendMarks(coach, session, [
      [children[0], 'late'],
      [children[1], 'absent'],
    ]);
    await sockets[0].next(({ what }) => what?.includes('bookings'));
    await sockets[1].next(({ what }) => what?.includes('attendance'));
    sockets.forEach((socket) => socket.close());

    const marks = (await parent.list('/bookings')).map(({ name, mark }) => `${name} ${mark}`);
    assert.deepEqual(marks.sort(), ['Ada late', 'Ben absent', 'Cy null']);

    server.clock.advance({ hours: 2 });
    const listedFor = async (person) =>
      (await person.list('/sessions?past=1'))[0].familyMarks.map(({ name, mark }) => `${name} ${mark}`);
    assert.deepEqual(await listedFor(parent), ['Ada late', 'Ben absent']);
    assert.deepEqual(await listedFor(await enrol(club)), []);
  });

  test("Download my data has a family's marks, and tells a coach nothing of whom they marked", async () => {
    const { coach, parent, session, sister } = await setUpRegister(server);
    await markAll(coach, session, [sister], 'late');
    const [{ person, mark, session: title }] = (await parent.get('/me/data')).attendance;
    assert.deepEqual([person, mark, title], ['Zoë Møller', 'late', 'Nets']);

    const coachData = await coach.get('/me/data');
    assert.equal(coachData.marksTakenByMe.length, 1);
    assert.doesNotMatch(JSON.stringify(coachData), new RegExp(`Møller|${sister.id}`));
  });

  test("a deleted child's marks go, and a deleted coach's stay without their name", async () => {
    const { club, coach, parent, session, children } = await setUpRegister(server);
    await markAll(coach, session, [...children, coach], 'present');
    await parent.delete(`/dependants/${children[0].id}`);
    await coach.delete('/me', { password: coach.password });

    const lines = await readLines(club.founder, session);
    assert.deepEqual(
      lines.map(({ name, mark, takenBy, takenByName }) => `${name} ${mark} ${takenBy} ${takenByName}`),
      ['Ben present null null', 'Cy present null null'],
    );
  });
}
