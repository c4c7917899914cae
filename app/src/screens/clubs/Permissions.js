import { PERMISSIONS, ROLE_PHRASES, ROLES } from '#rules/permissions.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Hero } from '../../components/Hero';
import { Icon } from '../../components/Icon';
import { Initials } from '../../components/Initials';
import { Pill } from '../../components/Pill';
import { ROLE_OPTIONS } from '../../components/roleLooks';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { useClub } from '../../context/ClubContext';
import { space } from '../../theme';
import { LeaveButton } from './LeaveButton';

const ROLE_TABS = ROLE_OPTIONS.map(({ value, label }) => ({ value, label }));

const holders = (permission) => ROLES.filter((role) => permission[role]).length;

// What sets a role apart comes first.
const RAREST_FIRST = Object.values(PERMISSIONS).sort((a, b) => holders(a) - holders(b));

function PermissionLine({ says, grant }) {
  return (
    <View style={styles.line}>
      <Icon name={grant ? 'check-circle' : 'lock-outline'} size={20} colour={grant ? 'good' : 'outline'} />
      <View style={styles.words}>
        <Text colour={grant ? 'strong' : 'quiet'}>{says}</Text>
        {grant?.hasCondition && <Pill tone="gold" label={grant.words} />}
      </View>
    </View>
  );
}

function PermissionList({ title, role, allowed }) {
  const permissions = RAREST_FIRST.filter((permission) => Boolean(permission[role]) === allowed);
  if (permissions.length === 0) return null;
  return (
    <Section title={title}>
      <Card rows>
        {permissions.map(({ says, [role]: grant }) => (
          <PermissionLine key={says} says={says} grant={grant} />
        ))}
      </Card>
    </Section>
  );
}

export function Permissions({ navigation }) {
  const club = useClub();
  const [chosen, setChosen] = useState(null);
  const role = chosen ?? club.role;
  const hero = (
    <Hero
      picture={<Initials gold name={club.name} size={56} />}
      title={`You're ${ROLE_PHRASES[club.role]} here`}
      subtitle="The committee sets your role. It holds for this club only, on your phone and on the web."
    />
  );

  return (
    <Screen hero={hero}>
      <Segmented label="Role" options={ROLE_TABS} value={role} onChange={setChosen} />
      <PermissionList allowed role={role} title={`What ${ROLE_PHRASES[role]} can do`} />
      <PermissionList allowed={false} role={role} title="What they can't" />
      {club.can.includes('member.list') && (
        <Card rows>
          <Row
            icon="account-group"
            title="See who is in the club"
            onPress={() => navigation.navigate('People', undefined, { pop: true })}
          />
        </Card>
      )}
      <LeaveButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.card, paddingVertical: space.md },
  words: { flex: 1, gap: space.xs },
});
