import { act, fireEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { conversation, messagesIn, say, threadPath, unreadOf } from '../../support/chat';
import { enrol } from '../../support/people';
import {
  openAs,
  press,
  restart,
  screen,
  see,
  server,
  setAppState,
  setOffline,
  type,
  waitFor,
} from '../phone';
import { callsEnded } from '../support/network';
import { receive, system, tapLatest } from '../support/notifications';

test('a member chats, loses the signal, keeps a draft through a restart, and deletes a message', async () => {
  const { club, session, ann, ben } = await conversation(server);
  await openAs(ann, `/c/${club.id}/sessions/${session.id}`);
  await press('Open chat thread');
  await type('Message', 'Where do we meet?');
  await press('Send');
  await screen.findByLabelText('Sent');

  await type('Message', 'Half a thought');
  await setOffline(true);
  await see('Reconnecting');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await say(ben, session, 'See example.org/map');
  await restart(threadPath(club, session));
  await see('Where do we meet?');
  await screen.findByDisplayValue('Half a thought');

  await setOffline(false);
  Linking.openURL.mockResolvedValue();
  fireEvent.press(await screen.findByRole('link'), { preventDefault() {} });
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/map');

  for (const name of ['Options for your message', 'Delete message', 'Delete']) await press(name);
  await see('Message deleted');
  await waitFor(async () => expect(await messagesIn(ben, session)).toMatchObject([{}, { body: '' }]));
});

test('a message that comes while the app is in the background stays unread until it is back', async () => {
  const { club, session, ann, ben } = await conversation(server);
  await openAs(ann, threadPath(club, session));
  await see('Anyone in the club can read');
  await setAppState('background');
  await say(ben, session, 'Are you there?');
  await see('Are you there?');
  await callsEnded();
  expect(await unreadOf(ann)).toBe(1);

  await setAppState('active');
  await waitFor(async () => expect(await unreadOf(ann)).toBe(0));
});

test("S3: a push opens its thread in another club, and that thread's next push shows no banner", async () => {
  const [here, there] = [await conversation(server), await conversation(server)];
  system.permission = { granted: true, canAskAgain: true };
  await openAs(await enrol(here.club, 'member', { person: there.ann }), `/c/${here.club.id}`);
  await waitFor(async () =>
    expect(await server.sql`select from push_tokens where token = ${system.token}`).toHaveLength(1),
  );

  await say(there.ben, there.session, 'Kick-off is at ten');
  const push = await server.gateway.next(system.token, /Kick-off/);
  expect(await receive(push)).toBe(true);
  await act(async () => tapLatest());
  await see('Kick-off is at ten');
  expect(await receive(push)).toBe(false);
});
