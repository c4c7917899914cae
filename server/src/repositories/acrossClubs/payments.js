import { lte } from 'drizzle-orm';
import { payments } from '../../db/schema/money.js';

/** The card payments and refunds that it is time to ask the adapter about, longest waiting first. */
export const paymentsToAskAbout = ({ db, now }, limit) =>
  db.select().from(payments).where(lte(payments.askAt, now)).orderBy(payments.askAt).limit(limit);
