import { and, eq, gt, lte, ne } from 'drizzle-orm';
import { signIns } from '../db/schema/accounts.js';
import { pagedBy } from './paging.js';

const newestFirst = pagedBy({ createdAt: signIns.createdAt, id: signIns.id }, { descending: true });

export async function addSignIn({ db, now }, values) {
  const [signIn] = await db
    .insert(signIns)
    .values({ ...values, createdAt: now, lastUsedAt: now })
    .returning();
  return signIn;
}

/** Notes that a sign-in is in use, unless it was last used before `since`. Its row stays locked. */
export async function touchSignIn({ db, now }, id, since) {
  const [signIn] = await db
    .update(signIns)
    .set({ lastUsedAt: now })
    .where(and(eq(signIns.id, id), gt(signIns.lastUsedAt, since)))
    .returning();
  return signIn;
}

export async function pageOfSignIns({ db, user, signInId }, { after, limit }) {
  const { id, deviceName, createdAt, lastUsedAt } = signIns;
  const rows = await db
    .select({ id, deviceName, createdAt, lastUsedAt, current: eq(id, signInId) })
    .from(signIns)
    .where(and(eq(signIns.userId, user.id), newestFirst.after(after)))
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return newestFirst.page(rows, limit);
}

/** Deletes a user's sign-ins: `only` one, all `except` one, or all. Gives their ids. */
export async function deleteSignIns({ db }, userId, { only, except } = {}) {
  const rows = await db
    .delete(signIns)
    .where(
      and(
        eq(signIns.userId, userId),
        only ? eq(signIns.id, only) : undefined,
        except ? ne(signIns.id, except) : undefined,
      ),
    )
    .returning({ id: signIns.id });
  return rows.map(({ id }) => id);
}

export async function deleteSignInsUnusedSince({ db }, moment) {
  await db.delete(signIns).where(lte(signIns.lastUsedAt, moment));
}
