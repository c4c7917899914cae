import { standingOf } from '#rules/payments.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/useConfirm';
import { purchaseOf, usePaymentStep, useStartPayment } from '../../../services/payments';
import { openCheckout } from '../../../utils/openCheckout';
import { DoneButton } from '../DoneButton';

/** The payer's next step, for the foot of the screen. */
export function PayerAction({ payment }) {
  const navigation = useNavigation();
  const startPayment = useStartPayment();

  async function retry() {
    // A plan or pass may have a new price by now, or have been bought since, so Checkout shows it afresh.
    if (!payment.bookingId) return navigation.replace('Checkout', purchaseOf(payment));
    const { id = payment.id } = await startPayment({ ...purchaseOf(payment), method: 'card' });
    navigation.setParams({ paymentId: id });
  }

  if (standingOf(payment) === 'failed' && payment.personRef) {
    return <Button needsNetwork icon="refresh" label="Retry" onPress={retry} />;
  }
  if (!payment.checkoutUrl) return <DoneButton item={payment} />;
  return (
    <Button
      needsNetwork
      icon="open-in-new"
      label="Finish paying"
      onPress={() => openCheckout(payment.checkoutUrl)}
    />
  );
}

/** The payer's ways out of a payment that has not been made, as Rows' props. */
export function usePayerOptions(payment) {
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
