import { NotificationSettings } from './NotificationSettings';

export default [
  {
    name: 'NotificationSettings',
    place: 'account',
    path: 'account/notifications',
    title: 'Notification Settings',
    component: NotificationSettings,
    icon: 'bell-outline',
    row: { group: 'news', says: 'What this device tells you about' },
  },
];
