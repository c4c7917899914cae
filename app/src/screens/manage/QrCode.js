import { generate } from 'lean-qr';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours } from '../../theme';

const WIDEST = 250;
// A reader needs this many blank squares on every side.
const MARGIN = 4;

/** Each unbroken run of dark squares in a row, which halves the number of views. */
function runsOf(code) {
  const places = [...Array(code.size).keys()];
  return places.flatMap((y) => {
    const row = places.map((x) => (code.get(x, y) ? '#' : ' ')).join('');
    return Array.from(row.matchAll(/#+/g), (run) => ({ x: run.index, y, length: run[0].length }));
  });
}

export const QrCode = memo(function QrCode({ text, label }) {
  const code = generate(text);
  const across = code.size + 2 * MARGIN;
  // Whole points, so that no hairline shows between rows.
  const square = Math.floor(WIDEST / across);
  const placeOf = ({ x, y, length }) => ({
    left: (x + MARGIN) * square,
    top: (y + MARGIN) * square,
    width: length * square,
    height: square,
  });

  return (
    <View accessible role="img" aria-label={label} style={[styles.ground, { width: across * square }]}>
      {runsOf(code).map((run) => (
        <View key={`${run.x} ${run.y}`} style={[styles.run, placeOf(run)]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  ground: { alignSelf: 'center', aspectRatio: 1, backgroundColor: colours.card },
  run: { position: 'absolute', backgroundColor: colours.night },
});
