import { LEAD_HOURS, wants } from '#rules/notifications.js';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { SwitchRow } from '../../components/Toggle';
import { useSnackbar } from '../../components/useSnackbar';
import { useDevice, usePushPermission, useSwitches } from '../../services/devices';
import { useOnline } from '../../utils/online';
import { Reach } from './Reach';

const TOPICS = {
  reminders: { icon: 'alarm', label: 'Reminders', says: 'Before sessions you have booked or coach' },
  chat: {
    icon: 'chat-outline',
    label: 'Chat',
    says: 'Messages in the threads you follow',
    saysByMail: 'Messages from the coach of your session',
  },
  announcements: { icon: 'bullhorn-outline', label: 'Announcements', says: 'News from the committee' },
  changes: {
    icon: 'calendar-alert',
    label: 'Booking changes',
    says: 'New times and venues, cancellations, waitlist places',
  },
};

const LEAD_TIMES = LEAD_HOURS.map((hours) => ({ value: hours, label: `${hours} h` }));

function Switches({ saved, permission }) {
  const [device, save] = useSwitches(saved);
  const online = useOnline();
  const snackbar = useSnackbar();

  // Not awaited, so that a switch moves at once and can be moved back at once.
  function change(changes) {
    save(changes).catch((error) => snackbar(`That was not saved. ${error.message}`, { tone: 'bad' }));
  }

  return (
    <>
      <Reach device={device} permission={permission} />
      <Card rows>
        <SwitchRow
          icon="bell-off-outline"
          label="Turn everything off"
          says="Keeps your choices for later"
          value={device.allOff}
          onChange={(allOff) => change({ allOff })}
          needsNetwork
        />
      </Card>
      <Section title="Tell me about" hint="For this device, from all your clubs.">
        <Card rows>
          {Object.entries(TOPICS).map(([topic, { says, saysByMail = says, ...row }]) => (
            <SwitchRow
              key={topic}
              {...row}
              says={device.mail.instead ? saysByMail : says}
              value={device[topic]}
              onChange={(on) => change({ [topic]: on })}
              disabled={device.allOff}
              needsNetwork
            />
          ))}
        </Card>
      </Section>
      <Section title="Reminder lead time" hint="How long before a session starts.">
        <Segmented
          label="Reminder lead time"
          options={LEAD_TIMES}
          value={device.leadHours}
          onChange={(leadHours) => change({ leadHours })}
          disabled={!online || !wants(device, 'reminders')}
        />
      </Section>
    </>
  );
}

export function NotificationSettings() {
  const device = useDevice();
  const permission = usePushPermission();
  return (
    <Loaded query={[device, permission]}>
      {(saved, state) => (
        <Screen>
          <Switches saved={saved} permission={state} />
        </Screen>
      )}
    </Loaded>
  );
}
