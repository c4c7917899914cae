import { act } from '@testing-library/react-native';
import { pushService } from '../../app/src/services/pushService';
import { pushService as pushStandIn } from '../../dev/standins/pushService';
import { openAs, press, screen, see, type, waitFor } from './phone';
import { system, tapLatest } from './support/notifications';

jest.mock('../../app/src/services/accountService', () => require('../../dev/standins/accountService'));
jest.mock('../../app/src/services/messagingService', () => require('../../dev/standins/messagingService'));
// This stand-in is built on the real service, which jest.mock would hide from it.
Object.assign(pushService, pushStandIn);

test('the accounts stand-in gives a role in each of two clubs, and a 403 or a 401 on demand', async () => {
  await openAs(null);
  await type('E-mail', 'anyone@example.org');
  await type('Password', 'anything at all');
  await press('Sign in');
  await see('Understudy Choir');
  await press('Stand-in Strikers');
  await screen.findByLabelText('Switch club. Stand-in Strikers, Committee');

  globalThis.accountStandIn.refuseWith(403);
  await press('Sessions');
  await see("You don't have access");

  globalThis.accountStandIn.refuseWith(401);
  await press(/^Switch club/);
  await see("You've been signed out");
});

test('the chat stand-in echoes a message in memory, and deletes one', async () => {
  await openAs({ email: 'anyone@example.org', password: 'anything at all' });
  for (const name of ['Stand-in Strikers', 'Chat', 'Announcements']) await press(name);
  await type('Message', 'Is anybody there?');
  await press('Send');
  await see('Echo');
  expect(await see('Is anybody there?')).toHaveLength(2);

  for (const name of ['Options for your message', 'Delete message', 'Delete']) await press(name);
  await see('Message deleted');
  expect(await see('Is anybody there?')).toHaveLength(1);
});

test("the push stand-in fires a test reminder, which opens the active club's sessions", async () => {
  system.permission = { granted: true, canAskAgain: true };
  await openAs({ email: 'anyone@example.org', password: 'anything at all' });
  await press('Understudy Choir');
  await see('Nothing on yet');
  await waitFor(() => expect(system.tray).not.toEqual([]));
  await pushService.unregister();
  await act(async () => tapLatest());
  await see('No sessions coming up');
});
