import { conflict, invalid } from '../refusals.js';
import { nameInvitee } from '../repositories/clubLog.js';
import { lockClub } from '../repositories/clubs.js';
import { deleteInvitation, findInvitationTo } from '../repositories/invitations.js';
import {
  activateMembers,
  changeMembers,
  findActivePerson,
  listCommitteeIds,
  listFamilyRows,
} from '../repositories/members.js';
import { acrossClubs, inClub } from '../repositories/walls.js';
import { logMemberChange } from './clubLog.js';
import { describeClub } from './clubs.js';
import { listDependants, matchOrAddDependants } from './dependants.js';
import { myInvitation } from './invitations.js';
import { clubWithCode, wrongCode } from './joinCodes.js';
import { notify } from './notify.js';
import { refreshPickers } from './pickers.js';
import { overspent, rateLimit } from './rateLimits.js';
import { takeTurn } from './seats.js';

const wasRemoved = (who) =>
  conflict('removed', `The committee removed ${who} from this club. Ask them for an invitation`);

async function bringDependants(call, dependantIds) {
  const own = (await listDependants(call)).map(({ id }) => id);
  if (!dependantIds.every((id) => own.includes(id))) {
    throw invalid({ dependantIds: 'Choose from your own dependants' });
  }
  const arriving = new Set(dependantIds);
  for (const { personRef, name, status, removed } of await listFamilyRows(call, call.user.id)) {
    if (removed && arriving.has(personRef)) throw wasRemoved(name);
    if (status === 'active') arriving.delete(personRef);
  }
  if (arriving.size === 0) return;
  await activateMembers(
    call,
    [...arriving].map((personRef) => ({ personRef, role: 'member' })),
  );
  await logMemberChange(call, ...[...arriving].map((personRef) => ({ kind: 'dependant.joined', personRef })));
}

/** Brings the caller in, unless they are in already, and their chosen dependants. Gives the club. */
async function bringFamily(call, { role, kind }, { dependantIds, guardianOnly }) {
  const already = await findActivePerson(call, call.user.id);
  if (!already) {
    await activateMembers(call, [
      { personRef: call.user.id, role, guardianOnly: guardianOnly && dependantIds.length > 0 },
    ]);
    await logMemberChange(call, { kind, details: { role } });
  }
  await bringDependants(call, dependantIds);
  await refreshPickers(call, [call.user.id]);
  return describeClub({ ...call, role: already?.role ?? role });
}

/** An invitation that names children is for those alone. Any other is for the whole family. */
async function liftRemovals(call, named) {
  const family = (await listFamilyRows(call, call.user.id)).map(({ personRef }) => personRef);
  await changeMembers(call, named.length > 0 ? named : family, { removed: false });
}

async function joinAsInvited(call, { id, role, children }, who) {
  await nameInvitee(call, id, call.user.id);
  await deleteInvitation(call, id);

  // A club's role cannot write to `people`, which belongs to no club.
  const named = await acrossClubs(call, (account) => matchOrAddDependants(account, children));
  await liftRemovals(call, named);
  const dependantIds = [...who.dependantIds, ...named];
  return bringFamily(call, { role, kind: 'invitation.accepted' }, { ...who, dependantIds });
}

export function acceptInvitation(account, clubId, who) {
  return inClub(account, clubId, async (call) => {
    await lockClub(call);
    return joinAsInvited(call, await myInvitation(call), who);
  });
}

// Someone who leaves and joins over and over must not flood the committee. The club log still has each time.
const newsOfJoiner = rateLimit('news of joiner', { most: 3, per: { days: 1 } });

async function tellCommitteeOf(call, personRef) {
  const [isOldNews] = await overspent(call, [newsOfJoiner(call.clubId, personRef)]);
  if (isOldNews) return;
  await notify(call, { kind: 'member.joined', userIds: await listCommitteeIds(call), data: { personRef } });
}

async function joinWith(call, joinCode, who) {
  const club = await lockClub(call);
  if (!club.joinByCode || club.joinCode !== joinCode) throw wrongCode();

  const invitation = await findInvitationTo(call, call.user.email);
  if (invitation) return joinAsInvited(call, invitation, who);

  const personRef = call.user.id;
  const before = (await listFamilyRows(call, personRef)).find((row) => row.personRef === personRef);
  if (before?.removed) throw wasRemoved('you');
  if (before?.status !== 'active') await tellCommitteeOf(call, personRef);
  return bringFamily(call, { role: 'member', kind: 'member.joined' }, who);
}

export async function joinByCode(steps, { joinCode, network, ...who }) {
  const { id } = await clubWithCode(steps, joinCode, network);
  return steps.transaction((account) => inClub(account, id, (call) => joinWith(call, joinCode, who)));
}

export async function putDependantIn(call, dependantId) {
  await takeTurn(call, 'family.enrol');
  await bringDependants(call, [dependantId]);
  await refreshPickers(call, [call.user.id]);
}
