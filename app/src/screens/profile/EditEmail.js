import { useState } from 'react';
import { emailChange, mailedCode } from '#rules/schemas/accounts.js';
import { MailedCodeField, NewCodeButton } from '../../components/AccountFields';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormScreen, FormSection } from '../../components/form/FormScreen';
import { EmailField, PasswordField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { useSnackbar } from '../../components/useSnackbar';
import { useAccount } from '../../context/AccountContext';
import { useFinishMove, useStartMove } from '../../services/profile';

function NewAddress({ onSubmit }) {
  const { user } = useAccount();
  const form = useForm({ schema: emailChange, defaults: { email: '', password: '' }, onSubmit });

  return (
    <FormScreen form={form} saveLabel="Send code">
      <FormSection
        title="Step 1 of 2"
        hint={`You sign in with ${user.email} until you confirm the new address.`}
      >
        <EmailField label="New e-mail" icon="email-outline" />
        <PasswordField icon="lock-outline" hint="To check that it's you." />
      </FormSection>
      <Banner message="Your clubs come with you. Accept any invitations first, as they stay with the old address." />
    </FormScreen>
  );
}

function ConfirmAddress({ email, onSubmit, onResend, onBack }) {
  const form = useForm({ schema: mailedCode, defaults: { code: '' }, onSubmit });

  return (
    <FormScreen form={form} saveLabel="Confirm">
      <FormSection title="Step 2 of 2" hint={`Enter the code that we sent to ${email}`}>
        <MailedCodeField autoFocus />
        <NewCodeButton form={form} send={onResend} />
      </FormSection>
      <Button small kind="text" icon="arrow-left" label="Use another address" onPress={onBack} />
    </FormScreen>
  );
}

export function EditEmail({ navigation }) {
  const startMove = useStartMove();
  const finishMove = useFinishMove();
  const snackbar = useSnackbar();
  const [asked, setAsked] = useState(null);

  async function start(values) {
    await startMove.mutateAsync(values);
    setAsked(values);
  }

  async function finish(values) {
    const { email } = await finishMove.mutateAsync(values);
    snackbar(`You now sign in with ${email}`, { tone: 'good' });
    navigation.goBack();
  }

  if (!asked) return <NewAddress onSubmit={start} />;
  return (
    <ConfirmAddress
      email={asked.email}
      onSubmit={finish}
      onResend={() => start(asked)}
      onBack={() => setAsked(null)}
    />
  );
}
