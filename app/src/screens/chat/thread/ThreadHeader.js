import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { Pill } from '../../../components/Pill';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useSnackbar } from '../../../components/useSnackbar';
import { useClub } from '../../../context/ClubContext';
import { useSetMuted } from '../../../services/threads';
import { colours, space } from '../../../theme';
import { useNow } from '../../../utils/useNow';
import { dayAndTime } from '../../../utils/words';

export function MuteButton({ threadId, muted }) {
  const snackbar = useSnackbar();
  const setMuted = useSetMuted(threadId);
  async function toggle() {
    await setMuted.mutateAsync(!muted);
    snackbar(muted ? 'This thread is no longer muted' : "Muted. You won't be notified of this thread");
  }
  return (
    <IconButton
      onNavy
      needsNetwork
      icon={muted ? 'bell-off' : 'bell-outline'}
      colour={muted ? 'gold' : 'onNavy'}
      label={muted ? 'Unmute this thread' : 'Mute this thread'}
      onPress={toggle}
    />
  );
}

/** Says which week's session the thread is about, and opens it. */
export function SessionLink({ thread: { subjectId, startsAt, venue, sessionStatus } }) {
  const navigation = useNavigation();
  const when = dayAndTime(startsAt, useNow(), useClub().timeZone);
  const open = () => navigation.navigate('SessionDetail', { sessionId: subjectId }, { pop: true });
  return (
    <Tappable onPress={open} style={styles.strip}>
      <View style={[layout.column, styles.line]}>
        <Icon name="calendar-clock-outline" size={18} colour="goldText" />
        <Text variant="label" colour="navy" numberOfLines={1} style={layout.fill}>
          {when}
          <Text colour="quiet">{` · ${venue}`}</Text>
        </Text>
        {sessionStatus === 'cancelled' && <Pill tone="bad" label="Cancelled" />}
        <Icon name="chevron-right" colour="outline" />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    borderBottomWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.card,
    outlineOffset: -2,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: space.touch,
    paddingHorizontal: space.gutter,
  },
});
