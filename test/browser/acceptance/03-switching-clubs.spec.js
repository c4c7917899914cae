import { say } from '../../support/chat.js';
import { inTwoClubs } from '../../support/twoClubs.js';
import { expect, test } from '../fixtures.js';
import { pickerRow, shown, signInOnWelcome, switcher, switchTo, tab } from '../support/frame.js';

test('Switching clubs', async ({ server, page }) => {
  const { person, football, choir } = await inTwoClubs(server);
  await say(football.founder, football.session, 'Bring shin pads');
  await say(choir.founder, choir.session, 'Bring a pencil');
  const signIns = [];
  page.on('request', (request) => request.url().endsWith('/auth/login') && signIns.push(request));

  await page.goto('/');
  await signInOnWelcome(page, person);
  await expect(pickerRow(page, football)).toContainText('Committee');
  await expect(pickerRow(page, choir)).toContainText('Member');
  await pickerRow(page, football).click();
  await tab(page, 'Sessions').click();
  await expect(shown(page, football.session.title)).toBeVisible();
  await tab(page, 'Chat').click();
  await expect(shown(page, 'Bring shin pads')).toBeVisible();

  await switchTo(page, choir);
  await tab(page, 'Sessions').click();

  await expect(shown(page, choir.session.title)).toBeVisible();
  await tab(page, 'Chat').click();
  await expect(shown(page, 'Bring a pencil')).toBeVisible();
  await expect(page.getByText('Bring shin pads')).toHaveCount(0);
  await expect(page.getByText(football.session.title)).toHaveCount(0);
  await expect(switcher(page)).toContainText('Member');
  expect(signIns).toHaveLength(1);
});
