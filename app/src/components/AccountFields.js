// What the forms on the way in share with those of Profile.
import { CODE_DIGITS, CODE_MINUTES, SHORTEST_PASSWORD } from '#rules/schemas/accounts.js';
import { Button } from './Button';
import { CodeField, PasswordField, TextField } from './form/TextField';
import { useSnackbar } from './useSnackbar';

export const PASSWORD_CHANGED = 'Password changed. Your other devices are signed out.';

export const NameField = (props) => (
  <TextField
    name="name"
    label="Name"
    icon="account-outline"
    autoComplete="name"
    autoCapitalize="words"
    {...props}
  />
);

export const NewPasswordField = (props) => (
  <PasswordField
    isNew
    label="New password"
    icon="lock-outline"
    hint={`${SHORTEST_PASSWORD} or more characters. Three unrelated words work well.`}
    {...props}
  />
);

export const MailedCodeField = (props) => (
  <CodeField hint={`${CODE_DIGITS} digits. It works for ${CODE_MINUTES} minutes.`} {...props} />
);

/** Has `send` mail a new code, and clears the old one from `form`. */
export function NewCodeButton({ form, send }) {
  const snackbar = useSnackbar();
  async function sendAgain() {
    await send();
    form.resetField('code');
    snackbar('A new code is on its way. Check your junk folder too.', { tone: 'good' });
  }
  return <Button needsNetwork small kind="secondary" label="Send a new code" onPress={sendAgain} />;
}
