import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../scripts/project.js';
import { assertAccessibleLayout } from '../browser/support/accessibility.js';
import { resize, test } from '../browser/support/screenFixtures.js';
import { listScreens } from '../support/screens.js';
import { shootContactSheet } from './contactSheet.js';
import { doubleText, heightOutOfSight, holdData, readsData } from './states.js';

/** Takes pictures into a folder, and keeps each under its name for the contact sheet. */
function camera(folder) {
  const pictures = new Map();
  const shoot = async (page, name) =>
    pictures.set(name, await page.screenshot({ path: join(folder, `${name}.png`) }));
  return {
    pictures,
    async atEachWidth(page, state) {
      for (const width of [390, 320, 1280]) {
        await resize(page, width);
        await shoot(page, `${state}-${width}`);
      }
    },
    async atFullLength(page, state) {
      await resize(page, 390);
      await resize(page, 390, Math.min(page.viewportSize().height + (await heightOutOfSight(page)), 2400));
      await shoot(page, `${state}-full`);
    },
  };
}

for (const screen of await listScreens()) {
  test(screen.title, async ({ show, openAs, expectInConsole, page: blankPage }) => {
    const folder = join(ROOT, '.tmp', 'screenshots', screen.title);
    rmSync(folder, { recursive: true, force: true });
    const { pictures, atEachWidth, atFullLength } = camera(folder);

    const { page, person, path } = await show(screen);
    await atFullLength(page, 'ready');
    await atEachWidth(page, 'ready');
    await assertAccessibleLayout(page);

    // All entries of a route share its offline, loading and error states.
    if (screen.isPrimary) {
      await page.context().setOffline(true);
      await atEachWidth(page, 'offline');
      await page.context().setOffline(false);
      await page
        .getByText(/^Offline –/)
        .first()
        .waitFor({ state: 'detached' });
    }

    await doubleText(page);
    await atFullLength(page, 'large-text');
    await atEachWidth(page, 'large-text');

    if (screen.isPrimary && screen.route && !screen.hasSteps && (await readsData(page))) {
      expectInConsole(/status of 500/);
      const firstVisit = await openAs(person, null);
      const held = await holdData(firstVisit);
      await firstVisit.goto(path);
      await held.asked;
      await atEachWidth(firstVisit, 'loading');
      await held.fail();
      await atEachWidth(firstVisit, 'error');
    }

    await shootContactSheet(blankPage, pictures, `${folder}.png`);
  });
}
