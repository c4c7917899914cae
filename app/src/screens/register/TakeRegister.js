import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useKeptRegisters } from '../../services/registers';
import { useNow } from '../../utils/useNow';
import { KeptRegister } from './KeptRegister';

export function TakeRegister({ sessionId, quiet }) {
  const navigation = useNavigation();
  return (
    <Button
      kind={quiet ? 'secondary' : 'gold'}
      icon="clipboard-check-outline"
      label="Take Register"
      onPress={() => navigation.navigate('Register', { sessionId })}
    />
  );
}

/** A session and its Take Register, drawn from the device alone. `onPress` is for the session's row. */
export function RegisterCard({ sessionId, onPress }) {
  const now = useNow();
  const register = useKeptRegisters().data?.find(({ id }) => id === sessionId);
  if (!register) return null;
  return (
    <Card>
      <KeptRegister bare register={register} now={now} onPress={onPress} />
      <TakeRegister sessionId={sessionId} />
    </Card>
  );
}
