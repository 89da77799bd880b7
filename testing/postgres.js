import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './freePort.js';
import { tempFolder } from './serverProcess.js';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const programs = existsSync(DEBIAN) ? join(DEBIAN, readdirSync(DEBIAN).sort().at(-1), 'bin') : '';

// PostgreSQL refuses to run as root.
function ownerOf(folder) {
  if (process.getuid() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'postgres'])));
  chownSync(folder, uid, gid);
  return { uid, gid };
}

/** A PostgreSQL server of the caller's own, in `folder`, that it may stop and start. */
export async function startPostgres({ folder = tempFolder(), settings = {} } = {}) {
  const options = { cwd: folder, ...ownerOf(folder) };
  const run = (program, ...args) =>
    promisify(execFile)(join(programs, program), ['-D', 'db', ...args], options);
  const port = await freePort();
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);

  const start = () => run('pg_ctl', '-l', 'log', '-o', flags.join(' '), 'start');
  /** `fast` is an orderly stop, and `immediate` is a crash. */
  const stop = (mode) => run('pg_ctl', '-m', mode, 'stop');
  async function remove() {
    if (existsSync(join(folder, 'db', 'postmaster.pid'))) await stop('immediate');
    rmSync(folder, { recursive: true });
  }

  await run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  await start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop, remove };
}
