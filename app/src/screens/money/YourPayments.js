import { formatDay, formatInstant, localDay } from '#rules/dates.js';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useClub } from '../../context/ClubContext';
import { MY_PAYMENTS, usePayments } from '../../services/payments';
import { dotted } from '../../utils/words';
import { PaymentRow } from './PaymentRow';
import { ITEM_ICONS } from './words';

const NONE = {
  icon: 'receipt-text-outline',
  title: 'No payments yet',
  message: 'What you pay this club is listed here.',
};

export function OwnPaymentRow({ payment }) {
  const { timeZone, dependants } = useClub();
  const { itemType, itemName, personName, startsAt, datedAt } = payment;
  return (
    <PaymentRow
      payment={payment}
      icon={ITEM_ICONS[itemType]}
      title={itemName}
      subtitle={dotted(dependants.length > 0 && personName, startsAt && formatInstant(startsAt, timeZone))}
      note={formatDay(localDay(datedAt, timeZone))}
    />
  );
}

export function YourPayments() {
  return (
    <Screen scroll={false}>
      <List
        rows
        query={usePayments(MY_PAYMENTS.params)}
        empty={NONE}
        renderItem={(payment) => <OwnPaymentRow payment={payment} />}
      />
    </Screen>
  );
}
