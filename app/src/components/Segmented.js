import { StyleSheet, View } from 'react-native';
import { colours, radius, space, tones } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/**
 * Two to four choices side by side, each `{ value, label, icon, tone }`. The chosen one fills with its
 * tone's colour, or navy. `label` names the group for a screen reader.
 */
export function Segmented({ label, options, value, onChange, disabled }) {
  // Nearly even, with enough slack for one long label to fit on the smallest phone.
  const share = { minWidth: `${Math.floor(84 / options.length)}%` };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, disabled && styles.off]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const colour = chosen ? 'onNavy' : 'navy';
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onNavy={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, share, chosen && { backgroundColor: tones[option.tone ?? 'info'].ink }]}
          >
            {option.icon ? <Icon name={option.icon} size={17} colour={colour} /> : null}
            <Text variant="label" colour={colour} centre style={styles.label}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colours.chip,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: space.touch,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.input,
  },
  label: { flexShrink: 1 },
  off: { opacity: 0.45 },
});
