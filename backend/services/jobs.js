import { nowIso } from '../database/queries.js';

const HOLD_MS = 15_000;
const LONGEST_POLL_MS = 60_000;
const NEVER = '';

/** Timed work. A row in `jobs` lets one process at a time run each job, once per period. */
export function createJobs(app) {
  const jobs = new Map();
  const stopping = new AbortController();
  const timers = [];
  const update = (name, values, narrow = (query) => query) =>
    app.write((trx) =>
      narrow(trx.updateTable('jobs').set(values).where('name', '=', name)).executeTakeFirst(),
    );

  async function claim({ name, periodMs }, evenIfNotDue) {
    const dueAt = nowIso(periodMs - (Date.now() % periodMs));
    const { numUpdatedRows } = await update(name, { dueAt, heldUntil: nowIso(HOLD_MS) }, (query) =>
      query
        .where('heldUntil', '<', nowIso())
        .$if(!evenIfNotDue, (free) => free.where('dueAt', '<=', nowIso())),
    );
    return numUpdatedRows > 0;
  }

  async function attempt(job, evenIfNotDue) {
    if (stopping.signal.aborted || !(await claim(job, evenIfNotDue))) return;
    let renewal;
    const renewing = setInterval(() => {
      renewal = update(job.name, { heldUntil: nowIso(HOLD_MS) }).catch(logFailure);
    }, HOLD_MS / 3);
    try {
      await job.work({ signal: stopping.signal });
    } finally {
      clearInterval(renewing);
      await renewal;
      await update(job.name, { heldUntil: NEVER });
    }
  }

  const logFailure = (err) => app.log.error({ err }, 'A timed job failed. It will run again.');

  function enqueue(job, evenIfNotDue) {
    job.queued += 1;
    job.last = job.last
      .then(() => attempt(job, evenIfNotDue))
      .catch(logFailure)
      .finally(() => (job.queued -= 1));
    return job.last;
  }

  app.addHook('onReady', async () => {
    const rows = [...jobs.keys()].map((name) => ({ name, dueAt: NEVER, heldUntil: NEVER }));
    await app.write(async (trx) => {
      // Alone on its database, a server knows that any hold was left by a crash.
      if (!app.database.shared) await trx.deleteFrom('jobs').execute();
      await trx
        .insertInto('jobs')
        .values(rows)
        .onConflict((clash) => clash.doNothing())
        .execute();
    });
    for (const job of jobs.values()) {
      const poll = () => job.queued === 0 && enqueue(job, false);
      timers.push(setInterval(poll, Math.min(job.periodMs, LONGEST_POLL_MS)).unref());
      poll();
    }
  });

  app.addHook('preClose', async () => {
    timers.forEach(clearInterval);
    stopping.abort();
    await Promise.all([...jobs.values()].map((job) => job.last));
  });

  return {
    every(name, periodMs, work) {
      jobs.set(name, { name, periodMs, work, queued: 0, last: Promise.resolve() });
    },
    /** Runs a job now, or after the run in progress. It never rejects. */
    run(name) {
      const job = jobs.get(name);
      return job.queued > 1 ? job.last : enqueue(job, true);
    },
  };
}
