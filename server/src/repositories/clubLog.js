import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { logEntries } from '../db/schema/clubLog.js';
import { invitations } from '../db/schema/invitations.js';
import { people } from '../db/schema/people.js';
import { pagedBy } from './paging.js';

const actors = alias(people, 'actors');
const newestFirst = pagedBy({ position: [logEntries.position, 'bigint'] }, { descending: true });

export async function insertLogEntries({ db, clubId, user, now }, entries) {
  await db
    .insert(logEntries)
    .values(entries.map((entry) => ({ ...entry, clubId, actorId: user?.id, at: now })));
}

/** From now on, the entries about this invitation name the person who accepted it. */
export async function nameInvitee({ db, clubId }, invitationId, personRef) {
  await db
    .update(logEntries)
    .set({ personRef, invitationId: null })
    .where(and(eq(logEntries.clubId, clubId), eq(logEntries.invitationId, invitationId)));
}

export async function pageOfLog({ db, clubId }, { after, limit }) {
  const rows = await db
    .select({
      id: logEntries.id,
      position: logEntries.position,
      at: logEntries.at,
      kind: logEntries.kind,
      actorId: logEntries.actorId,
      actorName: actors.name,
      personRef: logEntries.personRef,
      personName: sql`coalesce(${people.name}, ${invitations.name}, ${invitations.email})`,
      details: logEntries.details,
    })
    .from(logEntries)
    .leftJoin(actors, eq(actors.id, logEntries.actorId))
    .leftJoin(people, eq(people.id, logEntries.personRef))
    .leftJoin(invitations, eq(invitations.id, logEntries.invitationId))
    .where(and(eq(logEntries.clubId, clubId), newestFirst.after(after)))
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return newestFirst.page(rows, limit);
}
