import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { threads } from '../db/schema/chat.js';
import { sessions } from '../db/schema/sessions.js';

export async function addAnnouncementsThread({ db, clubId }) {
  await db.insert(threads).values({ id: clubId, clubId });
}

export async function addSessionThreads({ db, clubId }, newSessions) {
  await db.insert(threads).values(newSessions.map(({ id }) => ({ id, clubId, subjectId: id })));
}

export const threadTitle = sql`coalesce(${sessions.title}, 'Announcements')`;

export const isThisOne = and(
  eq(threads.id, sql.placeholder('id')),
  eq(threads.clubId, sql.placeholder('clubId')),
);

export const THREAD_FIELDS = {
  id: threads.id,
  clubId: threads.clubId,
  kind: sql`coalesce(${sessions.kind}, 'announcements')`,
  subjectId: threads.subjectId,
  counter: threads.counter,
  lastMessageAt: threads.lastMessageAt,
  title: threadTitle,
  startsAt: sessions.startsAt,
  venue: sessions.venue,
  sessionStatus: sessions.status,
  coachId: sessions.coachId,
};

export const selectThreads = (db, fields) =>
  db.select(fields).from(threads).leftJoin(sessions, eq(sessions.id, threads.id));

const one = prepared('thread', (db) => selectThreads(db, THREAD_FIELDS).where(isThisOne));

export const findThread = async ({ db, clubId }, id) => (await one(db, { id, clubId }))[0];

const locked = prepared('lock_thread', (db) =>
  db.select({ id: threads.id }).from(threads).where(isThisOne).for('no key update'),
);

/** Whatever changes a thread's messages locks it first, so changes commit in the order of its counter. */
export const lockThread = ({ db, clubId }, id) => locked(db, { id, clubId });

async function advance({ db }, id, changes) {
  const [thread] = await db
    .update(threads)
    .set({ counter: sql`${threads.counter} + 1`, ...changes })
    .where(eq(threads.id, id))
    .returning();
  return thread;
}

export const countDeletion = (call, id) => advance(call, id);

// A call that began earlier may get the lock later, and times must not run backwards down a thread.
export const countMessage = (call, id) =>
  advance(call, id, { lastMessageAt: sql`greatest(${threads.lastMessageAt}, ${call.now})` });
