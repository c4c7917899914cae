import { z } from 'zod';
import { out, pageOf, pageQuery } from '#rules/schemas/common.js';
import { pageOfLog } from '../repositories/clubLog.js';

const entry = z.object({
  id: out.id,
  at: out.instant,
  kind: out.text,
  actorId: out.id.nullable(),
  actorName: out.text.nullable(),
  personRef: out.id.nullable(),
  personName: out.text.nullable(),
  details: z.record(z.string(), z.unknown()),
});

export default [
  {
    route: 'GET /log',
    summary: 'Read the club log, newest first',
    scope: 'club',
    action: 'log.view',
    query: pageQuery,
    reply: pageOf(entry),
    handle: (call, { query }) => pageOfLog(call, query),
  },
];
