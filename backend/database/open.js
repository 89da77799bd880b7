import { EventEmitter } from 'node:events';
import { join } from 'node:path';
import { Migrator } from 'kysely';
import { loadFolder } from '../loadFolder.js';
import { StartError } from '../settings.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

export const SQLITE_FILE = 'database.sqlite';
const MIGRATIONS = new URL('./migrations/', import.meta.url);

const migrateTo = (last) => async (db) => {
  const provider = { getMigrations: async () => Object.fromEntries(await loadFolder(MIGRATIONS)) };
  const migrator = new Migrator({ db, provider, allowUnorderedMigrations: true });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) throw error;
};

/** With `lastMigration`, it stops at an earlier format. */
export async function openDatabase({ databaseUrl, dataDir }, log, lastMigration) {
  const migrate = migrateTo(lastMigration);
  const events = new EventEmitter();
  try {
    const engine = databaseUrl?.startsWith('postgres')
      ? await openPostgres(databaseUrl, { events, log, migrate })
      : await openSqlite(databaseUrl ?? join(dataDir, SQLITE_FILE), { events, log, migrate });
    return { ...engine, events };
  } catch (error) {
    if (/executed migration .* is missing/.test(error.message)) {
      throw new StartError('A newer version has used this database. Install that version.');
    }
    // pg gives no code to a broken connection, a missing password or a refusal of TLS.
    if (!error.code && !/timeout|terminated|SASL|SSL/.test(error.message)) throw error;
    const setting = databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    const reason = error.message || error.code;
    throw new StartError(`Cannot open the database (${reason}). Check ${setting}.`);
  }
}
