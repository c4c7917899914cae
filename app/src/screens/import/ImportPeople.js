import { useState } from 'react';
import { usePreviewImport } from '../../services/importing';
import { ChooseSource } from './ChooseSource';
import { Preview } from './Preview';

export function ImportPeople() {
  const preview = usePreviewImport();
  const [checked, setChecked] = useState(null);
  // Kept here, so that someone who goes back to mend a line finds their rows.
  const [pasted, setPasted] = useState('');

  /** A source is `{ fileName, body, dateOrder }`. Pasted rows have no file name. */
  const check = async (source) => setChecked({ source, report: await preview.mutateAsync(source) });

  if (!checked) return <ChooseSource pasted={pasted} onPaste={setPasted} onChoose={check} />;
  return <Preview {...checked} onChange={check} onBack={() => setChecked(null)} />;
}
