import { LIMITS } from '#rules/limits.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/Input';
import { OfflineBar } from '../../components/OfflineBar';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useExportPeople } from '../../services/importing';
import { useOnline } from '../../utils/online';
import { pickFile } from '../../utils/pickFile';
import { ColumnGuide } from './ColumnGuide';

const WAYS = [
  { value: 'file', label: 'From a file' },
  { value: 'paste', label: 'Paste rows' },
];
const MOST = `${LIMITS.importRows.toLocaleString('en-GB')} rows and ${LIMITS.importBytes / 2 ** 20}\u00a0MB`;

function PasteBox({ value, onChange }) {
  return (
    <Field label="Rows" hint="Copy them from your spreadsheet, with their headings.">
      <Input
        multiline
        aria-label="Rows"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={'Name, E-mail, Role\nJo Patel, jo@example.org, Coach'}
        value={value}
        onChangeText={onChange}
        inputStyle={styles.rows}
      />
    </Field>
  );
}

export function ChooseSource({ pasted, onPaste, onChoose }) {
  const online = useOnline();
  const exportPeople = useExportPeople();
  const [way, setWay] = useState(pasted ? 'paste' : 'file');
  const [refusal, setRefusal] = useState(null);
  useLeaveGuard(pasted);

  // A refusal says how to mend the file, so it stays on the page.
  async function offer(title, choose) {
    setRefusal(null);
    await choose().catch(({ message }) => setRefusal({ way, title, message }));
  }

  async function chooseFile() {
    const file = await pickFile();
    if (!file) return;
    await offer(`${file.name} was not read`, async () => {
      if (file.size > LIMITS.importBytes) throw new Error(`An import can hold up to ${MOST}`);
      await onChoose({ fileName: file.name, body: await file.read() });
    });
  }

  const checkRows = () => offer('These rows were not read', () => onChoose({ body: pasted }));
  const action =
    way === 'file'
      ? { icon: 'file-upload-outline', label: 'Choose a file', onPress: chooseFile }
      : { label: 'Check these rows', disabled: !pasted.trim(), onPress: checkRows };

  return (
    <Screen footer={<Button key={way} needsNetwork {...action} />}>
      {!online && <OfflineBar />}
      <Segmented label="Where the people are" options={WAYS} value={way} onChange={setWay} />
      {refusal?.way === way && <Banner tone="bad" title={refusal.title} message={refusal.message} />}
      <Card>
        {way === 'paste' ? (
          <PasteBox value={pasted} onChange={onPaste} />
        ) : (
          <EmptyState
            compact
            icon="table-account"
            title="Bring the list you already keep"
            message={`Save it as “CSV UTF-8”, up to ${MOST}. You see who will be invited before anything is sent.`}
          />
        )}
      </Card>
      <ColumnGuide />
      <Card rows>
        <Row
          needsNetwork
          chevron={false}
          icon="download-outline"
          title="Export people"
          subtitle="Everyone here or invited, in a file that imports again"
          onPress={exportPeople}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { height: 180, paddingVertical: 12, textAlignVertical: 'top' },
});
