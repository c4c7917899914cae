import { lte, sql } from 'drizzle-orm';
import { DEFAULT_SWITCHES } from '#rules/notifications.js';
import { prepared } from '../../db/prepared.js';
import { clubs } from '../../db/schema/clubs.js';
import { devicePreferences, pushTokens } from '../../db/schema/devices.js';
import { outbox } from '../../db/schema/outbox.js';
import { users } from '../../db/schema/people.js';
import { reminders } from '../../db/schema/reminders.js';
import { sessions } from '../../db/schema/sessions.js';
import { expectedAt } from '../expected.js';

const NOW = sql`${sql.placeholder('now')}::timestamptz`;

// Club by club, which is how sessions are indexed by their start.
const startingBy = prepared(
  'sessions_starting_by',
  sql`
    select unnest(array(
      select id from ${sessions}
      where club_id = club.id and starts_at > ${NOW} and starts_at <= ${sql.placeholder('until')}
    )) as id
    from ${clubs} club`,
);

export const sessionIdsStartingBy = async ({ db, now }, until) =>
  (await startingBy(db, { now, until })).map(({ id }) => id);

const queueDue = prepared(
  'queue_reminders',
  sql`
    with due as (
      select reader.user_id, session.id as session_id, session.starts_at, session.club_id,
        coalesce(pushed.device_id, '') as device_id, pushed.token_id
      from ${sessions} session
      cross join lateral (${expectedAt(sql`session`)}) reader
      left join lateral (
        select device.*, token.id as token_id
        from ${devicePreferences} device join ${pushTokens} token on token.preference_id = device.id
        where ${sql.placeholder('pushed')}::boolean and device.user_id = reader.user_id
      ) pushed on true
      left join ${devicePreferences} mailed on mailed.user_id = reader.user_id and mailed.saved_last
      where session.id = any(${sql.placeholder('sessionIds')}::uuid[]) and session.status <> 'cancelled'
        and coalesce(pushed.reminders and not pushed.all_off, mailed.reminders and not mailed.all_off, true)
        and session.starts_at <= ${NOW}
          + make_interval(hours => coalesce(pushed.lead_hours, mailed.lead_hours, ${DEFAULT_SWITCHES.leadHours}))
        and not exists (
          select from ${reminders} earlier
          where (earlier.user_id, earlier.session_id, earlier.starts_at) = (reader.user_id, session.id, session.starts_at)
            and (earlier.device_id = pushed.device_id or pushed.device_id is null)
        )
    ),
    noted as (
      insert into ${reminders} (user_id, session_id, starts_at, device_id)
      select user_id, session_id, starts_at, device_id from due
      where exists (select from ${users} where id = user_id for key share)
      on conflict do nothing
      returning *
    ),
    queued as (
      insert into ${outbox} (lane, kind, data, from_club_id, user_id, push_token_id, queued_at, due_at)
      select case when token_id is null then 'mail' else 'pushes' end, 'session.reminder',
        jsonb_build_object('sessionId', session_id, 'startsAt', starts_at), club_id, user_id,
        (select id from ${pushTokens} where id = token_id for key share), ${NOW}, ${NOW}
      from noted join due using (user_id, session_id, starts_at, device_id)
      returning lane
    )
    select distinct lane from queued`,
);

/**
 * Queues each of these sessions' reminders whose lead time has come: one for each device that gets pushes,
 * or one mail to someone who has no such device and has had no reminder. Gives the lanes used.
 */
export const queueDueReminders = async ({ db, now }, sessionIds, pushed) =>
  (await queueDue(db, { now, sessionIds, pushed })).map(({ lane }) => lane);

export async function deletePastReminders({ db, now }) {
  await db.delete(reminders).where(lte(reminders.startsAt, now));
}
