import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { List } from '../../components/List';
import { OfflineBar } from '../../components/OfflineBar';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePress } from '../../components/usePress';
import { useSnackbar } from '../../components/useSnackbar';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useImport } from '../../services/importing';
import { useOnline } from '../../utils/online';
import { counted } from '../../utils/words';
import { DateQuestion } from './DateQuestion';
import { ImportedRow, ProblemRow } from './PreviewRows';
import { useAskToSend } from './useAskToSend';

const NOT_SENT = { title: 'Leave this import?', message: 'No invitations have been sent.' };

function groupsOf({ people, problems }) {
  const isNew = ({ outcome }) => outcome === 'new';
  return [
    { label: 'Problems', heading: 'Left out until mended', items: problems },
    { label: 'New', heading: 'Will be invited', items: people.filter(isNew) },
    {
      label: 'Already here',
      heading: 'Already here or invited',
      items: people.filter((each) => !isNew(each)),
    },
  ].filter(({ items }) => items.length > 0);
}

/** A new child whose parent is invited already joins that invitation, so nothing is sent. */
function wordsFor({ people, invitations }) {
  const sending = counted(invitations, 'invitation');
  if (invitations > 0) return { action: `Send ${sending}`, done: `${sending} sent` };
  const count = people.filter(({ outcome }) => outcome === 'new').length;
  const children = counted(count, 'child', 'children');
  return count > 0 ? { action: `Add ${children}`, done: `${children} added to open invitations` } : null;
}

function Source({ source: { fileName }, report: { people, unusedColumns }, onBack }) {
  return (
    <Card rows>
      <Row
        lines={2}
        icon={fileName ? 'file-delimited-outline' : 'content-paste'}
        title={fileName ?? 'Pasted rows'}
        subtitle={`${counted(people.length, 'person', 'people')} found`}
        action={<Button small kind="secondary" label="Change" onPress={onBack} />}
      >
        {unusedColumns.length > 0 && (
          <Text variant="meta" numberOfLines={3}>{`Columns not used: ${unusedColumns.join(', ')}`}</Text>
        )}
      </Row>
    </Card>
  );
}

export function Preview({ source, report, onChange, onBack }) {
  const navigation = useNavigation();
  const online = useOnline();
  const snackbar = useSnackbar();
  const askToSend = useAskToSend();
  const importing = useImport();
  const [shown, setShown] = useState('All');
  const [answer, answering] = usePress((dateOrder) => onChange({ ...source, dateOrder }));
  const words = wordsFor(report);
  const unanswered = Boolean(report.dateQuestion && !source.dateOrder);
  useLeaveGuard(words && (importing.isIdle || importing.isError), NOT_SENT);

  async function send() {
    if (!(await askToSend(report, words.action))) return;
    const done = await importing.mutateAsync(source);
    navigation.popTo('People');
    snackbar(wordsFor(done)?.done ?? 'Everyone had been invited already', { tone: 'good' });
  }

  const groups = groupsOf(report);
  const chosen = groups.find(({ label }) => label === shown);
  const filters = groups.map(({ label, items }) => ({ value: label, label, count: items.length }));
  const header = (
    <>
      {!online && <OfflineBar />}
      <Source source={source} report={report} onBack={onBack} />
      {report.dateQuestion && (
        <DateQuestion
          question={report.dateQuestion}
          answer={source.dateOrder}
          disabled={answering}
          onAnswer={answer}
        />
      )}
      {groups.length > 1 && (
        <Chips
          wrap
          label="Show"
          options={[{ value: 'All', label: 'All' }, ...filters]}
          value={chosen?.label ?? 'All'}
          onChange={setShown}
        />
      )}
    </>
  );
  const label = unanswered ? 'Answer the date question first' : (words?.action ?? 'Nobody new to invite');

  return (
    <Screen
      scroll={false}
      footer={
        <Button needsNetwork label={label} disabled={unanswered || answering || !words} onPress={send} />
      }
    >
      <List
        rows
        header={header}
        items={(chosen ? [chosen] : groups).flatMap(({ heading, items }) =>
          items.map((item) => ({ ...item, heading })),
        )}
        keyOf={(item, index) => index}
        sectionOf={({ heading }) => heading}
        renderItem={(item) => (item.message ? <ProblemRow problem={item} /> : <ImportedRow person={item} />)}
      />
    </Screen>
  );
}
