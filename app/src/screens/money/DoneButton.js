import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { usePushOffer } from '../../components/usePushOffer';
import { purchaseOf, useUnpaid } from '../../services/payments';

/** Leaves a finished purchase, by way of any other of the family whose place on the same session is held. */
export function DoneButton({ item }) {
  const navigation = useNavigation();
  const offerPushes = usePushOffer();
  const next = useUnpaid().data?.find(
    ({ heldUntil, itemId, personRef }) => heldUntil && itemId === item.itemId && personRef !== item.personRef,
  );

  function leave() {
    navigation.goBack();
    if (item.itemType === 'session') offerPushes();
  }

  if (!next) return <Button label="Done" onPress={leave} />;
  return (
    <Button
      label={`Next: pay for ${next.personName}`}
      onPress={() => navigation.replace('Checkout', purchaseOf(next))}
    />
  );
}
