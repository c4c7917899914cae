// Needs no keys from Apple or Google: the phone shows test notifications of its own.
import { scheduleNotificationAsync } from 'expo-notifications';
import { pushService as real } from '../../app/src/services/pushService';
import { firingTestPushes } from './testPushes';

export const pushService = {
  ...real,
  ...firingTestPushes((content) => scheduleNotificationAsync({ content, trigger: null })),
};
