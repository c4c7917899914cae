import { lockPerson } from '../repositories/accounts.js';
import { deleteInvitationsTo, listClubIdsOf } from '../repositories/acrossClubs/joining.js';
import { saveClub } from '../repositories/clubs.js';
import { withdrawAllInvitations, withdrawInvitationTo } from '../repositories/invitations.js';
import {
  changeMembers,
  findActivePerson,
  findAnotherAdult,
  listFamilyRows,
} from '../repositories/members.js';
import { inClub } from '../repositories/walls.js';
import { logMemberChange } from './clubLog.js';
import { dropPurchases } from './money/holdings.js';
import { notify } from './notify.js';
import { refreshInvitees, refreshPickers } from './pickers.js';
import { announceRole, giveUpSeat, takeTurn } from './seats.js';
import { withdrawFromSessions } from './withdrawals.js';

async function letGo(call, personRefs) {
  await changeMembers(call, personRefs, { status: 'left' });
  await withdrawFromSessions(call, personRefs);
  await dropPurchases(call, personRefs);
}

async function closeClub(call) {
  await saveClub(call, { closedAt: call.now, joinByCode: false });
  await refreshInvitees(call, await withdrawAllInvitations(call));
}

/** An adult goes, and their dependants with them. */
async function letFamilyGo(call, club, { personRef, role, email }, reason) {
  if (!(await findAnotherAdult(call, personRef))) await closeClub(call);
  else if (role === 'committee') await giveUpSeat(call, club, personRef);

  const family = (await listFamilyRows(call, personRef)).map((member) => member.personRef);
  await letGo(call, family);
  await withdrawInvitationTo(call, email);
  await announceRole(call, personRef, null, reason);
}

export async function leaveClub(call) {
  const club = await takeTurn(call, 'club.leave');
  await letFamilyGo(call, club, await findActivePerson(call, call.user.id), `You have left ${club.name}`);
  await logMemberChange(call, { kind: 'member.left' });
}

export async function takeDependantOut(call, dependantId) {
  await takeTurn(call, 'family.enrol');
  if (!(await findActivePerson(call, dependantId))) return;
  await letGo(call, [dependantId]);
  await logMemberChange(call, { kind: 'dependant.left', personRef: dependantId });
  await refreshPickers(call, [call.user.id]);
}

/** Committee removes an adult with their dependants, or one dependant. */
export async function removeFromClub(call, club, member) {
  const { personRef, guardianId } = member;
  if (personRef === call.user.id) return leaveClub(call);
  if (guardianId === call.user.id) return takeDependantOut(call, personRef);

  if (guardianId) {
    await letGo(call, [personRef]);
    await refreshPickers(call, [guardianId]);
  } else {
    await letFamilyGo(call, club, member, `The committee has removed you from ${club.name}`);
  }
  await changeMembers(call, [personRef], { removed: true });
  await logMemberChange(call, { kind: 'member.removed', personRef });
  await notify(call, { kind: 'member.removed', userIds: [guardianId ?? personRef], data: { personRef } });
}

async function inEachClubOf(account, personRef, work) {
  await lockPerson(account, personRef);
  for (const clubId of await listClubIdsOf(account, personRef)) await inClub(account, clubId, work);
}

/** For a dependant about to be deleted. */
export const takeOutOfEveryClub = (account, dependantId) =>
  inEachClubOf(account, dependantId, (call) => takeDependantOut(call, dependantId));

/** For an account about to be deleted. It refuses if that would leave a club's adults with no committee. */
export async function leaveEveryClub(account) {
  await inEachClubOf(account, account.user.id, leaveClub);
  // An address that was never verified may be someone else's, and so may its invitations.
  if (account.user.verified) await deleteInvitationsTo(account, account.user.email);
}
