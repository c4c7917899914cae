import { formatMoney } from '#rules/money.js';
import { standingOf } from '#rules/payments.js';
import { useConfirm } from '../../../components/useConfirm';
import { useSnackbar } from '../../../components/useSnackbar';
import { useClub } from '../../../context/ClubContext';
import { usePaymentStep } from '../../../services/payments';

const LOST = {
  session: 'The booking is cancelled.',
  membership: 'The membership is cancelled.',
  pass: 'The pass is cancelled, though places already booked with it stay.',
};

function refundQuestion({ method, dropped, itemType, payerName }, amount) {
  const how =
    method === 'card'
      ? 'It goes back to their card.'
      : 'This records the refund. You pay them back yourself.';
  return {
    title: `Refund ${amount} to ${payerName}?`,
    message: [how, !dropped && LOST[itemType], "You can't undo this."].filter(Boolean).join(' '),
    confirmLabel: 'Refund',
    danger: true,
  };
}

function useSteps() {
  const { currency } = useClub();
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const record = usePaymentStep('record');
  const undo = usePaymentStep('record', 'DELETE');
  const refund = usePaymentStep('refund');
  const decline = usePaymentStep('decline-refund');
  const amountOf = ({ amount }) => formatMoney(amount, currency);

  return {
    async record(payment) {
      const { refundDue } = await record(payment);
      const recorded = `Recorded ${amountOf(payment)} from ${payment.payerName}`;
      snackbar(refundDue ? `${recorded}, as refund due` : recorded, {
        tone: 'good',
        action: { label: 'Undo', onPress: () => undo(payment) },
      });
    },
    async undo(payment) {
      const message = 'It no longer counts as paid, and a membership or pass that it started stops.';
      if (!(await confirm({ title: 'Undo this record?', message, confirmLabel: 'Undo' }))) return;
      await undo(payment);
      snackbar('The record is undone');
    },
    async refund(payment) {
      if (!(await confirm(refundQuestion(payment, amountOf(payment))))) return;
      const { refunding } = await refund(payment);
      snackbar(
        refunding ? 'The refund is on its way' : `Refunded ${amountOf(payment)} to ${payment.payerName}`,
      );
    },
    async decline(payment) {
      const message = `The club keeps the ${amountOf(payment)}. You can still refund it later.`;
      if (!(await confirm({ title: 'Decline the refund?', message, confirmLabel: 'Decline' }))) return;
      await decline(payment);
      snackbar('Refund declined');
    },
  };
}

// `when` lists the standings that a tool applies to.
const TOOLS = [
  { step: 'record', icon: 'cash-check', title: 'Record as paid', when: ['unpaid'], method: 'direct' },
  {
    step: 'record',
    icon: 'cash-plus',
    title: 'The money came anyway',
    when: ['cancelled'],
    method: 'direct',
  },
  { step: 'refund', icon: 'cash-refund', title: 'Refund', when: ['paid', 'due', 'undecided', 'declined'] },
  { step: 'decline', icon: 'cash-lock', title: 'Decline the refund', when: ['undecided'] },
  {
    step: 'undo',
    icon: 'undo',
    title: 'Undo a mistaken record',
    when: ['paid', 'due', 'undecided', 'declined'],
    method: 'direct',
  },
];

/** Gives a function that lists what the caller can do to a payment as committee, likeliest first. */
export function useTreasurerTools() {
  const steps = useSteps();
  const tools = useClub().can.includes('payment.manage') ? TOOLS : [];
  return (payment) =>
    tools
      .filter(
        ({ when, method = payment.method }) =>
          when.includes(standingOf(payment)) && method === payment.method,
      )
      .map(({ step, icon, title }) => ({ icon, title, onPress: () => steps[step](payment) }));
}
