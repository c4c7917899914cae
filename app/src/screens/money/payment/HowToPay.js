import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useCopy } from '../../../components/useCopy';
import { colours, radius, space } from '../../../theme';

export function HowToPay({ club, reference }) {
  const copy = useCopy();
  return (
    <Section title="How to pay">
      <Card style={styles.card}>
        <Text selectable colour="strong">
          {club.paymentInstructions || 'Ask the committee how to pay.'}
        </Text>
        <View style={[layout.wrap, styles.reference]}>
          <View style={layout.grow}>
            <Text variant="meta">Give this reference</Text>
            <Text selectable variant="title" style={styles.letters}>
              {reference}
            </Text>
          </View>
          <Button
            small
            kind="outline"
            icon="content-copy"
            label="Copy"
            spokenLabel="Copy the reference"
            onPress={() => copy(reference, 'Reference')}
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  reference: { padding: space.md, borderRadius: radius.input, backgroundColor: colours.tint },
  letters: { letterSpacing: 1.5 },
});
