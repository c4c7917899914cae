import { LIMITS } from '#rules/limits.js';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useConnection } from '../context/AccountContext';
import { useClub } from '../context/ClubContext';

// The club hooks call as the club of the screen they are on, and use that club's cache. The account hooks
// name no club and work on any signed-in screen. Errors are `{ status, code, message, fields }`.

/** The key of a read in its cache, for setQueryData. */
export const keyOf = ({ path, params = {}, list = false }) => [path, params, list ? 'list' : 'one'];

function optionsFor(connection, clubId, { path, params, list, store, background, ...options }) {
  return {
    queryKey: keyOf({ path, params, list }),
    queryFn: ({ pageParam }) => connection.request({ clubId, path, params: { ...params, after: pageParam } }),
    ...(list && { initialPageParam: null, getNextPageParam: (page) => page.next }),
    ...(store && { meta: { store, background } }),
    ...options,
  };
}

function useOne(clubId, read) {
  const connection = useConnection();
  return useQuery(optionsFor(connection, clubId, read), connection.caches.of(clubId).client);
}

const everyItem = ({ pages }) => pages.flatMap((page) => page.items);

function usePages(clubId, read) {
  const connection = useConnection();
  const options = optionsFor(connection, clubId, { select: everyItem, ...read, list: true });
  return useInfiniteQuery(options, connection.caches.of(clubId).client);
}

function useChange(clubId, describe, { changes, ...options } = {}) {
  const { attempt, caches } = useConnection();
  async function mutationFn(input) {
    const reply = await attempt({ method: 'POST', clubId, ...describe(input) });
    const how = { skipBackground: true };
    await (clubId ? caches.refetch({ clubId, what: changes }, how) : caches.refetchEverywhere(changes, how));
    return reply;
  }
  return useMutation({ mutationFn, ...options }, caches.of(clubId).client);
}

/**
 * Reads one thing: `useClubQuery(`/sessions/${id}`)`. Options are TanStack's, with `params` for the query
 * string and `store`: 'never' keeps a reply off the device, and 'first' keeps it there ahead of others.
 * With `background` too, a mutation does not refetch it: the socket says when to.
 */
export const useClubQuery = (path, options) => useOne(useClub().id, { path, ...options });
export const useAccountQuery = (path, options) => useOne(undefined, { path, ...options });

/** Reads a paged list. It gives an infinite query whose `data` is the items of every page so far. */
export const useClubList = (path, options) => usePages(useClub().id, { path, ...options });
export const useAccountList = (path, options) => usePages(undefined, { path, ...options });

/**
 * Makes a change: `useClubMutation((body) => ({ method: 'PATCH', path: '/club', body }))`, then
 * `mutateAsync(body)`. The method is POST unless named. It settles once what is on screen has been
 * refetched. `{ changes: ['sessions', 'clubs'] }` narrows that to paths that start with those words.
 */
export const useClubMutation = (describe, options) => useChange(useClub().id, describe, options);
export const useAccountMutation = (describe, options) => useChange(undefined, describe, options);

/** Fetches `{ path, params, list, store, staleTime }` into a club's cache ahead of need. It never throws. */
export async function prefetch(connection, clubId, read) {
  const { client, restoring } = connection.caches.of(clubId);
  await restoring;
  const options = optionsFor(connection, clubId, read);
  await (read.list ? client.prefetchInfiniteQuery(options) : client.prefetchQuery(options));
}

/** All the items of a list, for a query that is no use with only some of them. */
export async function readEveryPage(request, { params, ...read }) {
  const items = [];
  let after;
  do {
    const page = await request({ ...read, params: { ...params, after, limit: LIMITS.page } });
    items.push(...page.items);
    after = page.next;
  } while (after);
  return items;
}
