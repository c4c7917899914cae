import { index, text, uuid } from 'drizzle-orm/pg-core';
import { clubTable, inSameClub } from './clubs.js';
import { sessions } from './sessions.js';

/** A thread shares its id with its session, or with its club if it holds the announcements. */
export const threads = clubTable(
  'threads',
  {
    id: uuid().primaryKey(),
    kind: text({ enum: ['session', 'event', 'announcements'] }).notNull(),
    subjectId: uuid(),
  },
  (t) => [
    index('threads_by_subject').on(t.subjectId),
    inSameClub('threads_subject', t.subjectId, sessions.id),
  ],
);
