// The operator's way to give a club a committee again. Nobody is signed in, so the log names no actor.
import { formatDay, localDay } from '#rules/dates.js';
import { email as emailSchema } from '#rules/schemas/common.js';
import { OperatorError } from '../db/errors.js';
import { lockAccount } from '../repositories/accounts.js';
import { listClubsCalled } from '../repositories/acrossClubs/clubSearch.js';
import { lockClub, saveClub } from '../repositories/clubs.js';
import { findInvitationTo, withdrawInvitationTo } from '../repositories/invitations.js';
import { activateMembers, changeMembers, findActivePerson } from '../repositories/members.js';
import { inClub } from '../repositories/walls.js';
import { logMemberChange } from './clubLog.js';
import { refreshPickers } from './pickers.js';
import { announceRole } from './seats.js';

// People choose these names, and a terminal would obey a control character in one.
const printable = (name) => name.replace(/\p{Cc}/gu, ' ');

async function theClubCalled(call, idOrName) {
  const found = await listClubsCalled(call, idOrName.trim());
  if (found.length === 1) return found[0];
  if (found.length === 0) throw new OperatorError(`No club has the name or id "${idOrName}".`);
  const choices = found.map(
    ({ id, createdAt, timeZone }) => `${id} (started ${formatDay(localDay(createdAt, timeZone))})`,
  );
  throw new OperatorError(
    `${found.length} clubs are called "${idOrName}". Give one's id: ${choices.join(', ')}.`,
  );
}

async function theUserAt(call, typed) {
  const email = emailSchema.safeParse(typed).data;
  const { user } = (email && (await lockAccount(call, { email }))) ?? {};
  if (!user) throw new OperatorError(`No account has the address ${typed}. Ask them to register first.`);
  if (!user.verified)
    throw new OperatorError(`${email} is not verified yet. Ask them to enter their code first.`);
  return user;
}

async function admit(call, { id, email }) {
  await activateMembers(call, [{ personRef: id, role: 'committee' }]);
  // An invitation that names children is still needed, to bring them in.
  const invitation = await findInvitationTo(call, email);
  if (invitation?.children.length === 0) await withdrawInvitationTo(call, email);
  await refreshPickers(call, [id]);
}

async function seat(call, user) {
  const club = await lockClub(call);
  const member = await findActivePerson(call, user.id);
  const report = (when) => printable(`${user.name} is ${when} on the committee of ${club.name}.`);
  if (member?.role === 'committee') return report('already');

  if (club.closedAt) await saveClub(call, { closedAt: null });
  await (member ? changeMembers(call, [user.id], { role: 'committee' }) : admit(call, user));
  await logMemberChange(call, { kind: 'committee.appointed', personRef: user.id });
  await announceRole(call, user.id, 'committee', `You are now a committee member at ${club.name}`);
  return club.closedAt ? `${report('now')} The club was closed, and is open again.` : report('now');
}

/** Gives the line to print. */
export async function appoint(call, { club, email }) {
  const { id } = await theClubCalled(call, club);
  const user = await theUserAt(call, email);
  return inClub(call, id, (inside) => seat(inside, user));
}
