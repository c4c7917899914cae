import { useClubList, useClubMutation } from './queries';

export const useReports = (params, options) => useClubList('/reports', { params, ...options });

export const useReportMessage = (id) =>
  useClubMutation((body) => ({ path: `/messages/${id}/report`, body }), { changes: ['reports'] });

export const useSettleReport = (id) =>
  useClubMutation((status) => ({ method: 'PATCH', path: `/reports/${id}`, body: { status } }));

export const useBlocks = () => useClubList('/blocks');

export const useBlock = () =>
  useClubMutation((personRef) => ({ method: 'PUT', path: `/blocks/${personRef}` }));

export const useUnblock = () =>
  useClubMutation((personRef) => ({ method: 'DELETE', path: `/blocks/${personRef}` }));
