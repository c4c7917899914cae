import { useClubList, useClubMutation, useClubQuery } from './queries';

// Chat suggests a few quiet threads itself, under a heading of their own.
export const ALL_THREADS = { path: '/threads', params: { withQuiet: false }, list: true };
export const LATEST_ANNOUNCEMENTS = { path: '/announcements', params: { limit: 2 }, list: true };

const COUNTS = { changes: ['threads', 'clubs'] };

/** `params` may have `unread`. */
export const useThreads = (params) =>
  useClubList(ALL_THREADS.path, { params: { ...ALL_THREADS.params, ...params } });

export const useThread = (id) => useClubQuery(`/threads/${encodeURIComponent(id)}`);

export const useMarkRead = (id) =>
  useClubMutation((counter) => ({ method: 'PUT', path: `/threads/${id}/read`, body: { counter } }), COUNTS);

export const useSetMuted = (id) =>
  useClubMutation((muted) => ({ method: 'PUT', path: `/threads/${id}/muted`, body: { muted } }), COUNTS);

export const useLatestAnnouncements = () => useClubList(LATEST_ANNOUNCEMENTS.path, LATEST_ANNOUNCEMENTS);

export const useAnnounce = () => useClubMutation((body) => ({ path: '/announcements', body }));
