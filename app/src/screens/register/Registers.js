import { Banner } from '../../components/Banner';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useKeptRegisters } from '../../services/registers';
import { useNow } from '../../utils/useNow';
import { KeptRegister } from './KeptRegister';

export function Registers() {
  const now = useNow();
  const query = useKeptRegisters();
  return (
    <Screen scroll={false}>
      <List
        rows
        query={query}
        header={
          query.data?.length > 0 && (
            <Banner
              icon="cellphone-check"
              message="These are on this device, so you can take them with no signal."
            />
          )
        }
        renderItem={(register) => <KeptRegister register={register} now={now} />}
        empty={{
          icon: 'clipboard-check-outline',
          title: 'No registers this week',
          message: 'For an earlier or later one, open its session.',
        }}
      />
    </Screen>
  );
}
