import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { clientFor } from '../../support/client';
import { newAddress, signUp } from '../../support/people';
import { openAs, press, restart, see, server, type, waitFor } from '../phone';

const { keychain } = jest.requireMock('expo-secure-store');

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

  const [refreshToken] = keychain.values();
  const { user } = await clientFor(server).post('/auth/refresh', { refreshToken });
  expect(user.email).toBe(email);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(refreshToken);

  await restart('/account/profile');
  await press('Sign out');
  await see('New to Hatstand?');
  await waitFor(() => expect(keychain.size).toBe(0));
});

test('Download my data hands a file to the share sheet', async () => {
  const person = await signUp(server, { name: 'Zoë Taylor' });
  await openAs(person, '/account/profile');
  await press('Download my data');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri.split('/').at(-1), mimeType]).toEqual(['hatstand-data.json', 'application/json']);
  expect(JSON.parse(await new File(uri).text()).account).toMatchObject([{ person: 'Zoë Taylor' }]);
});
