import { sql } from 'drizzle-orm';
import { boolean, index, integer, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { clubTable, inSameClub } from './clubs.js';
import { id, instant } from './columns.js';
import { clubMembers } from './members.js';
import { mentionId } from './people.js';
import { sessions } from './sessions.js';

/** A thread shares its id with its session, or with its club if it holds the announcements. */
export const threads = clubTable(
  'threads',
  {
    id: uuid().primaryKey(),
    subjectId: uuid(),
    // Each message and each deletion adds one, under this row's lock.
    counter: integer().notNull().default(0),
    lastMessageAt: instant(),
  },
  (t) => [
    index('threads_by_subject').on(t.subjectId),
    index('threads_by_latest').on(t.clubId, t.lastMessageAt, t.id),
    inSameClub('threads_subject', t.subjectId, sessions.id),
  ],
);

export const messages = clubTable(
  'messages',
  {
    id: id(),
    threadId: uuid().notNull(),
    // The thread's counter when the message was sent, and when it last changed.
    position: integer().notNull(),
    revision: integer().notNull(),
    authorId: mentionId(),
    clientId: text(),
    // Emptied on deletion, so that no query can give the text away.
    body: text().notNull(),
    sentAt: instant().notNull(),
    deletedAt: instant(),
  },
  (t) => [
    unique('messages_in_order').on(t.threadId, t.position),
    unique('messages_by_revision').on(t.threadId, t.revision),
    unique('messages_once').on(t.authorId, t.threadId, t.clientId),
    inSameClub('messages_thread', t.threadId, threads.id),
  ],
);

/** Where one person stands in one thread. */
export const readers = clubTable(
  'thread_readers',
  {
    threadId: uuid().notNull(),
    userId: uuid().notNull(),
    readTo: integer().notNull(),
    // The last message that came while they followed the thread. It lets an index hold just the unread threads.
    heardTo: integer().notNull(),
    hasPosted: boolean().notNull().default(false),
    muted: boolean().notNull().default(false),
  },
  (t) => [
    primaryKey({ name: 'thread_readers_once', columns: [t.threadId, t.userId] }),
    index('thread_readers_by_user').on(t.userId),
    index('thread_readers_behind')
      .on(t.userId, t.clubId)
      .where(sql`${t.heardTo} > ${t.readTo}`),
    inSameClub('thread_readers_thread', t.threadId, threads.id),
    inSameClub('thread_readers_user', t.userId, clubMembers.personRef).onDelete('cascade'),
  ],
);

export const blocks = clubTable(
  'blocks',
  { userId: uuid().notNull(), blockedId: uuid().notNull(), createdAt: instant().notNull() },
  (t) => [
    primaryKey({ name: 'blocks_once', columns: [t.userId, t.clubId, t.blockedId] }),
    index('blocks_by_blocked').on(t.blockedId, t.clubId),
    inSameClub('blocks_user', t.userId, clubMembers.personRef).onDelete('cascade'),
    inSameClub('blocks_blocked', t.blockedId, clubMembers.personRef).onDelete('cascade'),
  ],
);

export const reports = clubTable(
  'message_reports',
  {
    id: id(),
    messageId: uuid().notNull(),
    reporterId: mentionId(),
    reason: text().notNull(),
    // The message's text, which only committee sees once the message is deleted.
    copy: text().notNull(),
    status: text({ enum: ['open', 'removed', 'dismissed'] }).notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    unique('message_reports_once').on(t.messageId, t.reporterId),
    index('message_reports_by_reporter').on(t.reporterId),
    index('message_reports_in_order').on(t.clubId, sql`(${t.status} = 'open')`, t.createdAt, t.id),
    inSameClub('message_reports_message', t.messageId, messages.id),
  ],
);
