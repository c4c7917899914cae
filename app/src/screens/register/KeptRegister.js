import { useNavigation } from '@react-navigation/native';
import { DatedRow } from '../../components/DatedRow';
import { Pill, Pills } from '../../components/Pill';
import { counted } from '../../utils/words';
import { UnsentPills } from './unsent';

function progressOf({ listed, marked }) {
  if (marked === 0) return { icon: 'account-multiple', label: `${listed} booked` };
  if (marked < listed) return { icon: 'account-multiple', label: `${marked} of ${listed} marked` };
  return { icon: 'check', tone: 'good', label: `All ${listed} marked` };
}

/** A row that opens one of useKeptRegisters. Other props go to Row. */
export function KeptRegister({ register, now, ...row }) {
  const navigation = useNavigation();
  const { id, disputed } = register;
  return (
    <DatedRow
      session={register}
      now={now}
      onPress={() => navigation.navigate('Register', { sessionId: id })}
      {...row}
    >
      <Pills>
        <Pill {...progressOf(register)} />
        <UnsentPills sessionId={id} />
        {disputed > 0 && (
          <Pill tone="waiting" icon="swap-horizontal" label={`${counted(disputed, 'absence')} overturned`} />
        )}
      </Pills>
    </DatedRow>
  );
}
