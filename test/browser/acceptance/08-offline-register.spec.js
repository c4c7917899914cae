import { setUpRegister } from '../../support/registers.js';
import { expect, test } from '../fixtures.js';
import { shown } from '../support/frame.js';
import { handsOn } from '../support/hands.js';
import { loseSignal, rowsThatSay, storedMarks } from '../support/pitch.js';

test('Offline register: three marks move from local to synced, and appear on the server', async ({
  server,
  openAs,
}) => {
  const { club, coach, onServer } = await setUpRegister(server);
  const page = await openAs(coach, `/c/${club.id}`);
  const { press } = handsOn(page);
  await loseSignal(page, 'walkIn');

  await press('Take Register');
  for (const name of ['Ada', 'Ben', 'Cy']) await press(`Present: ${name}`);
  await press('Save');
  await expect(shown(page, '3 marks waiting to sync')).toBeVisible();
  await expect(rowsThatSay(page, 'Local')).toHaveCount(3);
  expect(await onServer()).toEqual({});

  await page.context().setOffline(false);
  await expect(rowsThatSay(page, 'Synced')).toHaveCount(3);
  expect(await onServer()).toEqual({ Ada: 'present', Ben: 'present', Cy: 'present' });
  await expect.poll(() => storedMarks(page)).toBe(0);
});
