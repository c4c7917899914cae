import { isUnavailable, redactedError } from '../db/errors.js';
import { malformed, Refusal, tooLarge } from '../refusals.js';

const KB = 1024;

export function overLimit(bytes) {
  const size = bytes < KB * KB ? `${bytes / KB} KB` : `${bytes / KB / KB} MB`;
  return tooLarge(`This is too large. The most that can be sent is ${size}`);
}

/** What the caller is told of any error. One that is our fault is logged, and tells them nothing. */
export function refusalFor(error, log, where) {
  if (error instanceof Refusal) return error;
  // Express and its body parsers mark what the caller got wrong with a status.
  if (error.status === 413) return overLimit(error.limit);
  if (error.type === 'entity.parse.failed') return malformed('The body must be a JSON object');
  if (error.expose || error instanceof URIError) return malformed('This request could not be read');

  log.error({ where, error: redactedError(error) }, 'a call failed');
  return isUnavailable(error)
    ? new Refusal(503, 'unavailable', 'Hatstand is not available just now. Try again in a moment')
    : new Refusal(500, 'server_error', 'Something went wrong on our side. Try again');
}
