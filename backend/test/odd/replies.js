import assert from 'node:assert/strict';
import { mock } from 'node:test';
import { HOUR_MS } from '../../../domain/calendar.js';
import { checkDoses } from '../../modules/medications/doseChecks.js';

const isSentence = (text) => typeof text === 'string' && /^\S[^]*[.?]$/.test(text);

/** A success, or a 4xx whose error has a code and sentences. */
export function assertAnswered({ status, body }, asked) {
  if (status < 400) return;
  const outcome = `${status} ${JSON.stringify(body).slice(0, 300)} for ${asked.slice(0, 1000)}`;
  const { code, message, fields = {} } = body.error ?? {};
  assert.ok(status < 500 && /^[a-z_]+$/.test(code), outcome);
  assert.ok([message, ...Object.values(fields)].every(isSentence), outcome);
}

/** Timed jobs and after-commit work have nobody to answer, so their faults show only in the log. */
export function watchJobs({ app, db }) {
  const { mock: logged } = mock.method(app.log, 'error');
  return async function assertJobsWork() {
    for (const { name } of await db.selectFrom('jobs').select('name').execute()) {
      await app.jobs.run(name);
    }
    await checkDoses(app, Date.now() + 26 * HOUR_MS);
    const faults = logged.calls.map(({ arguments: [entry] }) => entry.err?.stack ?? entry);
    logged.resetCalls();
    assert.deepEqual(faults, []);
  };
}
