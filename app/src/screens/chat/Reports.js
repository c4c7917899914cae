import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Initials } from '../../components/Initials';
import { layout } from '../../components/layout';
import { List } from '../../components/List';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useConfirm } from '../../components/useConfirm';
import { useSnackbar } from '../../components/useSnackbar';
import { useClub } from '../../context/ClubContext';
import { useReports, useSettleReport } from '../../services/moderation';
import { colours, radius, space } from '../../theme';
import { useNow } from '../../utils/useNow';
import { dayAndTime } from '../../utils/words';
import { authorOf, deletionQuestion } from './words';

const FILTERS = [
  { value: false, label: 'To look at' },
  { value: true, label: 'Settled' },
];

function Outcome({ status, deletedAt }) {
  if (status === 'removed') return <Pill tone="bad" label="Message removed" />;
  if (status === 'dismissed') return <Pill tone="quiet" label="Report dismissed" />;
  return deletedAt && <Pill tone="quiet" label="Deleted by its author" />;
}

function Decision({ id, deletedAt }) {
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const settle = useSettleReport(id);

  async function remove() {
    if (!(await confirm(deletionQuestion('Remove')))) return;
    await settle.mutateAsync('removed');
    snackbar('Message removed');
  }
  async function dismiss() {
    await settle.mutateAsync('dismissed');
    snackbar('Report dismissed');
  }

  const shared = { small: true, needsNetwork: true, style: layout.grow };
  return (
    <View style={layout.wrap}>
      <Button kind="secondary" label="Dismiss" onPress={dismiss} {...shared} />
      {!deletedAt && <Button kind="danger" label="Remove message" onPress={remove} {...shared} />}
    </View>
  );
}

function ReportCard({ report, now }) {
  const navigation = useNavigation();
  const { timeZone } = useClub();
  const { authorId, threadId, threadTitle, sentAt, body, reporterName, reason, status } = report;
  return (
    <Card>
      <Row
        bare
        left={<Initials round name={authorOf(report)} id={authorId} />}
        title={authorOf(report)}
        subtitle={`${threadTitle} · ${dayAndTime(sentAt, now, timeZone)}`}
        onPress={() => navigation.navigate('Thread', { threadId })}
      />
      <View style={styles.quote}>
        <Text variant="message">{body}</Text>
      </View>
      <Text colour="quiet">{`Reported by ${reporterName ?? 'a former member'}${reason && `: “${reason}”`}`}</Text>
      <Outcome {...report} />
      {status === 'open' && <Decision {...report} />}
    </Card>
  );
}

export function Reports() {
  const now = useNow();
  const [settled, setSettled] = useState(false);
  return (
    <Screen
      scroll={false}
      top={<Chips label="Show" options={FILTERS} value={settled} onChange={setSettled} />}
    >
      <List
        query={useReports(settled ? { settled } : {})}
        renderItem={(report) => <ReportCard report={report} now={now} />}
        empty={{
          icon: 'shield-check-outline',
          title: settled ? 'Nothing settled yet' : 'Nothing to look at',
          message: 'When someone reports a message, the committee gets an e-mail and settles it here.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  quote: {
    padding: space.md,
    borderRadius: radius.bubble,
    borderTopLeftRadius: space.xs,
    backgroundColor: colours.page,
  },
});
