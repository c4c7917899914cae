import { formatDay, formatInstant, localDay } from '#rules/dates.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useConfirm } from '../../components/useConfirm';
import { useSnackbar } from '../../components/useSnackbar';
import { useSignIns, useSignOutDevice } from '../../services/profile';

const COMPUTER = /Windows|Mac|Chromebook|Linux/;

const thisDeviceFirst = (signIns) => [...signIns].sort((a, b) => b.current - a.current);

function SignOutButton({ signIn: { id, deviceName } }) {
  const signOutDevice = useSignOutDevice();
  const confirm = useConfirm();
  const snackbar = useSnackbar();

  async function signOut() {
    const agreed = await confirm({
      title: `Sign out ${deviceName}?`,
      message: 'It loses access at once, and gets no more notifications.',
      confirmLabel: 'Sign it out',
      danger: true,
    });
    if (!agreed) return;
    await signOutDevice.mutateAsync(id);
    snackbar(`${deviceName} is signed out`, { tone: 'good' });
  }

  return (
    <Button
      small
      needsNetwork
      kind="danger"
      label="Sign out"
      spokenLabel={`Sign out ${deviceName}`}
      onPress={signOut}
    />
  );
}

function DeviceRow({ signIn }) {
  const { deviceName, current, createdAt, lastUsedAt } = signIn;
  return (
    <Row
      icon={COMPUTER.test(deviceName) ? 'laptop' : 'cellphone'}
      title={deviceName}
      right={current && <Pill tone="good" label="In use" />}
      action={!current && <SignOutButton signIn={signIn} />}
    >
      {!current && <Text variant="meta">Used {formatInstant(lastUsedAt)}</Text>}
      <Text variant="meta">Signed in {formatDay(localDay(createdAt))}</Text>
    </Row>
  );
}

export function SignedInDevices({ navigation }) {
  const signIns = useSignIns();
  const items = thisDeviceFirst(signIns.data ?? []);
  const advice =
    items.length > 1 ? (
      <Banner
        icon="shield-check-outline"
        title="Don't recognise one?"
        message="Change your password. That signs out every other device."
        action={{ label: 'Change password', onPress: () => navigation.navigate('EditPassword') }}
      />
    ) : (
      <Banner icon="shield-check-outline" message="You aren't signed in anywhere else." />
    );

  return (
    <Screen scroll={false}>
      <List
        rows
        query={signIns}
        items={items}
        sectionOf={({ current }) => (current ? 'This device' : 'Other devices')}
        renderItem={(signIn) => <DeviceRow signIn={signIn} />}
        footer={advice}
      />
    </Screen>
  );
}
