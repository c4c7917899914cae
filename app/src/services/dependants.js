import { useAccountList, useAccountMutation } from './queries';

export const useDependants = () => useAccountList('/dependants');

export const useAddDependant = () =>
  useAccountMutation((body) => ({ path: '/dependants', body }), { changes: ['dependants'] });

export const useEditDependant = (id) =>
  useAccountMutation((body) => ({ method: 'PATCH', path: `/dependants/${id}`, body }));

export const useRemoveDependant = (id) =>
  useAccountMutation(() => ({ method: 'DELETE', path: `/dependants/${id}` }));

export const useEnrolDependant = (id) =>
  useAccountMutation(({ clubId, isIn }) => ({
    method: isIn ? 'PUT' : 'DELETE',
    clubId,
    path: `/club/dependants/${id}`,
  }));
