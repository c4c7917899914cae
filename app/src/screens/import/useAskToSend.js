import { LIMITS } from '#rules/limits.js';
import { useConfirm } from '../../components/useConfirm';
import { counted } from '../../utils/words';

/** Mail cannot be called back, and in a long list it is easy to miss who is offered the committee. */
export function useAskToSend() {
  const confirm = useConfirm();
  return async ({ people, problems, invitations }, action) => {
    if (invitations === 0) return true;
    const seats = people.filter(({ outcome, role }) => outcome === 'new' && role === 'committee').length;
    const lines = [
      `Each address gets one e-mail, and has ${LIMITS.invitationDays} days to accept.`,
      seats > 0 &&
        `${counted(seats, 'person', 'people')} will be invited onto the committee, which runs the club.`,
      problems.length > 0 &&
        'Lines with a problem are left out. You can mend them and import again: nobody is invited twice.',
    ];
    return confirm({
      title: `${action}?`,
      message: lines.filter(Boolean).join('\n\n'),
      confirmLabel: 'Send',
    });
  };
}
