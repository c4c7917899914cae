import { conversation, threadPath } from '../../support/chat.js';
import { expect, test } from '../fixtures.js';
import { handsOn } from '../support/hands.js';
import { inThread, send } from '../support/thread.js';

const SLIP = 'Meant for another thread';

test('Own messages', async ({ server, openAs }) => {
  const { club, session, ann, ben, coach } = await conversation(server);
  const author = await openAs(ann, `/c/${club.id}/sessions/${session.id}`);
  const reader = await openAs(ben, threadPath(club, session));
  const { press } = handsOn(author);
  await press('Open chat thread');
  await send(author, SLIP);
  await expect(inThread(reader, SLIP)).toBeVisible();

  await inThread(author, SLIP).click();
  await press('Delete message');
  await press('Delete');

  for (const page of [author, reader, await openAs(coach, threadPath(club, session))]) {
    await expect(inThread(page, 'Message deleted')).toBeVisible();
    await expect(page.getByText(SLIP)).toHaveCount(0);
  }
});
