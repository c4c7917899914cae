import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { purchaseOf, useUnpaid } from '../../services/payments';

/** Leaves a finished purchase, by way of any other of the family whose place on the same session is held. */
export function DoneButton({ item }) {
  const navigation = useNavigation();
  const next = useUnpaid().data?.find(
    ({ heldUntil, itemId, personRef }) => heldUntil && itemId === item.itemId && personRef !== item.personRef,
  );
  if (!next) return <Button label="Done" onPress={navigation.goBack} />;
  return (
    <Button label={`Next: pay for ${next.personName}`} onPress={() => navigation.replace('Checkout', purchaseOf(next))} />
  );
}
