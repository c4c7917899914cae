import { StyleSheet } from 'react-native';
import { colours, radius, space } from '../theme';
import { useOnline } from '../utils/online';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { usePress } from './usePress';

/** `label` is what a screen reader says. `filled` puts a gold icon on a navy disc. */
export function IconButton({
  icon,
  onPress,
  colour,
  onNavy,
  filled,
  disabled,
  needsNetwork,
  style,
  ...rest
}) {
  const online = useOnline();
  const [press, busy] = usePress(onPress);
  const off = Boolean(disabled || (needsNetwork && !online));
  const ink = filled ? 'gold' : (colour ?? (onNavy ? 'onNavy' : 'navy'));

  return (
    <Tappable
      aria-busy={busy}
      disabled={off}
      onNavy={onNavy || filled}
      onPress={() => press()}
      style={[styles.button, filled && styles.filled, off && styles.off, style]}
      {...rest}
    >
      {busy ? <Spinner size={20} colour={ink} /> : <Icon name={icon} size={24} colour={ink} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: space.touch,
    height: space.touch,
    borderRadius: radius.round,
  },
  filled: { backgroundColor: colours.navy },
  off: { opacity: 0.45 },
});
