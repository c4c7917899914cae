import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { blocks } from '../db/schema/chat.js';
import { clubMembers } from '../db/schema/members.js';
import { people, users } from '../db/schema/people.js';
import { pagedBy } from './paging.js';

/** An adult who is in the club or once was, since their messages outlast them. */
export async function findAuthor({ db, clubId }, id) {
  const [author] = await db
    .select({ id: users.id })
    .from(clubMembers)
    .innerJoin(users, eq(users.id, clubMembers.personRef))
    .where(and(eq(clubMembers.personRef, id), eq(clubMembers.clubId, clubId)));
  return author;
}

const madeBy = ({ user, clubId }) => and(eq(blocks.userId, user.id), eq(blocks.clubId, clubId));

export async function insertBlock({ db, clubId, user, now }, blockedId) {
  await db
    .insert(blocks)
    .values({ clubId, userId: user.id, blockedId, createdAt: now })
    .onConflictDoNothing();
}

export async function deleteBlock(call, blockedId) {
  await call.db.delete(blocks).where(and(madeBy(call), eq(blocks.blockedId, blockedId)));
}

const byName = pagedBy({ sortName: people.sortName, personRef: people.id });

export async function pageOfBlocks(call, { after, limit }) {
  const rows = await call.db
    .select({ personRef: people.id, name: people.name, sortName: people.sortName })
    .from(blocks)
    .innerJoin(people, eq(people.id, blocks.blockedId))
    .where(and(madeBy(call), byName.after(after)))
    .orderBy(...byName.order)
    .limit(limit + 1);
  return byName.page(rows, limit);
}

const against = prepared('blocks_against', (db) =>
  db
    .select({ userId: blocks.userId, blockedId: blocks.blockedId })
    .from(blocks)
    .where(
      and(
        eq(blocks.clubId, sql.placeholder('clubId')),
        sql`${blocks.blockedId} = any(${sql.placeholder('authorIds')}::uuid[])`,
      ),
    ),
);

export const listBlocksAgainst = ({ db, clubId }, authorIds) => against(db, { clubId, authorIds });
