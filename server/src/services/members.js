import { may, ROLE_PHRASES, roleAllows } from '#rules/permissions.js';
import { conflict, notFound } from '../refusals.js';
import { findListed, pageOfMembers } from '../repositories/memberList.js';
import { changeMembers, listFamilyRows } from '../repositories/members.js';
import { logMemberChange } from './clubLog.js';
import { offerRole, withdrawInvitation } from './invitations.js';
import { removeFromClub } from './leaving.js';
import { announceRole, giveUpSeat, takeTurn } from './seats.js';
import { releaseFromCoaching } from './withdrawals.js';

const nameOnly = ({ id, personRef, name, role, status }) => ({ id, personRef, name, role, status });

export async function listMembers(call, query) {
  const inFull = may(call, 'member.details');
  const page = await pageOfMembers(call, query, inFull);
  return inFull ? page : { ...page, items: page.items.map(nameOnly) };
}

/** A row of the member list, with the rest of that family who are in this club. */
export async function withFamily(call, member) {
  const rows = member.personRef ? await listFamilyRows(call, member.guardianId ?? member.personRef) : [];
  return { ...member, family: rows.filter(({ id, status }) => status === 'active' && id !== member.id) };
}

async function takeTurnOver(call, id) {
  const club = await takeTurn(call, 'member.manage');
  const member = await findListed(call, id);
  if (!member) throw notFound('This person is not in the club');
  return { club, member };
}

async function giveRole(call, club, { personRef, guardianId, role: before }, role) {
  if (guardianId) throw conflict('always_a_member', 'A dependant is always a member');
  if (before === 'committee') await giveUpSeat(call, club, personRef);
  await changeMembers(call, [personRef], { role });
  if (!roleAllows(role, 'register.take')) await releaseFromCoaching(call, [personRef]);
  await logMemberChange(call, { kind: 'role.changed', personRef, details: { before, role } });
  await announceRole(call, personRef, role, `You are now ${ROLE_PHRASES[role]} at ${club.name}`);
}

export async function changeRole(call, id, role) {
  const { club, member } = await takeTurnOver(call, id);
  if (role === member.role) return member;
  if (member.status === 'invited') await offerRole(call, member, role);
  else await giveRole(call, club, member, role);
  return { ...member, role };
}

export async function removeListed(call, id) {
  const { club, member } = await takeTurnOver(call, id);
  if (member.status === 'invited') await withdrawInvitation(call, member);
  else await removeFromClub(call, club, member);
}
