import * as Linking from 'expo-linking';

/** Opens a card provider's page in the browser. The app goes on polling, and so has the result on return. */
export const openCheckout = (url) => Linking.openURL(url);
