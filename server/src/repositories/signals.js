import { sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';

export const SIGNAL_CHANNEL = 'hatstand';

const send = prepared('signal', sql`select pg_notify(${SIGNAL_CHANNEL}, ${sql.placeholder('payload')})`);

/** Has every server process run a relay once this transaction commits. `data` is ids, under 8,000 bytes. */
export async function signal({ db }, relay, data) {
  await send(db, { payload: JSON.stringify([relay, data]) });
}
