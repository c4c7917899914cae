import { subscribe, unsubscribe } from 'node:diagnostics_channel';

const CHANNEL = 'http.server.response.finish';

/** Gives `work` a list that gains `{ path, bytes }` for each reply of a server in this process. */
export async function watchingReplies(work) {
  const replies = [];
  const note = ({ request, response }) =>
    replies.push({ path: request.originalUrl, bytes: Number(response.getHeader('Content-Length') ?? 0) });
  subscribe(CHANNEL, note);
  try {
    return await work(replies);
  } finally {
    unsubscribe(CHANNEL, note);
  }
}

export const bytesOf = (replies) => replies.reduce((sum, { bytes }) => sum + bytes, 0);

/** Pages and files. Asking whether the service worker has changed finds a release, and its answer has no body. */
export const assetsAmong = (replies) =>
  replies.filter(
    ({ path, bytes }) => /^\/c\/|\.\w+$/.test(path.split('?')[0]) && (path !== '/sw.js' || bytes > 0),
  );
