import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { compressFolder } from '../../scripts/compress.js';
import { BUILT_APP, filesIn } from '../../scripts/project.js';
import { writeServiceWorker } from '../../scripts/serviceWorker.js';
import { addSession, signUp, startClub } from '../support/people.js';
import { assetsAmong, bytesOf, watchingReplies } from '../support/replies.js';
import { test as base, expect } from './fixtures.js';
import { chromiumOptions } from './support/chromium.js';
import { installed } from './support/frame.js';

const SERVER_DOWN = /net::ERR_CONNECTION_|status of 503/;

const test = base.extend({
  serviceWorkers: 'allow',

  /** `deploy(change)` restarts the server on a copy of the build, after `change(folder)`. */
  deploy: async ({ server, expectInConsole }, use, testInfo) => {
    expectInConsole(SERVER_DOWN);
    const folder = testInfo.outputPath('release');
    await use(async (change) => {
      cpSync(BUILT_APP, folder, { recursive: true });
      await change(folder);
      await server.restart({ env: { WEB_APP_DIR: folder } });
    });
    await server.restart();
    rmSync(folder, { recursive: true, force: true });
  },

  /** A page in the whole of Chromium. Its headless shell finds no fault with any web app. */
  fullPage: async ({ playwright }, use) => {
    const browser = await playwright.chromium.launch(chromiumOptions());
    await use(await browser.newPage());
    await browser.close();
  },

  /** Each reply that the server sends, the service worker's included. */
  replies: ({}, use) => watchingReplies(use),
});

/** Gives the build a new script under a new name, and takes the old one away, as a release does. */
async function makeNextRelease(folder) {
  const page = join(folder, 'index.html');
  const [name] = /index-\w+\.js/.exec(readFileSync(page, 'utf8'));
  const nextName = `index-${'1'.repeat(32)}.js`;
  const copies = filesIn(folder).filter((file) => file.includes(name));
  writeFileSync(copies[0].replace(name, nextName), `window.release = 'next';${readFileSync(copies[0])}`);
  copies.forEach((file) => rmSync(file));
  writeFileSync(page, readFileSync(page, 'utf8').replace(name, nextName));
  await writeServiceWorker(folder);
  await compressFolder(folder, { quick: true });
}

test('Chromium finds the web app fit to install', async ({ fullPage: page }) => {
  await page.goto('/');
  await installed(page);
  const devTools = await page.context().newCDPSession(page);
  const { errors, manifest } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest.name).toBe('Hatstand');

  // Playwright's windows are private ones, where nothing can be installed.
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('after one visit, the app opens with no network and no server', async ({
  page,
  context,
  server,
  expectInConsole,
}) => {
  expectInConsole(SERVER_DOWN);
  await page.goto('/');
  await installed(page);
  await context.setOffline(true);
  await server.restart({
    async meanwhile() {
      await page.goto('/join/ABCDEF');
      await expect.soft(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    },
  });
});

test('a new release waits for a reload, and a half-filled form keeps its text', async ({ page, deploy }) => {
  await page.goto('/');
  await installed(page);
  const field = page.getByRole('textbox').first();
  await field.fill('half@typed');

  await deploy(makeNextRelease);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('A new version of Hatstand is ready')).toBeVisible();
  await expect(field).toHaveValue('half@typed');
  expect(await page.evaluate(() => window.release)).toBeUndefined();

  page.on('dialog', (leaveTheForm) => leaveTheForm.accept());
  await page.getByRole('button', { name: 'Reload' }).click();
  await page.waitForFunction(() => window.release === 'next');
});

test('a first load is at most 700 KB, and a second fetches no asset', async ({
  server,
  deploy,
  replies,
  openAs,
}) => {
  test.slow();
  await deploy((folder) => compressFolder(folder, { quick: false }));
  const club = await startClub(await signUp(server));
  const { title } = await addSession(club);
  replies.splice(0);

  const page = await openAs(club.founder, `/c/${club.id}/sessions`);
  await expect(page.getByText(title)).toBeVisible();
  await installed(page);
  const first = replies.splice(0);
  const bytes = bytesOf(first);
  console.log(`First load: ${Math.round(bytes / 1000)} KB`);
  expect(first.filter(({ path, bytes }) => /index-.*\.js$|\.ttf$/.test(path) && bytes > 0)).toHaveLength(2);
  expect(bytes).toBeLessThanOrEqual(700_000);

  await page.reload();
  await expect(page.getByText(title)).toBeVisible();
  expect(assetsAmong(replies)).toEqual([]);
});

test('the content security policy stops a planted script, and a call to another origin', async ({
  page,
  server,
  expectInConsole,
}) => {
  expectInConsole(/Content Security Policy/);
  await page.goto('/');
  await page.evaluate(
    async (sameServerByAnotherName) => {
      window.stopped = [];
      document.addEventListener('securitypolicyviolation', (event) =>
        window.stopped.push(event.violatedDirective),
      );
      document.body.append(
        Object.assign(document.createElement('script'), { text: 'window.planted = true' }),
      );
      await fetch(`${sameServerByAnotherName}/health`).catch(() => {});
    },
    server.url.replace('127.0.0.1', 'localhost'),
  );

  await expect.poll(() => page.evaluate(() => window.stopped)).toEqual(['script-src-elem', 'connect-src']);
  expect(await page.evaluate(() => window.planted)).toBeUndefined();
});
