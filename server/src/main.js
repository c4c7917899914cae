#!/usr/bin/env node
import { createRequire } from 'node:module';
import { Command } from 'commander';
import pino from 'pino';
import { runJob } from './commands/support/runJob.js';
import { exitOnSignals } from './commands/support/signals.js';
import { OperatorError, redactedError } from './db/errors.js';
import { loadFolder } from './loadFolder.js';
import { readSettings, SETTINGS } from './settings.js';

/*
 * Each file in commands/ exports `{ name, summary, arguments, job, run }`.
 * `run({ settings, log, commands, runJob }, ...arguments)` works in this process and gives the text to print.
 * `runJob(input, emit)` calls the command's `job({ database, settings, log, emit }, input)` wherever the
 * database can be reached, which may be in the running server: input, result and what it emits are JSON.
 */

const { version, description } = createRequire(import.meta.url)('../../package.json');

const print = (stream, text) => new Promise((resolve) => stream.write(`${text}\n`, resolve));

async function runCommand(command, commands, values) {
  const context = { settings: readSettings(process.env), log: pino({ level: 'error' }, process.stderr) };
  const report = await command.run(
    { ...context, commands, runJob: (input, emit) => runJob(command, context, input, emit) },
    ...values,
  );
  if (report) await print(process.stdout, report);
}

function createProgram(commands) {
  const program = new Command('hatstand').description(description).version(version);
  const settings = `Settings come from the environment: ${Object.keys(SETTINGS).join(', ')}.`;
  program.addHelpText('after', `\n${program.createHelp().boxWrap(settings, 80)}`);
  for (const command of commands) {
    const entry = program.command(command.name).description(command.summary);
    for (const [name, meaning] of Object.entries(command.arguments ?? {})) entry.argument(name, meaning);
    entry.action(() => runCommand(command, commands, entry.processedArgs));
  }
  return program;
}

exitOnSignals();
try {
  const given = process.argv.slice(2);
  const program = createProgram(Object.values(await loadFolder('commands')));
  await program.parseAsync(given.length > 0 ? given : ['serve'], { from: 'user' });
  // An operator's payment adapter may have left something open.
  process.exit(0);
} catch (error) {
  await print(process.stderr, error instanceof OperatorError ? error.message : redactedError(error).stack);
  process.exit(1);
}
