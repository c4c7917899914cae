import { createContext, useContext, useEffect, useId, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Platform } from 'react-native';

export const FormContext = createContext(null);

/** Enter submits in a browser. On a phone it moves down the form, and submits from the last field. */
function pressEnter(form, name) {
  const names = [...form.fields.keys()];
  const next = form.fields.get(names[names.indexOf(name) + 1])?.current;
  if (Platform.OS === 'web' || !next) form.submit();
  else if (next.typed) next.focus();
  else Keyboard.dismiss();
}

/** Joins a control to the form around it. `typed` marks one that takes the keyboard. */
export function useField(name, { typed } = {}) {
  const form = useContext(FormContext);
  const { field, fieldState } = useController({ name, control: form.control });
  const noteId = useId();
  const inputRef = useRef(null);
  const entry = useRef({ typed, focus: () => inputRef.current?.focus() });
  const { fields } = form;

  useEffect(() => {
    fields.set(name, entry);
    return () => void fields.delete(name);
  }, [fields, name]);

  return {
    inputRef,
    noteId,
    value: field.value,
    error: fieldState.error?.message,
    onEnter: () => pressEnter(form, name),
    onChange(value, unreadable) {
      entry.current.unreadable = unreadable;
      field.onChange(value);
    },
    setUnreadable(message) {
      entry.current.unreadable = message;
    },
  };
}

/**
 * A field whose text is not its value, such as a price. `read(text)` gives `{ value, problem }`, and
 * `write(value)` gives text. What was typed stays as typed until something else sets the value.
 */
export function useTextOf(name, { read, write, typed }) {
  const { value, onChange, setUnreadable, ...field } = useField(name, { typed });
  const [draft, setDraft] = useState(null);
  const current = draft && Object.is(draft.value, value) ? draft : null;

  useEffect(() => setUnreadable(current?.problem));

  function onChangeText(text, problem) {
    const result = { problem, ...read(text) };
    setDraft({ text, ...result });
    onChange(result.value, result.problem);
  }

  const written = () => (value === null || value === undefined || value === '' ? '' : write(value));
  return { ...field, text: current ? current.text : written(), onChangeText };
}
