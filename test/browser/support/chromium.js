import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (names) =>
  names
    .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
    .find(existsSync);

/** How Playwright launches this machine's own Chromium, with none of its calls home. */
export function chromiumOptions(names = NAMES) {
  const executablePath = process.env.CHROMIUM ?? onPath(names);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      '--no-first-run',
    ],
  };
}

/** Prefers Chromium's headless shell. It draws no window around a page, which saves a second on each. */
export const lightChromiumOptions = () => chromiumOptions(['chromium-headless-shell', ...NAMES]);
