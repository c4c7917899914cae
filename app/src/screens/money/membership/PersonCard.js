import { formatDay } from '#rules/dates.js';
import { endsSoon, latestOf } from '#rules/memberships.js';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Initials } from '../../../components/Initials';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { colours } from '../../../theme';
import { ITEM_ICONS } from '../words';
import { PassRow } from './PassRow';

function statusOf(latest, isAwaited, today) {
  if (latest?.status === 'active') {
    return endsSoon(latest, today)
      ? { label: 'Active, ends soon', tone: 'waiting' }
      : { label: 'Active', tone: 'good', icon: 'check' };
  }
  if (isAwaited) return { label: 'Awaiting payment', tone: 'waiting' };
  return latest && { label: 'Expired', tone: 'bad' };
}

function MembershipRow({ person, latest, today, onBuy }) {
  const label = latest ? 'Renew' : 'Join a plan';
  const isPressing = latest && (latest.status === 'expired' || endsSoon(latest, today));
  const ends = latest?.status === 'expired' ? 'Ended' : 'Until';
  return (
    <Row
      icon={ITEM_ICONS.membership}
      tone={latest?.status === 'active' ? 'info' : 'quiet'}
      title={latest?.name ?? 'No membership'}
      subtitle={latest && `${ends} ${formatDay(latest.endsOn)}`}
      action={
        onBuy && (
          <Button
            small
            needsNetwork
            kind={isPressing ? 'primary' : 'secondary'}
            label={label}
            spokenLabel={`${label} for ${person.name}`}
            onPress={onBuy}
          />
        )
      }
    />
  );
}

/** Every pass that can be used, or else the one bought last, to say what became of it. */
function worthShowing(passes) {
  const active = passes.filter(({ status }) => status === 'active');
  return active.length > 0 ? active : passes.filter(({ status }) => status !== 'cancelled').slice(0, 1);
}

/** One person's membership and passes. `offers` holds what is on sale by itemType, which `onBuy` takes. */
export function PersonCard({ person, memberships, passes, unpaid, offers, today, onBuy }) {
  const latest = latestOf(memberships);
  const status = statusOf(
    latest,
    unpaid.some(({ itemType }) => itemType === 'membership'),
    today,
  );
  const hasPlans = offers.membership.length > 0;
  return (
    <Card rows>
      <Row
        style={styles.band}
        left={<Initials round id={person.id} name={person.name} />}
        title={person.name}
        subtitle={person.isYou && 'You'}
        right={status && <Pill {...status} />}
      />
      {(latest || hasPlans) && (
        <MembershipRow
          person={person}
          latest={latest}
          today={today}
          onBuy={hasPlans && (() => onBuy('membership', latest?.planId))}
        />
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

const styles = StyleSheet.create({
  band: { backgroundColor: colours.tint },
});
