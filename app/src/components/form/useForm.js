import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { get, set, useForm as useHookForm } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { isOnline } from '../../utils/online';
import { usePress } from '../usePress';
import { useSnackbar } from '../useSnackbar';

const OFFLINE = "You're offline. Connect, then try again.";

// A field that cannot read what was typed says why better than the schema, which sees only the result.
const resolverFor = (schema, fields) =>
  async function resolve(...input) {
    const result = await zodResolver(schema)(...input);
    for (const [name, field] of fields) {
      const { unreadable } = field.current;
      if (unreadable) set(result.errors, name, { type: 'unreadable', message: unreadable });
    }
    return result;
  };

const firstMessage = (errors) => errors.message ?? firstMessage(Object.values(errors).find(Boolean));

/**
 * react-hook-form's form (`setValue`, `reset`, `control` for `useWatch`…), plus `submit`, `submitting`,
 * `dirty`, `discard` and `problem`. Give it to a FormScreen, FormSheet or Form.
 * - `schema` is a zod schema from rules/, and `defaults` holds each field's first value, as the API has it.
 * - `onSubmit(values)` gets what the schema gives. If it throws, `error.fields` go to their fields and
 *   anything else to a banner. If it returns false, the form counts as unsaved.
 * - `guard: false` lets people leave without a question, as a sign-in form should.
 * - `needsNetwork: false` lets it submit offline.
 */
export function useForm({ schema, defaults, onSubmit, guard = true, needsNetwork = true }) {
  const snackbar = useSnackbar();
  const [fields] = useState(() => new Map());
  const [problem, setProblem] = useState(null);
  const form = useHookForm({
    defaultValues: defaults,
    resolver: resolverFor(schema, fields),
    shouldFocusError: false,
  });

  function pointAt(name, message) {
    const { typed, focus } = fields.get(name).current;
    // A phone scrolls only to a text box, so any other field's error may be out of sight.
    if (!typed && Platform.OS !== 'web') return snackbar(message, { tone: 'bad' });
    AccessibilityInfo.announceForAccessibility(message);
    return focus();
  }

  function showInvalid(errors) {
    const first = [...fields.keys()].find((name) => get(errors, name));
    if (first) pointAt(first, firstMessage(get(errors, first)));
    else setProblem(firstMessage(errors));
  }

  function showRefusal(error) {
    const messages = error.fields ?? {};
    const here = [...fields.keys()].filter((name) => messages[name]);
    const elsewhere = Object.keys(messages).find((name) => !fields.has(name));
    here.forEach((name) => form.setError(name, { type: 'server', message: messages[name] }));
    if (here.length > 0) pointAt(here[0], messages[here[0]]);
    if (elsewhere || here.length === 0) setProblem(messages[elsewhere] ?? error.message);
  }

  async function send(values) {
    if (needsNetwork && !isOnline()) return setProblem(OFFLINE);
    try {
      if ((await onSubmit(values)) !== false) form.reset(form.getValues());
    } catch (error) {
      showRefusal(error);
    }
  }

  const [submit, submitting] = usePress(() => {
    setProblem(null);
    return form.handleSubmit(send, showInvalid)();
  });
  const dirty = form.formState.isDirty;
  const unsaved = guard && dirty && !submitting;
  useLeaveGuard(unsaved);

  function discard() {
    setProblem(null);
    form.reset(defaults);
  }

  return { ...form, fields, submit, discard, submitting, dirty, unsaved, problem, needsNetwork };
}
