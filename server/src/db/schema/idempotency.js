import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { clubPolicy, instant, THIS_USER } from './columns.js';
import { ownerId } from './people.js';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: ownerId(),
    keyHash: text().notNull(),
    bodyHash: text().notNull(),
    sealedResult: text(),
    createdAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.keyHash] }),
    index('idempotency_keys_age').on(t.createdAt),
    clubPolicy('own', { using: sql`${t.userId} = ${THIS_USER}` }),
  ],
);
