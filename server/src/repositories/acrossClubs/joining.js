import { and, eq, lt, sql } from 'drizzle-orm';
import { clubs } from '../../db/schema/clubs.js';
import { invitations } from '../../db/schema/invitations.js';
import { clubMembers } from '../../db/schema/members.js';
import { users } from '../../db/schema/people.js';

export async function findClubByCode({ db }, joinCode) {
  const [club] = await db.select().from(clubs).where(eq(clubs.joinCode, joinCode));
  return club;
}

/** The clubs that a person is in, always in one order, so that two calls that lock them cannot deadlock. */
export async function listClubIdsOf({ db }, personRef) {
  const rows = await db
    .select({ clubId: clubMembers.clubId })
    .from(clubMembers)
    .where(and(eq(clubMembers.personRef, personRef), eq(clubMembers.status, 'active')))
    .orderBy(clubMembers.clubId);
  return rows.map(({ clubId }) => clubId);
}

export async function deleteInvitationsTo({ db }, email) {
  await db.delete(invitations).where(eq(invitations.email, email));
}

export async function deleteInvitationsExpiredBefore({ db }, moment) {
  await db.delete(invitations).where(lt(invitations.expiresAt, moment));
}

export async function listUserIdsAt({ db }, emails) {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(sql`${users.email} = any(${sql.param(emails)}::text[])`);
  return rows.map(({ id }) => id);
}
