import { and, desc, eq, gt, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { named } from '../db/prepared.js';
import { messages } from '../db/schema/chat.js';
import { clubMembers } from '../db/schema/members.js';
import { people } from '../db/schema/people.js';
import { isShownTo } from './following.js';
import { prepareJsonQuery } from './json.js';

const given = sql.placeholder;
const PAST_THE_END = 2 ** 31 - 1;

export const authorName = sql`(select name from ${people} where ${eq(people.id, messages.authorId)})`;

const authorRole = sql`(select role from ${clubMembers} where status = 'active'
  and ${and(eq(clubMembers.personRef, messages.authorId), eq(clubMembers.clubId, messages.clubId))})`;

const { id, threadId, position, revision, authorId, clientId, body, sentAt, deletedAt } = messages;
const stored = { id, threadId, position, revision, authorId, clientId, body, sentAt, deletedAt };

const messagesWhere = (db, ...conditions) =>
  db
    .select(named({ ...stored, authorName, authorRole }))
    .from(messages)
    .where(and(...conditions));

const inThread = eq(threadId, given('threadId'));
const isShown = isShownTo(given('userId'));

const byId = prepareJsonQuery('message', (db) =>
  messagesWhere(db, eq(id, given('id')), eq(messages.clubId, given('clubId'))),
);

export const findMessage = async ({ db, clubId }, messageId) =>
  (await byId(db, { id: messageId, clubId }))[0];

const byClientId = prepareJsonQuery('message_by_client_id', (db) =>
  messagesWhere(db, inThread, eq(authorId, given('userId')), eq(clientId, given('clientId'))),
);

/** The caller's message with this `threadId` and `clientId`. */
export const findRepeat = async ({ db, user }, sent) =>
  (await byClientId(db, { ...sent, userId: user.id }))[0];

/** A page whose `next` is the plain value of `key`, so that an app can go on from any message that it holds. */
async function readPage({ db, user }, statement, key, { limit, ...where }) {
  const rows = await statement(db, { ...where, userId: user.id, limit: limit + 1 });
  return { items: rows.slice(0, limit), next: rows.length > limit ? String(rows[limit - 1][key]) : null };
}

const newestFirst = (name, condition) =>
  prepareJsonQuery(name, (db) =>
    messagesWhere(db, inThread, lt(position, given('after')), condition)
      .orderBy(desc(position))
      .limit(given('limit')),
  );

const shown = newestFirst('messages', isShown);
const standing = newestFirst('standing_messages', isNull(deletedAt));

export const pageOfMessages = (call, thread, { after = PAST_THE_END, limit }) =>
  readPage(call, shown, 'position', { threadId: thread.id, after, limit });

export const pageOfAnnouncements = (call, { after = PAST_THE_END, limit }) =>
  readPage(call, standing, 'position', { threadId: call.clubId, after, limit });

const changed = prepareJsonQuery('changed_messages', (db) =>
  messagesWhere(db, inThread, gt(revision, given('after')), isShown)
    .orderBy(revision)
    .limit(given('limit')),
);

export const pageOfChanges = (call, thread, { after = 0, limit }) =>
  readPage(call, changed, 'revision', { threadId: thread.id, after, limit });

const inSpan = (column) => and(inThread, gt(column, given('from')), lte(column, given('to')));
const spanned = prepareJsonQuery('messages_in_span', (db) =>
  messagesWhere(db, or(inSpan(position), inSpan(revision))),
);

/** The messages that were sent or deleted while a thread's counter went `from` one value `to` another. */
export const listInSpan = ({ db }, span) => spanned(db, span);

export async function insertMessage({ db, clubId, user }, message) {
  const [row] = await db
    .insert(messages)
    .values({ ...message, clubId, authorId: user.id, revision: message.position })
    .returning({ id });
  return row.id;
}

export async function emptyMessage({ db, now }, messageId, counter) {
  await db.update(messages).set({ body: '', deletedAt: now, revision: counter }).where(eq(id, messageId));
}
