// The phone's connection: real HTTP and a real WebSocket, which a test can cut.
const { webStandards, WebSocket } = globalThis.outsideJest;

const watchers = new Set();
const sockets = new Set();
const calls = new Set();
let online = true;

const status = () => ({ type: online ? 'wifi' : 'none', isConnected: online, isInternetReachable: online });

export function setOnline(isOnline) {
  online = isOnline;
  if (!online) sockets.forEach((socket) => socket.terminate());
  watchers.forEach((watcher) => watcher(status()));
}

export const netInfo = {
  configure() {},
  fetch: async () => status(),
  refresh: async () => status(),
  addEventListener(watcher) {
    watchers.add(watcher);
    watcher(status());
    return () => watchers.delete(watcher);
  },
};

export async function phoneFetch(...request) {
  if (!online) throw new TypeError('Failed to fetch');
  const call = webStandards.fetch(...request);
  calls.add(call);
  return call.finally(() => calls.delete(call));
}

export class PhoneSocket extends WebSocket {
  constructor(address) {
    super(address);
    sockets.add(this);
    this.on('close', () => sockets.delete(this));
    // Unlike a phone's socket, this one throws an error that nobody listens for.
    this.on('error', () => {});
    if (!online) this.terminate();
  }
}

/** Resolves once the app has no call under way, and has not answered the last with another. */
export async function callsEnded() {
  do {
    await Promise.allSettled(calls);
    await new Promise((resolve) => setTimeout(resolve, 10));
  } while (calls.size > 0);
}
