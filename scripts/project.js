import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '..');
export const APP = join(ROOT, 'app');
export const BUILT_APP = join(APP, 'dist');

/** Every file under a folder, in a fixed order. */
export const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();

export const fingerprint = (parts) =>
  parts.reduce((hash, part) => hash.update(part), createHash('sha256')).digest('hex');

/** A stamp is a file that holds the fingerprint of whatever a step was last run on. */
export const isStamped = (stamp, expected) => existsSync(stamp) && readFileSync(stamp, 'utf8') === expected;

/** Runs a Node program to its end, and throws if it fails. */
export async function runNode(args, { cwd, env }) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    // Progress goes to stderr, because `npm pack --json` shares its stdout with these scripts.
    stdio: ['ignore', process.stderr, process.stderr],
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${args.join(' ')} failed in ${cwd}`);
}
