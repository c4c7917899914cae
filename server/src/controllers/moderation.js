import { z } from 'zod';
import { newReport } from '#rules/schemas/chat.js';
import { out, pageOf, pageQuery } from '#rules/schemas/common.js';
import { findAuthor, pageOfBlocks } from '../repositories/blocks.js';
import { findMessage } from '../repositories/messages.js';
import { findReport, pageOfReports } from '../repositories/reports.js';
import { reportMessage, settleReport } from '../services/reports.js';
import { blockPerson, unblockPerson } from '../services/threads.js';
import { report } from './replies/chat.js';

const forEveryone = { scope: 'club', action: 'thread.read' };
const forReviewers = { scope: 'club', action: 'report.review' };
const personInPath = (call, { params }) => findAuthor(call, params.personRef);

export default [
  {
    route: 'POST /messages/:id/report',
    summary: 'Report a message to the committee',
    ...forEveryone,
    subject: (call, { params }) => findMessage(call, params.id),
    body: newReport,
    reply: null,
    handle: (call, { subject, body }) => reportMessage(call, subject, body.reason),
  },
  {
    route: 'GET /reports',
    summary: 'List the open reports, or the settled ones, newest first',
    ...forReviewers,
    query: pageQuery.extend({ settled: z.stringbool().optional() }),
    reply: pageOf(report),
    handle: (call, { query }) => pageOfReports(call, query),
  },
  {
    route: 'PATCH /reports/:id',
    summary: 'Remove a reported message, or dismiss its reports',
    ...forReviewers,
    subject: (call, { params }) => findReport(call, params.id),
    body: z.object({ status: z.enum(['removed', 'dismissed'], 'Choose removed or dismissed') }),
    reply: null,
    handle: (call, { subject, body }) => settleReport(call, subject, body.status),
  },
  {
    route: 'GET /blocks',
    summary: 'List the people whom the caller has blocked in this club',
    ...forEveryone,
    query: pageQuery,
    reply: pageOf(z.object({ personRef: out.id, name: out.text })),
    handle: (call, { query }) => pageOfBlocks(call, query),
  },
  {
    route: 'PUT /blocks/:personRef',
    summary: "Stop seeing a person's messages in this club",
    ...forEveryone,
    subject: personInPath,
    reply: null,
    handle: (call, { subject }) => blockPerson(call, subject),
  },
  {
    route: 'DELETE /blocks/:personRef',
    summary: "See a person's messages again",
    ...forEveryone,
    subject: personInPath,
    reply: null,
    handle: (call, { subject }) => unblockPerson(call, subject),
  },
];
