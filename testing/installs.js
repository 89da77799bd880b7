import { execFile } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { ROOT } from '../scripts/checkout.js';

const COMMAND = 'kidney-disease-management';

// `npm run` tells its scripts about the checkout, which an owner's shell knows nothing of.
const ownersShell = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|config_(local_)?prefix)/.test(name),
  ),
);

async function run(cwd, [program, ...args], env) {
  const options = { cwd, env: { ...ownersShell, ...env }, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)(program, args, options)).stdout.trim();
}

/**
 * Settings that hand better-sqlite3's installer the checkout's binary, as if it had downloaded
 * one. Where it can download none, each install would otherwise compile for two minutes.
 */
export async function prebuiltSqlite(folder) {
  const require = createRequire(import.meta.url);
  const { version } = require('better-sqlite3/package.json');
  const { platform, arch, versions } = process;
  const name = `better-sqlite3-v${version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  const installed = dirname(require.resolve('better-sqlite3/package.json'));
  await run(installed, ['tar', 'czf', join(folder, name), 'build/Release/better_sqlite3.node']);
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}

/** What to give `npm install`. The git URL names the last commit, without uncommitted changes. */
const SOURCES = {
  tarball: async (folder) =>
    join(folder, await run(ROOT, ['npm', 'pack', '--silent', '--pack-destination', folder])),
  git: async () => `git+${pathToFileURL(ROOT)}#${await run(ROOT, ['git', 'rev-parse', 'HEAD'])}`,
};

/** Installs into `folder`, as a project or as the global prefix. Returns the command's path. */
export async function install(source, folder, { global, env }) {
  mkdirSync(folder, { recursive: true });
  const spec = await SOURCES[source](folder);
  if (global) {
    await run(folder, ['npm', 'install', '--global', '--prefix', folder, spec], env);
    return join(folder, 'bin', COMMAND);
  }
  writeFileSync(join(folder, 'package.json'), '{}');
  await run(folder, ['npm', 'install', spec], env);
  return join(folder, 'node_modules', '.bin', COMMAND);
}
