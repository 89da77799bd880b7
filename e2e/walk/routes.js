import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = new URL('../../frontend/navigation/routes/', import.meta.url);

// Node cannot load the screens that a route file imports, so they are left undefined.
async function routesIn(file) {
  const source = readFileSync(new URL(file, FOLDER), 'utf8');
  const bare = source.replace(/^import (\{[^}]*\}) from .*$/gm, 'const $1 = {};');
  return Object.values(await import(`data:text/javascript,${encodeURIComponent(bare)}`)).flat();
}

/** The routes of the web build, from the app's own files. */
export async function webRoutes() {
  const files = readdirSync(FOLDER).filter((file) => file !== 'index.js');
  const forWeb = files.filter((file) => !files.includes(file.replace(/\.js$/, '.web.js')));
  return (await Promise.all(forWeb.map(routesIn))).flat();
}

export function addressOf({ name, path }, params) {
  const query = new URLSearchParams(params);
  const filled = path.replace(/:(\w+)/g, (_, key) => {
    if (!params[key]) throw new Error(`Give ${name} its "${key}" in e2e/walk/stops.js.`);
    query.delete(key);
    return params[key];
  });
  return `/${filled}?${query}`;
}
