import { standingOf } from '#rules/payments.js';
import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../../components/useConfirm';
import { useSnackbar } from '../../../components/useSnackbar';
import { purchaseOf, useCheckout, usePayWithPass, useStartPayment } from '../../../services/payments';
import { waysToPay } from '../checkout/ways';

/** The card and passes that can pay for a booking which is owed directly, as Rows' props. */
export function useWaysToSettle(payment, club) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const startPayment = useStartPayment();
  const payWithPass = usePayWithPass();
  const purchase = purchaseOf(payment);
  const enabled = Boolean(payment.bookingId) && standingOf(payment) === 'unpaid';
  const passes = useCheckout(purchase, { enabled }).data?.passes ?? [];

  async function settle({ label, button, method, passId }) {
    const message = "The place stays booked. Don't do this if you have already sent the money.";
    if (!(await confirm({ title: `${label} instead?`, message, confirmLabel: button }))) return;
    if (passId) {
      await payWithPass.mutateAsync({ ...purchase, passId });
      navigation.goBack();
      snackbar('One use of the pass has paid for it', { tone: 'good' });
    } else {
      const { id = payment.id } = await startPayment({ ...purchase, method, insteadOfDirect: true });
      navigation.setParams({ paymentId: id });
    }
  }

  if (!enabled) return [];
  return waysToPay({ amount: payment.amount, passes }, club)
    .filter(({ method }) => method !== 'direct')
    .map((way) => ({
      id: way.id,
      icon: way.icon,
      title: `${way.label} instead`,
      subtitle: way.says,
      onPress: () => settle(way),
    }));
}
