import assert from 'node:assert/strict';
import { test } from 'node:test';
import { conversation, listenTo, messagesIn, numbered, say, unreadOf } from '../support/chat.js';
import { enrol } from '../support/people.js';
import { startServer } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';
import { removeFrom } from '../support/twoClubs.js';
import { startSecondProcess } from './secondProcess.js';

const server = await startServer();
const second = await startSecondProcess(server);

const storedIn = async (person, thread) =>
  (await messagesIn(person, thread)).map(({ body }) => body).reverse();

test('with two server processes, a message reaches people on both, once and in order', async () => {
  const { session, ann, ben, coach } = await conversation(server);
  const writers = [ann, ann.via(second), ben, ben.via(second)];
  const sockets = await Promise.all(writers.map((person) => listenTo(person, session)));
  // Each person sends every line through both processes, as a resend would.
  await Promise.all(
    sockets.flatMap((socket, index) =>
      numbered(writers[index].name, 50).map((body) => socket.say(body, body)),
    ),
  );

  const stored = await storedIn(coach, session);
  assert.equal(stored.length, 100);
  for (const socket of sockets) {
    await socket.hear(stored.at(-1));
    assert.deepEqual(socket.heard(), stored);
  }
  assert.deepEqual([await unreadOf(coach), await unreadOf(ann)], [100, 50]);
});

test('R3: removal through one process silences a thread that is open on the other', async () => {
  const { club, session, ann, ben } = await conversation(server);
  const [removed, staying] = [
    await listenTo(ann.via(second), session),
    await listenTo(ben.via(second), session),
  ];
  await removeFrom(club, ann);
  await say(ben, session, 'After');
  await staying.hear('After');
  await removed.settle();
  assert.deepEqual(removed.heard(), []);
});

test('killing a process in mid-conversation loses and repeats nothing', async () => {
  const { club, session, ann, ben } = await conversation(server);
  const doomed = await startServerProcess(server.env);
  const [sender, cutOff] = [
    await listenTo(ann.via(doomed), session),
    await listenTo(ben.via(doomed), session),
  ];
  const unaffected = await listenTo(ben, session);
  const bodies = numbered('Line', 100);
  for (const body of bodies) {
    sender.send({ type: 'message', clubId: club.id, threadId: session.id, clientId: body, body });
  }
  await cutOff.hear('Line 5');
  await Promise.all([doomed.kill(), cutOff.closed]);

  const resender = await listenTo(ann, session);
  for (const body of bodies) await resender.say(body, body);
  const heard = cutOff.heard();
  const { items } = await ben.get(`/threads/${session.id}/changes?limit=200&after=${heard.length}`);
  assert.deepEqual([...heard, ...items.map(({ body }) => body)], bodies);
  await unaffected.hear('Line 100');
  assert.deepEqual(unaffected.heard(), bodies);
});

test('announcements go on while their readers delete their accounts', async () => {
  const { club } = await conversation(server);
  const leavers = await Promise.all(numbered('Leaver', 8).map((name) => enrol(club, 'member', { name })));
  const socket = await listenTo(club.founder.via(second), club);
  const bodies = numbered('Notice', 60);
  await Promise.all([
    ...bodies.map((body) => socket.say(body)),
    ...leavers.map((leaver) => leaver.delete('/me', { password: leaver.password })),
  ]);
  assert.deepEqual(await storedIn(club.founder, club), bodies);
});
