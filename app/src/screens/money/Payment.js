import { formatDay, localDay } from '#rules/dates.js';
import { formatMoney } from '#rules/money.js';
import { METHOD_NAMES, standingOf } from '#rules/payments.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAccount } from '../../context/AccountContext';
import { useClubDetails } from '../../services/clubs';
import { usePayment, useUnpaidItem } from '../../services/payments';
import { timeOf } from '../../utils/words';
import { ItemHero } from './ItemHero';
import { Particulars } from './Particulars';
import { HowToPay } from './payment/HowToPay';
import { Outcome } from './payment/Outcome';
import { PayerAction } from './payment/PayerAction';
import { useTreasurerTools } from './payment/useTreasurerTools';
import { useWaysOut } from './payment/useWaysOut';
import { useWaysToSettle } from './payment/useWaysToSettle';
import { RefundPolicy } from './RefundPolicy';
import { ITEM_ICONS } from './words';

function linesOf(payment, { name, can, currency, timeZone }) {
  const when = (instant) => `${formatDay(localDay(instant, timeZone))}, ${timeOf(instant, timeZone)}`;
  const showsFee = can.includes('payment.manage') && payment.paidAt && payment.fee > 0;
  return {
    For: payment.personName,
    Payer: payment.payerName,
    Club: name,
    Method: METHOD_NAMES[payment.method],
    [payment.paidAt ? 'Paid on' : 'Started on']: when(payment.datedAt),
    'Cancelled on': payment.refund && payment.droppedAt && when(payment.droppedAt),
    'Refunded on': payment.refundedAt && when(payment.refundedAt),
    Reference: payment.reference,
    "Club's fee": showsFee && formatMoney(payment.fee, currency),
  };
}

function HeldUntil({ item, timeZone }) {
  const { heldUntil } = useUnpaidItem(item);
  return heldUntil ? (
    <Pill tone="gold" icon="timer-outline" label={`Place held until ${timeOf(heldUntil, timeZone)}`} />
  ) : null;
}

function Options({ options }) {
  if (options.length === 0) return null;
  return (
    <Card rows>
      {options.map(({ id, ...option }) => (
        <Row needsNetwork key={id ?? option.title} chevron={false} {...option} />
      ))}
    </Card>
  );
}

function PayerOptions({ payment, club }) {
  return <Options options={[...useWaysToSettle(payment, club), ...useWaysOut(payment)]} />;
}

function PaymentPage({ payment, club, onRefresh }) {
  const isOwn = useAccount().user.id === payment.userId;
  const toolsFor = useTreasurerTools();
  const tools = toolsFor(payment);
  const standing = standingOf(payment);
  const navigation = useNavigation();
  const openSession = () =>
    navigation.navigate('SessionDetail', { sessionId: payment.itemId }, { pop: true });

  return (
    <Screen
      hero={
        <ItemHero item={payment} whose={!isOwn && (payment.personName ?? payment.payerName)}>
          {isOwn && !payment.paidAt && <HeldUntil item={payment} timeZone={club.timeZone} />}
        </ItemHero>
      }
      footer={isOwn && <PayerAction payment={payment} />}
      onRefresh={onRefresh}
    >
      <Outcome payment={payment} />
      {isOwn && standing === 'unpaid' && <HowToPay club={club} reference={payment.reference} />}
      {isOwn && <PayerOptions payment={payment} club={club} />}
      {standing === 'undecided' && <RefundPolicy club={club} />}
      {tools.length > 0 && (
        <Section title="For the committee">
          <Options options={tools} />
        </Section>
      )}
      <Section title="Details">
        <Particulars lines={linesOf(payment, club)} />
        {payment.bookingId && (
          <Card rows>
            <Row icon={ITEM_ICONS.session} title="See the session" onPress={openSession} />
          </Card>
        )}
      </Section>
    </Screen>
  );
}

/** Checkout's result, a receipt, and where committee records or refunds. */
export function Payment({ route }) {
  const query = usePayment(route.params.paymentId);
  return (
    <Loaded query={[query, useClubDetails()]}>
      {(payment, club) => <PaymentPage payment={payment} club={club} onRefresh={query.refetch} />}
    </Loaded>
  );
}
