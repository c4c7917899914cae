import { keysUnder, removeStored, removeUnder, storageKey } from '../utils/storage';
import { createCache } from './cache';

// Android gives AsyncStorage 6 MB in all and a browser about 5. The rest is left for unsent work.
const ROOM_IN_ALL = 3_500_000;
const ROOM_FOR_ONE = 1_000_000;

const ACCOUNT = 'account';

const about = (what) => ({
  predicate: ({ queryKey: [path] }) => !what || what.includes(path.split('/')[1]),
});

/** One person's caches: one for what belongs to their account, and one for each club. */
export function createCaches(userId) {
  const prefix = storageKey(userId, 'cache');
  const open = new Map();
  let clubCount = null;
  let wiped = false;

  const room = () => Math.min(ROOM_FOR_ONE, ROOM_IN_ALL / (clubCount + 1));

  function of(name = ACCOUNT) {
    if (!open.has(name)) {
      open.set(name, createCache(`${prefix}.${name}`, room));
      if (wiped) open.get(name).close();
    }
    return open.get(name);
  }

  function drop(clubId) {
    open.get(clubId)?.close();
    open.delete(clubId);
    return removeStored(`${prefix}.${clubId}`);
  }

  const refetchIn = (names, what) =>
    Promise.all(names.map((name) => open.get(name)?.client.invalidateQueries(about(what))));

  return {
    /** A club's cache, or the account's when no club is named: `{ client, restoring }`. */
    of,

    /** Refetches, for the account and any club named, the paths that start with a word of `what`, or all. */
    refetch: ({ clubId, what }) => refetchIn([ACCOUNT, clubId], what),

    refetchEverywhere: (what) => refetchIn([...open.keys()], what),

    /** Forgets what was read under another role, and refetches what is on screen. */
    async changeRole(clubId) {
      const { client, restoring } = of(clubId);
      await restoring;
      client.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      await refetchIn([clubId]);
    },

    /** Wipes every club but these, and shares the room among them. */
    async keepOnly(clubIds) {
      const lessRoom = clubCount !== null && clubIds.length > clubCount;
      clubCount = clubIds.length;
      const stored = (await keysUnder(prefix)).map((key) => key.slice(prefix.length + 1));
      for (const name of new Set([...stored, ...open.keys()])) {
        if (name !== ACCOUNT && !clubIds.includes(name)) await drop(name);
        else if (lessRoom) of(name).save();
      }
    },

    wipe() {
      wiped = true;
      open.forEach((cache) => cache.close());
      return removeUnder(prefix);
    },
  };
}
