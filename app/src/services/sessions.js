import { LIMITS } from '#rules/limits.js';
import { useClubList, useClubMutation, useClubQuery } from './queries';

export const ALL_SESSIONS = { path: '/sessions', list: true };
export const CATEGORIES = { path: '/sessions/categories', params: { limit: LIMITS.page }, list: true };
export const NEXT_SESSIONS = { ...ALL_SESSIONS, params: { goingAhead: true, limit: 10 } };

/** `params` are `category`, `mine`, `coaching`, `goingAhead`, `past` and `limit`. */
export const useSessions = (params) => useClubList(ALL_SESSIONS.path, { params });

export const useCategories = () => useClubList(CATEGORIES.path, CATEGORIES);

export const useSession = (id) => useClubQuery(`/sessions/${encodeURIComponent(id)}`);

export const useAddSession = () => useClubMutation((body) => ({ path: '/sessions', body }));

export const useEditSession = (id) =>
  useClubMutation((body) => ({ method: 'PATCH', path: `/sessions/${id}`, body }));

export const useCancelRest = (id) => useClubMutation(() => ({ path: `/sessions/${id}/cancel-rest` }));
