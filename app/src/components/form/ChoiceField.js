// Every field takes `name`, `label`, `hint`, `optional` and `disabled`.
// `options` are each `{ value, label, says, icon, left, disabled }`.
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../../theme';
import { Chips } from '../Chips';
import { PickerSheet } from '../PickerSheet';
import { TickRow } from '../Toggle';
import { Field } from './Field';
import { Selector } from './Selector';
import { useField } from './useField';

/** One of a few short options, as chips. */
export function ChoiceField({ name, options, disabled, ...words }) {
  const { inputRef, value, error, onChange } = useField(name);
  return (
    <Field error={error} {...words}>
      <Chips
        wrap
        firstRef={inputRef}
        label={words.label}
        options={options}
        value={value}
        disabled={disabled}
        onChange={onChange}
      />
    </Field>
  );
}

/** One of a long list, such as time zones or coaches, from a sheet with a search field. */
export function SelectField({ name, options, placeholder = 'Choose', disabled, ...words }) {
  const { inputRef, noteId, value, error, onChange } = useField(name);
  const [open, setOpen] = useState(false);
  return (
    <Field error={error} noteId={noteId} {...words}>
      <Selector
        ref={inputRef}
        aria-describedby={error ? noteId : undefined}
        label={words.label}
        chosen={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        invalid={error}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <PickerSheet
        visible={open}
        title={words.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </Field>
  );
}

function OptionRows({ name, options, several, disabled, ...words }) {
  const { inputRef, value, error, onChange } = useField(name);
  const chosen = several ? (value ?? []) : [value];
  const toggled = (option, on) => (on ? [...chosen, option] : chosen.filter((other) => other !== option));
  return (
    <Field error={error} {...words}>
      <View role={several ? 'group' : 'radiogroup'} aria-label={words.label} style={styles.options}>
        {options.map(({ value: option, ...row }, index) => (
          <TickRow
            key={String(option)}
            ref={index === 0 ? inputRef : undefined}
            role={several ? 'checkbox' : 'radio'}
            value={chosen.includes(option)}
            onChange={(on) => onChange(several ? toggled(option, on) : option)}
            style={[styles.option, chosen.includes(option) && styles.chosen]}
            {...row}
            disabled={disabled || row.disabled}
          />
        ))}
      </View>
    </Field>
  );
}

/** One of a few options that each need a line of explanation, such as roles. */
export const RadioField = (props) => <OptionRows {...props} />;

/** Any number of options. Its value is an array. */
export const TicksField = (props) => <OptionRows several {...props} />;

const styles = StyleSheet.create({
  options: { gap: space.sm },
  option: {
    overflow: 'hidden',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.navy, backgroundColor: colours.tint },
});
