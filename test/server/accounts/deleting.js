import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allContents, clubContents } from '../../support/catalogue.js';
import { say } from '../../support/chat.js';
import { clientFor } from '../../support/client.js';
import {
  addDependant,
  addSession,
  enrol,
  newAddress,
  signInAgain,
  signUp,
  startClub,
} from '../../support/people.js';
import { markAll } from '../../support/registers.js';
import { openSocket } from '../../support/socket.js';
import { moveCodeFor, tally, tokenWorks } from './steps.js';

export default function deleting(server) {
  const newClub = async (details) => startClub(await signUp(server), details);
  const erase = (person) => person.delete('/me', { password: person.password });
  const invite = (club, { email }) => club.founder.post('/invitations', { email, role: 'member' });
  const book = (person, session, { id }) =>
    person.post(`/sessions/${session.id}/bookings`, { personRef: id });

  test("afterwards no table holds the account's address, name or id, or its children's", async (t) => {
    const [present, past, inviting] = [await newClub(), await newClub(), await newClub()];
    const parent = await signUp(server, { name: 'Perpetua Quillfeather' });
    const child = await addDependant(parent, { name: 'Zebedee Quillfeather' });
    await invite(past, parent);
    for (const club of [present, past]) {
      const member = await enrol(club, 'committee', { person: parent, dependantIds: [child.id] });
      await book(member, await addSession(club, { coachId: parent.id }), child);
      const soon = await addSession(club, { coachId: parent.id, startsAt: server.clock.after({ hours: 1 }) });
      await markAll(member, soon, [child, parent, club.founder], 'present');
      await invite({ founder: member }, { email: newAddress() });
      for (const [author, reader] of [
        [member, club.founder],
        [club.founder, member],
      ]) {
        await reader.post(`/messages/${(await say(author, club, 'Subs are due')).id}/report`);
        await reader.put(`/blocks/${author.id}`);
      }
    }
    server.clock.advance({ hours: 3 });
    await parent.in(past).post('/club/leave');
    await parent.put('/devices/phone', { platform: 'ios', pushToken: 'quillfeather-phone' });
    const nextAddress = newAddress();
    await moveCodeFor(parent, nextAddress);

    server.mailbox.setDown(true);
    t.after(() => server.mailbox.setDown(false));
    await invite(inviting, parent);
    await clientFor(server).post('/auth/forgot', { email: parent.email });
    await server.sweep();

    const traces = new RegExp(
      [parent.email, nextAddress, parent.id, child.id, 'quillfeather'].join('|'),
      'i',
    );
    const rowsWithTraces = async () => (await allContents(server)).filter((row) => traces.test(row));
    assert.ok((await rowsWithTraces()).length > 20);
    await erase(parent);
    assert.deepEqual(await rowsWithTraces(), []);
  });

  test('every device is signed out, and the address is free to register afresh', async () => {
    const person = await enrol(await newClub());
    const phone = await signInAgain(person);
    const socket = await openSocket(phone);
    await erase(person);

    assert.equal(await socket.closed, 4401);
    assert.equal(await tokenWorks(server, phone), false);
    await assert.rejects(signInAgain(person), { status: 401 });
    assert.deepEqual(await (await signUp(server, { email: person.email })).list('/clubs'), []);
  });

  test("the family's places go to the waitlist", async () => {
    const club = await newClub();
    const [leaver, waiter] = [await enrol(club), await enrol(club)];
    const session = await addSession(club, { capacity: 1 });
    await book(leaver, session, leaver);
    const waiting = await book(waiter, session, waiter);
    await erase(leaver);
    assert.equal((await waiter.get(`/bookings/${waiting.id}`)).status, 'confirmed');
  });

  test("a club's last committee member is refused while other adults remain, and nothing changes", async () => {
    const [choir, other] = [await newClub({ name: 'Millbrook Choir' }), await newClub()];
    await enrol(choir);
    await enrol(other, 'member', { person: choir.founder });
    const before = await clubContents(server, other);

    await assert.rejects(erase(choir.founder), { status: 409, message: /Millbrook Choir/ });
    assert.deepEqual(await clubContents(server, other), before);
    assert.equal((await choir.founder.list('/clubs')).length, 2);
  });

  test('of the only two committee members deleting their accounts at once, one stays', async () => {
    const club = await newClub();
    await enrol(club);
    const both = [club.founder, await enrol(club, 'committee')];
    const replies = await Promise.all(both.map(({ send, password }) => send('DELETE', '/me', { password })));
    assert.deepEqual(tally(replies), { 204: 1, 409: 1 });
  });

  test('a club whose only adult goes is closed', async () => {
    const club = await newClub();
    await erase(club.founder);
    const rows = await server.sql`select closed_at is not null as closed from clubs where id = ${club.id}`;
    assert.deepEqual(rows, [{ closed: true }]);
  });

  test("deleting an unverified account leaves the invitations of the address's real owner", async () => {
    const club = await newClub();
    const squatter = await signUp(server, { verified: false });
    await server.mailbox.nextCode(squatter.email);
    await invite(club, squatter);
    await erase(squatter);
    const [row] = await (await signUp(server, { email: squatter.email })).list('/clubs');
    assert.deepEqual([row.id, row.status], [club.id, 'invited']);
  });
}
