import { StyleSheet, View } from 'react-native';
import { colours } from '../theme';
import { Text } from './Text';

function initialsOf(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return letters.slice(0, 2).join('').toUpperCase() || Array.from(name.trim())[0] || '?';
}

function tileColour(id) {
  const sum = Array.from(id).reduce((total, letter) => (total * 31 + letter.codePointAt(0)) % 9973, 0);
  return colours.tiles[sum % colours.tiles.length];
}

/** A club's tile or, when `round`, a person's avatar. The same id always has the same colour. */
export function Initials({ name, id, size = 40, round, gold, style }) {
  const shape = {
    width: size,
    height: size,
    borderRadius: size / (round ? 2 : 4),
    backgroundColor: gold ? colours.gold : tileColour(id ?? name),
  };
  return (
    <View aria-hidden style={[styles.tile, shape, style]}>
      <Text
        variant="title"
        colour={gold ? 'navy' : 'onNavy'}
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: Math.round(size * 0.37), lineHeight: size / 2, maxWidth: size * 2 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
