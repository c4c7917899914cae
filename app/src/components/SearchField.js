import { useRef } from 'react';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

/** `label` is both the placeholder and what a screen reader says. `onChange` is given the text. */
export function SearchField({ label = 'Search', value, onChange, ...rest }) {
  const input = useRef(null);
  const clear = () => {
    onChange('');
    input.current.focus();
  };
  return (
    <Input
      ref={input}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      left={<Icon name="magnify" colour="quiet" />}
      right={value ? <IconButton icon="close-circle" label="Clear" colour="quiet" onPress={clear} /> : null}
      {...rest}
    />
  );
}

// Unicode does not split these into a plain letter and an accent.
const UNSPLIT = { ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

const folded = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[øłđı]/g, (letter) => UNSPLIT[letter]);

/** Whether `text` holds every word typed, whatever the case, accents and apostrophes. */
export function matchesSearch(text, typed) {
  const within = folded(text);
  return folded(typed)
    .split(/\s+/)
    .every((word) => within.includes(word));
}
