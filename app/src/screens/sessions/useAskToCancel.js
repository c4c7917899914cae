import { useConfirm } from '../../components/useConfirm';
import { useSnackbar } from '../../components/useSnackbar';
import { useCancelBooking } from '../../services/bookings';

/** Gives a function that asks whether to cancel a booking, and then does. */
export function useAskToCancel() {
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const { mutateAsync } = useCancelBooking();

  return async ({ id, name, status }) => {
    const loss =
      status === 'waitlisted' ? 'their turn on the waitlist' : 'their place, and someone else may take it';
    const question = {
      title: 'Cancel this booking?',
      message: `${name} will lose ${loss}.`,
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep it',
      danger: true,
    };
    if (!(await confirm(question))) return;
    await mutateAsync(id);
    snackbar('Booking cancelled');
  };
}
