import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createAccount, startClub } from '../../support/people.js';
import { modelClub } from './model.js';

const PEOPLE = 4;
const CLUBS = 3;
const NEEDING = { member: '/sessions', coach: '/members', committee: '/log' };

const steps = fc.array(
  fc.record({
    move: fc.constantFrom(
      'join',
      'join',
      'invite',
      'accept',
      'changeRole',
      'changeRole',
      'remove',
      'leave',
      'read',
      'read',
    ),
    where: fc.nat(CLUBS - 1),
    caller: fc.nat(PEOPLE - 1),
    // Left to chance, nearly every committee move would be a stranger's and change nothing.
    preferCommittee: fc.boolean(),
    target: fc.nat(PEOPLE - 1),
    role: fc.constantFrom('member', 'coach', 'committee'),
  }),
  { minLength: 1, maxLength: 120, size: 'max' },
);

export default (server) => {
  async function pathOf(club, person) {
    const [row] =
      await server.sql`select id from club_members where club_id = ${club.id} and person_ref = ${person.id}`;
    return `/members/${row?.id ?? randomUUID()}`;
  }

  const CALLS = {
    join: ({ joinCode }) => ['POST', '/clubs/join', { joinCode }],
    accept: ({ id }) => ['POST', `/clubs/${id}/accept`],
    leave: () => ['POST', '/club/leave'],
    invite: (club, { email }, role) => ['POST', '/invitations', { email, role }],
    changeRole: async (club, whom, role) => ['PATCH', await pathOf(club, whom), { role }],
    remove: async (club, whom) => ['DELETE', await pathOf(club, whom)],
    read: (club, whom, role) => ['GET', NEEDING[role]],
  };

  async function checkPicker(person, clubs) {
    const rows = new Map(
      (await person.list('/clubs')).map(({ id, status, role }) => [id, `${status} ${role}`]),
    );
    for (const { id, model } of clubs) assert.equal(rows.get(id), model.standingOf(person));
  }

  test('random joins, invitations, role changes, removals and calls never differ from the model', async () => {
    const people = await Promise.all(Array.from({ length: PEOPLE }, () => createAccount(server)));
    const outcomes = new Set();

    async function live(life) {
      // A new day, so that no rate limit carries over.
      server.clock.advance({ hours: 25 });
      const founders = people.slice(0, CLUBS);
      const clubs = await Promise.all(
        founders.map(async (who) => ({ ...(await startClub(who)), model: modelClub(who) })),
      );

      for (const { move, where, caller, preferCommittee, target, role } of life) {
        const [club, whom] = [clubs[where], people[target]];
        const officer =
          preferCommittee && move !== 'leave' && people.find((each) => club.model.holds(each, 'committee'));
        const who = officer || people[caller];
        const { status } = await who.in(club).send(...(await CALLS[move](club, whom, role)));
        assert.equal(status, club.model.moves[move](who, whom, role), move);
        outcomes.add(`${move} ${status}`);
      }
      for (const person of people) await checkPicker(person, clubs);
    }

    await fc.assert(fc.asyncProperty(steps, live), { seed: 2027, numRuns: 15 });
    assert.equal(outcomes.size, 21, `every outcome of every move occurs, not only ${[...outcomes].sort()}`);
  });
};
