import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import { clubMembers } from '../db/schema/members.js';
import { people, users } from '../db/schema/people.js';
import { notFound } from '../refusals.js';
import { inFamily } from './family.js';
import { acrossClubs } from './walls.js';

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

// The lock makes a change of name, or a deletion, wait until the copy is made. A club's role cannot take it.
function holdNames(call, joiners) {
  const ids = joiners.map(({ personRef }) => personRef);
  return acrossClubs(call, ({ db }) =>
    db
      .select({ personRef: people.id, sortName: people.sortName })
      .from(people)
      .where(inArray(people.id, ids))
      .for('key share'),
  );
}

/** Puts people, each `{ personRef, role, guardianOnly }`, in the club, or back in it. */
export async function activateMembers(call, joiners) {
  const { db, clubId, now } = call;
  const fresh = { status: 'active', removed: false, joinedAt: now };
  const rows = (await holdNames(call, joiners)).map((name) => ({
    ...joiners.find(({ personRef }) => personRef === name.personRef),
    ...name,
    ...fresh,
    clubId,
  }));
  if (rows.length < joiners.length) throw notFound();
  await db
    .insert(clubMembers)
    .values(rows)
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
