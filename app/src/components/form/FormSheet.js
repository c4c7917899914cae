import { useEffect, useEffectEvent } from 'react';
import { Sheet } from '../Sheet';
import { DISCARD_QUESTION, useConfirm } from '../useConfirm';
import { Form, SubmitButton } from './Form';

/**
 * A Sheet that holds a short `form` from useForm, over a button with `saveLabel`, red when `danger`.
 * It asks before it drops what was typed. Once closed, the form is back at its defaults.
 * To edit one thing after another, mount the part that calls useForm afresh for each.
 */
export function FormSheet({ form, saveLabel, danger, onClose, children, ...sheet }) {
  const confirm = useConfirm();
  const open = Boolean(sheet.visible);
  const discard = useEffectEvent(form.discard);
  useEffect(() => (open ? () => discard() : undefined), [open]);

  async function close() {
    if (form.unsaved && !(await confirm(DISCARD_QUESTION))) return;
    onClose();
  }

  const save = <SubmitButton form={form} label={saveLabel} kind={danger ? 'destroy' : 'primary'} />;
  return (
    <Sheet onClose={close} footer={save} {...sheet}>
      <Form form={form}>{children}</Form>
    </Sheet>
  );
}
