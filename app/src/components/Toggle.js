import { StyleSheet, View } from 'react-native';
import { colours, radius } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';

/** A Row that is a switch: `label`, `says`, `value`, `onChange(on)`, and any of Row's props. */
export function SwitchRow({ label, says, value, onChange, ...row }) {
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb}>{value ? <Icon name="check" size={16} /> : null}</View>
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={Boolean(value)}
      title={label}
      subtitle={says}
      right={track}
      chevron={false}
      onPress={() => onChange(!value)}
      {...row}
    />
  );
}

const MARKS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
};

/** The same with a tick box or, with `role="radio"`, a radio button. */
export function TickRow({ label, says, value, onChange, role = 'checkbox', ...row }) {
  return (
    <Row
      role={role}
      aria-checked={Boolean(value)}
      title={label}
      subtitle={says}
      right={<Icon name={MARKS[role][value ? 1 : 0]} size={26} colour={value ? 'navy' : 'outline'} />}
      chevron={false}
      onPress={() => onChange(!value)}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colours.outline },
  on: { alignItems: 'flex-end', backgroundColor: colours.navy },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colours.card,
  },
});
