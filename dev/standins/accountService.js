import { allowedActions, clubActions } from '#rules/permissions.js';
import { CallError } from '../../app/src/utils/http';
import { readStored, removeStored, storageKey, writeStored } from '../../app/src/utils/storage';

// Any address and password sign in as one fixed person, who is committee in one club and a member of another.
// In the debugger's console, accountStandIn.refuseWith(401) ends the sign-in at the next call,
// refuseWith(403) refuses every club call, and refuseWith(null) goes back to normal.

const SIGNED_IN = storageKey('standIn', 'signedIn');

const user = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Alex Standish',
  email: 'alex@hatstand.test',
  verified: true,
};

const clubs = [
  { id: '00000000-0000-4000-8000-00000000000a', name: 'Stand-in Strikers', kind: 'sport', role: 'committee' },
  { id: '00000000-0000-4000-8000-00000000000b', name: 'Understudy Choir', kind: 'choir', role: 'member' },
].map((club) => ({
  ...club,
  status: 'active',
  currency: 'GBP',
  timeZone: 'Europe/London',
  can: clubActions(club.role),
  unread: 0,
  unpaid: 0,
  paymentMethods: [],
  next: null,
  dependants: [],
  hasInvitation: false,
  guardianOnly: false,
}));

const NO_MONEY = { taken: 0, fees: 0, refunds: 0, net: 0, unpaid: 0, toRefund: 0, counts: {} };

function announcementsOf({ id, role }) {
  const thread = { id, kind: 'announcements', title: 'Announcements', muted: false, unread: 0 };
  return { ...thread, can: allowedActions({ role, user }, 'thread', thread) };
}

const REFUSALS = {
  401: { code: 'not_signed_in', message: 'Sign in again to carry on.' },
  403: { code: 'forbidden', message: "You don't have access" },
  409: { code: 'stand_in', message: 'The accounts stand-in saves nothing.' },
};

const grant = { token: 'stand-in', user };
const refusal = (status) => new CallError({ status, ...REFUSALS[status] });

let refusing = null;

globalThis.accountStandIn = { refuseWith: (status) => (refusing = status) };

async function signIn() {
  refusing = null;
  await writeStored(SIGNED_IN, true);
  return grant;
}

export const accountService = {
  signIn,
  register: signIn,
  reset: signIn,
  forgot: async () => {},
  keptToken: async () => null,
  signOut: () => removeStored(SIGNED_IN),

  async refresh() {
    if (refusing === 401) await removeStored(SIGNED_IN);
    return (await readStored(SIGNED_IN)) ? grant : null;
  },

  async call({ method = 'GET', path, clubId }) {
    if (refusing === 401 || (refusing === 403 && clubId)) throw refusal(refusing);
    if (method !== 'GET') throw refusal(409);
    if (path === '/me') return user;
    if (path === '/payments/totals') return NO_MONEY;
    const club = clubs.find(({ id }) => id === clubId);
    if (path === '/club') return club;
    if (path === `/threads/${clubId}`) return announcementsOf(club);
    if (path === '/threads') return { items: [announcementsOf(club)], next: null };
    return { items: path === '/clubs' ? clubs : [], next: null };
  },
};
