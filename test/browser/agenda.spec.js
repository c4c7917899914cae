import { memberRow } from '../support/people.js';
import { twoClubFamily } from '../support/twoClubFamily.js';
import { expect, test } from './fixtures.js';
import { handsOn } from './support/hands.js';

test('a parent is warned of a clash, books anyway, and opens the other club from the agenda', async ({
  server,
  openAs,
}) => {
  const { parent, swim, drama, lesson } = await twoClubFamily(server);
  const page = await openAs(parent, `/c/${drama.id}/sessions`);
  const { press } = handsOn(page);
  await press('Panto rehearsal');
  await expect(page.getByText('Ada Taylor: Stage 4 lesson at Otters Swimming')).toBeVisible();
  await press('Ben Taylor');
  await press('Book');
  await press('Done');
  await press('Back');

  await page.getByRole('button', { name: /^Switch club/ }).click();
  await press('All my clubs');
  await expect(page.getByText('Clashes with Panto rehearsal at Footlights Drama')).toBeVisible();
  await press('Stage 4 lesson');
  await expect(page).toHaveURL(`${server.url}/c/${swim.id}/sessions/${lesson.id}`);
  await expect(page.getByRole('main')).toContainText('Town baths');
});

test("removal from a club takes its sessions off the device's agenda", async ({
  server,
  openAs,
  expectInConsole,
}) => {
  const { parent, swim } = await twoClubFamily(server);
  const page = await openAs(parent, `/c/${swim.id}`);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.getByRole('button', { name: /^Switch club/ }).click();
  await handsOn(page).press('All my clubs');
  await expect.poll(stored).toContain('/agenda');
  await handsOn(page).press('Back');

  expectInConsole(/status of 403/);
  await swim.founder.delete(`/members/${(await memberRow(swim, parent)).id}`);
  await expect.poll(stored).not.toContain('Stage 4 lesson');
});
