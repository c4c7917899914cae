import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useOpen } from '../../navigation/useOpen';

export const WAYS_IN = [
  {
    screen: 'JoinClub',
    icon: 'key-outline',
    title: 'Join with a code',
    subtitle: 'Six characters, from your club',
  },
  {
    screen: 'StartClub',
    icon: 'plus',
    title: 'Start a club',
    subtitle: 'For a team, choir, hall or group you run',
  },
];

export function WaysIn({ title }) {
  const open = useOpen();
  return (
    <Section title={title}>
      <Card rows>
        {WAYS_IN.map(({ screen, ...row }) => (
          <Row key={screen} {...row} onPress={() => open(screen)} />
        ))}
      </Card>
    </Section>
  );
}
