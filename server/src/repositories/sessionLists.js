import { and, eq, getTableColumns, gt, gte, lt, lte, sql } from 'drizzle-orm';
import { named, prepared } from '../db/prepared.js';
import { bookings } from '../db/schema/bookings.js';
import { people } from '../db/schema/people.js';
import { sessions } from '../db/schema/sessions.js';
import { inFamily } from './family.js';
import { familyMarks } from './marks.js';
import { pagedBy } from './paging.js';
import { earliestStart, firstOfFamily, isLive, placesLeft } from './places.js';

const CLUB = sql.placeholder('clubId');
const USER = sql.placeholder('userId');
const NOW = sql.placeholder('now');
const ROWS = sql`${sql.placeholder('limit')}::int + 1`;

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
    .where(and(eq(bookings.startsAt, sessions.startsAt), eq(bookings.sessionId, sessions.id), isLive(NOW)))
    .as('places');

/** The filters as a condition. `keys` are the columns, of sessions or of bookings, whose index is to be walked. */
function fitting(keys, { past, category, coaching, goingAhead, after }) {
  const conditions = [
    past ? lt(keys.startsAt, NOW) : gte(keys.startsAt, earliestStart(CLUB, NOW)),
    (past ? lte : gt)(sessions.endsAt, NOW),
    category && eq(sessions.category, sql.placeholder('category')),
    coaching && eq(sessions.coachId, USER),
    goingAhead && sql`${sessions.status} <> 'cancelled'`,
    after && pagedBy(keys, { descending: past }).beyond([sql.placeholder('startsAt'), sql.placeholder('id')]),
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
    limit: ROWS,
  });
  return sql`${sessions.id} = any(${ids})`;
}

// As a subquery, the limit is hidden from the planner, which then settles on one plan and keeps it.
function listQuery(db, filters) {
  const paging = pagedBy(filters.mine ? UNINDEXED_KEYS : KEYS, { descending: filters.past });
  const places = placesOf(db);
  const marks = filters.past && { familyMarks: familyMarks(sessions.id, USER) };
  return db
    .select(named({ ...listed, ...marks, placesLeft: places.placesLeft, familyStatus: places.familyStatus }))
    .from(sessions)
    .crossJoinLateral(places)
    .where(and(eq(sessions.clubId, CLUB), filters.mine ? bookedByFamily(filters) : fitting(KEYS, filters)))
    .orderBy(...paging.order)
    .limit(sql`(select ${ROWS})`);
}

const statements = new Map();

/** One prepared statement for each mix of filters, so that each has a plan of its own. */
function statementFor(filters) {
  const name = ['sessions', ...Object.keys(filters).filter((filter) => filters[filter])].join('_');
  if (!statements.has(name))
    statements.set(
      name,
      prepared(name, (db) => listQuery(db, filters).getSQL()),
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
    from found where name is not null offset 1 limit ${ROWS}`,
);

/** The categories that the club has used, as `{ name, upcoming }`. */
export async function listCategories({ db, clubId, now }, { after, limit }) {
  const [name] = after ? byName.read(after) : [''];
  return byName.page(await categories(db, { clubId, now, name, limit }), limit);
}
