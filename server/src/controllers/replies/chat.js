import { z } from 'zod';
import { out } from '#rules/schemas/common.js';

const preview = z.object({
  authorId: out.id.nullable(),
  authorName: out.text.nullable(),
  body: out.text,
  sentAt: out.instant,
  deletedAt: out.instant.nullable(),
});

export const message = preview.extend({
  id: out.id,
  threadId: out.id,
  position: out.count,
  revision: out.count,
  authorRole: out.text.nullable(),
  clientId: out.text.nullable(),
});

export const thread = z.object({
  id: out.id,
  clubId: out.id,
  kind: out.text,
  subjectId: out.id.nullable(),
  title: out.text,
  startsAt: out.instant.nullable(),
  venue: out.text.nullable(),
  sessionStatus: out.text.nullable(),
  latest: preview.nullable(),
  following: out.flag,
  muted: out.flag,
  readTo: out.count,
  unread: out.count,
  can: out.can,
});

export const report = preview.extend({
  id: out.id,
  status: out.text,
  reason: out.text,
  createdAt: out.instant,
  reporterName: out.text.nullable(),
  messageId: out.id,
  threadId: out.id,
  threadTitle: out.text,
});
