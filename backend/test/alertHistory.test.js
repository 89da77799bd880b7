import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { boundPair, daysAgo, highPressure } from '../../testing/criticalValues.js';
import { addReport, dateDaysAgo, labItem } from '../../testing/labs.js';
import { bp } from '../../testing/readings.js';
import { nowIso } from '../database/queries.js';
import { bannerFor } from './support/banner.js';
import { testServer } from './support/server.js';

const { app, people, printed } = await testServer();

const add = (patient, days, code, value) => addReport(patient, days, [labItem(code, value)]);
const alertsOf = async (person, query = '') => (await person.must.get(`/alerts${query}`)).items;
const openOf = async (person) =>
  (await alertsOf(person, '?state=open')).map(({ valueText }) => valueText);
const isFlagged = async (doctor) => (await doctor.must.get('/patients')).items[0].critical;

async function toldTo(person) {
  const { items } = await person.must.get('/notifications');
  return items.filter(({ link }) => link === '/alerts').map(({ body }) => body);
}

test('A result over 90 days old keeps its alert and its mark, closed from the start', async () => {
  const { patient, doctor } = await boundPair(people);
  const report = await add(patient, 91, 'potassium', 7);
  const [{ history, state, emergency }] = await alertsOf(doctor);
  assert.deepEqual([history, state, emergency], [true, 'acknowledged', false]);
  assert.deepEqual([report.items[0].critical, await isFlagged(doctor)], [true, false]);
  assert.deepEqual(await alertsOf(doctor, '?unseen=true'), []);
  assert.match((await bannerFor(patient)).line, /critical at the time. Contact your clinic/);
  assert.ok(!printed.some((line) => line.startsWith(`message for ${doctor.identity}`)));
});

test('Years of results make one notification an hour to each side, with the count', async () => {
  const { patient, doctor } = await boundPair(people, { displayName: 'Mei Chen' });
  const feed = await doctor.connect();
  for (let month = 4; month < 28; month += 1) await add(patient, month * 30, 'potassium', 6.6);
  assert.deepEqual(await toldTo(doctor), ['Mei Chen: 24 results were critical at the time.']);
  assert.deepEqual(await toldTo(patient), ['24 results were critical at the time.']);
  assert.equal(feed.frames.filter(({ notification }) => notification).length, 1);

  await app.write((trx) =>
    trx
      .updateTable('notifications')
      .set({ createdAt: nowIso(-3_600_001) })
      .execute(),
  );
  await add(patient, 900, 'potassium', 6.6);
  assert.equal((await toldTo(patient))[0], '1 result was critical at the time.');
});

test('One acknowledgement puts away the history that was on show, and nothing else', async () => {
  const { patient } = await boundPair(people);
  for (const days of [100, 200, 300]) await add(patient, days, 'potassium', 6.6);
  const { id, raisedAt } = await bannerFor(patient);
  await add(patient, 400, 'potassium', 6.1);
  await patient.must.post('/vitals', highPressure());
  await patient.must.post(`/alerts/${id}/acknowledge`, { raisedAt, withEarlierHistory: true });
  const { items, total, calm } = await patient.must.get('/alerts?unseen=true');
  assert.deepEqual(
    [items.map(({ valueText }) => valueText), total, calm],
    [['190/100 mmHg', '6.1 mmol/L'], 2, 1],
  );
});

test('A past result is open until a later one is entered, and again if that is deleted', async () => {
  const { patient, doctor } = await boundPair(people);
  await add(patient, 30, 'potassium', 6.2);
  await add(patient, 10, 'hemoglobin', 120);
  assert.deepEqual([await openOf(doctor), await isFlagged(doctor)], [['6.2 mmol/L'], true]);
  const later = await add(patient, 20, 'potassium', 4.5);
  assert.deepEqual([await openOf(doctor), await isFlagged(doctor)], [[], false]);
  await patient.must.delete(`/labs/${later.id}`);
  assert.deepEqual([await openOf(doctor), await isFlagged(doctor)], [['6.2 mmol/L'], true]);
});

test('A past reading becomes history when an ordinary later one is saved', async () => {
  const { patient, doctor } = await boundPair(people);
  await patient.must.post('/vitals', highPressure({ measuredAt: daysAgo(9) }));
  await patient.must.post('/vitals', bp(120, 80));
  assert.deepEqual([(await alertsOf(doctor))[0].history, await openOf(doctor)], [true, []]);
});

test('An alert raised while its result was current never turns into history', async () => {
  const { patient, doctor } = await boundPair(people);
  const { id } = await add(patient, 6, 'potassium', 6.9);
  await add(patient, 0, 'potassium', 4.5);
  assert.deepEqual(await openOf(doctor), ['6.9 mmol/L']);
  await patient.must.patch(`/labs/${id}`, { date: dateDaysAgo(400) });
  const [{ history, pastResult, state }] = await alertsOf(doctor);
  assert.deepEqual([history, pastResult, state], [false, true, 'open']);
});

test('Creatinine 380, 372, 365, 358 and 330, entered newest first, leaves no red banner', async () => {
  const { patient, doctor } = await boundPair(people, { stage: 'ckd4' });
  for (const [index, value] of [380, 372, 365, 358, 330].entries())
    await add(patient, 100 + index * 150, 'creatinine', value);
  const unseen = await alertsOf(patient, '?unseen=true');
  assert.deepEqual(
    unseen.map(({ valueText, history }) => [valueText, history]),
    [['358 µmol/L', true]],
  );
  assert.deepEqual([await openOf(doctor), (await toldTo(doctor)).length], [[], 1]);
});

test('The same with today’s 380 first ends as a calm note, and its messages stop', async () => {
  const { patient } = await boundPair(people, { stage: 'ckd4' });
  for (const [index, value] of [380, 372, 365, 358, 330].entries())
    await add(patient, index * 180, 'creatinine', value);
  const { total, calm } = await patient.must.get('/alerts?unseen=true');
  assert.deepEqual([total, calm], [2, 2]);
  const own = app.db.selectFrom('alerts').select('id').where('patientId', '=', patient.id);
  assert.deepEqual(await own.where('messageDueAt', 'is not', null).execute(), []);
});

test('Creatinine 820 from before the transplant date does not alert', async () => {
  const transplanted = { stage: 'postTransplant', transplantDate: dateDaysAgo(3) };
  const { patient } = await boundPair(people, transplanted);
  const { items } = await add(patient, 5, 'creatinine', 820);
  assert.deepEqual([items[0].critical, await alertsOf(patient)], [false, []]);
});

test('In any order of entry, only the latest past result is open, and history rings once', async () => {
  const results = [400, 200, 95, 80, 60, 40, 20].map((days, n) => [days, 6 + n / 10]);
  const orders = fc.shuffledSubarray(results, { minLength: results.length });
  for (const order of [
    results,
    results.toReversed(),
    ...fc.sample(orders, { seed: 7, numRuns: 6 }),
  ]) {
    const { patient, doctor } = await boundPair(people, { displayName: 'Mei' });
    for (const [days, value] of order) await add(patient, days, 'potassium', value);
    assert.deepEqual(await openOf(doctor), ['6.6 mmol/L']);
    const told = (await toldTo(doctor)).map((body) => body.replace(/\d+ \w+ \d{4}: /, ''));
    assert.deepEqual(told.sort(), [
      'Mei: 6 results were critical at the time.',
      'Mei: Potassium 6.6 mmol/L',
    ]);
  }
});
