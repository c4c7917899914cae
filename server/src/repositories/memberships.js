import { and, desc, eq, inArray, isNull, lt, max, or, sql } from 'drizzle-orm';
import { clubMembers } from '../db/schema/members.js';
import { memberships, plans } from '../db/schema/money.js';
import { people } from '../db/schema/people.js';
import { familyHoldings } from './holdings.js';
import { matching } from './memberList.js';
import { pagedBy } from './paging.js';

const heldBy = (personRef, clubId, status) =>
  and(eq(memberships.personRef, personRef), eq(memberships.clubId, clubId), eq(memberships.status, status));

const isUnpaid = eq(memberships.status, 'pending_payment');

export const pageOfFamilyMemberships = familyHoldings(memberships, plans, memberships.planId);

export async function lastEndsOn({ db, clubId }, personRef) {
  const [{ endsOn }] = await db
    .select({ endsOn: max(memberships.endsOn) })
    .from(memberships)
    .where(heldBy(personRef, clubId, 'active'));
  return endsOn;
}

export async function insertMembership({ db, clubId, now }, membership) {
  await db.insert(memberships).values({ ...membership, clubId, createdAt: now });
}

/** Removes a person's unpaid membership of a plan, and gives it if there was one. */
export async function takeUnpaidMembership({ db, clubId }, personRef, planId) {
  const [membership] = await db
    .delete(memberships)
    .where(and(heldBy(personRef, clubId, 'pending_payment'), eq(memberships.planId, planId)))
    .returning();
  return membership;
}

export async function deleteUnpaidMembershipOf({ db }, paymentId) {
  await db.delete(memberships).where(and(eq(memberships.paymentId, paymentId), isUnpaid));
}

export async function deleteUnpaidMemberships({ db, clubId }, personRefs) {
  await db
    .delete(memberships)
    .where(and(inArray(memberships.personRef, personRefs), eq(memberships.clubId, clubId), isUnpaid));
}

export const listPaidMemberships = ({ db, clubId }, personRef) =>
  db
    .select()
    .from(memberships)
    .where(heldBy(personRef, clubId, 'active'))
    .orderBy(memberships.startsOn);

export async function savePeriods({ db }, periods) {
  await db.execute(sql`
    update ${memberships} set starts_on = "startsOn", ends_on = "endsOn"
    from json_to_recordset(${JSON.stringify(periods)}::json) as moved (id uuid, "startsOn" date, "endsOn" date)
    where ${memberships.id} = moved.id`);
}

export async function cancelMembershipOf({ db }, paymentId) {
  await db.update(memberships).set({ status: 'cancelled' }).where(eq(memberships.paymentId, paymentId));
}

const byName = pagedBy({ sortName: clubMembers.sortName, id: clubMembers.id });

/** Those who take part in the club and have no membership today, each with the one they had last. */
export async function pageWithoutMembership({ db, clubId }, today, { search = '', after, limit }) {
  const last = db
    .select({ endsOn: memberships.endsOn, planId: memberships.planId })
    .from(memberships)
    .where(heldBy(clubMembers.personRef, clubId, 'active'))
    .orderBy(desc(memberships.endsOn))
    .limit(1)
    .as('last');
  const { id, sortName, personRef } = clubMembers;
  const rows = await db
    .select({ id, sortName, personRef, name: people.name, lastPlan: plans.name, endedOn: last.endsOn })
    .from(clubMembers)
    .innerJoin(people, eq(people.id, personRef))
    .leftJoinLateral(last, sql`true`)
    .leftJoin(plans, eq(plans.id, last.planId))
    .where(
      and(
        eq(clubMembers.clubId, clubId),
        eq(clubMembers.status, 'active'),
        eq(clubMembers.guardianOnly, false),
        or(isNull(last.endsOn), lt(last.endsOn, today)),
        matching(search, [sortName]),
        byName.after(after),
      ),
    )
    .orderBy(...byName.order)
    .limit(limit + 1);
  return byName.page(rows, limit);
}
