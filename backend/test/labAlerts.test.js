import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addReport, dateDaysAgo, labItem } from '../../testing/labs.js';
import { testServer } from './support/server.js';

const { people } = await testServer();

const alertsOf = async (person) => (await person.must.get('/alerts')).items;
const noticesOf = async (person) =>
  (await person.must.get('/notifications')).items.filter(({ kind }) => kind === 'alert');
const creatinine = (patient, daysAgo, value) =>
  addReport(patient, daysAgo, [labItem('creatinine', value)]);
const isCritical = async (patient, { id }) =>
  (await patient.must.get(`/labs/${id}`)).items[0].critical;

test('potassium 6.4 with no adviser alerts the patient, and not a doctor they follow', async () => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await patient.must.put(`/doctors/${doctor.id}/follow`);
  const { items } = await addReport(patient, 0, [labItem('potassium', 6.4)]);
  const [alert] = await alertsOf(patient);
  assert.deepEqual([alert.sourceId, alert.summary], [items[0].id, 'Potassium 6.4 mmol/L']);
  assert.deepEqual([await alertsOf(doctor), await noticesOf(doctor)], [[], []]);
});

test('a report sent five times at once makes an alert per item and one notification', async () => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await people.bind(patient, doctor);
  const items = [labItem('potassium', 6.5), labItem('hemoglobin', '<60'), labItem('sodium', 140)];
  const body = { id: randomUUID(), date: dateDaysAgo(0), items };
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => patient.post('/labs', body)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 200, 201]);
  for (const reply of replies) assert.deepEqual(reply.body, replies[0].body);
  assert.deepEqual(
    (await alertsOf(doctor)).map((alert) => alert.emergency),
    [true, false],
  );
  assert.equal((await noticesOf(doctor)).length, 1);
});

test('free text and advisory values raise no alert, and a slip is saved and checked', async () => {
  const patient = await people.patient();
  await addReport(patient, 0, [
    { name: 'K+', value: 7, unit: 'mmol/L' },
    labItem('potassium', 5.7),
  ]);
  assert.deepEqual(await alertsOf(patient), []);
  await addReport(patient, 0, [labItem('hemoglobin', 9.5)]);
  assert.equal((await alertsOf(patient)).length, 1);
});

test('an alert follows its item through edits and outlives the report', async () => {
  const patient = await people.patient();
  const { id } = await addReport(patient, 0, [labItem('potassium', 6.4)]);
  const edit = (value) =>
    patient.must.patch(`/labs/${id}`, {
      items: [labItem('sodium', 140), labItem('potassium', value)],
    });

  await patient.must.patch(`/labs/${id}`, { hospital: 'Example' });
  await edit(6.4);
  assert.equal((await noticesOf(patient)).length, 1);
  await edit(6.1);
  assert.deepEqual([(await alertsOf(patient)).length, (await noticesOf(patient)).length], [1, 2]);
  await edit(4.6);
  assert.equal((await alertsOf(patient))[0].valueCorrected, true);
  await edit(6.2);
  await patient.must.delete(`/labs/${id}`);
  assert.deepEqual(
    (await alertsOf(patient)).map((alert) => alert.sourceDeleted),
    [true, true],
  );
  assert.deepEqual((await patient.must.get('/labs/tests')).items, []);
});

test('creatinine 400 then 410 alerts once, even when both arrive together', async () => {
  const patient = await people.patient();
  await Promise.all([creatinine(patient, 0, 400), creatinine(patient, 0, 410)]);
  assert.equal((await alertsOf(patient)).length, 1);
});

test('a back-dated or deleted creatinine re-checks the results after it', async () => {
  const patient = await people.patient();
  const later = await creatinine(patient, 0, 210);
  const baseline = await creatinine(patient, 30, 100);
  assert.equal(await isCritical(patient, later), true);
  assert.match((await alertsOf(patient))[0].summary, /210 µmol\/L, 2.1 times the baseline/);
  await patient.must.delete(`/labs/${baseline.id}`);
  assert.equal(await isCritical(patient, later), false);
  assert.equal((await alertsOf(patient))[0].valueCorrected, true);
});

test('a new stage governs new results, and leaves earlier verdicts as they were', async () => {
  const patient = await people.patient({ stage: 'dialysis', dialysisType: 'hemo' });
  const onDialysis = await creatinine(patient, 500, 800);
  await patient.must.put('/me/patient-profile', { ...patient.profile, stage: 'postTransplant' });
  await patient.must.patch(`/labs/${onDialysis.id}`, { hospital: 'Example' });
  await creatinine(patient, 30, 100);
  assert.deepEqual(await alertsOf(patient), []);
  assert.equal(await isCritical(patient, await creatinine(patient, 0, 210)), true);
});

test('results from dialysis do not hide the doubling of a graft’s creatinine', async () => {
  const patient = await people.patient({ stage: 'dialysis', dialysisType: 'hemo' });
  for (const daysAgo of [210, 180, 150, 120]) await creatinine(patient, daysAgo, 800);
  await patient.must.put('/me/patient-profile', { ...patient.profile, stage: 'postTransplant' });
  for (const daysAgo of [60, 30]) await creatinine(patient, daysAgo, 100);
  await creatinine(patient, 0, 210);
  assert.deepEqual(
    (await alertsOf(patient)).map(({ summary }) => summary),
    ['Creatinine 210 µmol/L, 2.1 times the baseline of 100 µmol/L'],
  );
});

test('nor do results from before the transplant that were entered after it', async () => {
  const patient = await people.patient({
    stage: 'postTransplant',
    transplantDate: dateDaysAgo(90),
  });
  for (const daysAgo of [180, 150, 120, 90]) await creatinine(patient, daysAgo, 800);
  await creatinine(patient, 30, 100);
  assert.equal(await isCritical(patient, await creatinine(patient, 0, 210)), true);
});
