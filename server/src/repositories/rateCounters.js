import { and, gt, inArray, lte, sql } from 'drizzle-orm';
import { given, prepared } from '../db/prepared.js';
import { rateCounters } from '../db/schema/rateCounters.js';

const IS_RUNNING = sql`counter.resets_at > ${given('now', 'timestamptz')}`;

const add = prepared(
  'add_to_counters',
  sql`
    insert into ${rateCounters} as counter (key, count, resets_at)
    select key, ${given('amount', 'int')}, resets_at
    from unnest(${given('keys', 'text[]')}, ${given('ends', 'timestamptz[]')}) as fresh (key, resets_at)
    on conflict (key) do update set
      count = excluded.count + case when ${IS_RUNNING} then counter.count else 0 end,
      resets_at = case when ${IS_RUNNING} then counter.resets_at else excluded.resets_at end
    returning key, count, resets_at as "resetsAt"`,
);

/**
 * Adds `amount` to each counter, or starts it afresh, until its `resetsAt`, if its time is up. Their rows are
 * locked in this order, until the transaction ends.
 */
export function addToCounters({ db, now }, counters, amount) {
  const keys = counters.map(({ key }) => key);
  return add(db, { keys, ends: counters.map(({ resetsAt }) => resetsAt), amount, now });
}

export function listRunningCounters({ db, now }, keys) {
  return db
    .select()
    .from(rateCounters)
    .where(and(inArray(rateCounters.key, keys), gt(rateCounters.resetsAt, now)));
}

export async function deleteCounters({ db }, keys) {
  await db.delete(rateCounters).where(inArray(rateCounters.key, keys));
}

export async function deleteFinishedCounters({ db, now }) {
  await db.delete(rateCounters).where(lte(rateCounters.resetsAt, now));
}
