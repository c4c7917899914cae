import { Sheet } from '../Sheet';
import { useConfirm } from '../useConfirm';
import { Form, SubmitButton } from './Form';

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/**
 * A Sheet that holds a short `form` from useForm, over a button with `saveLabel`, red when `danger`.
 * Closing it asks before it drops what was typed.
 */
export function FormSheet({ form, saveLabel, danger, onClose, children, ...sheet }) {
  const confirm = useConfirm();

  async function close() {
    if (form.unsaved && !(await confirm(DISCARD_QUESTION))) return;
    form.discard();
    onClose();
  }

  const save = <SubmitButton form={form} label={saveLabel} kind={danger ? 'destroy' : 'primary'} />;
  return (
    <Sheet onClose={close} footer={save} {...sheet}>
      <Form form={form}>{children}</Form>
    </Sheet>
  );
}
