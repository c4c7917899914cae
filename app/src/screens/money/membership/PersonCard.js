import { latestOf } from '#rules/memberships.js';
import { Card } from '../../../components/Card';
import { Initials } from '../../../components/Initials';
import { Row } from '../../../components/Row';
import { MemberCard } from './MemberCard';
import { PassRow } from './PassRow';

/** Every pass that can be used, or else the one bought last, to say what became of it. */
function worthShowing(passes) {
  const active = passes.filter(({ status }) => status === 'active');
  return active.length > 0 ? active : passes.filter(({ status }) => status !== 'cancelled').slice(0, 1);
}

/** One person's membership and passes. `offers` holds what is on sale by itemType, which `onBuy` takes. */
export function PersonCard({ person, memberships, passes, unpaid, offers, today, onBuy }) {
  const latest = latestOf(memberships);
  const hasPlans = offers.membership.length > 0;
  return (
    <Card rows>
      {latest || hasPlans ? (
        <MemberCard
          person={person}
          latest={latest}
          isAwaited={unpaid.some(({ itemType }) => itemType === 'membership')}
          today={today}
          onBuy={hasPlans && (() => onBuy('membership', latest?.planId))}
        />
      ) : (
        <Row left={<Initials round id={person.id} name={person.name} />} title={person.name} />
      )}
      {worthShowing(passes).map((pass) => (
        <PassRow key={pass.id} pass={pass} />
      ))}
      {offers.pass.length > 0 && (
        <Row
          needsNetwork
          icon="plus"
          tone="gold"
          title="Buy a pass"
          label={`Buy a pass for ${person.name}`}
          onPress={() => onBuy('pass')}
        />
      )}
    </Card>
  );
}
