import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { TINY_PNG } from '../../testing/client.js';
import { peopleOn } from '../../testing/people.js';
import { startPostgres } from '../../testing/postgres.js';
import { vital } from '../../testing/readings.js';
import { startServerProcess } from '../../testing/serverProcess.js';
import { needsPostgres, testServer } from './support/server.js';
import { cannotMount, mountSmallDisk } from './support/smallDisk.js';

const criticalPulse = () => ({ id: randomUUID(), ...vital('heartRate', 140) });

function assertOutOfSpace({ status, body }) {
  assert.deepEqual([status, body.error?.code], [507, 'storage_full']);
  assert.match(body.error.message, /out of space, so this was not saved/);
}

/** Saves in batches until some are refused, then checks what was kept and that saving resumes. */
async function saveThenFree(patient, free) {
  const replies = [];
  // Enough refusals that their log lines need more space too.
  while (replies.filter(({ status }) => status !== 201).length < 24) {
    assert.ok(replies.length < 900, 'The disk never filled.');
    const batch = Array.from({ length: 8 }, () => patient.post('/vitals', criticalPulse()));
    replies.push(...(await Promise.all(batch)));
  }
  replies.filter(({ status }) => status !== 201).forEach(assertOutOfSpace);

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
  await saveThenFree(patient, () => capPages(1_000_000));
});

test(
  'a full disk under SQLite, the files and the log refuses saves and uploads, and recovers',
  { skip: cannotMount },
  async (t) => {
    const disk = mountSmallDisk();
    const server = await startServerProcess({ folder: disk.folder });
    t.after(() => server.stop().finally(disk.remove));
    const patient = await peopleOn(server).patient();
    const earlier = await patient.must.upload();
    const photo = { bytes: Buffer.concat([TINY_PNG], 8 * 2 ** 20) };

    disk.fill();
    for (const file of [photo, {}]) assertOutOfSpace(await patient.upload(file));
    assert.deepEqual(readdirSync(join(server.dataDir, 'incoming')), []);
    assert.deepEqual(readdirSync(join(server.dataDir, 'files')), [earlier.key]);
    assert.deepEqual(await patient.must.get(`/files/${earlier.key}`), TINY_PNG);
    await saveThenFree(patient, disk.free);
    const { key } = await patient.must.upload(photo);
    assert.ok(photo.bytes.equals(await patient.must.get(`/files/${key}`)));
  },
);

test(
  'a full files folder refuses uploads, while readings are still saved to PostgreSQL',
  { skip: needsPostgres || cannotMount },
  async (t) => {
    const disk = mountSmallDisk();
    const { people } = await testServer({ DATA_DIR: disk.folder }, t);
    t.after(disk.remove);
    const patient = await people.patient();
    disk.fill();
    assertOutOfSpace(await patient.upload());
    assert.equal((await patient.post('/vitals', criticalPulse())).status, 201);
    disk.free();
    assert.equal((await patient.upload()).status, 201);
  },
);

test(
  'a full disk under PostgreSQL refuses saves, stays readable and recovers',
  { skip: needsPostgres || cannotMount },
  async (t) => {
    const disk = mountSmallDisk();
    const postgres = await startPostgres({ folder: disk.folder });
    t.after(() => postgres.remove().finally(disk.remove));
    const server = await startServerProcess({ env: { DATABASE_URL: postgres.url } });
    t.after(() => server.stop());
    const people = peopleOn(server);
    const [patient, other] = [await people.patient(), await people.patient()];
    // Gives each table its first page, so that some saves still fit.
    await other.must.post('/vitals', criticalPulse());
    disk.fill();
    await saveThenFree(patient, disk.free);
  },
);
