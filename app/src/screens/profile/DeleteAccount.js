import { StyleSheet, View } from 'react-native';
import { accountDeletion } from '#rules/schemas/accounts.js';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Form, SubmitButton } from '../../components/form/Form';
import { FormSection } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useConfirm } from '../../components/useConfirm';
import { space } from '../../theme';
import { useOnline } from '../../utils/online';
import { DownloadRow } from './DownloadRow';
import { useDeleteAccount } from './useDeleteAccount';

const GOES = [
  'Your profile, dependants and notification settings.',
  "Your family's place in every club, with its bookings, memberships and passes.",
  'Any club in which you are the only adult. It closes.',
];

const STAYS = [
  'Your messages, without your name.',
  "Your payments, for each club's records: the amount, item, date and your name.",
];

const LAST_QUESTION = {
  title: 'Delete your account?',
  message: "You and your dependants leave every club. This can't be undone.",
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
  danger: true,
};

function Consequences({ title, lines, icon, colour }) {
  return (
    <FormSection title={title}>
      {lines.map((line) => (
        <View key={line} style={styles.line}>
          <Icon name={icon} size={20} colour={colour} />
          <Text style={layout.fill}>{line}</Text>
        </View>
      ))}
    </FormSection>
  );
}

export function DeleteAccount() {
  const deleteAccount = useDeleteAccount();
  const confirm = useConfirm();
  const online = useOnline();
  const form = useForm({
    schema: accountDeletion,
    defaults: { password: '' },
    guard: false,
    onSubmit: async (values) => (await confirm(LAST_QUESTION)) && deleteAccount(values),
  });

  return (
    <Screen>
      <Consequences title="What goes" lines={GOES} icon="close-circle-outline" colour="bad" />
      <Consequences title="What stays" lines={STAYS} icon="archive-outline" colour="navy" />
      <Card rows>
        <DownloadRow />
      </Card>
      <FormSection title="Confirm that it's you">
        {!online && (
          <Banner
            tone="waiting"
            icon="cloud-off-outline"
            message="You're offline. Connect to delete your account."
          />
        )}
        <Form form={form}>
          <PasswordField icon="lock-outline" />
          <SubmitButton form={form} kind="destroy" label="Delete my account" />
        </Form>
      </FormSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
});
