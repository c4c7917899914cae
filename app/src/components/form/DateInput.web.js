import { useState } from 'react';
import { View } from 'react-native';
import { colours, space, type } from '../../theme';
import { inputBox } from '../Input';

// A last day also holds the year to four digits.
const ATTRIBUTES = {
  date: (min, max) => ({ type: 'date', min, max }),
  datetime: (min, max) => ({ type: 'datetime-local', min: `${min}T00:00`, max: `${max}T23:59` }),
};

/** The browser's own date input. */
export function DateInput({
  ref,
  mode,
  label,
  noteId,
  value,
  onChange,
  onEnter,
  min,
  max,
  invalid,
  disabled,
}) {
  const [focused, setFocused] = useState(false);

  // A half-typed date has no value and fires no change, so it would pass for an empty one.
  function report({ target }) {
    onChange(target.value, target.validity.badInput ? 'Finish this, or clear it' : undefined);
  }

  function submitOnEnter(event) {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    report(event);
    onEnter();
  }

  return (
    <View style={inputBox({ focused, invalid, disabled })}>
      <input
        ref={ref}
        {...ATTRIBUTES[mode](min || '1900-01-01', max || '2199-12-31')}
        aria-label={label}
        aria-describedby={noteId}
        aria-invalid={Boolean(invalid)}
        disabled={disabled}
        value={value}
        onChange={report}
        onKeyDown={submitOnEnter}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          report(event);
        }}
        style={{ ...INPUT, color: value && !disabled ? colours.strong : colours.quiet }}
      />
    </View>
  );
}

const INPUT = {
  ...type.input,
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: `10px ${space.md}px`,
  border: 0,
  outline: 0,
  background: colours.clear,
};
