// Stands in for expo-notifications. `system` is the phone's side of it, which a test can read and change.
import { randomUUID } from 'node:crypto';

export const system = {};

export function resetSystem() {
  Object.assign(system, {
    token: randomUUID(),
    // Refused, so that no offer of notifications interrupts a test about something else.
    permission: { granted: false, canAskAgain: false },
    calls: [],
    tray: [],
    lastTap: null,
    handler: null,
    tapListeners: new Set(),
  });
}
resetSystem();

/** Takes a push as the gateway got it, and gives whether the phone showed it. */
export async function receive(push) {
  const notification = { request: { content: { data: push.data.body } } };
  const behaviour = await system.handler?.handleNotification(notification);
  const shown = behaviour?.shouldShowBanner ?? true;
  if (shown) system.tray.push(notification);
  return shown;
}

export function tapLatest() {
  const tap = { notification: system.tray.pop() };
  system.lastTap = tap;
  system.tapListeners.forEach((listener) => listener(tap));
}

export const AndroidImportance = { HIGH: 6 };
export const setNotificationChannelAsync = async (id) => system.calls.push(`channel ${id}`);
export const getPermissionsAsync = async () => system.permission;
export const getDevicePushTokenAsync = async () => ({ data: system.token });
export const unregisterForNotificationsAsync = async () => system.calls.push('unregister');
export const dismissAllNotificationsAsync = async () => system.tray.splice(0);
export const setNotificationHandler = (handler) => (system.handler = handler);
export const getLastNotificationResponse = () => system.lastTap;
export const clearLastNotificationResponse = () => (system.lastTap = null);

export async function requestPermissionsAsync() {
  system.calls.push('ask');
  system.permission = { granted: true, canAskAgain: true };
}

export function addNotificationResponseReceivedListener(listener) {
  system.tapListeners.add(listener);
  return { remove: () => system.tapListeners.delete(listener) };
}

export const scheduleNotificationAsync = ({ content }) => receive({ data: { body: content.data } });
