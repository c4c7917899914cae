import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, type } from '../theme';
import { layout } from './layout';
import { Text } from './Text';

const RINGS = [110, 170, 230];

/** The emblem's ring, repeated faintly from the bottom right corner of a navy box that clips it. */
export function Rings() {
  return RINGS.map((size) => (
    <View
      key={size}
      style={[styles.ring, { width: size, height: size, bottom: -size / 2, right: 8 - size / 2 }]}
    />
  ));
}

/** One that takes up two lines is drawn smaller, so that it does not break among its digits. */
function Figure({ figure, centre }) {
  const [small, setSmall] = useState(false);
  const measure = ({ nativeEvent }) =>
    nativeEvent.layout.height > 1.5 * type.price.lineHeight && setSmall(true);
  const size = small
    ? { variant: 'title' }
    : { variant: 'price', maxFontSizeMultiplier: 1.4, onLayout: measure };
  return (
    <Text key={size.variant} colour="gold" centre={centre} {...size}>
      {figure.replace('\u00a0', ' ')}
    </Text>
  );
}

/**
 * A navy block: `picture` (an Emblem or Initials), a gold `eyebrow`, `title`, a large gold `figure` such as
 * a price, `subtitle`, then `children`. As a Screen's `hero` it continues the header; `card` rounds it for
 * use among cards. `centre` centres it all.
 */
export function Hero({ picture, eyebrow, title, figure, subtitle, centre, card, style, children }) {
  const line = (words, props) =>
    words ? (
      <Text centre={centre} {...props}>
        {words}
      </Text>
    ) : null;

  return (
    <View style={[styles.hero, card && styles.card, style]}>
      <Rings />
      <View style={[layout.column, styles.content, centre && styles.centre]}>
        <View style={centre ? styles.stacked : styles.beside}>
          {picture}
          <View style={[styles.words, centre ? styles.stretched : layout.fill]}>
            {line(eyebrow, { variant: 'band', colour: 'gold' })}
            {line(title, { variant: 'title', colour: 'onNavy', heading: true })}
            {figure ? <Figure key={figure.length} figure={figure} centre={centre} /> : null}
            {line(subtitle, { colour: 'quietOnNavy' })}
          </View>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', backgroundColor: colours.navy },
  card: { borderRadius: radius.sheet },
  ring: {
    position: 'absolute',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.gold,
    opacity: 0.22,
  },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: 20 },
  centre: { alignItems: 'center' },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.card },
  stacked: { alignSelf: 'stretch', alignItems: 'center', gap: space.md },
  words: { gap: space.xs },
  stretched: { alignSelf: 'stretch' },
});
