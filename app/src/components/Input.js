import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colours, radius, shadows, space, type } from '../theme';

/**
 * A bare text box, with `left` and `right` inside its outline. Other props go to TextInput.
 * Forms use form/TextField, which adds the label and the error.
 */
export function Input({ left, right, invalid, disabled, onFocus, onBlur, style, inputStyle, ...rest }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[inputBox({ focused, invalid, disabled }), style]}>
      {left ? <View style={styles.left}>{left}</View> : null}
      <TextInput
        aria-invalid={Boolean(invalid)}
        readOnly={disabled}
        placeholderTextColor={colours.quiet}
        cursorColor={colours.navy}
        keyboardAppearance="light"
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, left && styles.afterLeft, disabled && styles.quiet, inputStyle]}
        {...rest}
      />
      {right}
    </View>
  );
}

/** The outline that every kind of field shares. */
export const inputBox = ({ focused, invalid, disabled }) => [
  styles.box,
  focused && styles.focused,
  invalid && styles.invalid,
  invalid && focused && shadows.invalid,
  disabled && styles.disabled,
];

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: space.control,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.navy, ...shadows.focused },
  invalid: { borderColor: colours.bad },
  disabled: { borderColor: colours.divider, backgroundColor: colours.page },
  left: { paddingLeft: space.md },
  input: {
    ...type.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.input,
    color: colours.strong,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterLeft: { paddingLeft: space.sm },
  quiet: { color: colours.quiet },
});
