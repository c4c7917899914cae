import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { compressFolder } from './compress.js';
import { runExpo } from './expo.js';
import { APP, BUILT_APP, filesIn, fingerprint, isStamped, ROOT } from './project.js';

const SOURCE_FOLDERS = ['app/src', 'app/assets', 'app/public', 'rules', 'scripts', 'server/src/web'];
const OTHER_BUILDS = join(ROOT, '.tmp', 'web');
const MADE_BY_THE_BUILD = join(APP, 'assets', 'generated');

function fingerprintOf(folders) {
  const files = [
    join(ROOT, 'package-lock.json'),
    ...readdirSync(APP)
      .filter((name) => /\.js(on)?$/.test(name))
      .map((name) => join(APP, name)),
    ...folders.flatMap((folder) => filesIn(join(ROOT, folder))),
  ].filter((file) => !file.startsWith(MADE_BY_THE_BUILD));
  const contents = files.flatMap((file) => [relative(ROOT, file), readFileSync(file)]);
  return fingerprint([...contents, process.env.APP_STANDINS ?? '']);
}

const exportTo = (folder) => ['export', '--platform', 'web', '--output-dir', folder];

async function exportWithStandIns(folder, standIns) {
  await runExpo([...exportTo(folder), '--dev', '--no-minify'], { APP_STANDINS: standIns });

  // Expo gives every development script the same name, and a browser would keep the first for good.
  const page = join(folder, 'index.html');
  const html = readFileSync(page, 'utf8');
  const [, script] = /<script src="([^"]+)"/.exec(html);
  const renamed = script.replace(/\w{32}/, fingerprint([readFileSync(join(folder, script))]).slice(0, 32));
  renameSync(join(folder, script), join(folder, renamed));
  writeFileSync(page, html.replace(script, renamed));
}

// It is made aside and moved into place, so a build that fails leaves the last one whole.
async function bundleInto(folder, standIns) {
  console.error('Building the web app');
  const draft = join(OTHER_BUILDS, `draft-${process.pid}`);
  await (standIns ? exportWithStandIns(draft, standIns) : runExpo(exportTo(draft)));

  // Workbox is slow to load, and most runs find nothing to build.
  const { writeServiceWorker } = await import('./serviceWorker.js');
  await writeServiceWorker(draft);
  await compressFolder(draft, { quick: true });
  rmSync(folder, { recursive: true, force: true });
  renameSync(draft, folder);
}

/**
 * Builds the web app if its sources changed, and gives its folder. With `standIns`, a comma list of
 * services, it is a development build in a folder of its own, so app/dist only ever holds a release.
 */
export async function buildWebApp({ quick = false, standIns = '' } = {}) {
  const folder = standIns ? join(OTHER_BUILDS, standIns.replace(/\W+/g, '-')) : BUILT_APP;
  const sources = fingerprintOf(standIns ? [...SOURCE_FOLDERS, 'dev'] : SOURCE_FOLDERS);
  const built = join(folder, '.built');
  const compressed = join(folder, '.compressed');

  if (!isStamped(built, sources)) {
    await bundleInto(folder, standIns);
    writeFileSync(built, sources);
  }
  if (!quick && !isStamped(compressed, sources)) {
    await compressFolder(folder, { quick: false });
    writeFileSync(compressed, sources);
  }
  return folder;
}
