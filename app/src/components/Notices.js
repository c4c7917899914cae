import { useNavigation } from '@react-navigation/native';
import { Card } from './Card';
import { Row } from './Row';

/** Things that wait on someone. Each is a Row's props, with an `id` and the `[screen, params]` it `opens`. */
export function Notices({ notices }) {
  const navigation = useNavigation();
  if (notices.length === 0) return null;
  return (
    <Card rows>
      {notices.map(({ id, opens, ...row }) => (
        <Row key={id} tone="waiting" onPress={() => navigation.navigate(...opens)} {...row} />
      ))}
    </Card>
  );
}
