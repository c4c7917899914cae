import { once } from 'node:events';
import express from 'express';
import { arrivals } from './arrivals.js';

const MOST_IN_A_REQUEST = 100;

const isWellFormed = ({ tokens, platform }) => tokens?.length > 0 && [1, 2].includes(platform);

/**
 * A push gateway on loopback that answers as gorush does with `core.sync` on. Each push is a notification
 * as it was posted, with its `token` and when it came.
 */
export async function startGateway() {
  const pushes = arrivals();
  const unanswered = arrivals();
  const refusals = new Map();
  let state = 'up';

  function deliver(notification) {
    const [token] = notification.tokens;
    const error = refusals.get(token);
    if (error) return { notif_id: notification.notif_id, type: 'failed-push', token: '*****', error };
    pushes.add({ ...notification, token, at: new Date() });
    return [];
  }

  const app = express().post('/api/push', express.json({ limit: '1mb' }), ({ body }, response) => {
    const { notifications } = body;
    if (state === 'hanging') return unanswered.add(notifications);
    if (state === 'down') return response.sendStatus(503);
    if (notifications.length > MOST_IN_A_REQUEST || !notifications.every(isWellFormed))
      return response.sendStatus(400);
    const logs = notifications.flatMap(deliver);
    if (state === 'terse') return response.sendStatus(200);
    response.json({ success: 'ok', counts: notifications.length, logs });
  });
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    all: pushes.all,
    sentTo: (token) => pushes.all.filter((push) => push.token === token),

    /** Waits for a push to this token, not given before, whose message fits the pattern. */
    next: (token, pattern = /^/) =>
      pushes.next((push) => push.token === token && pattern.test(push.message), `a push like ${pattern}`),

    nextUnanswered: () => unanswered.next(() => true, 'a request to leave unanswered'),

    /** Has Apple or Google refuse a token with this error, or accept it again with none. */
    refuse: (token, error) => refusals.set(token, error),

    /** Takes up, terse (it gives no report), down or hanging. Requests that were left hanging are cut off. */
    setState(next) {
      if (state === 'hanging') listener.closeAllConnections();
      state = next;
    },

    stop() {
      listener.close().closeAllConnections();
      return once(listener, 'close');
    },
  };
}
