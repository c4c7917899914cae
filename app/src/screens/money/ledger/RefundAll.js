import { formatMoney } from '#rules/money.js';
import { standingOf } from '#rules/payments.js';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/useConfirm';
import { useSnackbar } from '../../../components/useSnackbar';
import { useClub } from '../../../context/ClubContext';
import { useRefundEach } from '../../../services/payments';

/** Refunds those of the `payments` that the club owes back. It leaves any that committee has yet to decide. */
export function RefundAll({ payments }) {
  const { currency } = useClub();
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const refundEach = useRefundEach();
  const due = payments.filter((payment) => standingOf(payment) === 'due');
  const sumOf = (some) =>
    formatMoney(
      some.reduce((sum, { amount }) => sum + amount, 0),
      currency,
    );

  async function refund() {
    const [card, direct] = ['card', 'direct'].map((way) => due.filter(({ method }) => method === way));
    const lines = [
      card.length > 0 && `${sumOf(card)} goes back by card.`,
      direct.length > 0 && `${sumOf(direct)} came by cash or transfer, so you pay that back yourself.`,
      "You can't undo this.",
    ];
    const question = {
      title: `Refund ${due.length} payments, ${sumOf(due)} in all?`,
      message: lines.filter(Boolean).join(' '),
      confirmLabel: 'Refund them',
      danger: true,
    };
    if (!(await confirm(question))) return;
    const unanswered = (await refundEach(due)).some(({ refunding }) => refunding);
    snackbar(unanswered ? 'The refunds are on their way' : `Refunded ${sumOf(due)}`);
  }

  if (due.length < 2) return null;
  return (
    <Button
      needsNetwork
      kind="outline"
      icon="cash-refund"
      label={`Refund the ${due.length} that are due`}
      onPress={refund}
    />
  );
}
