import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Signing out removes every key under storageKey(userId). Leaving a club, or being removed from it,
 * removes every key under storageKey(userId, 'club', clubId).
 */
export const storageKey = (...parts) => ['hatstand', ...parts].join('.');

/** Gives null for a value that is missing or unreadable. */
export const readStored = (key) =>
  AsyncStorage.getItem(key)
    .then(JSON.parse)
    .catch(() => null);

export const writeStored = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));

export const removeStored = (key) => AsyncStorage.removeItem(key);

export async function keysUnder(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(`${prefix}.`));
}

export async function removeUnder(prefix) {
  await Promise.all((await keysUnder(prefix)).map(removeStored));
}
