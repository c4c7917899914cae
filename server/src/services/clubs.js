import { randomUUID } from 'node:crypto';
import { clubActions, may } from '#rules/permissions.js';
import { conflict, Refusal } from '../refusals.js';
import { pageOfMyClubs } from '../repositories/acrossClubs/picker.js';
import { currentClub, insertClub, saveClub } from '../repositories/clubs.js';
import { activateMembers } from '../repositories/members.js';
import { hasPriceAboveZero } from '../repositories/prices.js';
import { addAnnouncementsThread } from '../repositories/threads.js';
import { inClub } from '../repositories/walls.js';
import { writeToLog } from './clubLog.js';
import { unusedJoinCode } from './joinCodes.js';
import { tellClub } from './live.js';
import { paymentMethods } from './money/methods.js';
import { refreshPickers } from './pickers.js';
import { takeTurn } from './seats.js';

const CURRENCY_FIXED = 'The currency cannot change now that the club has set a price';

// The fee follows the currency, or a club could start in one that has no fee and then change it.
const feeFor = ({ settings: { platformFeeFlat: fees } }, currency) =>
  currency && { platformFeeFlat: fees[currency] ?? fees.any };

export async function listMyClubs(call, query) {
  const { items, next } = await pageOfMyClubs(call, query);
  const withCan = (club) => ({ ...club, can: club.status === 'active' ? clubActions(club.role) : [] });
  return { items: items.map(withCan), next };
}

/** The club as the caller's role may see it. */
export async function describeClub(call) {
  const { joinCode, joinByCode, platformFeeFlat, ...club } = await currentClub(call);
  const forEveryone = {
    ...club,
    role: call.role,
    status: 'active',
    can: clubActions(call.role),
    paymentMethods: paymentMethods(call, club),
  };
  if (!may(call, 'club.manage')) return forEveryone;
  return {
    ...forEveryone,
    joinCode,
    joinByCode,
    joinLink: `${call.settings.publicUrl}/join/${joinCode}`,
    platformFeeFlat,
    currencyFixed: await hasPriceAboveZero(call),
  };
}

export function startClub(account, details) {
  const { user, settings } = account;
  if (settings.clubStarters && !settings.clubStarters.includes(user.email)) {
    throw new Refusal(403, 'forbidden', 'Ask whoever runs this Hatstand to let you start a club');
  }
  return inClub(account, randomUUID(), async (call) => {
    await insertClub(call, {
      ...details,
      ...feeFor(call, details.currency),
      joinCode: await unusedJoinCode(call),
    });
    await activateMembers(call, [{ personRef: user.id, role: 'committee' }]);
    await addAnnouncementsThread(call);
    await writeToLog(call, { kind: 'club.started' });
    await refreshPickers(call, [user.id]);
    return describeClub({ ...call, role: 'committee' });
  });
}

function entriesFor({ joinByCode, ...settings }) {
  const fields = Object.keys(settings);
  return [
    ...(fields.length > 0 ? [{ kind: 'club.changed', details: { fields } }] : []),
    ...(joinByCode === undefined ? [] : [{ kind: joinByCode ? 'code.turnedOn' : 'code.turnedOff' }]),
  ];
}

export async function changeClub(call, wanted) {
  const club = await takeTurn(call, 'club.manage');
  const changes = Object.fromEntries(
    Object.entries(wanted).filter(([field, value]) => value !== club[field]),
  );
  if (changes.currency && (await hasPriceAboveZero(call))) {
    throw conflict('currency_fixed', CURRENCY_FIXED, { currency: CURRENCY_FIXED });
  }
  if (Object.keys(changes).length > 0) {
    await saveClub(call, { ...changes, ...feeFor(call, changes.currency) });
    await writeToLog(call, ...entriesFor(changes));
    await tellClub(call, ['club', 'clubs']);
  }
  return describeClub(call);
}

export async function renewJoinCode(call) {
  await takeTurn(call, 'club.manage');
  await saveClub(call, { joinCode: await unusedJoinCode(call) });
  await writeToLog(call, { kind: 'code.renewed' });
  await tellClub(call, ['club'], 'club.manage');
  return describeClub(call);
}
