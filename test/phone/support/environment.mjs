import { WebSocket } from 'ws';
import ReactNativeEnvironment from '../../../app/node_modules/@react-native/jest-preset/jest/react-native-env.js';
import { fillSamples, SAMPLE_ENV } from '../../../dev/fillSamples.js';
import { startServerWithStandIns } from '../../support/standIns.js';
import { listScreens } from '../../support/screens.js';

/** React Native's test environment, with a real server for the file. The server runs outside Jest's sandbox. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const server = (this.server = await startServerWithStandIns({ env: SAMPLE_ENV }));
    let samples;
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = server.url;
    this.global.outsideJest = {
      server,
      screens: await listScreens(),
      getSamples: () => (samples ??= fillSamples(server)),
      // Expo replaces these with versions that need a phone.
      webStandards: { fetch, URL, URLSearchParams, TextDecoder, ReadableStream },
      WebSocket,
    };
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
}
