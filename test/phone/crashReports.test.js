import Constants from 'expo-constants';
import { render } from '@testing-library/react-native';
import { CrashBoundary } from '../../app/src/components/CrashBoundary';
import { Text } from '../../app/src/components/Text';
import { startCrashReports } from '../../app/src/utils/crashReports';
import { expectInConsole, press, see } from './phone';

const PRIVATE = 'Bearer s3cret for pat@example.org\n    at ten, said the coach:10:30';

const mockSent = [];
const mockLoaded = jest.fn();

// Like the real library, it takes over the handling of uncaught errors as it starts.
jest.mock('@react-native-firebase/crashlytics', () => {
  mockLoaded();
  return {
    getCrashlytics: () =>
      global.ErrorUtils.setGlobalHandler((error, fatal) => mockSent.push({ error, fatal })),
    recordError: (crashlytics, error) => mockSent.push({ error, fatal: false }),
  };
});

const privateError = () => Object.assign(new TypeError(PRIVATE), { config: { headers: PRIVATE } });

function expectOneCleanReport({ fatal }) {
  expect(mockSent).toEqual([{ error: new Error('TypeError'), fatal }]);
  const { error } = mockSent.pop();
  expect(error.stack).toContain('at privateError');
  expect(JSON.stringify([error.stack, { ...error }])).not.toMatch(/s3cret|pat@|said the coach/);
}

/** Draws a screen that throws, then mends it and presses Try again. */
async function crashAndRecover() {
  expectInConsole(/s3cret/);
  const fault = { present: true };
  function Fragile() {
    if (fault.present) throw privateError();
    return <Text>Back in business</Text>;
  }
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  await see('Something went wrong');
  fault.present = false;
  await press('Try again');
  await see('Back in business');
}

test('with no Firebase files, the error screen recovers and Crashlytics is never loaded', async () => {
  Constants.expoConfig.extra.crashReports = false;
  startCrashReports();
  await crashAndRecover();
  expect(mockLoaded).not.toHaveBeenCalled();
});

describe('with Firebase files', () => {
  const tracking = {};
  const enablePromiseRejectionTracker = (options) => Object.assign(tracking, options);

  beforeAll(() => {
    Constants.expoConfig.extra.crashReports = true;
    Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
    startCrashReports();
    globalThis.__DEV__ = true;
  });

  test('a screen that throws is reported by kind and place, with no token, address or text', async () => {
    await crashAndRecover();
    expectOneCleanReport({ fatal: false });
  });

  test('so is a promise that fails with nobody waiting for it', () => {
    expect(tracking.allRejections).toBe(true);
    tracking.onUnhandled(1, privateError());
    expectOneCleanReport({ fatal: false });
  });

  test('an uncaught error is reported as fatal, and as cleanly', () => {
    ErrorUtils.reportFatalError(privateError());
    expectOneCleanReport({ fatal: true });
  });
});
