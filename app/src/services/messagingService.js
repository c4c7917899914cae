import { CallError } from '../utils/http';
import { uniqueKey } from '../utils/uniqueKey';

// The chat interface. Each function takes a `place`: `{ connection, clubId, threadId }`.

const PATIENCE = 15_000;
const RETRY_AFTER = 2000;
// A token that is being renewed, too many frames, or a server in trouble.
const isPassing = ({ status }) => status === 401 || status === 429 || status >= 500;

const NO_ANSWER = { status: 0, code: 'timeout', message: "That didn't get through. Try again." };
const NOT_CONNECTED = {
  status: 0,
  code: 'network',
  message: "You're not connected. Try again when you are.",
};

/** Sends a frame now, on each new connection, and after a passing refusal. Gives the function that stops that. */
function keepSending(socket, frame, isAbout, listener) {
  const send = () => socket.send(frame);
  let retry;
  const unsubscribe = socket.subscribe((heard) => {
    if (heard.type === 'connected') send();
    if (!isAbout(heard)) return;
    if (!isPassing(heard)) return listener(heard);
    clearTimeout(retry);
    retry = setTimeout(send, RETRY_AFTER);
  });
  send();
  return () => {
    clearTimeout(retry);
    unsubscribe();
  };
}

// Repeating either frame is safe: the server makes one message of a clientId, and deletes a message once.
function save({ connection: { socket }, clubId }, frame) {
  if (!socket.isConnected()) return Promise.reject(new CallError(NOT_CONNECTED));
  let stop;
  let timer;
  return new Promise((resolve, reject) => {
    const isAnswer = ({ clientId }) => clientId === frame.clientId;
    stop = keepSending(socket, { ...frame, clubId }, isAnswer, ({ message, status, error }) =>
      error ? reject(new CallError({ status, ...error })) : resolve(message),
    );
    timer = setTimeout(() => reject(new CallError(NO_ANSWER)), PATIENCE);
  }).finally(() => {
    stop();
    clearTimeout(timer);
  });
}

const read =
  (part) =>
  ({ connection, clubId, threadId }, after) =>
    connection.request({
      clubId,
      path: `/threads/${encodeURIComponent(threadId)}/${part}`,
      params: { after },
    });

export const messagingService = {
  /** `{ isConnected(), subscribe(listener) }`, for the link that all of a person's threads share. */
  linkOf: (connection) => connection.socket,

  /**
   * Calls the listener with the thread's `message` and `deleted` frames, and with `joined` each time that they
   * start to come. Gives the function that leaves.
   */
  join({ connection: { socket }, clubId, threadId }, listener) {
    const isOfThread = (frame) => !frame.clientId && (frame.message ?? frame).threadId === threadId;
    const stop = keepSending(socket, { type: 'join', clubId, threadId }, isOfThread, listener);
    return () => {
      stop();
      socket.send({ type: 'leave', threadId });
    };
  },

  /** `{ items, next, counter }`: the newest messages, or those before a position. */
  readMessages: read('messages'),

  /** The same, for the messages sent or deleted since a value of the counter. */
  readChanges: read('changes'),

  /** Both give the message as it was saved. */
  send: (place, { clientId, body }) =>
    save(place, { type: 'message', threadId: place.threadId, clientId, body }),
  remove: (place, messageId) => save(place, { type: 'deleted', messageId, clientId: uniqueKey() }),
};
