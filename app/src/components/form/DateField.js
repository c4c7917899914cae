// Every field takes `name`, `label`, `hint`, `optional` and `disabled`. An empty one's value is null.
// `min` and `max` are the first and last day that the picker offers.
import { toInstant, toLocal, zoneNote } from '#rules/dates.js';
import { DateInput } from './DateInput';
import { Field } from './Field';
import { useTextOf } from './useField';

const asPicked = (text) => ({ value: text || null });

function PickedField({ name, label, hint, hintFor, optional, read = asPicked, write = String, ...input }) {
  const { inputRef, noteId, text, error, onChangeText, onEnter } = useTextOf(name, { read, write });
  const note = [hint, text && hintFor?.(text)].filter(Boolean).join(' · ');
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

/** Its value is a time, HH:mm. */
export const TimeField = (props) => <PickedField mode="time" {...props} />;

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
      hintFor={(text) => zoneNote(instantOf(text), timeZone)}
      {...props}
    />
  );
}
