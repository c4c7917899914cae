import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useClub, useClubs } from '../../context/ClubContext';
import { useOpen } from '../../navigation/useOpen';
import { colours, space } from '../../theme';
import { AgendaRow } from './AgendaRow';
import { ClubRow } from './ClubRow';
import { InvitationRow } from './InvitationRow';
import { useWarmClubs } from './useWarmClubs';
import { WAYS_IN } from './WaysIn';

function Footer({ open }) {
  return (
    <View style={styles.footer}>
      <View style={styles.pair}>
        {WAYS_IN.map(({ screen, icon, title }) => (
          <Button
            key={screen}
            small
            kind="secondary"
            icon={icon}
            label={title}
            onPress={() => open(screen)}
            style={styles.half}
          />
        ))}
      </View>
      <Button
        small
        kind="text"
        icon="help-circle-outline"
        label="What can I do here?"
        onPress={() => open('Permissions')}
      />
    </View>
  );
}

/** The picker as a sheet over the open club. */
export function ClubPickerSheet({ onClose }) {
  const navigation = useNavigation();
  const active = useClub();
  const { clubs, invitations } = useClubs();
  const open = useOpen();
  useWarmClubs();

  function switchTo(clubId) {
    onClose();
    if (clubId !== active.id) open('Club', { clubId });
  }

  function stack(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <Sheet visible rows title="Your clubs" onClose={onClose} footer={<Footer open={stack} />}>
      {clubs.map((club) => (
        <ClubRow
          key={club.id}
          club={club}
          selected={club.id === active.id}
          onPress={() => switchTo(club.id)}
        />
      ))}
      <AgendaRow open={stack} />
      {invitations.length > 0 && (
        <Text heading aria-level={3} variant="band" style={styles.band}>
          Invitations
        </Text>
      )}
      {invitations.map((club) => (
        <InvitationRow key={club.id} club={club} open={stack} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  band: {
    marginTop: space.sm,
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    backgroundColor: colours.band,
  },
  footer: { gap: space.xs, marginBottom: -space.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1 },
});
