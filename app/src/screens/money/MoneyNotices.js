import { formatDay, localDay } from '#rules/dates.js';
import { endsSoon, latestOf } from '#rules/memberships.js';
import { formatMoney } from '#rules/money.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useClub } from '../../context/ClubContext';
import { useMemberships } from '../../services/memberships';
import { useTotals } from '../../services/payments';
import { counted } from '../../utils/words';
import { heldBy, useFamily } from './membership/useFamily';

function useEndingSoon(now) {
  const today = localDay(now, useClub().timeZone);
  const { data: memberships = [] } = useMemberships();
  return useFamily().flatMap((person) => {
    const latest = latestOf(heldBy(person, memberships));
    if (!latest || !endsSoon(latest, today)) return [];
    const whose = person.isYou ? 'Your' : `${person.name}'s`;
    return {
      id: person.id,
      icon: 'calendar-clock-outline',
      title: `${whose} membership ends ${latest.endsOn === today ? 'today' : `on ${formatDay(latest.endsOn)}`}`,
      subtitle: 'Renew now, and lose no days',
      opens: ['Membership'],
    };
  });
}

function useRefundsWaiting() {
  const { can, currency } = useClub();
  const enabled = can.includes('payment.manage');
  const { data } = useTotals({ show: 'toRefund' }, { enabled });
  if (!enabled || !data?.toRefund) return [];
  return [
    {
      id: 'refunds',
      icon: 'cash-refund',
      title: `${counted(data.counts.toRefund, 'refund')} to settle`,
      subtitle: `${formatMoney(data.toRefund, currency)} in all`,
      opens: ['WhoHasPaid', { show: 'toRefund' }],
    },
  ];
}

/** For Home: memberships that are about to end and, for committee, refunds that wait on them. */
export function MoneyNotices({ now }) {
  const navigation = useNavigation();
  const notices = [...useEndingSoon(now), ...useRefundsWaiting()];
  if (notices.length === 0) return null;
  return (
    <Card rows>
      {notices.map(({ id, opens, ...row }) => (
        <Row key={id} tone="waiting" onPress={() => navigation.navigate(...opens)} {...row} />
      ))}
    </Card>
  );
}
