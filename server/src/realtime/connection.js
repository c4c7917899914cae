import { LIMITS } from '#rules/limits.js';
import { conflict, notSignedIn } from '../refusals.js';

const SERVICE_RESTART = 1012;
const SIGN_IN_ENDED = 4401;
const TIME_TO_SIGN_IN_MS = 15_000;
// A reader this far behind is cut off. It loses nothing: the app catches up when it reconnects.
const MOST_UNSENT_BYTES = 256 * 1024;

/** One device's socket, and whose it is. */
export class Connection {
  token = null;
  userId = null;
  signInId = null;
  /** For each joined thread, the value of its counter that this socket has been brought up to. */
  threads = new Map();
  #socket;
  #hub;
  #clock;
  #expiresAt;
  #toldOfExpiry = true;

  constructor(socket, hub, clock) {
    this.#socket = socket;
    this.#hub = hub;
    this.#clock = clock;
    this.#expiresAt = clock().getTime();
    socket.once('close', () => {
      hub.byUser.remove(this.userId, this);
      hub.bySignIn.remove(this.signInId, this);
      for (const threadId of this.threads.keys()) this.leave(threadId);
    });
  }

  get isOpen() {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  signIn({ user, signInId, tokenExpiresAt }, token) {
    if (this.signInId && this.signInId !== signInId) {
      throw conflict('other_sign_in', 'Open a new socket for another sign-in');
    }
    if (!this.isOpen) return;
    Object.assign(this, { token, userId: user.id, signInId });
    this.#expiresAt = Date.parse(tokenExpiresAt);
    this.#toldOfExpiry = false;
    this.#hub.byUser.add(user.id, this);
    this.#hub.bySignIn.add(signInId, this);
  }

  join({ id, counter }) {
    if (!this.isOpen || this.threads.has(id)) return;
    if (this.threads.size >= LIMITS.joinedThreads) {
      throw conflict(
        'too_many_threads',
        `A socket can join ${LIMITS.joinedThreads} threads. Leave one first`,
      );
    }
    this.threads.set(id, counter);
    this.#hub.byThread.add(id, this);
  }

  leave(threadId) {
    this.threads.delete(threadId);
    this.#hub.byThread.remove(threadId, this);
  }

  /** Asks for a new token once this one has expired, and closes the socket if none comes. */
  checkExpiry() {
    const overdue = this.#clock().getTime() - this.#expiresAt;
    if (overdue >= 0 && !this.#toldOfExpiry) {
      this.#toldOfExpiry = true;
      this.refuse(notSignedIn());
    }
    if (overdue > TIME_TO_SIGN_IN_MS) this.endSignIn();
  }

  endSignIn() {
    this.#socket.close(SIGN_IN_ENDED);
  }

  askToReconnect() {
    this.#socket.close(SERVICE_RESTART);
  }

  send(frame) {
    this.sendText(JSON.stringify(frame));
  }

  /** For a frame that goes to many sockets, and is turned into text once. */
  sendText(text) {
    this.checkExpiry();
    this.#write(text);
  }

  refuse(refusal, about) {
    this.#write(JSON.stringify({ type: 'error', status: refusal.status, error: refusal, ...about }));
  }

  #write(text) {
    if (this.#socket.bufferedAmount > MOST_UNSENT_BYTES) this.#socket.terminate();
    else if (this.isOpen) this.#socket.send(text);
  }
}
