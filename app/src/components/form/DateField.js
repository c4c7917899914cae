// Every field takes `name`, `label`, `hint`, `optional` and `disabled`. An empty one's value is null.
// `min` and `max` are the first and last day that the picker offers.
import { Platform } from 'react-native';
import { formatInstant, toInstant, toLocal, zoneNote } from '#rules/dates.js';
import { DateInput } from './DateInput';
import { Field } from './Field';
import { useTextOf } from './useField';

const asPicked = (text) => ({ value: text || null });

function PickedField({ name, label, hint, hintFor, optional, read = asPicked, write = String, ...input }) {
  const { inputRef, noteId, text, error, onChangeText, onEnter } = useTextOf(name, { read, write });
  const note = [text && hintFor?.(text), hint].flat().filter(Boolean).join(' · ');
  return (
    <Field label={label} hint={note} optional={optional} error={error} noteId={noteId}>
      <DateInput
        ref={inputRef}
        label={label}
        noteId={error || note ? noteId : undefined}
        invalid={error}
        optional={optional}
        value={text}
        onChange={onChangeText}
        onEnter={onEnter}
        {...input}
      />
    </Field>
  );
}

/** Its value is a day, YYYY-MM-DD. */
export const DateField = (props) => <PickedField mode="date" {...props} />;

// A browser's input shows no weekday, and may put the month first.
const inWords = (instant, timeZone) => [
  Platform.OS === 'web' && formatInstant(instant, timeZone),
  zoneNote(instant, timeZone),
];

/** Its value is an instant, shown and chosen by the clocks of `timeZone`. */
export function DateTimeField({ timeZone, ...props }) {
  const instantOf = (text) => toInstant(text.slice(0, 10), text.slice(11, 16), timeZone);
  const write = (instant) => {
    const { day, time } = toLocal(instant, timeZone);
    return `${day}T${time}`;
  };
  return (
    <PickedField
      mode="datetime"
      read={(text) => ({ value: text ? instantOf(text) : null })}
      write={write}
      hintFor={(text) => inWords(instantOf(text), timeZone)}
      {...props}
    />
  );
}
