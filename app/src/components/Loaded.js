import { useContext } from 'react';
import { OfflineShown } from './screenContext';
import { useQueryState } from './useQueryState';

/**
 * Draws `children(data)` once a query has data, and otherwise its loading, error, offline, no-access or
 * not-found state. Saved data gets the offline bar. It goes around a Screen or inside one.
 * - `query` may be an array, and `children` is then called with each one's data in turn.
 * - `compact` suits one part of a page: small states, and no offline bar.
 * - `around(state)` draws a page around those states, for whatever is of use without the data.
 */
export function Loaded({ query, compact, around, children }) {
  const queries = [query].flat();
  const barAbove = useContext(OfflineShown);
  const { instead, bar } = useQueryState(queries, { compact });
  if (instead) return around ? around(instead) : instead;
  return (
    <>
      {!compact && bar}
      <OfflineShown value={barAbove || Boolean(bar && !compact)}>
        {children(...queries.map(({ data }) => data))}
      </OfflineShown>
    </>
  );
}
