import { localDay } from '#rules/dates.js';
import { LIMITS } from '#rules/limits.js';
import { isSameChild } from '#rules/sameChild.js';
import { conflict, invalid, notFound } from '../refusals.js';
import { deleteDependant, insertDependants, saveDependant } from '../repositories/dependants.js';
import { listFamily } from '../repositories/family.js';
import { takeOutOfEveryClub } from './leaving.js';
import { tellUsers } from './live.js';

// A dependant belongs to no one club, so "today" is the latest that it is anywhere.
const EARLIEST_ZONE = 'Pacific/Kiritimati';

const refreshFamily = (call) =>
  tellUsers(call, [call.user.id], { type: 'changed', what: ['dependants', 'clubs'] });

function demandBorn({ now }, { dateOfBirth }) {
  if (dateOfBirth > localDay(now, EARLIEST_ZONE)) {
    throw invalid({ dateOfBirth: 'A date of birth cannot be in the future' });
  }
}

export const listDependants = async (call) =>
  (await listFamily(call, call.user.id)).filter(({ id }) => id !== call.user.id);

async function addToFamily(call, present, children) {
  if (children.length === 0) return [];
  if (present.length + children.length > LIMITS.dependants) {
    throw conflict('too_many_dependants', `An account can have up to ${LIMITS.dependants} dependants`);
  }
  await refreshFamily(call);
  return insertDependants(call, children);
}

export async function addDependant(call, details) {
  demandBorn(call, details);
  const [dependant] = await addToFamily(call, await listDependants(call), [details]);
  return dependant;
}

/** The ids of the caller's dependants for the children that an invitation names, adding any that are new. */
export async function matchOrAddDependants(call, children) {
  const present = await listDependants(call);
  const matches = children.map((child) => present.find((dependant) => isSameChild(child, dependant)));
  const unknown = children.filter((child, index) => !matches[index]);
  const added = await addToFamily(call, present, unknown);
  return [...matches.filter(Boolean), ...added].map(({ id }) => id);
}

export async function editDependant(call, { id }, changes) {
  demandBorn(call, changes);
  const dependant = await saveDependant(call, id, changes);
  if (!dependant) throw notFound();
  await refreshFamily(call);
  return dependant;
}

export async function removeDependant(account, { id }) {
  await takeOutOfEveryClub(account, id);
  await deleteDependant(account, id);
  await refreshFamily(account);
}
