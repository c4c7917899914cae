import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { sub } from 'date-fns/sub';

const FOLDER = new URL('samples/', import.meta.url);

/** The settings that the sample clubs need of a server, in `npm run dev` and in the tests of screens. */
export const SAMPLE_ENV = {
  PLATFORM_FEE_FLAT: '35',
};

export function noSamplesYet(server) {
  /** Does some work as if it were this long ago, as in `ago({ days: 3 }, work)`. */
  async function ago(duration, work) {
    server.clock.set(sub(new Date(), duration));
    try {
      return await work();
    } finally {
      server.clock.reset();
    }
  }

  return { server, ago };
}

/**
 * Fills a server, `{ url, clock, mailbox, cards, sweep }`, through its API. Each file in samples/ runs after those
 * that its `after` names. It is handed all that is made so far, and what it gives is added to that.
 */
export async function fillSamples(server) {
  const samples = noSamplesYet(server);
  const started = new Set();

  async function fill(area) {
    if (started.has(area)) return;
    started.add(area);
    const { after = [], default: add } = await import(new URL(`${area}.js`, FOLDER));
    for (const earlier of after) await fill(earlier);
    Object.assign(samples, await add(samples));
  }

  for (const file of readdirSync(FOLDER).sort()) await fill(basename(file, '.js'));
  return samples;
}
