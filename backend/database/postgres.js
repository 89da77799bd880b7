import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { openEventRelay } from './postgresEvents.js';
import { runTransaction } from './postgresTransaction.js';
import { beginWrite, finishWrite } from './transaction.js';

const POOL_SIZE = 16;
const MOST_PREPARED_STATEMENTS = 500;
const MOST_PREPARED_PARAMETERS = 50;

// Counts and averages come back as numbers, as they do from SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map();

/** Names its statements, so that PostgreSQL parses and plans each once per connection. */
class PreparingClient extends pg.Client {
  query(text, values) {
    if (!values?.length || values.length > MOST_PREPARED_PARAMETERS)
      return super.query(text, values);
    if (!statementNames.has(text) && statementNames.size < MOST_PREPARED_STATEMENTS) {
      statementNames.set(text, `s${statementNames.size}`);
    }
    return super.query({ name: statementNames.get(text), text, values });
  }
}

export async function openPostgres(connectionString, context) {
  const connection = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A process that freezes must not hold a patient's lock for ever.
    idle_in_transaction_session_timeout: 60_000,
  };
  const pool = new pg.Pool({
    ...connection,
    max: POOL_SIZE,
    pipeline: true,
    Client: PreparingClient,
  });
  // A dropped connection fails its query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  await context.migrate(db);
  const relay = await openEventRelay(connection, db, context);

  async function write(work) {
    const { result, effects } = await runTransaction(pool, async (trx, { events }) => {
      const value = await work(trx);
      await relay.sendWithCommit(trx, events);
      return value;
    });
    finishWrite(effects, context);
    return result;
  }

  async function writeOne(work) {
    const handle = db.withoutPlugins();
    const effects = beginWrite(handle, {
      takeLock() {
        throw new Error('A lock needs write(), not writeOne().');
      },
      dispatch: (query) => handle.executeQuery(query),
    });
    const result = await work(handle);
    relay.sendSoon(effects.events);
    finishWrite(effects, context);
    return result;
  }

  return {
    shared: true,
    db,
    write,
    writeOne,
    async close() {
      await relay.close();
      await db.destroy();
    },
  };
}
