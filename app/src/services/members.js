import { useClubList, useClubMutation, useClubQuery } from './queries';

const PEOPLE = { changes: ['members', 'log', 'clubs'] };

export const MEMBER_COUNTS = { path: '/members/counts' };

/** `params` are `search`, `role`, `status` and `dependants`. A search is not worth keeping on the device. */
export const useMembers = (params, options) =>
  useClubList('/members', { params, ...(params.search && { store: 'never', gcTime: 0 }), ...options });

export const useMemberCounts = (options) => useClubQuery(MEMBER_COUNTS.path, options);

export const useMember = (id, options) => useClubQuery(`/members/${encodeURIComponent(id)}`, options);

export const useInvite = () => useClubMutation((body) => ({ path: '/invitations', body }), PEOPLE);

/** Someone who changes their `own` role can no longer read the list, so it is not fetched again. */
export const useChangeRole = (id, { own }) =>
  useClubMutation(
    (role) => ({ method: 'PATCH', path: `/members/${id}`, body: { role } }),
    own ? { changes: ['clubs'] } : PEOPLE,
  );

/** Removes a person, or withdraws an invitation. */
export const useTakeOffList = (id) =>
  useClubMutation(() => ({ method: 'DELETE', path: `/members/${id}` }), PEOPLE);
