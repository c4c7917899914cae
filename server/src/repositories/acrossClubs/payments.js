import { and, lt, lte, not } from 'drizzle-orm';
import { payments } from '../../db/schema/money.js';

/** The card payments and refunds that it is time to ask the adapter about, longest waiting first. */
export const paymentsToAskAbout = ({ db, now }, limit) =>
  db.select().from(payments).where(lte(payments.askAt, now)).orderBy(payments.askAt).limit(limit);

export const clubsWithPaymentsToSum = ({ db }, before) =>
  db
    .selectDistinct({ clubId: payments.clubId })
    .from(payments)
    .where(and(not(payments.summed), lt(payments.datedAt, before)));
