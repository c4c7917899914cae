import { EventEmitter, once } from 'node:events';

const PATIENCE_MS = 30_000;

/** Things that turn up in their own time, such as mail and frames. `next` gives each one once. */
export function arrivals() {
  const all = [];
  const unread = [];
  const events = new EventEmitter().setMaxListeners(0);

  return {
    all,
    unread,

    add(item) {
      all.push(item);
      unread.push(item);
      events.emit('arrival');
    },

    async next(fits, description) {
      const signal = AbortSignal.timeout(PATIENCE_MS);
      while (!unread.some(fits)) {
        await once(events, 'arrival', { signal }).catch(() => {
          throw new Error(`Waited in vain for ${description}`);
        });
      }
      return unread.splice(unread.findIndex(fits), 1)[0];
    },
  };
}
