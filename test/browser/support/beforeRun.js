import { buildWebApp } from '../../../scripts/buildWebApp.js';
import { reserveSampleDatabases } from './keptSamples.js';

/** Playwright calls what this returns once the run is over. */
export default async function beforeRun({ workers }) {
  await buildWebApp({ quick: true });
  return reserveSampleDatabases(workers);
}
