import { itemLine } from '#rules/payments.js';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useClub } from '../../../context/ClubContext';
import { useOffers } from '../../../services/memberships';
import { usePayments } from '../../../services/payments';
import { Amount } from '../Amount';
import { useAskToRecord } from '../useAskToRecord';
import { ITEM_ICONS, termsOf } from '../words';

const NOTHING = {
  icon: 'cash-check',
  title: 'Nothing to pay for',
  message: 'They owe nothing, and no plan or pass is on sale.',
};

/** What the person owes, and then whatever else is on sale. */
function itemsFor({ personRef, name: personName }, unpaid, offers) {
  const owed = unpaid.filter((payment) => payment.personRef === personRef);
  const onSale = Object.entries(offers).flatMap(([itemType, list]) =>
    list
      .filter(({ id, price }) => price > 0 && !owed.some(({ itemId }) => itemId === id))
      .map((offer) => ({
        itemType,
        itemId: offer.id,
        itemName: offer.name,
        amount: offer.price,
        personRef,
        personName,
        says: termsOf(offer),
      })),
  );
  return [...owed.map((payment) => ({ ...payment, says: 'Unpaid', tone: 'waiting' })), ...onSale];
}

function Choices({ items, onDone }) {
  const { timeZone } = useClub();
  const askToRecord = useAskToRecord();
  if (items.length === 0) return <EmptyState compact {...NOTHING} />;
  return items.map((item) => (
    <Row
      needsNetwork
      key={item.itemId}
      icon={ITEM_ICONS[item.itemType]}
      tone={item.tone}
      title={itemLine(item, timeZone)}
      subtitle={item.says}
      right={<Amount value={item.amount} />}
      onPress={() => askToRecord(item, onDone)}
    />
  ));
}

/** Records cash or a transfer for a `person`. Mount it to open it. */
export function RecordSheet({ person, onClose }) {
  const owed = usePayments({ personRef: person.personRef, show: 'unpaid' }, { store: 'never', gcTime: 0 });
  return (
    <Sheet rows visible title="What was it for?" subtitle={person.name} onClose={onClose}>
      <Loaded compact query={[owed, useOffers('membership'), useOffers('pass')]}>
        {(unpaid, membership, pass) => (
          <Choices items={itemsFor(person, unpaid, { membership, pass })} onDone={onClose} />
        )}
      </Loaded>
    </Sheet>
  );
}
