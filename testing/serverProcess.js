import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { MODERATORS } from './people.js';

const MAIN = fileURLToPath(new URL('../backend/main.js', import.meta.url));

/** Blanks keep a developer's own database and relays out of the tests. */
export const TEST_ENV = {
  HOST: '127.0.0.1',
  PORT: '0',
  MODERATORS: MODERATORS.join(','),
  RATE_LIMIT_PER_MINUTE: '100000000',
  DATABASE_URL: '',
  SMTP_URL: '',
  SMS_GATEWAY_URL: '',
  NODE_ENV: '',
};

export const tempFolder = () => mkdtempSync(join(tmpdir(), 'kidney-'));

/**
 * Starts the real server. Its log and data are in `folder`, which `stop` removes. A DATA_DIR in
 * `env` outlives `stop`, so it can be started again.
 */
export async function startServerProcess(options = {}) {
  const { env, cwd, command = [process.execPath, MAIN], folder = tempFolder() } = options;
  const logFile = join(folder, 'server.log');
  const log = openSync(logFile, 'a');
  const settings = { ...process.env, ...TEST_ENV, DATA_DIR: join(folder, 'data'), ...env };
  const child = spawn(command[0], command.slice(1), {
    cwd,
    env: settings,
    stdio: ['ignore', log, log],
  });
  closeSync(log);
  const exited = once(child, 'exit');

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exited;
    rmSync(folder, { recursive: true, force: true });
    return exitCode;
  }

  for (const giveUpAt = Date.now() + 60_000; Date.now() < giveUpAt; await sleep(25)) {
    const url = /^Listening on (\S+)$/m.exec(readFileSync(logFile, 'utf8'))?.[1];
    if (url) return { url, logFile, dataDir: settings.DATA_DIR, pid: child.pid, stop };
    if (child.exitCode !== null) break;
  }
  const output = readFileSync(logFile, 'utf8');
  await stop('SIGKILL');
  throw new Error(`The server did not start:\n${output}`);
}
