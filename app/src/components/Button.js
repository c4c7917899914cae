import { StyleSheet } from 'react-native';
import { colours, radius, space } from '../theme';
import { useOnline } from '../utils/online';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { usePress } from './usePress';

const KINDS = {
  primary: { ink: 'onNavy', fill: colours.navy, onNavy: true },
  secondary: { ink: 'navy', fill: colours.chip },
  outline: { ink: 'navy', fill: colours.clear, border: colours.navy },
  text: { ink: 'navy', fill: colours.clear },
  danger: { ink: 'bad', fill: colours.badFill, onNavy: true },
  destroy: { ink: 'onNavy', fill: colours.bad },
  gold: { ink: 'navy', fill: colours.gold, onNavy: true },
  header: { ink: 'gold', fill: colours.clear },
};

/**
 * `label`, with an `icon` if given, in one of the KINDS above, and `small` if it sits in a row or a card.
 * - While a promise from `onPress` is open, or while `busy`, it spins and ignores presses.
 * - `needsNetwork` disables it offline.
 * - `spokenLabel` tells a screen reader which of several like buttons this is.
 */
export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  small,
  disabled,
  busy,
  needsNetwork,
  spokenLabel,
  style,
  ...rest
}) {
  const online = useOnline();
  const [press, pressing] = usePress(onPress);
  const { ink, fill, border = colours.clear, onNavy } = KINDS[kind];
  const working = Boolean(busy || pressing);
  const off = Boolean(disabled || (needsNetwork && !online));
  const iconSize = small ? 18 : 20;

  return (
    <Tappable
      label={spokenLabel}
      aria-busy={working}
      disabled={off}
      onNavy={onNavy}
      onPress={() => working || press()}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: fill, borderColor: border },
        off && styles.off,
        style,
      ]}
      {...rest}
    >
      {working && <Spinner size={iconSize} colour={ink} />}
      {!working && icon ? <Icon name={icon} size={iconSize} colour={ink} /> : null}
      <Text variant={small ? 'label' : 'button'} colour={ink} centre style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: space.control,
    minWidth: space.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    outlineOffset: 2,
  },
  small: { gap: 6, minHeight: space.touch, paddingHorizontal: space.md, borderRadius: radius.small },
  off: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
