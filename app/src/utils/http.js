import { create } from 'axios';
import { SERVER_URL } from './serverAddress';

const client = create({
  baseURL: SERVER_URL,
  timeout: 15_000,
  transitional: { clarifyTimeoutError: true },
});

/** What every failed call throws. `status` is 0 when the server gave no answer. */
export class CallError extends Error {
  constructor({ message, ...details }) {
    super(message);
    Object.assign(this, details);
  }
}

const TIMED_OUT = { status: 0, code: 'timeout', message: 'That took too long. Try again.' };
const UNREACHABLE = {
  status: 0,
  code: 'network',
  message: "Hatstand can't be reached. Check your connection and try again.",
};
const BROKEN = { code: 'server', message: 'Something went wrong on our side. Try again in a moment.' };

// An axios error holds the request's headers, token included, so none leaves this file.
function explain({ response, code }) {
  if (!response) return new CallError(code === 'ETIMEDOUT' ? TIMED_OUT : UNREACHABLE);
  return new CallError({ ...BROKEN, ...response.data?.error, status: response.status });
}

/** Makes one call and gives its body. It knows of no account or club but the ones it is handed. */
export async function send({ method = 'GET', path, body, token, clubId, headers, ...options }) {
  try {
    const response = await client.request({
      method,
      url: path,
      data: body,
      headers: { Authorization: token && `Bearer ${token}`, 'X-Club-Id': clubId, ...headers },
      ...options,
    });
    return response.data;
  } catch (error) {
    throw explain(error);
  }
}
