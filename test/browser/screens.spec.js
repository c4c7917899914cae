import { listScreens } from '../support/screens.js';
import { expect } from './fixtures.js';
import { axeViolations } from './support/axe.js';
import { resize, test } from './support/screenFixtures.js';

/** The text of whatever crosses a side of the window, leaving out strips that are meant to scroll sideways. */
function partsOverTheEdge() {
  const inStrip = (part) =>
    part && (['auto', 'scroll'].includes(getComputedStyle(part).overflowX) || inStrip(part.parentElement));
  const crosses = ({ left, right, width }) => width > 0 && (left < -1 || right > window.innerWidth + 1);
  return [...document.querySelectorAll('[dir=auto], [role], input, textarea')]
    .filter(
      (part) => part.checkVisibility({ visibilityProperty: true }) && !part.closest('[aria-hidden=true]'),
    )
    .filter((part) => crosses(part.getBoundingClientRect()) && !inStrip(part.parentElement))
    .map((part) => part.ariaLabel ?? part.textContent);
}

for (const screen of await listScreens()) {
  test(`${screen.title} passes axe on a phone and a desktop, and fits 320 points`, async ({ show }) => {
    const { page } = await show(screen);

    await resize(page, 320);
    expect.soft(await page.evaluate(partsOverTheEdge), 'Over the edge at 320').toEqual([]);
    expect.soft(await axeViolations(page), 'axe at 320').toEqual([]);

    await resize(page, 1280);
    expect(await axeViolations(page), 'axe at 1280').toEqual([]);
  });
}
