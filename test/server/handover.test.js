import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { after, test } from 'node:test';
import { acceptJobs, handOver } from '../../server/src/commands/support/handover.js';
import { openDatabase } from '../../server/src/db/database.js';
import { OperatorError } from '../../server/src/db/errors.js';
import { arrivals } from '../support/arrivals.js';
import { backupPath } from '../support/backups.js';
import { databaseOptions, freshEmbedded } from '../support/database.js';
import { assertRefused, startHatstandProcess } from '../support/serverProcess.js';

const { env, drop } = await freshEmbedded();
const { log, ...settings } = databaseOptions(env);
const database = await openDatabase({ ...settings, log });
after(() => database.close().then(drop));

async function accept(t, name, job) {
  const stop = await acceptJobs([{ name, job }], { database, settings, log });
  t.after(stop);
  return stop;
}

/** A backup that emits until it is stopped. `reached` waits for it to have 'begun' or 'ended'. */
async function endlessBackup(t) {
  const steps = arrivals();
  const stop = await accept(t, 'backup', async ({ emit }) => {
    steps.add('begun');
    try {
      for (;;) await emit({ rows: [['x'.repeat(100_000)]] });
    } finally {
      steps.add('ended');
    }
  });
  const file = await backupPath(t);
  const command = startHatstandProcess(['backup', file], env);
  const reached = (name) => steps.next((step) => step === name, `the job to have ${name}`);
  await reached('begun');
  return { command, stop, reached, filesLeft: () => readdir(dirname(file)) };
}

test('a job gets its input, and its caller its result or its refusal', async (t) => {
  await accept(t, 'greet', (context, { who }) => {
    if (!who) throw new OperatorError('Say whom to greet.');
    return `Hello, ${who}`;
  });
  const ask = (name, input) => handOver(settings.dataDir, { name, input });
  assert.equal(await ask('greet', { who: 'Zoë' }), 'Hello, Zoë');
  await assert.rejects(ask('greet', {}), new OperatorError('Say whom to greet.'));
  await assert.rejects(ask('juggle', {}), /too old for "juggle"/);
});

test('an interrupted backup leaves no file, and its job ends in the server', async (t) => {
  const { command, reached, filesLeft } = await endlessBackup(t);
  assert.notEqual((await command.stop()).code, 0);
  await reached('ended');
  assert.deepEqual(await filesLeft(), []);
});

test('a backup whose server stops half way fails, and leaves no file', async (t) => {
  const { command, stop, filesLeft } = await endlessBackup(t);
  await stop();
  const { code, stderr } = await command.ended;
  assert.equal(code, 1);
  assert.match(stderr, /did not finish the job/);
  assert.deepEqual(await filesLeft(), []);
});

test('a command is told to try again while the holder of the folder takes no jobs', async (t) => {
  await assertRefused(['backup', await backupPath(t)], env, /starting or stopping: try again/);
});
