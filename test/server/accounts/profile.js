import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTableName } from 'drizzle-orm';
import { LEFT_OUT, SECTIONS } from '../../../server/src/repositories/acrossClubs/personalData.js';
import {
  addDependant,
  addSession,
  enrol,
  memberRow,
  newAddress,
  signInAgain,
  signUp,
  startClub,
} from '../../support/people.js';
import { anyCodeBut, moveCodeFor, reset, resetCodeFor, RUN_OUT, tokenWorks } from './steps.js';

const TAKEN = { status: 409, code: 'email_taken' };

export default function profile(server) {
  const finishMove = (person, code) => person.post('/me/email/verify', { code });

  test("a new name shows in the person's clubs, and nothing else can be changed with it", async () => {
    const club = await startClub(await signUp(server));
    const member = await enrol(club);
    const user = await member.patch('/me', { name: " Siân O'Neill ", email: newAddress() });

    assert.deepEqual([user.name, (await member.get('/me')).email], ["Siân O'Neill", member.email]);
    assert.equal((await memberRow(club, member)).name, "Siân O'Neill");
    await assert.rejects(member.patch('/me', { name: ' ' }), { fields: { name: 'Enter your name' } });
  });

  test('an address changes only with the code sent to the new one, and the old one is told', async () => {
    const { founder: person, ...club } = await startClub(await signUp(server));
    const email = newAddress();
    const resetCode = await resetCodeFor(person);
    const code = await moveCodeFor(person, email);
    await assert.rejects(finishMove(person, anyCodeBut(code)), { status: 400 });
    assert.equal((await person.get('/me')).email, person.email);

    assert.equal((await finishMove(person, code)).email, email);
    await server.mailbox.next(person.email, /address has changed/);
    await assert.rejects(signInAgain(person), { status: 401 });
    await assert.rejects(reset(person, resetCode), RUN_OUT);
    const [kept] = await (await signInAgain({ ...person, email })).list('/clubs');
    assert.equal(kept.id, club.id);
  });

  test('nobody moves to an address that another has verified, before or after asking', async () => {
    const [person, neighbour] = [await signUp(server), await signUp(server)];
    await assert.rejects(moveCodeFor(person, neighbour.email), TAKEN);

    const email = newAddress();
    const code = await moveCodeFor(person, email);
    const quicker = await signUp(server, { email });
    await assert.rejects(finishMove(person, code), TAKEN);
    assert.ok(await tokenWorks(server, quicker));
  });

  test('of two accounts that move to one address at once, one succeeds', async () => {
    const email = newAddress();
    const [one, other] = [await signUp(server), await signUp(server)];
    const codes = [await moveCodeFor(one, email), await moveCodeFor(other, email)];
    const replies = await Promise.all(
      [one, other].map((person, index) => person.send('POST', '/me/email/verify', { code: codes[index] })),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  });

  test('an unverified account gives way to whoever proves that its address is theirs', async () => {
    const [person, squatter] = [await signUp(server), await signUp(server, { verified: false })];
    await server.mailbox.nextCode(squatter.email);
    await finishMove(person, await moveCodeFor(person, squatter.email));
    assert.equal(await tokenWorks(server, squatter), false);
  });

  test("my data holds my family's records from every club, and nothing of anyone else", async () => {
    const football = await startClub(await signUp(server, { name: 'Someone Else' }), { name: 'Football' });
    const choir = await startClub(football.founder, { name: 'Choir' });
    const parent = await signUp(server, { name: 'Priya Shah' });
    const child = await addDependant(parent, { name: 'Anaya Shah' });
    await enrol(football, 'member', { person: parent, dependantIds: [child.id] });
    await enrol(choir, 'coach', { person: parent });
    const session = await addSession(football, { title: 'Nets' });
    await parent.in(football).post(`/sessions/${session.id}/bookings`, { personRef: child.id });
    await football.founder.post(`/sessions/${session.id}/bookings`, { personRef: football.founder.id });

    const { headers, body } = await parent.send('GET', '/me/data');
    assert.match(headers.get('Content-Disposition'), /attachment.*hatstand-data\.json/);
    assert.equal(body.account[0].email, parent.email);
    assert.equal(body.family.find(({ id }) => id === child.id).dateOfBirth, child.dateOfBirth);
    assert.deepEqual(body.clubs.map(({ person, club, role }) => `${person}, ${club}, ${role}`).sort(), [
      'Anaya Shah, Football, member',
      'Priya Shah, Choir, coach',
      'Priya Shah, Football, member',
    ]);
    assert.deepEqual(
      body.bookings.map((row) => `${row.person}, ${row.club}, ${row.session}, ${row.status}`),
      ['Anaya Shah, Football, Nets, confirmed'],
    );
    const { id, name, email } = football.founder;
    assert.doesNotMatch(
      JSON.stringify(body),
      new RegExp([id, name, email, football.joinCode, 'argon2'].join('|')),
    );
  });

  test('every table that names a person is in Download my data, or is left out for a stated reason', async () => {
    const naming = await server.sql`
      select conrelid::regclass::text as name from pg_constraint
      where confrelid in ('people'::regclass, 'users'::regclass, 'club_members'::regclass)
      union
      select table_name::text from information_schema.columns
      where table_schema = 'public' and column_name in ('email', 'user_id', 'person_ref')`;
    const exported = Object.values(SECTIONS).map(({ about, address }) =>
      getTableName((about ?? address).table),
    );
    const listed = [...exported, ...Object.keys(LEFT_OUT)];
    const forgotten = naming.map(({ name }) => name).filter((name) => !listed.includes(name));
    assert.ok(naming.some(({ name }) => name === 'bookings'));
    assert.deepEqual(forgotten, [], `repositories/acrossClubs/personalData.js does not list ${forgotten}`);
  });
}
