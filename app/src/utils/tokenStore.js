import * as SecureStore from 'expo-secure-store';
import { readStored, removeStored, storageKey, writeStored } from './storage';

const TOKEN = storageKey('refreshToken');
// The iOS keychain outlives a reinstall and this mark does not, so a new install starts signed out.
const KEPT = storageKey('hasRefreshToken');

/** What a sign-in call adds to its body to say how it wants the refresh token. */
export const TOKEN_DELIVERY = {};

export async function keepRefreshToken(refreshToken) {
  await SecureStore.setItemAsync(TOKEN, refreshToken, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  await writeStored(KEPT, true);
}

/** The body of a refresh call, or null when this device has nothing to refresh with. */
export async function refreshProof() {
  const refreshToken = (await readStored(KEPT)) && (await SecureStore.getItemAsync(TOKEN));
  return refreshToken ? { refreshToken } : null;
}

export async function dropRefreshToken() {
  await removeStored(KEPT);
  await SecureStore.deleteItemAsync(TOKEN);
}
