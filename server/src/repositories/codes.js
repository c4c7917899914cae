import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { codes } from '../db/schema/accounts.js';

/** Stores a code in place of any other with its key. */
export async function putCode({ db }, values) {
  const row = { userId: null, email: null, wrongTries: 0, ...values };
  await db.insert(codes).values(row).onConflictDoUpdate({ target: codes.key, set: row });
}

/** The lock makes tries that arrive together take turns, so that each is counted. */
export async function lockLiveCode({ db, now }, key) {
  const [code] = await db
    .select()
    .from(codes)
    .where(and(eq(codes.key, key), gt(codes.expiresAt, now)))
    .for('update');
  return code;
}

export async function countWrongTry({ db }, key) {
  await db
    .update(codes)
    .set({ wrongTries: sql`${codes.wrongTries} + 1` })
    .where(eq(codes.key, key));
}

export async function deleteCode({ db }, key) {
  await db.delete(codes).where(eq(codes.key, key));
}

export async function deleteCodesOf({ db }, userId) {
  await db.delete(codes).where(eq(codes.userId, userId));
}

export async function deleteExpiredCodes({ db, now }) {
  await db.delete(codes).where(lte(codes.expiresAt, now));
}
