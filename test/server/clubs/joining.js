import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wrongFromNetwork } from '../../../server/src/services/joinCodes.js';
import { useAllButOne } from '../../support/allowances.js';
import { addDependant, enrol, memberRow, signUp, startClub } from '../../support/people.js';

const join = (person, joinCode, more) => person.post('/clubs/join', { joinCode, ...more });

export default (server) => {
  const clubAndStranger = async () => [
    await startClub(await signUp(server)),
    await signUp(server, { name: 'Jo Marsh' }),
  ];

  test('a code, in any case and with spaces around it, makes a member, once', async () => {
    const [club, person] = await clubAndStranger();
    const joined = await join(person, ` ${club.joinCode.toLowerCase()} `);
    await join(person, club.joinCode);
    assert.deepEqual([joined.id, joined.role], [club.id, 'member']);
    assert.equal((await club.founder.list('/members')).length, 2);
  });

  test('using the code of a club that I run leaves my role as it is', async () => {
    const [club] = await clubAndStranger();
    assert.equal((await join(club.founder, club.joinCode)).role, 'committee');
  });

  test("a code shows the club's name and kind without joining it", async () => {
    const [{ id, name, kind, joinCode }, person] = await clubAndStranger();
    assert.deepEqual(await person.get(`/clubs/preview?joinCode=${joinCode}`), { id, name, kind });
    assert.deepEqual(await person.list('/clubs'), []);
  });

  test('only committee ever receives the code', async () => {
    const [club, person] = await clubAndStranger();
    await club.founder.post('/invitations', { email: person.email, role: 'coach' });
    const replies = [
      (await server.mailbox.next(person.email, /invited/)).text,
      await person.get('/clubs'),
      await person.get(`/clubs/${club.id}/invitation`),
      await person.post(`/clubs/${club.id}/accept`),
      await join(person, club.joinCode),
      await person.get('/clubs'),
      await person.in(club).get('/club'),
    ];
    assert.ok(!JSON.stringify(replies).includes(club.joinCode));
    assert.equal((await club.founder.get('/club')).joinLink, `${server.url}/join/${club.joinCode}`);
  });

  test('renewing ends the old code, and no code has look-alike characters', async () => {
    const [club, person] = await clubAndStranger();
    const codes = [];
    while (codes.length < 30) codes.push((await club.founder.post('/club/join-code')).joinCode);
    assert.match(codes.join(''), /^[^0O1IL]{180}$/);
    await assert.rejects(join(person, club.joinCode), { status: 404 });
    assert.equal((await join(person, codes.at(-1))).id, club.id);
  });

  test('a code that is turned off is refused as an unknown one is, until it is turned on', async () => {
    const [club, person] = await clubAndStranger();
    const answerTo = async (joinCode) => (await person.send('POST', '/clubs/join', { joinCode })).body;
    await club.founder.patch('/club', { joinByCode: false });
    assert.deepEqual(await answerTo(club.joinCode), await answerTo('OOOOOO'));
    await assert.rejects(person.get(`/clubs/preview?joinCode=${club.joinCode}`), { status: 404 });
    await club.founder.patch('/club', { joinByCode: true });
    assert.equal((await answerTo(club.joinCode)).role, 'member');
  });

  test('after ten wrong codes even the right one waits, but a neighbour does not', async () => {
    const [club, guesser] = await clubAndStranger();
    for (let round = 0; round < 5; round += 1) {
      await assert.rejects(join(guesser, 'OOOOOO'), { status: 404 });
      await assert.rejects(guesser.get('/clubs/preview?joinCode=OOOOOO'), { status: 404 });
    }
    await assert.rejects(join(guesser, club.joinCode), { status: 429 });
    await enrol(club);
    server.clock.advance({ minutes: 16 });
    assert.equal((await join(guesser, club.joinCode)).role, 'member');
  });

  test('one network cannot go on guessing codes with account after account', async () => {
    const [club, first] = await clubAndStranger();
    const second = await signUp(server);
    const statusFrom = async (network, person, joinCode) =>
      (await person.send('POST', '/clubs/join', { joinCode }, { 'X-Forwarded-For': network })).status;
    await useAllButOne(server, wrongFromNetwork('192.0.2.1'));
    assert.equal(await statusFrom('192.0.2.1', first, 'OOOOOO'), 404);
    assert.equal(await statusFrom('192.0.2.1', second, club.joinCode), 429);
    assert.equal(await statusFrom('192.0.2.2', second, club.joinCode), 200);
  });

  test('a guardian who joins only for a child still gets a row, and other children stay out', async () => {
    const [club, parent] = await clubAndStranger();
    const child = await addDependant(parent, { name: 'Kit Marsh' });
    const sibling = await addDependant(parent, { name: 'Lou Marsh' });
    await join(parent, club.joinCode, { dependantIds: [child.id, child.id], guardianOnly: true });
    assert.equal((await memberRow(club, parent)).guardianOnly, true);
    assert.equal(await memberRow(club, sibling), undefined);
    assert.deepEqual((await parent.list('/clubs'))[0].dependants, [{ id: child.id, name: 'Kit Marsh' }]);
  });

  test("joining with someone else's child is refused, and joins nobody", async () => {
    const [club, person] = await clubAndStranger();
    const { id } = await addDependant(club.founder);
    await assert.rejects(join(person, club.joinCode, { dependantIds: [id] }), { status: 400 });
    assert.deepEqual(await person.list('/clubs'), []);
  });

  test('each committee member, and no coach, is told who joins by code', async () => {
    const [club, person] = await clubAndStranger();
    const [treasurer, coach] = [await enrol(club, 'committee'), await enrol(club, 'coach')];
    await join(person, club.joinCode);
    await server.sweep();
    const told = ({ email }) =>
      server.mailbox.sentTo(email).filter(({ subject }) => /Jo Marsh has joined/.test(subject));
    assert.deepEqual(
      [club.founder, treasurer, coach].map((each) => told(each).length),
      [1, 1, 0],
    );
  });

  test('leaving and joining over and over cannot flood the committee', async () => {
    const [club, person] = await clubAndStranger();
    for (let round = 0; round < 5; round += 1) {
      await join(person, club.joinCode);
      await server.sweep();
      await person.in(club).post('/club/leave');
    }
    const told = server.mailbox
      .sentTo(club.founder.email)
      .filter(({ subject }) => /has joined/.test(subject));
    assert.equal(told.length, 3);
  });

  test('committee who left comes back by code as a member', async () => {
    const [club, person] = await clubAndStranger();
    await (await enrol(club, 'committee', { person })).post('/club/leave');
    assert.equal((await join(person, club.joinCode)).role, 'member');
  });

  test('someone who was removed needs an invitation to come back', async () => {
    const [club, person] = await clubAndStranger();
    await join(person, club.joinCode);
    await club.founder.delete(`/members/${(await memberRow(club, person)).id}`);
    await assert.rejects(join(person, club.joinCode), { status: 409, code: 'removed' });
    await club.founder.post('/invitations', { email: person.email, role: 'coach' });
    assert.equal((await join(person, club.joinCode)).role, 'coach');
    assert.deepEqual(await club.founder.list('/members?status=invited'), []);
  });
};
