import { sql } from 'drizzle-orm';
import { LIMITS } from '#rules/limits.js';
import { prepared } from '../db/prepared.js';
import { bookings } from '../db/schema/bookings.js';
import { payments } from '../db/schema/money.js';
import { inFamily } from './family.js';

// A held place counts as its booking, whether or not a card payment has been started for it.
const unpaidItems = (userId, clubId, now) => sql`(
  select 'session' as item_type, session_id as item_id, person_ref, price as amount, held_until,
    null::uuid as payment_id, null as item_name, null as method, created_at
  from ${bookings}
  where ${inFamily(bookings.personRef, userId)} and club_id = ${clubId} and held_until > ${now}
  union all
  select item_type, item_id, person_ref, amount, null, id, item_name, method, created_at
  from ${payments}
  where user_id = ${userId} and club_id = ${clubId} and status = 'pending' and not dropped
    and (method = 'direct' or item_type <> 'session'
      or (select status from ${bookings} where ${bookings.id} = booking_id) = 'confirmed')
) unpaid`;

/** What a family has yet to pay a club, as part of a query. */
export const unpaidTotal = (userId, clubId, now) =>
  sql`(select coalesce(sum(amount), 0) from ${unpaidItems(userId, clubId, now)})`;

const unpaidList = prepared(
  'unpaid',
  sql`
    select item_type as "itemType", item_id as "itemId", coalesce(title, item_name) as "itemName",
      starts_at as "startsAt", person_ref as "personRef", people.name as "personName", amount, method,
      held_until as "heldUntil", payment_id as "paymentId"
    from ${unpaidItems(...['userId', 'clubId', 'now'].map(sql.placeholder))}
    left join people on people.id = person_ref
    left join sessions on sessions.id = item_id
    order by held_until, created_at, people.name
    limit ${LIMITS.page}`,
);

/** The caller's family's unpaid items: held places first, then the oldest. */
export async function listUnpaid({ db, user, clubId, now }) {
  return { items: await unpaidList(db, { userId: user.id, clubId, now }), next: null };
}
