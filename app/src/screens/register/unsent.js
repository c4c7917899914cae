// How the rest of the app shows that marks have not reached their club.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { useLocalMarks } from '../../services/marks';
import { radius, space } from '../../theme';
import { reasonWords, refusedWords, waitingWords } from './words';

/** For the header, about every club. */
export function UnsentButton() {
  const navigation = useNavigation();
  const { all, waiting, refused } = useLocalMarks();
  if (all.length === 0) return null;
  const look =
    refused.length > 0
      ? {
          kind: 'destroy',
          icon: 'cloud-alert',
          label: `${refused.length}`,
          spokenLabel: refusedWords(refused),
        }
      : {
          kind: 'gold',
          icon: 'cloud-upload',
          label: `${waiting.length}`,
          spokenLabel: waitingWords(waiting),
        };
  return <Button small {...look} onPress={() => navigation.navigate('UnsentMarks')} style={styles.button} />;
}

/** For a row about one club or one session. */
export function UnsentPills({ clubId, sessionId, style }) {
  const { waiting, refused } = useLocalMarks({ clubId, sessionId });
  return (
    <>
      {waiting.length > 0 && (
        <Pill tone="waiting" icon="cloud-upload" label={waitingWords(waiting)} style={style} />
      )}
      {refused.length > 0 && (
        <Pill tone="bad" icon="cloud-alert" label={refusedWords(refused)} style={style} />
      )}
    </>
  );
}

/** About one session, or every club. */
export function RefusedBanner({ sessionId }) {
  const navigation = useNavigation();
  const { refused } = useLocalMarks({ sessionId });
  if (refused.length === 0) return null;
  return (
    <Banner
      tone="bad"
      title={refusedWords(refused)}
      message={reasonWords(refused.map((mark) => mark.refused))}
      action={{ label: 'See unsent marks', onPress: () => navigation.navigate('UnsentMarks') }}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: 'auto', gap: space.xs, paddingHorizontal: 10, borderRadius: radius.round },
});
