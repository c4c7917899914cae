// Changes to bookings. The caller holds the lock on their sessions.
import { and, desc, eq, getTableColumns, gt, inArray, lte, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { bookings } from '../db/schema/bookings.js';
import { people } from '../db/schema/people.js';
import { headOfFamily } from './family.js';

const notCancelled = sql`${bookings.status} <> 'cancelled'`;
const onSessions = sql`${bookings.sessionId} = any(${sql.placeholder('sessionIds')}::uuid[])`;

const headOf = sql`(select ${headOfFamily} from ${people} where ${people.id} = ${bookings.personRef})`;

/** A booking as stored, with the `userId` of the adult who hears about it. */
const stored = { ...getTableColumns(bookings), userId: sql`${headOf}` };

const selectWhere = (name, condition) =>
  prepared(name, (db) => db.select(stored).from(bookings).where(condition));

const byId = selectWhere('stored_booking', eq(bookings.id, sql.placeholder('id')));

export async function findStoredBooking({ db }, id) {
  const [booking] = await byId(db, { id });
  return booking;
}

export async function findLatestBooking({ db }, sessionId, personRef) {
  const [booking] = await db
    .select(stored)
    .from(bookings)
    .where(and(eq(bookings.sessionId, sessionId), eq(bookings.personRef, personRef)))
    .orderBy(desc(notCancelled), desc(bookings.turn))
    .limit(1);
  return booking;
}

export async function choosePass({ db }, id, passId) {
  await db.update(bookings).set({ passId }).where(eq(bookings.id, id));
}

export async function waivePrice({ db }, ids) {
  await db.update(bookings).set({ price: 0, passId: null }).where(inArray(bookings.id, ids));
}

const standing = selectWhere('standing_bookings', and(onSessions, notCancelled));

/** The bookings of these sessions that have not been cancelled. */
export const standingBookings = ({ db }, sessionIds) => standing(db, { sessionIds });

export function futureBookingsOf({ db, clubId, now }, personRefs) {
  const theirs = and(inArray(bookings.personRef, personRefs), eq(bookings.clubId, clubId));
  return db
    .select(stored)
    .from(bookings)
    .where(and(theirs, gt(bookings.startsAt, now), notCancelled));
}

const lapsed = selectWhere('lapsed_holds', and(onSessions, lte(bookings.heldUntil, sql.placeholder('now'))));

export const lapsedHolds = ({ db, now }, sessionIds) => lapsed(db, { sessionIds, now });

const due = selectWhere(
  'due_a_place',
  sql`${bookings.id} = any(array(
    select queue.id from sessions, lateral (
      select id from bookings waiting where session_id = sessions.id and status = 'waitlisted' order by turn
      limit greatest(0, sessions.capacity - (
        select count(*) from bookings taken
        where session_id = sessions.id and status in ('confirmed', 'pending_payment')))
    ) queue
    where sessions.id = any(${sql.placeholder('sessionIds')}::uuid[])))`,
);

/** The front of each session's waitlist: as many bookings as it has places free. */
export const dueAPlace = ({ db }, sessionIds) => due(db, { sessionIds });

const enqueue = prepared(
  'join_queues',
  sql`
    insert into bookings
      (club_id, session_id, starts_at, person_ref, booked_by, turn, status, paid_with, price, created_at)
    select club_id, id, starts_at, person_ref, ${sql.placeholder('userId')}::uuid,
      nth + coalesce((select max(turn) from bookings where session_id = sessions.id), 0),
      'waitlisted', case price when 0 then 'free' else 'payment' end, price, ${sql.placeholder('now')}::timestamptz
    from sessions, unnest(${sql.placeholder('personRefs')}::uuid[]) with ordinality as who(person_ref, nth)
    where id = any(${sql.placeholder('sessionIds')}::uuid[])
    on conflict (session_id, person_ref) where status <> 'cancelled' do nothing
    returning id, session_id as "sessionId", person_ref as "personRef"`,
);

/** Puts each person at the back of each session's waitlist. The unique index leaves out anyone already on it. */
export const joinQueues = ({ db, user, now }, sessionIds, personRefs) =>
  enqueue(db, { sessionIds, personRefs, userId: user.id, now });

const restate = prepared('set_booking_state', (db) =>
  db
    .update(bookings)
    .set({
      status: sql.placeholder('status'),
      heldUntil: sql.placeholder('heldUntil'),
      cancelReason: sql.placeholder('cancelReason'),
      paidWith: sql`coalesce(${sql.placeholder('paidWith')}, ${bookings.paidWith})`,
    })
    .where(sql`${bookings.id} = any(${sql.placeholder('ids')}::uuid[])`),
);

export async function setBookingState({ db }, ids, state) {
  await restate(db, { ids, heldUntil: null, cancelReason: null, paidWith: null, ...state });
}
