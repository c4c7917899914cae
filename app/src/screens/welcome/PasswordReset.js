import { useState } from 'react';
import { forgottenPassword, passwordReset } from '#rules/schemas/accounts.js';
import {
  MailedCodeField,
  NewCodeButton,
  NewPasswordField,
  PASSWORD_CHANGED,
} from '../../components/AccountFields';
import { Button } from '../../components/Button';
import { Form, SubmitButton } from '../../components/form/Form';
import { EmailField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/Text';
import { useSnackbar } from '../../components/useSnackbar';
import { useAccount } from '../../context/AccountContext';
import { Doorway, Otherwise } from './Doorway';

function AskForCode({ onAddress, onBack }) {
  const { forgot } = useAccount();
  const form = useForm({
    schema: forgottenPassword,
    defaults: { email: '' },
    guard: false,
    async onSubmit({ email }) {
      await forgot({ email });
      onAddress(email);
    },
  });

  // A phone may restart the app while its owner is reading the e-mail.
  async function skipSending() {
    if (await form.trigger()) onAddress(forgottenPassword.parse(form.getValues()).email);
  }

  return (
    <Doorway title="Reset your password" intro="We'll e-mail you a code, so that you can choose a new one.">
      <Form form={form}>
        <EmailField icon="email-outline" />
        <SubmitButton form={form} label="Send code" />
      </Form>
      <Otherwise label="or">
        <Button small kind="secondary" label="I already have a code" onPress={skipSending} />
        <Button small kind="text" icon="arrow-left" label="Back to sign in" onPress={onBack} />
      </Otherwise>
    </Doorway>
  );
}

function ChoosePassword({ email, onBack }) {
  const { forgot, reset } = useAccount();
  const snackbar = useSnackbar();
  const form = useForm({
    schema: passwordReset,
    defaults: { email, code: '', password: '' },
    guard: false,
    async onSubmit(values) {
      await reset(values);
      snackbar(PASSWORD_CHANGED, { tone: 'good' });
    },
  });
  const intro = (
    <>
      If <Text variant="label">{email}</Text> has an account, we've sent it a code.
    </>
  );

  return (
    <Doorway title="Choose a new password" intro={intro}>
      <Form form={form}>
        <MailedCodeField autoFocus />
        <NewPasswordField />
        <SubmitButton form={form} label="Save and sign in" />
      </Form>
      <Otherwise label="Nothing arrived?">
        <NewCodeButton form={form} send={() => forgot({ email })} />
        <Button small kind="text" icon="arrow-left" label="Use another address" onPress={onBack} />
      </Otherwise>
    </Doorway>
  );
}

// One screen for both steps, because a route's params would put the address in the browser's history.
export function PasswordReset({ navigation }) {
  const [email, setEmail] = useState(null);
  return email ? (
    <ChoosePassword email={email} onBack={() => setEmail(null)} />
  ) : (
    <AskForCode onAddress={setEmail} onBack={navigation.goBack} />
  );
}
