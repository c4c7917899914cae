import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { removeStored, storageKey, writeStored } from './storage';

const TOKENS = storageKey('tokens');
// The iOS keychain outlives a reinstall and this mark does not, so a new install starts signed out.
const KEPT = storageKey('hasTokens');

// Not readStored, which would take storage that cannot be read just now for a sign-in that is over.
const areKept = () => AsyncStorage.getItem(KEPT);

const readTokens = async () => (await areKept()) && JSON.parse(await SecureStore.getItemAsync(TOKENS));

/** What a sign-in call adds to its body to say how it wants the refresh token. */
export const TOKEN_DELIVERY = {};

export async function keepTokens({ user, token, refreshToken }) {
  await SecureStore.setItemAsync(TOKENS, JSON.stringify({ userId: user.id, token, refreshToken }), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  // Written once, so that a phone with no room left can still refresh, and send its marks.
  if (!(await areKept())) await writeStored(KEPT, true);
}

/** The token from before the app was closed, if it is this person's. */
export async function keptToken(userId) {
  const kept = await readTokens();
  return kept?.userId === userId ? kept.token : null;
}

/** The body of a refresh call, or null when this device has nothing to refresh with. */
export async function refreshProof() {
  const kept = await readTokens();
  return kept && { refreshToken: kept.refreshToken };
}

export async function dropTokens() {
  await removeStored(KEPT);
  await SecureStore.deleteItemAsync(TOKENS);
}
