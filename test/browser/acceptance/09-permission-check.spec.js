import { markAll, readLines, setUpRegister } from '../../support/registers.js';
import { expect, test } from '../fixtures.js';
import { button, shown } from '../support/frame.js';

test('Permission check: a member sees neither Take Register nor Edit, and a direct call is refused', async ({
  server,
  openAs,
}) => {
  const { club, coach, parent, children, session, path, onServer } = await setUpRegister(server);
  const detail = `/c/${club.id}/sessions/${session.id}`;
  const [coachPage, page] = await Promise.all([openAs(coach, detail), openAs(parent, detail)]);

  await expect(shown(page, 'Your bookings')).toBeVisible();
  for (const name of ['Take Register', 'Edit']) {
    await expect(button(coachPage, name)).toBeVisible();
    await expect(button(page, name)).toHaveCount(0);
  }

  await expect(markAll(parent, session, children, 'present')).rejects.toMatchObject({ status: 403 });
  await expect(readLines(parent, session)).rejects.toMatchObject({ status: 403 });
  expect(await onServer()).toEqual({});

  await page.goto(path);
  await expect(shown(page, "You don't have access")).toBeVisible();
});
