import { z } from 'zod';
import { out } from '#rules/schemas/common.js';
import { deviceChanges, deviceId, switches } from '#rules/schemas/devices.js';
import { readDevice, saveDevice } from '../services/devices.js';

const params = z.object({ deviceId });

const device = switches.extend({
  deviceId: out.text,
  serverPushes: out.flag,
  getsPushes: out.flag,
  mail: z.object({ instead: out.flag, followsThisDevice: out.flag, subscribed: out.flag }),
});

export default [
  {
    route: 'GET /devices/:deviceId',
    summary: "Read a device's notification switches, and whether pushes or e-mail reach its owner",
    scope: 'account',
    params,
    reply: device,
    handle: (call, input) => readDevice(call, input.params.deviceId),
  },
  {
    route: 'PUT /devices/:deviceId',
    summary: "Save a device's notification switches and push token",
    scope: 'account',
    params,
    body: deviceChanges,
    reply: device,
    handle: (call, input) => saveDevice(call, input.params.deviceId, input.body),
  },
];
