import { rmSync } from 'node:fs';
import { buildApp } from '../backend/app.js';
import { readSettings } from '../backend/settings.js';
import { freshDatabase } from './database.js';
import { CODE_LINE, peopleOn } from './people.js';
import { tempFolder, TEST_ENV } from './serverProcess.js';

/** The real server inside this process, so that its `app` and database are at hand. */
export async function startServer(env = {}) {
  const folder = tempFolder();
  const database = await freshDatabase('DATABASE_URL' in env ? '' : undefined);
  const settings = readSettings({
    ...TEST_ENV,
    DATA_DIR: folder,
    DATABASE_URL: database.url,
    ...env,
  });
  const printed = [];
  const codes = new Map();
  const print = (line) => {
    printed.push(line);
    for (const [, identity, code] of line.matchAll(CODE_LINE)) codes.set(identity, code);
  };

  const app = await buildApp(settings, { print });
  const url = await app.listen({ host: settings.host, port: settings.port });
  const codeFor = (identity) => codes.get(identity);
  const people = peopleOn({ url, codeFor, moderators: settings.moderators });

  async function stop() {
    await app.close();
    await database.drop();
    rmSync(folder, { recursive: true, force: true });
  }
  return { app, db: app.db, url, people, printed, stop };
}
