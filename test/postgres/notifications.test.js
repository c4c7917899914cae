import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { wakeSweep } from '../../server/src/services/live.js';
import { book, editSession } from '../support/bookings.js';
import { eventually } from '../support/eventually.js';
import { addPhone, bookedMember, startServerWithGateway } from '../support/notifications.js';
import { addSession, enrol, signUp, startClub } from '../support/people.js';
import { startServerProcess } from '../support/serverProcess.js';

const server = await startServerWithGateway();
const { gateway, mailbox } = server;
after(server.stop);
const club = await startClub(await signUp(server));

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

test('with two server processes, each reminder is sent once', async (t) => {
  const second = await startServerProcess(server.env);
  t.after(second.stop);
  const members = await times(12, () => enrol(club));
  const phones = await times(16, (index) => addPhone(members[index % 8]));
  const startsAt = server.clock.after({ hours: 2 });
  const sessions = await times(10, () => addSession(club, { startsAt }));

  for (const session of sessions) {
    await Promise.all(members.map((member) => book(member, session)));
    // Both processes hear this at the same moment.
    await server.transaction((call) => wakeSweep(call, 'reminders'));
  }
  await server.sweep();
  await eventually(async () => assert.deepEqual(await server.sql`select from outbox`, []));

  const ids = sessions.map(({ id }) => id).sort();
  const idsIn = (texts) => texts.flatMap((text) => /sessions\/(\S+)/.exec(text)?.[1] ?? []).sort();
  for (const { token } of phones) {
    assert.deepEqual(idsIn(gateway.sentTo(token).map(({ data }) => data.body.path)), ids);
  }
  for (const { email } of members.slice(8)) {
    assert.deepEqual(idsIn(mailbox.sentTo(email).map(({ text }) => text)), ids);
  }
  assert.doesNotMatch(second.output.stdout, /"level":"error"/);
});

test('a push that a killed process had taken is sent by another', async () => {
  const { member, session } = await bookedMember(club);
  const { token } = await addPhone(member);
  gateway.setState('hanging');
  const doomed = await startServerProcess(server.env);
  await server.restart({
    async meanwhile() {
      await editSession(club.founder.via(doomed), session, { venue: 'Sports hall' });
      await gateway.nextUnanswered();
      await doomed.kill();
      gateway.setState('up');
    },
  });
  server.clock.advance({ minutes: 2 });
  await server.sweep();
  assert.equal(gateway.sentTo(token).length, 1);
});

test('when several people register one token at the same moment, one of them has it', async () => {
  const people = await times(6, () => signUp(server));
  const phones = await Promise.all(people.map((person) => addPhone(person, { pushToken: 'shared-tablet' })));
  const devices = await Promise.all(phones.map((phone) => phone.read()));
  assert.equal(devices.filter(({ getsPushes }) => getsPushes).length, 1);
});
