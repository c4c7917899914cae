import { formatDay, localDay } from '#rules/dates.js';
import { endsSoon, latestOf } from '#rules/memberships.js';
import { Notices } from '../../components/Notices';
import { useClub } from '../../context/ClubContext';
import { useMemberships } from '../../services/memberships';
import { heldBy, useFamily } from './membership/useFamily';
import { useOutstanding } from './useOutstanding';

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

/** For Home: memberships that are about to end and, for committee, refunds that wait on them. */
export function MoneyNotices({ now }) {
  return <Notices notices={[...useEndingSoon(now), ...useOutstanding('toRefund')]} />;
}

/** For a cancelled session: the refunds that committee has yet to make. */
export function SessionRefunds({ session }) {
  return <Notices notices={useOutstanding('toRefund', { itemType: 'session', itemId: session.id })} />;
}
