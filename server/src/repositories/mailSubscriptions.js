import { eq, inArray } from 'drizzle-orm';
import { mailSubscriptions } from '../db/schema/devices.js';

const { userId, key } = mailSubscriptions;

export const listSubscriptions = ({ db }, userIds) =>
  db.select().from(mailSubscriptions).where(inArray(userId, userIds));

export async function ensureSubscriptions({ db }, userIds) {
  await db
    .insert(mailSubscriptions)
    .values(userIds.map((id) => ({ userId: id })))
    .onConflictDoNothing();
}

export async function setOwnSubscription({ db, user }, subscribed) {
  await db
    .insert(mailSubscriptions)
    .values({ userId: user.id, subscribed })
    .onConflictDoUpdate({ target: userId, set: { subscribed } });
}

export async function findSubscription({ db }, linkKey) {
  const [row] = await db.select().from(mailSubscriptions).where(eq(key, linkKey));
  return row;
}

export async function unsubscribe({ db }, linkKey) {
  const [row] = await db
    .update(mailSubscriptions)
    .set({ subscribed: false })
    .where(eq(key, linkKey))
    .returning();
  return row;
}
