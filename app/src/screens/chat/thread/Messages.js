import { localDay } from '#rules/dates.js';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { usePress } from '../../../components/usePress';
import { useAccount } from '../../../context/AccountContext';
import { useClub } from '../../../context/ClubContext';
import { colours, radius, shadows, space } from '../../../theme';
import { useOnline } from '../../../utils/online';
import { useNow } from '../../../utils/useNow';
import { Bubble } from './Bubble';
import { entriesOf, isUnread } from './entries';
import { Timeline } from './Timeline';

const AWAY_FROM = 160;

const Entry = memo(function Entry({ day, isFirstUnread, ...bubble }) {
  return (
    <View style={[layout.column, styles.entry]}>
      {day ? (
        <Text heading variant="meta" colour="navy" style={styles.day}>
          {day}
        </Text>
      ) : null}
      {isFirstUnread && (
        <View style={styles.unread}>
          <View style={styles.rule} />
          <Text variant="band">New messages</Text>
          <View style={styles.rule} />
        </View>
      )}
      <Bubble {...bubble} />
    </View>
  );
});

const audienceOf = ({ kind }) =>
  kind === 'announcements'
    ? 'News from the committee, for everyone in the club.'
    : 'Anyone in the club can read this thread. Those who are booked, coaching or have written here are notified.';

function Beginning({ thread, isEmpty }) {
  const isNews = thread.kind === 'announcements';
  if (!isEmpty) {
    return (
      <Text variant="meta" centre style={styles.top}>
        {audienceOf(thread)}
      </Text>
    );
  }
  return (
    <EmptyState
      icon={isNews ? 'bullhorn-outline' : 'forum-outline'}
      title={isNews ? 'No announcements yet' : 'No messages yet'}
      message={audienceOf(thread)}
    />
  );
}

/** Fixed once the thread has loaded, so that the line stays put while its messages are being read. */
function useFirstUnreadId(thread, items, isFresh) {
  const { user } = useAccount();
  const [id, setId] = useState();
  if (isFresh && id === undefined)
    setId(items.findLast((message) => isUnread(message, thread, user.id))?.id ?? null);
  return id;
}

/** A thread's messages, with the way back to the latest for a reader who is `away` from it. */
export function Messages({
  timeline,
  thread,
  transcript,
  unsent,
  isFresh,
  away,
  onAway,
  onChoose,
  onReadOlder,
}) {
  const { timeZone } = useClub();
  const online = useOnline();
  const [readOlder, busy] = usePress(onReadOlder);
  const { items, hasOlder } = transcript;
  const firstUnreadId = useFirstUnreadId(thread, items, isFresh);
  const entries = entriesOf([...unsent, ...items], {
    userId: useAccount().user.id,
    timeZone,
    today: localDay(useNow(), timeZone),
    firstUnreadId,
  });

  const top = hasOlder ? (
    <Button
      small
      needsNetwork
      kind="text"
      label="Earlier messages"
      busy={busy}
      onPress={readOlder}
      style={styles.top}
    />
  ) : (
    <Beginning thread={thread} isEmpty={entries.length === 0} />
  );

  return (
    <View style={layout.fill}>
      <Timeline
        ref={timeline}
        entries={entries}
        renderEntry={(entry) => <Entry {...entry} onChoose={onChoose} />}
        top={top}
        startId={firstUnreadId}
        onMove={(distance) => onAway(distance > AWAY_FROM)}
        onNearTop={() => hasOlder && online && readOlder()}
      />
      {away && (
        <View style={[layout.column, styles.corner]}>
          <View style={styles.jump}>
            <IconButton
              icon="chevron-double-down"
              label="Go to the latest message"
              onPress={() => timeline.current.showLatest()}
            />
            <Badge count={thread.unread} style={styles.count} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.md },
  top: { alignSelf: 'center', maxWidth: 340, marginTop: space.lg, marginHorizontal: space.gutter },
  day: {
    alignSelf: 'center',
    overflow: 'hidden',
    marginTop: space.lg,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colours.chip,
    fontWeight: '600',
  },
  unread: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: space.md },
  rule: { flex: 1, height: 1.5, backgroundColor: colours.gold },
  corner: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'flex-end',
    padding: space.gutter,
    pointerEvents: 'box-none',
  },
  jump: { borderRadius: radius.round, backgroundColor: colours.card, ...shadows.raised },
  count: { position: 'absolute', top: -space.sm, right: -space.xs, pointerEvents: 'none' },
});
