import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the phone's share sheet on a file, from which it can be saved or sent. `bytes` is an ArrayBuffer. */
export async function saveFile({ name, type, bytes }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
