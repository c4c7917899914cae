import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useConnection } from './AccountContext';

/** Gives its children a club's cache, or the account's. Their queries wait until it is read from the device. */
export function CacheProvider({ clubId, children }) {
  const { client, restoring, isRestored } = useConnection().caches.of(clubId);
  const onRestored = useCallback(
    (listener) => {
      restoring.then(listener);
      return () => {};
    },
    [restoring],
  );
  const restored = useSyncExternalStore(onRestored, isRestored);

  return (
    <QueryClientProvider client={client}>
      <IsRestoringProvider value={!restored}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}
