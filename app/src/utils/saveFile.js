import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const copies = () => new Directory(Paths.cache, 'shared');

/** Opens the phone's share sheet on a file, from which it can be saved or sent. `bytes` is an ArrayBuffer. */
export async function saveFile({ name, type, bytes }) {
  copies().create({ idempotent: true });
  const file = new File(copies(), name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}

/** Another app may read a copy after the share sheet has closed, so they stay until the sign-in ends. */
export async function removeSharedCopies() {
  if (copies().exists) copies().delete();
}
