import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { TINY_PNG } from '../../testing/client.js';
import { peopleOn } from '../../testing/people.js';
import { startServerProcess } from '../../testing/serverProcess.js';
import { nowIso } from '../database/queries.js';
import { testServer } from './support/server.js';

const criticalPulse = () => ({
  id: randomUUID(),
  type: 'heartRate',
  value: 140,
  measuredAt: nowIso(),
});

/** Saves in batches until one is refused, then checks what was kept and that saving resumes. */
async function fillThenFree(patient, free) {
  const replies = [];
  while (replies.every(({ status }) => status === 201)) {
    assert.ok(replies.length < 900, 'The disk never filled.');
    const batch = Array.from({ length: 8 }, () => patient.post('/vitals', criticalPulse()));
    replies.push(...(await Promise.all(batch)));
  }
  for (const { status, body } of replies.filter((reply) => reply.status !== 201)) {
    assert.deepEqual([status, body.error.code], [507, 'storage_full']);
  }

  const acknowledged = replies.flatMap(({ body }) => body.id ?? []);
  const { items } = await patient.must.get('/vitals?limit=1000');
  assert.deepEqual(items.map(({ id }) => id).sort(), acknowledged.sort());
  assert.equal((await patient.must.get('/alerts?limit=1000')).items.length, items.length);

  await free();
  assert.equal((await patient.post('/vitals', criticalPulse())).status, 201);
}

test('a database that cannot grow refuses saves, stays readable and recovers', async (t) => {
  const { app, people } = await testServer({ DATABASE_URL: '' }, t);
  const patient = await people.patient();
  // SQLite raises a cap that is below its present size to that size.
  const capPages = (count) =>
    app.write((trx) => sql`pragma max_page_count = ${sql.lit(count)}`.execute(trx));
  await capPages(1);
  await fillThenFree(patient, () => capPages(1_000_000));
});

test(
  'a disk that refuses writes fails uploads and saves clearly, and recovers',
  { skip: process.platform !== 'linux' && 'needs prlimit' },
  async (t) => {
    const server = await startServerProcess();
    t.after(() => server.stop());
    const patient = await peopleOn(server).patient();
    const capFileSize = (bytes) =>
      execFileSync('prlimit', ['--pid', server.pid, `--fsize=${bytes}:`]);
    const photo = { bytes: Buffer.concat([TINY_PNG], 8 * 2 ** 20) };

    capFileSize(2 * 2 ** 20);
    assert.equal((await patient.upload(photo)).status, 507);
    assert.deepEqual(readdirSync(join(server.dataDir, 'incoming')), []);
    await fillThenFree(patient, () => capFileSize('unlimited'));
    assert.equal((await patient.upload(photo)).status, 201);
  },
);
