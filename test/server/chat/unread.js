import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, cancelBooking, editSession } from '../../support/bookings.js';
import { conversation, say, unreadOf, unsay } from '../../support/chat.js';
import { addDependant, addSession, enrol, signInAgain, signUp } from '../../support/people.js';
import { openSocket } from '../../support/socket.js';

const countsOf = (...people) => Promise.all(people.map(unreadOf));
const pickerChanged = (socket) => socket.next(({ what }) => what?.includes('clubs'));

export default (server) => {
  test('the announcements come first, then threads by their latest message, then quiet ones, on pages of any size', async () => {
    const { club, session, ann, ben } = await conversation(server);
    const quiz = await addSession(club, { title: 'Quiz' });
    const later = await addSession(club, { title: 'Later', startsAt: server.clock.after({ days: 9 }) });
    const sooner = await addSession(club, { title: 'Sooner' });
    await editSession(club.founder, await addSession(club), { status: 'cancelled' });
    await say(ben, session, 'First');
    await say(ben, quiz, 'Second');
    await editSession(club.founder, quiz, { title: 'Quiz night', kind: 'event' });

    for (const limit of [1, 2, 3, 50]) {
      const threads = await ann.list(`/threads?limit=${limit}`);
      assert.deepEqual(
        threads.map(({ kind, title, subjectId, latest, unread }) => [
          kind,
          title,
          subjectId,
          latest?.body,
          unread,
        ]),
        [
          ['announcements', 'Announcements', null, undefined, 0],
          ['event', 'Quiz night', quiz.id, 'Second', 0],
          ['session', session.title, session.id, 'First', 1],
          ['session', 'Sooner', sooner.id, undefined, 0],
          ['session', 'Later', later.id, undefined, 0],
        ],
      );
    }
    assert.deepEqual(
      (await ann.list('/threads?unread=1')).map(({ id }) => id),
      [session.id],
    );
    assert.equal((await ann.list('/threads?withQuiet=false')).length, 3);
  });

  test('a message is unread for the booked, their guardians, the coach and earlier authors, and no others', async () => {
    const { club, session, ann, ben, coach } = await conversation(server);
    const parent = await signUp(server);
    const child = await addDependant(parent);
    const guardian = await enrol(club, 'member', { person: parent, dependantIds: [child.id] });
    await book(guardian, session, child);
    const [author, onlooker, waiting] = [await enrol(club), await enrol(club), await enrol(club)];
    await editSession(club.founder, session, { capacity: 3 });
    await book(waiting, session);

    await say(author, session, 'Is there room?');
    await say(ann, session, 'Not now');
    assert.deepEqual(await countsOf(ben, guardian, coach, ann, author), [2, 2, 2, 1, 1]);
    assert.deepEqual(await countsOf(onlooker, waiting, club.founder), [0, 0, 0]);
  });

  test("an announcement is unread for everyone else who is in the club, and in that club's count alone", async () => {
    const [{ club, ann, coach }, other] = [await conversation(server), await conversation(server)];
    const annElsewhere = await enrol(other.club, 'member', { person: ann });
    const invited = await signUp(server);
    await club.founder.post('/invitations', { email: invited.email, role: 'member' });
    await club.founder.post('/announcements', { body: 'The pitch is closed' });

    const newcomer = await enrol(club);
    assert.deepEqual(await countsOf(ann, coach), [1, 1]);
    assert.deepEqual(await countsOf(club.founder, annElsewhere, invited.in(club), newcomer), [0, 0, 0, 0]);
    assert.equal((await newcomer.list('/announcements'))[0].body, 'The pitch is closed');
  });

  test('counts change live, and reading on one device clears the others', async () => {
    const { club, session, ann, ben } = await conversation(server);
    const tablet = (await signInAgain(ann)).in(club);
    const socket = await openSocket(tablet);
    const { position } = await say(ben, session, 'One');
    await pickerChanged(socket);
    assert.equal(await unreadOf(tablet), 1);

    await ann.put(`/threads/${session.id}/read`, { counter: position });
    await pickerChanged(socket);
    assert.equal(await unreadOf(tablet), 0);
  });

  test("editing a session has open apps fetch its thread's details again", async () => {
    const { club, session, ann } = await conversation(server);
    const socket = await openSocket(ann);
    await editSession(club.founder, session, { venue: 'Sports hall' });
    await socket.next(({ what }) => what?.includes('threads'));
    assert.equal((await ann.get(`/threads/${session.id}`)).venue, 'Sports hall');
  });

  test('a read mark never moves back, nor past the end of the thread', async () => {
    const { session, ann, ben } = await conversation(server);
    const readTo = (counter) => ann.put(`/threads/${session.id}/read`, { counter });
    for (const body of ['One', 'Two', 'Three']) await say(ben, session, body);
    await readTo(2);
    await readTo(1);
    assert.equal(await unreadOf(ann), 1);
    await readTo(2 ** 40);
    await say(ben, session, 'Four');
    assert.equal(await unreadOf(ann), 1);
  });

  test('a deletion, or a cancelled booking, takes its messages off the count', async () => {
    const { session, ann, ben, coach } = await conversation(server);
    await say(ben, session, 'Stays');
    await unsay(ben, await say(ben, session, 'Goes'));
    await cancelBooking(ann, (await ann.list('/bookings'))[0]);
    assert.deepEqual(await countsOf(coach, ann), [1, 0]);
  });

  test("a muted thread keeps its own count, and adds nothing to the club's", async () => {
    const { session, ann, ben } = await conversation(server);
    await ann.put(`/threads/${session.id}/muted`, { muted: true });
    await say(ben, session, 'Hello');
    const { muted, unread } = await ann.get(`/threads/${session.id}`);
    assert.deepEqual([muted, unread, await unreadOf(ann)], [true, 1, 0]);

    await ann.put(`/threads/${session.id}/muted`, { muted: false });
    assert.equal(await unreadOf(ann), 1);
  });
};
