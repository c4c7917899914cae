import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inClub } from '../../server/src/repositories/walls.js';
import { tellClub, tellUsers } from '../../server/src/services/live.js';
import { enrol, signUp, startClub } from '../support/people.js';
import { startServer } from '../support/server.js';
import { connectSocket, openSocket } from '../support/socket.js';

const server = await startServer();
after(server.stop);
const person = await signUp(server);

async function statusOf(socket, frame) {
  socket.send(frame);
  return (await socket.next('error')).status;
}

test('a socket does nothing until it has signed in with a real token', async () => {
  const socket = await connectSocket(server);
  assert.equal(await statusOf(socket, { type: 'ping' }), 401);
  assert.equal(await statusOf(socket, { type: 'auth', token: 'guess' }), 401);
  assert.equal(await statusOf(socket, { type: 'auth', token: { not: 'text' } }), 401);
  server.clock.advance({ seconds: 16 });
  assert.equal(await socket.closed, 4401);
});

test('a bad or oversized frame gets an error, and the socket goes on working', async () => {
  const socket = await openSocket(person);
  for (const frame of ['{', 'null', '[]', '"ping"', { type: 7 }, { type: 'constructor' }]) {
    assert.equal(await statusOf(socket, frame), 400);
  }
  socket.send({ type: 'ping', clientId: 'mine', padding: 'x'.repeat(17_000) });
  const { status, clientId } = await socket.next('error');
  assert.deepEqual([status, clientId], [413, 'mine']);
  await socket.settle();
});

test('a frame far past the limit closes only its own socket', async () => {
  const [socket, other] = [await openSocket(person), await openSocket(person)];
  socket.send('x'.repeat(1_000_000));
  assert.equal(await socket.closed, 1009);
  await other.settle();
});

test('frames that come too often are refused, and slow nobody else', async () => {
  const [socket, other] = [await openSocket(person), await openSocket(person)];
  for (let count = 0; count < 200; count += 1) socket.send({ type: 'unknown' });
  assert.equal((await socket.next(({ status }) => status === 429)).error.code, 'too_often');
  await other.settle();
});

test('a reader that falls far behind is cut off, so nothing piles up for it', async () => {
  const slow = await signUp(server);
  const [socket, witness] = [await openSocket(slow), await openSocket(person)];
  socket.raw.pause();

  const copies = 3000;
  const frame = { type: 'changed', what: ['x'.repeat(7000)] };
  await server.transaction(async (call) => {
    for (let batch = 0; batch < copies / 20; batch += 1) {
      await tellUsers(call, Array(20).fill(slow.id), { ...frame, batch });
    }
    await tellUsers(call, [person.id], { type: 'changed', what: [] });
  });
  await witness.next('changed');

  socket.raw.resume();
  assert.equal(await socket.closed, 1006);
  assert.ok(socket.frames.length < copies);
});

test("a change reaches only the club's people whose role may know of it", async () => {
  const club = await startClub(await signUp(server));
  const member = await enrol(club);
  const sockets = await Promise.all([club.founder, member, person].map(openSocket));
  await server.transaction((outside) =>
    inClub(outside, club.id, async (call) => {
      await tellClub(call, ['news']);
      await tellClub(call, ['accounts'], 'payment.manage');
    }),
  );

  const [forCommittee, forMember] = await Promise.all(
    sockets.slice(0, 2).map((socket) => socket.next(({ what }) => what?.includes('news'))),
  );
  assert.deepEqual(
    [forCommittee.what.includes('accounts'), forMember.what.includes('accounts')],
    [true, false],
  );
  await sockets[2].settle();
  assert.deepEqual(sockets[2].frames, [{ type: 'ready' }, { type: 'pong' }]);
});

test("a socket cannot change to another person's token", async () => {
  const socket = await openSocket(person);
  assert.equal(await statusOf(socket, { type: 'auth', token: (await signUp(server)).token }), 409);
});

test('when its token expires, a socket is told, and stays open only if it sends a new one', async () => {
  const owner = await signUp(server);
  const [renewing, idle] = [await openSocket(owner), await openSocket(owner)];
  server.clock.advance({ minutes: 15 });
  assert.equal((await renewing.next('error')).status, 401);
  renewing.send({ type: 'auth', token: await owner.currentToken() });
  await renewing.next('ready');

  server.clock.advance({ seconds: 16 });
  assert.equal(await idle.closed, 4401);
  await renewing.settle();
});
