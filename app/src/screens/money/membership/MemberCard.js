import { formatDay } from '#rules/dates.js';
import { endsSoon } from '#rules/memberships.js';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Rings } from '../../../components/Hero';
import { Initials } from '../../../components/Initials';
import { layout } from '../../../components/layout';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { colours, space } from '../../../theme';

function statusOf(latest, isAwaited, today) {
  if (latest?.status === 'active') {
    return endsSoon(latest, today)
      ? { label: 'Active, ends soon', tone: 'waiting' }
      : { label: 'Active', tone: 'good', icon: 'check' };
  }
  if (isAwaited) return { label: 'Awaiting payment', tone: 'waiting' };
  return latest ? { label: 'Expired', tone: 'bad' } : { label: 'No membership', tone: 'quiet' };
}

/** A person and their `latest` membership, in navy and gold while it is active. */
export function MemberCard({ person, latest, isAwaited, today, onBuy }) {
  const active = latest?.status === 'active';
  const label = latest ? 'Renew' : 'Join a plan';
  return (
    <View style={[styles.card, active && styles.active]}>
      {active && <Rings />}
      <View style={styles.holder}>
        <Initials round gold={active} id={person.id} name={person.name} size={44} />
        <View style={layout.fill}>
          <Text variant="headline" colour={active ? 'onNavy' : 'navy'}>
            {person.name}
          </Text>
          {latest && (
            <Text variant="label" colour={active ? 'gold' : 'quiet'}>
              {latest.name}
            </Text>
          )}
        </View>
      </View>
      <View style={layout.wrap}>
        <View style={styles.status}>
          <Pill {...statusOf(latest, isAwaited, today)} />
          {latest && (
            <Text
              colour={active ? 'quietOnNavy' : 'quiet'}
            >{`${active ? 'Until' : 'Ended'} ${formatDay(latest.endsOn)}`}</Text>
          )}
        </View>
        {onBuy && (
          <Button
            small
            needsNetwork
            kind={active ? 'gold' : 'secondary'}
            label={label}
            spokenLabel={`${label} for ${person.name}`}
            onPress={onBuy}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.card, overflow: 'hidden' },
  active: { backgroundColor: colours.navy },
  holder: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  status: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
