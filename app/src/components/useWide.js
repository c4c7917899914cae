import { useWindowDimensions } from 'react-native';
import { space } from '../theme';

/** True where the tabs become a rail and sheets become dialogs. */
export const useWide = () => useWindowDimensions().width >= space.wide;
