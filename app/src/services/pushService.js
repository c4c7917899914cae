import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ANDROID_CHANNEL } from '#rules/notifications.js';

// The push interface. A "message" is `{ userId, clubId, path, tapped }`: whose it is, and what it opens.

const messageIn = (notification, tapped) => ({ ...notification.request.content.data, tapped });

// Android shows no permission prompt, and no banner, for an app that has no channel.
async function makeChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: 'Your clubs',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const pushService = {
  /** granted, undetermined (the app may ask), denied (only system settings can allow it) or unavailable. */
  async permissionState() {
    // Not by `status`, which Android gives as denied before the app has ever asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async askPermission() {
    await makeChannel();
    await Notifications.requestPermissionsAsync();
  },

  openSystemSettings: () => Linking.openSettings(),

  /** Gives this device's own token from Apple or Google. It throws when the device cannot get one. */
  async register(deviceId) {
    await makeChannel();
    return (await Notifications.getDevicePushTokenAsync()).data;
  },

  /**
   * Calls the handler for each message that is tapped, the one that started the app included, and for each
   * that arrives while the app is open. That one is shown if the handler gives true. Gives a function that stops it.
   */
  onMessage(handler) {
    function onTap({ notification }) {
      // Otherwise the next listener would be given the same tap.
      Notifications.clearLastNotificationResponse();
      handler(messageIn(notification, true));
    }

    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const show = handler(messageIn(notification, false));
        return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false };
      },
    });
    const taps = Notifications.addNotificationResponseReceivedListener(onTap);
    const earlierTap = Notifications.getLastNotificationResponse();
    if (earlierTap) onTap(earlierTap);

    return () => {
      taps.remove();
      Notifications.setNotificationHandler(null);
    };
  },

  /** Takes the messages that have arrived off the device. */
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Gives up the token, which stops pushes even if the server has yet to hear of a sign-out. */
  unregister: () => Notifications.unregisterForNotificationsAsync(),
};
