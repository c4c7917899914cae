import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { Initials } from '../../components/Initials';
import { List } from '../../components/List';
import { RolePill } from '../../components/RolePill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useClubs } from '../../context/ClubContext';
import { useOpen } from '../../navigation/useOpen';
import { WaysIn } from '../picker/WaysIn';
import { useAskToLeave } from './useAskToLeave';

export function MyClubs() {
  const { clubs, query } = useClubs();
  const open = useOpen();
  const askToLeave = useAskToLeave();
  const [chosen, setChosen] = useState(null);
  const opening = (screen) => () => open(screen, { clubId: chosen.id });

  return (
    <Screen scroll={false}>
      <List
        rows
        query={query}
        items={clubs}
        renderItem={(club) => (
          <Row
            left={<Initials id={club.id} name={club.name} />}
            title={club.name}
            onPress={() => setChosen(club)}
          >
            <RolePill role={club.role} />
          </Row>
        )}
        empty={{ title: "You're not in any club yet", message: 'Join one with its code, or start your own.' }}
        footer={<WaysIn title="Add a club" />}
      />
      <ActionSheet
        visible={chosen}
        title={chosen?.name}
        onClose={() => setChosen(null)}
        actions={[
          { icon: 'arrow-right', label: 'Open the club', onPress: opening('Club') },
          { icon: 'help-circle-outline', label: 'What can I do here?', onPress: opening('Permissions') },
          {
            icon: 'exit-run',
            label: 'Leave this club',
            danger: true,
            needsNetwork: true,
            onPress: () => askToLeave(chosen),
          },
        ]}
      />
    </Screen>
  );
}
