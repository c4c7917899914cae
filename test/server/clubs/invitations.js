import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inClub } from '../../../server/src/repositories/walls.js';
import { sendInvitations, sentBy, sentOneByOneBy } from '../../../server/src/services/invitations.js';
import { useAllButOne } from '../../support/allowances.js';
import { addDependant, enrol, memberRow, newAddress, signUp, startClub } from '../../support/people.js';
import { openSocket } from '../../support/socket.js';

const invite = (sender, { email }, role = 'member') => sender.post('/invitations', { email, role });
const accept = (person, club, body) => person.post(`/clubs/${club.id}/accept`, body);
const openIn = (club) => club.founder.list('/members?status=invited');

export default (server) => {
  async function invited(role) {
    const club = await startClub(await signUp(server, { name: 'Pat Lee' }));
    const person = await signUp(server, { name: 'Jo Marsh' });
    return { club, person, row: await invite(club.founder, person, role) };
  }

  test('an invitation is mailed with its link, and accepting it gives its role', async () => {
    const { club, person } = await invited('coach');
    const { text } = await server.mailbox.next(person.email, /invited/);
    assert.match(text, /Pat Lee has invited you to join Riverside Juniors as a coach/);
    assert.ok(text.includes(`${server.url}/invite/${club.id}`));

    const [{ status, role, can }] = await person.list('/clubs');
    assert.deepEqual({ status, role, can }, { status: 'invited', role: 'coach', can: [] });

    const child = await addDependant(person);
    assert.equal((await accept(person, club, { dependantIds: [child.id] })).role, 'coach');
    assert.equal((await memberRow(club, child)).role, 'member');
    assert.deepEqual(await openIn(club), []);
  });

  test('only an account that has verified the address can accept, whatever case it was typed in', async () => {
    const club = await startClub(await signUp(server));
    const email = newAddress();
    await invite(club.founder, { email: ` ${email.toUpperCase()} ` });
    await assert.rejects(accept(await signUp(server), club), { status: 404 });
    const person = await signUp(server, { email, verified: false });
    await assert.rejects(accept(person, club), { status: 403 });
    await person.post('/auth/verify', { code: await server.mailbox.nextCode(email) });
    assert.equal((await accept(person, club)).id, club.id);
  });

  test('committee sees only what they typed, whether or not the address has an account', async () => {
    const { club, person, row } = await invited();
    const unknown = await invite(club.founder, { email: newAddress() });
    const telling = ({ id, name, email, since, expiresAt, ...rest }) => rest;
    assert.deepEqual(telling(row), telling(unknown));
    assert.deepEqual([row.name, row.personRef], [person.email, null]);
    await person.post(`/clubs/${club.id}/decline`);
    const log = JSON.stringify(await club.founder.list('/log'));
    assert.ok(!log.includes(person.name) && !log.includes(person.id));
  });

  test('an invitation that is declined, withdrawn or used cannot be accepted', async () => {
    const endings = [
      ({ club, person }) => person.post(`/clubs/${club.id}/decline`),
      ({ club, row }) => club.founder.delete(`/members/${row.id}`),
      ({ club, person }) => accept(person, club).then(() => person.in(club).post('/club/leave')),
    ];
    for (const end of endings) {
      const made = await invited('committee');
      await end(made);
      await assert.rejects(accept(made.person, made.club), { status: 404 });
      assert.deepEqual([await made.person.list('/clubs'), await openIn(made.club)], [[], []]);
    }
  });

  test('an invitation lasts 30 days from when it was last sent', async () => {
    const { club, person } = await invited();
    const reminded = await signUp(server);
    await invite(club.founder, reminded);
    server.clock.advance({ days: 29 });
    await invite(club.founder, reminded);
    assert.equal((await openIn(club)).length, 2);
    server.clock.advance({ days: 2 });
    await assert.rejects(accept(person, club), { status: 404 });
    assert.equal((await accept(reminded, club)).id, club.id);
  });

  test('the address of someone who never joined is forgotten after 90 days', async () => {
    const { club, person } = await invited();
    assert.equal((await club.founder.list('/log'))[0].personName, person.email);
    server.clock.advance({ days: 91 });
    await server.sweep();
    assert.equal((await club.founder.list('/log'))[0].personName, null);
  });

  test("an invitation's role can be changed, and the invited person's open app hears of it", async () => {
    const { club, person, row } = await invited();
    const socket = await openSocket(person);
    await club.founder.patch(`/members/${row.id}`, { role: 'coach' });
    assert.deepEqual((await socket.next('changed')).what, ['clubs']);
    assert.equal((await accept(person, club)).role, 'coach');
    socket.close();
  });

  test('invitations to be coach or committee end when their sender comes off the committee', async () => {
    const ways = [
      (club, sender) => sender.post('/club/leave'),
      (club, sender, path) => club.founder.patch(path, { role: 'coach' }),
      (club, sender, path) => club.founder.delete(path),
    ];
    for (const comeOff of ways) {
      const club = await startClub(await signUp(server));
      const sender = await enrol(club, 'committee');
      for (const role of ['member', 'coach', 'committee'])
        await invite(sender, { email: newAddress() }, role);
      await comeOff(club, sender, `/members/${(await memberRow(club, sender)).id}`);
      assert.deepEqual(
        (await openIn(club)).map(({ role }) => role),
        ['member'],
      );
    }
  });

  test('inviting someone who is in the club is refused at the address field', async () => {
    const club = await startClub(await signUp(server));
    const fields = { email: 'Jo Marsh is already in the club' };
    await assert.rejects(invite(club.founder, await enrol(club, 'member', { name: 'Jo Marsh' })), {
      status: 409,
      fields,
    });
  });

  test('one person cannot flood an address, from any number of clubs', async () => {
    const { club, person } = await invited();
    for (let sent = 1; sent < 10; sent += 1) await invite(club.founder, person);
    await assert.rejects(invite((await startClub(club.founder)).founder, person), { status: 429 });
    await server.sweep();
    assert.equal(server.mailbox.sentTo(person.email).filter(({ text }) => /invited/.test(text)).length, 10);
  });

  test('a person sends a limited number one at a time in an hour, and can still import', async () => {
    const { founder } = await startClub(await signUp(server));
    await useAllButOne(server, sentOneByOneBy(founder.id));
    await invite(founder, { email: newAddress() });
    await assert.rejects(invite(founder, { email: newAddress() }), { status: 429, message: /one at a time/ });
    assert.equal((await founder.post('/members/import', newAddress())).invitations, 1);
    server.clock.advance({ hours: 1 });
    await invite(founder, { email: newAddress() });
  });

  test("an import that would pass a person's limit for the day invites nobody, and uses none of it", async () => {
    const club = await startClub(await signUp(server));
    await useAllButOne(server, sentBy(club.founder.id));
    const refusal = { status: 429, message: /too many invitations today/ };
    await assert.rejects(club.founder.post('/members/import', `${newAddress()}\n${newAddress()}`), refusal);
    assert.deepEqual(await openIn(club), []);
    await invite(club.founder, { email: newAddress() });
    await assert.rejects(invite(club.founder, { email: newAddress() }), refusal);
  });

  test("an invitation's children arrive when the parent accepts, matched to those they have", async () => {
    const club = await startClub(await signUp(server));
    const parent = await signUp(server);
    const known = await addDependant(parent, { name: 'Zoë O’Neil', dateOfBirth: '2016-03-01' });
    const children = [
      { name: "ZOE O'NEIL", dateOfBirth: '2016-03-01' },
      { name: "Max O'Neil", dateOfBirth: null },
    ];
    const invitee = { email: parent.email, role: 'member', name: "Jo O'Neil", children };
    await server.transaction((call) =>
      inClub({ ...call, user: club.founder }, club.id, (inside) => sendInvitations(inside, [invitee])),
    );
    const sentAgain = await invite(club.founder, parent);
    assert.deepEqual([sentAgain.name, sentAgain.children], [invitee.name, children]);

    await accept(parent, club);
    const [{ dependants }] = await parent.list('/clubs');
    assert.deepEqual(
      dependants.map(({ name }) => name),
      [known.name, "Max O'Neil"],
    );
    assert.equal((await parent.list('/dependants')).length, 2);
  });
};
