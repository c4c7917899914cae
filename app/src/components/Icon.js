import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/generated/glyphs.json';
import font from '../../assets/generated/icons.ttf';
import { colours } from '../theme';

const Glyph = createIconSet(glyphs, 'hatstand-icons', font);

// Loading starts before the first render. On the web this rejects after 12 s, but the browser keeps
// loading the font. On a phone, each icon retries when it mounts.
Glyph.loadFont().catch(() => {});

/**
 * Decoration only: the words beside it, or its control's label, say what it means.
 * `name` is any MaterialCommunityIcons name, written whole in the source so that iconFont.js finds it.
 */
export function Icon({ name, size = 22, colour = 'navy', style }) {
  return <Glyph aria-hidden name={name} size={size} color={colours[colour]} style={style} />;
}
