import { and, count, desc, eq, inArray, isNotNull, isNull, lt, lte, ne, or, sql } from 'drizzle-orm';
import { given, named, prepared } from '../db/prepared.js';
import { clubs } from '../db/schema/clubs.js';
import { devicePreferences, pushTokens } from '../db/schema/devices.js';
import { outbox } from '../db/schema/outbox.js';
import { users } from '../db/schema/people.js';
import { switchColumns } from './devices.js';
import { prepareJsonQuery, toJsonObject } from './json.js';

const NOW = given('now', 'timestamptz');

const hasFailed = and(inArray(outbox.lane, outbox.lane.enumValues), isNull(outbox.dueAt));

// The locks wait for an account or a token that is being deleted, and then pass over it.
const insertForUsers = prepared(
  'queue_for_users',
  sql`
    with recipients as (select id from ${users} where id = any(${given('userIds', 'uuid[]')}) for key share),
    tokens as (
      select token.id, device.user_id
      from ${pushTokens} token join ${devicePreferences} device on device.id = token.preference_id
      where ${given('pushed', 'boolean')} and device.user_id = any(${given('userIds', 'uuid[]')})
      for key share of token
    ),
    targets as (
      select 'pushes' as lane, user_id, id as token_id from tokens
      union all
      select ${given('mailLane', 'text')}, id, null
      from (select id from recipients except select user_id from tokens) unreached
    ),
    queued as (
      insert into ${outbox} (lane, kind, data, from_club_id, user_id, email, push_token_id, queued_at, due_at)
      select lane, ${given('kind', 'text')}, data, ${given('clubId', 'uuid')},
        user_id, ${given('email', 'text')}, token_id, ${NOW}, ${NOW}
      from targets, jsonb_array_elements(${given('dataByUser', 'jsonb')} -> user_id::text) data
    )
    select distinct lane from targets`,
);

/** Queues a push to each of the users' tokens if `pushed`, and a mail to the rest. Gives the lanes used. */
export async function queueForUsers({ db, now, clubId }, { groups, email = null, ...notice }) {
  const byUser = new Map();
  for (const { userIds, data } of groups) {
    for (const id of new Set(userIds)) byUser.set(id, [...(byUser.get(id) ?? []), data]);
  }
  const dataByUser = JSON.stringify(Object.fromEntries(byUser));
  const rows = await insertForUsers(db, {
    ...notice,
    userIds: [...byUser.keys()],
    dataByUser,
    email,
    clubId,
    now,
  });
  return rows.map(({ lane }) => lane);
}

export async function queueLetters({ db, now, clubId }, { mailLane, kind, letters }) {
  await db.execute(sql`
    insert into ${outbox} (lane, kind, data, from_club_id, email, queued_at, due_at)
    select ${mailLane}, ${kind}, data, ${clubId}, email, ${now}, ${now}
    from json_to_recordset(${JSON.stringify(letters)}::text::json) letter (email text, data jsonb)`);
  return [mailLane];
}

const mailStranded = prepared(
  'mail_stranded_pushes',
  sql`
    with stranded as (
      delete from ${outbox}
      where lane = 'pushes' and due_at is not null and (push_token_id is null or not ${given('pushed', 'boolean')})
      returning kind, data, from_club_id, user_id, queued_at
    )
    insert into ${outbox} (lane, kind, data, from_club_id, user_id, queued_at, due_at)
    select distinct 'mail', kind, data, from_club_id, user_id, queued_at, ${NOW} from stranded
    where not ${given('pushed', 'boolean')} or not exists (
      select from ${pushTokens} token join ${devicePreferences} device on device.id = token.preference_id
      where device.user_id = stranded.user_id
    )
    returning id`,
);

/**
 * Takes out the pushes whose token has ended, or all of them unless `pushed`. Someone whom no other push
 * can reach gets one mail for each notice instead. Gives whether anyone does.
 */
export async function mailStrandedPushes({ db, now }, pushed) {
  return (await mailStranded(db, { now, pushed })).length > 0;
}

// A push whose token has ended is left for `mailStrandedPushes`.
const hasTarget = or(ne(outbox.lane, 'pushes'), isNotNull(outbox.pushTokenId));

