import { standingOf } from '#rules/payments.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { purchaseOf, useStartPayment } from '../../../services/payments';
import { openCheckout } from '../../../utils/openCheckout';
import { DoneButton } from '../DoneButton';

/** The payer's next step, for the foot of the screen. */
export function PayerAction({ payment }) {
  const navigation = useNavigation();
  const startPayment = useStartPayment();

  async function retry() {
    // A plan or pass may have a new price by now, or have been bought since, so Checkout shows it afresh.
    if (!payment.bookingId) return navigation.replace('Checkout', purchaseOf(payment));
    const { id = payment.id } = await startPayment({
      ...purchaseOf(payment),
      method: 'card',
      insteadOfDirect: true,
    });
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
