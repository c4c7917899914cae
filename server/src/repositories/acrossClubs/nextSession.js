import { sql } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { sessions } from '../../db/schema/sessions.js';
import { inFamily } from '../family.js';
import { isLive } from '../places.js';

/** For the picker: the next session in a club that a user coaches, or that their family has a place on. */
export const nextSessionOf = (userId, clubId, now) => sql`(
  select json_build_object('sessionId', id, 'title', title, 'duty', duty,
    'startsAt', to_char(starts_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
  from (
    (select id, true as duty from ${sessions}
      where coach_id = ${userId} and club_id = ${clubId} and starts_at > ${now} and status <> 'cancelled'
      order by starts_at limit 1)
    union all
    (select session_id, false from ${bookings}
      where ${inFamily(bookings.personRef, userId)} and club_id = ${clubId} and starts_at > ${now}
        and ${isLive(now)} and status <> 'waitlisted'
      order by starts_at limit 1)
  ) soonest join ${sessions} using (id)
  order by starts_at, duty desc limit 1)`;
