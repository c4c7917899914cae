import { addHours } from 'date-fns';
import { LIMITS } from '#rules/limits.js';
import { conflict, notFound } from '../refusals.js';
import { currentClub, lockClub } from '../repositories/clubs.js';
import { changeInvitation, findInvitationTo, saveInvitations } from '../repositories/invitations.js';
import { findListed } from '../repositories/memberList.js';
import { findActiveByEmail, findActivePerson, listFamilyRows } from '../repositories/members.js';
import { inClub } from '../repositories/walls.js';
import { logMemberChange } from './clubLog.js';
import { refreshPickers } from './clubs.js';
import { takeTurn } from './seats.js';

/**
 * Sends any number of invitations, each `{ email, role, name, children }`, in a few statements, and gives
 * their ids. The caller has taken their turn, and writes to the club log.
 */
export async function sendInvitations(call, invitees) {
  const expiresAt = addHours(call.now, LIMITS.invitationDays * 24).toISOString();
  const ids = await saveInvitations(call, invitees, expiresAt);
  return ids;
}

// Inviting someone who is in the club is how committee lets a removed child of theirs come back.
async function demandSomeoneToInvite(call, email) {
  const member = await findActiveByEmail(call, email);
  if (!member || (await listFamilyRows(call, member.personRef)).some(({ removed }) => removed)) return;
  const message = `${member.name} is already in the club`;
  throw conflict('already_in_club', message, { email: message });
}

/** Inviting an address a second time sends its invitation again, for another 30 days. */
export async function invite(call, invitee) {
  await takeTurn(call, 'member.manage');
  await demandSomeoneToInvite(call, invitee.email);
  const [invitationId] = await sendInvitations(call, [invitee]);
  await logMemberChange(call, { kind: 'invitation.sent', invitationId, details: { role: invitee.role } });
  return findListed(call, invitationId);
}

export async function withdrawInvitation(call, { id }) {
  await changeInvitation(call, id, { status: 'withdrawn' });
  await logMemberChange(call, { kind: 'invitation.withdrawn', invitationId: id });
}

/** Whoever changes the role becomes the sender, so the invitation now ends with their seat. */
export async function offerRole(call, { id }, role) {
  await changeInvitation(call, id, { role, invitedBy: call.user.id });
  await logMemberChange(call, { kind: 'invitation.changed', invitationId: id, details: { role } });
}

export async function myInvitation(call) {
  const invitation = await findInvitationTo(call, call.user.email);
  if (!invitation) throw notFound('This invitation has ended, or was sent to another e-mail address');
  return invitation;
}

export function describeInvitation(account, clubId) {
  return inClub(account, clubId, async (call) => {
    const invitation = await myInvitation(call);
    const sender = invitation.invitedBy && (await findActivePerson(call, invitation.invitedBy));
    return { ...invitation, club: await currentClub(call), senderName: sender?.name ?? null };
  });
}

export function declineInvitation(account, clubId) {
  return inClub(account, clubId, async (call) => {
    await lockClub(call);
    const { id } = await myInvitation(call);
    await changeInvitation(call, id, { status: 'declined' });
    await logMemberChange({ ...call, user: null }, { kind: 'invitation.declined', invitationId: id });
    await refreshPickers(call, [call.user.id]);
  });
}
