import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Why there is nothing here, and what to do next. `action` holds a Button's props. */
export function EmptyState({ icon = 'hat-fedora', title, message, action, compact, style, children }) {
  return (
    <View style={[styles.state, compact && styles.compact, style]}>
      <View style={styles.ring}>
        <View style={[styles.disc, compact && styles.smallDisc]}>
          <Icon name={icon} size={compact ? 22 : 34} colour="gold" />
        </View>
      </View>
      <Text heading variant={compact ? 'cardTitle' : 'headline'} centre>
        {title}
      </Text>
      {message ? (
        <Text colour="quiet" centre>
          {message}
        </Text>
      ) : null}
      {action || children ? (
        <View style={styles.actions}>
          {action ? <Button small={compact} kind={compact ? 'secondary' : 'primary'} {...action} /> : null}
          {children}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 380,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  compact: { flexGrow: 0, gap: space.xs, paddingVertical: space.lg },
  ring: {
    marginBottom: space.sm,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.gold,
  },
  disc: { padding: 20, borderRadius: radius.round, backgroundColor: colours.navy },
  smallDisc: { padding: 11 },
  actions: { gap: space.sm, minWidth: 200, maxWidth: '100%', marginTop: space.md },
});
