import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allContents, clubContents } from '../../support/catalogue.js';
import { addDependant, enrol, memberRow, newAddress, signUp, startClub } from '../../support/people.js';

const sheet = (...rows) => ['Name,E-mail,Role,Date of birth,Parent name,Parent e-mail', ...rows].join('\n');
const childOf = ({ email }, name, born = '') => `${name},,,${born},,${email}`;
const bringIn = (club, file, headers) => club.founder.post('/members/import', file, headers);
const accept = (person, club) => person.post(`/clubs/${club.id}/accept`, {});
const outcomes = ({ people }) => people.map(({ outcome }) => outcome);
const names = (people) => people.map(({ name }) => name).sort();

export default function inviting(server) {
  const newClub = async (founder) => startClub(await signUp(server, founder));

  async function invitationsTo(...addresses) {
    await server.sweep();
    return addresses.map(
      (to) => server.mailbox.sentTo(to).filter(({ text }) => /has invited you/.test(text)).length,
    );
  }

  test("I1: two children who share a parent's address make one guardian, two dependants and one invitation", async () => {
    const [club, email] = [await newClub(), newAddress()];
    await bringIn(
      club,
      sheet(`Tom Nair,,,2015-04-23,Priya Nair,${email}`, `Asha Nair,,,,Priya Nair,${email}`),
    );
    assert.deepEqual(await invitationsTo(email), [1]);
    await accept(await signUp(server, { name: 'Priya Nair', email }), club);
    const family = await club.founder.list('/members?search=nair');
    assert.deepEqual(
      family.map(({ name, status, guardianName, dateOfBirth }) => [name, status, guardianName, dateOfBirth]),
      [
        ['Asha Nair', 'active', 'Priya Nair', null],
        ['Priya Nair', 'active', null, null],
        ['Tom Nair', 'active', 'Priya Nair', '2015-04-23'],
      ],
    );
  });

  test('I2: one file twice, even at once, makes no duplicate and no second e-mail, with names intact', async () => {
    const [club, one, other] = [await newClub(), newAddress(), newAddress()];
    const file = sheet(`Pat O'Neill,${one},Coach`, `Zoë Müller,${other}`, childOf({ email: other }, 'Léa'));
    const both = await Promise.all([bringIn(club, file), bringIn(club, file)]);
    assert.deepEqual(both.map(({ invitations }) => invitations).sort(), [0, 2]);
    assert.deepEqual(outcomes(await bringIn(club, file)), ['waiting', 'waiting', 'waiting']);
    assert.deepEqual(names(await club.founder.list('/members?status=invited')), [
      "Pat O'Neill",
      'Zoë Müller',
    ]);

    await accept(await signUp(server, { email: other }), club);
    assert.deepEqual(outcomes(await bringIn(club, file)), ['waiting', 'here', 'here']);
    assert.deepEqual(await invitationsTo(one, other), [1, 1]);
    const imports = (await club.founder.list('/log')).filter(({ kind }) => kind === 'people.imported');
    assert.deepEqual(
      imports.map(({ details }) => details),
      [{ count: 3 }],
    );
  });

  test('a preview changes nothing, and says what the import then does', async () => {
    const [club, email] = [await newClub(), newAddress()];
    const file = sheet(`Ann,${email},Treasurer`, 'Bo,nowhere');
    const before = await clubContents(server, club);
    const preview = await club.founder.post('/members/import?preview=1', file);
    assert.deepEqual([await clubContents(server, club), await invitationsTo(email)], [before, [0]]);
    assert.deepEqual(await bringIn(club, file), preview);
    assert.equal((await accept(await signUp(server, { email }), club)).role, 'committee');
  });

  test('a child in a later file joins the open invitation, and one the parent has already is matched', async () => {
    const [club, parent] = [await newClub(), await signUp(server)];
    const zoe = await addDependant(parent, { name: 'Zoë Taylor' });
    await bringIn(club, sheet(childOf(parent, 'ZOE TAYLOR', '14 May 2017')));
    await bringIn(club, sheet(childOf(parent, 'Kit Taylor')));
    assert.deepEqual(await invitationsTo(parent.email), [1]);
    await accept(parent, club);
    assert.deepEqual(names(await parent.list('/dependants')), ['Kit Taylor', 'Zoë Taylor']);
    assert.equal((await memberRow(club, zoe)).status, 'active');
  });

  test('an import changes no role, even of a parent whom it invites for a new child', async () => {
    const [club, email] = [await newClub(), newAddress()];
    const parent = await enrol(club);
    await club.founder.post('/invitations', { email, role: 'member' });
    const rows = [`Sam,${club.founder.email},Player`, `Al,${email},Chair`, `Jo,${parent.email},Chair`];
    const { people } = await bringIn(club, sheet(...rows, childOf(parent, 'Kit'), childOf({ email }, 'Bo')));
    assert.deepEqual(
      people.map(({ currentRole }) => currentRole),
      ['committee', 'member', 'member', null, null],
    );
    await accept(parent, club);
    const seats = await club.founder.list('/members?role=committee');
    assert.deepEqual(
      seats.map((seat) => seat.email),
      [club.founder.email],
    );
  });

  test('an old spreadsheet brings back nobody who left, was removed or said no', async () => {
    const club = await newClub();
    const [leaver, removed] = [await enrol(club), await enrol(club)];
    const [decliner, parent] = [await signUp(server), await signUp(server)];
    const child = await addDependant(parent);
    await enrol(club, 'member', { person: parent, dependantIds: [child.id] });
    const file = sheet(
      ...[leaver, removed, decliner].map(({ email }) => `Jo,${email}`),
      childOf(parent, child.name),
    );
    await bringIn(club, file);
    await leaver.post('/club/leave');
    await decliner.post(`/clubs/${club.id}/decline`);
    for (const each of [removed, child])
      await club.founder.delete(`/members/${(await memberRow(club, each)).id}`);

    const { problems, invitations } = await bringIn(club, file);
    const causes = problems.map(({ line, message }) => `${line} ${/left|removed|declined/.exec(message)}`);
    assert.deepEqual([invitations, causes], [0, ['2 left', '3 removed', '4 declined', '5 removed']]);
  });

  test('an invitation that ran out is sent again', async () => {
    const [club, file] = [await newClub(), sheet(`Jo,${newAddress()}`)];
    await bringIn(club, file);
    server.clock.advance({ days: 31 });
    assert.equal((await bringIn(club, file)).invitations, 1);
  });

  test('an export runs no formula, and imports again unchanged, here or in another club', async () => {
    const club = await newClub({ name: '=SUM(A1:A9)' });
    const parent = await signUp(server, { name: '+Zoë "Zed" O\'Neill, Jr' });
    const child = await addDependant(parent, { name: '@Robin; 李' });
    await enrol(club, 'coach', { person: parent, dependantIds: [child.id] });
    await enrol(club, 'member', { name: "'=Total" });
    const [named, unnamed] = [newAddress(), newAddress()];
    await bringIn(
      club,
      sheet(`-Al,${named},Chair`, `-Al,,,,-Al,${named}`, childOf({ email: unnamed }, 'Kit', '2019-02-01')),
    );

    const file = await club.founder.get('/members/export');
    assert.doesNotMatch(file, /(^|,)"?[=+\-@]/m);
    const again = await bringIn(club, file);
    assert.deepEqual([again.problems, outcomes(again).includes('new')], [[], false]);

    const other = await newClub();
    const { people } = await bringIn(other, file);
    assert.deepEqual(
      people
        .map(({ name, role, dateOfBirth, guardianName }) => [name, role, dateOfBirth, guardianName])
        .sort(),
      [
        ['=SUM(A1:A9)', 'committee', null, null],
        [parent.name, 'coach', null, null],
        [child.name, 'member', '2017-05-14', parent.name],
        ["'=Total", 'member', null, null],
        ['-Al', 'committee', null, null],
        ['-Al', 'member', null, '-Al'],
        [unnamed, 'member', null, null],
        ['Kit', 'member', '2019-02-01', null],
      ].sort(),
    );
  });

  test('importing and withdrawing over and over cannot flood an address, or hold up the other rows', async () => {
    const [club, flooded, other] = [await newClub(), newAddress(), newAddress()];
    const open = () => club.founder.list('/members?status=invited');
    for (let round = 0; round < 10; round += 1) {
      await bringIn(club, flooded);
      await server.mailbox.next(flooded);
      await club.founder.delete(`/members/${(await open())[0].id}`);
    }
    await bringIn(club, `${flooded}\n${other}`);
    assert.deepEqual([await invitationsTo(flooded, other), (await open()).length], [[10, 1], 2]);
  });

  test('a coach who has an invitation for a child is exported once, as a coach', async () => {
    const club = await newClub();
    const coach = await enrol(club, 'coach');
    await bringIn(club, sheet(childOf(coach, 'Wren Taylor')));
    const { people, problems } = await bringIn(await newClub(), await club.founder.get('/members/export'));
    const family = people.filter(({ email }) => email === coach.email);
    assert.deepEqual([family.map(({ role }) => role), problems], [['coach', 'member'], []]);
  });

  test('importing a new child does not let their removed sibling back in', async () => {
    const club = await newClub();
    const parent = await enrol(club);
    const removed = await addDependant(parent);
    const putIn = () => parent.put(`/club/dependants/${removed.id}`);
    await putIn();
    await club.founder.delete(`/members/${(await memberRow(club, removed)).id}`);
    await bringIn(club, sheet(childOf(parent, 'Wren Taylor')));
    await accept(parent, club);
    await assert.rejects(putIn(), { status: 409, code: 'removed' });
  });

  test("once an imported parent deletes their account, no table holds their address or their children's names", async (t) => {
    const [joined, declined, unanswered] = [await newClub(), await newClub(), await newClub()];
    const parent = await signUp(server, { name: 'Perpetua Quillfeather' });
    const file = sheet(`Zebedee Quillfeather,,,2015-04-23,${parent.name},${parent.email}`);
    server.mailbox.setDown(true);
    t.after(() => server.mailbox.setDown(false));
    for (const club of [joined, declined, unanswered])
      await bringIn(club, file, { 'Idempotency-Key': club.id });
    await accept(parent, joined);
    await parent.post(`/clubs/${declined.id}/decline`);

    const traces = new RegExp(`${parent.email}|quillfeather`, 'i');
    const rowsWithTraces = async () => (await allContents(server)).filter((row) => traces.test(row));
    assert.ok((await rowsWithTraces()).length > 5);
    await parent.delete('/me', { password: parent.password });
    assert.deepEqual(await rowsWithTraces(), []);
  });
}
