import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useSnackbar } from '../../components/useSnackbar';
import { useMarkQueue } from '../../services/marks';
import { space } from '../../theme';
import { isOnline } from '../../utils/online';
import { counted } from '../../utils/words';
import { NOT_STORED, refusedWords, waitingWords } from './words';

function progressOf({ rows, unsaved, local: { all, waiting, refused } }) {
  const unstored = all.filter((mark) => mark.unstored).length;
  if (unstored > 0) return ['alert-circle', 'bad', `${counted(unstored, 'mark')} not stored`];
  if (unsaved > 0) return ['cellphone', 'navy', `${counted(unsaved, 'mark')} to save`];
  if (waiting.length > 0) return ['cloud-upload', 'waiting', waitingWords(waiting)];
  if (refused.length > 0) return ['alert-circle', 'bad', refusedWords(refused)];
  if (rows.some(({ mark }) => mark)) return ['cloud-check', 'good', 'All marks synced'];
  return ['gesture-tap', 'navy', 'Works with or without a signal'];
}

/** Takes what useMarking gives. */
export function SaveBar({ marking }) {
  const queue = useMarkQueue();
  const snackbar = useSnackbar();
  const [icon, colour, words] = progressOf(marking);
  const rest = marking.rows.filter(({ mark, walkIn }) => !mark && !walkIn);

  async function save() {
    if (!(await queue.save())) snackbar(NOT_STORED.title, { tone: 'bad' });
    else if (marking.local.waiting.length === 0) snackbar('There is nothing new to save');
    else if (!isOnline()) snackbar("Saved on this device. It will sync when you're back online.");
  }

  return (
    <>
      <View style={styles.progress}>
        <Icon name={icon} size={18} colour={colour} />
        <Text role="status" variant="label" colour={colour} style={layout.fill}>
          {words}
        </Text>
        {marking.unsaved > 0 && <Button small kind="text" icon="undo" label="Undo" onPress={queue.undo} />}
      </View>
      <View style={layout.wrap}>
        <Button
          kind="secondary"
          label="Mark the rest present"
          disabled={rest.length === 0}
          onPress={() => marking.mark(rest, 'present')}
          style={styles.button}
        />
        <Button label="Save" onPress={save} style={[styles.button, styles.save]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: space.touch,
    marginVertical: -space.sm,
  },
  button: { flexGrow: 1, minHeight: space.fab, paddingHorizontal: space.md },
  save: { flexGrow: 6 },
});
