import { dayHeading, localDay } from '#rules/dates.js';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useClub } from '../../context/ClubContext';
import { useClubLog } from '../../services/clubs';
import { space } from '../../theme';
import { useNow } from '../../utils/useNow';
import { timeOf } from '../../utils/words';
import { wordEntry } from './logWords';

function LogEntry({ entry, club }) {
  const { icon, tone, sentence } = wordEntry(entry, club);
  return (
    <View style={styles.entry}>
      <IconTile icon={icon} tone={tone} size={36} />
      <View style={layout.fill}>
        <Text colour="strong">{sentence}</Text>
        <Text variant="meta">{timeOf(entry.at, club.timeZone)}</Text>
      </View>
    </View>
  );
}

export function ClubLog() {
  const club = useClub();
  const today = localDay(useNow(), club.timeZone);
  return (
    <Screen scroll={false}>
      <List
        rows
        query={useClubLog()}
        sectionOf={({ at }) => dayHeading(localDay(at, club.timeZone), today)}
        renderItem={(entry) => <LogEntry entry={entry} club={club} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
  },
});
