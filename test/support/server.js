import assert from 'node:assert/strict';
import { sql } from 'drizzle-orm';
import pino from 'pino';
import { startHatstand } from '../../server/src/server.js';
import { readSettings } from '../../server/src/settings.js';
import { insertVerifiedAccount } from './accountFixture.js';
import { movableClock } from './clock.js';
import { freshDatabase } from './database.js';
import { startMailbox } from './mailbox.js';

const ERROR = pino.levels.values.error;

/**
 * The real server in this process, with a database, a mailbox and a clock of its own.
 * `stop` fails if the server logged an error that the test did not take with `takeErrors`.
 */
export async function startServer({ env = {}, database: given = freshDatabase() } = {}) {
  const [database, mailbox] = await Promise.all([given, startMailbox()]);
  const clock = movableClock();
  const logs = [];
  const errors = [];

  function write(line) {
    const entry = JSON.parse(line);
    logs.push(entry);
    if (entry.level >= ERROR) errors.push(entry);
  }

  const log = pino({}, { write });
  const fullEnv = { PORT: '0', SMTP_URL: mailbox.url, ...database.env, ...env };
  const start = (more) => startHatstand({ settings: readSettings({ ...fullEnv, ...more }), clock, log });
  let running = await start().catch(async (error) => {
    await Promise.all([mailbox.stop(), database.drop()]);
    throw error;
  });
  const { url } = running;
  const transaction = (work) => running.system.transaction(work);

  return {
    url,
    env: fullEnv,
    clock,
    mailbox,
    log,
    logs,
    takeErrors: () => errors.splice(0),
    transaction,
    insertAccount: (details) => transaction((call) => insertVerifiedAccount(call, details)),

    /** A tag for SQL that runs outside every club, and gives its rows. */
    sql: (...template) => transaction(async ({ db }) => (await db.execute(sql(...template))).rows),

    /** Runs every sweep twice, so that mail and pushes that the first run queued have gone too. */
    async sweep() {
      await running.sweep();
      await running.sweep();
    },

    /** Stops and starts on the same address and database, with `meanwhile` in between. */
    async restart({ env: changes, meanwhile } = {}) {
      await running.stop();
      await meanwhile?.();
      running = await start({ ...changes, PORT: new URL(url).port });
    },

    async stop() {
      await running.stop();
      await Promise.all([mailbox.stop(), database.drop()]);
      assert.equal(errors.length, 0, `The server logged errors: ${JSON.stringify(errors, null, 2)}`);
    },
  };
}
