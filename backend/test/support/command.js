import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { tempFolder, TEST_ENV } from '../../../testing/serverProcess.js';

export const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

/** Runs the command to its end. A server that starts after all is stopped in time. */
export function run(args, settings) {
  const folder = tempFolder();
  const options = { env: { ...TEST_ENV, DATA_DIR: folder, ...settings }, timeout: 90_000 };
  return new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], options, (error, stdout, stderr) => {
      rmSync(folder, { recursive: true });
      resolve({ code: error?.code ?? 0, stdout, stderr });
    });
  });
}

/** The command must fail with a single line, which matches `mention`. */
export async function assertStops(args, settings, mention) {
  const { code, stderr } = await run(args, settings);
  assert.equal(code, 1);
  assert.match(stderr, new RegExp(`^.*${mention}.*\n$`));
}
