import { formatMoney } from '#rules/money.js';
import { StyleSheet, View } from 'react-native';
import { Hero } from '../../../components/Hero';
import { Text } from '../../../components/Text';
import { useClub } from '../../../context/ClubContext';
import { space } from '../../../theme';
import { dotted } from '../../../utils/words';

export function Totals({ totals: { net, taken, fees, refunds, unpaid, toRefund } }) {
  const { currency } = useClub();
  const money = (amount) => formatMoney(amount, currency);
  const outstanding = dotted(
    unpaid > 0 && `${money(unpaid)} unpaid`,
    toRefund > 0 && `${money(toRefund)} to refund`,
  );
  // A long figure breaks after its currency, and not among its digits.
  const figure = money(net).replace('\u00a0', ' ');
  return (
    <Hero card eyebrow="Net" figure={figure} subtitle={outstanding || 'Nothing outstanding'}>
      <View style={styles.sum}>
        {Object.entries({ Taken: taken, Fees: -fees, Refunds: -refunds }).map(([label, amount]) => (
          <View accessible key={label} style={styles.term}>
            <Text variant="meta" colour="quietOnNavy">
              {label}
            </Text>
            <Text variant="section" colour="onNavy">
              {money(amount)}
            </Text>
          </View>
        ))}
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  sum: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  term: { flexGrow: 1 },
});
