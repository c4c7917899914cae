import { openURL } from 'expo-linking';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useConfirm } from '../../components/useConfirm';
import { useCopy } from '../../components/useCopy';
import { useSnackbar } from '../../components/useSnackbar';
import { useCalendarFeed, useEndFeed, useRenewFeed } from '../../services/agenda';

const RENEWING = {
  title: 'Renew the address?',
  message: 'The old address stops working at once. Add the new one to each calendar that should keep up.',
  confirmLabel: 'Renew',
};

const ENDING = {
  title: 'End the feed?',
  message: 'Calendars that use it stop getting changes. You can turn it on again, with a new address.',
  confirmLabel: 'End it',
};

function FeedOff() {
  const renewal = useRenewFeed();
  return (
    <EmptyState
      icon="calendar-sync-outline"
      title="Every club in your own calendar"
      message="Get a private address that puts your family's bookings and your coaching in your calendar. A session that moves or is cancelled changes there too."
      action={{ label: 'Turn the feed on', needsNetwork: true, onPress: () => renewal.mutateAsync() }}
    />
  );
}

function FeedOn({ url }) {
  const copy = useCopy();
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const renewal = useRenewFeed();
  const ending = useEndFeed();
  const afterAsking = (question, change) => async () => (await confirm(question)) && change.mutateAsync();

  async function openCalendarApp() {
    try {
      await openURL(url.replace(/^https?/, 'webcal'));
    } catch {
      // openURL rejects when no installed app handles the webcal scheme.
      snackbar('No calendar on this device opens the address. Copy it instead.', { tone: 'bad' });
    }
  }

  return (
    <>
      <Card>
        <Text variant="section">Your private address</Text>
        <Text selectable colour="quiet">
          {url}
        </Text>
        <Button icon="calendar-plus" label="Open in my calendar" onPress={openCalendarApp} />
        <Button
          kind="secondary"
          icon="content-copy"
          label="Copy address"
          onPress={() => copy(url, 'Address')}
        />
        <Text variant="meta">
          If it doesn't open, paste the address where your calendar says "Subscribe" or "From URL". A calendar
          can take some hours to notice a change.
        </Text>
      </Card>
      <Banner
        icon="eye-outline"
        message="Anyone with this address sees when and where your family is booked. Share it only with people who should."
      />
      <Card rows>
        <Row
          needsNetwork
          icon="autorenew"
          title="Renew the address"
          subtitle="If it has reached the wrong people"
          chevron={false}
          onPress={afterAsking(RENEWING, renewal)}
        />
        <Row
          needsNetwork
          icon="calendar-remove-outline"
          tone="bad"
          title="End the feed"
          chevron={false}
          onPress={afterAsking(ENDING, ending)}
        />
      </Card>
    </>
  );
}

export function CalendarFeed() {
  return (
    <Loaded query={useCalendarFeed()}>
      {({ url }) => <Screen>{url ? <FeedOn url={url} /> : <FeedOff />}</Screen>}
    </Loaded>
  );
}
