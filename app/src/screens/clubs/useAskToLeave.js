import { useConfirm } from '../../components/useConfirm';
import { useLeaveClub } from '../../services/clubs';
import { namesOf } from '../../utils/words';

/** Gives a function that asks before it leaves a club, which is a row of the picker. */
export function useAskToLeave() {
  const confirm = useConfirm();
  const leave = useLeaveClub();

  return async ({ id, name, dependants, can }) => {
    const lines = [
      dependants.length > 0 && `You take ${namesOf(dependants)} with you.`,
      'Your bookings for its future sessions are cancelled.',
      can.includes('club.manage') && "If you are the club's only adult, it closes for good.",
    ];
    const message = lines.filter(Boolean).join(' ');
    if (await confirm({ title: `Leave ${name}?`, message, confirmLabel: 'Leave club', danger: true })) {
      await leave.mutateAsync(id);
    }
  };
}
