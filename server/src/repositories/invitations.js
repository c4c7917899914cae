import { and, eq, getTableColumns, gt, ne, sql } from 'drizzle-orm';
import { invitations } from '../db/schema/invitations.js';
import { people } from '../db/schema/people.js';

/** A condition: the invitation can be accepted at this moment. */
export const isOpenAt = (now) => and(sql`${invitations.status} = 'open'`, gt(invitations.expiresAt, now));

const openHere = ({ clubId, now }, ...conditions) =>
  and(eq(invitations.clubId, clubId), isOpenAt(now), ...conditions);

async function findOpen(call, condition) {
  const [invitation] = await call.db
    .select({ ...getTableColumns(invitations), senderName: people.name })
    .from(invitations)
    .leftJoin(people, eq(people.id, invitations.invitedBy))
    .where(openHere(call, condition));
  return invitation;
}

export const findInvitation = (call, id) => findOpen(call, eq(invitations.id, id));

export const findInvitationTo = (call, email) => findOpen(call, eq(invitations.email, email));

/**
 * Makes or renews any number of invitations in one statement. Each is `{ email, role, name, children }`,
 * to a different address. One that is still open keeps its name and children unless new ones are given.
 */
export async function saveInvitations({ db, clubId, user, now }, invitees, expiresAt) {
  const { rows } = await db.execute(sql`
    insert into ${invitations} (club_id, email, role, name, children, status, invited_by, sent_at, expires_at)
    select ${clubId}, email, role, nullif(name, ''), coalesce(children, '[]'), 'open',
      ${user.id}, ${now}, ${expiresAt}
    from jsonb_to_recordset(${JSON.stringify(invitees)}::jsonb)
      as typed (email text, role text, name text, children jsonb)
    on conflict (email, club_id) do update set
      role = excluded.role,
      name = coalesce(excluded.name, ${invitations.name}),
      children = case when excluded.children = '[]' and ${isOpenAt(now)}
        then ${invitations.children} else excluded.children end,
      status = 'open',
      invited_by = excluded.invited_by,
      sent_at = excluded.sent_at,
      expires_at = excluded.expires_at
    returning id, email`);
  return rows;
}

/** Replaces the children of any number of invitations, each `{ email, children }`, and nothing else. */
export async function saveChildren({ db, clubId }, invitees) {
  await db.execute(sql`
    update ${invitations} set children = typed.children
    from jsonb_to_recordset(${JSON.stringify(invitees)}::jsonb) as typed (email text, children jsonb)
    where ${invitations.clubId} = ${clubId} and ${invitations.email} = typed.email`);
}

/** Gives the `email` of each invitation that it changed. */
function changeOpen(call, changes, ...conditions) {
  return call.db
    .update(invitations)
    .set(changes)
    .where(openHere(call, ...conditions))
    .returning({ email: invitations.email });
}

export const changeInvitation = (call, id, changes) => changeOpen(call, changes, eq(invitations.id, id));

export const withdrawAllInvitations = (call) => changeOpen(call, { status: 'withdrawn' });

/** Withdraws the invitations to be coach or committee that this person sent. */
export const withdrawSeatsOfferedBy = (call, userId) =>
  changeOpen(
    call,
    { status: 'withdrawn' },
    eq(invitations.invitedBy, userId),
    ne(invitations.role, 'member'),
  );

export const withdrawInvitationTo = (call, email) =>
  changeOpen(call, { status: 'withdrawn' }, eq(invitations.email, email));

export async function deleteInvitation({ db, clubId }, id) {
  await db.delete(invitations).where(and(eq(invitations.clubId, clubId), eq(invitations.id, id)));
}
