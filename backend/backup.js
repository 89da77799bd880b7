import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import { SQLITE_FILE } from './database/open.js';
import { KEY_FILE } from './services/keyedHash.js';
import { FILES_FOLDER } from './services/mediaStore.js';
import { StartError } from './settings.js';

function copyDatabase(source, copy) {
  const database = new Database(source, { readonly: true });
  try {
    // One snapshot, however much the server writes meanwhile.
    database.prepare('vacuum into ?').run(copy);
  } finally {
    database.close();
  }
}

async function copyFiles(source, copy) {
  await mkdir(copy);
  for (const key of await readdir(source)) {
    await copyFile(join(source, key), join(copy, key)).catch((error) => {
      // The server has just erased it.
      if (error.code !== 'ENOENT') throw error;
    });
  }
}

/** Writes a folder that is itself a DATA_DIR. It gets its name only once it is whole. */
export async function backUp({ dataDir, databaseUrl }, destination) {
  if (databaseUrl) {
    throw new StartError(
      'This backs up SQLite only. For PostgreSQL, use pg_dump and copy DATA_DIR.',
    );
  }
  if (!existsSync(join(dataDir, SQLITE_FILE))) {
    throw new StartError(`There is no database in ${dataDir}. Check DATA_DIR.`);
  }
  if (existsSync(destination)) throw new StartError(`${destination} exists. Name a new folder.`);

  await mkdir(dirname(destination), { recursive: true });
  const draft = await mkdtemp(`${destination}.partial-`);
  try {
    // The database goes first, so that every file that it names is already on disk.
    copyDatabase(join(dataDir, SQLITE_FILE), join(draft, SQLITE_FILE));
    await copyFiles(join(dataDir, FILES_FOLDER), join(draft, FILES_FOLDER));
    await copyFile(join(dataDir, KEY_FILE), join(draft, KEY_FILE));
    await rename(draft, destination);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
