// The member list: the people in the club and its open invitations, as one list in order of name.
import { and, eq, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { folded } from '../db/schema/folding.js';
import { invitations } from '../db/schema/invitations.js';
import { clubMembers } from '../db/schema/members.js';
import { people, users } from '../db/schema/people.js';
import { isOpenAt } from './invitations.js';
import { pagedBy } from './paging.js';

const guardians = alias(people, 'guardians');

const byName = ({ sortName, id }) => pagedBy({ sortName, id });

function activeRows({ db, clubId }, condition) {
  return db
    .select({
      sortName: clubMembers.sortName,
      id: clubMembers.id,
      personRef: clubMembers.personRef,
      name: people.name,
      role: clubMembers.role,
      status: clubMembers.status,
      email: users.email,
      dateOfBirth: people.dateOfBirth,
      guardianId: people.guardianId,
      guardianName: guardians.name,
      guardianOnly: clubMembers.guardianOnly,
      since: clubMembers.joinedAt,
      expiresAt: sql`null::timestamptz`,
      children: sql`'[]'::jsonb`.mapWith(invitations.children),
    })
    .from(clubMembers)
    .innerJoin(people, eq(people.id, clubMembers.personRef))
    .leftJoin(users, eq(users.id, clubMembers.personRef))
    .leftJoin(guardians, eq(guardians.id, people.guardianId))
    .where(and(eq(clubMembers.clubId, clubId), eq(clubMembers.status, 'active'), condition));
}

function invitedRows({ db, clubId, now }, condition) {
  return db
    .select({
      sortName: invitations.sortName,
      id: invitations.id,
      personRef: sql`null::uuid`,
      name: sql`coalesce(${invitations.name}, ${invitations.email})`,
      role: invitations.role,
      status: sql`'invited'::text`,
      email: invitations.email,
      dateOfBirth: sql`null::date`,
      guardianId: sql`null::uuid`,
      guardianName: sql`null::text`,
      guardianOnly: sql`false`,
      since: invitations.sentAt,
      expiresAt: invitations.expiresAt,
      children: invitations.children,
    })
    .from(invitations)
    .where(and(eq(invitations.clubId, clubId), isOpenAt(now), condition));
}

/** A condition: each word of the search is somewhere in one of the columns. */
export function matching(search, columns) {
  const holds = (word) => or(...columns.map((column) => sql`strpos(${column}, ${folded(word)}) > 0`));
  return and(...(search.match(/\S+/g) ?? []).map(holds));
}

/** Without `inFull`, the list has no invitations, and tells nothing of addresses or of who is a child. */
export async function pageOfMembers(call, { search = '', role, status, dependants, after, limit }, inFull) {
  const part = (rowsOf, table, email, condition) =>
    rowsOf(
      call,
      and(
        condition,
        role && inArray(table.role, role),
        matching(search, inFull ? [table.sortName, email] : [table.sortName]),
        byName(table).after(after),
      ),
    )
      .orderBy(...byName(table).order)
      .limit(limit + 1);

  const onlyIf = (isWanted) => (isWanted ? undefined : sql`false`);
  const active = and(
    onlyIf(status !== 'invited'),
    dependants && inFull ? isNotNull(people.guardianId) : undefined,
  );
  const invited = onlyIf(inFull && status !== 'active' && !dependants);
  const rows = await part(activeRows, clubMembers, users.email, active)
    .unionAll(part(invitedRows, invitations, invitations.email, invited))
    .orderBy(sql`1, 2`)
    .limit(limit + 1);
  return byName(clubMembers).page(rows, limit);
}

export async function findListed(call, id) {
  const [row] = await activeRows(call, eq(clubMembers.id, id)).unionAll(
    invitedRows(call, eq(invitations.id, id)),
  );
  return row;
}

const countOf = (condition) => sql`(count(*) filter (where ${condition}))::int`;

export async function countMembers({ db, clubId, now }) {
  const [counts] = await db
    .select({
      adults: countOf(isNull(people.guardianId)),
      dependants: countOf(isNotNull(people.guardianId)),
      coaches: countOf(eq(clubMembers.role, 'coach')),
      committee: countOf(eq(clubMembers.role, 'committee')),
      invited: db.$count(invitations, and(eq(invitations.clubId, clubId), isOpenAt(now))),
    })
    .from(clubMembers)
    .innerJoin(people, eq(people.id, clubMembers.personRef))
    .where(and(eq(clubMembers.clubId, clubId), eq(clubMembers.status, 'active')));
  return counts;
}
