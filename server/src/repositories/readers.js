import { and, eq, lt, not, sql } from 'drizzle-orm';
import { given, prepared } from '../db/prepared.js';
import { messages, readers } from '../db/schema/chat.js';
import { clubMembers } from '../db/schema/members.js';
import { users } from '../db/schema/people.js';
import { followersOfSession, isBehind, isShownTo } from './following.js';

const THREAD_ID = given('threadId', 'uuid');
const POSITION = given('position', 'int');

const userIdsOf = (rows) => rows.map(({ userId }) => userId);

// The lock waits for an account that is being deleted, and then passes over it.
const markUnread = (name, follows) =>
  prepared(
    name,
    sql`
      insert into ${readers} (club_id, thread_id, user_id, read_to, heard_to)
      select club_id, ${THREAD_ID}, person_ref, ${POSITION} - 1, ${POSITION} from ${clubMembers}
      where club_id = ${given('clubId', 'uuid')} and status = 'active'
        and person_ref <> ${given('authorId', 'uuid')} and ${follows}
      for key share
      on conflict (thread_id, user_id) do update set heard_to = excluded.heard_to
      returning user_id as "userId"`,
  );

const forAdults = markUnread('unread_for_adults', sql`(select true from ${users} where id = person_ref)`);
const forFollowers = markUnread(
  'unread_for_followers',
  sql`person_ref = any(array(${followersOfSession(THREAD_ID)}))`,
);

/** Notes the caller's new message for everyone else who follows its thread, and gives their ids. */
export async function markUnreadForFollowers({ db, clubId, user }, thread, position) {
  const statement = thread.kind === 'announcements' ? forAdults : forFollowers;
  return userIdsOf(await statement(db, { clubId, threadId: thread.id, authorId: user.id, position }));
}

/** Sets `hasPosted` or `muted` for the caller. */
export async function saveReader({ db, clubId, user }, { id, counter }, changes) {
  await db
    .insert(readers)
    .values({ clubId, threadId: id, userId: user.id, readTo: counter, heardTo: counter, ...changes })
    .onConflictDoUpdate({ target: [readers.threadId, readers.userId], set: changes });
}

/** Gives whether the caller had not yet read that far. */
export async function advanceReader({ db, user }, threadId, readTo) {
  const moved = await db
    .update(readers)
    .set({ readTo })
    .where(and(eq(readers.threadId, threadId), eq(readers.userId, user.id), lt(readers.readTo, readTo)))
    .returning({ readTo: readers.readTo });
  return moved.length > 0;
}

const yetToRead = (db, ...conditions) =>
  db
    .select({ userId: readers.userId })
    .from(messages)
    .innerJoin(readers, and(eq(readers.threadId, messages.threadId), lt(readers.readTo, messages.position)))
    .where(and(eq(messages.id, sql.placeholder('id')), isBehind, not(readers.muted), ...conditions));

const counting = prepared('counting_as_unread', (db) => yetToRead(db));

/** Those whose club's unread count may include this message. */
export const listCountingUnread = async ({ db }, { id }) => userIdsOf(await counting(db, { id }));

const toNotify = prepared('readers_to_notify', (db) =>
  yetToRead(db, sql`${readers.userId} = any(${given('userIds', 'uuid[]')})`, isShownTo(readers.userId)),
);

/** Those of these users who have not read the message, muted its thread or blocked its author. */
export const stillToNotify = async ({ db }, { id }, userIds) =>
  userIdsOf(await toNotify(db, { id, userIds }));
