import { Client, escapeIdentifier, Pool } from 'pg';
import { DatabaseUnavailable, redactedError } from './errors.js';
import { LONGEST_WAIT_MS, runTransaction } from './transaction.js';
import { VALUE_SETTINGS } from './values.js';

// One Node thread cannot keep more backends busy, and a pool of 10 lowers the rate in the `reads` benchmark.
const POOL_SIZE = 5;
const IDLE_TIMEOUT_MS = 5 * 60_000;
const KEEP_ALIVE_MS = 30_000;
const RELISTEN_MS = 500;

const CONNECTION_SETTINGS = [
  VALUE_SETTINGS,
  // By default, a schema named after the user would come first and take our tables.
  'set search_path = public',
  // Compiling a plan takes far longer than running any query of ours.
  'set jit = off',
].join('; ');

// A lost connection fails its queries and ends, and both are handled. Unheard, this event would crash us.
const tolerateLoss = (client) => client.on('error', () => {});

/** Keeps a connection of its own listening, however often it is lost. Gives the function that stops it. */
async function keepListening(config, log, { channel, onPayload, onResume }) {
  let stopped = false;
  let client;
  let retry;

  async function connect() {
    client = tolerateLoss(new Client(config));
    client.on('notification', ({ payload }) => onPayload(payload));
    try {
      await client.connect();
      await client.query(`listen ${escapeIdentifier(channel)}`);
    } catch (error) {
      await client.end();
      throw new DatabaseUnavailable(error);
    }
    client.once('end', () => {
      if (!stopped) log.warn({ channel }, 'lost the database; reconnecting');
      resumeSoon();
    });
  }

  function resumed() {
    log.info({ channel }, 'reconnected to the database');
    onResume?.();
  }

  function resumeSoon() {
    if (!stopped) retry = setTimeout(() => connect().then(resumed, resumeSoon), RELISTEN_MS);
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

export function openPostgres(connectionString, log) {
  const config = {
    connectionString,
    fallback_application_name: 'hatstand',
    connectionTimeoutMillis: LONGEST_WAIT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
  };
  const pool = new Pool({
    ...config,
    max: POOL_SIZE,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    pipeline: true,
    onConnect: (client) => tolerateLoss(client).query(CONNECTION_SETTINGS),
  });
  pool.on('error', (error) => log.warn({ error: redactedError(error) }, 'lost an idle database connection'));
  const listeners = [];

  async function onOneConnection(task) {
    const client = await pool.connect().catch((error) => {
      throw new DatabaseUnavailable(error);
    });
    try {
      return await task((work, options) => runTransaction(client, work, options));
    } finally {
      client.release();
    }
  }

  return {
    name: 'postgres',
    transaction: (work, options) => onOneConnection((transaction) => transaction(work, options)),
    onOneConnection,

    async listen(channel, onPayload, onResume) {
      listeners.push(await keepListening(config, log, { channel, onPayload, onResume }));
    },

    async close() {
      await Promise.all([pool.end(), ...listeners.map((stop) => stop())]);
    },
  };
}
