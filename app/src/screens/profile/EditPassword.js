import { passwordChange } from '#rules/schemas/accounts.js';
import { NewPasswordField, PASSWORD_CHANGED } from '../../components/AccountFields';
import { Banner } from '../../components/Banner';
import { FormScreen, FormSection } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { useSnackbar } from '../../components/useSnackbar';
import { useNewPassword } from '../../services/profile';

export function EditPassword({ navigation }) {
  const change = useNewPassword();
  const snackbar = useSnackbar();
  const form = useForm({
    schema: passwordChange,
    defaults: { currentPassword: '', newPassword: '' },
    async onSubmit(values) {
      await change.mutateAsync(values);
      snackbar(PASSWORD_CHANGED, { tone: 'good' });
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form}>
      <FormSection title="Your password">
        <PasswordField
          name="currentPassword"
          label="Current password"
          icon="lock-outline"
          hint="If you've forgotten it, sign out and choose Forgot password."
        />
        <NewPasswordField name="newPassword" />
      </FormSection>
      <Banner icon="devices" message="You stay signed in here. Your other devices will be signed out." />
    </FormScreen>
  );
}
