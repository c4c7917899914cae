import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { collectComplaints } from '../../support/complaints';
import { callsEnded, setOnline } from './network';
import { resetSystem } from './notifications';
import { endTimers } from './timers';

configure({ asyncUtilTimeout: 15_000 });
Error.stackTraceLimit = 12;

// React Navigation's stack still reads this part of React Native.
const ALWAYS_EXPECTED = [/^InteractionManager has been deprecated/];

let complaints = collectComplaints(ALWAYS_EXPECTED);
for (const level of ['warn', 'error']) console[level] = (...parts) => complaints.hear(format(...parts));

/** `expectInConsole(/pattern/)` lets the app write a matching warning or error during this test. */
export const expectInConsole = (...patterns) => complaints.expect(...patterns);

beforeEach(() => {
  // A real server answers in its own time, so not every update can be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Testing Library has closed the app by now. The next test gets a phone with a fresh install.
afterEach(async () => {
  await callsEnded();
  endTimers();
  await AsyncStorage.clear();
  jest.requireMock('expo-secure-store').keychain.clear();
  resetSystem();
  setOnline(true);
  globalThis.outsideJest.server.clock.reset();

  const unexpected = complaints.unexpected();
  complaints = collectComplaints(ALWAYS_EXPECTED);
  expect(unexpected).toEqual([]);
});
