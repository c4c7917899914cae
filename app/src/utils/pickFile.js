import { getDocumentAsync } from 'expo-document-picker';
import { readPicked } from './readPicked';

/** Lets the person choose a file. Gives `{ name, size, read }`, where `read()` gives its bytes, or null. */
export async function pickFile() {
  // Any type, because phones and their cloud drives do not agree on a CSV file's.
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const [{ name, size }] = assets;
  return { name, size, read: () => readPicked(assets[0]) };
}
