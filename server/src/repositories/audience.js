import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { clubMembers } from '../db/schema/members.js';

const active = prepared('active_among', (db) =>
  db
    .select({ userId: clubMembers.personRef, role: clubMembers.role })
    .from(clubMembers)
    .where(
      and(
        eq(clubMembers.clubId, sql.placeholder('clubId')),
        eq(clubMembers.status, 'active'),
        sql`${clubMembers.personRef} in (select unnest(${sql.placeholder('userIds')}::uuid[]))`,
      ),
    ),
);

/** Those of these users who are in the club at this moment, as `{ userId, role }`. */
export const activeAmong = ({ db, clubId }, userIds) => active(db, { clubId, userIds });
