import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { boundPair, daysAgo, highPressure, potassiumReport } from '../../testing/criticalValues.js';
import { testServer } from './support/server.js';

const { people } = await testServer();
const alertsOf = async (person, query = '') => (await person.must.get(`/alerts${query}`)).items;
const acknowledge = (person, { id }, body) => person.post(`/alerts/${id}/acknowledge`, body);

async function toldTo(person) {
  const { items } = await person.must.get('/notifications');
  return items.filter(({ kind }) => kind === 'alert');
}

async function withAlert() {
  const pair = await boundPair(people);
  const reading = await pair.patient.must.post('/vitals', highPressure());
  const [alert] = await alertsOf(pair.patient);
  return { ...pair, alert, readingPath: `/vitals/${reading.id}` };
}

test('A critical reading reaches both sockets, with no name or value in the title', async () => {
  const { patient, doctor } = await boundPair(people, { displayName: 'Mei Chen' });
  const feeds = [await patient.connect(), await doctor.connect()];
  const reading = await patient.must.post('/vitals', highPressure());
  for (const feed of feeds) {
    const { alert, notification, refresh } = await feed.next('alert');
    assert.deepEqual([alert.sourceId, alert.state], [reading.id, 'open']);
    assert.equal(alert.summary, 'Blood pressure 190/100 mmHg');
    assert.doesNotMatch(notification.title, /Mei|Chen|\d/);
    assert.ok(refresh.includes('alerts'));
  }
  assert.equal((await toldTo(doctor))[0].body, 'Mei Chen: Blood pressure 190/100 mmHg');
});

test('Five copies of one request make one alert and one notification', async () => {
  const { patient, doctor } = await boundPair(people);
  const body = highPressure({ id: randomUUID() });
  await Promise.all(Array.from({ length: 5 }, () => patient.must.post('/vitals', body)));
  assert.equal((await alertsOf(doctor)).length, 1);
  assert.deepEqual([(await toldTo(doctor)).length, (await toldTo(patient)).length], [1, 1]);
});

test('Each critical item has its own alert, and the report sends one notification', async () => {
  const { patient, doctor } = await boundPair(people);
  const report = potassiumReport(6.5);
  report.items.push({ code: 'hemoglobin', value: 55, unit: 'g/L' });
  await patient.must.post('/labs', report);
  const emergencies = (await alertsOf(doctor)).map(({ tag, emergency }) => [tag, emergency]);
  assert.deepEqual(emergencies, [
    ['potassium', true],
    ['hemoglobin', false],
  ]);
  assert.equal((await toldTo(doctor)).length, 1);
});

test('A result over 7 days old leads with its date, notifies, and is no emergency', async () => {
  const { patient, doctor } = await boundPair(people, { timeZone: 'Asia/Shanghai' });
  await patient.must.post('/labs', potassiumReport(7, { date: '2024-03-01' }));
  await patient.must.post('/vitals', highPressure({ measuredAt: '2024-03-01T20:00:00Z' }));
  const [vital, lab] = await alertsOf(doctor);
  assert.match(lab.summary, /^1 Mar 2024: Potassium 7/);
  assert.match(vital.summary, /^2 Mar 2024: Blood pressure/);
  assert.deepEqual([lab.pastResult, lab.emergency, vital.pastResult], [true, false, true]);
  assert.equal((await toldTo(doctor)).length, 2);
});

test('Alerts list most urgent first, page by page', async () => {
  const { patient, doctor } = await boundPair(people, { stage: 'dialysis', dialysisType: 'hemo' });
  await patient.must.post('/labs', potassiumReport(6.8));
  await patient.must.post('/vitals', highPressure());
  await patient.must.post('/vitals', { type: 'weight', value: 70, measuredAt: daysAgo(0.2) });
  await patient.must.post('/vitals', { type: 'weight', value: 67, measuredAt: daysAgo(0) });
  await patient.must.post('/vitals', { type: 'heartRate', value: 140, measuredAt: daysAgo(9) });
  const first = await doctor.must.get('/alerts?state=open&limit=3');
  const rest = await alertsOf(doctor, `?limit=3&cursor=${first.nextCursor}`);
  const tags = [...first.items, ...rest].map(({ tag }) => tag);
  assert.deepEqual([tags, first.total], [['potassium', 'bp', 'weight', 'heartRate'], 4]);
  assert.match(first.items[2].summary, /down 3 kg.*on haemodialysis/);
  assert.equal((await alertsOf(patient, '?order=latest'))[0].tag, 'heartRate');
});

