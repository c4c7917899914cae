// Speaks the HTTP interface of appleboy/gorush, which passes pushes on to Apple and Google.
import { ANDROID_CHANNEL } from '#rules/notifications.js';

const MOST_IN_A_REQUEST = 100;

// gorush gives Apple's reason or Google's message, and no code.
const UNREGISTERED = /unregistered|not.?registered|ExpiredToken|Requested entity was not found/i;
const HOPELESS = /BadDeviceToken|DeviceTokenNotForTopic|PayloadTooLarge|not a valid FCM|SenderId mismatch/i;

// The collapse id and the tag make a push that is sent again replace itself on the phone.
const PLATFORMS = {
  ios: ({ id, about, expiresAt }, { appId }) => ({
    platform: 1,
    topic: appId,
    push_type: 'alert',
    sound: 'default',
    collapse_id: id,
    'thread-id': about.clubId,
    expiration: Math.floor(Date.parse(expiresAt) / 1000),
  }),
  // Never a `topic` here: to Google it means everyone who has subscribed to it.
  android: ({ id, secondsLeft }) => ({
    platform: 2,
    android: { ttl: `${secondsLeft}s`, notification: { channel_id: ANDROID_CHANNEL, tag: id } },
  }),
};

const toNotification = (push, settings) => ({
  notif_id: push.id,
  tokens: [push.token],
  title: push.title,
  message: push.message,
  priority: 'high',
  // expo-notifications hands the app only what is under `body`.
  data: { body: push.about },
  ...PLATFORMS[push.platform](push, settings),
});

// The gateway has accepted the pushes, so a report that cannot be read is no reason to send them again.
function logsIn(reply) {
  try {
    return JSON.parse(reply).logs ?? [];
  } catch {
    return [];
  }
}

async function post(settings, pushes, signal) {
  const response = await fetch(`${settings.pushGatewayUrl}/api/push`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ notifications: pushes.map((push) => toNotification(push, settings)) }),
    signal,
  });
  const reply = await response.text();
  if (!response.ok) throw new Error(`The gateway answered ${response.status}`);
  return logsIn(reply);
}

// The gateway masks tokens in its log, so an entry is matched by id.
function failureOf({ id, token }, logs) {
  const entry = logs.find(({ notif_id, type }) => notif_id === id && type === 'failed-push');
  if (!entry) return undefined;
  const reason = entry.error.replaceAll(token, '[token]');
  return { reason, unregistered: UNREGISTERED.test(reason), forGood: HOPELESS.test(reason) };
}

export default function openPush(settings) {
  if (!settings.pushGatewayUrl) return undefined;
  return {
    atOnce: MOST_IN_A_REQUEST,

    /** For each push, gives nothing if it went, and otherwise `{ reason, forGood, unregistered }`. */
    async send(pushes, signal) {
      try {
        const logs = await post(settings, pushes, signal);
        return pushes.map((push) => failureOf(push, logs));
      } catch (error) {
        return pushes.map(() => ({ reason: error.cause?.code ?? error.message }));
      }
    },
  };
}
