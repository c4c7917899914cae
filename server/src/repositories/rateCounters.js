import { and, gt, inArray, lte, sql } from 'drizzle-orm';
import { rateCounters } from '../db/schema/rateCounters.js';

/** Adds to a counter, or starts it afresh if its time is up. Its row stays locked until the transaction ends. */
export async function addToCounter({ db, now }, { key, amount, resetsAt }) {
  const running = gt(rateCounters.resetsAt, now);
  const [counter] = await db
    .insert(rateCounters)
    .values({ key, count: amount, resetsAt })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        count: sql`${amount} + case when ${running} then ${rateCounters.count} else 0 end`,
        resetsAt: sql`case when ${running} then ${rateCounters.resetsAt} else ${resetsAt} end`,
      },
    })
    .returning();
  return counter;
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
