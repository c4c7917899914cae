import { useContext } from 'react';
import { useOnline } from '../utils/online';
import { Loading } from './Loading';
import { OfflineBar } from './OfflineBar';
import { Problem } from './Problem';
import { OfflineShown } from './screenContext';

// These answers outrank a saved copy: the thing is gone, or is no longer this person's to see.
const isRefused = (query) => [403, 404].includes(query.error?.status);

/** What to draw for some queries: `instead` of their data, or as a `bar` above it. */
export function useQueryState(queries, { compact } = {}) {
  const online = useOnline();
  const barAbove = useContext(OfflineShown);
  const failed = queries.filter((query) => query.error && !query.isFetchNextPageError);
  const missing = queries.filter((query) => query.data === undefined);
  const retry = () => Promise.all(failed.map((query) => query.refetch()));

  const error = (failed.find(isRefused) ?? missing.find((query) => query.error))?.error;
  if (error || (missing.length > 0 && !online)) {
    return { instead: <Problem error={error} offline={!online} onRetry={retry} compact={compact} /> };
  }
  if (missing.length > 0) return { instead: <Loading compact={compact} /> };
  if (barAbove || queries.length === 0 || (online && failed.length === 0)) return {};

  const updatedAt = Math.min(...queries.map((query) => query.dataUpdatedAt));
  return { bar: <OfflineBar updatedAt={updatedAt} onRetry={online ? retry : undefined} /> };
}
