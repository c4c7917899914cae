import { Row } from '../../../components/Row';
import { Amount } from '../Amount';
import { ITEM_ICONS, termsOf } from '../words';

/** A plan or a pass type, with its terms and price. Other props go to Row. */
export function OfferRow({ itemType, offer, ...row }) {
  return (
    <Row
      icon={ITEM_ICONS[itemType]}
      tone={itemType === 'pass' ? 'gold' : 'info'}
      title={offer.name}
      subtitle={termsOf(offer)}
      right={<Amount value={offer.price} />}
      {...row}
    />
  );
}
