import { isOpen } from '#rules/places.js';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import { counted, dotted } from '../../../utils/words';

export function SessionFacts({ session, now }) {
  const { description, coachName, capacity, waiting } = session;
  const queue = isOpen(session, now) && waiting > 0 && `${waiting} waiting`;
  return (
    <Section title="About">
      <Card rows>
        {description ? (
          <Text selectable style={styles.description}>
            {description}
          </Text>
        ) : null}
        {coachName && <Row icon="account-star-outline" title={coachName} subtitle="Coach" />}
        <Row
          icon="account-group-outline"
          title={dotted(counted(capacity, 'place'), queue)}
          subtitle="Capacity"
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  description: { padding: space.card },
});
