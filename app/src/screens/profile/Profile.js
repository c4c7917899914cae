import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hero } from '../../components/Hero';
import { Initials } from '../../components/Initials';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAccount } from '../../context/AccountContext';
import { useMenu } from '../../navigation/useMenu';
import { colours, radius, space } from '../../theme';
import { DownloadRow } from './DownloadRow';

export function Profile({ navigation }) {
  const { user, signOut } = useAccount();
  const rows = useMenu('row');
  const rowsIn = (group) =>
    rows
      .filter((row) => row.group === group)
      .map(({ name, label, says, icon, onPress }) => (
        <Row key={name} icon={icon} title={label} subtitle={says} onPress={onPress} />
      ));
  const opens = (name) => () => navigation.navigate(name);
  const avatar = (
    <View style={styles.ring}>
      <Initials round size={72} id={user.id} name={user.name} />
    </View>
  );

  return (
    <Screen hero={<Hero centre picture={avatar} title={user.name} subtitle={user.email} />}>
      <Section title="You and your family">
        <Card rows>
          <Row
            icon="pencil-outline"
            title="Edit name"
            subtitle="How your clubs see you"
            onPress={opens('EditName')}
          />
          {rowsIn('family')}
        </Card>
      </Section>
      <Section title="Keeping up">
        <Card rows>{rowsIn('news')}</Card>
      </Section>
      <Section title="Signing in">
        <Card rows>
          <Row icon="email-outline" title="Change e-mail" onPress={opens('EditEmail')} />
          <Row icon="lock-outline" title="Change password" onPress={opens('EditPassword')} />
          <Row icon="devices" title="Signed-in devices" onPress={opens('SignedInDevices')} />
        </Card>
      </Section>
      <Section title="Your data">
        <Card rows>
          <DownloadRow />
          <Row icon="delete-outline" tone="bad" title="Delete account" onPress={opens('DeleteAccount')} />
        </Card>
      </Section>
      <Button kind="outline" icon="logout" label="Sign out" onPress={signOut} style={styles.signOut} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ring: { padding: space.xs, borderRadius: radius.round, borderWidth: 2, borderColor: colours.gold },
  signOut: { marginTop: space.sm },
});
