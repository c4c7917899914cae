import { ROLE_NAMES } from '#rules/permissions.js';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Initials } from '../components/Initials';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useDismissSnackbar } from '../components/useSnackbar';
import { useClub, useClubs } from '../context/ClubContext';
import { ClubPickerSheet } from '../screens/picker/ClubPickerSheet';
import { UnsentButton } from '../screens/register/unsent';
import { colours, radius, space } from '../theme';
import { useFrame } from './FrameContext';
import { HeaderBar } from './HeaderBar';
import { ProfileButton } from './ProfileButton';

/** A switch takes away the button that had a browser's focus, so the next club's takes it over. */
function useFocusAfterSwitch(clubId) {
  const button = useRef(null);
  const { whereabouts } = useFrame();
  const [switched] = useState(() => ![null, clubId].includes(whereabouts.activeClubId()));
  useEffect(() => {
    if (switched && Platform.OS === 'web') button.current.focus();
  }, [switched]);
  return button;
}

function Switcher({ onPress }) {
  const club = useClub();
  const role = ROLE_NAMES[club.role];
  const { clubs, invitations } = useClubs();
  const button = useFocusAfterSwitch(club.id);
  const news = [
    clubs.some((other) => other.id !== club.id && other.unread > 0) && 'Unread messages in another club',
    invitations.length > 0 && 'An invitation is waiting',
  ].filter(Boolean);
  const label = ['Switch club', `${club.name}, ${role}`, ...news].join('. ');

  return (
    <Tappable
      ref={button}
      onNavy
      label={label}
      aria-haspopup="dialog"
      onPress={onPress}
      style={styles.switcher}
    >
      <View>
        <Initials gold name={club.name} />
        <Badge dot={news.length > 0} style={styles.dot} />
      </View>
      <View style={styles.words}>
        <Text variant="section" colour="onNavy" numberOfLines={1}>
          {club.name}
        </Text>
        <Text variant="meta" colour="quietOnNavy" numberOfLines={1}>
          {role}
        </Text>
      </View>
      <Icon name="chevron-down" colour="gold" />
    </Tappable>
  );
}

/** The header of every tab. */
export function ClubHeader() {
  const [picking, setPicking] = useState(false);
  const dismissSnackbar = useDismissSnackbar();

  // A snackbar from outside the club's screens, such as its welcome, may be about this club too.
  function pick() {
    dismissSnackbar();
    setPicking(true);
  }

  return (
    <>
      <HeaderBar>
        <Switcher onPress={pick} />
        <UnsentButton />
        <ProfileButton />
      </HeaderBar>
      {picking && <ClubPickerSheet onClose={() => setPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  words: { flexShrink: 1 },
  dot: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colours.onNavy,
  },
});
