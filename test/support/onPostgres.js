// Runs the server's tests on PostgreSQL: at TEST_DATABASE_URL, or on a throw-away cluster.
// Arguments name the test files to run instead of all of them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { startCluster } from './cluster.js';

// They open an embedded database whichever engine is set, and `npm test` runs them.
const EMBEDDED_ONLY = ['embedded.test.js', 'handover.test.js'];
// Node's own choice on two cores is one file at a time.
const OPTIONS = ['--liftoff-only', '--test', '--test-reporter=spec', '--test-concurrency=3'];

function testsIn(suite) {
  const folder = join(import.meta.dirname, '..', suite);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.test.js') && !EMBEDDED_ONLY.includes(name))
    .map((name) => join(folder, name));
}

const named = process.argv.slice(2);
const files = named.length > 0 ? named : ['server', 'postgres'].flatMap(testsIn);
const cluster = process.env.TEST_DATABASE_URL ? undefined : await startCluster();

try {
  const tests = spawn(process.execPath, [...OPTIONS, ...files], {
    env: { ...process.env, ...(cluster && { TEST_DATABASE_URL: cluster.url }) },
    stdio: 'inherit',
  });
  // An interrupted run must still remove its cluster.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => tests.kill(signal));
  const [code] = await once(tests, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await cluster?.drop();
}
