import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addReport, dateDaysAgo, labItem } from '../../testing/labs.js';
import { testServer } from './support/server.js';

const { people } = await testServer();
const potassium = [labItem('potassium', 4.4)];

test('a report keeps what was typed and adds the value in the default unit', async () => {
  const { items } = await addReport(await people.patient(), 0, [
    labItem('hemoglobin', 10.5, { unit: 'G/dl', critical: true }),
    labItem('crp', '<0,5'),
    { name: '血钾', value: 7, unit: 'mmol/L' },
  ]);
  assert.deepEqual(
    items.map((item) => [item.name, item.sign, item.value, item.unit, item.standardValue]),
    [
      ['Haemoglobin', null, 10.5, 'g/dL', 105],
      ['C-reactive protein', '<', 0.5, 'mg/L', 0.5],
      ['血钾', null, 7, 'mmol/L', null],
    ],
  );
  assert.deepEqual(
    items.map((item) => item.critical),
    [false, false, false],
  );
  assert.deepEqual(
    items.map((item) => item.place),
    ['low', 'within', null],
  );
});

test('bad input is refused at its field, and nothing is saved', async () => {
  const patient = await people.patient();
  const { status, body } = await patient.post('/labs', {
    date: dateDaysAgo(-2),
    items: [labItem('potassium', '2+'), labItem('sodium', 140, { unit: 'g' }), { value: 1 }],
  });
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.error.fields), [
    'date',
    'items.0.value',
    'items.1.unit',
    'items.2.name',
    'items.2.unit',
  ]);
  assert.match(body.error.fields['items.1.unit'], /mmol\/L, mEq\/L/);
  assert.deepEqual((await patient.must.get('/labs')).items, []);
});

test('reports are listed by date, newest first, a page at a time', async () => {
  const patient = await people.patient();
  for (const daysAgo of [30, 1, 60]) await addReport(patient, daysAgo, potassium);
  const first = await patient.must.get('/labs?limit=2');
  const second = await patient.must.get(`/labs?limit=2&cursor=${first.nextCursor}`);
  const dates = [...first.items, ...second.items].map((report) => report.date);
  assert.deepEqual(dates, [1, 30, 60].map(dateDaysAgo));
});

test('another patient cannot reuse a report’s id or attach its files', async () => {
  const [owner, other] = [await people.patient(), await people.patient()];
  const { key } = await owner.must.upload();
  const body = { id: randomUUID(), date: dateDaysAgo(0), items: potassium };
  await owner.must.post('/labs', { ...body, attachmentKeys: [key] });
  assert.equal((await other.post('/labs', body)).status, 409);
  const taken = await other.post('/labs', { ...body, id: undefined, attachmentKeys: [key] });
  assert.ok(taken.body.error.fields.attachmentKeys);
  assert.deepEqual((await other.must.get('/labs')).items, []);
});

test('an edit changes only what it names, and a removed file is closed to the adviser', async () => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await people.bind(patient, doctor);
  const { key } = await patient.must.upload();
  const saved = await addReport(patient, 0, potassium, { attachmentKeys: [key] });
  const edited = await patient.must.patch(`/labs/${saved.id}`, { hospital: 'Example' });
  assert.deepEqual(edited, { ...saved, hospital: 'Example' });
  assert.equal((await doctor.get(`/files/${key}`)).status, 200);
  await patient.must.patch(`/labs/${saved.id}`, { attachmentKeys: [] });
  assert.ok((await doctor.get(`/files/${key}`)).status >= 403);
});

test('a curve is in one unit, with statistics, the change and the last printed range', async () => {
  const patient = await people.patient();
  await addReport(patient, 90, [labItem('creatinine', '<30')]);
  await addReport(patient, 0, [labItem('creatinine', 97.4)]);
  await addReport(patient, 60, [labItem('creatinine', 1, { unit: 'mg/dL', refHigh: 1.2 })]);
  await addReport(patient, 30, [labItem('creatinine', 88.4)]);
  const series = await patient.must.get('/labs/series?test=creatinine');
  assert.deepEqual(
    series.points.map((point) => point.value),
    [30, 88.4, 88.4, 97.4],
  );
  assert.deepEqual([series.count, series.statistics.count, series.statistics.min], [4, 3, 88.4]);
  assert.deepEqual(series.change, { amount: 9, since: dateDaysAgo(30) });
  assert.deepEqual(series.range, { low: null, high: 106.08, source: 'report' });
  const { items } = await patient.must.get('/labs/results?test=creatinine');
  assert.deepEqual(items[2].typed, { value: 1, unit: 'mg/dL' });
});

test('the list of tests gives each one’s latest value and change, free text included', async () => {
  const patient = await people.patient();
  const own = (value) => ({ name: 'BK virus', value, unit: 'IU/mL' });
  await addReport(patient, 60, [labItem('potassium', 4), own(300)]);
  await addReport(patient, 30, [labItem('potassium', 4.9), own(200), labItem('sodium', 140)]);
  await addReport(patient, 0, [labItem('potassium', 4.4)]);
  const { items } = await patient.must.get('/labs/tests');
  assert.deepEqual(
    items.map(({ name, latest, change, checked }) => [name, latest.value, change?.amount, checked]),
    [
      ['BK virus', 200, -100, false],
      ['Potassium', 4.4, -0.5, true],
      ['Sodium', 140, undefined, true],
    ],
  );
  const series = await patient.must.get(
    `/labs/series?test=${encodeURIComponent(items[0].testKey)}`,
  );
  assert.equal(series.count, 2);
  assert.equal((await patient.get('/labs/series?test=kryptonite')).status, 404);
});

test('calculated eGFR is its own curve, and leaves the stage and the lab’s eGFR alone', async () => {
  const birthYear = Number(dateDaysAgo(0).slice(0, 4)) - 65;
  const patient = await people.patient({ birthYear, sex: 'female', stage: 'ckd4' });
  const { items } = await addReport(patient, 0, [labItem('creatinine', 85), labItem('egfr', 59)]);
  assert.deepEqual(items[0].egfr, { value: 66, category: 'G2' });
  const latest = async (key) => (await patient.must.get(`/labs/series?test=${key}`)).latest;
  assert.equal((await latest('egfr_calculated')).value, 66);
  assert.equal((await latest('egfr')).value, 59);
  assert.equal((await patient.must.get('/me')).patientProfile.stage, 'ckd4');

  await patient.must.put('/me/patient-profile', { ...patient.profile, stage: 'dialysis' });
  assert.equal(await latest('egfr_calculated'), null);
  assert.equal((await patient.must.get('/labs/tests')).items.length, 2);
});
