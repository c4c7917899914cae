import { sql } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { sessions } from '../../db/schema/sessions.js';
import { isoText } from '../json.js';
import { firstOfFamily, isLive } from '../places.js';

const nextPlaces = (userId, clubId, now) =>
  firstOfFamily(bookings.sessionId, {
    userId,
    clubId,
    where: sql`${bookings.startsAt} > ${now} and ${isLive(now)} and ${bookings.status} <> 'waitlisted'`,
    order: [bookings.startsAt],
    limit: 1,
  });

/** For the picker: the next session in a club that a user coaches, or that their family has a place on. */
export const nextSessionOf = (userId, clubId, now) => sql`(
  select json_build_object('sessionId', id, 'title', title, 'duty', duty,
    'startsAt', ${isoText(sql`starts_at`)})
  from (
    (select id, true as duty from ${sessions}
      where coach_id = ${userId} and club_id = ${clubId} and starts_at > ${now} and status <> 'cancelled'
      order by starts_at limit 1)
    union all
    select unnest(${nextPlaces(userId, clubId, now)}), false
  ) soonest join ${sessions} using (id)
  order by starts_at, duty desc limit 1)`;
