import { randomUUID } from 'node:crypto';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import { LIMITS } from '#rules/limits.js';
import { overLimit, refusalFor } from '../http/failures.js';
import { answer } from '../http/pipeline.js';
import { malformed, tooOften } from '../refusals.js';

const WINDOW_SECONDS = 10;

const label = z.string().max(LIMITS.name).optional().catch(undefined);
const envelope = z.looseObject({ type: z.string(), token: label });
// What an error repeats of its frame, so that the sender can tell which one was refused.
const echoed = z.object({ clientId: z.union([z.number(), label]).optional(), threadId: label });

function readFrame(bytes) {
  try {
    return envelope.parse(JSON.parse(bytes));
  } catch {
    return {};
  }
}

/** Gives the function that answers a socket's frames, one at a time and in the order they came. */
export function frameReader(system, declarations) {
  const events = new Map(declarations.filter(({ event }) => event).map((each) => [each.event, each]));
  const pace = new RateLimiterMemory({ points: LIMITS.framesInTenSeconds, duration: WINDOW_SECONDS });

  async function dispatch(connection, paceKey, size, frame) {
    await pace.consume(paceKey).catch(() => {
      throw tooOften('That is too many at once. Wait a few seconds', WINDOW_SECONDS);
    });
    if (size > LIMITS.frameBytes) throw overLimit(LIMITS.frameBytes);
    if (!events.has(frame.type)) throw malformed('A frame must be a JSON object with a known type');

    const token = frame.type === 'auth' ? frame.token : connection.token;
    return answer(
      system,
      events.get(frame.type),
      { token, clubId: frame.clubId, body: frame },
      { connection },
    );
  }

  async function respond(connection, paceKey, bytes) {
    const frame = readFrame(bytes);
    try {
      const reply = await dispatch(connection, paceKey, bytes.length, frame);
      if (reply) connection.send(reply);
    } catch (error) {
      connection.refuse(refusalFor(error, system.log, `socket ${frame.type}`), echoed.parse(frame));
    }
  }

  return (socket, connection) => {
    const paceKey = randomUUID();
    let last = Promise.resolve();
    socket.on('message', (bytes) => {
      // While frames wait their turn, later ones stay with the sender, not in our memory.
      socket.pause();
      const turn = last.then(() => respond(connection, paceKey, bytes));
      last = turn;
      turn.then(() => last === turn && socket.resume());
    });
  };
}
