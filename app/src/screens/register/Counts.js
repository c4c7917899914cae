import { MARKS } from '#rules/schemas/register.js';
import { StyleSheet, View } from 'react-native';
import { MARK_LOOKS } from '../../components/markLooks';
import { Text } from '../../components/Text';
import { radius, space, tones } from '../../theme';

const TO_MARK = { label: 'To mark', tone: 'info' };

/** The running counts, which stay above the register as it scrolls. */
export function Counts({ rows }) {
  return (
    <View style={styles.counts}>
      {[...MARKS, null].map((mark) => {
        const { label, tone } = MARK_LOOKS[mark] ?? TO_MARK;
        const { colour, fill } = tones[tone];
        const count = rows.filter((row) => row.mark === mark).length;
        return (
          <View
            key={label}
            accessible
            role="img"
            aria-label={`${count} ${label.toLowerCase()}`}
            style={[styles.count, { backgroundColor: fill }]}
          >
            <Text variant="title" colour={colour} maxFontSizeMultiplier={1.4}>
              {count}
            </Text>
            <Text variant="pill" colour="strong" maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  count: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '20%',
    padding: space.xs,
    borderRadius: radius.input,
  },
});
