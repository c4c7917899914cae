import { Button } from '../../components/Button';
import { Initials } from '../../components/Initials';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSnackbar } from '../../components/useSnackbar';
import { useBlocks, useUnblock } from '../../services/moderation';

function BlockedPerson({ personRef, name }) {
  const snackbar = useSnackbar();
  const unblock = useUnblock();
  async function lift() {
    await unblock.mutateAsync(personRef);
    snackbar(`${name} is unblocked`, { tone: 'good' });
  }
  return (
    <Row
      left={<Initials round name={name} id={personRef} />}
      title={name}
      action={
        <Button
          small
          needsNetwork
          kind="secondary"
          label="Unblock"
          spokenLabel={`Unblock ${name}`}
          onPress={lift}
        />
      }
    />
  );
}

export function BlockedPeople() {
  const blocks = useBlocks();
  return (
    <Screen scroll={false}>
      <List
        rows
        query={blocks}
        keyOf={({ personRef }) => personRef}
        renderItem={(person) => <BlockedPerson {...person} />}
        header={
          blocks.data?.length > 0 && (
            <Text colour="quiet">
              {"You don't see these people's messages in this club. They aren't told."}
            </Text>
          )
        }
        empty={{
          icon: 'account-check-outline',
          title: 'Nobody is blocked',
          message: 'To block someone, tap one of their messages.',
        }}
      />
    </Screen>
  );
}
