// The fixture holds the alert tables as the server of format 1 wrote them, for made-up people whose
// names say what was waiting.
import assert from 'node:assert/strict';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { DAY_MS } from '../../domain/calendar.js';
import { freshDatabase } from '../../testing/database.js';
import { tempFolder } from '../../testing/serverProcess.js';
import { openDatabase } from '../database/open.js';
import { bannerFor } from './support/banner.js';
import { passMinutes, sendWhatIsDue } from './support/clinic.js';
import { startServer } from './support/server.js';

/** The rows, as if they had been saved just now. */
function storedTables() {
  const text = readFileSync(join(import.meta.dirname, 'fixtures/format-1-alerts.json'), 'utf8');
  const ageMs = Date.now() - Date.parse(JSON.parse(text).savedAt);
  const moved = text.replace(/\d{4}-\d\d-\d\d(T[\d:.]+Z)?/g, (time, isInstant) => {
    const byMs = isInstant ? ageMs : Math.round(ageMs / DAY_MS) * DAY_MS;
    return new Date(Date.parse(time) + byMs).toISOString().slice(0, time.length);
  });
  return JSON.parse(moved).tables;
}

const tables = storedTables();
const [database, dataDir] = [await freshDatabase(), tempFolder()];
const settings = { databaseUrl: database.url || undefined, dataDir };
const old = await openDatabase(settings, console, '021-alerts-to-escalate');
await old.write(async (trx) => {
  for (const [name, rows] of Object.entries(tables))
    await trx.insertInto(name).values(rows).execute();
});
await old.close();

const server = await startServer({ DATABASE_URL: database.url, DATA_DIR: dataDir });
after(async () => {
  await server.stop();
  await database.drop();
  rmSync(dataDir, { recursive: true });
});

const signIn = (name) => server.people.signIn(`${name}@example.org`);
const messagesTo = (name) =>
  server.printed.filter((line) => line.startsWith(`message for dr-${name}@`));

test('Every stored alert, reading and notification is still there', async () => {
  for (const name of ['alerts', 'vitals', 'labItems', 'notifications']) {
    const rows = await server.db.selectFrom(name).select('id').execute();
    assert.deepEqual(rows.map(({ id }) => id).sort(), tables[name].map(({ id }) => id).sort());
  }
});

test('Waiting messages go once, and a waiting reminder keeps its time', async () => {
  const counts = () => ['failing', 'marked', 'mailed', 'past'].map((to) => messagesTo(to).length);
  await sendWhatIsDue(server);
  await passMinutes(server, 10);
  assert.deepEqual(counts(), [1, 1, 0, 0]);
  assert.match(messagesTo('marked')[0], /new critical result. It is an emergency/);
  await passMinutes(server, 5);
  assert.deepEqual(counts(), [2, 2, 1, 0]);
});

test('Stored past results become history by the same rule', async () => {
  const [patient, doctor] = [await signIn('past'), await signIn('dr-past')];
  const { items } = await patient.must.get('/alerts');
  assert.deepEqual(
    items.map(({ valueText, history, state }) => [valueText, history, state]).sort(),
    [
      ['190/100 mmHg', true, 'acknowledged'],
      ['6.1 mmol/L', true, 'acknowledged'],
      ['6.2 mmol/L', true, 'acknowledged'],
      ['6.3 mmol/L', false, 'open'],
    ],
  );
  const { openAlerts, urgency } = await doctor.must.get(`/patients/${patient.id}`);
  assert.deepEqual([openAlerts, urgency], [1, 'past']);
  assert.equal((await bannerFor(patient)).valueText, '6.3 mmol/L');
});

test('An old acknowledgement names the doctor of the time', async () => {
  assert.equal((await bannerFor(await signIn('moved'))).line, 'Seen by Dr moved');
});

test('A doctor who was cut off by an edit gets their alerts, and the details still wait', async () => {
  await sendWhatIsDue(server);
  assert.match(messagesTo('paused')[0], /emergency/);
  assert.equal((await (await signIn('dr-paused')).must.get('/alerts?state=open')).total, 1);
  const { items } = await (await server.people.moderator()).must.get('/moderation/doctors');
  assert.deepEqual(
    items.map(({ newDisplayName }) => newDisplayName),
    ['Dr. paused'],
  );
});

test('Correcting a stored alert marks its stored notification', async () => {
  const [patient, doctor] = [await signIn('mailed'), await signIn('dr-mailed')];
  await patient.must.patch(`/vitals/${(await bannerFor(patient)).sourceId}`, { systolic: 130 });
  assert.match((await doctor.must.get('/notifications')).items[0].body, /value corrected/);
});
