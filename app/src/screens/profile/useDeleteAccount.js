import { useSnackbar } from '../../components/useSnackbar';
import { useAccount } from '../../context/AccountContext';

export function useDeleteAccount() {
  const { deleteAccount } = useAccount();
  const snackbar = useSnackbar();
  return async (details) => {
    await deleteAccount(details);
    snackbar('Your account has been deleted');
  };
}
