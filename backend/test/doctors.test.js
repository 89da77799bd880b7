import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { boundPair, potassiumReport } from '../../testing/criticalValues.js';
import { maySeeRecord } from '../modules/doctors/recordAccess.js';
import { notify } from '../modules/notifications/notify.js';
import { eventually, testServer } from './support/server.js';

const { app, db, people, printed } = await testServer();
const moderator = await people.moderator();

const applyTo = (patient, doctor, extra) =>
  patient.post('/adviser-applications', { doctorId: doctor.id, message: 'Hello', ...extra });
const decide = (doctor, state, extra) =>
  moderator.post(`/moderation/doctors/${doctor.id}/verification`, { state, ...extra });
const sees = async (doctor, patient) =>
  maySeeRecord(db, await app.sessions.byToken(doctor.token), patient.id);
const titlesFor = async (person) =>
  (await person.must.get('/notifications')).items.map((item) => item.title);

test('search finds verified doctors by name, hospital or department, in any script', async () => {
  const patient = await people.patient();
  const doctor = await people.doctor({
    displayName: 'Dr Özdemir',
    hospital: '协和医院',
    department: 'Grafts',
  });
  await people.doctor({ displayName: 'Dr Özdemir', verified: false });
  const found = async (query) =>
    (await patient.must.get(`/doctors?${new URLSearchParams(query)}`)).items.map(({ id }) => id);
  for (const q of ['özdemir', '协和', 'GRAFT', 'graft özde'])
    assert.deepEqual(await found({ q }), [doctor.id]);
  for (const q of ['%', '_', 'özdemir heart']) assert.deepEqual(await found({ q }), []);

  for (let n = 0; n < 2; n += 1) await patient.must.put(`/doctors/${doctor.id}/follow`);
  assert.deepEqual(await found({ following: true }), [doctor.id]);
  await patient.must.delete(`/doctors/${doctor.id}/follow`);
  assert.deepEqual(await found({ following: true }), []);
});

test('an unverified doctor cannot be opened, followed or applied to', async () => {
  const [patient, doctor] = [await people.patient(), await people.doctor({ verified: false })];
  assert.equal((await patient.get(`/doctors/${doctor.id}`)).status, 404);
  assert.equal((await patient.put(`/doctors/${doctor.id}/follow`)).status, 404);
  assert.equal((await applyTo(patient, doctor)).status, 404);
});

test('a pending doctor sees nothing; accepting binds, follows and notifies', async () => {
  const [patient, doctor, other] = [
    await people.patient(),
    await people.doctor(),
    await people.doctor(),
  ];
  const { body } = await applyTo(patient, doctor);
  assert.equal(await sees(doctor, patient), false);
  assert.equal((await patient.must.get(`/doctors/${other.id}`)).canApply, false);
  const { items } = await doctor.must.get('/adviser-applications?state=pending');
  assert.deepEqual(
    items.map((item) => item.patientName),
    [patient.displayName],
  );

  await doctor.must.post(`/adviser-applications/${body.id}/accept`);
  await doctor.must.post(`/adviser-applications/${body.id}/accept`);
  assert.equal(await sees(doctor, patient), true);
  const { following, isAdviser } = await patient.must.get(`/doctors/${doctor.id}`);
  assert.ok(following && isAdviser);
  assert.deepEqual(await titlesFor(patient), ['Your application was accepted']);
});

test('of five applications at once only one is made, and a repeat returns it', async () => {
  const patient = await people.patient();
  const doctors = await Promise.all(Array.from({ length: 5 }, () => people.doctor()));
  const replies = await Promise.all(
    doctors.map((each) => applyTo(patient, each, { id: randomUUID() })),
  );
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [201, 409, 409, 409, 409]);
  const { id, doctorId } = replies.find((reply) => reply.status === 201).body;
  assert.equal((await applyTo(patient, { id: doctorId }, { id })).status, 200);
  assert.equal((await applyTo(await people.patient(), { id: doctorId }, { id })).status, 409);
});

test('when accepting races withdrawing, one wins and access agrees with it', async () => {
  const doctor = await people.doctor();
  for (let round = 0; round < 10; round += 1) {
    const patient = await people.patient();
    const path = `/adviser-applications/${(await applyTo(patient, doctor)).body.id}`;
    const [accepted, withdrawn] = await Promise.all([
      doctor.post(`${path}/accept`),
      patient.post(`${path}/withdraw`),
    ]);
    assert.deepEqual([accepted.status, withdrawn.status].sort(), [200, 409]);
    assert.equal(await sees(doctor, patient), accepted.status === 200);
  }
});

test('when accepting races a withdrawn verification, the patient ends up free', async () => {
  for (let round = 0; round < 10; round += 1) {
    const [patient, doctor] = [await people.patient(), await people.doctor()];
    const { id } = (await applyTo(patient, doctor)).body;
    await Promise.all([
      doctor.post(`/adviser-applications/${id}/accept`),
      decide(doctor, 'rejected'),
    ]);
    assert.equal((await patient.must.get('/me')).patientProfile.adviserDoctorId, null);
    assert.deepEqual((await patient.must.get('/adviser-applications?state=open')).items, []);
  }
});

