// What of a query cache is written to the device.

/** Raise it when a release changes the shape of a reply, and each device drops what it had stored. */
export const CACHE_VERSION = '1';

const encoder = new TextEncoder();
const bytesOf = (value) => encoder.encode(JSON.stringify(value)).length;

/** TanStack would drop a list whose refetch failed. Only the server's refusal should do that. */
export const isWorthStoring = ({ state, meta }) =>
  state.data !== undefined && meta?.store !== 'never' && ![403, 404].includes(state.error?.status);

const firstPage = ({ pages, pageParams }) => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

function atRest({ state, ...query }) {
  const data = state.data?.pageParams ? firstPage(state.data) : state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null },
  };
}

const rank = (query) => (query.meta?.store === 'first' ? 1 : 0);
const byWorth = (a, b) => rank(b) - rank(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** The text to store for a cache: as many of its newest queries as fit in `room` bytes. */
export function serialiseWithin(room, { clientState, ...stamp }) {
  let left = room;
  const queries = [];
  for (const query of clientState.queries.map(atRest).sort(byWorth)) {
    const bytes = bytesOf(query);
    if (bytes > left) continue;
    left -= bytes;
    queries.push(query);
  }
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
}
