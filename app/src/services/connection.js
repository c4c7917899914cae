import { inTurn } from '../utils/browserTabs';
import { CallError } from '../utils/http';
import { accountService } from './accountService';
import { createAttempts } from './attempts';
import { createCaches } from './caches';
import { createMarkQueue } from './markQueue';
import { createSocket } from './socket';

const SIGNED_OUT = { status: 401, code: 'signed_out', message: 'Sign in again to carry on.' };

/**
 * All that one person has open to the server: their token, calls, socket, caches and queue of marks.
 * Once closed it sends nothing more, so work that outlives a sign-in never goes out as the next person.
 */
export function createConnection({ userId, refresh }) {
  const caches = createCaches(userId);
  const marks = createMarkQueue(userId);
  let token = null;
  let renewal = null;
  let closed = false;

  /** Gives a token other than the one that was `refused`. Callers that ask together share one refresh. */
  async function getToken(refused = null) {
    const needed = () => !closed && token === refused;
    if (needed()) {
      // By the time this tab's turn comes, another may have handed it a new token.
      renewal ??= inTurn(() => needed() && refresh()).finally(() => (renewal = null));
      await renewal;
    }
    if (closed) throw new CallError(SIGNED_OUT);
    return token;
  }

  async function callWithToken(call) {
    const first = await getToken();
    try {
      return await accountService.call({ ...call, token: first });
    } catch (error) {
      if (error.status !== 401) throw error;
      return accountService.call({ ...call, token: await getToken(first) });
    }
  }

  /** Makes a call as this person: `{ clubId, method, path, params, body, headers }`. */
  async function request(call) {
    try {
      return await callWithToken(call);
    } catch (error) {
      if (error.status !== 403 || !call.clubId) throw error;
      // The app offered something that the server refused, so its idea of the role is out of date.
      caches.refetch({ what: ['clubs'] });
      throw new CallError({ ...error, message: "You don't have access" });
    }
  }

  const socket = createSocket(getToken);

  return {
    userId,
    request,
    attempt: createAttempts(request),
    caches,
    marks,
    socket,
    takeToken: (granted) => (token = granted),
    close() {
      closed = true;
      socket.stop();
      return Promise.all([caches.wipe(), marks.close()]);
    },
  };
}
