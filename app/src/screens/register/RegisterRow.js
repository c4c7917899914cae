import { formatTime } from '#rules/dates.js';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Initials } from '../../components/Initials';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useWide } from '../../components/useWide';
import { useConnection } from '../../context/AccountContext';
import { useClub } from '../../context/ClubContext';
import { space } from '../../theme';
import { MarkToggle } from './MarkToggle';
import { takerName } from './words';

// With less room than this for the name, the keys drop below it.
const NAME_ROOM = 100;

function stateOf({ line, local }, userId, timeZone) {
  if (local?.refused) return { icon: 'alert-circle', colour: 'bad', words: 'Refused', detail: local.refused };
  if (local?.unstored)
    return { icon: 'alert-circle', colour: 'bad', words: 'Not stored', detail: 'Keep the app open' };
  if (local) {
    return {
      icon: 'cellphone',
      colour: 'waiting',
      words: 'Local',
      detail: local.tap ? 'Not saved yet' : 'Waiting to sync',
    };
  }
  if (!line.mark) return { icon: 'circle-outline', colour: 'body', words: 'Booked', detail: 'Not marked' };
  const detail = `${formatTime(line.takenAt, timeZone)} by ${takerName(line, userId)}`;
  return { icon: 'cloud-check', colour: 'good', words: 'Synced', detail };
}

/** Takes the fields of a row from rowsOf. It is drawn again only when one of them changes. */
export const RegisterRow = memo(function RegisterRow({ onMark, ...row }) {
  const { personRef, name, mark, line, local } = row;
  const { userId } = useConnection();
  const { icon, colour, words, detail } = stateOf(row, userId, useClub().timeZone);
  const nameRoom = NAME_ROOM * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {useWide() && <Initials round id={personRef} name={name} size={44} style={styles.initials} />}
      <View style={[styles.words, { flexBasis: nameRoom }]}>
        <Text variant="section" colour="strong">
          {name}
        </Text>
        <View style={styles.state}>
          <Icon name={icon} size={14} colour={colour} />
          <Text variant="meta" colour={colour} style={styles.bold}>
            {words}
          </Text>
          <Text
            variant="meta"
            colour="body"
            numberOfLines={local?.refused ? undefined : 1}
            style={{ flexGrow: 1, flexBasis: nameRoom }}
          >
            {detail}
          </Text>
        </View>
      </View>
      <MarkToggle name={name} value={mark} onChange={(chosen) => onMark([row], chosen)} />
      {line?.overturned && (
        <Pill
          tone="waiting"
          icon="swap-horizontal"
          label={`Was marked absent by ${takerName(line.overturned, userId)}`}
          style={styles.dispute}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  initials: { marginRight: space.xs },
  // Beside the keys it takes nearly all the spare room. Below it, they take the whole line.
  words: { flexGrow: 5, flexShrink: 1, maxWidth: '100%' },
  // It is as tall in every state but a refusal, so that a tap moves no row from under the thumb.
  state: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  bold: { fontWeight: '700' },
  dispute: { width: '100%' },
});
