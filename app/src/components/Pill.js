import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status in a word or two. */
export function Pill({ label, tone = 'info', icon, style }) {
  const { colour, fill } = tones[tone];
  // The outer row stops the pill stretching across a column, and leaves alignment to the parent.
  return (
    <View style={[styles.holder, style]}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {icon ? <Icon name={icon} size={13} colour={colour} /> : null}
        <Text variant="pill" colour={colour} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Pills side by side, under a row's words. */
export const Pills = ({ children }) => <View style={styles.pills}>{children}</View>;

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs },
  holder: { flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 9,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
