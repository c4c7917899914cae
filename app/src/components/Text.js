import { Text as NativeText, StyleSheet } from 'react-native';
import { colours, type } from '../theme';

const USUAL_COLOUR = {
  price: 'navy',
  title: 'navy',
  headline: 'navy',
  section: 'navy',
  band: 'navy',
  cardTitle: 'navy',
  input: 'strong',
  label: 'strong',
  meta: 'quiet',
};

/** `variant` names one of the theme's types and `colour` one of its colours. */
export function Text({ variant = 'body', colour, centre, heading, style, ...rest }) {
  const color = colours[colour ?? USUAL_COLOUR[variant] ?? 'body'];
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': 2 })}
      style={[variants[variant], styles.text, { color }, centre && styles.centre, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(type);

const styles = StyleSheet.create({
  // A browser lets one very long word push its box past its parent's edge.
  text: { maxWidth: '100%' },
  centre: { textAlign: 'center' },
});
