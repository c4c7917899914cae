import { useAccountList, useAccountMutation, useAccountQuery, useClubQuery } from './queries';

export const useAgenda = () => useAccountList('/agenda', { refetchOnMount: 'always' });

/** It names my other clubs, so it is not stored with this one's lists. */
export const useClashes = (sessionId) =>
  useClubQuery(`/sessions/${sessionId}/clashes`, { store: 'never', gcTime: 0 });

export const useCalendarFeed = () => useAccountQuery('/calendar', { store: 'never' });

const useFeedChange = (method) =>
  useAccountMutation(() => ({ method, path: '/calendar' }), { changes: ['calendar'] });

export const useRenewFeed = () => useFeedChange('POST');
export const useEndFeed = () => useFeedChange('DELETE');
