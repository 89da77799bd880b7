import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boundPair, daysAgo, highPressure, potassiumReport } from '../../testing/criticalValues.js';
import { vital } from '../../testing/readings.js';
import { startServerProcess } from '../../testing/serverProcess.js';
import { bannerFor } from './support/banner.js';
import { clinic, passMinutes, sendWhatIsDue } from './support/clinic.js';
import { eventually, needsPostgres } from './support/server.js';

const PHONE = '+447400123456';
const DAY = 24 * 60;

const pairClinic = (context, patient, doctor) =>
  clinic(context, async (people) => ({
    ...(await boundPair(
      people,
      { displayName: 'Mei Chen', ...patient },
      { displayName: 'Dr A', ...doctor },
    )),
    second: await people.doctor({ displayName: 'Dr B' }),
  }));

async function running(context, { patient, doctor, settings } = {}) {
  const made = await pairClinic(context, patient, doctor);
  const server = await made.start(settings);
  const [mei, drA, drB] = [made.patient, made.doctor, made.second].map(server.as);
  return { ...made, server, patient: mei, doctor: drA, second: drB };
}

const subjectsOf = (mail) => mail.received.map(({ text }) => /Subject: (.*)/.exec(text)[1]);

test('A doctor with a tab open is mailed an emergency at once, with no name or value', async (t) => {
  const { mail, patient, doctor } = await running(t);
  await doctor.connect();
  const feed = await patient.connect();
  await patient.must.post('/labs', potassiumReport(7.2));
  const { to, text } = await eventually(() => mail.received[0]);
  assert.equal(to, doctor.identity);
  assert.match(text, /Subject: .*emergency[^]*It is an emergency/);
  assert.doesNotMatch(text, /Mei|Chen|7\.2|otassium/);
  await feed.next(({ refresh }) => String(refresh) === 'alerts');
  assert.equal((await bannerFor(patient)).line, 'Sent to Dr A. Do not wait for a reply');
});

test('Unacknowledged for a week, it is reminded at 15 minutes, an hour and daily', async (t) => {
  const settings = { PUBLIC_URL: 'https://clinic.example' };
  const { sms, server, patient } = await running(t, { doctor: { identity: PHONE }, settings });
  await patient.must.post('/vitals', highPressure());
  const counts = [];
  for (const minutes of [14, 1, 44, 1, DAY - 1, 1, ...Array(6).fill(DAY)]) {
    await passMinutes(server, minutes);
    counts.push(sms.received.length);
  }
  assert.deepEqual(counts, [1, 2, 2, 3, 3, 4, 5, 6, 7, 8, 9, 10]);
  assert.match(sms.received[1].text, /^Reminder: .+ https:\/\/clinic.example\/app\/alerts$/);
  assert.match((await bannerFor(patient)).line, /^Not seen yet, call your clinic. Dr A/);
});

test('The patient’s own acknowledgement stops no reminder', async (t) => {
  const { mail, server, patient } = await running(t);
  await patient.must.post('/vitals', highPressure());
  await patient.must.post(`/alerts/${(await bannerFor(patient)).id}/acknowledge`);
  await passMinutes(server, 15);
  assert.equal(mail.received.length, 2);
});

test('One patient’s 1,000 critical values make a few SMS, with the count', async (t) => {
  const { sms, server, patient } = await running(t, { doctor: { identity: PHONE } });
  for (let saved = 0; saved < 1000; saved += 10)
    await Promise.all(
      Array.from({ length: 10 }, () => patient.must.post('/vitals', highPressure())),
    );
  await passMinutes(server, 1);
  assert.ok(sms.received.length <= 4, `${sms.received.length} were sent`);
  assert.match(sms.received.at(-1).text, /1000 critical results are waiting/);
});

test('An alert in the minute after a message waits, but an emergency does not', async (t) => {
  const { mail, server, patient } = await running(t);
  for (let times = 0; times < 2; times += 1) {
    await patient.must.post('/vitals', highPressure());
    await sendWhatIsDue(server);
  }
  assert.equal(mail.received.length, 1);
  assert.equal((await bannerFor(patient)).status, 'inApp');
  await patient.must.post('/labs', potassiumReport(6.5));
  await sendWhatIsDue(server);
  assert.equal(subjectsOf(mail)[1], 'Your patients have 2 new critical results (emergency)');
});

