import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

// The same address answers differently for each person and club, so nothing may keep a copy.
const PRIVATE = { 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' };

export function sendJson(response, status, value) {
  const body = Buffer.from(JSON.stringify(value));
  response
    .writeHead(status, {
      ...PRIVATE,
      'Content-Type': 'application/json; charset=utf-8',
      'Content-Length': body.length,
    })
    .end(body);
}

export function sendNothing(response) {
  response.writeHead(204, PRIVATE).end();
}

/** `content` is text, or an async iterable of text, which is read only as fast as the caller takes it. */
export async function sendContent(response, type, { content, filename }) {
  if (filename) response.attachment(filename);
  response.set(PRIVATE).type(type);
  await pipeline(Readable.from(content, { objectMode: false }), response).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

export function sendRefusal(response, refusal) {
  // Part of a file has gone. Only a broken connection tells the caller that the rest has not.
  if (response.headersSent) return response.destroy();
  if (refusal.retryAfter) response.set('Retry-After', String(refusal.retryAfter));
  sendJson(response, refusal.status, { error: refusal });
}
