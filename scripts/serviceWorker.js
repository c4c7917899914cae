import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { HASHED_NAME, PAGE_PATH } from '../server/src/web/pages.js';

/** Writes the service worker that lets the web app open with no network. It never touches the API. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['index.html', 'manifest.json', '*.ico', '{_expo,assets}/**/*.{js,css,ttf,png}'],
    // Workbox would leave out the libraries' own pictures, which Expo puts under assets/node_modules.
    globIgnores: [],
    dontCacheBustURLsMatching: HASHED_NAME,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [PAGE_PATH],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    swDest: join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
