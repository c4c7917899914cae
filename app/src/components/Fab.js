import { StyleSheet, View } from 'react-native';
import { colours, radius, shadows, space } from '../theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useWide } from './useWide';

/** The floating button: give Screen `fab={{ label, icon, onPress }}`. A wide screen shows the label. */
export function Fab({ label, icon = 'plus', onPress, bottom = 0 }) {
  const wide = useWide();
  return (
    <View style={[styles.layer, { bottom: bottom + space.gutter }]}>
      <View style={[layout.column, styles.corner]}>
        <Tappable onNavy label={label} onPress={() => onPress()} style={styles.button}>
          <Icon name={icon} size={28} colour="gold" />
          {wide && (
            <Text variant="button" colour="onNavy" style={styles.label}>
              {label}
            </Text>
          )}
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  corner: { alignItems: 'flex-end', paddingHorizontal: space.gutter, pointerEvents: 'box-none' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: space.fab,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    backgroundColor: colours.navy,
    ...shadows.raised,
  },
  label: { paddingHorizontal: space.sm },
});
