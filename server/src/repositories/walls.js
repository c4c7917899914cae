// Row-level security. A transaction is either inside one club, as a role that sees only that club's
// rows, or outside them all, as the tables' owner. Nothing but this file moves it between the two.
import { and, eq, gt, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { accessTokens } from '../db/schema/accounts.js';
import { clubRole } from '../db/schema/columns.js';
import { clubMembers } from '../db/schema/members.js';
import { people, users } from '../db/schema/people.js';

const CLUB_ID = sql`${sql.placeholder('clubId')}::uuid`;

// Each setting ends with the transaction, so none is left on a pooled connection.
const wallsFor = (userId) => sql`
  set_config('role', case when ${CLUB_ID} is null then 'none' else '${sql.raw(clubRole.name)}' end, true)
  || set_config('hatstand.club_id', coalesce(${CLUB_ID}::text, ''), true)
  || set_config('hatstand.user_id', coalesce(${userId}::text, ''), true) is null`;

const setWalls = prepared('set_walls', sql`select ${wallsFor(sql.placeholder('userId'))}`);

const enter = prepared('enter', (db) =>
  db
    .select({
      id: users.id,
      name: people.name,
      email: users.email,
      verified: users.verified,
      signInId: accessTokens.signInId,
      tokenExpiresAt: accessTokens.expiresAt,
      role: clubMembers.role,
      walls: wallsFor(users.id),
    })
    .from(accessTokens)
    .innerJoin(users, eq(users.id, accessTokens.userId))
    .innerJoin(people, eq(people.id, accessTokens.userId))
    .leftJoin(
      clubMembers,
      and(
        eq(clubMembers.personRef, accessTokens.userId),
        eq(clubMembers.clubId, CLUB_ID),
        sql`${clubMembers.status} = 'active'`,
      ),
    )
    .where(
      and(
        eq(accessTokens.hash, sql.placeholder('tokenHash')),
        gt(accessTokens.expiresAt, sql.placeholder('now')),
      ),
    ),
);

/** In one statement, finds a token's owner and their role in the club, and puts the transaction inside it. */
export async function enterAsCaller({ db, now }, tokenHash, clubId) {
  const [row] = await enter(db, { tokenHash, clubId, now });
  if (!row) return undefined;
  const { id, name, email, verified, signInId, tokenExpiresAt, role } = row;
  return { user: { id, name, email, verified }, signInId, tokenExpiresAt, clubId, role };
}

/**
 * Does part of a transaction inside one club: for a sweep, or an account's call such as joining.
 * Nothing else may use the transaction until it has finished.
 */
export async function inClub(call, clubId, work) {
  const moveTo = (place) => setWalls(call.db, { clubId: place, userId: call.user?.id ?? null });
  await moveTo(clubId);
  let result;
  try {
    result = await work({ ...call, clubId, role: clubId === call.clubId ? call.role : null });
  } catch (error) {
    // After a failed statement this fails too, but then so does anything else that the transaction tries.
    await moveTo(call.clubId).catch(() => {});
    throw error;
  }
  await moveTo(call.clubId);
  return result;
}

/** Steps outside the club for one of the queries in acrossClubs/. */
export const acrossClubs = (call, work) => inClub(call, null, work);
