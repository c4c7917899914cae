import { sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';

export const SIGNAL_CHANNEL = 'hatstand';

const send = prepared(
  'signal',
  sql`select pg_notify(${SIGNAL_CHANNEL}, unnest(${sql.placeholder('payloads')}::text[]))`,
);

/** Has every server process run a relay on each `data` (ids, under 8,000 bytes) once this transaction commits. */
export async function signal({ db }, relay, ...data) {
  await send(db, { payloads: data.map((each) => JSON.stringify([relay, each])) });
}
