import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { startMailbox } from './mailbox.js';
import { addSession, signUp, startClub } from './people.js';
import { startServerProcess } from './serverProcess.js';

const KILLS = 20;
const WRITERS = 6;

/** Adds and books sessions from several callers at once, and kills the server in the midst of them. */
async function writeUntilKilled(server, founder, acknowledged) {
  const killAt = acknowledged.length + randomInt(10, 60);
  const note = ({ id }) => {
    if (acknowledged.push(id) === killAt) setTimeout(server.kill, randomInt(20));
    return id;
  };

  async function write() {
    for (;;) {
      const id = note(await addSession({ founder }));
      note(await founder.post(`/sessions/${id}/bookings`, { personRef: founder.id }));
    }
  }

  for (const { reason } of await Promise.allSettled(Array.from({ length: WRITERS }, write))) {
    if (reason.status || !server.child.killed) throw reason;
  }
  assert.equal((await server.ended).signal, 'SIGKILL');
}

export async function assertKillsLoseNothing(t, { env, drop }) {
  const mailbox = await startMailbox();
  const start = () => startServerProcess({ ...env, SMTP_URL: mailbox.url });
  let server;
  t.after(async () => {
    await server?.stop();
    await Promise.all([mailbox.stop(), drop()]);
  });

  server = await start();
  const { founder } = await startClub(await signUp({ ...server, mailbox }));
  const acknowledged = [];
  for (let kill = 1; kill <= KILLS; kill += 1) {
    await writeUntilKilled(server, founder.via(server), acknowledged);
    server = await start();
    const lists = await Promise.all(
      ['/sessions?limit=200', '/bookings?limit=200'].map(founder.via(server).list),
    );
    const kept = new Set(lists.flat().map(({ id }) => id));
    assert.deepEqual(
      acknowledged.filter((id) => !kept.has(id)),
      [],
      `Kill ${kill} lost acknowledged writes`,
    );
  }
}
