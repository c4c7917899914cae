import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Initials } from '../../components/Initials';
import { layout } from '../../components/layout';
import { List } from '../../components/List';
import { MARK_LOOKS } from '../../components/markLooks';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useConfirm } from '../../components/useConfirm';
import { useOpen } from '../../navigation/useOpen';
import { useLocalMarks, useMarkQueue } from '../../services/marks';
import { groupsOf } from '../../utils/groupsOf';
import { counted } from '../../utils/words';
import { reasonWords, refusedWords, waitingWords } from './words';

function Waiting({ marks }) {
  const [{ clubId, sessionId }] = marks;
  const queue = useMarkQueue();
  const open = useOpen();
  return (
    <>
      <Banner
        tone="waiting"
        icon="cloud-upload"
        title={waitingWords(marks)}
        message="Marks go by themselves whenever Hatstand is open and online."
      />
      <View style={layout.wrap}>
        <Button small needsNetwork label="Sync now" onPress={queue.save} style={layout.grow} />
        <Button
          small
          kind="secondary"
          label="Open register"
          onPress={() => open('Register', { clubId, sessionId })}
          style={layout.grow}
        />
      </View>
    </>
  );
}

function Refused({ marks }) {
  const [{ sessionId }] = marks;
  const queue = useMarkQueue();
  const confirm = useConfirm();

  async function discard() {
    const title = `Discard ${counted(marks.length, 'mark')}?`;
    const message = "The club has no copy. You can't undo this.";
    if (await confirm({ title, message, confirmLabel: 'Discard for good', danger: true })) {
      await queue.discardRefused(sessionId);
    }
  }

  return (
    <>
      <Banner
        tone="bad"
        title={refusedWords(marks)}
        message={reasonWords(marks.map(({ refused }) => refused))}
      />
      <View>
        {marks
          .filter(({ name }) => name)
          .sort((a, b) => a.name.localeCompare(b.name))
          .map(({ key, name, mark }) => (
            <Row key={key} bare title={name} right={<Pill {...MARK_LOOKS[mark]} />} />
          ))}
      </View>
      <View style={layout.wrap}>
        <Button
          small
          needsNetwork
          kind="secondary"
          label="Try again"
          onPress={() => queue.retryRefused(sessionId)}
          style={layout.grow}
        />
        <Button small kind="danger" label="Discard" onPress={discard} style={layout.grow} />
      </View>
    </>
  );
}

function UnsentRegister({ of: { clubId, clubName, sessionId, title } }) {
  const { waiting, refused } = useLocalMarks({ sessionId });
  return (
    <Card>
      <Row
        bare
        left={<Initials id={clubId} name={clubName} />}
        title={title ?? 'A register'}
        subtitle={clubName}
      />
      {waiting.length > 0 && <Waiting marks={waiting} />}
      {refused.length > 0 && <Refused marks={refused} />}
    </Card>
  );
}

export function UnsentMarks() {
  return (
    <Screen scroll={false}>
      <List
        items={groupsOf(useLocalMarks().all, ({ sessionId }) => sessionId)}
        keyOf={([{ sessionId }]) => sessionId}
        renderItem={([mark]) => <UnsentRegister of={mark} />}
        empty={{
          icon: 'cloud-check',
          title: 'Nothing is waiting',
          message: 'This device holds no unsent marks.',
        }}
      />
    </Screen>
  );
}
