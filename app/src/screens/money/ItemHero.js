import { formatInstant, zoneNote } from '#rules/dates.js';
import { formatPrice } from '#rules/money.js';
import { ITEM_NAMES } from '#rules/payments.js';
import { Hero } from '../../components/Hero';
import { useClub } from '../../context/ClubContext';
import { dotted } from '../../utils/words';

/** What is being paid for, and its price. `whose` names the person, for committee. Other props go to Hero. */
export function ItemHero({ item: { itemType, itemName, amount, startsAt }, whose, subtitle, ...hero }) {
  const { currency, timeZone } = useClub();
  return (
    <Hero
      centre
      eyebrow={dotted(ITEM_NAMES[itemType], whose)}
      title={itemName}
      figure={formatPrice(amount, currency)}
      subtitle={startsAt ? dotted(formatInstant(startsAt, timeZone), zoneNote(startsAt, timeZone)) : subtitle}
      {...hero}
    />
  );
}
