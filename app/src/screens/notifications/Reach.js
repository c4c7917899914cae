import { Banner } from '../../components/Banner';
import { useConnection } from '../../context/AccountContext';
import { allowPushes, useResubscribe } from '../../services/devices';
import { pushService } from '../../services/pushService';

function whatComesInstead({ mail, allOff }) {
  if (!mail.instead) return 'They go to your other device, which has its own switches.';
  if (!mail.subscribed) return '';
  if (!mail.followsThisDevice) {
    return 'You get e-mails instead, as you chose on another device. Change a switch here and they follow these.';
  }
  return allOff
    ? 'The e-mails that you would get instead are off.'
    : 'You get e-mails instead, as you choose below.';
}

/** Why pushes do not reach this device, as a Banner's props. */
function obstacle({ serverPushes }, permission, connection) {
  if (permission === 'unavailable') {
    return { icon: 'monitor', title: 'No notifications in a browser' };
  }
  if (!serverPushes)
    return { icon: 'bell-off-outline', title: 'This server sends no notifications to phones' };
  if (permission === 'denied') {
    return {
      tone: 'waiting',
      icon: 'bell-off-outline',
      title: 'Notifications are off in system settings',
      action: { label: 'Open system settings', onPress: () => pushService.openSystemSettings() },
    };
  }
  const action = { needsNetwork: true, onPress: () => allowPushes(connection) };
  if (permission === 'undetermined') {
    return {
      icon: 'bell-ring-outline',
      title: 'Notifications are not on yet',
      action: { ...action, label: 'Turn on notifications' },
    };
  }
  return {
    tone: 'waiting',
    title: 'Notifications cannot reach this device',
    action: { ...action, label: 'Try again' },
  };
}

/** Says what the person gets when it is not pushes on this device, and how to change that. */
export function Reach({ device, permission }) {
  const connection = useConnection();
  const resubscribe = useResubscribe();
  if (device.getsPushes && permission === 'granted') return null;

  return (
    <>
      <Banner {...obstacle(device, permission, connection)} message={whatComesInstead(device)} />
      {device.mail.instead && !device.mail.subscribed && (
        <Banner
          tone="waiting"
          icon="email-off-outline"
          title="You have unsubscribed from e-mails"
          message="Nothing tells you of reminders, booking changes or announcements."
          action={{
            label: 'Get e-mails again',
            needsNetwork: true,
            onPress: () => resubscribe.mutateAsync(),
          }}
        />
      )}
    </>
  );
}
