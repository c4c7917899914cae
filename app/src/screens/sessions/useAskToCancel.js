import { useConfirm } from '../../components/useConfirm';
import { useSnackbar } from '../../components/useSnackbar';
import { useCancelBooking } from '../../services/bookings';

const MONEY_NOTES = {
  pass: 'The use goes back on the pass.',
  payment: "Anything unpaid is dropped. A refund follows the club's refund policy.",
};

/** Gives a function that asks whether to cancel a booking, and then does. */
export function useAskToCancel() {
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const { mutateAsync } = useCancelBooking();

  return async ({ id, name, status, paidWith }) => {
    const loss =
      status === 'waitlisted' ? 'their turn on the waitlist' : 'their place, and someone else may take it';
    const question = {
      title: 'Cancel this booking?',
      message: [`${name} will lose ${loss}.`, status === 'confirmed' && MONEY_NOTES[paidWith]]
        .filter(Boolean)
        .join(' '),
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep it',
      danger: true,
    };
    if (!(await confirm(question))) return;
    await mutateAsync(id);
    snackbar('Booking cancelled');
  };
}
