import { useMutationState } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useConnection } from '../context/AccountContext';
import { getDeviceId } from '../utils/deviceId';
import { pushService } from './pushService';
import { useAccountMutation, useAccountQuery } from './queries';

const SAVING = { mutationKey: ['switches'], scope: { id: 'switches' }, changes: ['devices'] };

const saving = (deviceId, changes) => ({
  method: 'PUT',
  path: `/devices/${deviceId}`,
  body: { platform: Platform.OS, ...changes },
});

export const readDevice = async ({ request }) => request({ path: `/devices/${await getDeviceId()}` });

/** Gives the server this device's token, or takes it back if the system no longer allows notifications. */
export async function syncPushToken({ request, caches }) {
  const permission = await pushService.permissionState();
  if (permission === 'unavailable') return;
  const deviceId = await getDeviceId();
  try {
    const pushToken = permission === 'granted' ? await pushService.register(deviceId) : null;
    await request(saving(deviceId, { pushToken }));
  } finally {
    await caches.refetch({ what: ['devices'] });
  }
}

export async function allowPushes(connection) {
  await pushService.askPermission();
  // Notification Settings says so when this fails, and it is tried again whenever the app comes back.
  await syncPushToken(connection).catch(() => {});
}

export function useDevice() {
  const connection = useConnection();
  return useAccountQuery('/devices', { queryFn: () => readDevice(connection) });
}

/** Asked again when the app comes back, as it does from system settings. */
export const usePushPermission = () =>
  useAccountQuery('/devices/permission', {
    queryFn: () => pushService.permissionState(),
    networkMode: 'always',
    store: 'never',
  });

/** The device's switches as they will be once the saves under way are done, and a function that saves more. */
export function useSwitches(device) {
  const { mutateAsync } = useAccountMutation((changes) => saving(device.deviceId, changes), SAVING);
  const underWay = useMutationState(
    {
      filters: { mutationKey: SAVING.mutationKey, status: 'pending' },
      select: ({ state }) => state.variables,
    },
    useConnection().caches.of().client,
  );
  return [Object.assign({}, device, ...underWay), mutateAsync];
}

export const useResubscribe = () =>
  useAccountMutation(() => ({ method: 'PUT', path: '/me/mail', body: { subscribed: true } }), {
    changes: ['devices'],
  });
