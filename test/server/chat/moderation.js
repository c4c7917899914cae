import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allContents } from '../../support/catalogue.js';
import { conversation, listenTo, messagesIn, say, unreadOf, unsay } from '../../support/chat.js';

const bodiesIn = async (person, thread) => (await messagesIn(person, thread)).map(({ body }) => body);
const report = (person, message, reason) => person.post(`/messages/${message.id}/report`, { reason });

export default (server) => {
  test('a deletion reaches all who joined, once, and the row stays with no text anywhere', async () => {
    const { club, session, ann, ben } = await conversation(server);
    const listener = await listenTo(ben, session);
    const message = await say(ann, session, 'Regrettable words');
    await Promise.all([unsay(ann, message), unsay(ann, message)]);
    await listener.say('Next');
    await listener.hear('Next');

    const deletions = listener.frames.filter(({ type }) => type === 'deleted');
    assert.deepEqual(
      deletions.map(({ clubId, threadId, messageId }) => [clubId, threadId, messageId]),
      [[club.id, session.threadId, message.id]],
    );
    const [, row] = await messagesIn(ben, session);
    assert.deepEqual([row.id, row.body, typeof row.deletedAt], [message.id, '', 'string']);
    assert.doesNotMatch((await allContents(server)).join(), /Regrettable/);
  });

  test("a deleted message's text reaches a member by no route, though a report keeps it for committee", async () => {
    const { club, session, ann, ben } = await conversation(server);
    const [chat, notice] = [
      await say(ann, session, 'Unkind', 'key'),
      await say(club.founder, club, 'Unkind too'),
    ];
    await Promise.all([report(ben, chat), report(ben, notice)]);
    await Promise.all([unsay(ann, chat), unsay(club.founder, notice)]);

    const inThreads = [session, club].flatMap(({ id }) =>
      ['', '/messages', '/changes'].map((part) => `/threads/${id}${part}`),
    );
    for (const path of ['/threads', '/announcements', '/me/data', ...inThreads]) {
      for (const person of [ann, ben])
        assert.doesNotMatch(JSON.stringify(await person.get(path)), /Unkind/, path);
    }
    assert.equal((await say(ann, session, 'Unkind', 'key')).body, '');
    const copies = (await club.founder.list('/reports')).map(({ body }) => body);
    assert.deepEqual(copies.sort(), ['Unkind', 'Unkind too']);
  });

  test('committee is told of a report, and removing the message settles every report of it', async () => {
    const { club, session, ann, ben, coach } = await conversation(server);
    const message = await say(ann, session, 'Cheap watches');
    await report(ben, message, 'Spam');
    await report(ben, message, 'Spam again');
    await report(coach, message);
    const mail = await server.mailbox.next(club.founder.email, /has been reported/);
    assert.doesNotMatch(mail.text, /watches/);

    const open = await club.founder.list('/reports?limit=1');
    assert.deepEqual(
      open.map(({ reporterName, reason, authorName, threadTitle }) => [
        reporterName,
        reason,
        authorName,
        threadTitle,
      ]),
      [
        ['Cora Whistle', '', 'Ann Archer', session.title],
        ['Ben Baker', 'Spam', 'Ann Archer', session.title],
      ],
    );
    await club.founder.patch(`/reports/${open[0].id}`, { status: 'removed' });

    assert.deepEqual(await bodiesIn(ben, session), ['']);
    assert.deepEqual(await club.founder.list('/reports'), []);
    const settled = await club.founder.list('/reports?settled=1');
    assert.deepEqual(
      settled.map(({ status }) => status),
      ['removed', 'removed'],
    );
    const [{ kind, personRef }] = await club.founder.list('/log');
    assert.deepEqual([kind, personRef], ['message.removed', ann.id]);
    await assert.rejects(report(club.founder, message), { status: 409, code: 'message_deleted' });
  });

  test('a dismissed report leaves the message standing', async () => {
    const { club, session, ann, ben } = await conversation(server);
    await report(ben, await say(ann, session, 'Harmless'));
    const [{ id }] = await club.founder.list('/reports');
    await club.founder.patch(`/reports/${id}`, { status: 'dismissed' });
    assert.deepEqual(await club.founder.list('/reports'), []);
    assert.deepEqual(await bodiesIn(ben, session), ['Harmless']);
  });

  test("a block hides a person's messages from the blocker alone, until it is lifted", async () => {
    const { session, ann, ben, coach } = await conversation(server);
    const socket = await listenTo(ann, session);
    await ann.put(`/blocks/${ben.id}`);
    await say(ben, session, 'Hidden');
    await say(coach, session, 'Shown');
    await say(ben, session, 'Hidden too');
    await socket.hear('Shown');

    assert.deepEqual(socket.heard(), ['Shown']);
    assert.deepEqual(await bodiesIn(ann, session), ['Shown']);
    assert.equal((await ann.list(`/threads/${session.id}/changes`)).length, 1);
    assert.equal((await ann.get(`/threads/${session.id}`)).latest.body, 'Shown');
    assert.deepEqual([await unreadOf(ann), await unreadOf(coach)], [1, 2]);
    assert.deepEqual(await ann.list('/blocks'), [{ personRef: ben.id, name: 'Ben Baker' }]);
    assert.deepEqual(await ben.list('/blocks'), []);

    await ann.delete(`/blocks/${ben.id}`);
    assert.deepEqual(await bodiesIn(ann, session), ['Hidden too', 'Shown', 'Hidden']);
  });

  test('a block hides no announcement, and nobody blocks themselves', async () => {
    const { club, ann } = await conversation(server);
    await ann.put(`/blocks/${club.founder.id}`);
    const socket = await listenTo(ann, club);
    await say(club.founder, club, 'The pitch is flooded');
    await socket.hear('The pitch is flooded');
    assert.deepEqual(await bodiesIn(ann, club), ['The pitch is flooded']);
    await assert.rejects(ann.put(`/blocks/${ann.id}`), { status: 409 });
  });

  test("a deleted account's messages stay, with no author, and committee can still remove one", async () => {
    const { club, session, ann, ben } = await conversation(server);
    await say(ann, session, 'I can drive');
    await ann.delete('/me', { password: ann.password });

    const [message] = await messagesIn(ben, session);
    assert.deepEqual([message.body, message.authorId, message.authorName], ['I can drive', null, null]);
    assert.equal((await ben.get(`/threads/${session.id}`)).latest.body, 'I can drive');
    assert.equal(await unreadOf(ben), 1);
    await assert.rejects(unsay(ben, message), { status: 403 });
    assert.equal((await unsay(club.founder, message)).body, '');
  });
};
