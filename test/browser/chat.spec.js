import { conversation, listenTo, messagesIn, numbered, say, threadPath, unsay } from '../support/chat.js';
import { addSession } from '../support/people.js';
import { removeFrom } from '../support/twoClubs.js';
import { expect, test, REVOKED_ACCESS } from './fixtures.js';
import { button, shown, signInOnWelcome, signOut, storedText, tab } from './support/frame.js';
import { handsOn } from './support/hands.js';
import { inThread, messageBox, send } from './support/thread.js';

const bodiesIn = async (person, thread) => (await messagesIn(person, thread)).map(({ body }) => body);
const sentMarks = (page) => page.getByRole('img', { name: 'Sent', exact: true });

/** Stands between a page and its socket. Each hook gets a frame and the page's end, and gives true to swallow it. */
function meddle(page, { outgoing, incoming }) {
  return page.routeWebSocket('**/socket', (socket) => {
    const real = socket.connectToServer();
    socket.onMessage((text) => outgoing?.(JSON.parse(text), socket) || real.send(text));
    real.onMessage((text) => incoming?.(JSON.parse(text), socket) || socket.send(text));
  });
}

test('unread counts change live, and reading on one device clears the other', async ({ server, openAs }) => {
  const { club, session, ann, ben } = await conversation(server);
  const [phone, laptop] = [await openAs(ann, `/c/${club.id}/chat`), await openAs(ann)];
  await expect(shown(phone, 'No messages yet')).toBeVisible();
  await say(ben, session, 'One');
  await say(ben, session, 'Two');
  await expect(tab(laptop, 'Chat')).toHaveAccessibleName('Chat, 2 unread');

  await shown(phone, 'Ben: Two').click();
  await expect(inThread(phone, 'New messages')).toBeVisible();
  await expect(tab(laptop, 'Chat')).toHaveAccessibleName('Chat');
});

