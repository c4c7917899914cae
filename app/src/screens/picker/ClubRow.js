import { formatMoney } from '#rules/money.js';
import { ROLE_NAMES } from '#rules/permissions.js';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Initials } from '../../components/Initials';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { dayAndTime, dotted, namesOf } from '../../utils/words';
import { UnsentPills } from '../register/unsent';

function whoIsIn({ role, dependants, guardianOnly }) {
  const children = dependants.length > 0 && `${guardianOnly ? 'for' : 'with'} ${namesOf(dependants)}`;
  return dotted(ROLE_NAMES[role], children);
}

function Next({ next: { title, startsAt, duty }, timeZone }) {
  return (
    <View style={styles.next}>
      <Icon name={duty ? 'clipboard-check-outline' : 'calendar-check-outline'} size={16} colour="quiet" />
      <Text variant="meta" numberOfLines={2} style={styles.nextWords}>
        {dotted(dayAndTime(startsAt, new Date(), timeZone), duty ? `Coaching: ${title}` : title)}
      </Text>
    </View>
  );
}

/** A club in the picker, with what it needs of the person: messages, money, and their next booking or duty. */
export function ClubRow({ club, selected, onPress }) {
  return (
    <Row
      left={<Initials id={club.id} name={club.name} size={44} />}
      title={club.name}
      subtitle={whoIsIn(club)}
      lines={2}
      right={club.unread > 0 && <Badge count={club.unread} />}
      selected={selected}
      onPress={onPress}
    >
      {club.next && <Next next={club.next} timeZone={club.timeZone} />}
      {club.unpaid > 0 && (
        <Pill
          tone="waiting"
          label={`${formatMoney(club.unpaid, club.currency)} unpaid`}
          style={styles.pill}
        />
      )}
      <UnsentPills clubId={club.id} style={styles.pill} />
    </Row>
  );
}

const styles = StyleSheet.create({
  next: { flexDirection: 'row', gap: space.xs },
  nextWords: { flex: 1 },
  pill: { marginTop: 2 },
});
