import * as Linking from 'expo-linking';

/** /c/1 for both https://example.org/c/1 and hatstand://c/1. */
const addressIn = (url) => `/${url?.match(/^(?:https?:\/\/[^/]+|hatstand:)\/*([^#]*)/)?.[1] ?? ''}`;

export const launchAddress = async () => addressIn(await Linking.getInitialURL());

/** Calls the listener with the address of each link opened while the app runs. */
export function onLink(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(addressIn(url)));
  return () => subscription.remove();
}
