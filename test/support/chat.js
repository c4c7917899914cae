import { randomUUID } from 'node:crypto';
import { book } from './bookings.js';
import { addSession, createAccount, enrol, startClub } from './people.js';
import { openSocket } from './socket.js';

/** Sends a frame, and gives the message that was saved. A refusal is thrown with its `status` and `code`. */
export async function askSocket(socket, frame) {
  const { clientId = randomUUID() } = frame;
  socket.send({ ...frame, clientId });
  const { message, status, error } = await socket.next((answer) => answer.clientId === clientId);
  if (error) throw Object.assign(new Error(error.message), { status, code: error.code });
  return message;
}

async function askOnce(person, frame) {
  const socket = await openSocket(person);
  return askSocket(socket, { ...frame, clubId: person.clubId }).finally(socket.close);
}

/** Posts a message. `thread` may be a session, or a club for its announcements, since they share their ids. */
export const say = (person, thread, body, clientId) =>
  askOnce(person, { type: 'message', threadId: thread.id, body, clientId });

export const unsay = (person, message) => askOnce(person, { type: 'deleted', messageId: message.id });

/** A socket that has joined a thread. `heard()` gives the text of each message that has reached it. */
export async function listenTo(person, thread) {
  const socket = await openSocket(person);
  const address = { clubId: person.clubId, threadId: thread.id };
  socket.send({ type: 'join', ...address });
  await socket.next('joined');
  return {
    ...socket,
    say: (body, clientId) => askSocket(socket, { type: 'message', ...address, body, clientId }),
    hear: (body) => socket.next(({ type, message }) => type === 'message' && message.body === body),
    heard: () => socket.frames.filter(({ type }) => type === 'message').map(({ message }) => message.body),
  };
}

export const messagesIn = (person, thread) => person.list(`/threads/${thread.id}/messages`);

/** The picker's unread count for the club that this person is calling. */
export const unreadOf = async (person) =>
  (await person.list('/clubs')).find(({ id }) => id === person.clubId).unread;

/** A new club with a session, its `coach`, and `ann` and `ben`, who are booked on it. */
export async function conversation(server) {
  const club = await startClub(await createAccount(server, { name: 'Pat Secretary' }));
  const [coach, ann, ben] = await Promise.all([
    enrol(club, 'coach', { name: 'Cora Whistle' }),
    enrol(club, 'member', { name: 'Ann Archer' }),
    enrol(club, 'member', { name: 'Ben Baker' }),
  ]);
  const session = await addSession(club, { coachId: coach.id });
  await Promise.all([book(ann, session), book(ben, session)]);
  return { club, session, coach, ann, ben };
}

export const numbered = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

export const threadPath = (club, thread) => `/c/${club.id}/chat/${thread.id}`;
