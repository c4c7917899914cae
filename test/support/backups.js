import assert from 'node:assert/strict';
import { join } from 'node:path';
import { emptyFolder } from './database.js';
import { startMailbox } from './mailbox.js';
import { addDependant, addSession, enrol, signInAgain, signUp, startClub } from './people.js';
import { runHatstand, startServerProcess } from './serverProcess.js';

const PATHS = ['/me', '/clubs', '/dependants', '/club', '/members', '/sessions', '/bookings', '/log'];

export async function backupPath(t) {
  const folder = await emptyFolder();
  t.after(folder.drop);
  return join(folder.env.DATA_DIR, 'hatstand.backup');
}

async function fillClubs(server) {
  const [founder, parent] = await Promise.all([signUp(server), signUp(server, { name: "Zoë O'Neill" })]);
  const [juniors, choir] = [await startClub(founder), await startClub(parent, { name: 'Côr y Llan' })];
  const child = await addDependant(parent, { name: 'Оксана' });
  const member = await enrol(juniors, 'member', { person: parent, dependantIds: [child.id] });
  const { id } = await addSession(juniors, { capacity: 1 });
  await addSession(choir, { title: 'Rehearsal 🎶' });
  for (const person of [child, parent])
    await member.post(`/sessions/${id}/bookings`, { personRef: person.id });
  return { juniors, callers: [juniors.founder, member, choir.founder, founder.in(choir)] };
}

function answersOf(server, callers) {
  const ask = async (caller, path) => {
    const { status, body } = await caller.via(server).send('GET', path);
    assert.ok([200, 403].includes(status), `GET ${path} gave ${status}`);
    return { path, status, body };
  };
  return Promise.all(callers.flatMap((caller) => PATHS.map((path) => ask(caller, path))));
}

async function succeed(args, env) {
  const { code, stderr } = await runHatstand(args, env);
  assert.deepEqual({ code, stderr }, { code: 0, stderr: '' });
}

/**
 * Fills the first database through a real server. Then, for each of the others, backs up the one before it
 * while its server runs, restores it, and checks that the same people get the same answers.
 */
export async function assertSameAnswersAlong(t, places) {
  const [mailbox, file] = await Promise.all([startMailbox(), backupPath(t)]);
  const serve = async ({ env }) => ({
    ...(await startServerProcess({ ...env, SMTP_URL: mailbox.url, PUBLIC_URL: 'https://clubs.example.org' })),
    mailbox,
    env,
  });
  let server;
  t.after(async () => {
    await server?.stop();
    await Promise.all([mailbox.stop(), ...places.map(({ drop }) => drop())]);
  });

  server = await serve(places[0]);
  const { juniors, callers } = await fillClubs(server);
  const answers = await answersOf(server, callers);
  for (const place of places.slice(1)) {
    await succeed(['backup', file], server.env);
    await server.stop();
    await succeed(['restore', file], place.env);
    server = await serve(place);
    assert.deepEqual(await answersOf(server, callers), answers);
  }

  const founder = await signInAgain(juniors.founder.via(server));
  assert.equal((await addSession({ founder: founder.in(juniors) }, { title: 'Moved in' })).title, 'Moved in');
}
