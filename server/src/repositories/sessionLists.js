import { and, eq, getTableColumns, gt, gte, lt, lte, sql } from 'drizzle-orm';
import { named, prepared, preparedByFilters } from '../db/prepared.js';
import { bookings } from '../db/schema/bookings.js';
import { people } from '../db/schema/people.js';
import { sessions } from '../db/schema/sessions.js';
import { inFamily } from './family.js';
import { prepareJsonQuery } from './json.js';
import { familyMarks } from './marks.js';
import { ANY_PAGE_ROWS, PAGE_ROWS, pagedBy } from './paging.js';
import { earliestStart, firstOfFamily, isLive, isOnSession, placesLeft } from './places.js';

const CLUB = sql.placeholder('clubId');
const USER = sql.placeholder('userId');
const NOW = sql.placeholder('now');

const KEYS = { startsAt: sessions.startsAt, id: sessions.id };
// For a few sessions picked by id. The planner would otherwise walk the club's history to save sorting them.
const UNINDEXED_KEYS = {
  ...KEYS,
  startsAt: [sql`${sessions.startsAt} + interval '0'`, sessions.startsAt.getSQLType()],
};
const soonestFirst = pagedBy(KEYS);
const latestFirst = pagedBy(KEYS, { descending: true });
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
    .where(and(isOnSession, isLive(NOW)))
    .as('places');

/** The filters as a condition. `keys` are the columns, of sessions or of bookings, whose index is to be walked. */
function fitting(keys, { past, category, coaching, goingAhead, after }) {
  const conditions = [
    past ? lt(keys.startsAt, NOW) : gte(keys.startsAt, earliestStart(CLUB, NOW)),
    (past ? lte : gt)(sessions.endsAt, NOW),
    category && eq(sessions.category, sql.placeholder('category')),
    coaching && eq(sessions.coachId, USER),
    goingAhead && sql`${sessions.status} <> 'cancelled'`,
    pagedBy(keys, { descending: past }).afterKeys(after),
  ];
  return and(...conditions.filter(Boolean));
}

function bookedByFamily(filters) {
  const keys = { startsAt: bookings.startsAt, id: bookings.sessionId };
  const ids = firstOfFamily(bookings.sessionId, {
    userId: USER,
    clubId: CLUB,
    where: and(isLive(NOW), fitting(keys, filters)),
    order: pagedBy(keys, { descending: filters.past }).order,
    limit: PAGE_ROWS,
  });
  return sql`${sessions.id} = any(${ids})`;
}

function buildListQuery(db, filters) {
  const paging = pagedBy(filters.mine ? UNINDEXED_KEYS : KEYS, { descending: filters.past });
  const places = placesOf(db);
  const marks = filters.past && { familyMarks: familyMarks(sessions.id, USER) };
  const fields = {
    ...listed,
    ...marks,
    placesLeft: places.placesLeft,
    familyStatus: places.familyStatus,
  };
  return db
    .select(named(fields))
    .from(sessions)
    .crossJoinLateral(places)
    .where(and(eq(sessions.clubId, CLUB), filters.mine ? bookedByFamily(filters) : fitting(KEYS, filters)))
    .orderBy(...paging.order)
    .limit(ANY_PAGE_ROWS);
}

const getListStatement = preparedByFilters('sessions', buildListQuery, prepareJsonQuery);

export async function listSessions({ db, clubId, user, now }, { limit, ...filters }) {
  const { past, category, after } = filters;
  const paging = past ? latestFirst : soonestFirst;
  const values = { clubId, userId: user.id, now, category, limit, ...paging.keysIn(after) };
  const rows = await getListStatement(filters)(db, values);
  return paging.page(rows, limit);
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
    from found where name is not null offset 1 limit ${PAGE_ROWS}`,
);

/** The categories that the club has used, as `{ name, upcoming }`. */
export async function listCategories({ db, clubId, now }, { after, limit }) {
  const [name] = after ? byName.read(after) : [''];
  return byName.page(await categories(db, { clubId, now, name, limit }), limit);
}
