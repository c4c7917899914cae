import { CallError } from '../../app/src/utils/http';
import { createListeners } from '../../app/src/utils/listeners';
import { isOnline, onOnlineChange } from '../../app/src/utils/online';
import { uniqueKey } from '../../app/src/utils/uniqueKey';

// Messages stay in memory until the app is closed, and Echo repeats each one.

const ECHO = { authorId: '00000000-0000-4000-8000-00000000000e', authorName: 'Echo', clientId: null };

const threads = new Map();

function threadAt({ connection, threadId }) {
  const key = `${connection.userId} ${threadId}`;
  if (!threads.has(key)) threads.set(key, { id: threadId, counter: 0, items: [], ...createListeners() });
  return threads.get(key);
}

function reach(place) {
  if (!isOnline()) throw new CallError({ status: 0, code: 'network', message: "You're offline." });
  return threadAt(place);
}

function post(thread, details) {
  const position = ++thread.counter;
  const sentAt = new Date().toISOString();
  const message = {
    id: uniqueKey(),
    threadId: thread.id,
    position,
    revision: position,
    sentAt,
    deletedAt: null,
    ...details,
  };
  thread.items = [message, ...thread.items];
  thread.tell({ type: 'message', message });
  return message;
}

async function readAll(place) {
  const { items, counter } = reach(place);
  return { items, counter, next: null };
}

export const messagingService = {
  linkOf: () => ({ isConnected: isOnline, subscribe: onOnlineChange }),
  join: (place, listener) => threadAt(place).subscribe(listener),
  readMessages: readAll,
  readChanges: readAll,

  async send(place, { clientId, body }) {
    const thread = reach(place);
    const message = post(thread, { authorId: place.connection.userId, clientId, body });
    post(thread, { ...ECHO, body });
    return message;
  },

  async remove(place, messageId) {
    const thread = reach(place);
    const deletion = { body: '', deletedAt: new Date().toISOString(), revision: ++thread.counter };
    thread.items = thread.items.map((message) =>
      message.id === messageId ? { ...message, ...deletion } : message,
    );
    thread.tell({ type: 'deleted', messageId, ...deletion });
    return thread.items.find(({ id }) => id === messageId);
  },
};
