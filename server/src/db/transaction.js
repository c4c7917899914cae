import { NodePgSession, NodePgTransaction } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import { DatabaseUnavailable } from './errors.js';
import { valueParsers } from './values.js';

/** How long a transaction waits for a connection. It must outlast the queue when booking opens. */
export const LONGEST_WAIT_MS = 30_000;

// Shared, because a dialect remembers each column's SQL name.
const dialect = new PgDialect({ casing: 'snake_case' });

class HandleSession extends NodePgSession {
  constructor(send) {
    super({ query: send }, dialect);
    this.send = send;
  }
}

/** A Drizzle handle whose every query goes to `send(query, values)`. */
export function handleFor(send) {
  return new NodePgTransaction(dialect, new HandleSession(send));
}

export function senderOf(db) {
  return db._.session.send;
}

// Whatever is asked for in one turn leaves in one write: BEGIN goes out with the first statement, and
// often with the COMMIT of the transaction before it.
function sendBatched(client, query) {
  const { stream } = client.connection;
  if (!stream.writableCorked) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  return client.query(query);
}

function beginStatement({ readOnly, snapshot }) {
  return `begin${snapshot ? ' isolation level repeatable read' : ''}${readOnly ? ' read only' : ''}`;
}

async function commit(client) {
  const { command } = await sendBatched(client, 'commit');
  // After a failed statement, PostgreSQL answers COMMIT by rolling back and reports no error.
  if (command !== 'COMMIT') throw new Error('Nothing was saved: a statement of this transaction failed.');
}

/** Runs `work` in one transaction on a pipelining node-postgres client that nobody else is using. */
export async function runTransaction(client, work, options) {
  let open = true;
  const db = handleFor(({ name, text, rowMode, parsers = valueParsers }, values) => {
    // By now the connection may be serving another club's request.
    if (!open) throw new Error('This transaction has ended. Is an await missing?');
    options.onQuery?.(text);
    return sendBatched(client, { name, text, rowMode, values, types: parsers });
  });

  sendBatched(client, beginStatement(options)).catch(() => {
    open = false;
  });
  try {
    const result = await work(db);
    open = false;
    // A read has nothing to lose, and the connection keeps its statements in order.
    if (options.readOnly) sendBatched(client, 'commit').catch(() => {});
    else await commit(client);
    return result;
  } catch (error) {
    open = false;
    await sendBatched(client, 'rollback').catch((lost) => {
      throw new DatabaseUnavailable(lost);
    });
    throw error;
  }
}
