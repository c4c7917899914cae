import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { accountDeletion, mailedCode } from '#rules/schemas/accounts.js';
import { MailedCodeField, NewCodeButton } from '../../components/AccountFields';
import { Button } from '../../components/Button';
import { Form, SubmitButton } from '../../components/form/Form';
import { FormSheet } from '../../components/form/FormSheet';
import { PasswordField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { useDeleteAccount } from '../profile/useDeleteAccount';
import { Doorway, Otherwise } from './Doorway';

function WaysOut() {
  const { signOut } = useAccount();
  const [deleting, setDeleting] = useState(false);
  const onSubmit = useDeleteAccount();
  const form = useForm({ schema: accountDeletion, defaults: { password: '' }, guard: false, onSubmit });

  return (
    <View style={styles.waysOut}>
      <Button small kind="text" label="Sign out" onPress={signOut} />
      <Button small kind="text" label="Delete account" onPress={() => setDeleting(true)} />
      <FormSheet
        danger
        form={form}
        visible={deleting}
        title="Delete your account?"
        saveLabel="Delete for good"
        onClose={() => setDeleting(false)}
      >
        <Text>Your name, e-mail address and password go. Nothing stays.</Text>
        <PasswordField />
      </FormSheet>
    </View>
  );
}

export function Verify({ navigation }) {
  const { user, verify, resend, reloadUser } = useAccount();

  // The reply to an earlier try was lost, or the code was entered on another device.
  function moveOnIfVerified(error) {
    if (error.code !== 'already_verified') throw error;
    return reloadUser();
  }

  const form = useForm({
    schema: mailedCode,
    defaults: { code: '' },
    guard: false,
    onSubmit: (values) => verify(values).catch(moveOnIfVerified),
  });
  const intro = (
    <>
      Enter the code that we sent to <Text variant="label">{user.email}</Text>
    </>
  );

  return (
    <Doorway title="Check your e-mail" intro={intro}>
      <Form form={form}>
        <MailedCodeField />
        <SubmitButton form={form} label="Verify" />
      </Form>
      <Otherwise label="Nothing arrived?">
        <NewCodeButton form={form} send={() => resend().catch(moveOnIfVerified)} />
        <Button
          small
          kind="secondary"
          label="Use another address"
          onPress={() => navigation.navigate('OtherAddress')}
        />
        <WaysOut />
      </Otherwise>
    </Doorway>
  );
}

const styles = StyleSheet.create({
  waysOut: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
