import { sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { bookings } from '../db/schema/bookings.js';
import { people } from '../db/schema/people.js';
import { sessions } from '../db/schema/sessions.js';
import { headOfFamily } from './family.js';

/** A query for the `user_id` of a session's coach, and of each adult whose family has a confirmed place. */
export const expectedAt = (session) => sql`
  select (select ${headOfFamily} from ${people} where ${people.id} = ${bookings.personRef}) as user_id
  from ${bookings} where ${bookings.sessionId} = ${session}.id and ${bookings.status} = 'confirmed'
  union
  select ${session}.coach_id where ${session}.coach_id is not null`;

const expected = prepared(
  'expected_at_session',
  sql`select user_id from ${sessions}, lateral (${expectedAt(sessions)}) expected where id = ${sql.placeholder('id')}`,
);

export const listExpected = async ({ db }, id) => (await expected(db, { id })).map((row) => row.user_id);
