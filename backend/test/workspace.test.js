import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boundPair, daysAgo, highPressure, potassiumReport } from '../../testing/criticalValues.js';
import { testServer } from './support/server.js';

const { people } = await testServer();
const namesOf = ({ items }) => items.map(({ displayName }) => displayName);

async function clinic(names) {
  const doctor = await people.doctor();
  const patients = [];
  for (const displayName of names) {
    patients.push(await people.patient({ displayName }));
    await people.bind(patients.at(-1), doctor);
  }
  return { doctor, patients };
}

test('Patients list most urgent first and then by name, across pages', async () => {
  const { doctor, patients } = await clinic(['Zoe', 'Yan', 'Xia', 'Bea', 'abe']);
  const [zoe, yan, xia] = patients;
  await zoe.must.post('/labs', potassiumReport(6.9));
  await zoe.must.post('/vitals', highPressure());
  await yan.must.post('/vitals', highPressure());
  await xia.must.post('/vitals', highPressure({ measuredAt: daysAgo(20) }));

  const first = await doctor.must.get('/patients?limit=2');
  const rest = await doctor.must.get(`/patients?cursor=${first.nextCursor}`);
  const rows = [...first.items, ...rest.items];
  assert.deepEqual(
    rows.map((row) => [row.displayName, row.critical, row.urgency, row.openAlerts]),
    [
      ['Zoe', true, 'emergency', 2],
      ['Yan', true, 'critical', 1],
      ['Xia', true, 'past', 1],
      ['abe', false, null, 0],
      ['Bea', false, null, 0],
    ],
  );
});

test('Only the doctor’s acknowledgement clears a patient’s flag', async () => {
  const { patient, doctor } = await boundPair(people);
  await patient.must.post('/vitals', highPressure());
  const [{ id }] = (await patient.must.get('/alerts')).items;
  const flag = async () => (await doctor.must.get('/patients')).items[0].critical;
  await patient.must.post(`/alerts/${id}/acknowledge`);
  assert.equal(await flag(), true);
  await doctor.must.post(`/alerts/${id}/acknowledge`);
  assert.equal(await flag(), false);
});

test('Search finds the doctor’s own patients in any script, and takes % as text', async () => {
  const { doctor } = await clinic(['王小明', 'Émile Roy']);
  await clinic(['Émile Other']);
  const search = async (q) =>
    namesOf(await doctor.must.get(`/patients?q=${encodeURIComponent(q)}`));
  assert.deepEqual(await search('小明'), ['王小明']);
  assert.deepEqual(await search('MILE'), ['Émile Roy']);
  assert.deepEqual(await search('%'), []);
});

test('A patient’s page holds no contact details, and closes when the binding ends', async () => {
  const { patient, doctor, binding } = await boundPair(people, { stage: 'ckd4' });
  const detail = await doctor.must.get(`/patients/${patient.id}`);
  assert.deepEqual([detail.stage, detail.applicationId], ['ckd4', binding.id]);
  assert.ok(!JSON.stringify(detail).includes(patient.identity));

  await doctor.must.post(`/adviser-applications/${detail.applicationId}/end`);
  assert.equal((await doctor.get(`/patients/${patient.id}`)).status, 403);
  assert.deepEqual(namesOf(await doctor.must.get('/patients')), []);
});

test('A correction moves a patient down the list, and a reopened alert moves them up', async () => {
  const { patient, doctor } = await boundPair(people);
  const urgency = async () => (await doctor.must.get('/patients')).items[0].urgency;
  const reading = await patient.must.post('/vitals', highPressure());
  const [{ id }] = (await patient.must.get('/alerts')).items;
  await doctor.must.post(`/alerts/${id}/acknowledge`);
  await patient.must.patch(`/vitals/${reading.id}`, { systolic: 200 });
  assert.equal(await urgency(), 'critical');
  await patient.must.patch(`/vitals/${reading.id}`, { systolic: 120 });
  assert.equal(await urgency(), 'withdrawn');
});

test('Open alerts pass from the old adviser to the new one', async () => {
  const { patient, doctor, binding } = await boundPair(people);
  const next = await people.doctor();
  await patient.must.post('/vitals', highPressure());
  await patient.must.post(`/adviser-applications/${binding.id}/end`);
  await people.bind(patient, next);
  const openFor = async ({ must }) => (await must.get('/alerts?state=open')).total;
  assert.deepEqual([await openFor(doctor), await openFor(next)], [0, 1]);
});
