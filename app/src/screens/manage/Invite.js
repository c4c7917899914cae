import { LIMITS } from '#rules/limits.js';
import { newInvitation } from '#rules/schemas/clubs.js';
import { RadioField } from '../../components/form/ChoiceField';
import { FormScreen, FormSection } from '../../components/form/FormScreen';
import { EmailField, TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { ROLE_OPTIONS } from '../../components/roleLooks';
import { useSnackbar } from '../../components/useSnackbar';
import { useInvite } from '../../services/members';

export function Invite({ navigation }) {
  const snackbar = useSnackbar();
  const invite = useInvite();
  const form = useForm({
    schema: newInvitation,
    defaults: { email: '', name: '', role: 'member' },
    async onSubmit(values) {
      await invite.mutateAsync(values);
      navigation.popTo('People');
      snackbar(`Invitation sent to ${values.email}`, { tone: 'good' });
    },
  });

  return (
    <FormScreen form={form} saveLabel="Send">
      <FormSection title="Who">
        <EmailField
          autoComplete="off"
          hint={`They have ${LIMITS.invitationDays} days to accept, signed in with this address.`}
        />
        <TextField
          optional
          name="name"
          label="Name"
          hint="Shown in People until they accept."
          autoCapitalize="words"
          autoComplete="off"
        />
      </FormSection>
      <FormSection title="What they can do">
        <RadioField name="role" label="Role" options={ROLE_OPTIONS} />
      </FormSection>
    </FormScreen>
  );
}
