import { join } from 'node:path';
import { Option, program } from 'commander';
import { buildWebApp } from '../scripts/buildWebApp.js';
import { ROOT } from '../scripts/project.js';
import { OperatorError } from '../server/src/db/errors.js';
import { addressOf, LOGINS, PASSWORD } from './logins.js';
import { startDev } from './startDev.js';

// The service worker outlives a run, and on a common port it would answer for other projects too.
const USUAL_PORT = 4280;

const { port, fresh, empty, folder } = program
  .name('npm run dev --')
  .addOption(
    new Option('--port <number>', 'the inbox takes the next one')
      .env('PORT')
      .default(USUAL_PORT)
      .argParser(Number),
  )
  .option('--fresh', 'throw away the data of earlier runs')
  .option('--empty', 'use a database with no sample clubs')
  .option('--folder <path>', 'where the data is kept', join(ROOT, '.tmp'))
  .parse()
  .opts();

if (!Number.isInteger(port) || port < 0 || port > 65534) program.error('The port must be 0 to 65534.');

function explain(error) {
  if (error.code === 'EADDRINUSE')
    program.error(`Port ${error.port} is in use. Stop what has it, or set PORT.`);
  if (error instanceof OperatorError) program.error(error.message);
  throw error;
}

const { url, inboxUrl, stop } = await startDev({
  port,
  fresh,
  folder: join(folder, empty ? 'dev-empty' : 'dev-samples'),
  withSamples: !empty,
  webAppDir: await buildWebApp({ quick: true, standIns: process.env.APP_STANDINS }),
}).catch(explain);

// Ctrl+C arrives twice: from the terminal, and again from npm.
let stopping;
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));

console.log(`\n  Hatstand     ${url}\n  Local inbox  ${inboxUrl}\n`);
if (!empty) {
  console.log(`  Test logins, all with the password ${PASSWORD}`);
  for (const [name, about] of Object.entries(LOGINS)) console.log(`  ${addressOf(name).padEnd(24)}${about}`);
}
console.log('\n  Your changes are kept. `npm run dev -- --fresh` starts again from today. Ctrl+C stops.\n');
