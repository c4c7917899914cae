// Threads as one person sees them.
import { and, desc, eq, gt, gte, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import { named, preparedByFilters } from '../db/prepared.js';
import { messages, readers, threads } from '../db/schema/chat.js';
import { sessions } from '../db/schema/sessions.js';
import { isBehind, isFollowedBy, isShownTo, unreadBy } from './following.js';
import { isoText, prepareJsonQuery, toJsonObject } from './json.js';
import { authorName } from './messages.js';
import { ANY_PAGE_ROWS, pagedBy } from './paging.js';
import { earliestStart } from './places.js';
import { isThisOne, selectThreads, THREAD_FIELDS } from './threads.js';

const PREVIEW_CHARACTERS = 140;

function threadsSeenBy(db, userId) {
  const previewFields = named({
    authorId: messages.authorId,
    authorName,
    body: sql`left(${messages.body}, ${PREVIEW_CHARACTERS})`,
    sentAt: isoText(messages.sentAt),
    deletedAt: isoText(messages.deletedAt),
  });
  const latest = db
    .select(previewFields)
    .from(messages)
    .where(and(eq(messages.threadId, threads.id), isShownTo(userId)))
    .orderBy(desc(messages.position))
    .limit(sql`1`);

  const fields = named({
    ...THREAD_FIELDS,
    following: isFollowedBy(userId),
    muted: sql`${readers.muted} is true`,
    readTo: sql`coalesce(${readers.readTo}, ${threads.counter})`,
    unread: sql`(select count(*) from (${unreadBy(userId)}) unread)`,
    latest: toJsonObject(latest),
  });
  const isOwnReader = and(eq(readers.threadId, threads.id), eq(readers.userId, userId));
  return selectThreads(db, fields).leftJoin(readers, isOwnReader);
}

const oneInFull = prepareJsonQuery('thread_in_full', (db) =>
  threadsSeenBy(db, sql.placeholder('userId')).where(isThisOne),
);

/** A thread with its latest message, and where the caller stands in it. */
export const findThreadInFull = async ({ db, clubId, user }, id) =>
  (await oneInFull(db, { id, clubId, userId: user.id }))[0];

const byLatest = pagedBy({ lastMessageAt: threads.lastMessageAt, id: threads.id }, { descending: true });

function buildConversationsQuery(db, { unread, after }) {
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
}

const conversations = preparedByFilters('conversations', buildConversationsQuery, prepareJsonQuery);

const listConversations = ({ db, clubId, user }, { unread, after, limit }) =>
  conversations({ unread, after })(db, { clubId, userId: user.id, limit, ...byLatest.keysIn(after) });

// As its sort key, this keeps the announcements ahead of every other thread, even on a page of one.
const PINNED = '2199-12-31T00:00:00.000Z';

async function listPinnedAndWritten(call, query) {
  const [announcements, rows] = await Promise.all([
    !query.after && findThreadInFull(call, call.clubId),
    listConversations(call, query),
  ]);
  const isListed = announcements && (!query.unread || announcements.unread > 0);
  return isListed ? [{ ...announcements, lastMessageAt: PINNED }, ...rows] : rows;
}

const soonestFirst = pagedBy({ startsAt: sessions.startsAt, id: sessions.id });

function buildQuietThreadsQuery(db, { after }) {
  const [clubId, userId, now] = ['clubId', 'userId', 'now'].map(sql.placeholder);
  return threadsSeenBy(db, userId)
    .where(
      and(
        eq(sessions.clubId, clubId),
        gte(sessions.startsAt, earliestStart(clubId, now)),
        gt(sessions.endsAt, now),
        ne(sessions.status, 'cancelled'),
        isNull(threads.lastMessageAt),
        soonestFirst.afterKeys(after),
      ),
    )
    .orderBy(...soonestFirst.order)
    .limit(ANY_PAGE_ROWS);
}

const quietThreads = preparedByFilters('quiet_threads', buildQuietThreadsQuery, prepareJsonQuery);

const listQuiet = ({ db, clubId, user, now }, after, limit) =>
  quietThreads({ after })(db, { clubId, userId: user.id, now, limit, ...soonestFirst.keysIn(after) });

// Starts the `next` of a page that ends among the quiet threads, which have an order of their own.
const QUIET = 'quiet.';

/** The announcements, the threads that have messages, latest first, and then the quiet ones of upcoming sessions. */
export async function pageOfThreads(call, query) {
  const { after, limit, unread, withQuiet } = query;
  const afterQuiet = after?.startsWith(QUIET) && after.slice(QUIET.length);
  const written = afterQuiet ? [] : await listPinnedAndWritten(call, query);
  const room = limit - written.length;
  const rows =
    withQuiet && !unread && room >= 0 ? [...written, ...(await listQuiet(call, afterQuiet, room))] : written;
  if (room <= 0) return byLatest.page(rows, limit);
  const { items, next } = soonestFirst.page(rows, limit);
  return { items, next: next && QUIET + next };
}
