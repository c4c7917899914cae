import { formatInstant, zoneNote } from '#rules/dates.js';
import { formatPrice } from '#rules/money.js';
import { ITEM_NAMES } from '#rules/payments.js';
import { Hero } from '../../components/Hero';
import { useClub } from '../../context/ClubContext';
import { dotted } from '../../utils/words';

/** What is being paid for, and its price. Other props go to Hero. */
export function ItemHero({ item: { itemType, itemName, amount, startsAt }, subtitle, ...hero }) {
  const { currency, timeZone } = useClub();
  return (
    <Hero
      centre
      eyebrow={ITEM_NAMES[itemType]}
      title={itemName}
      figure={formatPrice(amount, currency)}
      subtitle={startsAt ? dotted(formatInstant(startsAt, timeZone), zoneNote(startsAt, timeZone)) : subtitle}
      {...hero}
    />
  );
}
