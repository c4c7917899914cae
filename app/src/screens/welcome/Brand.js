import { StyleSheet, View } from 'react-native';
import { Emblem } from '../../components/Emblem';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { colours, radius, space } from '../../theme';

const TAGLINE = 'One sign-in for every hat you wear';

const HATS = [
  {
    icon: 'calendar-check-outline',
    who: 'Members and parents',
    what: 'Book, pay and chat, for you and your children.',
  },
  { icon: 'clipboard-check-outline', who: 'Coaches', what: 'Take the register, even with no signal.' },
  { icon: 'account-group-outline', who: 'Committee', what: 'Plan sessions, and see who has paid.' },
];

const Name = ({ variant = 'price' }) => (
  <Text heading aria-level={1} variant={variant} colour="onNavy" maxFontSizeMultiplier={1.4}>
    Hatstand
  </Text>
);

/** Above the card on a phone. `compact` leaves more of the screen to a form. */
export function Brand({ compact }) {
  if (compact) {
    return (
      <View style={styles.line}>
        <Emblem size={44} />
        <Name variant="title" />
      </View>
    );
  }
  return (
    <View style={styles.stacked}>
      <Emblem size={96} />
      <Name />
      <Text centre variant="label" colour="gold">
        {TAGLINE}
      </Text>
    </View>
  );
}

/** Beside the card on a wide screen. */
export function WideBrand() {
  return (
    <View style={styles.wide}>
      <Emblem size={120} />
      <View>
        <Name />
        <Text variant="section" colour="gold">
          {TAGLINE}
        </Text>
      </View>
      {HATS.map(({ icon, who, what }) => (
        <View key={who} style={styles.line}>
          <View style={styles.ring}>
            <Icon name={icon} colour="gold" />
          </View>
          <View style={layout.fill}>
            <Text variant="cardTitle" colour="onNavy">
              {who}
            </Text>
            <Text colour="quietOnNavy">{what}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'center', gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
  wide: { width: 380, gap: space.xl },
  ring: { padding: 11, borderRadius: radius.round, backgroundColor: colours.hoverOnNavy },
});
