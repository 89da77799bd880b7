import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/calendar.js';
import { nowIso } from '../database/queries.js';
import { testServer } from './support/server.js';

const { app, db, people } = await testServer();

const setExpiry = (person, offsetMs) =>
  app.write((trx) =>
    trx
      .updateTable('sessions')
      .set({ expiresAt: nowIso(offsetMs) })
      .where('userId', '=', person.id)
      .execute(),
  );

test('signing out ends that session and its socket, and leaves the others', async () => {
  const phone = await people.patient();
  const [tablet, laptop] = [
    await people.signIn(phone.identity),
    await people.signIn(phone.identity),
  ];
  const [phoneFeed, tabletFeed] = [await phone.connect(), await tablet.connect()];
  await phone.must.post('/auth/sign-out');
  assert.equal(await phoneFeed.closed, 4401);
  assert.equal((await phone.get('/me')).status, 401);
  tabletFeed.send({ type: 'ping' });
  await tabletFeed.next('pong');

  await laptop.must.post('/auth/sign-out', { everywhere: true });
  assert.equal(await tabletFeed.closed, 4401);
  assert.equal((await tablet.get('/me')).status, 401);
});

test('requests that arrive together are each taken for their own sender', async () => {
  const users = [];
  for (let count = 0; count < 6; count += 1) users.push(await people.patient());
  await users[2].must.post('/auth/sign-out');
  for (const count of [3, 6, 70]) {
    const senders = Array.from({ length: count }, (_, index) => users[index % users.length]);
    const replies = await Promise.all(senders.map((sender) => sender.get('/me')));
    assert.deepEqual(
      replies.map(({ status, body }) => body.id ?? status),
      senders.map((sender) => (sender === users[2] ? 401 : sender.id)),
    );
  }
});

test('a session is extended by use, and ends when left unused', async () => {
  const person = await people.patient();
  await setExpiry(person, DAY_MS);
  const feed = await person.connect();
  const sessions = db.selectFrom('sessions').select('expiresAt').where('userId', '=', person.id);
  assert.ok((await sessions.executeTakeFirst()).expiresAt > nowIso(29 * DAY_MS));

  await setExpiry(person, -1);
  assert.equal((await person.get('/me')).status, 401);
  await app.live.heartbeat();
  assert.equal(await feed.closed, 4401);
  await app.jobs.run('forget expired sign-ins');
  assert.deepEqual(await sessions.execute(), []);
});

test('a role is chosen once, and nobody can choose to be a moderator', async () => {
  const person = await people.signIn();
  assert.equal((await person.put('/me/role', { role: 'moderator' })).status, 400);
  const replies = await Promise.all(
    ['patient', 'doctor'].map((role) => person.put('/me/role', { role })),
  );
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 409]);
  assert.equal((await (await people.moderator()).must.get('/me')).role, 'moderator');
});

test('a patient cannot use the app before accepting the disclaimer', async () => {
  const { profile } = await people.patient();
  const person = await people.signIn();
  await person.must.put('/me/role', { role: 'patient' });
  const { body } = await person.put('/me/patient-profile', {
    ...profile,
    disclaimerAccepted: false,
  });
  assert.deepEqual(Object.keys(body.error.fields), ['disclaimerAccepted']);
  assert.equal((await person.get('/doctors')).status, 403);
});

test('a transplant clears the dialysis type and keeps the rest of the account', async () => {
  const patient = await people.patient({ stage: 'dialysis', dialysisType: 'hemo' });
  await people.bind(patient, await people.doctor());
  const before = await patient.must.put('/me/time-zone', { timeZone: 'Asia/Shanghai' });
  const changes = { stage: 'postTransplant', transplantDate: '2024-01-31' };
  const after = await patient.must.put('/me/patient-profile', { ...patient.profile, ...changes });
  assert.deepEqual(after.patientProfile, {
    ...before.patientProfile,
    ...changes,
    dialysisType: null,
  });
  assert.equal(after.patientProfile.timeZone, 'Asia/Shanghai');
  assert.equal((await patient.put('/me/time-zone', { timeZone: 'Mars/Base' })).status, 400);
});

test('a caller cannot verify themselves, pick an adviser or borrow a licence', async () => {
  const doctor = await people.doctor({ verified: false, verifyState: 'verified' });
  assert.equal((await doctor.must.get('/me')).doctorProfile.verifyState, 'pending');
  const patient = await people.patient({ adviserDoctorId: doctor.id });
  assert.equal((await patient.must.get('/me')).patientProfile.adviserDoctorId, null);
  const { licenseFileKey } = doctor.profile;
  await assert.rejects(people.doctor({ licenseFileKey }), /400.*licenseFileKey/);
});

test('text that cannot be stored is refused at its field', async () => {
  for (const displayName of ['a\0b', 'half \ud83d', 'x'.repeat(81), 7]) {
    await assert.rejects(people.patient({ displayName }), /400.*"fields":{"displayName"/);
  }
  assert.equal((await people.patient({ displayName: ' 王芳 🙂 ' })).displayName, '王芳 🙂');
});
