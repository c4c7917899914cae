import { keysUnder, removeStored, storageKey } from '../utils/storage';
import { createCache } from './cache';

// Android gives AsyncStorage 6 MB in all and a browser about 5. The rest is left for unsent work.
const ROOM_IN_ALL = 3_500_000;
const ROOM_FOR_ONE = 1_000_000;

/** Removes stored lists, everyone's unless a prefix says whose. The device's own data stays. */
export async function removeStoredCaches(prefix = storageKey()) {
  const keys = await keysUnder(prefix);
  await Promise.all(keys.filter((key) => key.endsWith('.cache')).map(removeStored));
}

/** One person's caches: one for what belongs to their account, and one for each club. */
export function createCaches(userId) {
  const clubsPrefix = storageKey(userId, 'club');
  const byClub = new Map();
  let myClubIds = null;
  let wiped = false;

  const room = () => Math.min(ROOM_FOR_ONE, ROOM_IN_ALL / (1 + (myClubIds?.length ?? 0)));
  const account = createCache(storageKey(userId, 'cache'), room);
  const everyCache = () => [account, ...byClub.values()];

  function of(clubId) {
    if (!clubId) return account;
    if (!byClub.has(clubId)) {
      byClub.set(clubId, createCache(`${clubsPrefix}.${clubId}.cache`, room));
      if (wiped) byClub.get(clubId).close();
    }
    return byClub.get(clubId);
  }

  async function wipeOtherClubs() {
    const keys = await keysUnder(clubsPrefix);
    const isOther = (text) => !myClubIds.some((clubId) => text.includes(clubId));
    for (const clubId of [...byClub.keys()].filter(isOther)) {
      byClub.get(clubId).close();
      byClub.delete(clubId);
    }
    // The agenda is the account's, but holds sessions of every club.
    if (keys.some(isOther)) account.client.resetQueries({ queryKey: ['/agenda'] });
    await Promise.all(keys.filter(isOther).map(removeStored));
  }

  return {
    /** A club's cache, or the account's when no club is named: `{ client, restoring }`. */
    of,

    /** Refetches, for the account and any club named, the paths that start with a word of `what`, or all. */
    refetch: ({ clubId, what }, how) =>
      Promise.all([account.refetch(what), byClub.get(clubId)?.refetch(what, how)]),

    refetchEverywhere: (what, how) => Promise.all(everyCache().map((cache) => cache.refetch(what, how))),

    /** Wipes every club but these from the device, and shares the room among them. */
    keepOnly(clubIds) {
      const lessRoom = myClubIds && clubIds.length > myClubIds.length;
      myClubIds = clubIds;
      if (lessRoom) clubIds.forEach((clubId) => of(clubId).save());
      return wipeOtherClubs();
    },

    async wipe() {
      wiped = true;
      everyCache().forEach((cache) => cache.close());
      await removeStoredCaches(storageKey(userId));
    },
  };
}
