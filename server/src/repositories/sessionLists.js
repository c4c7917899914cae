import { and, eq, getTableColumns, lt, lte, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { bookings } from '../db/schema/bookings.js';
import { people } from '../db/schema/people.js';
import { sessions } from '../db/schema/sessions.js';
import { inFamily } from './family.js';
import { pagedBy } from './paging.js';
import { earliestStart, isLive, isUpcoming, placesLeft } from './places.js';

const CLUB = sql.placeholder('clubId');
const USER = sql.placeholder('userId');
const NOW = sql.placeholder('now');

const keys = { startsAt: sessions.startsAt, id: sessions.id };
const soonestFirst = pagedBy(keys);
const latestFirst = pagedBy(keys, { descending: true });
const byName = pagedBy({ name: sessions.category });

const { description, repeatId, ...listed } = getTableColumns(sessions);

const placesOf = (db) =>
  db
    .select({
      placesLeft: placesLeft(NOW).as('places_left'),
      waiting: sql`count(*) filter (where ${bookings.status} = 'waitlisted')`.as('waiting'),
      // By the alphabet, confirmed comes before pending_payment, and that before waitlisted.
      familyStatus: sql`min(${bookings.status}) filter (where ${inFamily(bookings.personRef, USER)})`.as(
        'family_status',
      ),
    })
    .from(bookings)
    .where(and(eq(bookings.sessionId, sessions.id), isLive(NOW)))
    .as('places');

const isPast = and(lt(sessions.startsAt, NOW), lte(sessions.endsAt, NOW));

const bookedByFamily = (past) => sql`${sessions.id} = any(array(
  select ${bookings.sessionId} from ${bookings}
  where ${inFamily(bookings.personRef, USER)} and ${bookings.clubId} = ${CLUB} and ${isLive(NOW)}
    and ${bookings.startsAt} ${past ? sql`< ${NOW}` : sql`>= ${earliestStart(CLUB, NOW)}`}))`;

function listQuery(db, { past, category, mine, coaching, goingAhead, after }) {
  const paging = past ? latestFirst : soonestFirst;
  const places = placesOf(db);
  const conditions = [
    eq(sessions.clubId, CLUB),
    past ? isPast : isUpcoming(CLUB, NOW),
    category && eq(sessions.category, sql.placeholder('category')),
    mine && bookedByFamily(past),
    coaching && eq(sessions.coachId, USER),
    goingAhead && sql`${sessions.status} <> 'cancelled'`,
    after && paging.beyond([sql.placeholder('startsAt'), sql.placeholder('id')]),
  ];
  return db
    .select({ ...listed, placesLeft: places.placesLeft, familyStatus: places.familyStatus })
    .from(sessions)
    .crossJoinLateral(places)
    .where(and(...conditions.filter(Boolean)))
    .orderBy(...paging.order)
    .limit(sql`(select ${sql.placeholder('limit')}::int + 1)`);
}

const statements = new Map();

/** One prepared statement for each mix of filters, so that each has a plan of its own. */
function statementFor(filters) {
  const name = ['sessions', ...Object.keys(filters).filter((filter) => filters[filter])].join('_');
  if (!statements.has(name))
    statements.set(
      name,
      prepared(name, (db) => listQuery(db, filters)),
    );
  return statements.get(name);
}

export async function listSessions({ db, clubId, user, now }, { limit, ...filters }) {
  const { past, category, after } = filters;
  const paging = past ? latestFirst : soonestFirst;
  const [startsAt, id] = after ? paging.read(after) : [];
  const values = { clubId, userId: user.id, now, category, startsAt, id, limit };
  return paging.page(await statementFor(filters)(db, values), limit);
}

const inFull = prepared('session_in_full', (db) => {
  const places = placesOf(db);
  return db
    .select({
      ...listed,
      description,
      repeatId,
      coachName: people.name,
      placesLeft: places.placesLeft,
      waiting: places.waiting,
      familyStatus: places.familyStatus,
      laterRepeats: sql`(select count(*) from sessions later where later.repeat_id = ${repeatId}
        and later.starts_at > ${sessions.startsAt} and later.status <> 'cancelled')`,
    })
    .from(sessions)
    .crossJoinLateral(places)
    .leftJoin(people, eq(people.id, sessions.coachId))
    .where(and(eq(sessions.id, sql.placeholder('id')), eq(sessions.clubId, CLUB)));
});

export async function findSessionInFull({ db, clubId, user, now }, id) {
  const [session] = await inFull(db, { id, clubId, userId: user.id, now });
  return session;
}

// Steps from each category to the next through the index, instead of reading every session.
const categories = prepared(
  'categories',
  sql`
    with recursive found(name) as (
      select ${sql.placeholder('name')}::text
      union all
      select (select category from sessions where club_id = ${CLUB} and category > name order by category limit 1)
      from found where name is not null
    )
    select name, (
      select ends_at > ${NOW} from sessions where club_id = ${CLUB} and category <= name
      order by category desc, starts_at desc limit 1
    ) as upcoming
    from found where name is not null offset 1 limit ${sql.placeholder('limit')}::int + 1`,
);

/** The categories that the club has used, as `{ name, upcoming }`. */
export async function listCategories({ db, clubId, now }, { after, limit }) {
  const [name] = after ? byName.read(after) : [''];
  return byName.page(await categories(db, { clubId, now, name, limit }), limit);
}
