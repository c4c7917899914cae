import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../theme';
import { Button } from './Button';
import { layout } from './layout';
import { Text } from './Text';

export function SectionHeading({ title, action, style }) {
  return (
    <View style={[styles.heading, style]}>
      <View style={styles.peg} />
      <Text heading variant="section" style={layout.fill}>
        {title}
      </Text>
      {action ? <Button small kind="text" style={styles.action} {...action} /> : null}
    </View>
  );
}

/** A titled part of a page. `hint` is a line under the title. `action` holds a small Button's props. */
export function Section({ title, hint, action, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <SectionHeading title={title} action={action} />
      {hint ? <Text colour="quiet">{hint}</Text> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingTop: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  peg: { width: 4, height: 16, borderRadius: radius.round, backgroundColor: colours.gold },
  // The button keeps its full touch area without making this heading taller than one that has none.
  action: { maxWidth: '50%', marginVertical: -10, marginRight: -space.sm },
});
