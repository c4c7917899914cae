import { formatDay } from '#rules/dates.js';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colours, radius, space } from '../../../theme';
import { counted } from '../../../utils/words';
import { ITEM_ICONS } from '../words';

const MOST_NOTCHES = 20;

function Notches({ uses, usesLeft }) {
  const length = Math.min(uses, MOST_NOTCHES);
  const filled = Math.ceil((usesLeft * length) / uses);
  return (
    <View style={styles.notches}>
      {Array.from({ length }, (_, index) => (
        <View key={index} style={[styles.notch, index < filled && styles.filled]} />
      ))}
    </View>
  );
}

export function PassRow({ pass }) {
  const { name, status, usesLeft, expiresOn } = pass;
  const active = status === 'active';
  const ended = status === 'expired' ? `Expired on ${formatDay(expiresOn)}` : 'No uses left';
  return (
    <Row
      icon={ITEM_ICONS.pass}
      tone={active ? 'gold' : 'quiet'}
      title={name}
      subtitle={active ? `${counted(usesLeft, 'use')} left` : ended}
    >
      {active && <Notches {...pass} />}
      {active && expiresOn ? <Text variant="meta">Valid until {formatDay(expiresOn)}</Text> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  notches: { flexDirection: 'row', gap: 3, maxWidth: 260, marginVertical: space.xs },
  notch: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colours.chip },
  filled: { backgroundColor: colours.gold },
});
