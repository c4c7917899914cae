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
    await use(async () => {
      const args = [join(ROOT, 'dev/main.js'), '--port', '0', '--folder', testInfo.outputPath('dev')];
      const dev = startNode(args, { DATA_DIR: realData });
      started.push(dev);
      await expect
        .poll(() => dev.output.stdout + dev.output.stderr, { timeout: 150_000 })
        .toContain('Ctrl+C');
      const [app, inbox] = dev.output.stdout.match(/http:\/\/127\.0\.0\.1:\d+/g);
      return { ...dev, app, inbox };
    });
    await Promise.all(started.map((dev) => dev.kill()));
    expect(existsSync(realData)).toBe(false);
  },
});

test('npm run dev prints a login with three roles, shows mail in its inbox, and keeps its data', async ({
  runDev,
  page,
  openAs,
}) => {
  test.slow();
  const dev = await runDev();
  expect(dev.output.stdout).toContain(addressOf('sam'));
  expect(dev.output.stdout).toContain(PASSWORD);

  const { press, type } = handsOn(page);
  await page.goto(dev.app);
  await type('E-mail', addressOf('sam'));
  await type('Password', PASSWORD);
  await press('Sign in');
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
