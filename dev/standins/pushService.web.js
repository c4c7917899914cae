// Lets a browser play a phone, with its own permission prompt and notifications.
import { createListeners } from '../../app/src/utils/listeners';
import { firingTestPushes } from './testPushes';

const { subscribe, tell } = createListeners();
const shown = [];

function show({ title, body, data }) {
  const notification = new Notification(title, { body });
  notification.onclick = () => {
    window.focus();
    tell({ ...data, tapped: true });
  };
  shown.push(notification);
}

export const pushService = {
  ...firingTestPushes(show),
  permissionState: async () =>
    Notification.permission === 'default' ? 'undetermined' : Notification.permission,
  askPermission: () => Notification.requestPermission(),
  openSystemSettings: () => window.alert("Allow notifications in your browser's settings for this site."),
  onMessage: subscribe,
  dismissAll: async () => shown.splice(0).forEach((notification) => notification.close()),
};
