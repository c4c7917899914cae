import { and, eq, sql } from 'drizzle-orm';
import { messages, reports } from '../db/schema/chat.js';
import { people } from '../db/schema/people.js';
import { sessions } from '../db/schema/sessions.js';
import { authorName } from './messages.js';
import { pagedBy } from './paging.js';
import { threadTitle } from './threads.js';

/** Gives nothing if the caller has reported this message before. */
export async function insertReport({ db, clubId, user, now }, message, reason) {
  const about = { messageId: message.id, copy: message.body };
  const [report] = await db
    .insert(reports)
    .values({ ...about, clubId, reporterId: user.id, reason, status: 'open', createdAt: now })
    .onConflictDoNothing()
    .returning({ id: reports.id });
  return report;
}

export async function findReport({ db, clubId }, id) {
  const [report] = await db
    .select({ messageId: reports.messageId, status: reports.status })
    .from(reports)
    .where(and(eq(reports.id, id), eq(reports.clubId, clubId)));
  return report;
}

const isOpen = sql`(${reports.status} = 'open')`;

export async function settleReportsOf({ db }, messageId, status) {
  await db
    .update(reports)
    .set({ status })
    .where(and(eq(reports.messageId, messageId), isOpen));
}

const newestFirst = pagedBy({ createdAt: reports.createdAt, id: reports.id }, { descending: true });

export async function pageOfReports({ db, clubId }, { settled, after, limit }) {
  const rows = await db
    .select({
      id: reports.id,
      status: reports.status,
      reason: reports.reason,
      createdAt: reports.createdAt,
      reporterName: people.name,
      messageId: reports.messageId,
      body: reports.copy,
      authorId: messages.authorId,
      authorName,
      sentAt: messages.sentAt,
      deletedAt: messages.deletedAt,
      threadId: messages.threadId,
      threadTitle,
    })
    .from(reports)
    .innerJoin(messages, eq(messages.id, reports.messageId))
    .leftJoin(sessions, eq(sessions.id, messages.threadId))
    .leftJoin(people, eq(people.id, reports.reporterId))
    .where(and(eq(reports.clubId, clubId), eq(isOpen, !settled), newestFirst.after(after)))
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return newestFirst.page(rows, limit);
}
