import { nameChange } from '#rules/schemas/accounts.js';
import { NameField } from '../../components/AccountFields';
import { FormScreen, FormSection } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { useSnackbar } from '../../components/useSnackbar';
import { useAccount } from '../../context/AccountContext';
import { useRename } from '../../services/profile';

export function EditName({ navigation }) {
  const { user } = useAccount();
  const rename = useRename();
  const snackbar = useSnackbar();
  const form = useForm({
    schema: nameChange,
    defaults: { name: user.name },
    async onSubmit(values) {
      await rename.mutateAsync(values);
      snackbar('Name saved', { tone: 'good' });
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form}>
      <FormSection
        title="Your name"
        hint="All your clubs see this name, on registers and beside your messages."
      >
        <NameField />
      </FormSection>
    </FormScreen>
  );
}
