import { and, eq, exists, gt, or, sql } from 'drizzle-orm';
import { passTypes, payments, plans } from '../db/schema/money.js';
import { sessions } from '../db/schema/sessions.js';

// Every column that holds an amount in the club's currency.
const AMOUNTS = [sessions.price, plans.price, passTypes.price, payments.amount];

export async function hasPriceAboveZero({ db, clubId }) {
  const aboveZero = (amount) =>
    exists(
      db
        .select({ amount })
        .from(amount.table)
        .where(and(eq(amount.table.clubId, clubId), gt(amount, 0))),
    );
  const { rows } = await db.execute(sql`select ${or(...AMOUNTS.map(aboveZero))} as found`);
  return rows[0].found;
}
