import { dayHeading, localDay } from '#rules/dates.js';
import { itemLine, METHOD_NAMES, standingOf } from '#rules/payments.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Initials } from '../../../components/Initials';
import { List } from '../../../components/List';
import { useWide } from '../../../components/useWide';
import { useClub } from '../../../context/ClubContext';
import { usePayments } from '../../../services/payments';
import { space } from '../../../theme';
import { useNow } from '../../../utils/useNow';
import { dotted } from '../../../utils/words';
import { useTreasurerTools } from '../payment/useTreasurerTools';
import { PaymentRow } from '../PaymentRow';
import { RefundAll } from './RefundAll';

const WAITS_ON_COMMITTEE = ['unpaid', 'due', 'undecided'];

const NO_MATCH = {
  icon: 'magnify',
  title: 'No payments match',
  message: 'Try other dates, or fewer filters.',
};
const NONE = {
  all: {
    icon: 'cash-check',
    title: 'No payments yet',
    message: 'Give a session a price, or set up a plan or a pass.',
    next: { label: 'Set up plans and passes', go: (navigation) => navigation.navigate('PlansAndPasses') },
  },
  unpaid: {
    icon: 'check-bold',
    title: 'Nothing is unpaid',
    message: 'Those who have yet to choose a plan are listed apart.',
    next: {
      label: 'See who has no membership',
      go: (navigation) => navigation.setParams({ show: 'nonMembers' }),
    },
  },
  toRefund: {
    icon: 'check-bold',
    title: 'No refunds to settle',
    message: 'A paid booking is listed here if it is cancelled.',
  },
};
const SETTLED = { icon: 'check-bold', message: 'Clear the filters to check the whole club.' };
const NONE_THAT_FIT = {
  unpaid: { ...SETTLED, title: 'Nothing is unpaid here' },
  toRefund: { ...SETTLED, title: 'No refunds to settle here' },
};

function NoPayments({ next, ...words }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      compact
      {...words}
      action={next && { label: next.label, onPress: () => next.go(navigation) }}
    />
  );
}

function LedgerRow({ payment, tool }) {
  const { timeZone } = useClub();
  const { id, personRef, personName, payerName, method, reference } = payment;
  const name = personName ?? payerName;
  const wide = useWide();
  const button = tool && (
    <Button
      small
      needsNetwork
      kind="secondary"
      icon={tool.icon}
      label={tool.title}
      spokenLabel={`${tool.title}: ${name}`}
      onPress={tool.onPress}
    />
  );
  return (
    <>
      <PaymentRow
        payment={payment}
        left={<Initials round id={personRef ?? id} name={name} />}
        title={name}
        action={wide && button}
        subtitle={itemLine(payment, timeZone)}
        note={dotted(method === 'card' ? METHOD_NAMES.card : reference, name !== payerName && payerName)}
      />
      {button && !wide && <View style={styles.tool}>{button}</View>}
    </>
  );
}

/** The club's payments that fit the `filters`, by day. One that waits on committee has a button for its next step. */
export function Ledger({ filters, show, options, header }) {
  const { timeZone } = useClub();
  const today = localDay(useNow(), timeZone);
  const toolsFor = useTreasurerTools();
  const query = usePayments({ ...filters, show }, options);
  const isFiltered = Object.values(filters).some(Boolean);
  const none = (isFiltered ? NONE_THAT_FIT : NONE)[show ?? 'all'] ?? NO_MATCH;
  return (
    <List
      rows
      query={query}
      header={
        <>
          {header}
          {show === 'toRefund' && query.data && !query.isPlaceholderData && (
            <RefundAll payments={query.data} />
          )}
        </>
      }
      sectionOf={({ datedAt }) => dayHeading(localDay(datedAt, timeZone), today)}
      renderItem={(payment) => (
        <LedgerRow
          payment={payment}
          tool={WAITS_ON_COMMITTEE.includes(standingOf(payment)) && toolsFor(payment)[0]}
        />
      )}
      empty={<NoPayments {...none} />}
    />
  );
}

const styles = StyleSheet.create({
  // Under the row's words, where the floating button never covers it.
  tool: { alignItems: 'flex-start', paddingLeft: 66, paddingRight: space.card, paddingBottom: space.md },
});
