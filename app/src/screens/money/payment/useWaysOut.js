import { standingOf } from '#rules/payments.js';
import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../../components/useConfirm';
import { purchaseOf, usePaymentStep } from '../../../services/payments';

/** The payer's ways out of a payment that has not been made, as Rows' props. */
export function useWaysOut(payment) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const cancel = usePaymentStep('cancel');
  const standing = standingOf(payment);
  const isSession = payment.itemType === 'session';
  const canGiveUp = ['pending', 'waitlisted'].includes(standing) || (standing === 'unpaid' && !isSession);

  async function giveUp() {
    const question = {
      title: 'Cancel this payment?',
      message: "Keep it if you've already paid. Money that arrives after you cancel may have to be refunded.",
      confirmLabel: 'Cancel payment',
      cancelLabel: 'Keep it',
      danger: true,
    };
    return (await confirm(question)) && cancel(payment);
  }

  async function chooseAgain() {
    if (!canGiveUp || (await giveUp())) navigation.replace('Checkout', purchaseOf(payment));
  }

  return [
    (canGiveUp || standing === 'failed') &&
      payment.personRef && { icon: 'swap-horizontal', title: 'Pay another way', onPress: chooseAgain },
    canGiveUp &&
      !isSession && { icon: 'close', tone: 'bad', title: "Don't buy this after all", onPress: giveUp },
  ].filter(Boolean);
}
