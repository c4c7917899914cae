import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import { DEFAULT_SWITCHES } from '#rules/notifications.js';
import { signIns } from '../db/schema/accounts.js';
import { devicePreferences as devices, pushTokens } from '../db/schema/devices.js';
import { users } from '../db/schema/people.js';

export const switchColumns = Object.fromEntries(
  Object.keys(DEFAULT_SWITCHES).map((name) => [name, devices[name]]),
);

/** Makes the caller's changes to devices take turns. Gives false if their sign-in has just ended. */
export async function lockOwnDevices({ db, signInId }) {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .innerJoin(signIns, eq(signIns.userId, users.id))
    .where(eq(signIns.id, signInId))
    .for('no key update');
  return rows.length > 0;
}

export function listOwnDevices({ db, user }) {
  return db
    .select({
      ...switchColumns,
      deviceId: devices.deviceId,
      savedLast: devices.savedLast,
      hasToken: sql`${pushTokens.id} is not null`,
    })
    .from(devices)
    .leftJoin(pushTokens, eq(pushTokens.preferenceId, devices.id))
    .where(eq(devices.userId, user.id));
}

/** Gives the id of the device's row. */
export async function upsertDevice({ db, user, now }, deviceId, changes) {
  const [{ id }] = await db
    .insert(devices)
    .values({ ...DEFAULT_SWITCHES, ...changes, userId: user.id, deviceId, savedLast: false, seenAt: now })
    .onConflictDoUpdate({ target: [devices.userId, devices.deviceId], set: { ...changes, seenAt: now } })
    .returning({ id: devices.id });
  return id;
}

export async function markSavedLast({ db, user }, preferenceId) {
  await db
    .update(devices)
    .set({ savedLast: eq(devices.id, preferenceId) })
    .where(eq(devices.userId, user.id));
}

/** Forgets all but `most` devices: first those that get no pushes, and of those the longest unseen. */
export async function forgetSpareDevices({ db, user }, keptId, most) {
  const spare = db
    .select({ id: devices.id })
    .from(devices)
    .leftJoin(pushTokens, eq(pushTokens.preferenceId, devices.id))
    .where(and(eq(devices.userId, user.id), ne(devices.id, keptId)))
    .orderBy(desc(devices.savedLast), sql`${pushTokens.id} is null`, desc(devices.seenAt))
    .offset(most - 1);
  await db.delete(devices).where(inArray(devices.id, spare));
}

/** Gives a token to the caller's sign-in. Its old row is deleted, so that no push queued for it follows. */
export async function takeToken({ db, signInId }, preferenceId, token) {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${token}))`);
  await db
    .delete(pushTokens)
    .where(and(eq(pushTokens.token, token), ne(pushTokens.preferenceId, preferenceId)));
  await db
    .insert(pushTokens)
    .values({ token, signInId, preferenceId })
    .onConflictDoUpdate({ target: pushTokens.preferenceId, set: { token, signInId } });
}

export async function deleteTokenOf({ db }, preferenceId) {
  await db.delete(pushTokens).where(eq(pushTokens.preferenceId, preferenceId));
}

export async function deleteTokens({ db }, tokens) {
  if (tokens.length > 0) await db.delete(pushTokens).where(inArray(pushTokens.token, tokens));
}
