import { useAccountMutation, useAccountQuery, useClubList, useClubMutation, useClubQuery } from './queries';

const PICKER = { changes: ['clubs'] };
const FRESH_EACH_TIME = { store: 'never', gcTime: 0 };

/** The whole of this screen's club: how to pay, its refund policy and, for committee, its join code. */
export const useClubDetails = () => useClubQuery('/club');

export const useChangeClub = () =>
  useClubMutation((body) => ({ method: 'PATCH', path: '/club', body }), {
    changes: ['club', 'clubs', 'log'],
  });

export const useRenewJoinCode = () =>
  useClubMutation(() => ({ path: '/club/join-code' }), { changes: ['club', 'log'] });

export const useClubLog = () => useClubList('/log');

export const useStartClub = () => useAccountMutation((body) => ({ path: '/clubs', body }), PICKER);

export const useClubPreview = (joinCode) =>
  useAccountQuery('/clubs/preview', { params: { joinCode }, ...FRESH_EACH_TIME });

export const useCheckJoinCode = () =>
  useAccountMutation((params) => ({ method: 'GET', path: '/clubs/preview', params }), { changes: [] });

export const useJoinClub = () => useAccountMutation((body) => ({ path: '/clubs/join', body }), PICKER);

export const useInvitation = (clubId, options) =>
  useAccountQuery(`/clubs/${encodeURIComponent(clubId)}/invitation`, { ...FRESH_EACH_TIME, ...options });

/** `answer` is accept or decline. */
export const useAnswerInvitation = (clubId) =>
  useAccountMutation(({ answer, ...body }) => ({ path: `/clubs/${clubId}/${answer}`, body }), PICKER);

export const useLeaveClub = () => useAccountMutation((clubId) => ({ clubId, path: '/club/leave' }), PICKER);
