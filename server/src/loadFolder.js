import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';

/** The default export of each module in a folder of server/src, by the file's name. */
export async function loadFolder(path) {
  const folder = new URL(`${path}/`, import.meta.url);
  const files = (await readdir(folder)).filter((file) => file.endsWith('.js')).sort();
  const load = async (file) => [basename(file, '.js'), (await import(new URL(file, folder))).default];
  return Object.fromEntries(await Promise.all(files.map(load)));
}
