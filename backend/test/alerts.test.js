import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, dateInWords } from '../../domain/calendar.js';
import { boundPair, daysAgo, highPressure, potassiumReport } from '../../testing/criticalValues.js';
import { dateDaysAgo } from '../../testing/labs.js';
import { bannerFor } from './support/banner.js';
import { sendWhatIsDue } from './support/clinic.js';
import { testServer } from './support/server.js';

const server = await testServer();
const { people } = server;
const alertsOf = async (person, query = '') => (await person.must.get(`/alerts${query}`)).items;
const acknowledge = (person, { id }, body) => person.post(`/alerts/${id}/acknowledge`, body);

async function toldTo(person) {
  const { items } = await person.must.get('/notifications');
  return items.filter(({ kind }) => kind === 'alert');
}

async function withAlert() {
  const pair = await boundPair(people);
  const reading = await pair.patient.must.post('/vitals', highPressure());
  await sendWhatIsDue(server);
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
  const date = dateDaysAgo(20);
  await patient.must.post('/labs', potassiumReport(7, { date }));
  await patient.must.post('/vitals', highPressure({ measuredAt: `${date}T20:00:00Z` }));
  const [vital, lab] = await alertsOf(doctor);
  assert.equal(lab.summary, `${dateInWords(date)}: Potassium 7 mmol/L`);
  assert.equal(vital.summary, `${dateInWords(addDays(date, 1))}: Blood pressure 190/100 mmHg`);
  assert.deepEqual([lab.pastResult, lab.emergency, vital.pastResult], [true, false, true]);
  assert.equal((await toldTo(doctor)).length, 2);
});

test('Potassium 6.9 stays on the banner above a corrected typo and a result from 2021', async () => {
  const { patient, doctor } = await boundPair(people);
  await patient.must.post('/labs', potassiumReport(6.9));
  await acknowledge(doctor, (await alertsOf(doctor))[0]);
  const { id } = await patient.must.post('/vitals', highPressure());
  await patient.must.patch(`/vitals/${id}`, { systolic: 130, diastolic: 80 });
  await patient.must.post('/labs', potassiumReport(7.5, { date: '2021-05-01' }));
  await patient.must.post('/vitals', highPressure());
  assert.equal((await bannerFor(patient)).summary, 'Potassium 6.9 mmol/L');
});

test('An alert that Dr A acknowledged names Dr A after the patient has moved to Dr B', async () => {
  const { patient, doctor, binding, alert } = await withAlert();
  await acknowledge(doctor, alert);
  await patient.must.post(`/adviser-applications/${binding.id}/end`);
  const second = await people.doctor();
  await people.bind(patient, second);
  await acknowledge(second, alert);
  assert.equal((await bannerFor(patient)).line, `Seen by ${doctor.displayName}`);
  await doctor.must.delete('/me');
  assert.equal((await bannerFor(patient)).line, 'Seen by a former doctor');
});

for (const [what, mark, withdraw] of [
  ['corrected', /value corrected.*130\/100/, (to, path) => to.must.patch(path, { systolic: 130 })],
  ['deleted', /reading deleted/, (to, path) => to.must.delete(path)],
]) {
  test(`A ${what} value marks the doctor’s notification, and tells one who had acknowledged`, async () => {
    for (const hadAcknowledged of [false, true]) {
      const { patient, doctor, alert, readingPath } = await withAlert();
      if (hadAcknowledged) await acknowledge(doctor, alert);
      await withdraw(patient, readingPath);
      const told = await toldTo(doctor);
      assert.equal(told.length, hadAcknowledged ? 2 : 1);
      for (const { title, body } of told) {
        assert.match(title, /was corrected or deleted$/);
        assert.match(body, mark);
      }
      assert.equal((await bannerFor(patient)).status, 'withdrawn');
    }
  });
}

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
  assert.deepEqual([alert.state, (await feed.next('alert')).alert.id], ['open', alert.id]);

  await patient.must.post(`/adviser-applications/${id}/end`);
  await patient.must.post('/vitals', highPressure());
  feed.send({ type: 'ping' });
  await feed.next('pong');
  assert.equal(feed.frames.filter(({ type }) => type === 'alert').length, 1);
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
