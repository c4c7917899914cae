import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { MY_PAYMENTS, usePayments } from '../../services/payments';
import { OwnPaymentRow } from './OwnPaymentRow';

const NONE = {
  icon: 'receipt-text-outline',
  title: 'No payments yet',
  message: 'What you pay this club is listed here.',
};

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
