import { Row } from '../../components/Row';
import { useDownloadMyData } from '../../services/profile';

export function DownloadRow() {
  const download = useDownloadMyData();
  return (
    <Row
      needsNetwork
      chevron={false}
      icon="download-outline"
      title="Download my data"
      subtitle="Your family's records, in one file"
      onPress={download}
    />
  );
}
