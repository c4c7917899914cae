import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colours, radius, space } from '../../theme';
import { dotted } from '../../utils/words';

const BARS = { present: colours.good, late: colours.gold, absent: colours.bad };

/** A bar and its words, for `{ present, late, absent, unmarked }`. Someone who was late came. */
export function Tally({ of: tally }) {
  const { present, late, absent, unmarked = 0 } = tally;
  const marks = Object.keys(BARS).filter((mark) => tally[mark] > 0);
  if (marks.length === 0) {
    return (
      <Text variant="meta" colour={unmarked > 0 ? 'waiting' : 'quiet'}>
        {unmarked > 0 ? `No register taken · ${unmarked} booked` : 'Nobody booked or marked'}
      </Text>
    );
  }
  return (
    <>
      <View style={styles.gauge}>
        <View style={styles.bar}>
          {marks.map((mark) => (
            <View key={mark} style={{ flex: tally[mark], backgroundColor: BARS[mark] }} />
          ))}
        </View>
        <Text variant="label" colour="navy" style={styles.share}>
          {`${Math.round((100 * (present + late)) / (present + late + absent))}% came`}
        </Text>
      </View>
      <Text variant="meta">
        {dotted(...marks.map((mark) => `${tally[mark]} ${mark}`), unmarked > 0 && `${unmarked} not marked`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: {
    flex: 1,
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colours.card,
  },
  share: { flexShrink: 1, minWidth: 80, textAlign: 'right' },
});
