import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { clientFor } from '../../testing/client.js';
import { boundPair, highPressure } from '../../testing/criticalValues.js';
import { peopleOn } from '../../testing/people.js';
import { startPostgres } from '../../testing/postgres.js';
import { bp } from '../../testing/readings.js';
import { startServerProcess } from '../../testing/serverProcess.js';
import { assertStops } from './support/command.js';
import { startDatabaseProxy } from './support/outage.js';
import { eventually, needsPostgres } from './support/server.js';

describe('two servers whose PostgreSQL goes away', { skip: needsPostgres }, () => {
  let postgres, proxy, first, second, people;
  const onSecond = (person) => clientFor(second.url, person.token);

  before(async () => {
    postgres = await startPostgres();
    proxy = await startDatabaseProxy(postgres.url);
    first = await startServerProcess({ env: { DATABASE_URL: postgres.url } });
    second = await startServerProcess({
      env: { DATABASE_URL: proxy.url, DATA_DIR: first.dataDir },
    });
    people = peopleOn(first);
  });

  after(async () => {
    await Promise.all([first?.stop('SIGKILL'), second?.stop('SIGKILL')]);
    proxy?.close();
    await postgres?.remove();
  });

  const outages = {
    restart: { begin: () => postgres.stop('fast'), end: () => postgres.start(), hitsBoth: true },
    crash: { begin: () => postgres.stop('immediate'), end: () => postgres.start(), hitsBoth: true },
    'cut link': { begin: () => proxy.cut(), end: () => proxy.mend() },
  };

  for (const [name, { begin, end, hitsBoth }] of Object.entries(outages)) {
    test(`a ${name} acknowledges nothing unsaved, and the servers mend by themselves`, async () => {
      const { patient, doctor } = await boundPair(people);
      const feeds = [await onSecond(doctor).connect()];
      if (hitsBoth) feeds.push(await doctor.connect());
      const saved = [];
      let begun;
      async function saveUntilRefused(systolic, n) {
        const via = hitsBoth && n % 2 ? patient : onSecond(patient);
        for (;;) {
          const reading = { id: randomUUID(), ...bp(systolic, 85) };
          const reply = await via.post('/vitals', reading);
          if (reply.status !== 201) return { reading, ...reply };
          if (saved.push(reading.id) === 40) begun = begin();
        }
      }
      const refusals = await Promise.all([120, 120, 190, 190].map(saveUntilRefused));
      await begun;
      for (const { status, body } of refusals) {
        assert.deepEqual([status, body.error.code], [503, 'unavailable']);
      }
      assert.equal((await clientFor(second.url).get('/health')).status, 503);
      await assert.rejects(onSecond(doctor).connect(), /1013/);

      await end();
      for (const feed of feeds) assert.equal(await feed.closed, 1012);
      await eventually(async () => (await patient.get('/me')).status === 200);
      // A refused save may have committed with its reply lost. Sent again, it is stored once.
      for (const { reading } of refusals) {
        saved.push((await onSecond(patient).must.post('/vitals', reading)).id);
      }
      const { items } = await patient.must.get('/vitals?limit=1000');
      assert.deepEqual(items.map(({ id }) => id).sort(), saved.sort());
      const alerts = await onSecond(doctor).must.get('/alerts?limit=1000');
      assert.equal(alerts.items.length, items.filter((item) => item.critical).length);

      const reconnected = await onSecond(doctor).connect();
      const { id } = await patient.must.post('/vitals', highPressure());
      await reconnected.next((frame) => frame.alert?.sourceId === id);
    });
  }

  test('a wrong database name, user or TLS setting stops the start with a sentence', async () => {
    const wrong = [
      `${postgres.url}2`,
      postgres.url.replace('postgres@', 'nobody@'),
      `${postgres.url}?ssl=true`,
    ];
    await Promise.all(wrong.map((url) => assertStops([], { DATABASE_URL: url }, 'DATABASE_URL')));
  });

  test('while it is away, a new server says so and a running one stops cleanly', async () => {
    await postgres.stop('fast');
    await assertStops([], { DATABASE_URL: postgres.url }, 'ECONNREFUSED.*DATABASE_URL');
    assert.deepEqual([await second.stop(), await first.stop()], [0, 0]);
  });
});