test('offline, sending is disabled, and reconnecting catches up on messages and deletions', async ({
  server,
  openAs,
}) => {
  const { club, session, ann, ben } = await conversation(server);
  const early = await say(ben, session, 'Early');
  const page = await openAs(ann, threadPath(club, session));
  await messageBox(page).fill('Typed in a tunnel');
  await expect(button(page, 'Send')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(shown(page, 'Reconnecting')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await messageBox(page).press('Enter');
  await say(ben, session, 'Missed');
  await unsay(ben, early);
  await expect(inThread(page, 'Early')).toBeVisible();

  await page.context().setOffline(false);
  await expect(inThread(page, /^(Early|Message deleted|Missed)$/)).toHaveText(['Message deleted', 'Missed']);
  await expect(page.getByText('Reconnecting')).toHaveCount(0);
  await expect(messageBox(page)).toHaveValue('Typed in a tunnel');
});

test('a thread carries on through a restart of the server, and an expired token', async ({
  server,
  openAs,
  passTime,
  expectInConsole,
}) => {
  expectInConsole(/ERR_CONNECTION|ERR_EMPTY_RESPONSE|WebSocket connection/);
  const { club, session, ann, ben } = await conversation(server);
  const page = await openAs(ann, threadPath(club, session));
  await send(page, 'Line 1');
  await expect(sentMarks(page)).toHaveCount(1);

  await server.restart();
  await say(ben, session, 'Line 2');
  await send(page, 'Line 3');
  await expect(sentMarks(page)).toHaveCount(2);
  passTime({ minutes: 15 });
  await send(page, 'Line 4');
  await expect(sentMarks(page)).toHaveCount(3);
  await say(ben, session, 'Line 5');

  await expect(inThread(page, /^Line/)).toHaveText(numbered('Line', 5));
});

test('a message whose answer is lost with the connection is sent again, and appears once', async ({
  server,
  openAs,
}) => {
  const { club, session, ann } = await conversation(server);
  const page = await openAs(ann, null);
  let tries = 0;
  await meddle(page, {
    outgoing: ({ type }) => void (tries += type === 'message'),
    incoming: ({ message }, socket) => message && tries === 1 && socket.close(),
  });
  await page.goto(threadPath(club, session));
  await send(page, 'Just the once');

  await expect.poll(() => tries).toBe(2);
  await expect(sentMarks(page)).toHaveCount(1);
  await expect(inThread(page, 'Just the once')).toHaveCount(1);
  expect(await bodiesIn(ann, session)).toEqual(['Just the once']);
});

test('a failed send keeps its text, through a reload too, and can be tried again', async ({
  server,
  openAs,
}) => {
  const { club, session, ann } = await conversation(server);
  const page = await openAs(ann, null);
  let losing = true;
  await meddle(page, { outgoing: ({ type }) => losing && type === 'message' });
  await page.clock.install();
  await page.goto(threadPath(club, session));
  await send(page, 'Worth keeping');
  await expect(page.getByRole('img', { name: 'Sending' })).toBeVisible();
  await page.clock.fastForward(16_000);
  await expect(shown(page, 'Not sent')).toBeVisible();

  losing = false;
  await page.reload();
  await inThread(page, 'Worth keeping').click();
  expect(await bodiesIn(ann, session)).toEqual([]);
  await handsOn(page).press('Try again');
  await expect(sentMarks(page)).toHaveCount(1);
  await expect(inThread(page, 'Worth keeping')).toHaveCount(1);
});

test('a thread opens at its first unread message, holds its place, and loads older ones on scrolling', async ({
  server,
  openAs,
}) => {
  const { club, session, ann, ben } = await conversation(server);
  const writer = await listenTo(ben, session);
  await Promise.all(numbered('Line', 80).map((body) => writer.say(body)));
  await ann.put(`/threads/${session.id}/read`, { counter: 55 });
  const page = await openAs(ann, threadPath(club, session));
  await expect(inThread(page, 'Line 56')).toBeInViewport();
  await expect(inThread(page, 'Line 80')).not.toBeInViewport();

  const heightOf = async (text) => (await inThread(page, text).boundingBox()).y;
  const before = await heightOf('Line 60');
  await writer.say('Line 81');
  await expect(inThread(page, 'Line 81')).toBeAttached();
  expect(await heightOf('Line 60')).toBeCloseTo(before, 0);

  await inThread(page, 'Line 31').scrollIntoViewIfNeeded();
  await expect(inThread(page, /^Line/)).toHaveText(numbered('Line', 81));
  await expect(inThread(page, 'Line 31')).toBeInViewport();
  await button(page, 'Go to the latest message').click();
  await expect(inThread(page, 'Line 81')).toBeInViewport();
  await writer.say('Line 82');
  await expect(inThread(page, 'Line 82')).toBeInViewport({ ratio: 1 });

  // A phone's keyboard shortens the page.
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(inThread(page, 'Line 82')).toBeInViewport({ ratio: 1 });
  await expect(messageBox(page)).toBeInViewport({ ratio: 1 });
});

test('Enter sends, a web address opens in a new tab, and markup stays text', async ({ server, openAs }) => {
  const { club, session, ann } = await conversation(server);
  const page = await openAs(ann, threadPath(club, session));
  await messageBox(page).fill('<img src=x> javascript:alert(1) file:///notes');
  await expect(button(page, 'Send')).toBeEnabled();
  await messageBox(page).press('Shift+Enter');
  await page.keyboard.insertText(`See ${server.url}/health.`);
  await messageBox(page).press('Enter');

  await expect(inThread(page, /^<img src=x> javascript:alert\(1\) \S+\nSee/)).toBeVisible();
  await expect(messageBox(page)).toBeFocused();
  await expect(messageBox(page)).toBeEmpty();
  const opening = page.context().waitForEvent('page');
  await page.getByRole('log').getByRole('link').click();
  await expect(await opening).toHaveURL(`${server.url}/health`);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test("S6: a draft waits in its own thread, and is gone for the device's next person", async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(REVOKED_ACCESS);
  const { club, session, ann, ben } = await conversation(server);
  const page = await openAs(ann, threadPath(club, session));
  await messageBox(page).fill('Half a thought');
  await page.goto(threadPath(club, await addSession(club)));
  await expect(messageBox(page)).toBeEmpty();
  await page.goto(threadPath(club, session));
  await expect(messageBox(page)).toHaveValue('Half a thought');

  await button(page, 'Back').click();
  await signOut(page);
  await signInOnWelcome(page, ben);
  await tab(page, 'Chat').click();
  await handsOn(page).press(session.title);
  await expect(messageBox(page)).toBeEmpty();
  expect(await storedText(page)).not.toContain('Half a thought');
});

test('R3: removal closes an open thread, and takes its messages and draft off the device', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(/status of 403/);
  const { club, session, ann, ben } = await conversation(server);
  await say(ben, session, 'Club business');
  const page = await openAs(ann, threadPath(club, session));
  await messageBox(page).fill('Half a thought');
  await expect.poll(() => storedText(page)).toContain('Club business');

  await removeFrom(club, ann);
  await expect(shown(page, "You're not in any club yet")).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/Club business|Half a thought/);
});

test('a member reports a message, and committee removes it', async ({ server, openAs }) => {
  const { club, session, ann, ben } = await conversation(server);
  await say(ben, session, 'Cheap watches');
  const [member, committee] = [
    await openAs(ann, threadPath(club, session)),
    await openAs(club.founder, `/c/${club.id}/chat`),
  ];
  const { press, type } = handsOn(member);
  await inThread(member, 'Cheap watches').click();
  await expect(member.getByRole('dialog')).not.toContainText(/Delete|Remove/);
  await press('Report message');
  await type('What is wrong with it?', 'Spam');
  await press('Send report');

  await handsOn(committee).press('1 report to look at');
  await expect(shown(committee, 'Reported by Ann Archer: “Spam”')).toBeVisible();
  for (const name of ['Remove message', 'Remove']) await handsOn(committee).press(name);
  await expect(shown(committee, 'Nothing to look at')).toBeVisible();
  await expect(inThread(member, 'Message deleted')).toBeVisible();
});

test('a member mutes a thread, blocks a person, and unblocks them', async ({ server, openAs }) => {
  const { club, session, ann, ben } = await conversation(server);
  await say(ben, session, 'Noise');
  const page = await openAs(ann, `/c/${club.id}/chat`);
  const { press } = handsOn(page);
  await shown(page, 'Ben: Noise').click();
  await press('Mute this thread');
  await expect(button(page, 'Unmute this thread')).toBeVisible();

  for (const name of ["Options for Ben Baker's message", 'Block Ben Baker', 'Block']) await press(name);
  await expect(page.getByText('Noise')).toHaveCount(0);

  for (const name of ['Back', 'Blocked', 'Unblock', 'Back']) await press(name);
  await shown(page, 'Ben: Noise').click();
  await expect(inThread(page, 'Noise')).toBeVisible();
});
