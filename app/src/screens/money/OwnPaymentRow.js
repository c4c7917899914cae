import { formatDay, localDay } from '#rules/dates.js';
import { useClub } from '../../context/ClubContext';
import { PaymentRow } from './PaymentRow';
import { ITEM_ICONS, whoAndWhen } from './words';

export function OwnPaymentRow({ payment }) {
  const club = useClub();
  return (
    <PaymentRow
      payment={payment}
      icon={ITEM_ICONS[payment.itemType]}
      title={payment.itemName}
      subtitle={whoAndWhen(payment, club)}
      note={formatDay(localDay(payment.datedAt, club.timeZone))}
    />
  );
}
