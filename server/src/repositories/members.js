import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import { clubMembers } from '../db/schema/members.js';
import { people, users } from '../db/schema/people.js';
import { inFamily } from './family.js';

const isActive = eq(clubMembers.status, 'active');

function membersWhere({ db, clubId }, ...conditions) {
  return db
    .select({
      id: clubMembers.id,
      personRef: clubMembers.personRef,
      name: people.name,
      guardianId: people.guardianId,
      email: users.email,
      role: clubMembers.role,
      status: clubMembers.status,
      removed: clubMembers.removed,
    })
    .from(clubMembers)
    .innerJoin(people, eq(people.id, clubMembers.personRef))
    .leftJoin(users, eq(users.id, clubMembers.personRef))
    .where(and(eq(clubMembers.clubId, clubId), ...conditions));
}

const firstActive = async (call, ...conditions) =>
  (await membersWhere(call, isActive, ...conditions).limit(1))[0];

/** An adult or a dependant, if they are in the club now. */
export const findActivePerson = (call, personRef) => firstActive(call, eq(clubMembers.personRef, personRef));

export const findActiveByEmail = (call, email) => firstActive(call, eq(users.email, email));

/** Any adult in the club but this one, with this role if one is given. */
export const findAnotherAdult = (call, userId, role) =>
  firstActive(
    call,
    ne(clubMembers.personRef, userId),
    isNull(people.guardianId),
    role && eq(clubMembers.role, role),
  );

export const listCommitteeIds = async (call) =>
  (await membersWhere(call, isActive, eq(clubMembers.role, 'committee'))).map(({ personRef }) => personRef);

/** Those of a family who are in the club, or ever were. */
export const listFamilyRows = (call, userId) =>
  membersWhere(call, inFamily(clubMembers.personRef, userId)).orderBy(clubMembers.sortName);

/** Puts people, each `{ personRef, role, guardianOnly }`, in the club, or back in it. */
export async function activateMembers({ db, clubId, now }, joiners) {
  const fresh = { status: 'active', removed: false, joinedAt: now };
  const sortNameOf = (personRef) => sql`(select sort_name from ${people} where id = ${personRef})`;
  await db
    .insert(clubMembers)
    .values(
      joiners.map((joiner) => ({ ...joiner, ...fresh, clubId, sortName: sortNameOf(joiner.personRef) })),
    )
    .onConflictDoUpdate({
      target: [clubMembers.personRef, clubMembers.clubId],
      set: { ...fresh, role: sql`excluded.role`, guardianOnly: sql`excluded.guardian_only` },
    });
}

export async function changeMembers({ db, clubId }, personRefs, changes) {
  await db
    .update(clubMembers)
    .set(changes)
    .where(and(eq(clubMembers.clubId, clubId), inArray(clubMembers.personRef, personRefs)));
}
