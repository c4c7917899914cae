import { closeSync, fsyncSync, openSync } from 'node:fs';
import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** Makes the names in a directory, as made, moved or removed so far, survive a power cut. */
export function syncDirectory(path) {
  // Windows cannot open a directory, and journals its entries itself.
  if (process.platform === 'win32') return;
  const descriptor = openSync(path, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

export async function syncTree(path) {
  for (const entry of await readdir(path, { withFileTypes: true })) {
    if (entry.isDirectory()) {
      await syncTree(join(path, entry.name));
    } else {
      const file = await open(join(path, entry.name), 'r+');
      await file.sync().finally(() => file.close());
    }
  }
  syncDirectory(path);
}
