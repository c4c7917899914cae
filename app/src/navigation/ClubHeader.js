import { ROLE_NAMES } from '#rules/permissions.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Initials } from '../components/Initials';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useClub, useClubs } from '../context/ClubContext';
import { ClubPickerSheet } from '../screens/picker/ClubPickerSheet';
import { UnsentButton } from '../screens/register/unsent';
import { colours, radius, space } from '../theme';
import { HeaderBar } from './HeaderBar';
import { ProfileButton } from './ProfileButton';

function Switcher({ onPress }) {
  const club = useClub();
  const role = ROLE_NAMES[club.role];
  const unreadElsewhere = useClubs().clubs.some((other) => other.id !== club.id && other.unread > 0);
  const label = `Switch club. ${club.name}, ${role}${unreadElsewhere ? '. Unread messages in another club' : ''}`;

  return (
    <Tappable onNavy label={label} aria-haspopup="dialog" onPress={onPress} style={styles.switcher}>
      <View>
        <Initials gold name={club.name} />
        <Badge dot={unreadElsewhere} style={styles.dot} />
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
  return (
    <>
      <HeaderBar>
        <Switcher onPress={() => setPicking(true)} />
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
