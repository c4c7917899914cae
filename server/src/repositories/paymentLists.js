// Payments as people see them.
import { and, eq, getTableColumns, gte, isNull, lt, not, or, sql } from 'drizzle-orm';
import { folded } from '../db/schema/folding.js';
import { clubMembers } from '../db/schema/members.js';
import { awaitsRefund, payments } from '../db/schema/money.js';
import { sessions } from '../db/schema/sessions.js';
import { idsOf } from '../rows.js';
import { matching } from './memberList.js';
import { pagedBy } from './paging.js';

const SHOWN = {
  paid: sql`${payments.status} = 'paid'`,
  unpaid: and(sql`${payments.status} = 'pending'`, not(payments.dropped)),
  toRefund: awaitsRefund(payments),
  refunded: sql`${payments.status} = 'refunded'`,
};

// As subqueries, these are looked up only for the rows of the page.
const selectPayments = (db) =>
  db
    .select({
      ...getTableColumns(payments),
      personName: sql`(select name from people where people.id = payments.person_ref)`,
      startsAt: sql`(select starts_at from sessions where sessions.id = payments.item_id)`,
      refundDue: sql`${payments.refund} is not distinct from 'due'`,
      refunding: sql`${SHOWN.paid} and ${payments.askAt} is not null`,
    })
    .from(payments);

export async function findPayment({ db, clubId }, id) {
  const [payment] = await selectPayments(db).where(and(eq(payments.id, id), eq(payments.clubId, clubId)));
  return payment;
}

const byOrFor = (who) => sql`(${payments.userId} = ${who} or ${payments.personRef} = ${who})`;

// The people are found first, so that the database plans for how many there are.
async function found({ db, clubId }, search) {
  const named = await db
    .select({ id: clubMembers.personRef })
    .from(clubMembers)
    .where(and(eq(clubMembers.clubId, clubId), matching(search, [clubMembers.sortName])));
  return or(
    eq(payments.reference, search.toUpperCase()),
    byOrFor(sql`any(${sql.param(idsOf(named))}::uuid[])`),
    and(isNull(payments.userId), matching(search, [folded(payments.payerName)])),
  );
}

export async function fitting(call, { userId, itemType, itemId, personRef, since, before, show, search }) {
  const conditions = [
    userId && eq(payments.userId, userId),
    itemType && eq(payments.itemType, itemType),
    itemId && eq(payments.itemId, itemId),
    personRef && byOrFor(personRef),
    since && gte(payments.datedAt, since),
    before && lt(payments.datedAt, before),
    SHOWN[show],
    search && (await found(call, search)),
  ];
  return and(eq(payments.clubId, call.clubId), ...conditions.filter(Boolean));
}

function pagesBy(time) {
  const newestFirst = pagedBy({ [time]: payments[time], id: payments.id }, { descending: true });
  return async (call, { after, limit, ...filters }) => {
    const rows = await selectPayments(call.db)
      .where(and(await fitting(call, filters), newestFirst.after(after)))
      .orderBy(...newestFirst.order)
      .limit(limit + 1);
    return newestFirst.page(rows, limit);
  };
}

export const pageOfPayments = pagesBy('datedAt');

/** A payment keeps its place in this order when it is paid, so the pages together hold each exactly once. */
export const pageOfPaymentsAsStarted = pagesBy('createdAt');

const latestFirst = pagedBy({ startsAt: sessions.startsAt, id: sessions.id }, { descending: true });

export async function pageOfPaidSessions({ db, clubId }, { after, limit }) {
  // Given `exists`, the planner may read all the club's payments first.
  const hasPayments = sql`(select true from ${payments} where ${payments.itemId} = ${sessions.id} limit 1)`;
  // With the title apart, the sessions that have none are passed over in their index.
  const title = sql`(select title from sessions listed where listed.id = sessions.id)`;
  const rows = await db
    .select({ id: sessions.id, title, startsAt: sessions.startsAt })
    .from(sessions)
    .where(and(eq(sessions.clubId, clubId), hasPayments, latestFirst.after(after)))
    .orderBy(...latestFirst.order)
    .limit(limit + 1);
  return latestFirst.page(rows, limit);
}
