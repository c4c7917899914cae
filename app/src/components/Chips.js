import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useWide } from './useWide';

/** One chip. By itself it is a filter that is on or off, such as "My bookings". */
export function Chip({ label, icon, count, selected, disabled, role = 'checkbox', ...rest }) {
  return (
    <Tappable
      role={role}
      aria-checked={Boolean(selected)}
      disabled={disabled}
      style={[styles.target, disabled && styles.off]}
      {...rest}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon name={icon} size={16} colour={selected ? 'gold' : 'navy'} /> : null}
        <Text variant="label" colour={selected ? 'onNavy' : 'navy'} numberOfLines={1} style={styles.label}>
          {count === undefined ? label : `${label} · ${count}`}
        </Text>
      </View>
    </Tappable>
  );
}

/**
 * Picks one of `options`, each `{ value, label, icon, count, disabled }`. `label` names the group for a
 * screen reader. On a phone they scroll sideways, unless `wrap`. `children` go first, for a lone Chip.
 */
export function Chips({ label, options, value, onChange, wrap, disabled, firstRef, children }) {
  const wraps = useWide() || wrap;
  const chips = (
    <>
      {children}
      <View role="radiogroup" aria-label={label} style={[styles.line, wraps && styles.wrapped]}>
        {options.map((option, index) => (
          <Chip
            key={String(option.value)}
            ref={index === 0 ? firstRef : undefined}
            role="radio"
            label={option.label}
            icon={option.icon}
            count={option.count}
            disabled={disabled || option.disabled}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </>
  );
  if (wraps) return <View style={[styles.line, styles.wrapped]}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.line, styles.gutters]}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It reaches over the gutters, so that chips slide off the edge of the screen.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  gutters: { paddingHorizontal: space.gutter },
  line: { flexDirection: 'row', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap', maxWidth: '100%' },
  target: { maxWidth: 264, marginHorizontal: -space.xs, padding: space.xs, borderRadius: radius.round },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.card,
    borderRadius: radius.round,
    backgroundColor: colours.chip,
  },
  selected: { backgroundColor: colours.navy },
  label: { flexShrink: 1 },
  off: { opacity: 0.45 },
});
