import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colours } from '../theme';

/** Decoration only: the words beside it, or its control's label, say what it means. */
export function Icon({ name, size = 22, colour = 'navy', style }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colours[colour]} style={style} />;
}
