import { StyleSheet } from 'react-native';
import { space } from '../theme';

/** `column` keeps content to a readable width, and `padded` gives it the page's gutters and gaps. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: space.readable },
  padded: { gap: space.md, padding: space.gutter },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
