import { readdirSync } from 'node:fs';

/** Imports a folder's scripts in name order, as `[name, module]` pairs. */
export function loadFolder(folder, wanted = () => true) {
  const names = readdirSync(folder)
    .filter((file) => file.endsWith('.js'))
    .map((file) => file.slice(0, -'.js'.length))
    .filter(wanted)
    .sort();
  return Promise.all(
    names.map(async (name) => [name, await import(new URL(`${name}.js`, folder))]),
  );
}
