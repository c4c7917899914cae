import assert from 'node:assert/strict';
import { after, afterEach, describe, test } from 'node:test';
import openMail, { serverAt } from '../../server/src/adapters/mail.js';
import { loadNotices } from '../../server/src/services/delivery/notices.js';
import { notify } from '../../server/src/services/notify.js';
import { arrivals } from '../support/arrivals.js';
import { allContents } from '../support/catalogue.js';
import { startMailbox } from '../support/mailbox.js';
import { addPhone, bookedMember } from '../support/notifications.js';
import { enrol, newAddress, signInAgain, signUp, startClub } from '../support/people.js';
import { startServer } from '../support/server.js';
import { runHatstand, startServerProcess } from '../support/serverProcess.js';

const server = await startServer();
const { mailbox } = server;
after(server.stop);
afterEach(() => mailbox.setDown(false));
const club = await startClub(await signUp(server));

const invite = (email) => club.founder.post('/invitations', { email, role: 'member' });
const outboxLines = async () => (await allContents(server)).filter((line) => line.startsWith('outbox '));

function refuseForGood(email) {
  mailbox.intercept(email, (done) =>
    done(Object.assign(new Error(`No user <${email}>`), { responseCode: 550 })),
  );
  return email;
}

async function sweepAfter(duration) {
  server.clock.advance(duration);
  await server.sweep();
}

// Only a server started from the command line takes a command's job on the embedded database.
async function checkMailBesideServer() {
  let outcome;
  await server.restart({
    async meanwhile() {
      const running = await startServerProcess(server.env);
      outcome = await runHatstand(['check-mail'], server.env);
      await running.stop();
    },
  });
  return outcome;
}

/** Moves a booked session to this venue, and gives whether the member was mailed about it. */
async function hearsOf({ member, edit }, venue) {
  await edit({ venue });
  await server.sweep();
  return mailbox.sentTo(member.email).some(({ text }) => text.includes(venue));
}

describe('mail that stands in for a push', () => {
  test("names its club, links to its item, and keeps people's text as text", async () => {
    const odd = await startClub(await signUp(server), { name: 'Zoë’s <b>Choir</b>' });
    const { member, session, edit } = await bookedMember(odd, { title: 'Carols\r\nBcc: spy@example.org' });
    await edit({ venue: '<a href="/">Hall</a>' });
    const mail = await mailbox.next(member.email, /has changed/);

    assert.equal(mail.subject, 'Zoë’s <b>Choir</b>: Carols Bcc: spy@example.org has changed');
    assert.deepEqual([mail.recipients, mail.bcc], [[member.email], undefined]);
    assert.ok(mail.text.includes('<a href="/">Hall</a>'));
    assert.ok(mail.text.includes(`${server.url}/c/${odd.id}/sessions/${session.id}`));
    assert.match(mail.html, /&lt;b&gt;Choir.*&lt;a href=&quot;\/&quot;&gt;Hall/s);
    assert.doesNotMatch(mail.html, /<b>|>Hall</);
  });

  test('obeys the switches saved last, also once that device has signed out', async () => {
    const booked = await bookedMember(club);
    const elsewhere = await signInAgain(booked.member);
    const first = await addPhone(booked.member, { changes: true });
    await addPhone(elsewhere, { changes: false });
    await elsewhere.post('/auth/logout');
    await first.save({ pushToken: 'sent-at-each-start' });
    assert.equal((await first.read()).mail.followsThisDevice, false);
    assert.equal(await hearsOf(booked, 'Room 1'), false);

    await first.save({ chat: false });
    assert.equal(await hearsOf(booked, 'Room 2'), true);
    await first.save({ allOff: true });
    assert.equal(await hearsOf(booked, 'Room 3'), false);
  });

  test("has an unsubscribe link that works signed out, but not by a scanner's visit", async () => {
    const booked = await bookedMember(club);
    const { member } = booked;
    await booked.edit({ venue: 'Room 1' });
    const { text, headers } = await mailbox.next(member.email, /Room 1/);
    const { unsubscribe, 'unsubscribe-post': oneClick } = headers.get('list');
    assert.ok(text.includes(`Unsubscribe: ${unsubscribe.url}`));
    assert.equal(oneClick.name, 'List-Unsubscribe=One-Click');

    assert.match(await (await fetch(unsubscribe.url)).text(), /Stop these e-mails\?/);
    assert.equal(await hearsOf(booked, 'Room 2'), true);

    const reply = await fetch(unsubscribe.url, { method: 'POST', body: new URLSearchParams(oneClick.name) });
    assert.match(await reply.text(), /You have unsubscribed/);
    assert.equal(await hearsOf(booked, 'Room 3'), false);
    await member.post('/auth/forgot', { email: member.email });
    assert.doesNotMatch((await mailbox.next(member.email, /Reset/)).text, /Unsubscribe/);

    await member.put('/me/mail', { subscribed: true });
    assert.equal(await hearsOf(booked, 'Room 4'), true);
  });

  test('cannot be stopped by someone who knows only the id of its reader', async () => {
    const reply = await fetch(`${server.url}/unsubscribe/${club.founder.id}`, { method: 'POST' });
    assert.equal(reply.status, 404);
    assert.match(await reply.text(), /no longer works/);
  });
});

