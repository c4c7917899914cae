import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Initials } from '../../components/Initials';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { useClub } from '../../context/ClubContext';
import { colours, radius, space } from '../../theme';
import { dayAndTime } from '../../utils/words';
import { authorOf, dayOrTime, DELETED } from './words';

const TILE = 48;

function previewOf({ kind, latest }, user) {
  if (!latest) return kind === 'announcements' ? 'News from the committee' : 'No messages yet';
  if (latest.deletedAt) return DELETED;
  const author = latest.authorId === user.id ? 'You' : (latest.authorName?.split(' ')[0] ?? authorOf(latest));
  return `${author}: ${latest.body.replace(/\s+/g, ' ')}`;
}

function Tile({ kind, title }) {
  if (kind !== 'announcements') return <Initials name={title} size={TILE} />;
  return (
    <View style={styles.loudhailer}>
      <Icon name="bullhorn" size={26} colour="gold" />
    </View>
  );
}

export function ThreadRow({ thread, now }) {
  const navigation = useNavigation();
  const { user } = useAccount();
  const { timeZone } = useClub();
  const { id, title, startsAt, sessionStatus, latest, muted, unread } = thread;
  // Where the title would get less room than this, the time drops below it.
  const leastTitle = 112 * useWindowDimensions().fontScale;
  const calling = unread > 0 && !muted;

  return (
    <Tappable onPress={() => navigation.navigate('Thread', { threadId: id })} style={styles.row}>
      <Tile {...thread} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="cardTitle" numberOfLines={2} style={[styles.title, { flexBasis: leastTitle }]}>
            {title}
          </Text>
          {latest ? (
            <Text variant="meta" colour={calling ? 'navy' : 'quiet'} style={calling && styles.strong}>
              {dayOrTime(latest.sentAt, now, timeZone)}
            </Text>
          ) : null}
        </View>
        {startsAt ? (
          <Text variant="meta" colour="goldText" style={styles.strong}>
            {dayAndTime(startsAt, now, timeZone)}
            {sessionStatus === 'cancelled' && ' · Cancelled'}
          </Text>
        ) : null}
        <View style={styles.line}>
          <Text
            colour={calling ? 'strong' : 'quiet'}
            numberOfLines={startsAt ? 1 : 2}
            style={[layout.fill, latest?.deletedAt && styles.deleted]}
          >
            {previewOf(thread, user)}
          </Text>
          {muted && (
            <View accessible role="img" aria-label="Muted">
              <Icon name="bell-off" size={18} colour="outline" />
            </View>
          )}
          {!startsAt && <Icon name="pin" size={18} colour="outline" />}
          <Badge count={unread} gold={muted} />
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
  loudhailer: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE,
    height: TILE,
    borderRadius: radius.pill,
    backgroundColor: colours.navy,
  },
  words: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  title: { flexGrow: 1, flexShrink: 1 },
  strong: { fontWeight: '600' },
  deleted: { fontStyle: 'italic' },
});
