import { Image } from 'react-native';
import emblem from '../../assets/emblem.png';

/** The hatstand in its gold ring, on a navy disc. It is decoration, and sharp up to 128 points. */
export function Emblem({ size = 96 }) {
  return <Image aria-hidden source={emblem} style={{ width: size, height: size }} />;
}