test('ending a binding removes access, stored alerts and the cached copy', async () => {
  const { patient, doctor, binding: application } = await boundPair(people);
  await app.write((trx) =>
    notify(trx, [doctor.id], { kind: 'alert', title: 'Alert', about: patient.id }),
  );
  const feed = await doctor.connect();
  await patient.must.post(`/adviser-applications/${application.id}/end`);
  await feed.next((frame) => frame.forgetPatient === patient.id);
  assert.equal(await sees(doctor, patient), false);
  assert.ok(!(await titlesFor(doctor)).includes('Alert'));
  assert.equal((await doctor.post(`/adviser-applications/${application.id}/accept`)).status, 409);
  assert.equal((await applyTo(patient, doctor)).status, 201);
});

test('withdrawing a verification ends bindings and tells both sides why', async () => {
  const { patient, doctor } = await boundPair(people);
  await decide(doctor, 'rejected', { reason: 'The licence has lapsed.' });
  assert.equal(
    (await doctor.must.get('/me')).doctorProfile.verifyReason,
    'The licence has lapsed.',
  );
  assert.ok((await titlesFor(patient)).includes('You have no supervising doctor now'));
  await decide(doctor, 'verified');
  assert.equal(await sees(doctor, patient), false);
});

const saveDetails = (doctor, changes) =>
  doctor.must.put('/me/doctor-profile', { ...doctor.profile, ...changes });
const waitingFor = async (q) => (await moderator.must.get(`/moderation/doctors?q=${q}`)).items;

test('a doctor who adds a full stop to their name stays verified, and still gets alerts', async () => {
  const { patient, doctor } = await boundPair(people, {}, { displayName: 'Dr Stopford' });
  await saveDetails(doctor, { bio: 'Hello', title: 'Professor', department: 'Renal' });
  assert.deepEqual(await waitingFor('stopford'), []);

  const me = await saveDetails(doctor, { displayName: 'Dr. Stopford' });
  assert.deepEqual(
    [me.displayName, me.doctorProfile.verifyState, me.doctorProfile.newDisplayName],
    ['Dr Stopford', 'verified', 'Dr. Stopford'],
  );
  assert.ok((await titlesFor(moderator)).includes('A doctor’s new details are waiting'));
  await patient.must.post('/labs', potassiumReport(7));
  assert.equal((await doctor.must.get('/alerts')).items[0].emergency, true);
  await eventually(() => printed.some((line) => line.includes(`message for ${doctor.identity}`)));
  assert.equal((await patient.must.get('/me')).adviser.displayName, 'Dr Stopford');

  assert.equal((await waitingFor('stopford')).length, 1);
  await decide(doctor, 'verified');
  assert.equal((await patient.must.get('/me')).adviser.displayName, 'Dr. Stopford');
  assert.deepEqual(await waitingFor('stopford'), []);
});

test('rejecting new details, even twice, leaves the approved ones and the patients', async () => {
  const { patient, doctor } = await boundPair(people, {}, { displayName: 'Dr Keeper' });
  const { key } = await doctor.must.upload();
  await saveDetails(doctor, { hospital: 'Elsewhere', licenseFileKey: key });
  const [seen] = await waitingFor('keeper');
  const licences = [key, doctor.profile.licenseFileKey];
  assert.deepEqual(
    seen.attachments.map((file) => file.key),
    licences,
  );

  const decision = { about: 'newDetails', reason: 'Unreadable', submittedAt: seen.submittedAt };
  for (let times = 0; times < 2; times += 1)
    assert.equal((await decide(doctor, 'rejected', decision)).status, 200);
  const { hospital, licenseFileKey, verifyReason } = (await doctor.must.get('/me')).doctorProfile;
  assert.deepEqual(
    [hospital, licenseFileKey, verifyReason],
    [doctor.profile.hospital, licences[1], 'Unreadable'],
  );
  assert.equal(await sees(doctor, patient), true);
});

test('new details can be taken back, and do not stop a verification being withdrawn', async () => {
  const { patient, doctor } = await boundPair(people, {}, { displayName: 'Dr Waverer' });
  await saveDetails(doctor, { hospital: 'Elsewhere' });
  await saveDetails(doctor, {});
  assert.deepEqual(await waitingFor('waverer'), []);
  await saveDetails(doctor, { hospital: 'Elsewhere' });
  await decide(doctor, 'rejected', { about: 'doctor' });
  assert.deepEqual([await sees(doctor, patient), await waitingFor('waverer')], [false, []]);
});

test('a moderator cannot verify details that changed after they looked', async () => {
  const doctor = await people.doctor({ verified: false, displayName: 'Dr Changeable' });
  const [seen] = (await moderator.must.get('/moderation/doctors?q=changeable')).items;
  assert.equal(seen.attachments[0].key, doctor.profile.licenseFileKey);
  await doctor.must.put('/me/doctor-profile', { ...doctor.profile, hospital: 'Elsewhere' });
  assert.equal((await decide(doctor, 'verified', { submittedAt: seen.submittedAt })).status, 409);
});
