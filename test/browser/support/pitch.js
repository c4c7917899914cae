import { expect } from '@playwright/test';
import { shown, storedText } from './frame.js';

export const markKey = (page, label) => page.getByRole('radio', { name: label, exact: true });

export const rowsThatSay = (page, state) => page.getByText(state, { exact: true }).filter({ visible: true });

export const storedMarks = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('.mark.')).length);

/** Cuts the network once the device has stored these texts, which the app does without being asked. */
export async function loseSignal(page, ...stored) {
  for (const text of stored) await expect.poll(() => storedText(page)).toContain(text);
  await page.context().setOffline(true);
  await expect(shown(page, /^Offline|You're offline/)).toBeVisible();
}
