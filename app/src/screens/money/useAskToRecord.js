import { formatMoney } from '#rules/money.js';
import { useConfirm } from '../../components/useConfirm';
import { useSnackbar } from '../../components/useSnackbar';
import { useClub } from '../../context/ClubContext';
import { purchaseOf, useRecordPurchase } from '../../services/payments';

/** Gives a function that asks whether the club has been paid directly for an item, and then records it. */
export function useAskToRecord() {
  const { currency } = useClub();
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const { mutateAsync } = useRecordPurchase();

  return async (item, onRecorded) => {
    const question = {
      title: `Has the club had ${formatMoney(item.amount, currency)}?`,
      message: `This marks ${item.itemName} as paid for ${item.personName}, and e-mails a receipt.`,
      confirmLabel: 'Record as paid',
    };
    if (!(await confirm(question))) return;
    const { amount } = await mutateAsync(purchaseOf(item));
    onRecorded?.();
    snackbar(`Recorded ${formatMoney(amount, currency)} for ${item.personName}`, { tone: 'good' });
  };
}
