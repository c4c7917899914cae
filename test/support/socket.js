import { once } from 'node:events';
import { WebSocket } from 'ws';
import { arrivals } from './arrivals.js';

/** An open socket that has not signed in. `closed` resolves with the close code. */
export async function connectSocket(server) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/socket`);
  const frames = arrivals();
  socket.on('message', (bytes) => frames.add(JSON.parse(bytes)));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  // Cut off by the server, a socket errs and then closes.
  socket.on('error', () => {});

  const send = (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));

  /** Waits for a frame, not given before, of this type or that fits this function. */
  const next = (wanted) =>
    frames.next(typeof wanted === 'string' ? ({ type }) => type === wanted : wanted, `the frame ${wanted}`);

  return {
    raw: socket,
    frames: frames.all,
    closed,
    send,
    next,
    close: () => socket.close(),

    /** Waits until the server has answered every frame sent so far. */
    async settle() {
      send({ type: 'ping' });
      await next('pong');
    },
  };
}

/** A socket that is signed in as this person. */
export async function openSocket(person) {
  const socket = await connectSocket(person.server);
  socket.send({ type: 'auth', token: await person.currentToken() });
  await socket.next('ready');
  return socket;
}
