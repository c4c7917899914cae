import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { addressOf, PASSWORD } from '../../dev/logins.js';
import { ROOT } from '../../scripts/project.js';
import { startNode } from '../support/serverProcess.js';
import { test as base, expect } from './fixtures.js';
import { handsOn } from './support/hands.js';

const test = base.extend({
  /** Starts what `npm run dev` starts, with a real server's DATA_DIR in its environment. */
  runDev: async ({}, use, testInfo) => {
    const started = [];
    const realData = testInfo.outputPath('real-data');
    await use(async ({ env, options = [] } = {}) => {
      const args = [join(ROOT, 'dev/main.js'), '--port', '0', '--folder', testInfo.outputPath('dev')];
      const dev = startNode([...args, ...options], { ...process.env, DATA_DIR: realData, ...env });
      started.push(dev);
      while (!dev.output.stdout.includes('Ctrl+C')) {
        const { stderr } = await Promise.race([dev.ended, once(dev.child.stdout, 'data')]);
        expect(stderr, 'It ended before it was ready').toBeUndefined();
      }
      const [app, inbox] = dev.output.stdout.match(/http:\/\/127\.0\.0\.1:\d+/g);
      return { ...dev, app, inbox };
    });
    await Promise.all(started.map((dev) => dev.kill()));
    expect(existsSync(realData)).toBe(false);
  },
});

// Long enough to bundle the app with nothing cached.
test.describe.configure({ timeout: 480_000 });

async function signInAsSam(page, { app }) {
  const { press, type } = handsOn(page);
  await page.goto(app);
  await type('E-mail', addressOf('sam'));
  await type('Password', PASSWORD);
  await press('Sign in');
}

test('npm run dev prints a login with three roles, shows mail in its inbox, and keeps its data', async ({
  runDev,
  page,
  openAs,
}) => {
  const dev = await runDev();
  expect(dev.output.stdout).toContain(addressOf('sam'));
  expect(dev.output.stdout).toContain(PASSWORD);

  await signInAsSam(page, dev);
  for (const row of [/Juniors.*Committee/, /Choir.*Coach/, /Village Hall.*Member/]) {
    await expect(page.getByRole('button', { name: row })).toBeVisible();
  }

  const inbox = await openAs(null, dev.inbox);
  await page.request.post(`${dev.app}/auth/forgot`, { data: { email: addressOf('tom') } });
  await expect(inbox.getByRole('article').filter({ hasText: /\b\d{6}\b/ })).toContainText(addressOf('tom'));

  await Promise.all([inbox.close(), page.goto('about:blank')]);
  expect(await dev.stop()).toMatchObject({ code: 0, stderr: '' });
  await page.goto((await runDev()).app);
  await expect(page.getByText('Riverside Juniors FC')).toBeVisible();
  await page.close();
});

test('APP_STANDINS swaps a service of the app for its twin in dev/standins', async ({
  runDev,
  page,
  expectInConsole,
}) => {
  // A development bundle looks for Metro's sockets, and nothing here runs Metro.
  expectInConsole(/^WebSocket connection to '.*\/(hot|message)' failed/);
  await signInAsSam(page, await runDev({ env: { APP_STANDINS: 'account,push' }, options: ['--empty'] }));
  await expect(page.getByText('Stand-in Strikers')).toBeVisible();
  await page.close();
});
