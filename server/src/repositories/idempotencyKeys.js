import { and, eq, lt } from 'drizzle-orm';
import { idempotencyKeys } from '../db/schema/idempotency.js';

const theKey = (user, keyHash) =>
  and(eq(idempotencyKeys.userId, user.id), eq(idempotencyKeys.keyHash, keyHash));

/** Whether the key is new. If another call is using it now, this waits for that call to end. */
export async function claimKey({ db, user, now }, keyHash, bodyHash) {
  const { rowCount } = await db
    .insert(idempotencyKeys)
    .values({ userId: user.id, keyHash, bodyHash, createdAt: now })
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function findKey({ db, user }, keyHash) {
  const [row] = await db.select().from(idempotencyKeys).where(theKey(user, keyHash));
  return row;
}

export async function keepResult({ db, user }, keyHash, sealedResult) {
  await db.update(idempotencyKeys).set({ sealedResult }).where(theKey(user, keyHash));
}

export async function deleteKeysBefore({ db }, moment) {
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, moment));
}
