import { LIMITS } from '#rules/limits.js';
import { later } from '../moments.js';
import { conflict, notFound } from '../refusals.js';
import { currentClub, lockClub } from '../repositories/clubs.js';
import { changeInvitation, findInvitationTo, saveInvitations } from '../repositories/invitations.js';
import { findListed } from '../repositories/memberList.js';
import { findActiveByEmail, findActivePerson, listFamilyRows } from '../repositories/members.js';
import { acrossClubs, inClub } from '../repositories/walls.js';
import { logMemberChange } from './clubLog.js';
import { notify } from './notify.js';
import { refreshInvitees, refreshPickers } from './pickers.js';
import { demandAllowance, overspent, rateLimit, spend } from './rateLimits.js';
import { takeTurn } from './seats.js';

const DAY = { days: 1 };

// Enough for the largest import and a day's corrections to it.
export const sentBy = rateLimit('invitations from user', {
  most: LIMITS.importRows + 1000,
  per: DAY,
  message: 'You have sent too many invitations today',
});
export const sentOneByOneBy = rateLimit('single invitations from user', {
  most: 300,
  per: { hours: 1 },
  message: 'You have sent too many invitations one at a time',
});
const sentToAddressBy = rateLimit('invitations to address from user', {
  most: 10,
  per: DAY,
  message: 'You have sent this address too many invitations',
});

/**
 * Sends any number of invitations, each `{ email, role, name, children }`, in a few statements, and gives
 * the `id` and `email` of each. The caller has taken their turn, and writes to the club log.
 */
export async function sendInvitations(call, invitees) {
  await spend(call, [sentBy(call.user.id)], invitees.length);
  const sent = await saveInvitations(call, invitees, later(call.now, { days: LIMITS.invitationDays }));
  // One address that has had its fill of mail is invited all the same, so that it holds up no import.
  const flooded = await overspent(
    call,
    sent.map(({ email }) => sentToAddressBy(call.user.id, email)),
  );
  const letters = sent
    .filter((invitation, index) => !flooded[index])
    .map(({ id, email }) => ({ email, data: { invitationId: id } }));
  await notify(call, { kind: 'invitation.sent', letters });
  await refreshInvitees(call, sent);
  return sent;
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
  await spend(call, [sentOneByOneBy(call.user.id)]);
  const toAddress = sentToAddressBy(call.user.id, invitee.email);
  await acrossClubs(call, (outside) => demandAllowance(outside, [toAddress]));
  const [{ id: invitationId }] = await sendInvitations(call, [invitee]);
  await logMemberChange(call, { kind: 'invitation.sent', invitationId, details: { role: invitee.role } });
  return findListed(call, invitationId);
}

export async function withdrawInvitation(call, { id }) {
  await refreshInvitees(call, await changeInvitation(call, id, { status: 'withdrawn' }));
  await logMemberChange(call, { kind: 'invitation.withdrawn', invitationId: id });
}

/** Whoever changes the role becomes the sender, so the invitation now ends with their seat. */
export async function offerRole(call, { id }, role) {
  await refreshInvitees(call, await changeInvitation(call, id, { role, invitedBy: call.user.id }));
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
    // Someone who is in the club already keeps their role.
    const { role } = (await findActivePerson(call, call.user.id)) ?? invitation;
    return { ...invitation, role, club: await currentClub(call) };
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
