import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book } from '../../support/bookings.js';
import { conversation, say, unsay } from '../../support/chat.js';
import { addPhone } from '../../support/notifications.js';
import { enrol } from '../../support/people.js';

export default (server) => {
  const { gateway, mailbox } = server;
  const pushedTo = ({ token }) => gateway.sentTo(token).map(({ message }) => message.split('\n')[1]);

  function setDown(isDown) {
    gateway.setState(isDown ? 'down' : 'up');
    mailbox.setDown(isDown);
  }

  test('a chat push names its club and opens its thread', async () => {
    const { club, session, ann, ben } = await conversation(server);
    const { token } = await addPhone(ben);
    await say(ann, session, 'Who has the bibs?');
    const { title, message, data } = await gateway.next(token);
    assert.equal(title, club.name);
    assert.match(message, /^Ann Archer in Under-10s training, .+\nWho has the bibs\?$/);
    assert.equal(data.body.path, `/c/${club.id}/chat/${session.threadId}`);
  });

  test('it skips the author, onlookers, and whoever muted, blocked or switched chat off', async () => {
    const { club, session, ann, ben, coach } = await conversation(server);
    const [muter, blocker] = [await enrol(club), await enrol(club)];
    await Promise.all([book(muter, session), book(blocker, session)]);
    await muter.put(`/threads/${session.id}/muted`, { muted: true });
    await blocker.put(`/blocks/${ann.id}`);
    const phones = await Promise.all([coach, ann, club.founder, muter, blocker].map((who) => addPhone(who)));
    phones.push(await addPhone(ben, { chat: false }));

    await say(ann, session, 'Hello');
    await server.sweep();
    assert.deepEqual(phones.map(pushedTo), [['Hello'], [], [], [], [], []]);
  });

  test('an announcement obeys its own switch, not the one for chat', async () => {
    const { club, ann } = await conversation(server);
    const phones = [await addPhone(ann, { chat: false }), await addPhone(ann, { announcements: false })];
    await club.founder.post('/announcements', { body: 'AGM on Friday' });
    await server.sweep();
    assert.deepEqual(phones.map(pushedTo), [['AGM on Friday'], []]);
  });

  test("someone with no phone is mailed announcements and the coach's messages, as text, and no other chat", async () => {
    const { club, session, ann, ben, coach } = await conversation(server);
    await say(ben, session, 'Small talk');
    await say(coach, session, 'Meet at the gate');
    await say(club.founder, club, '<b>AGM</b> on Friday');
    await server.sweep();

    await mailbox.next(ann.email, /Meet at the gate/);
    const { text, html } = await mailbox.next(ann.email, /Announcement from Pat Secretary/);
    assert.match(text, /<b>AGM<\/b> on Friday/);
    assert.doesNotMatch(html, /<b>AGM/);
    assert.ok(mailbox.sentTo(ann.email).every((mail) => !mail.text.includes('Small talk')));
  });

  test('while nothing can be sent posting succeeds, and what is deleted or read meanwhile never goes', async (t) => {
    const { club, session, ann, ben, coach } = await conversation(server);
    const [phone, readersPhone] = [await addPhone(ann), await addPhone(coach)];
    setDown(true);
    t.after(() => setDown(false));
    await unsay(coach, await say(coach, session, 'Withdrawn message'));
    await unsay(club.founder, await say(club.founder, club, 'Withdrawn announcement'));
    const { position } = await say(club.founder, club, 'Still stands');
    await coach.put(`/threads/${club.id}/read`, { counter: position });
    await server.sweep();

    setDown(false);
    server.clock.advance({ minutes: 1 });
    await server.sweep();
    assert.deepEqual([pushedTo(phone), pushedTo(readersPhone)], [['Still stands'], []]);
    await mailbox.next(ben.email, /Still stands/);
    assert.ok(mailbox.all.every(({ text }) => !text.includes('Withdrawn')));
  });
};