test('A haemodialysis weight goes only into the daily message', async (t) => {
  const onDialysis = { stage: 'dialysis', dialysisType: 'hemo' };
  const { mail, server, patient } = await running(t, { patient: onDialysis });
  await patient.must.post('/vitals', vital('weight', 70, daysAgo(0.2)));
  await patient.must.post('/vitals', vital('weight', 67));
  await passMinutes(server, DAY - 1);
  assert.deepEqual(mail.received, []);
  await passMinutes(server, 1);
  assert.equal(mail.received.length, 1);
});

for (const [what, end] of Object.entries({
  acknowledged: ({ doctor }, { id }) => doctor.must.post(`/alerts/${id}/acknowledge`),
  corrected: ({ patient }, { sourceId }) =>
    patient.must.patch(`/vitals/${sourceId}`, { systolic: 130, diastolic: 80 }),
  deleted: ({ patient }, { sourceId }) => patient.must.delete(`/vitals/${sourceId}`),
  'left by its doctor': ({ doctor, binding }) =>
    doctor.must.post(`/adviser-applications/${binding.id}/end`),
})) {
  test(`Waiting messages and reminders stop once an alert is ${what}`, async (t) => {
    const made = await running(t);
    const { mail, server, patient } = made;
    for (let times = 0; times < 2; times += 1) {
      await patient.must.post('/vitals', highPressure());
      await sendWhatIsDue(server);
    }
    for (const alert of (await patient.must.get('/alerts')).items) await end(made, alert);
    await passMinutes(server, 2 * DAY);
    assert.equal(mail.received.length, 1);
  });
}

test('A past result sends no message', async (t) => {
  const { mail, server, patient } = await running(t);
  await patient.must.post('/vitals', highPressure({ measuredAt: daysAgo(8) }));
  await passMinutes(server, 2 * DAY);
  assert.deepEqual(mail.received, []);
});

test('A new adviser is notified and mailed about an open emergency, but not while pending', async (t) => {
  const { mail, server, patient, second, binding } = await running(t);
  await patient.must.post('/labs', potassiumReport(6.9));
  await sendWhatIsDue(server);
  await patient.must.post(`/adviser-applications/${binding.id}/end`);
  const { id } = await patient.must.post('/adviser-applications', { doctorId: second.id });
  await sendWhatIsDue(server);
  assert.equal(mail.received.length, 1);

  const feed = await second.connect();
  await second.must.post(`/adviser-applications/${id}/accept`);
  const { notification } = await feed.next('alert');
  assert.equal(notification.body, 'Mei Chen: Potassium 6.9 mmol/L');
  const { to, text } = await eventually(() => mail.received[1]);
  assert.deepEqual([to, /emergency/.test(text)], [second.identity, true]);
});

test('A value raised again while its message is on its way is owed another', async (t) => {
  const { mail, server, patient } = await running(t);
  mail.answer = mail.hang;
  const { id } = await patient.must.post('/vitals', highPressure());
  await eventually(() => mail.tried.length);
  await patient.must.patch(`/vitals/${id}`, { systolic: 240 });
  mail.release();
  await passMinutes(server, 1);
  assert.deepEqual(subjectsOf(mail), Array(2).fill('A patient has a new critical result'));
});

test('A message outlives a killed server and a relay that is down', async (t) => {
  const { sms, start, patient } = await pairClinic(t, {}, { identity: PHONE });
  sms.answer = () => sms.down;
  const doomed = await start({}, (env) => startServerProcess({ env }));
  await doomed.as(patient).must.post('/vitals', highPressure());
  await doomed.stop('SIGKILL');

  const server = await start();
  // On PostgreSQL the dead process may hold the job for 15 seconds.
  const statusIs = async (status) => (await bannerFor(server.as(patient))).status === status;
  await eventually(() => statusIs('undeliverable'), 40_000);
  sms.answer = () => {};
  await passMinutes(server, 5);
  await passMinutes(server, 5);
  assert.deepEqual([sms.received.length, await statusIs('sent')], [1, true]);
});

test('Two servers send each message once', { skip: needsPostgres }, async (t) => {
  const { mail, start, patient, doctor } = await pairClinic(t);
  const [one, two] = [await start(), await start()];
  const feed = await two.as(doctor).connect();
  await one.as(patient).must.post('/vitals', highPressure());
  await feed.next('alert');
  await eventually(async () => (await bannerFor(one.as(patient))).status === 'sent');
  await Promise.all([passMinutes(one, 15), sendWhatIsDue(two)]);
  await eventually(() => mail.received.length >= 2);
  await Promise.all([one, two].map(sendWhatIsDue));
  assert.equal(mail.received.length, 2);
});
