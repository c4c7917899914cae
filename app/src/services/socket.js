import { onForeground } from '../utils/foreground';
import { createListeners } from '../utils/listeners';
import { isOnline, onOnlineChange } from '../utils/online';
import { SERVER_URL } from '../utils/serverAddress';

const QUIET_BEFORE_PING = 25_000;
const WAIT_FOR_ANSWER = 10_000;
const SIGN_IN_REFUSED = 4401;

// Spread out, so that a restarted server is not met by every device in the same instant.
const backOff = (failures) => Math.min(30_000, 500 * 2 ** failures) * (0.5 + Math.random() / 2);

// Browsers log a warning when a socket is closed while it is still opening.
function abandon(wire) {
  Object.assign(wire, { onopen: () => wire.close(), onmessage: null, onclose: null });
  if (wire.readyState === WebSocket.OPEN) wire.close();
}

/**
 * The device's one socket, for all its clubs. Subscribers hear every frame from the server, and two of
 * our own: `{ type: 'connected' }` when a new connection is ready, and `{ type: 'disconnected' }`.
 */
export function createSocket(getToken) {
  const { subscribe, tell } = createListeners();
  let wire = null;
  let connected = false;
  let failures = 0;
  let sentToken = null;
  let refusedToken = null;
  let renewing = false;
  let watchers = [];
  // At any moment the socket waits for one thing: the next try, the next ping, or an answer.
  let timer;

  function after(delay, act) {
    clearTimeout(timer);
    timer = setTimeout(act, delay);
  }

  function hangUp() {
    clearTimeout(timer);
    if (wire) abandon(wire);
    wire = null;
    renewing = false;
    if (!connected) return;
    connected = false;
    tell({ type: 'disconnected' });
  }

  function tryLater() {
    hangUp();
    after(backOff(failures++), connect);
  }

  function ask(frame) {
    wire.send(JSON.stringify(frame));
    after(WAIT_FOR_ANSWER, tryLater);
  }

  const ping = () => ask({ type: 'ping' });

  async function authenticate() {
    const asking = wire;
    const token = await getToken(refusedToken).catch(() => null);
    if (wire !== asking) return;
    if (!token) return tryLater();
    sentToken = token;
    ask({ type: 'auth', token });
  }

  function hear(frame) {
    after(QUIET_BEFORE_PING, ping);
    if (frame.type === 'error' && frame.status === 401 && !renewing) {
      renewing = true;
      refusedToken = sentToken;
      authenticate();
    }
    if (frame.type !== 'ready') return tell(frame);
    renewing = false;
    if (connected) return;
    connected = true;
    failures = 0;
    tell({ type: 'connected' });
  }

  function connect() {
    hangUp();
    if (!isOnline()) return;
    wire = new WebSocket(`${SERVER_URL.replace(/^http/, 'ws')}/socket`);
    wire.onopen = authenticate;
    wire.onmessage = ({ data }) => hear(JSON.parse(data));
    wire.onclose = ({ code }) => {
      if (code === SIGN_IN_REFUSED) refusedToken = sentToken;
      tryLater();
    };
    after(WAIT_FOR_ANSWER, tryLater);
  }

  return {
    subscribe,
    isConnected: () => connected,

    /** Gives false, and sends nothing, while the socket is down. */
    send(frame) {
      if (connected) wire.send(JSON.stringify(frame));
      return connected;
    },

    start() {
      // A phone cuts a sleeping app's socket without a word, so on waking it has to prove itself.
      watchers = [onOnlineChange(connect), onForeground(() => (connected ? ping() : connect()))];
      connect();
    },

    stop() {
      watchers.splice(0).forEach((stopWatching) => stopWatching());
      hangUp();
    },
  };
}
