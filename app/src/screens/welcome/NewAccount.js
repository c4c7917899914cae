import { registration } from '#rules/schemas/accounts.js';
import { NameField, NewPasswordField } from '../../components/AccountFields';
import { Button } from '../../components/Button';
import { Form, SubmitButton } from '../../components/form/Form';
import { EmailField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { useAccount } from '../../context/AccountContext';
import { Doorway } from './Doorway';
import { WaitingLink } from './WaitingLink';

function NewAccountForm({ submitLabel }) {
  const { user, register } = useAccount();
  const form = useForm({
    schema: registration,
    defaults: { name: user?.name ?? '', email: user?.email ?? '', password: '' },
    guard: false,
    onSubmit: register,
  });

  return (
    <Form form={form}>
      <NameField />
      <EmailField icon="email-outline" hint="We'll send a code to check that it's yours." />
      <NewPasswordField label="Password" />
      <SubmitButton form={form} label={submitLabel} />
    </Form>
  );
}

export function NewAccount({ navigation }) {
  return (
    <Doorway title="Create your account" intro="It's free, and it works for every club you're in.">
      <WaitingLink />
      <NewAccountForm submitLabel="Register" />
      <Button small kind="text" icon="arrow-left" label="Back to sign in" onPress={navigation.goBack} />
    </Doorway>
  );
}

/** An unverified account holds nothing yet, so another address is simply another account. */
export function OtherAddress({ navigation }) {
  return (
    <Doorway title="Use another address" intro="Correct your details, and we'll send a new code.">
      <NewAccountForm submitLabel="Send code" />
      <Button small kind="text" icon="arrow-left" label="Back to the code" onPress={navigation.goBack} />
    </Doorway>
  );
}
