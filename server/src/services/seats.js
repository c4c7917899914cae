// Changes to who is in a club, and in what role, take turns under the club's lock.
import { conflict, forbidden } from '../refusals.js';
import { lockClub } from '../repositories/clubs.js';
import { withdrawSeatsOfferedBy } from '../repositories/invitations.js';
import { findActivePerson, findAnotherAdult } from '../repositories/members.js';
import { demand } from './demand.js';
import { tellUsers } from './live.js';
import { refreshInvitees } from './pickers.js';

/** Locks the club, and gives it. The caller may have lost their role while waiting, so it is read again. */
export async function takeTurn(call, action) {
  const club = await lockClub(call);
  const caller = await findActivePerson(call, call.user.id);
  if (!caller) throw forbidden('not_in_club');
  demand({ ...call, role: caller.role }, action);
  return club;
}

/** For someone about to come off the committee. It refuses if they are its last. */
export async function giveUpSeat(call, club, userId) {
  if (!(await findAnotherAdult(call, userId, 'committee'))) {
    throw conflict(
      'last_committee',
      `You are the only committee member of ${club.name}. Put someone else on the committee first`,
    );
  }
  await refreshInvitees(call, await withdrawSeatsOfferedBy(call, userId));
}

/** Gives a person's open apps their new role, or null if they are out, and a line that says why. */
export const announceRole = (call, userId, role, reason) =>
  tellUsers(call, [userId], { type: 'role', clubId: call.clubId, role, reason });
