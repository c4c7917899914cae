import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import {
  addDependant,
  createAccount,
  enrol,
  memberRow,
  newAddress,
  startClub,
} from '../../support/people.js';

const CHILDREN = ["Siobhán O'Connor", 'ÉMILE Zola', 'Łukasz Sørensen', 'Жанна Ким', 'bea 100%'];

export default (server) => {
  let club;
  let coach;
  const namesFor = async (who, query) =>
    (await who.list(`/members?${new URLSearchParams(query)}`)).map(({ name }) => name);

  before(async () => {
    club = await startClub(await createAccount(server, { name: 'Pat Lee' }));
    coach = await enrol(club, 'coach', { name: 'Chris Wood' });
    for (const name of CHILDREN) {
      await club.founder.put(`/club/dependants/${(await addDependant(club.founder, { name })).id}`);
    }
    await club.founder.post('/invitations', { email: newAddress(), role: 'coach', name: 'Dee Hart' });
  });

  test('people and invitations page together in order of name, whatever the case and accents', async () => {
    assert.deepEqual(await namesFor(club.founder, { limit: 3 }), [
      'bea 100%',
      'Chris Wood',
      'Dee Hart',
      'ÉMILE Zola',
      'Łukasz Sørensen',
      'Pat Lee',
      "Siobhán O'Connor",
      'Жанна Ким',
    ]);
  });

  test('a search ignores case, accents, apostrophes and the order of words, and has no wildcards', async () => {
    const searches = {
      SIOBHAN: 0,
      'o’connor': 0,
      oconnor: 0,
      'zola émile': 1,
      'lukasz sorensen': 2,
      жанна: 3,
      '%': 4,
    };
    for (const [search, index] of Object.entries(searches)) {
      assert.deepEqual(await namesFor(club.founder, { search }), [CHILDREN[index]], search);
    }
    assert.deepEqual(await namesFor(club.founder, { search: club.founder.email }), ['Pat Lee']);
  });

  test('the list can be narrowed, and its counts agree', async () => {
    assert.deepEqual(await namesFor(club.founder, { role: 'coach,committee', status: 'active' }), [
      'Chris Wood',
      'Pat Lee',
    ]);
    assert.deepEqual(await namesFor(club.founder, { status: 'invited' }), ['Dee Hart']);
    assert.equal((await namesFor(club.founder, { dependants: true })).length, 5);
    const counts = { adults: 2, dependants: 5, coaches: 1, committee: 1, invited: 1 };
    assert.deepEqual(await club.founder.get('/members/counts'), counts);
  });

  test('a coach sees names only, no invitations, and cannot search by address', async () => {
    const rows = await coach.list('/members');
    assert.equal(rows.length, 7);
    assert.deepEqual([...new Set(rows.flatMap(Object.keys))], ['id', 'personRef', 'name', 'role', 'status']);
    assert.deepEqual(await namesFor(coach, { search: club.founder.email }), []);
  });

  test("committee sees an adult's address, and a child's date of birth and guardian", async () => {
    assert.equal((await memberRow(club, coach)).email, coach.email);
    const [{ id }] = await club.founder.list('/members?search=zola');
    const { dateOfBirth, guardianName, family } = await club.founder.get(`/members/${id}`);
    assert.deepEqual([dateOfBirth, guardianName, family.length], ['2017-05-14', 'Pat Lee', 5]);
  });

  test('the club log says who joined, and who invited, promoted and removed whom, newest first', async () => {
    const { founder, ...logged } = await startClub(await createAccount(server, { name: 'Pat' }));
    const jo = await createAccount(server, { name: 'Jo' });
    await (await enrol({ founder, ...logged }, 'member', { name: 'Al' })).post('/club/leave');
    await founder.post('/invitations', { email: jo.email, role: 'member' });
    await jo.post(`/clubs/${logged.id}/accept`);
    const path = `/members/${(await memberRow({ founder }, jo)).id}`;
    await founder.patch(path, { role: 'coach' });
    await founder.delete(path);
    await founder.patch('/club', { name: 'Renamed', joinByCode: false });

    const entries = await founder.list('/log?limit=4');
    assert.deepEqual(
      entries.map(({ actorName, kind, personName, details }) => [actorName, kind, personName, details]),
      [
        ['Pat', 'code.turnedOff', null, {}],
        ['Pat', 'club.changed', null, { fields: ['name'] }],
        ['Pat', 'member.removed', 'Jo', {}],
        ['Pat', 'role.changed', 'Jo', { before: 'member', role: 'coach' }],
        ['Jo', 'invitation.accepted', null, { role: 'member' }],
        ['Pat', 'invitation.sent', 'Jo', { role: 'member' }],
        ['Al', 'member.left', null, {}],
        ['Al', 'member.joined', null, { role: 'member' }],
        ['Pat', 'club.started', null, {}],
      ],
    );
  });
};
