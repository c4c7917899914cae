import { ActivityIndicator, View } from 'react-native';
import { colours } from '../theme';

/** Without a `label` it is decoration, for a control that reports being busy itself. */
export function Spinner({ label, size = 22, colour = 'navy' }) {
  return (
    <View aria-hidden={!label}>
      <ActivityIndicator aria-label={label} size={size} color={colours[colour]} />
    </View>
  );
}
