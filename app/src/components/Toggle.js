import { Icon } from './Icon';
import { Row } from './Row';
import { SwitchTrack } from './SwitchTrack';

/** A Row that is a switch: `label`, `says`, `value`, `onChange(on)`, and any of Row's props. */
export function SwitchRow({ label, says, value, onChange, ...row }) {
  return (
    <Row
      role="switch"
      aria-checked={Boolean(value)}
      title={label}
      subtitle={says}
      right={<SwitchTrack on={Boolean(value)} />}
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
