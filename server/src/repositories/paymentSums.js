// Sums are rows of `{ heading, count, amount, fee }`. A payment's amount and fee never change, but its heading does.
import { sql } from 'drizzle-orm';
import { HEADING, payments, paymentSums } from '../db/schema/money.js';
import { fitting } from './paymentLists.js';

/** What the stored sums lack for the `changed` payments: each leaves the heading it had, and joins the one it has. */
const CORRECTIONS = sql`
  select heading, sum(sign) as count, sum(sign * amount) as amount, sum(sign * fee) as fee
  from changed, lateral (values (was, -1), (becomes, 1)) as move (heading, sign)
  where heading is not null group by heading`;

/** The sums of all the club's payments. It is one statement, so it is exact however far the sweep has got. */
export async function sumAllPayments({ db, clubId }) {
  const { rows } = await db.execute(sql`
    with changed as (
      select summed_as as was, ${HEADING} as becomes, amount, fee from ${payments}
      where club_id = ${clubId} and not summed)
    select heading, count, amount, fee from ${paymentSums} where club_id = ${clubId}
    union all ${CORRECTIONS}`);
  return rows;
}

export async function sumFittingPayments(call, filters) {
  const { rows } = await call.db.execute(sql`
    select ${HEADING} as heading, count(*), sum(amount) as amount, sum(fee) as fee from ${payments}
    where ${await fitting(call, filters)} group by heading`);
  return rows;
}

/** Brings into the stored sums up to `limit` of the club's payments that are dated `before`. Gives how many. */
export async function addToSums({ db, clubId }, { before, limit }) {
  const { rows } = await db.execute(sql`
    with due as (
      select id, summed_as as was from ${payments} where club_id = ${clubId} and not summed and dated_at < ${before}
      limit ${limit} for no key update skip locked
    ), changed as (
      update ${payments} set summed_as = ${HEADING} from due where ${payments.id} = due.id
      returning was, summed_as as becomes, amount, fee
    ), added as (
      insert into ${paymentSums} as sums (club_id, heading, count, amount, fee)
      select ${clubId}::uuid, * from (${CORRECTIONS}) corrections order by heading
      on conflict (club_id, heading) do update
      set count = sums.count + excluded.count, amount = sums.amount + excluded.amount, fee = sums.fee + excluded.fee
    )
    select count(*) from changed`);
  return rows[0].count;
}
