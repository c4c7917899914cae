import { formatPrice } from '#rules/money.js';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useClub } from '../../context/ClubContext';

/** An amount at the end of a row. `struck` is for money that the club neither holds nor expects. */
export function Amount({ value, struck }) {
  return (
    <Text
      variant="cardTitle"
      colour={struck ? 'quiet' : 'strong'}
      style={[styles.figures, struck && styles.struck]}
    >
      {formatPrice(value, useClub().currency)}
    </Text>
  );
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});
