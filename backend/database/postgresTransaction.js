// A transaction whose statements are pipelined: it waits only for those whose rows it reads.
import { Kysely, PostgresDialect } from 'kysely';
import { beginWrite } from './transaction.js';

const LOCK = 'select pg_advisory_xact_lock(hashtextextended($1, 0))';

/** Runs `work(trx, effects)` and commits. Gives `{result, effects}`. */
export async function runTransaction(pool, work) {
  const client = await pool.connect();
  let ended = false;
  let firstFailure;

  function query(text, values) {
    // Past the end, a statement would be saved by itself or in someone else's transaction.
    if (ended) throw new Error('This write has ended.');
    return client.query(text, values);
  }
  const send = (text, values) =>
    void query(text, values).catch((error) => (firstFailure ??= error));

  const connection = { query, release() {} };
  const dialect = new PostgresDialect({ pool: { connect: async () => connection } });
  const trx = new Kysely({ dialect });
  const effects = beginWrite(trx, {
    takeLock: (key) => query(LOCK, [key]),
    dispatch: ({ sql, parameters }) => send(sql, parameters),
  });

  let broken;
  try {
    send('begin');
    const result = await work(trx, effects).finally(() => (ended = true));
    // After any failed statement, PostgreSQL answers a commit by rolling back.
    const { command } = await client.query('commit');
    if (firstFailure || command !== 'COMMIT') throw new Error('The write was rolled back.');
    return { result, effects };
  } catch (error) {
    const cause = firstFailure ?? error;
    await client.query('rollback').catch((failure) => (broken = failure));
    throw cause;
  } finally {
    client.release(broken);
  }
}
