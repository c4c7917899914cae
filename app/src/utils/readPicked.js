import { File } from 'expo-file-system';

/** The picker leaves a copy in the app's cache, which would outlive the person's sign-in. */
export async function readPicked({ uri }) {
  const copy = new File(uri);
  try {
    return await copy.arrayBuffer();
  } finally {
    copy.delete();
  }
}
