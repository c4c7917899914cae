import { z } from 'zod';
import { messageBody, newAnnouncement } from '#rules/schemas/chat.js';
import { id, out, pageOf, pageQuery, requiredText } from '#rules/schemas/common.js';
import { findMessage, pageOfAnnouncements, pageOfChanges, pageOfMessages } from '../repositories/messages.js';
import { findThread } from '../repositories/threads.js';
import { postAnnouncement, postMessage, withdrawMessage } from '../services/messages.js';
import { message } from './replies/chat.js';

const BAD_CURSOR = 'Use the `next` of the page before';
const byCounter = pageQuery.extend({
  after: z
    .string(BAD_CURSOR)
    .regex(/^\d{1,9}$/, BAD_CURSOR)
    .optional(),
});

const BAD_CLIENT_ID = 'Send some text or a number as the clientId';
const clientId = z.union([requiredText(BAD_CLIENT_ID), z.number()], BAD_CLIENT_ID).nullish();
const saved = z.object({ type: z.literal('saved'), clientId, message });

// The counter is read before the page, so the page reflects every change up to it.
const listing = (readPage) => ({
  scope: 'club',
  action: 'thread.read',
  subject: (call, { params }) => findThread(call, params.id),
  query: byCounter,
  reply: pageOf(message).extend({ counter: out.count }),
  handle: async (call, { subject, query }) => ({
    ...(await readPage(call, subject, query)),
    counter: subject.counter,
  }),
});

export default [
  {
    route: 'GET /threads/:id/messages',
    summary: "List a thread's messages, newest first",
    ...listing(pageOfMessages),
  },
  {
    route: 'GET /threads/:id/changes',
    summary: "List the messages sent or deleted after a value of the thread's counter, in that order",
    ...listing(pageOfChanges),
  },
  {
    event: 'message',
    summary: 'Post in a thread',
    scope: 'club',
    action: 'message.post',
    body: z.object({ threadId: id, clientId, body: messageBody }),
    subject: (call, { body }) => findThread(call, body.threadId),
    reply: saved,
    handle: async (call, { subject, body }) => ({
      type: 'saved',
      clientId: body.clientId,
      message: await postMessage(call, subject, { ...body, clientId: body.clientId?.toString() }),
    }),
  },
  {
    event: 'deleted',
    summary: 'Delete a message',
    scope: 'club',
    action: 'message.delete',
    body: z.object({ messageId: id, clientId }),
    subject: (call, { body }) => findMessage(call, body.messageId),
    reply: saved,
    handle: async (call, { subject, body }) => ({
      type: 'saved',
      clientId: body.clientId,
      message: await withdrawMessage(call, subject),
    }),
  },
  {
    route: 'GET /announcements',
    summary: 'List the announcements that have not been deleted, newest first',
    scope: 'club',
    action: 'club.view',
    query: byCounter,
    reply: pageOf(message),
    handle: (call, { query }) => pageOfAnnouncements(call, query),
  },
  {
    route: 'POST /announcements',
    summary: 'Post an announcement',
    scope: 'club',
    action: 'announcement.post',
    body: newAnnouncement,
    // Without the text, because a reply is kept for its Idempotency-Key and would outlast a deletion.
    reply: message.pick({ id: true, threadId: true, position: true, sentAt: true }),
    status: 201,
    handle: (call, { body }) => postAnnouncement(call, body),
  },
];
