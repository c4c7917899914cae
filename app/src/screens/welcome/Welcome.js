import { StyleSheet } from 'react-native';
import { signInDetails } from '#rules/schemas/accounts.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Form, SubmitButton } from '../../components/form/Form';
import { EmailField, PasswordField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { useAccount } from '../../context/AccountContext';
import { space } from '../../theme';
import { Doorway, Otherwise } from './Doorway';
import { useLinkNotice, WaitingLink } from './WaitingLink';

export function Welcome({ navigation }) {
  const { signIn, expired } = useAccount();
  // Most who come by a link are new, so Register has to stay in sight below its notice.
  const byLink = Boolean(useLinkNotice());
  const form = useForm({
    schema: signInDetails,
    defaults: { email: '', password: '' },
    guard: false,
    onSubmit: signIn,
  });

  return (
    <Doorway compact={byLink} title="Welcome" intro="All your clubs are behind this one door.">
      {expired && <Banner message="You've been signed out on this device. Sign in again to carry on." />}
      <WaitingLink />
      <Form form={form}>
        <EmailField icon="email-outline" />
        <PasswordField icon="lock-outline" />
        <Button
          small
          kind="text"
          label="Forgot password?"
          style={styles.forgot}
          onPress={() => navigation.navigate('PasswordReset')}
        />
        <SubmitButton form={form} label="Sign in" />
      </Form>
      <Otherwise label="New to Hatstand?">
        <Button kind="outline" label="Register" onPress={() => navigation.navigate('NewAccount')} />
      </Otherwise>
    </Doorway>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -space.md, marginRight: -space.md },
});
