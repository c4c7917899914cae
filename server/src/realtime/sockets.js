import { WebSocketServer } from 'ws';
import { LIMITS } from '#rules/limits.js';
import { Connection } from './connection.js';
import { frameReader } from './frames.js';

const GOING_AWAY = 1001;
const EXPIRY_CHECK_MS = 2000;
const HEARTBEAT_MS = 30_000;
const CLOSE_TIMEOUT_MS = 2000;

/** Serves /socket. Gives the function that closes every socket. */
export function acceptSockets(server, { system, hub, declarations }) {
  // A frame over the limit is answered with an error. One far over it is not even read.
  const sockets = new WebSocketServer({
    server,
    path: '/socket',
    maxPayload: LIMITS.jsonBytes,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });
  const readFrames = frameReader(system, declarations);
  const connections = new WeakMap();
  const silent = new WeakSet();

  sockets.on('connection', (socket) => {
    connections.set(socket, new Connection(socket, hub, system.clock));
    readFrames(socket, connections.get(socket));
    socket.on('pong', () => silent.delete(socket));
    // ws closes the socket itself, with a code that says what the other side did wrong.
    socket.on('error', () => {});
  });

  const toEach = (ms, task) => setInterval(() => sockets.clients.forEach(task), ms);
  const timers = [
    toEach(EXPIRY_CHECK_MS, (socket) => connections.get(socket).checkExpiry()),
    toEach(HEARTBEAT_MS, (socket) => {
      if (silent.has(socket)) return socket.terminate();
      silent.add(socket);
      socket.ping();
    }),
  ];

  return () => {
    timers.forEach(clearInterval);
    sockets.clients.forEach((socket) => socket.close(GOING_AWAY));
    return new Promise((resolve) => sockets.close(resolve));
  };
}
