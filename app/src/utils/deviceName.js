import { Platform } from 'react-native';

/** How this device is listed under Signed-in devices. */
export function deviceName() {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return Platform.constants.Model ?? 'Android phone';
}
