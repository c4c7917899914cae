import { expect } from '../fixtures.js';
import { axeViolations } from './axe.js';
import { resize } from './screenFixtures.js';

/** Runs in the page. Returns the label of each visible element that overflows the viewport horizontally. */
function listOverflowingElements() {
  function isInHorizontalScroller(element) {
    if (!element) return false;
    const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  function isOverflowing(element) {
    const { left, right, width } = element.getBoundingClientRect();
    return width > 0 && (left < -1 || right > window.innerWidth + 1);
  }

  return [...document.querySelectorAll('[dir=auto], [role], input, textarea')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .filter((element) => isOverflowing(element) && !isInHorizontalScroller(element.parentElement))
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Asserts that `page` has no axe violation at widths 320 and 1280, and no horizontal overflow at 320. */
export async function assertAccessibleLayout(page) {
  await resize(page, 320);
  expect.soft(await page.evaluate(listOverflowingElements), 'Overflow at width 320').toEqual([]);
  expect.soft(await axeViolations(page), 'axe violations at width 320').toEqual([]);

  await resize(page, 1280);
  expect.soft(await axeViolations(page), 'axe violations at width 1280').toEqual([]);
}
