import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Pill, Pills } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useClub } from '../../context/ClubContext';
import { purchaseOf, useUnpaid } from '../../services/payments';
import { timeOf } from '../../utils/words';
import { Amount } from './Amount';
import { ITEM_ICONS, whoAndWhen } from './words';

const NEXT_STEPS = { direct: 'Pay the club directly', card: 'Card payment pending' };

function UnpaidRow({ item }) {
  const navigation = useNavigation();
  const club = useClub();
  const { itemType, itemName, amount, heldUntil, method, paymentId } = item;
  const open = () =>
    paymentId
      ? navigation.navigate('Payment', { paymentId })
      : navigation.navigate('Checkout', purchaseOf(item));
  return (
    <Row
      lines={2}
      chevron={false}
      icon={ITEM_ICONS[itemType]}
      tone="waiting"
      title={itemName}
      subtitle={whoAndWhen(item, club)}
      right={<Amount value={amount} />}
      onPress={open}
    >
      <Pills>
        <Pill
          tone="waiting"
          label={heldUntil ? `Pay by ${timeOf(heldUntil, club.timeZone)}` : NEXT_STEPS[method]}
        />
      </Pills>
    </Row>
  );
}

export function UnpaidItems() {
  const { data: items = [] } = useUnpaid();
  if (items.length === 0) return null;
  return (
    <Section title="Unpaid">
      <Card rows>
        {items.map((item) => (
          <UnpaidRow key={item.paymentId ?? item.itemId + item.personRef} item={item} />
        ))}
      </Card>
    </Section>
  );
}
