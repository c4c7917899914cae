// Gets a clone ready: installs both packages and, with --build, builds the web app for release.
// It runs before anything is installed, so what it imports at the top needs only Node.
import { install } from './install.js';
import { APP, ROOT } from './project.js';

await Promise.all([install(ROOT), install(APP)]);

if (process.argv.includes('--build')) {
  const { buildWebApp } = await import('./buildWebApp.js');
  await buildWebApp();
}
