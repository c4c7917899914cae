import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { EXPO_CLI, WITHOUT_EXPO_SERVICES } from '../../scripts/expo.js';
import { APP, ROOT } from '../../scripts/project.js';

/** Gives what a program prints. If it fails, the error has what it printed as `stderr`. */
export async function run(program, args, { cwd = ROOT, env } = {}) {
  const options = { cwd, env: { ...process.env, ...env }, maxBuffer: Infinity };
  return (await promisify(execFile)(program, args, options)).stdout;
}

export const expo = (args, { cwd = APP, env } = {}) =>
  run(process.execPath, [EXPO_CLI, ...args], { cwd, env: { ...WITHOUT_EXPO_SERVICES, ...env } });

const scratch = mkdtempSync(join(tmpdir(), 'hatstand-release-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

/** An empty folder outside the checkout, removed when the process ends. */
export const scratchFolder = () => mkdtempSync(join(scratch, 'folder-'));

/** What a clone would hold if the working tree were committed. */
export async function copyOfCheckout() {
  const copy = scratchFolder();
  const listed = await run('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard']);
  for (const file of listed.split('\0').filter((name) => name && existsSync(join(ROOT, name)))) {
    cpSync(join(ROOT, file), join(copy, file));
  }
  return copy;
}
