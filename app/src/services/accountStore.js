import { clearTab, inTurn, onOtherTab, tellOtherTabs } from '../utils/browserTabs';
import { createListeners } from '../utils/listeners';
import { onOnlineChange } from '../utils/online';
import { removeSharedCopies } from '../utils/saveFile';
import { readStored, removeStored, removeUnder, storageKey, writeStored } from '../utils/storage';
import { accountService } from './accountService';
import { createConnection } from './connection';
import { pushService } from './pushService';

const USER = storageKey('user');
const SIGN_OUT_OWED = storageKey('signOutOwed');

// What fails for want of a network or of room on the device is tried again at the next chance.
const leaveForLater = () => {};

/** Tells the server of a sign-out, which the device has already acted on and may have made offline. */
const settleSignOut = () =>
  inTurn(async () => {
    if (!(await readStored(SIGN_OUT_OWED))) return;
    const grant = await accountService.refresh();
    if (grant) await accountService.signOut(grant.token);
    await removeStored(SIGN_OUT_OWED);
  }).catch(leaveForLater);

// With no token the first call refreshes, which also finishes a sign-out that was cut short.
const tokenToResume = async (userId) =>
  (await readStored(SIGN_OUT_OWED)) ? null : accountService.keptToken(userId).catch(leaveForLater);

/**
 * Who is signed in on this device. Its state is `{ ready, user, connection, expired }`.
 * Each person gets a connection of their own, which is closed before the next person's is made.
 */
export function createAccountStore() {
  const { subscribe, tell } = createListeners();
  let state = { ready: false, user: null, connection: null, expired: false };

  function show(next) {
    state = { ready: true, user: null, connection: null, expired: false, ...next };
    tell();
  }

  function enter({ user, token }) {
    const samePerson = user.id === state.user?.id;
    if (!samePerson) state.connection?.close();
    const connection = samePerson ? state.connection : createConnection({ userId: user.id, refresh });
    if (token) connection.takeToken(token);
    show({ user, connection });
  }

  // An expired sign-in takes only the cache. The active club and unsent work wait for the person's return.
  async function leave({ expired }) {
    const { user, connection } = state;
    show({ expired: expired && Boolean(user) });
    if (!user) return;
    Promise.allSettled([pushService.dismissAll(), pushService.unregister(), removeSharedCopies()]);
    await connection.close();
    if (expired) return;
    clearTab();
    await removeUnder(storageKey(user.id));
  }

  async function enterEverywhere(grant) {
    enter(grant);
    tellOtherTabs({ grant });
    await writeStored(USER, grant.user).catch(leaveForLater);
  }

  async function leaveEverywhere(how) {
    tellOtherTabs({ left: how });
    await Promise.all([removeStored(USER), leave(how)]);
  }

  async function refresh() {
    const signedOut = () => readStored(SIGN_OUT_OWED);
    const grant = (await signedOut()) ? null : await accountService.refresh();
    // Asked again, because the person may have signed out while the answer was on its way.
    if (await signedOut()) return leaveEverywhere({ expired: false });
    return grant ? enterEverywhere(grant) : leaveEverywhere({ expired: true });
  }

  const enterBy = (method) => async (details) => {
    await settleSignOut();
    return inTurn(async () => {
      const grant = await accountService[method](details);
      await removeStored(SIGN_OUT_OWED);
      // A push for the last person may have come since they left.
      pushService.dismissAll().catch(leaveForLater);
      await enterEverywhere(grant);
      return grant.user;
    });
  };

  async function restore() {
    const user = await readStored(USER);
    const token = user && (await tokenToResume(user.id));
    if (state.ready) return;
    if (user) return enter({ user, token });
    // Safari clears a quiet site's storage but keeps its cookie, so the sign-in may still be good.
    await inTurn(refresh).catch(() => state.ready || show({}));
    await settleSignOut();
  }

  const request = (method, path, body) => state.connection.request({ method, path, body });

  async function updateUser(...call) {
    const user = await request(...call);
    if (user.id === state.user?.id) await enterEverywhere({ user });
  }

  return {
    subscribe,
    getState: () => state,

    start() {
      restore();
      const stops = [
        onOtherTab(({ grant, left }) => (grant ? enter(grant) : state.user && leave(left))),
        onOnlineChange((online) => online && settleSignOut()),
      ];
      return () => stops.forEach((stop) => stop());
    },

    actions: {
      signIn: enterBy('signIn'),
      register: enterBy('register'),
      reset: enterBy('reset'),
      forgot: (details) => accountService.forgot(details),
      resend: () => request('POST', '/auth/resend', {}),
      verify: (details) => updateUser('POST', '/auth/verify', details),
      reloadUser: () => updateUser('GET', '/me'),

      async signOut() {
        // First, so that even a full device has room to note the sign-out.
        await removeStored(USER);
        await writeStored(SIGN_OUT_OWED, true);
        await leaveEverywhere({ expired: false });
        await settleSignOut();
      },

      async deleteAccount(details) {
        const { id } = state.user;
        await request('DELETE', '/me', details);
        await leaveEverywhere({ expired: false });
        // The socket may have reported the end first, which alone would leave the device's own data.
        await removeUnder(storageKey(id));
      },
    },
  };
}
