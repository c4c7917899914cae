import { StyleSheet, View } from 'react-native';
import { colours, radius, shadows, space, tones } from '../theme';
import { Text } from './Text';

/** A figure over its `label`. `tone` colours the figure. `onNavy` suits a Hero. */
export function Stat({ value, label, tone = 'info', onNavy, style }) {
  return (
    <View accessible style={[styles.stat, onNavy ? styles.onNavy : styles.onPage, style]}>
      <Text variant="title" colour={onNavy ? 'gold' : tones[tone].colour}>
        {value}
      </Text>
      <Text variant="meta" colour={onNavy ? 'quietOnNavy' : 'quiet'}>
        {label}
      </Text>
    </View>
  );
}

/** Stats side by side. They wrap when they do not fit. */
export function Stats({ style, children }) {
  return <View style={[styles.stats, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  stats: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stat: {
    flexGrow: 1,
    minWidth: 80,
    maxWidth: '100%',
    paddingHorizontal: space.card,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  onPage: { backgroundColor: colours.card, ...shadows.card },
  onNavy: { backgroundColor: colours.night },
});
