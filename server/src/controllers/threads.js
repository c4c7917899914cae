import { z } from 'zod';
import { id, out, pageOf, pageQuery } from '#rules/schemas/common.js';
import { findThread } from '../repositories/threads.js';
import { browseThreads, describeThread, readThreadTo, setMuted } from '../services/threads.js';
import { thread } from './replies/chat.js';

const reading = { scope: 'club', action: 'thread.read' };
const threadInPath = (call, { params }) => findThread(call, params.id);

export default [
  {
    route: 'GET /threads',
    summary:
      'List the announcements, the threads that have messages, and then those of other upcoming sessions',
    ...reading,
    query: pageQuery.extend({ unread: z.stringbool().optional(), withQuiet: z.stringbool().default(true) }),
    reply: pageOf(thread),
    handle: (call, { query }) => browseThreads(call, query),
  },
  {
    route: 'GET /threads/:id',
    summary: 'Read a thread, with where the caller stands in it',
    ...reading,
    subject: (call, { params }) => describeThread(call, params.id),
    reply: thread,
    handle: (call, { subject }) => subject,
  },
  {
    route: 'PUT /threads/:id/read',
    summary: 'Mark a thread as read, up to a value of its counter',
    ...reading,
    subject: threadInPath,
    body: z.object({ counter: z.int().min(0) }),
    reply: null,
    handle: (call, { subject, body }) => readThreadTo(call, subject, body.counter),
  },
  {
    route: 'PUT /threads/:id/muted',
    summary: 'Mute or unmute a thread',
    ...reading,
    subject: threadInPath,
    body: z.object({ muted: z.boolean() }),
    reply: null,
    handle: (call, { subject, body }) => setMuted(call, subject, body.muted),
  },
  {
    event: 'join',
    summary: "Hear a thread's messages and deletions from now on",
    ...reading,
    body: z.object({ threadId: id }),
    subject: (call, { body }) => findThread(call, body.threadId),
    reply: z.object({ type: z.literal('joined'), threadId: out.id }),
    handle(call, { subject }, { connection }) {
      connection.join(subject);
      return { type: 'joined', threadId: subject.id };
    },
  },
  {
    event: 'leave',
    summary: 'Stop hearing a thread',
    scope: 'account',
    body: z.object({ threadId: id }),
    reply: null,
    handle: (call, { body }, { connection }) => connection.leave(body.threadId),
  },
];
