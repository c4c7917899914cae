import { inTwoClubs } from '../support/twoClubs.js';
import { expect, test } from './fixtures.js';
import { button, pickerRow, switcher, tab } from './support/frame.js';

const MOST_STOPS = 40;

async function tabTo(control) {
  await expect(control).toBeVisible();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let stops = 0; stops < MOST_STOPS && !(await hasFocus()); stops++) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function enter(control) {
  await tabTo(control);
  await control.page().keyboard.press('Enter');
}

test('a booking, a club switch and a form work by keyboard alone', async ({ server, openAs }) => {
  const { person, football, choir } = await inTwoClubs(server);
  const page = await openAs(person, `/c/${choir.id}`);
  const { keyboard } = page;
  const radio = (name) => page.getByRole('radio', { name });

  await test.step('a booking', async () => {
    await enter(page.getByRole('button', { name: choir.session.title }));
    await enter(button(page, 'Book'));
    await enter(button(page, 'Done'));
    await enter(button(page, 'Back'));
    expect(await choir.founder.list(`/sessions/${choir.session.id}/bookings`)).toHaveLength(1);
  });

  await test.step('focus returns after a sheet, and after a switch', async () => {
    await enter(switcher(page));
    await expect(button(page, 'Close')).toBeFocused();
    await keyboard.press('Escape');
    await expect(switcher(page)).toBeFocused();

    await keyboard.press('Enter');
    await enter(pickerRow(page, football));
    await expect(switcher(page)).toContainText(football.name);
    await expect(switcher(page)).toBeFocused();
  });

  await test.step('a form, with arrow keys in its radio group', async () => {
    await enter(tab(page, 'Manage'));
    await enter(page.getByRole('button', { name: /^Invite someone/ }));
    await tabTo(page.getByLabel('E-mail', { exact: true }));
    await keyboard.type('new.coach@example.org');

    await tabTo(radio(/^Member/));
    await keyboard.press('ArrowUp');
    await expect(radio(/^Committee/)).toBeChecked();
    await expect(radio(/^Committee/)).toBeFocused();
    await keyboard.press('ArrowDown');
    await expect(radio(/^Member/)).toBeChecked();
    await keyboard.press('Tab');
    await keyboard.press('Space');

    await enter(button(page, 'Send'));
    await expect
      .poll(() => football.founder.list('/members?status=invited'))
      .toMatchObject([{ email: 'new.coach@example.org', role: 'coach' }]);
  });
});
