import { conversation } from '../../support/chat.js';
import { expect, test } from '../fixtures.js';
import { button, shown, tab } from '../support/frame.js';
import { handsOn } from '../support/hands.js';
import { inThread, messageBox } from '../support/thread.js';

const NEWS = 'The pitch is closed on Saturday';

test('Announcements channel', async ({ server, openAs }) => {
  const { club, ann } = await conversation(server);
  const [member, committee] = [await openAs(ann), await openAs(club.founder)];
  const { press, type } = handsOn(committee);
  await press('Manage');
  await press('Post an announcement');
  await type('Announcement', NEWS);
  await press('Post');
  await expect(inThread(committee, NEWS)).toBeVisible();
  await expect(messageBox(committee)).toBeVisible();
  await expect(shown(member, NEWS)).toBeVisible();

  await tab(member, 'Chat, 1 unread').click();
  await handsOn(member).press('Announcements');

  await expect(inThread(member, NEWS)).toBeVisible();
  await expect(member.getByRole('textbox')).toHaveCount(0);
  await expect(button(member, 'Send')).toHaveCount(0);
});