const claim = prepared('claim_due', (db) => {
  const due = db
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(eq(outbox.lane, sql.placeholder('lane')), lte(outbox.dueAt, NOW), hasTarget))
    .orderBy(outbox.dueAt)
    .limit(sql.placeholder('most'))
    .for('update', { skipLocked: true });
  return db
    .update(outbox)
    .set({ dueAt: given('until', 'timestamptz'), tries: sql`${outbox.tries} + 1` })
    .where(sql`${outbox.id} = any(array${due})`)
    .returning({ id: outbox.id });
});

const address = sql`coalesce(${outbox.email}, ${users.email})`;

// A push obeys its own device's switches, and a mail those that were saved last.
const governingDevice = and(
  eq(devicePreferences.userId, outbox.userId),
  or(
    eq(devicePreferences.id, pushTokens.preferenceId),
    and(isNull(pushTokens.id), devicePreferences.savedLast),
  ),
);

const CLUB_FIELDS = { id: clubs.id, name: clubs.name, timeZone: clubs.timeZone, currency: clubs.currency };

const readClaimed = prepareJsonQuery('read_claimed', (db) => {
  const fields = named({
    id: outbox.id,
    kind: outbox.kind,
    data: outbox.data,
    userId: outbox.userId,
    queuedAt: outbox.queuedAt,
    tries: outbox.tries,
    failure: outbox.failure,
    address,
    token: pushTokens.token,
    platform: devicePreferences.platform,
    switches: toJsonObject(
      db
        .select(named(switchColumns))
        .from(devicePreferences)
        .where(governingDevice)
        .limit(sql`1`),
    ),
    club: toJsonObject(db.select(named(CLUB_FIELDS)).from(clubs).where(eq(clubs.id, outbox.fromClubId))),
  });
  return db
    .select(fields)
    .from(outbox)
    .leftJoin(users, eq(users.id, outbox.userId))
    .leftJoin(pushTokens, eq(pushTokens.id, outbox.pushTokenId))
    .leftJoin(devicePreferences, eq(devicePreferences.id, pushTokens.preferenceId))
    .where(sql`${outbox.id} = any(${given('ids', 'uuid[]')})`)
    .orderBy(outbox.queuedAt);
});

/** Takes a lane's oldest due rows. No other process is given them before `until`. */
export async function claimDue({ db, now }, { lane, most, until }) {
  const claimed = await claim(db, { lane, most, until, now });
  return claimed.length === 0 ? [] : readClaimed(db, { ids: claimed.map(({ id }) => id) });
}

export async function deleteRows({ db }, ids) {
  if (ids.length > 0) await db.delete(outbox).where(inArray(outbox.id, ids));
}

/** Takes `{ id, failure, dueAt }`. With no `dueAt` a row has failed for good, and loses its data: a code, perhaps. */
export async function recordFailures({ db }, failures) {
  if (failures.length === 0) return;
  await db.execute(sql`
    update ${outbox}
    set failure = failed.failure, due_at = failed."dueAt",
      data = case when failed."dueAt" is null then '{}' else data end
    from json_to_recordset(${JSON.stringify(failures)}::text::json) failed (id uuid, failure text, "dueAt" timestamptz)
    where ${outbox.id} = failed.id`);
}

export async function deleteFailedBefore({ db }, moment) {
  await db.delete(outbox).where(and(hasFailed, lt(outbox.queuedAt, moment)));
}

/** For an address that an account gives up. Rows that name the account by id go with it by themselves. */
export async function deleteMailTo({ db }, email) {
  await db.delete(outbox).where(eq(outbox.email, email));
}

export function listFailed({ db }, most) {
  const { lane, kind, queuedAt, failure } = outbox;
  return db
    .select({ lane, kind, queuedAt, failure, address, total: sql`count(*) over ()` })
    .from(outbox)
    .leftJoin(users, eq(users.id, outbox.userId))
    .where(hasFailed)
    .orderBy(desc(queuedAt))
    .limit(most);
}

/** How many rows are still to go, for each reason that their last try failed. */
export function countWaiting({ db }) {
  return db
    .select({ failure: outbox.failure, total: count() })
    .from(outbox)
    .where(isNotNull(outbox.dueAt))
    .groupBy(outbox.failure)
    .orderBy(desc(count()));
}
