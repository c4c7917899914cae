import { formatMoney } from '#rules/money.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { useClub } from '../../context/ClubContext';
import { purchaseFor, useUnpaidItem } from '../../services/payments';

/** A button to whatever is left to do about paying for one of the family's bookings, if anything is. */
export function PayForBooking({ booking }) {
  const navigation = useNavigation();
  const { name, status, price } = booking;
  const amount = formatMoney(price, useClub().currency);
  const { paymentId } = useUnpaidItem(purchaseFor(booking));
  const checkOut = () => navigation.navigate('Checkout', purchaseFor(booking));

  const button = {
    pending_payment: { label: `Pay ${amount}`, needsNetwork: true, onPress: checkOut },
    waitlisted: price > 0 && {
      label: 'How to pay',
      kind: 'secondary',
      needsNetwork: true,
      onPress: checkOut,
    },
    confirmed: paymentId && {
      label: `${amount} unpaid`,
      kind: 'secondary',
      onPress: () => navigation.navigate('Payment', { paymentId }),
    },
  }[status];
  return button ? <Button small spokenLabel={`${button.label} for ${name}`} {...button} /> : null;
}
