import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { CACHE_VERSION, isWorthStoring, serialiseWithin } from './cacheFormat';

const defaultOptions = {
  // A slow call stops once and offers Retry. A list that is off screen is still wanted offline.
  queries: { retry: false, gcTime: Infinity },
  // By default a change made offline waits and fires on reconnect: a surprise booking.
  mutations: { networkMode: 'always', gcTime: 0 },
};

// A read that is under way may be from before the change, so it is left to finish and then made again.
// Cancelling it would leave a busy club's list never finishing on a slow network.
async function readAgain(client, query) {
  if (query.state.fetchStatus === 'fetching') {
    await query.promise.catch(() => {});
    // The person has waited long enough, and is offered Retry.
    if (query.state.error?.code === 'timeout') return;
  }
  await client.invalidateQueries({ predicate: (other) => other === query }, { cancelRefetch: false });
}

/** One query client, stored on the device under `key` in at most `room()` bytes. */
export function createCache(key, room) {
  const client = new QueryClient({ defaultOptions });
  let restored = false;
  let closed = false;

  const persister = createAsyncStoragePersister({
    key,
    throttleTime: 250,
    serialize: (stored) => serialiseWithin(room(), stored),
    storage: {
      getItem: () => AsyncStorage.getItem(key),
      // Writes are put off a little, and one must not bring back what has just been wiped.
      setItem: (_, text) => closed || AsyncStorage.setItem(key, text),
      removeItem: () => AsyncStorage.removeItem(key),
    },
  });
  const persistence = {
    queryClient: client,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isWorthStoring },
  };

  // A cache that cannot be read is thrown away, and the club loads from the server.
  const restoring = persistQueryClientRestore(persistence)
    .catch(() => {})
    .then(() => {
      restored = true;
      persistQueryClientSubscribe(persistence);
    });

  /** `skipBackground` leaves out what is only kept for later, so that no button waits for it. */
  function refetch(what, { skipBackground } = {}) {
    const predicate = ({ queryKey: [path] }) => !what || what.includes(path.split(/[/?]/)[1]);
    const queries = client
      .getQueryCache()
      .findAll({ predicate })
      .filter(({ meta }) => !(skipBackground && meta?.background));
    return Promise.all(queries.map((query) => readAgain(client, query)));
  }

  return {
    client,
    refetch,
    restoring,
    isRestored: () => restored,
    save: () => restoring.then(() => persistQueryClientSave(persistence)),

    /** Forgets what was read under another role, and refetches what is on screen. */
    async changeRole() {
      await restoring;
      client.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      await refetch();
    },

    close() {
      closed = true;
      client.clear();
    },
  };
}
