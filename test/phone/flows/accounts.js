import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { KeyboardAvoidingView } from 'react-native';
import { accountService } from '../../../app/src/services/accountService';
import { clientFor } from '../../support/client';
import { newAddress, signUp } from '../../support/people';
import { openAs, press, restart, screen, see, server, type, waitFor } from '../phone';

const { keychain } = jest.requireMock('expo-secure-store');

const keptTokens = () => JSON.parse(keychain.get('hatstand.tokens'));

test('New account: registering and verifying leads to "not in any club", with the token in the secure store', async () => {
  const email = newAddress();
  await openAs(null);
  await press('Register');
  await type('Name', 'Jo Patel');
  await type('E-mail', email);
  await type('Password', 'kettle badger lantern');
  await press('Register');
  await see('Check your e-mail');
  await type('Code', await server.mailbox.nextCode(email));
  await press('Verify');
  await see("You're not in any club yet");
  await see('Join with a code');

  const { token, refreshToken } = keptTokens();
  const { user } = await clientFor(server).post('/auth/refresh', { refreshToken });
  expect(user.email).toBe(email);
  const stored = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect([token, refreshToken].filter((secret) => stored.includes(secret))).toEqual([]);

  await restart('/account/profile');
  await press('Sign out');
  await see('New to Hatstand?');
  await waitFor(() => expect(keychain.size).toBe(0));
});

test('Download my data hands a file to the share sheet, and signing out removes the copy', async () => {
  const person = await signUp(server, { name: 'Zoë Taylor' });
  await openAs(person, '/account/profile');
  await press('Download my data');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri.split('/').at(-1), mimeType]).toEqual(['hatstand-data.json', 'application/json']);
  expect(JSON.parse(await new File(uri).text()).account).toMatchObject([{ person: 'Zoë Taylor' }]);

  await press('Sign out');
  await waitFor(() => expect(new File(uri).exists).toBe(false));
  await waitFor(() => expect(keychain.size).toBe(0));
});

test('a restart goes on with the token in the secure store, and refreshes only once it has expired', async () => {
  await openAs(await signUp(server));
  await see("You're not in any club yet");
  const { token } = keptTokens();
  await restart('/account/dependants');
  await see('No dependants yet');
  expect(keptTokens().token).toBe(token);

  server.clock.advance({ minutes: 16 });
  await restart('/account/devices');
  await see('In use');
  expect(keptTokens().token).not.toBe(token);
});

test('storage that is full, or cannot be read for a moment, does not end a sign-in', async () => {
  const person = await signUp(server);
  await accountService.signIn({ email: person.email, password: person.password });

  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Database is locked'));
  await expect(accountService.refresh()).rejects.toThrow('locked');

  AsyncStorage.setItem.mockClear();
  expect(await accountService.refresh()).toMatchObject({ user: { id: person.id } });
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('Welcome knows how far to move for the keyboard', async () => {
  await openAs(null);
  await see('New to Hatstand?');
  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(0);
});
