import { listScreens } from '../support/screens.js';
import { assertAccessibleLayout } from './support/accessibility.js';
import { test } from './support/screenFixtures.js';

// `npm run screenshots` applies the same assertions to every entry.
const primaryEntries = (await listScreens()).filter(({ isPrimary }) => isPrimary);

for (const entry of primaryEntries) {
  test(`${entry.title} passes axe on a phone and a desktop, and fits 320 points`, async ({ show }) => {
    const { page } = await show(entry);
    await assertAccessibleLayout(page);
  });
}
