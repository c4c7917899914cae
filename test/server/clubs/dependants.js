import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#rules/limits.js';
import {
  addDependant,
  addSession,
  createAccount,
  enrol,
  memberRow,
  startClub,
} from '../../support/people.js';

export default (server) => {
  async function bookedChild() {
    const club = await startClub(await createAccount(server));
    const parent = await enrol(club);
    const child = await addDependant(parent);
    await parent.put(`/club/dependants/${child.id}`);
    const { id } = await addSession(club, { capacity: 1 });
    await parent.post(`/sessions/${id}/bookings`, { personRef: child.id });
    const placesLeft = async () => (await parent.get(`/sessions/${id}`)).placesLeft;
    return { club, parent, child, placesLeft };
  }

  test("an edit reaches the club's list and its search", async () => {
    const { club, parent, child } = await bookedChild();
    await parent.patch(`/dependants/${child.id}`, { name: 'Wren Taylor' });
    assert.deepEqual(await parent.list('/dependants'), [
      { ...child, guardianId: parent.id, name: 'Wren Taylor' },
    ]);
    assert.equal((await club.founder.list('/members?search=wren'))[0].personRef, child.id);
  });

  test('a date of birth must be a real day that has come', async () => {
    const parent = await createAccount(server);
    for (const dateOfBirth of ['2019-02-29', '14/05/2017', '2150-01-01', null]) {
      await assert.rejects(addDependant(parent, { dateOfBirth }), ({ fields }) => 'dateOfBirth' in fields);
    }
  });

  test("nobody else, committee included, can edit, remove or enrol a parent's child", async () => {
    const { club, child } = await bookedChild();
    await assert.rejects(club.founder.patch(`/dependants/${child.id}`, { name: 'X' }), { status: 404 });
    await assert.rejects(club.founder.delete(`/dependants/${child.id}`), { status: 404 });
    await assert.rejects(club.founder.put(`/club/dependants/${child.id}`), { status: 404 });
  });

  test('taking a child out of a club frees their places, and they can be put back', async () => {
    const { club, parent, child, placesLeft } = await bookedChild();
    await parent.delete(`/club/dependants/${child.id}`);
    assert.deepEqual([await placesLeft(), await memberRow(club, child)], [1, undefined]);
    await parent.put(`/club/dependants/${child.id}`);
    assert.equal((await memberRow(club, child)).status, 'active');
  });

  test('removing a child frees their places, and leaves their name out of the club log', async () => {
    const { club, parent, child, placesLeft } = await bookedChild();
    await parent.delete(`/dependants/${child.id}`);
    assert.deepEqual([await placesLeft(), await parent.list('/dependants')], [1, []]);
    assert.ok(!JSON.stringify(await club.founder.list('/log')).includes(child.name));
  });

  test('a dependant is always a member', async () => {
    const { club, child } = await bookedChild();
    const { id } = await memberRow(club, child);
    await assert.rejects(club.founder.patch(`/members/${id}`, { role: 'coach' }), { status: 409 });
  });

  test('a child whom committee removed comes back only by an invitation, which leaves the role of the parent alone', async () => {
    const { club, parent, child, placesLeft } = await bookedChild();
    await club.founder.patch(`/members/${(await memberRow(club, parent)).id}`, { role: 'coach' });
    await club.founder.delete(`/members/${(await memberRow(club, child)).id}`);
    assert.equal(await placesLeft(), 1);
    await assert.rejects(parent.put(`/club/dependants/${child.id}`), { status: 409, code: 'removed' });

    await club.founder.post('/invitations', { email: parent.email, role: 'member' });
    await server.mailbox.next(parent.email, /invited you to bring more of your family into Riverside/);
    assert.equal((await parent.list('/clubs'))[0].hasInvitation, true);
    assert.equal((await parent.post(`/clubs/${club.id}/accept`, { dependantIds: [child.id] })).role, 'coach');
    assert.equal((await memberRow(club, child)).status, 'active');
  });

  test('an account has a limited number of dependants', async () => {
    const parent = await createAccount(server);
    for (let count = 0; count < LIMITS.dependants; count += 1) await addDependant(parent);
    await assert.rejects(addDependant(parent), { status: 409, code: 'too_many_dependants' });
  });
};
