import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

const FOLDER = new URL('../screens/', import.meta.url);

/** Runs an entry's set-up, and gives who opens it, where, the steps they take and the text it then shows. */
async function prepare({ who, at, setUp, steps, shows }, samples) {
  const made = await setUp?.(samples);
  const known = { ...samples, ...made };
  const valueOf = (field) => (typeof field === 'function' ? field(known) : field);
  const person = made?.[who] ?? samples.people[who];
  if (who && !person) throw new Error(`"${who}" is not a sample person, and setUp did not give one.`);
  return { person, path: valueOf(at), shows: valueOf(shows), takeSteps: (hands) => steps?.(hands, known) };
}

/** Every entry of every file in test/screens. */
export async function listScreens() {
  const screens = [];
  for (const file of readdirSync(FOLDER).sort()) {
    const { default: entries } = await import(new URL(file, FOLDER));
    for (const entry of entries) {
      screens.push({
        title: `${basename(file, '.js')}/${entry.name.toLowerCase().replace(/\W+/g, '-')}`,
        route: entry.route,
        // True for the first entry of each route, and for every entry without a route.
        isPrimary: !entry.route || !screens.some(({ route }) => route === entry.route),
        hasSteps: Boolean(entry.steps),
        prepare: (samples) => prepare(entry, samples),
      });
    }
  }
  return screens;
}
