// Everyone a club knows of, at once: for an export, and to compare an import with.
import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { invitations } from '../db/schema/invitations.js';
import { clubMembers } from '../db/schema/members.js';
import { people, users } from '../db/schema/people.js';
import { headOfFamily } from './family.js';
import { isOpenAt } from './invitations.js';

const guardians = alias(people, 'guardians');

/** All who are in the club or ever were, by name. A dependant's `email` is their guardian's. */
export function listRoll({ db, clubId }) {
  return db
    .select({
      name: people.name,
      email: users.email,
      role: clubMembers.role,
      dateOfBirth: people.dateOfBirth,
      child: sql`${people.guardianId} is not null`,
      guardianName: guardians.name,
      status: clubMembers.status,
      removed: clubMembers.removed,
    })
    .from(clubMembers)
    .innerJoin(people, eq(people.id, clubMembers.personRef))
    .innerJoin(users, eq(users.id, headOfFamily))
    .leftJoin(guardians, eq(guardians.id, people.guardianId))
    .where(eq(clubMembers.clubId, clubId))
    .orderBy(clubMembers.sortName, clubMembers.id);
}

/** The club's invitations by name, ended ones included. */
export function listInvitations({ db, clubId, now }) {
  const { name, email, role, children, status } = invitations;
  return db
    .select({ name, email, role, children, status, open: sql`${isOpenAt(now)}` })
    .from(invitations)
    .where(eq(invitations.clubId, clubId))
    .orderBy(invitations.sortName, invitations.id);
}
