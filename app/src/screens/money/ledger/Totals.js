import { formatMoney } from '#rules/money.js';
import { StyleSheet, View } from 'react-native';
import { Hero } from '../../../components/Hero';
import { Text } from '../../../components/Text';
import { useClub } from '../../../context/ClubContext';
import { space } from '../../../theme';
import { dotted } from '../../../utils/words';
import { OUTSTANDING } from '../words';

/** Leads with the figure that was asked for: what is unpaid or to refund if that is on `show`, or else the net. */
export function Totals({ totals, show }) {
  const { currency } = useClub();
  const money = (amount) => formatMoney(amount, currency);
  if (OUTSTANDING[show] && totals[show] > 0) {
    const { label, says } = OUTSTANDING[show];
    return <Hero card eyebrow={label} figure={money(totals[show])} subtitle={says(totals.counts[show])} />;
  }

  const { net, taken, fees, refunds, unpaid, toRefund } = totals;
  const outstanding = dotted(
    unpaid > 0 && `${money(unpaid)} unpaid`,
    toRefund > 0 && `${money(toRefund)} to refund`,
  );
  return (
    <Hero card eyebrow="Net" figure={money(net)} subtitle={outstanding || 'Nothing outstanding'}>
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
