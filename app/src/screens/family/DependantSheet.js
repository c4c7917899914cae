import { localDay } from '#rules/dates.js';
import { dependantDetails } from '#rules/schemas/family.js';
import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';

/** Asks for a new child's details, or for changes to those of `child`, and closes once `onSave` has them. */
export function DependantSheet({ child, onSave, onClose }) {
  const form = useForm({
    schema: dependantDetails,
    defaults: { name: child?.name ?? '', dateOfBirth: child?.dateOfBirth ?? null },
    async onSubmit(values) {
      await onSave(values);
      onClose();
    },
  });

  return (
    <FormSheet visible form={form} title={child ? 'Edit details' : 'Add a child'} onClose={onClose}>
      <TextField name="name" label="Child's name" autoCapitalize="words" autoComplete="off" />
      <DateField
        name="dateOfBirth"
        label="Date of birth"
        hint="Only you and the committees of their clubs see it."
        max={localDay(new Date())}
      />
    </FormSheet>
  );
}
