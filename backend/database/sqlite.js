import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { beginWrite, finishWrite } from './transaction.js';

const MOST_CACHED_STATEMENTS = 500;
const LONGEST_CACHED_SQL = 4000;
const LARGEST_BATCH = 200;

function connect(file) {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  // Otherwise a savepoint that touches more than 16 pages opens a temporary file.
  connection.pragma('temp_store = MEMORY');
  return connection;
}

function kyselyOn(connection) {
  const statements = new Map();
  const prepare = (sql) => {
    if (sql.length > LONGEST_CACHED_SQL) return connection.prepare(sql);
    if (statements.size >= MOST_CACHED_STATEMENTS) statements.clear();
    if (!statements.has(sql)) statements.set(sql, connection.prepare(sql));
    return statements.get(sql);
  };
  return new Kysely({ dialect: new SqliteDialect({ database: { prepare } }) });
}

export async function openSqlite(file, context) {
  const writing = connect(file);
  // A second connection sees only what is committed. Memory allows just the one.
  const reading = file === ':memory:' ? writing : connect(file);
  const writer = kyselyOn(writing);
  writing.exec('begin immediate');
  await context.migrate(writer);
  writing.exec('commit');
  if (reading !== writing) reading.pragma('query_only = ON');

  const waiting = [];
  let draining = null;

  async function runInSavepoint(job) {
    const trx = writer.withoutPlugins();
    // Writes already run one at a time, so a lock has nothing to do.
    const effects = beginWrite(trx, () => {});
    writing.exec('savepoint job');
    try {
      const result = await job.work(trx);
      writing.exec('release job');
      return () => {
        finishWrite(effects, context);
        job.resolve(result);
      };
    } catch (error) {
      // A full disk ends the whole transaction, and takes the batch with it.
      if (!writing.inTransaction) throw error;
      writing.exec('rollback to job; release job');
      return () => job.reject(error);
    }
  }

  // The writes of one tick share a commit, and so one fsync.
  async function commitTogether(batch) {
    try {
      writing.exec('begin immediate');
      const outcomes = [];
      for (const job of batch) outcomes.push(await runInSavepoint(job));
      writing.exec('commit');
      for (const settle of outcomes) settle();
    } catch (error) {
      for (const job of batch) job.reject(error);
      if (writing.open && writing.inTransaction) writing.exec('rollback');
    }
  }

  async function drain() {
    while (waiting.length > 0) {
      await new Promise(setImmediate);
      await commitTogether(waiting.splice(0, LARGEST_BATCH));
    }
    draining = null;
  }

  const write = (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      draining ??= drain();
    });

  return {
    shared: false,
    db: kyselyOn(reading),
    write,
    async close() {
      await draining;
      reading.close();
      writing.close();
    },
  };
}
