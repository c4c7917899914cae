import { StyleSheet, View } from 'react-native';
import { colours, radius, space, tones } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { good: 'check-circle-outline', waiting: 'alert-outline', bad: 'alert-circle-outline' };

/** A notice that stays in the page. `action` holds a Button's props. */
export function Banner({ tone = 'info', icon, title, message, action, style, children }) {
  const { colour, fill, edge } = tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill, borderColor: edge }, style]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} size={20} colour={colour} />
      <View style={styles.words}>
        {title ? (
          <Text variant="cardTitle" colour={colour}>
            {title}
          </Text>
        ) : null}
        {message ? <Text>{message}</Text> : null}
        {children}
        {action ? <Button small kind="outline" style={styles.action} {...action} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.pill, borderWidth: 1 },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: space.sm, backgroundColor: colours.card },
});
