import { StyleSheet, View } from 'react-native';
import { colours, radius } from '../theme';
import { Text } from './Text';

/** A count, or a `dot`. It draws nothing at zero. `label` is what a screen reader says. */
export function Badge({ count, dot, gold, label = dot ? 'Unread' : `${count} unread`, style }) {
  if (!dot && !count) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.badge, dot ? styles.dot : styles.count, gold && styles.gold, style]}
    >
      {!dot && (
        <Text variant="pill" colour={gold ? 'navy' : 'onNavy'} maxFontSizeMultiplier={1.4}>
          {count > 99 ? '99+' : count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.bad,
  },
  gold: { backgroundColor: colours.gold },
  count: { minWidth: 20, minHeight: 20, paddingHorizontal: 6 },
  dot: { width: 10, height: 10 },
});
