// Playwright replaces a worker after each failed test. The new one takes over the old one's sample clubs.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fillSamples, noSamplesYet } from '../../../dev/fillSamples.js';
import { freshDatabase } from '../../support/database.js';
import { signInAgain } from '../../support/people.js';

/** Makes a database for each worker, and gives a function that drops them. */
export async function reserveSampleDatabases(workers) {
  const databases = await Promise.all(Array.from({ length: workers }, () => freshDatabase()));
  process.env.SAMPLE_DATABASES = JSON.stringify(databases.map(({ env }) => env));
  return () => Promise.all(databases.map(({ drop }) => drop()));
}

export const sampleDatabaseFor = ({ parallelIndex }) =>
  JSON.parse(process.env.SAMPLE_DATABASES)[parallelIndex];

function write(file, { server, ...samples }) {
  const passwords = {};
  const text = JSON.stringify(samples, (key, value) => {
    if (!value?.currentToken) return value;
    passwords[value.email] = value.password;
    return { signedInAs: value.email, club: { id: value.clubId } };
  });
  writeFileSync(file, JSON.stringify({ passwords, text }));
}

async function read(file, server) {
  const { passwords, text } = JSON.parse(readFileSync(file));
  const people = {};
  for (const [email, password] of Object.entries(passwords)) {
    people[email] = await signInAgain({ server, email, password });
  }
  const revive = (key, value) => (value?.signedInAs ? people[value.signedInAs].in(value.club) : value);
  return { ...noSamplesYet(server), ...JSON.parse(text, revive) };
}

export async function samplesFor({ parallelIndex, project }, server) {
  const file = join(project.outputDir, `samples-${parallelIndex}.json`);
  if (existsSync(file)) return read(file, server);
  const samples = await fillSamples(server);
  mkdirSync(project.outputDir, { recursive: true });
  write(file, samples);
  return samples;
}
