import { and, eq, getTableColumns, gt, inArray, not, sql } from 'drizzle-orm';
import { passes, passTypes } from '../db/schema/money.js';
import { familyHoldings } from './holdings.js';

export const pageOfFamilyPasses = familyHoldings(passes, passTypes, passes.passTypeId);

/** A person's passes that have a use left, the first to expire first. */
export const unspentPassesOf = ({ db, clubId }, personRef) =>
  db
    .select({ ...getTableColumns(passes), name: passTypes.name })
    .from(passes)
    .innerJoin(passTypes, eq(passTypes.id, passes.passTypeId))
    .where(and(eq(passes.personRef, personRef), eq(passes.clubId, clubId), gt(passes.usesLeft, 0)))
    .orderBy(passes.expiresOn, passes.createdAt);

const lockWhere = (db, condition) =>
  db.select().from(passes).where(condition).orderBy(passes.id).for('no key update');

export const lockPasses = ({ db }, ids) => lockWhere(db, inArray(passes.id, ids));

const boughtWith = (paymentId) => and(eq(passes.paymentId, paymentId), not(passes.cancelled));

export async function lockPassOf({ db }, paymentId) {
  const [pass] = await lockWhere(db, boughtWith(paymentId));
  return pass;
}

export async function insertPass({ db, clubId, now }, pass) {
  await db.insert(passes).values({ ...pass, usesLeft: pass.uses, clubId, createdAt: now });
}

export async function cancelPassOf({ db }, paymentId) {
  await db.update(passes).set({ cancelled: true, usesLeft: 0 }).where(boughtWith(paymentId));
}

/** Changes the uses left of each pass by `step`, as many times as it is named. */
export async function changeUses({ db }, ids, step) {
  if (ids.length === 0) return;
  const times = sql`cardinality(array_positions(${sql.param(ids)}::uuid[], ${passes.id}))`;
  await db
    .update(passes)
    .set({ usesLeft: sql`${passes.usesLeft} + ${step} * ${times}` })
    .where(and(inArray(passes.id, ids), not(passes.cancelled)));
}

export const hasHadPass = async ({ db }, { personRef, itemId }) =>
  (await db.$count(passes, and(eq(passes.personRef, personRef), eq(passes.passTypeId, itemId)))) > 0;
