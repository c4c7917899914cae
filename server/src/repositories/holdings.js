// What memberships and passes have in common.
import { and, eq, getTableColumns } from 'drizzle-orm';
import { clubMembers } from '../db/schema/members.js';
import { inFamily } from './family.js';
import { pagedBy } from './paging.js';

/** Whatever buys, starts or cancels a person's membership or pass locks them first. */
export async function lockHolder({ db, clubId }, personRef) {
  await db
    .select({ id: clubMembers.id })
    .from(clubMembers)
    .where(and(eq(clubMembers.personRef, personRef), eq(clubMembers.clubId, clubId)))
    .for('no key update');
}

/** A list of the family's rows of a table, newest first, each with the `name` of its plan or pass type. */
export function familyHoldings(table, offers, offerId) {
  const newestFirst = pagedBy({ createdAt: table.createdAt, id: table.id }, { descending: true });
  return async ({ db, clubId, user }, { after, limit }) => {
    const rows = await db
      .select({ ...getTableColumns(table), name: offers.name })
      .from(table)
      .innerJoin(offers, eq(offers.id, offerId))
      .where(and(inFamily(table.personRef, user.id), eq(table.clubId, clubId), newestFirst.after(after)))
      .orderBy(...newestFirst.order)
      .limit(limit + 1);
    return newestFirst.page(rows, limit);
  };
}