describe('a code', () => {
  test('passes other mail that is stuck, and is not kept once sent', async () => {
    const stuck = arrivals();
    const addresses = Array.from({ length: 8 }, newAddress);
    for (const email of addresses) mailbox.intercept(email, stuck.add);
    await Promise.all(addresses.map(invite));
    await stuck.next(Boolean, 'a mail to get stuck');

    const code = await mailbox.nextCode((await signUp(server, { verified: false })).email);
    assert.deepEqual(addresses.flatMap(mailbox.sentTo), []);

    for (const email of addresses) mailbox.intercept(email, (done) => done());
    stuck.all.forEach((release) => release());
    await server.sweep();
    assert.equal(addresses.flatMap(mailbox.sentTo).length, 8);
    assert.doesNotMatch(`${await outboxLines()}`, new RegExp(code));
  });

  test('that ran out while the mail server was down is neither sent nor kept', async () => {
    mailbox.setDown(true);
    const { id, email } = await signUp(server, { verified: false });
    await server.sweep();
    mailbox.setDown(false);
    await sweepAfter({ minutes: 11 });
    assert.deepEqual(mailbox.sentTo(email), []);
    const rows = await server.sql`select data, due_at from outbox where user_id = ${id}`;
    assert.deepEqual(rows, [{ data: {}, due_at: null }]);
  });
});

test("a mail server's own certificate is accepted on this machine, and nowhere else", async (t) => {
  const local = await startMailbox({ offersTls: true });
  const mail = openMail({ smtpUrl: local.url, publicUrl: server.url });
  t.after(() => Promise.all([mail.close(), local.stop()]));
  const letter = { id: 'one', address: newAddress(), subject: 'Hello', text: 'Hello' };
  assert.equal(await mail.send(letter, t.signal), undefined);
  assert.equal(local.sentTo(letter.address).length, 1);

  for (const host of ['mail.example.org', '127.0.0.1.example.org', 'localhost@example.org']) {
    assert.equal(serverAt(`smtp://${host}`).tls, undefined);
  }
});

describe('failures', () => {
  test('with the mail server down the action succeeds, and its mail goes once, even after a restart', async () => {
    const email = newAddress();
    mailbox.setDown(true);
    await invite(email);
    await server.sweep();
    await server.restart({ meanwhile: () => mailbox.setDown(false) });
    await sweepAfter({ minutes: 1 });
    await sweepAfter({ minutes: 5 });
    assert.equal(mailbox.sentTo(email).length, 1);
  });

  test('a notice that no longer applies is dropped', async () => {
    const email = newAddress();
    mailbox.setDown(true);
    const { id } = await invite(email);
    await server.sweep();
    await club.founder.delete(`/members/${id}`);
    mailbox.setDown(false);
    await sweepAfter({ minutes: 1 });
    assert.deepEqual(mailbox.sentTo(email), []);
    assert.ok(!`${await outboxLines()}`.includes(email));
  });

  test('a notice that cannot be worded is logged, and holds up no other', async () => {
    const notices = await loadNotices();
    notices['test.broken'] = { word: (call, { text }) => ({ title: 'Hello', text: text.trim() }) };
    const letters = [{}, { text: 'Fine' }].map((data) => ({ email: newAddress(), data }));
    await server.transaction((call) => notify(call, { kind: 'test.broken', letters }));
    await server.sweep();
    notices['test.broken'].word = () => null;
    assert.deepEqual(
      letters.map(({ email }) => mailbox.sentTo(email).length),
      [0, 1],
    );
    assert.equal(server.takeErrors()[0].kind, 'test.broken');
  });

  test('check-mail lists a refused mail for 30 days, and the log does not hold its address', async () => {
    const email = refuseForGood(newAddress());
    await invite(email);
    await server.sweep();
    const { code, stdout } = await checkMailBesideServer();
    assert.equal(code, 0);
    assert.match(stdout, /^The mail server answers/);
    assert.match(stdout, new RegExp(`mail  invitation.sent  ${email}  .*550 No user`));
    assert.ok(!JSON.stringify(server.logs).includes(email));

    await sweepAfter({ days: 31 });
    assert.ok(!`${await outboxLines()}`.includes(email));
  });

  test('check-mail fails, and says why, when the settings do not suit the mail server', async () => {
    const env = { ...server.env, SMTP_URL: `${mailbox.url}?requireTLS=true` };
    const { code, stderr } = await runHatstand(['check-mail'], env);
    assert.equal(code, 1);
    assert.match(stderr, /^The mail server in SMTP_URL cannot be used: .*STARTTLS/);
  });

  test("a deleted account's address leaves the outbox, whether its mail had failed or was waiting", async () => {
    const other = await startClub(await signUp(server));
    const person = await enrol(other);
    await invite(refuseForGood(person.email));
    await server.sweep();
    mailbox.setDown(true);
    await person.post('/auth/forgot', { email: person.email });
    const mentions = async () =>
      (await outboxLines()).filter((line) => line.includes(person.email) || line.includes(person.id));
    assert.equal((await mentions()).length, 2);

    await person.delete('/me', { password: person.password });
    assert.deepEqual(await mentions(), []);
  });
});
