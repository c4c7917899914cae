import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { appendFile, chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './serverProcess.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms() {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folder = [
    ...process.env.PATH.split(delimiter),
    spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((candidate) => candidate && existsSync(join(candidate, 'initdb')));
  if (!folder) throw new Error('These tests need PostgreSQL 15 or later: install it, with initdb on PATH.');
  return folder;
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

/** A throw-away PostgreSQL server on loopback, whose superuser is at `url`. */
export async function startCluster() {
  const programs = findPrograms();
  const user = unprivilegedUser();
  const folder = await mkdtemp(join(tmpdir(), 'hatstand-cluster-'));
  await chown(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], { ...user, cwd: folder });

  const port = await freePort();
  const locale = process.platform === 'darwin' ? 'en_GB.UTF-8' : 'C.UTF-8';
  await run('initdb', '-U', 'postgres', '--auth=trust', '--encoding=UTF8', `--locale=${locale}`, '--no-sync');
  await appendFile(
    join(folder, 'data', 'postgresql.conf'),
    `listen_addresses = '127.0.0.1'
     port = ${port}
     unix_socket_directories = ''
     max_connections = 300
     fsync = off\n`,
  );

  const start = () => run('pg_ctl', '--log=log', 'start');
  const stop = (mode) => run('pg_ctl', `--mode=${mode}`, 'stop');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async drop() {
      if (existsSync(join(folder, 'data', 'postmaster.pid'))) await stop('immediate');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
