// Bookings as people see them.
import { and, eq, gt, gte, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { bookings } from '../db/schema/bookings.js';
import { people } from '../db/schema/people.js';
import { sessions } from '../db/schema/sessions.js';
import { headOfFamily, inFamily } from './family.js';
import { standingMark } from './marks.js';
import { pagedBy } from './paging.js';
import { earliestStart, firstOfFamily, isLive, onceLapsed } from './places.js';

const NOW = sql.placeholder('now');

const keys = { startsAt: bookings.startsAt, sessionId: bookings.sessionId, id: bookings.id };
const soonestFirst = pagedBy(keys);
const latestFirst = pagedBy(keys, { descending: true });
const byTurn = pagedBy({ turn: bookings.turn });

const position = sql`case when ${bookings.status} = 'waitlisted' then (
  select count(*) from bookings ahead
  where ahead.session_id = ${bookings.sessionId} and ahead.turn <= ${bookings.turn} and ahead.status = 'waitlisted'
) end`;

const selectBookings = (db, now) =>
  db
    .select({
      id: bookings.id,
      sessionId: bookings.sessionId,
      personRef: bookings.personRef,
      name: people.name,
      userId: headOfFamily,
      bookedBy: bookings.bookedBy,
      status: onceLapsed(bookings.status, 'cancelled', now),
      cancelReason: onceLapsed(bookings.cancelReason, 'hold_lapsed', now),
      heldUntil: onceLapsed(bookings.heldUntil, null, now),
      position,
      paidWith: bookings.paidWith,
      price: bookings.price,
      createdAt: bookings.createdAt,
      title: sessions.title,
      startsAt: bookings.startsAt,
      endsAt: sessions.endsAt,
      venue: sessions.venue,
      sessionStatus: sessions.status,
      mark: standingMark(bookings.sessionId, bookings.personRef),
    })
    .from(bookings)
    .innerJoin(sessions, eq(sessions.id, bookings.sessionId))
    .innerJoin(people, eq(people.id, bookings.personRef));

const byIds = prepared('bookings', (db) =>
  selectBookings(db, NOW)
    .where(sql`${bookings.id} = any(${sql.placeholder('ids')}::uuid[])`)
    .orderBy(bookings.startsAt, bookings.turn),
);

export const findBookings = ({ db, now }, ids) => byIds(db, { ids, now });

export async function findBooking(call, id) {
  const [booking] = await findBookings(call, [id]);
  return booking;
}

/** Every booking of the caller's family, latest first; or only the live ones still to end, soonest first. */
export async function listFamilyBookings({ db, clubId, user, now }, { upcoming, after, limit }) {
  const paging = upcoming ? soonestFirst : latestFirst;
  const toCome = and(
    isLive(now),
    gte(bookings.startsAt, earliestStart(clubId, now)),
    gt(sessions.endsAt, now),
  );
  const where = and(upcoming ? toCome : sql`true`, paging.after(after));
  const ids = firstOfFamily(bookings.id, {
    userId: user.id,
    clubId,
    where,
    order: paging.order,
    limit: limit + 1,
  });
  const rows = await selectBookings(db, now)
    .where(sql`${bookings.id} = any(${ids})`)
    .orderBy(...paging.order)
    .limit(limit + 1);
  return paging.page(rows, limit);
}

const familyOn = prepared('family_bookings_on', (db) =>
  selectBookings(db, NOW).where(
    and(
      eq(bookings.sessionId, sql.placeholder('sessionId')),
      inFamily(bookings.personRef, sql.placeholder('userId')),
      isLive(NOW),
    ),
  ),
);

export const familyBookingsOn = ({ db, user, now }, sessionId) =>
  familyOn(db, { sessionId, userId: user.id, now });

/** Who has a place on a session and who waits for one, in the order that they booked. */
export async function listAttendees({ db, now }, sessionId, { after, limit }) {
  const { id, personRef, status, price, heldUntil, turn } = bookings;
  const rows = await db
    .select({ id, personRef, name: people.name, status, price, heldUntil, position, turn })
    .from(bookings)
    .innerJoin(people, eq(people.id, personRef))
    .where(and(eq(bookings.sessionId, sessionId), isLive(now), byTurn.after(after)))
    .orderBy(...byTurn.order)
    .limit(limit + 1);
  return byTurn.page(rows, limit);
}
