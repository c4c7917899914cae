import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));
const POLL_MS = 50;
// A suite that spares itself the optimising of PGlite's WebAssembly spares its servers too.
const NODE_FLAGS = process.execArgv.filter((flag) => flag === '--liftoff-only');

const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill('SIGKILL')));

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts Node with no settings but `env`. `ended` resolves to `{ code, signal, stdout, stderr }`. */
export function startNode(args, env) {
  const child = spawn(process.execPath, [...NODE_FLAGS, ...args], { env, stdio: ['ignore', 'pipe', 'pipe'] });
  running.add(child);
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  }
  const ended = once(child, 'close').then(([code, signal]) => {
    running.delete(child);
    return { code, signal, ...output };
  });
  const endWith = (signal) => {
    child.kill(signal);
    return ended;
  };
  return { child, output, ended, stop: () => endWith('SIGTERM'), kill: () => endWith('SIGKILL') };
}

export const startHatstandProcess = (args, env, main = MAIN) => startNode([main, ...args], env);

/** Runs `hatstand ...args` to its end. */
export function runHatstand(args, env = {}) {
  return startHatstandProcess(args, env).ended;
}

/** Checks that `hatstand ...args` fails with one line, which fits `reason`, and prints nothing else. */
export async function assertRefused(args, env, reason) {
  const { code, stdout, stderr } = await runHatstand(args, env);
  assert.match(stderr, reason);
  assert.match(stderr, /^.+\n$/);
  assert.deepEqual({ code, stdout }, { code: 1, stdout: '' });
}

/** The real server in a process of its own, once it answers. `env` names its database and SMTP_URL. */
export async function startServerProcess(env, main = MAIN) {
  const port = Number(env.PORT) || (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const server = startHatstandProcess([], { ...env, PORT: String(port), LOG_LEVEL: 'info' }, main);
  // The port may since have gone to another test's server, so only our own child's word counts.
  while (!server.output.stdout.includes('"listening"')) {
    const end = await Promise.race([server.ended, pause(POLL_MS)]);
    if (end) throw new Error(`The server ended with ${end.code ?? end.signal}: ${end.stderr}${end.stdout}`);
  }
  return { ...server, url };
}
