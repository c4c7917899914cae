import { StyleSheet, View } from 'react-native';
import { colours, space } from '../theme';
import { useOnline } from '../utils/online';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { usePress } from './usePress';

function PressableBody({ onPress, disabled, needsNetwork, chevron, style, children, ...rest }) {
  const online = useOnline();
  const [press, busy] = usePress(onPress);
  const off = Boolean(disabled || (needsNetwork && !online));
  return (
    <Tappable disabled={off} onPress={() => press()} style={[style, off && styles.off]} {...rest}>
      {children}
      {busy && <Spinner size={18} />}
      {!busy && chevron && <Icon name="chevron-right" colour="outline" />}
    </Tappable>
  );
}

/**
 * One line of a list. `left` and `right` are pressed with the row, so they hold no controls:
 * a button goes in `action`. `children` go under the subtitle. `bare` suits a padded card.
 */
export function Row({
  title,
  subtitle,
  icon,
  tone,
  left,
  right,
  action,
  selected,
  chevron = selected === undefined && !action,
  lines,
  bare,
  onPress,
  style,
  children,
  ...rest
}) {
  const bodyStyle = [styles.body, bare && styles.bare];
  const body = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : left}
      <View style={styles.words}>
        <Text variant="cardTitle" colour={tone === 'bad' ? 'bad' : 'navy'} numberOfLines={lines}>
          {title}
        </Text>
        {subtitle ? (
          <Text colour="quiet" numberOfLines={lines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {right ? <View style={styles.right}>{right}</View> : null}
      {selected && <Icon name="check-circle" />}
    </>
  );

  return (
    <View style={[styles.row, selected && styles.selected, style]}>
      {onPress ? (
        <PressableBody
          onPress={onPress}
          chevron={chevron}
          aria-current={selected}
          style={bodyStyle}
          {...rest}
        >
          {body}
        </PressableBody>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {action ? <View style={[styles.action, !bare && styles.inset]}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colours.tint },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.card,
    paddingVertical: 10,
    // Cards clip their rows, and would clip a focus ring drawn outside one.
    outlineOffset: -2,
  },
  bare: { minHeight: space.touch, paddingHorizontal: 0, paddingVertical: space.xs },
  words: { flex: 1, gap: 2 },
  right: { alignItems: 'flex-end', gap: space.xs, maxWidth: '40%' },
  action: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '50%' },
  inset: { paddingRight: space.sm },
  off: { opacity: 0.45 },
});
