// Every field takes `name`, `label`, `hint`, `optional` and `disabled`. Here, other props go to TextInput.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { currencySymbol, minorDigits, parsePrice, plainAmount } from '#rules/money.js';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { Text } from '../Text';
import { Field } from './Field';
import { useTextOf } from './useField';

const asTyped = (text) => ({ value: text });

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

/** One line of text, with an `icon` before it if given. */
export function TextField({ name, label, hint, optional, icon, read = asTyped, write = String, ...input }) {
  const { inputRef, noteId, text, error, onChangeText, onEnter } = useTextOf(name, {
    read,
    write,
    typed: true,
  });
  // Phones read submitBehavior and browsers read blurOnSubmit.
  const enter = { onSubmitEditing: onEnter, submitBehavior: 'submit', blurOnSubmit: false };
  return (
    <Field label={label} hint={hint} optional={optional} error={error} noteId={noteId}>
      <Input
        ref={inputRef}
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error ?? hint}
        invalid={error}
        value={text}
        onChangeText={onChangeText}
        left={icon ? <Icon name={icon} size={20} colour="quiet" /> : null}
        {...(!input.multiline && enter)}
        {...input}
      />
    </Field>
  );
}

export function ParagraphField(props) {
  return <TextField multiline inputStyle={styles.paragraph} {...props} />;
}

/** For someone else's address, pass `autoComplete="off"`. */
export function EmailField(props) {
  return (
    <TextField name="email" label="E-mail" inputMode="email" autoComplete="email" {...VERBATIM} {...props} />
  );
}

/** `isNew` tells a password manager to offer a new password, and not to fill in the old one. */
export function PasswordField({ isNew, ...props }) {
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={shown ? 'Hide what you typed' : 'Show what you typed'}
      colour="quiet"
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      name="password"
      label="Password"
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      right={toggle}
      {...VERBATIM}
      {...props}
    />
  );
}

function readWholeNumber(text) {
  if (!text.trim()) return { value: null };
  if (/^-?\d{1,15}$/.test(text.trim())) return { value: Number(text) };
  return { value: text, problem: 'Enter a whole number' };
}

/** Its value is a whole number, or null when empty. */
export function NumberField(props) {
  return <TextField inputMode="numeric" autoComplete="off" read={readWholeNumber} {...props} />;
}

/** Its value is an amount in the minor units of `currency`, or null when empty. */
export function PriceField({ currency, ...props }) {
  function read(text) {
    const { amount, problem, message } = parsePrice(text, currency);
    if (problem === 'empty') return { value: null };
    return problem ? { value: text, problem: message } : { value: amount };
  }
  const symbol = (
    <Text variant="input" colour="quiet">
      {currencySymbol(currency)}
    </Text>
  );
  return (
    <TextField
      inputMode={minorDigits(currency) ? 'decimal' : 'numeric'}
      autoComplete="off"
      left={symbol}
      read={read}
      write={(amount) => plainAmount(amount, currency)}
      {...props}
    />
  );
}

/** A mailed code of six digits or, with `letters`, a join code. Spaces and dashes in a paste are dropped. */
export function CodeField({ letters, ...props }) {
  function read(typed) {
    const kept = typed.toUpperCase().match(letters ? /[A-Z\d]/g : /\d/g) ?? [];
    const text = kept.slice(0, 6).join('');
    return { value: text, text };
  }
  const keypad = letters
    ? { autoCapitalize: 'characters', autoComplete: 'off' }
    : { inputMode: 'numeric', autoComplete: 'one-time-code' };
  return (
    <TextField
      name="code"
      label="Code"
      placeholder="······"
      autoCorrect={false}
      maxFontSizeMultiplier={1.3}
      read={read}
      inputStyle={styles.code}
      {...keypad}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  paragraph: { minHeight: 112, textAlignVertical: 'top' },
  code: { fontSize: 28, fontWeight: '700', letterSpacing: 10, textAlign: 'center' },
});
