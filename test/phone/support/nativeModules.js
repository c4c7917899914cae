// Stand-ins for the native code that Jest's presets leave out. Everything above it is the real app.
import axios from 'axios';
import 'react-native-gesture-handler/jestSetup';
import { phoneFetch, PhoneSocket } from './network';

Object.assign(globalThis, globalThis.outsideJest.webStandards, { WebSocket: PhoneSocket });
axios.defaults.env.fetch = phoneFetch;

jest.mock('@react-native-community/netinfo', () => require('./network').netInfo);

jest.mock('expo-notifications', () => require('./notifications'));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

jest.mock('expo-crypto', () => require('node:crypto'));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../../app/app.config') },
}));
