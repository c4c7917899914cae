import assert from 'node:assert/strict';
import { test } from 'node:test';
import { conversation, listenTo, messagesIn, numbered, say, unsay } from '../../support/chat.js';
import { addSession, enrol } from '../../support/people.js';
import { openSocket } from '../../support/socket.js';
import { removeFrom, setRole } from '../../support/twoClubs.js';

const bodiesOf = (messages) => messages.map(({ body }) => body);

export default (server) => {
  test('a message reaches all who joined its thread, and nobody else', async () => {
    const { club, session, ann, ben, coach } = await conversation(server);
    const [sender, joined, elsewhere, left] = await Promise.all([
      listenTo(coach, session),
      listenTo(ann, session),
      listenTo(ben, club),
      listenTo(ben, session),
    ]);
    left.send({ type: 'leave', threadId: session.threadId });
    await left.settle();

    const saved = await sender.say('  Bring a coat ');
    assert.deepEqual(await joined.next('message'), { type: 'message', clubId: club.id, message: saved });
    assert.deepEqual(
      [saved.body, saved.threadId, saved.authorId, saved.authorName, saved.authorRole, saved.deletedAt],
      ['Bring a coat', session.threadId, coach.id, 'Cora Whistle', 'coach', null],
    );
    await sender.hear('Bring a coat');
    await Promise.all([elsewhere.settle(), left.settle()]);
    assert.deepEqual([elsewhere.heard(), left.heard()], [[], []]);
    assert.deepEqual(await messagesIn(ben, session), [saved]);
  });

  test('people who write at once are heard by all, once and in the stored order', async () => {
    const { session, ann, ben, coach } = await conversation(server);
    const sockets = await Promise.all([ann, ben, coach].map((person) => listenTo(person, session)));
    await Promise.all(sockets.flatMap((socket, who) => numbered(who, 25).map((body) => socket.say(body))));

    const stored = (await messagesIn(ann, session)).reverse();
    const times = stored.map(({ sentAt }) => sentAt);
    assert.equal(stored.length, 75);
    assert.deepEqual(times, times.toSorted());
    for (const socket of sockets) {
      await socket.hear(stored.at(-1).body);
      assert.deepEqual(socket.heard(), bodiesOf(stored));
    }
  });

  test("a repeated clientId makes one message, and does not clash with another person's", async () => {
    const { session, ann, ben } = await conversation(server);
    const listener = await listenTo(ben, session);
    const [first, again] = await Promise.all([
      say(ann, session, 'Once', 'a'),
      say(ann, session, 'Once', 'a'),
    ]);
    await say(ben, session, 'Mine', 'a');

    assert.equal(again.id, first.id);
    await listener.hear('Mine');
    assert.deepEqual(listener.heard(), ['Once', 'Mine']);
  });

  test('a number serves as a clientId, and one that cannot serve is refused', async () => {
    const { club, session, ann } = await conversation(server);
    const socket = await listenTo(ann, session);
    assert.deepEqual(await socket.say('Once', 0), await socket.say('Once', 0));
    await assert.rejects(socket.say('', 1), { status: 400 });
    for (const clientId of ['x'.repeat(121), {}]) {
      socket.send({ type: 'message', clubId: club.id, threadId: session.id, clientId, body: 'Never' });
      await socket.next(({ error }) => error?.fields?.clientId);
    }
    assert.deepEqual(bodiesOf(await messagesIn(ann, session)), ['Once']);
  });

  test('catching up gives exactly what was missed, deletions included', async () => {
    const { session, ann, ben } = await conversation(server);
    const old = await say(ann, session, 'Old');
    await say(ann, session, 'Seen');
    const { counter } = await ben.get(`/threads/${session.id}/messages`);
    await say(ann, session, 'Missed');
    await unsay(ann, old);

    const missed = await ben.get(`/threads/${session.id}/changes?after=${counter}`);
    assert.deepEqual(bodiesOf(missed.items), ['Missed', '']);
    assert.equal(missed.items[1].id, old.id);
    assert.deepEqual((await ben.get(`/threads/${session.id}/changes?after=${missed.counter}`)).items, []);
  });

  test('a restart in mid-conversation loses and repeats nothing', async () => {
    const { club, session, ann, ben } = await conversation(server);
    const [sender, listener] = [await listenTo(ann, session), await listenTo(ben, session)];
    const bodies = numbered('Line', 30);
    for (const body of bodies) {
      sender.send({ type: 'message', clubId: club.id, threadId: session.id, clientId: body, body });
    }
    await listener.hear('Line 1');
    await server.restart();

    const resender = await listenTo(ann, session);
    for (const body of bodies) await resender.say(body, body);
    const heard = listener.heard();
    const { items } = await ben.get(`/threads/${session.id}/changes?after=${heard.length}`);
    assert.deepEqual([...heard, ...bodiesOf(items)], bodies);
  });

  test('messages page newest first, and a new one does not shift the pages', async () => {
    const { session, ann } = await conversation(server);
    for (const body of numbered('Line', 3)) await say(ann, session, body);
    const path = `/threads/${session.id}/messages?limit=2`;
    const first = await ann.get(path);
    await say(ann, session, 'Line 4');
    const second = await ann.get(`${path}&after=${first.next}`);

    assert.deepEqual(bodiesOf([...first.items, ...second.items]), ['Line 3', 'Line 2', 'Line 1']);
    assert.equal(second.next, null);
    await assert.rejects(ann.get(`${path}&after=yesterday`), { status: 400 });
  });

  test('2,000 emoji are a valid message, and markup is stored as typed', async () => {
    const { session, ann } = await conversation(server);
    for (const body of ['🎩'.repeat(2000), `<b>Bold</b> & "quoted" 'text'\n\nnull`]) {
      assert.equal((await say(ann, session, body)).body, body);
    }
  });

  test('a bad message gets an error with its clientId, and the socket carries on', async () => {
    const { session, ann } = await conversation(server);
    const socket = await listenTo(ann, session);
    for (const body of ['', ' \n ', 'x'.repeat(2001), 'a\0b', 7, undefined]) {
      await assert.rejects(socket.say(body), { status: 400 });
    }
    await assert.rejects(socket.say('x'.repeat(20_000)), { status: 413 });
    await socket.say('Fine');
    assert.deepEqual(bodiesOf(await messagesIn(ann, session)), ['Fine']);
  });

  test("R3: a removed person's socket gets nothing more of that club, and still hears their other", async () => {
    const [ours, other] = [await conversation(server), await conversation(server)];
    await enrol(other.club, 'member', { person: ours.ann });
    const [removed, staying] = [
      await listenTo(ours.ann, ours.session),
      await listenTo(ours.ben, ours.session),
    ];
    removed.send({ type: 'join', clubId: other.club.id, threadId: other.session.id });
    await removed.next('joined');

    await removeFrom(ours.club, ours.ann);
    await removed.next('role');
    const before = removed.frames.length;
    await unsay(ours.ben, await staying.say('After'));
    await staying.next('deleted');
    await staying.next(({ what }) => what?.includes('threads'));
    await say(other.ben, other.session, 'Elsewhere');
    await removed.hear('Elsewhere');

    assert.deepEqual(
      removed.frames.slice(before).filter(({ clubId }) => clubId === ours.club.id),
      [],
    );
    await assert.rejects(removed.say('Let me back'), { status: 403, code: 'not_in_club' });
  });

  test('someone taken off the committee cannot announce from the socket that they had open', async () => {
    const { club } = await conversation(server);
    const officer = await enrol(club, 'committee');
    const socket = await listenTo(officer, club);
    await socket.say('While in office');
    await setRole(club, officer, 'member');
    await assert.rejects(socket.say('Afterwards'), { status: 403 });
  });

  test('a socket joins 100 threads at most', async () => {
    const { club, ann } = await conversation(server);
    const repeatUntil = server.clock.after({ weeks: 51 }).slice(0, 10);
    for (let made = 0; made < 2; made += 1) await addSession(club, { repeatUntil });
    const [extra, ...sessions] = (await ann.list('/sessions?limit=200')).slice(0, 101);
    const socket = await openSocket(ann);
    for (const { id } of sessions) socket.send({ type: 'join', clubId: club.id, threadId: id });
    socket.send({ type: 'join', clubId: club.id, threadId: extra.id });
    const { threadId, error } = await socket.next('error');
    assert.deepEqual([threadId, error.code], [extra.id, 'too_many_threads']);
  });
};
