import { formatInstant, formatTime } from '#rules/dates.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Pill, Pills } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useClub } from '../../context/ClubContext';
import { purchaseOf, useUnpaid } from '../../services/payments';
import { dotted } from '../../utils/words';
import { Amount } from './Amount';
import { ITEM_ICONS } from './words';

const NEXT_STEPS = { direct: 'Pay the club directly', card: 'Card payment pending' };

function UnpaidRow({ item }) {
  const navigation = useNavigation();
  const { timeZone, dependants } = useClub();
  const { itemType, itemName, personName, startsAt, amount, heldUntil, method, paymentId } = item;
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
      subtitle={dotted(dependants.length > 0 && personName, startsAt && formatInstant(startsAt, timeZone))}
      right={<Amount value={amount} />}
      onPress={open}
    >
      <Pills>
        <Pill
          tone="waiting"
          label={heldUntil ? `Pay by ${formatTime(heldUntil, timeZone)}` : NEXT_STEPS[method]}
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
