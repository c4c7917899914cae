import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { compressFolder } from './compress.js';
import { runExpo } from './expo.js';
import { APP, BUILT_APP, filesIn, fingerprint, isStamped, ROOT } from './project.js';
import { writeServiceWorker } from './serviceWorker.js';

const SOURCE_FOLDERS = ['app/src', 'app/assets', 'app/public', 'rules', 'scripts', 'server/src/web'];

function fingerprintOf(folders) {
  const files = [
    join(ROOT, 'package-lock.json'),
    ...readdirSync(APP)
      .filter((name) => /\.js(on)?$/.test(name))
      .map((name) => join(APP, name)),
    ...folders.flatMap((folder) => filesIn(join(ROOT, folder))),
  ];
  return fingerprint(files.flatMap((file) => [relative(ROOT, file), readFileSync(file)]));
}

/**
 * Builds the web app if its sources changed, and gives its folder. With `standIns`, a comma list of
 * services, it is a development build in a folder of its own, so app/dist only ever holds a release.
 */
export async function buildWebApp({ quick = false, standIns = '' } = {}) {
  const folder = standIns ? join(ROOT, '.tmp', 'web', standIns) : BUILT_APP;
  const sources = fingerprintOf(standIns ? [...SOURCE_FOLDERS, 'dev/standins'] : SOURCE_FOLDERS);
  const built = join(folder, '.built');
  const compressed = join(folder, '.compressed');

  if (!isStamped(built, sources)) {
    console.error('Building the web app');
    const command = ['export', '--platform', 'web', '--output-dir', folder];
    await (standIns ? runExpo([...command, '--dev'], { APP_STANDINS: standIns }) : runExpo(command));
    await writeServiceWorker(folder);
    await compressFolder(folder, { quick: true });
    writeFileSync(built, sources);
  }
  if (!quick && !isStamped(compressed, sources)) {
    await compressFolder(folder, { quick: false });
    writeFileSync(compressed, sources);
  }
  return folder;
}
