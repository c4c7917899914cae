import { and, desc, eq, isNotNull, ne, sql } from 'drizzle-orm';
import { prepared, preparedByFilters } from '../db/prepared.js';
import { messages, readers, threads } from '../db/schema/chat.js';
import { sessions } from '../db/schema/sessions.js';
import { isBehind, isFollowedBy, isShownTo, unreadBy } from './following.js';
import { authorName } from './messages.js';
import { ANY_PAGE_ROWS, pagedBy } from './paging.js';

const PREVIEW_CHARACTERS = 140;

export async function addAnnouncementsThread({ db, clubId }) {
  await db.insert(threads).values({ id: clubId, clubId, kind: 'announcements' });
}

export async function addSessionThreads({ db, clubId }, newSessions) {
  await db.insert(threads).values(newSessions.map(({ id, kind }) => ({ id, clubId, kind, subjectId: id })));
}

export const threadTitle = sql`coalesce(${sessions.title}, 'Announcements')`;

const isThisOne = and(eq(threads.id, sql.placeholder('id')), eq(threads.clubId, sql.placeholder('clubId')));

const threadsWith = (db, fields) =>
  db
    .select({
      id: threads.id,
      clubId: threads.clubId,
      kind: threads.kind,
      subjectId: threads.subjectId,
      counter: threads.counter,
      lastMessageAt: threads.lastMessageAt,
      title: threadTitle,
      startsAt: sessions.startsAt,
      venue: sessions.venue,
      sessionStatus: sessions.status,
      coachId: sessions.coachId,
      ...fields,
    })
    .from(threads)
    .leftJoin(sessions, eq(sessions.id, threads.id));

const one = prepared('thread', (db) => threadsWith(db).where(isThisOne));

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

function threadsSeenBy(db, userId) {
  const latest = db
    .select({
      authorId: messages.authorId,
      authorName: authorName.as('author_name'),
      body: sql`left(${messages.body}, ${PREVIEW_CHARACTERS})`.as('preview'),
      sentAt: messages.sentAt,
      deletedAt: messages.deletedAt,
    })
    .from(messages)
    .where(and(eq(messages.threadId, threads.id), isShownTo(userId)))
    .orderBy(desc(messages.position))
    .limit(sql`1`)
    .as('latest');

  return threadsWith(db, {
    following: isFollowedBy(userId),
    muted: sql`${readers.muted} is true`,
    readTo: sql`coalesce(${readers.readTo}, ${threads.counter})`,
    unread: sql`(select count(*) from (${unreadBy(userId)}) unread)`,
    latest: {
      sentAt: latest.sentAt,
      authorId: latest.authorId,
      authorName: latest.authorName,
      body: latest.body,
      deletedAt: latest.deletedAt,
    },
  })
    .leftJoin(readers, and(eq(readers.threadId, threads.id), eq(readers.userId, userId)))
    .leftJoinLateral(latest, sql`true`);
}

const oneInFull = prepared('thread_in_full', (db) =>
  threadsSeenBy(db, sql.placeholder('userId')).where(isThisOne),
);

/** A thread with its latest message, and where the caller stands in it. */
export const findThreadInFull = async ({ db, clubId, user }, id) =>
  (await oneInFull(db, { id, clubId, userId: user.id }))[0];

const byLatest = pagedBy({ lastMessageAt: threads.lastMessageAt, id: threads.id }, { descending: true });

const conversations = preparedByFilters('conversations', (db, { unread, after }) => {
  const [clubId, userId] = [sql.placeholder('clubId'), sql.placeholder('userId')];
  const hasUnread = and(isBehind, sql`exists (${unreadBy(userId)})`);
  return threadsSeenBy(db, userId)
    .where(
      and(
        eq(threads.clubId, clubId),
        ne(threads.id, clubId),
        isNotNull(threads.lastMessageAt),
        unread ? hasUnread : undefined,
        byLatest.afterKeys(after),
      ),
    )
    .orderBy(...byLatest.order)
    .limit(ANY_PAGE_ROWS);
});

const listConversations = ({ db, clubId, user }, { unread, after, limit }) =>
  conversations({ unread, after })(db, { clubId, userId: user.id, limit, ...byLatest.keysIn(after) });

// As its sort key, this keeps the announcements ahead of every other thread, even on a page of one.
const PINNED = '2199-12-31T00:00:00.000Z';

/** The announcements, and then the sessions' threads that have messages, latest first. */
export async function pageOfThreads(call, query) {
  const [announcements, rows] = await Promise.all([
    !query.after && findThreadInFull(call, call.clubId),
    listConversations(call, query),
  ]);
  if (announcements && (!query.unread || announcements.unread > 0)) {
    rows.unshift({ ...announcements, lastMessageAt: PINNED });
  }
  return byLatest.page(rows, query.limit);
}
