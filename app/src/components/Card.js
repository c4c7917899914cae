import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { colours, radius, shadows, space } from '../theme';
import { Tappable } from './Tappable';

const divided = (children) =>
  Children.toArray(children).map((child, index) => (
    <View key={child.key}>
      {index > 0 && <Divider bold />}
      {child}
    </View>
  ));

/** A white card, pressable when given `onPress`. With `rows` it has no padding and draws a line between its children. */
export function Card({ rows, onPress, style, children, ...rest }) {
  const Box = onPress ? Tappable : View;
  return (
    <Box
      style={[styles.card, rows ? styles.rows : styles.padded, style]}
      {...(onPress && { onPress })}
      {...rest}
    >
      {rows ? divided(children) : children}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colours.card, borderRadius: radius.card, ...shadows.card },
  padded: { gap: space.sm, padding: space.card },
  rows: { overflow: 'hidden' },
});
