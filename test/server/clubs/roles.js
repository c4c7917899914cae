import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDependant,
  addSession,
  createAccount,
  enrol,
  memberRow,
  startClub,
} from '../../support/people.js';
import { openSocket } from '../../support/socket.js';

const pathOf = async (club, person) => `/members/${(await memberRow(club, person)).id}`;
const book = (who, session, person = who) =>
  who.post(`/sessions/${session.id}/bookings`, { personRef: person.id });
const LAST = { status: 409, code: 'last_committee' };

const WAYS_OUT = {
  leaving: (club, person) => person.post('/club/leave'),
  removal: async (club, person) => club.founder.delete(await pathOf(club, person)),
};

export default (server) => {
  const newClub = async () => startClub(await createAccount(server));

  test('a change of role is told to the open app with a reason, and judges the very next call', async () => {
    const club = await newClub();
    const person = await enrol(club);
    const path = await pathOf(club, person);
    const socket = await openSocket(person);
    const frame = (role, reason) => ({ type: 'role', clubId: club.id, role, reason });

    await club.founder.patch(path, { role: 'coach' });
    assert.equal((await person.list('/members')).length, 2);
    assert.deepEqual(await socket.next('role'), frame('coach', 'You are now a coach at Riverside Juniors'));

    await club.founder.patch(path, { role: 'member' });
    await assert.rejects(person.get('/members'), { status: 403, code: 'forbidden' });
    assert.equal((await socket.next('role')).role, 'member');

    await club.founder.delete(path);
    await assert.rejects(person.get('/club'), { status: 403, code: 'not_in_club' });
    assert.deepEqual(
      await socket.next('role'),
      frame(null, 'The committee has removed you from Riverside Juniors'),
    );
    await server.mailbox.next(person.email, /removed you/);
    socket.close();
  });

  test('the last committee member cannot leave, be demoted or be removed while other adults remain', async () => {
    const club = await newClub();
    const coach = await enrol(club, 'coach');
    const path = await pathOf(club, club.founder);
    await assert.rejects(club.founder.post('/club/leave'), LAST);
    await assert.rejects(club.founder.patch(path, { role: 'coach' }), LAST);
    await assert.rejects(club.founder.delete(path), LAST);

    await club.founder.patch(await pathOf(club, coach), { role: 'committee' });
    await club.founder.post('/club/leave');
    assert.deepEqual(await club.founder.list('/clubs'), []);
  });

  test('R4: when the only two committee members demote each other at once, one succeeds', async () => {
    const club = await newClub();
    const pair = [club.founder, await enrol(club, 'committee')];
    const paths = [await pathOf(club, pair[1]), await pathOf(club, pair[0])];
    const replies = await Promise.all(
      pair.map((who, index) => who.send('PATCH', paths[index], { role: 'member' })),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 403]);
  });

  test('a club closes when its only adult leaves: its code and invitations end', async () => {
    const club = await newClub();
    const invitee = await createAccount(server);
    await club.founder.put(`/club/dependants/${(await addDependant(club.founder)).id}`);
    await club.founder.post('/invitations', { email: invitee.email, role: 'member' });
    await assert.rejects(club.founder.patch(await pathOf(club, club.founder), { role: 'member' }), LAST);

    await club.founder.post('/club/leave');
    await assert.rejects(invitee.post(`/clubs/${club.id}/accept`), { status: 404 });
    await assert.rejects(enrol(club), { status: 404 });
    const [{ closed }] =
      await server.sql`select closed_at is not null as closed from clubs where id = ${club.id}`;
    assert.equal(closed, true);
  });

  for (const [way, go] of Object.entries(WAYS_OUT)) {
    test(`${way} takes the children too, frees the family's places and clears their coaching, in that club only`, async () => {
      const [club, other] = [await newClub(), await newClub()];
      const person = await createAccount(server);
      const child = await addDependant(person);
      const coach = await enrol(club, 'coach', { person, dependantIds: [child.id] });
      const elsewhere = await enrol(other, 'member', { person, dependantIds: [child.id] });
      const kept = await book(elsewhere, await addSession(other), child);
      const session = await addSession(club, { capacity: 2, coachId: coach.id });
      await book(coach, session);
      await book(coach, session, child);
      const waiting = await book(club.founder, session);

      await go(club, coach);
      const { placesLeft, coachId } = await club.founder.get(`/sessions/${session.id}`);
      assert.deepEqual({ placesLeft, coachId }, { placesLeft: 1, coachId: null });
      assert.equal((await club.founder.get(`/bookings/${waiting.id}`)).status, 'confirmed');
      assert.equal((await club.founder.list('/members')).length, 1);
      assert.equal((await elsewhere.get(`/bookings/${kept.id}`)).status, 'confirmed');
    });
  }

  test('a coach who is made a member comes off their future sessions', async () => {
    const club = await newClub();
    const coach = await enrol(club, 'coach');
    const session = await addSession(club, { coachId: coach.id });
    await club.founder.patch(await pathOf(club, coach), { role: 'member' });
    assert.equal((await club.founder.get(`/sessions/${session.id}`)).coachId, null);
  });

  test('a change of role does not bring back someone who has left', async () => {
    const club = await newClub();
    const person = await enrol(club);
    const path = await pathOf(club, person);
    await person.post('/club/leave');
    await assert.rejects(club.founder.patch(path, { role: 'coach' }), { status: 404 });
  });
};
