import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { clientFor } from '../../testing/client.js';
import { freshDatabase } from '../../testing/database.js';
import { peopleOn } from '../../testing/people.js';
import { bp, hoursAgo, vital } from '../../testing/readings.js';
import { startServerProcess, tempFolder } from '../../testing/serverProcess.js';

const KILLS = 20;
const WRITERS = 8;

// Ordinary, critical, and a weight that is critical because of the one before it.
const readingNumber = (n) =>
  [bp(120, 80), bp(190, 100), vital('weight', 60 + (n % 2) * 5, hoursAgo(0))][n % 3];

async function everything(client, path) {
  const all = [];
  let cursor = '';
  do {
    const { items, nextCursor } = await client.must.get(`${path}?limit=1000${cursor}`);
    all.push(...items);
    cursor = nextCursor && `&cursor=${nextCursor}`;
  } while (cursor);
  return all;
}

/** Writes flat out, and kills the server once `quota` are acknowledged, with more under way. */
async function writeUntilKilled(server, token, quota) {
  const client = clientFor(server.url, token);
  const acknowledged = [];
  let [sent, killed] = [0, null];
  async function writer() {
    for (;;) {
      const body = { ...readingNumber(sent++), id: randomUUID() };
      const reply = await client.post('/vitals', body).catch((error) => assert.ok(killed, error));
      if (!reply) return;
      assert.equal(reply.status, 201);
      if (acknowledged.push(body.id) >= quota) killed ??= server.stop('SIGKILL');
    }
  }
  await Promise.all(Array.from({ length: WRITERS }, writer));
  await killed;
  return acknowledged;
}

test('twenty kills during writes lose no acknowledged reading and no alert', async (context) => {
  const database = await freshDatabase();
  const env = { DATA_DIR: tempFolder(), DATABASE_URL: database.url };
  let server = await startServerProcess({ env });
  context.after(async () => {
    await server.stop();
    await database.drop();
    rmSync(env.DATA_DIR, { recursive: true });
  });
  const people = peopleOn(server);
  const patient = await people.patient();
  await people.bind(patient, await people.doctor());

  const acknowledged = [];
  for (let kill = 0; kill < KILLS; kill += 1) {
    acknowledged.push(...(await writeUntilKilled(server, patient.token, 10 + kill)));
    server = await startServerProcess({ env });
  }

  const client = clientFor(server.url, patient.token);
  const readings = await everything(client, '/vitals');
  const stored = new Set(readings.map(({ id }) => id));
  const alerted = new Set((await everything(client, '/alerts')).map(({ sourceId }) => sourceId));
  const critical = readings.filter((reading) => reading.critical || reading.systolic === 190);
  assert.ok(critical.length > KILLS);
  assert.deepEqual(
    acknowledged.filter((id) => !stored.has(id)),
    [],
  );
  assert.deepEqual(
    critical.filter(({ id }) => !alerted.has(id)),
    [],
  );
  assert.deepEqual(
    [...alerted].filter((id) => !stored.has(id)),
    [],
  );
  context.diagnostic(
    `${acknowledged.length} acknowledged, ${stored.size} stored, ${critical.length} critical`,
  );
});
