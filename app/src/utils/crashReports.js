import Constants from 'expo-constants';

const STACK_FRAME = /^\s+at .*(:\d+:\d+|native)\)?$/;

let record;

/**
 * An error's kind and where it was thrown, and nothing else. Its message and fields are left behind,
 * because they can quote anything: a token, an address, a chat message.
 */
function withoutDetails(error) {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}

/** Reports an error that the app survived. */
export const reportCrash = (error) => record?.(withoutDetails(error));

/** Starts Crashlytics, in a build that was made with the operator's Firebase files. */
export function startCrashReports() {
  if (!Constants.expoConfig.extra.crashReports) return;

  // Any other build has no native Firebase code, and loading the library there would throw.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  record = (error) => recordError(crashlytics, error);

  // Crashlytics has just put in its own handler, which would send each message as it is.
  const sendAndStop = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => sendAndStop(withoutDetails(error), fatal));

  // Crashlytics watches only a Promise library that Hermes does not use. In development, React Native shows these.
  if (__DEV__) return;
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (id, reason) => reportCrash(reason),
    onHandled() {},
  });
}
