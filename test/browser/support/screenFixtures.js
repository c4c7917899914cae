import { SAMPLE_ENV } from '../../../dev/fillSamples.js';
import { test as base } from '../fixtures.js';
import { sampleDatabaseFor, samplesFor } from './keptSamples.js';
import { handsOn } from './hands.js';

/** Waits until the page has stopped moving: two looks at it, some frames apart, find everything in place. */
export async function settled(page) {
  await page.evaluate(async () => {
    const layout = () =>
      JSON.stringify(
        [...document.querySelectorAll('body *:not([role=progressbar] *)')].map((part) =>
          part.getBoundingClientRect(),
        ),
      );
    await document.fonts.ready;
    for (let before, looks = 0; before !== layout() && looks < 30; looks++) {
      before = layout();
      for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
    }
  });
}

const HEIGHTS = { 320: 640, 390: 844, 1280: 800 };

export async function resize(page, width, height = HEIGHTS[width]) {
  await page.setViewportSize({ width, height });
  await settled(page);
}

export const test = base.extend({
  serverEnv: [({}, use, worker) => use({ ...SAMPLE_ENV, ...sampleDatabaseFor(worker) }), { scope: 'worker' }],

  samples: [
    async ({ server }, use, worker) => use(await samplesFor(worker, server)),
    { scope: 'worker', timeout: 180_000 },
  ],

  /** `show(screen)` gives a page on which an entry of test/screens has drawn, and who is looking at what. */
  show: ({ samples, openAs, expectInConsole }, use) =>
    use(async (screen) => {
      // Some entries are there to show a refusal.
      expectInConsole(/status of 4\d\d/);
      const { person, path, takeSteps, shows } = await screen.prepare(samples);
      const page = await openAs(person, path);
      const { press, type, see } = handsOn(page);
      await takeSteps({ press, type });
      await see(shows);
      await page.mouse.move(0, 0);
      return { page, person, path };
    }),
});
