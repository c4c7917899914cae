import { sql } from 'drizzle-orm';
import { readers, threads } from '../../db/schema/chat.js';
import { sessions } from '../../db/schema/sessions.js';
import { isBehind, MOST_COUNTED, unreadBy } from '../following.js';

/** For the picker: a user's unread messages in a club. It reads only the threads that they are behind on. */
export const unreadInClub = (userId, clubId) => sql`(
  select count(*) from (
    select from ${readers}
    join ${threads} on ${threads.id} = ${readers.threadId}
    left join ${sessions} on ${sessions.id} = ${threads.id}
    cross join lateral (${unreadBy(userId)}) unread
    where ${readers.userId} = ${userId} and ${readers.clubId} = ${clubId} and ${isBehind} and not ${readers.muted}
    limit ${MOST_COUNTED}
  ) counted)`;
