import { and, eq, gt, gte, inArray, ne, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { sessions } from '../db/schema/sessions.js';

const inThisClub = eq(sessions.clubId, sql.placeholder('clubId'));

const one = prepared('session', (db) =>
  db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, sql.placeholder('id')), inThisClub)),
);

export async function findSession({ db, clubId }, id) {
  const [session] = await one(db, { id, clubId });
  return session;
}

// Always in the order of their ids, so that two calls never wait for each other.
const locked = prepared('lock_sessions', (db) =>
  db
    .select()
    .from(sessions)
    .where(sql`${sessions.id} = any(${sql.placeholder('ids')}::uuid[])`)
    .orderBy(sessions.id)
    .for('no key update'),
);

/** Whatever changes a session or its bookings locks it first, and counts in a later statement. */
export const lockSessions = ({ db }, ids) => locked(db, { ids });

export async function lockSession(call, id) {
  const [session] = await lockSessions(call, [id]);
  return session;
}

/** The sessions that follow this one in its weekly repeat, and are still to come. */
export async function listLaterRepeats({ db, now }, { id, repeatId, startsAt }) {
  if (!repeatId) return [];
  const later = and(ne(sessions.id, id), gte(sessions.startsAt, startsAt), gt(sessions.startsAt, now));
  return db
    .select()
    .from(sessions)
    .where(and(eq(sessions.repeatId, repeatId), later));
}

export const laterRepeatIds = async (call, session) =>
  (await listLaterRepeats(call, session)).map(({ id }) => id);

export function insertSessions({ db, clubId, now }, rows) {
  return db
    .insert(sessions)
    .values(rows.map((row) => ({ ...row, clubId, status: 'scheduled', updatedAt: now })))
    .returning();
}

// An edit is checked against updatedAt, so it must move even when two edits share a millisecond.
const nextUpdatedAt = (now) => sql`greatest(${now}, ${sessions.updatedAt} + interval '1 millisecond')`;

export function updateSessions({ db, now }, ids, changes) {
  return db
    .update(sessions)
    .set({ ...changes, updatedAt: nextUpdatedAt(now) })
    .where(inArray(sessions.id, ids))
    .returning();
}

export async function clearCoaches({ db, clubId, now }, userIds) {
  await db
    .update(sessions)
    .set({ coachId: null, updatedAt: nextUpdatedAt(now) })
    .where(and(inArray(sessions.coachId, userIds), eq(sessions.clubId, clubId), gt(sessions.startsAt, now)));
}
