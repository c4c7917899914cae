import { ROLE_NAMES } from '#rules/permissions.js';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Initials } from '../../../components/Initials';
import { Text } from '../../../components/Text';
import { colours, radius, shadows, space, tones } from '../../../theme';
import { authorOf, DELETED } from '../words';
import { LinkedText } from './LinkedText';

const AVATAR = 30;
const TAIL = 4;
const { coach, committee } = ROLE_NAMES;
const OFFICES = { coach, committee };

const MARKS = {
  sent: { icon: 'check', label: 'Sent' },
  sending: { icon: 'clock-outline', label: 'Sending' },
};

function Byline({ message }) {
  const office = OFFICES[message.authorRole];
  return (
    <View style={styles.byline}>
      <Text variant="meta" colour="navy" numberOfLines={1} style={styles.author}>
        {authorOf(message)}
      </Text>
      {office ? (
        <Text variant="pill" colour="goldText">
          {office}
        </Text>
      ) : null}
    </View>
  );
}

function Words({ message: { body, deletedAt, state = 'sent' }, time, onNavy }) {
  const quiet = onNavy ? 'quietOnNavy' : 'quiet';
  return (
    <View style={styles.words}>
      {deletedAt ? (
        <Text colour="quiet" style={styles.italic}>
          {DELETED}
        </Text>
      ) : (
        <LinkedText text={body} colour={onNavy ? 'onNavy' : 'strong'} style={styles.body} />
      )}
      <View style={styles.stamp}>
        <Text variant="pill" colour={quiet} style={styles.time}>
          {time}
        </Text>
        {onNavy && (
          <View accessible role="img" aria-label={MARKS[state].label}>
            <Icon name={MARKS[state].icon} size={13} colour={quiet} />
          </View>
        )}
      </View>
    </View>
  );
}

/** One message. A tap chooses it. So does the button beside it, which is there for a mouse, keys and screen readers. */
export function Bubble({ message, mine, time, opensRun, closesRun, onChoose }) {
  const [pointedAt, setPointedAt] = useState(false);
  const [point, unpoint] = [() => setPointedAt(true), () => setPointedAt(false)];
  const deleted = Boolean(message.deletedAt);
  const failed = message.state === 'failed';
  const choose = deleted ? undefined : () => onChoose(message.id);
  const side = mine ? 'Right' : 'Left';
  const shape = [
    styles.bubble,
    mine && styles.mine,
    failed && styles.failed,
    deleted ? styles.deleted : shadows.card,
    { [`borderBottom${side}Radius`]: TAIL },
    !opensRun && { [`borderTop${side}Radius`]: TAIL },
  ];

  return (
    <View style={opensRun ? styles.apart : styles.close} onPointerEnter={point} onPointerLeave={unpoint}>
      <View style={[styles.line, mine && styles.fromRight]}>
        {!mine && (
          <View style={styles.avatar}>
            {closesRun && (
              <Initials round name={message.authorName ?? '?'} id={message.authorId} size={AVATAR} />
            )}
          </View>
        )}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={choose}
          onLongPress={choose}
          style={({ pressed }) => [shape, pressed && !deleted && styles.pressed]}
        >
          {!mine && opensRun && <Byline message={message} />}
          <Words message={message} time={time} onNavy={mine && !deleted && !failed} />
        </Pressable>
        <View style={styles.margin}>
          {!deleted && (
            <IconButton
              icon={failed ? 'alert-circle' : 'dots-horizontal'}
              colour={(failed && 'bad') || (pointedAt ? 'quiet' : 'clear')}
              label={`Options for ${mine ? 'your' : `${authorOf(message)}'s`} message`}
              onPress={choose}
              onFocus={point}
              onBlur={unpoint}
              style={styles.options}
            />
          )}
        </View>
      </View>
      {failed && (
        <Text variant="meta" colour="bad" style={styles.failure}>
          Not sent. Tap it to try again
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  apart: { paddingTop: 10 },
  close: { paddingTop: 3 },
  line: { flexDirection: 'row' },
  fromRight: { flexDirection: 'row-reverse' },
  avatar: { justifyContent: 'flex-end', width: AVATAR + 6 },
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    maxWidth: 520,
    minHeight: space.touch - 3,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.bubble,
    backgroundColor: colours.card,
    cursor: 'auto',
  },
  mine: { backgroundColor: colours.navy },
  failed: { backgroundColor: colours.badFill },
  deleted: { borderWidth: 1, borderColor: tones.quiet.edge, backgroundColor: colours.clear },
  pressed: { opacity: 0.85 },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  author: { flexShrink: 1, fontWeight: '700' },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: 10 },
  body: { flexShrink: 1 },
  italic: { fontStyle: 'italic' },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: 3, marginLeft: 'auto' },
  time: { fontWeight: '400' },
  margin: { justifyContent: 'center', width: space.touch },
  options: { marginVertical: -space.xs },
  failure: { alignSelf: 'flex-end', paddingTop: 2 },
});
