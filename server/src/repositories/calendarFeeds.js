import { eq } from 'drizzle-orm';
import { calendarFeeds } from '../db/schema/calendarFeeds.js';

const findFeed = async ({ db }, condition) => (await db.select().from(calendarFeeds).where(condition))[0];

export const findFeedOf = (call, userId) => findFeed(call, eq(calendarFeeds.userId, userId));

export const findFeedByKey = (call, key) => findFeed(call, eq(calendarFeeds.key, key));

export async function saveFeed({ db }, userId, key) {
  await db
    .insert(calendarFeeds)
    .values({ userId, key })
    .onConflictDoUpdate({ target: calendarFeeds.userId, set: { key } });
}

export async function deleteFeedOf({ db }, userId) {
  await db.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
}
