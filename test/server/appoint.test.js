import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { freshDatabase } from '../support/database.js';
import { startMailbox } from '../support/mailbox.js';
import { enrol, signUp, startClub } from '../support/people.js';
import { assertRefused, runHatstand, startServerProcess } from '../support/serverProcess.js';
import { openSocket } from '../support/socket.js';

const [{ env, drop }, mailbox] = await Promise.all([freshDatabase(), startMailbox()]);
const server = { ...(await startServerProcess({ ...env, SMTP_URL: mailbox.url })), mailbox };
after(() => server.stop().then(() => Promise.all([drop(), mailbox.stop()])));

const newClub = async (name) => startClub(await signUp(server), { name });
const appoint = async (...values) => (await runHatstand(['appoint', ...values], env)).stdout;

test("a member is appointed by the club's name, which shows in their open app and in the club log", async (t) => {
  const club = await newClub('Côr Meibion');
  const jo = await enrol(club, 'member', { person: await signUp(server, { name: 'Jo Patel' }) });
  const socket = await openSocket(jo);
  t.after(socket.close);

  assert.equal(
    await appoint('cor meibion', jo.email.toUpperCase()),
    'Jo Patel is now on the committee of Côr Meibion.\n',
  );
  const { clubId, role } = await socket.next('role');
  assert.deepEqual([clubId, role], [club.id, 'committee']);
  assert.match(await appoint(club.id, jo.email), /is already on the committee/);
  const entries = (await jo.list('/log')).filter(({ kind }) => kind === 'committee.appointed');
  assert.deepEqual(
    entries.map(({ actorId, personName }) => [actorId, personName]),
    [[null, 'Jo Patel']],
  );
});

test("an outsider is appointed by the club's id, which opens a closed club again", async () => {
  const [club, outsider] = [await newClub('Old Hall'), await signUp(server)];
  await club.founder.post('/club/leave');
  assert.match(
    await appoint(club.id, outsider.email),
    /of Old Hall\. The club was closed, and is open again/,
  );
  assert.deepEqual(
    (await outsider.list('/clubs')).map(({ id, role }) => [id, role]),
    [[club.id, 'committee']],
  );
});

test('no such club, several clubs, and an unknown or unverified address are each refused in one line', async () => {
  const [one, other] = [await newClub('Rovers'), await newClub('ROVERS')];
  const [jo, unverified] = [await signUp(server), await signUp(server, { verified: false })];
  await assertRefused(['appoint', 'Rover', jo.email], env, /No club has the name or id "Rover"/);
  await assertRefused(['appoint', 'Rovers', jo.email], env, new RegExp(`2 clubs.*${one.id}.*${other.id}`));
  await assertRefused(['appoint', one.id, 'nobody@example.org'], env, /No account has the address/);
  await assertRefused(['appoint', one.id, unverified.email], env, /not verified/);
  assert.equal((await one.founder.list('/members')).length, 1);
});