test('A corrected alert keeps both values, and a later critical edit makes a new one', async () => {
  const { patient, doctor, alert, readingPath } = await withAlert();
  const feed = await doctor.connect();
  await patient.must.patch(readingPath, { systolic: 130 });
  await feed.next(({ refresh }) => refresh?.includes('alerts'));
  const marks = { valueCorrected: true, correctedValue: '130/100 mmHg' };
  assert.deepEqual(await alertsOf(doctor), [{ ...alert, ...marks }]);
  assert.equal((await toldTo(doctor)).length, 1);

  await patient.must.patch(readingPath, { systolic: 200 });
  const [fresh, old] = await alertsOf(doctor);
  assert.deepEqual([fresh.valueText, fresh.valueCorrected], ['200/100 mmHg', false]);
  assert.equal(old.id, alert.id);

  await patient.must.delete(readingPath);
  const deleted = (await alertsOf(doctor)).map(({ sourceDeleted }) => sourceDeleted);
  assert.deepEqual([deleted, (await toldTo(doctor)).length], [[true, true], 2]);
});

test('A note changes nothing, but a new critical value reopens the same alert', async () => {
  const { patient, doctor, alert, readingPath } = await withAlert();
  await acknowledge(patient, alert);
  const { body: closed } = await acknowledge(doctor, alert);
  await patient.must.patch(readingPath, { note: 'After the stairs' });
  assert.deepEqual(await alertsOf(doctor), [closed]);

  await patient.must.patch(readingPath, { systolic: 210 });
  const [{ id, state, doctorAckAt, patientAckAt, valueText }, ...others] = await alertsOf(doctor);
  assert.deepEqual(
    [id, state, doctorAckAt, patientAckAt, valueText, others],
    [alert.id, 'open', null, null, '210/100 mmHg', []],
  );
  assert.equal((await toldTo(doctor)).length, 2);
});

test('An alert that changed after it was shown cannot be acknowledged unread', async () => {
  const { patient, doctor, alert, readingPath } = await withAlert();
  await patient.must.patch(readingPath, { systolic: 240 });
  assert.equal((await acknowledge(doctor, alert, { raisedAt: alert.raisedAt })).status, 409);
  const [current] = await alertsOf(doctor, '?state=open');
  assert.equal((await acknowledge(doctor, alert, { raisedAt: current.raisedAt })).status, 200);
});

test('Neither side’s acknowledgement hides the alert from the other', async () => {
  const first = await withAlert();
  await acknowledge(first.patient, first.alert);
  assert.deepEqual(await alertsOf(first.patient, '?unseen=true'), []);
  assert.equal((await alertsOf(first.doctor, '?state=open')).length, 1);

  const second = await withAlert();
  const { body } = await acknowledge(second.doctor, second.alert);
  assert.equal(body.state, 'acknowledged');
  assert.deepEqual(await alertsOf(second.patient, '?unseen=true'), [body]);
  assert.deepEqual((await acknowledge(second.doctor, second.alert)).body, body);
});

test('With no adviser, the patient’s acknowledgement closes the alert', async () => {
  const patient = await people.patient();
  await patient.must.post('/labs', potassiumReport(6.4));
  const { body } = await acknowledge(patient, (await alertsOf(patient))[0]);
  assert.deepEqual([body.state, body.doctorAckAt], ['acknowledged', null]);
});

test('A doctor sees alerts from acceptance until the binding ends, and no longer', async () => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const feed = await doctor.connect();
  const { id } = await patient.must.post('/adviser-applications', { doctorId: doctor.id });
  await patient.must.post('/vitals', highPressure());
  assert.deepEqual([await alertsOf(doctor), await toldTo(doctor)], [[], []]);

  await doctor.must.post(`/adviser-applications/${id}/accept`);
  const [alert] = await alertsOf(doctor);
  assert.equal(alert.state, 'open');

  await patient.must.post(`/adviser-applications/${id}/end`);
  await patient.must.post('/vitals', highPressure());
  feed.send({ type: 'ping' });
  await feed.next('pong');
  assert.ok(feed.frames.every(({ type }) => type !== 'alert'));
  assert.deepEqual([await alertsOf(doctor), await toldTo(doctor)], [[], []]);
  assert.equal((await acknowledge(doctor, alert)).status, 404);
});

test('A bad filter, page marker or id is refused with a 4xx', async () => {
  const patient = await people.patient();
  for (const query of ['state=x', 'order=x', 'cursor=x', 'patientId=x']) {
    assert.equal((await patient.get(`/alerts?${query}`)).status, 400, query);
  }
  assert.equal((await acknowledge(patient, { id: randomUUID() })).status, 404);
});
