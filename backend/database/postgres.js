import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { openEventRelay } from './postgresEvents.js';
import { beginWrite, finishWrite } from './transaction.js';

const POOL_SIZE = 16;

// Counts and averages come back as numbers, as they do from SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export async function openPostgres(connectionString, context) {
  const connection = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A process that freezes must not hold a patient's lock for ever.
    idle_in_transaction_session_timeout: 60_000,
  };
  const pool = new pg.Pool({ ...connection, max: POOL_SIZE });
  // A dropped connection fails its query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  await context.migrate(db);
  const relay = await openEventRelay(connection, context);

  async function write(work) {
    let effects;
    const result = await db.transaction().execute(async (trx) => {
      effects = beginWrite(trx, (key) =>
        sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(trx),
      );
      const value = await work(trx);
      await relay.sendWithCommit(trx, effects.events);
      return value;
    });
    finishWrite(effects, context);
    return result;
  }

  return {
    shared: true,
    db,
    write,
    async close() {
      await relay.close();
      await db.destroy();
    },
  };
}
