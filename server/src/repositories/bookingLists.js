// Bookings as people see them.
import { and, eq, gt, gte, sql } from 'drizzle-orm';
import { prepared, preparedByFilters } from '../db/prepared.js';
import { bookings } from '../db/schema/bookings.js';
import { people } from '../db/schema/people.js';
import { sessions } from '../db/schema/sessions.js';
import { headOfFamily, inFamily } from './family.js';
import { standingMark } from './marks.js';
import { ANY_PAGE_ROWS, pagedBy } from './paging.js';
import { earliestStart, firstOfFamily, isLive, onceLapsed } from './places.js';

const CLUB = sql.placeholder('clubId');
const USER = sql.placeholder('userId');
const NOW = sql.placeholder('now');

const keys = { startsAt: bookings.startsAt, sessionId: bookings.sessionId, id: bookings.id };
const soonestFirst = pagedBy(keys);
const latestFirst = pagedBy(keys, { descending: true });
const byTurn = pagedBy({ turn: bookings.turn });

const position = sql`case when ${bookings.status} = 'waitlisted' then (
  select count(*) from bookings ahead
  where ahead.session_id = ${bookings.sessionId} and ahead.turn <= ${bookings.turn} and ahead.status = 'waitlisted'
) end`;

const selectBookings = (db) =>
  db
    .select({
      id: bookings.id,
      sessionId: bookings.sessionId,
      personRef: bookings.personRef,
      name: people.name,
      userId: headOfFamily,
      bookedBy: bookings.bookedBy,
      status: onceLapsed(bookings.status, 'cancelled', NOW),
      cancelReason: onceLapsed(bookings.cancelReason, 'hold_lapsed', NOW),
      heldUntil: onceLapsed(bookings.heldUntil, null, NOW),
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
  selectBookings(db)
    .where(sql`${bookings.id} = any(${sql.placeholder('ids')}::uuid[])`)
    .orderBy(bookings.startsAt, bookings.turn),
);

export const findBookings = ({ db, now }, ids) => byIds(db, { ids, now });

export async function findBooking(call, id) {
  const [booking] = await findBookings(call, [id]);
  return booking;
}

const pagingFor = (upcoming) => (upcoming ? soonestFirst : latestFirst);

const ofFamily = preparedByFilters('family_bookings', (db, { upcoming, after }) => {
  const { order, afterKeys } = pagingFor(upcoming);
  const toCome = and(isLive(NOW), gte(bookings.startsAt, earliestStart(CLUB, NOW)), gt(sessions.endsAt, NOW));
  const where = and(upcoming ? toCome : sql`true`, afterKeys(after));
  const ids = firstOfFamily(bookings.id, { userId: USER, clubId: CLUB, where, order, limit: ANY_PAGE_ROWS });
  return selectBookings(db)
    .where(sql`${bookings.id} = any(${ids})`)
    .orderBy(...order)
    .limit(ANY_PAGE_ROWS);
});

/** Every booking of the caller's family, latest first; or only the live ones still to end, soonest first. */
export async function listFamilyBookings({ db, clubId, user, now }, { upcoming, after, limit }) {
  const paging = pagingFor(upcoming);
  const values = { clubId, userId: user.id, now, limit, ...paging.keysIn(after) };
  return paging.page(await ofFamily({ upcoming, after })(db, values), limit);
}

const familyOn = prepared('family_bookings_on', (db) =>
  selectBookings(db).where(
    and(
      eq(bookings.sessionId, sql.placeholder('sessionId')),
      inFamily(bookings.personRef, USER),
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
