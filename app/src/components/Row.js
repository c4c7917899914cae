import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
 * One line of a list: an `icon` in a `tone`, or `left`; `title`, `subtitle` and `children`; then `right`.
 * - Those are pressed with the row, so they hold no controls. A button goes in `action`.
 * - `onPress`, `disabled` and `needsNetwork` are as on a Button. `selected` tints and ticks the row.
 * - `lines` cuts long words short. `bare` suits a padded card.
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
  // Where the words would get less room than this, `right` and `action` drop below them.
  const least = 112 * useWindowDimensions().fontScale;
  const bodyStyle = [styles.body, { flexBasis: least + 64 }, bare && styles.bare];
  const body = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : left}
      <View style={styles.middle}>
        <View style={[styles.words, { flexBasis: least }]}>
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
      </View>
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
          accessibilityState={{ selected }}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  selected: { backgroundColor: colours.tint },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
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
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 2, maxWidth: '100%' },
  right: { alignItems: 'flex-end', gap: space.xs, maxWidth: '100%' },
  action: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%', paddingVertical: 6 },
  inset: { paddingRight: space.sm },
  off: { opacity: 0.45 },
});
