import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { space } from '../../theme';

/** The lines of a bill, from `{ label: value }`. A line with no value is left out. */
export function Particulars({ lines }) {
  const given = Object.entries(lines).filter(([, value]) => value);
  return (
    <Card rows>
      {given.map(([label, value]) => (
        <View accessible key={label} style={styles.line}>
          <Text colour="quiet">{label}</Text>
          <Text selectable variant="label" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.lg, paddingHorizontal: space.card, paddingVertical: space.md },
  value: { flex: 1, textAlign: 'right' },
});
