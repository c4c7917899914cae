import { Linking } from 'react-native';
import { createAccount } from '../../support/people';
import { openAs, press, see, server, waitFor } from '../phone';

/** Opens the Calendar feed screen for an account whose feed is enabled, and returns the feed URL. */
async function openFeedScreen() {
  const account = await createAccount(server);
  const { url } = await account.post('/calendar');
  await openAs(account, '/account/calendar');
  return url;
}

test('"Open in my calendar" opens the feed URL with the webcal scheme', async () => {
  const feedUrl = await openFeedScreen();
  await press('Open in my calendar');

  const expectedUrl = feedUrl.replace('http:', 'webcal:');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl));
});

test('a missing webcal handler shows a message that suggests copying the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await openFeedScreen();
  await press('Open in my calendar');

  await see('Copy it instead');
});
