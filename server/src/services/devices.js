import { LIMITS } from '#rules/limits.js';
import { DEFAULT_SWITCHES } from '#rules/notifications.js';
import {
  deleteTokenOf,
  forgetSpareDevices,
  listOwnDevices,
  lockOwnDevices,
  markSavedLast,
  takeToken,
  upsertDevice,
} from '../repositories/devices.js';
import { listSubscriptions } from '../repositories/mailSubscriptions.js';
import { notSignedIn } from '../refusals.js';

/** A device's switches, and how its owner is reached. One that was never saved has the defaults. */
export async function readDevice(call, deviceId) {
  const devices = await listOwnDevices(call);
  const [subscription] = await listSubscriptions(call, [call.user.id]);
  const device = devices.find((each) => each.deviceId === deviceId);
  const serverPushes = Boolean(call.settings.pushGatewayUrl);
  return {
    ...(device ?? DEFAULT_SWITCHES),
    deviceId,
    serverPushes,
    getsPushes: serverPushes && Boolean(device?.hasToken),
    mail: {
      instead: !serverPushes || !devices.some(({ hasToken }) => hasToken),
      followsThisDevice: devices.every((each) => each === device || !each.savedLast),
      subscribed: subscription?.subscribed ?? true,
    },
  };
}

export async function saveDevice(call, deviceId, { platform, pushToken, ...switches }) {
  if (!(await lockOwnDevices(call))) throw notSignedIn();
  const id = await upsertDevice(call, deviceId, { platform, ...switches });
  // A phone sends its token each time it starts, and that is not a choice for mail to obey.
  if (Object.keys(switches).length > 0) await markSavedLast(call, id);

  if (pushToken === null || platform === 'web') await deleteTokenOf(call, id);
  else if (pushToken) await takeToken(call, id, pushToken);

  await forgetSpareDevices(call, id, LIMITS.devices);
  return readDevice(call, deviceId);
}
