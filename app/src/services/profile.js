import { useAccount } from '../context/AccountContext';
import { useDownload } from './downloads';
import { useAccountList, useAccountMutation } from './queries';

const OWN = { changes: ['me'] };

// A name and an address show in every club, so everything is refetched.
const useUserChange = (describe) => useAccountMutation(describe, { onSuccess: useAccount().reloadUser });

export const useRename = () => useUserChange((body) => ({ method: 'PATCH', path: '/me', body }));

export const useStartMove = () => useAccountMutation((body) => ({ path: '/me/email', body }), OWN);

export const useFinishMove = () => useUserChange((body) => ({ path: '/me/email/verify', body }));

export const useNewPassword = () => useAccountMutation((body) => ({ path: '/me/password', body }), OWN);

export const useSignIns = () => useAccountList('/me/sign-ins', { refetchOnMount: 'always' });

export const useSignOutDevice = () =>
  useAccountMutation((id) => ({ method: 'DELETE', path: `/me/sign-ins/${id}` }), OWN);

export function useDownloadMyData() {
  const download = useDownload();
  return () => download({ path: '/me/data', name: 'hatstand-data.json', type: 'application/json' });
}
