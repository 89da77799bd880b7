import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { publishItem } from '../../testing/content.js';
import { addLabReport, consult, say } from '../../testing/posts.js';
import { readyVideo } from './support/fullAccounts.js';
import { testServer } from './support/server.js';

const { people } = await testServer();
const pair = async () => [await people.patient(), await people.doctor()];
const pathOf = ({ id }) => `/consultations/${id}`;
const messagesOf = async (person, thread) =>
  (await person.must.get(`${pathOf(thread)}/messages`)).items;

test('a thread goes from open to answered, back to open, and closed', async () => {
  const [patient, doctor] = await pair();
  const thread = await consult(patient, doctor);
  const inbox = async (state) =>
    (await doctor.must.get(`/consultations?state=${state}`)).items.length;
  assert.equal(await inbox('open'), 1);

  const feed = await patient.connect();
  await say(doctor, thread, 'Please repeat the test.');
  const frame = await feed.next('message');
  assert.equal(frame.body, 'Please repeat the test.');
  assert.equal(frame.disclaimer, 'Online advice does not replace an in-person visit');
  assert.equal(frame.notification.link, pathOf(thread));
  assert.ok(!frame.notification.title.includes(doctor.displayName));
  assert.deepEqual([await inbox('open'), await inbox('answered')], [0, 1]);

  assert.equal((await say(patient, thread, 'When?')).disclaimer, null);
  assert.equal(await inbox('open'), 1);
  assert.equal((await patient.must.post(`${pathOf(thread)}/close`)).state, 'closed');
  assert.equal((await say(doctor, thread, 'Monday.')).status, 409);
  const bodies = (await messagesOf(patient, thread)).map(({ body }) => body);
  assert.deepEqual(bodies, ['When?', 'Please repeat the test.']);
});

test('a resent request or message is stored and announced once, even after closing', async () => {
  const [patient, doctor] = await pair();
  const request = { id: randomUUID() };
  const thread = await consult(patient, doctor, request);
  await consult(patient, doctor, request);
  const once = { id: randomUUID() };
  const frames = await Promise.all([1, 2, 3].map(() => say(patient, thread, 'Hello', once)));
  await doctor.must.post(`${pathOf(thread)}/close`);
  frames.push(await say(patient, thread, 'Hello', once));
  assert.deepEqual(
    frames.map(({ type }) => type),
    Array(4).fill('message'),
  );
  assert.equal((await messagesOf(doctor, thread)).length, 1);
  assert.equal((await doctor.must.get('/notifications')).unread, 3);
});

test('messages sent at once are all kept, and page back without a gap', async () => {
  const [patient, doctor] = await pair();
  const thread = await consult(patient, doctor);
  await Promise.all([0, 1, 2, 3, 4, 5].map((n) => say(n % 2 ? patient : doctor, thread, `${n}`)));
  const first = await patient.must.get(`${pathOf(thread)}/messages?limit=4`);
  const second = await patient.must.get(`${pathOf(thread)}/messages?cursor=${first.nextCursor}`);
  const bodies = [...first.items, ...second.items].map(({ body }) => body);
  assert.equal(bodies.sort().join(''), '012345');
});

test('a consulted doctor sees the linked report and its file, and nothing else of the record', async () => {
  const [patient, doctor] = await pair();
  const [linkedFile, otherFile] = [await patient.must.upload(), await patient.must.upload()];
  const creatinine = (value) => [{ code: 'creatinine', value, unit: 'µmol/L' }];
  const other = await addLabReport(patient, {
    date: '2025-03-01',
    items: creatinine(100),
    attachmentKeys: [otherFile.key],
  });
  const linked = await addLabReport(patient, {
    items: creatinine(160),
    attachmentKeys: [linkedFile.key],
  });
  const thread = await consult(patient, doctor, { labReportIds: [linked.id] });
  assert.ok(thread.labReports[0].items[0].note);

  const { labReports } = await doctor.must.get(pathOf(thread));
  assert.deepEqual(
    labReports.map(({ items: [{ value, note }] }) => [value, note]),
    [[160, null]],
  );
  assert.equal((await doctor.get(`/files/${linkedFile.key}`)).status, 200);
  const ofPatient = ['labs', 'vitals'].map((name) => `/${name}?patientId=${patient.id}`);
  for (const path of [`/files/${otherFile.key}`, `/labs/${other.id}`, ...ofPatient]) {
    assert.ok([403, 404].includes((await doctor.get(path)).status), path);
  }

  await patient.must.delete(`/labs/${linked.id}`);
  assert.deepEqual((await doctor.must.get(pathOf(thread))).labReportIds, []);
  assert.equal((await doctor.get(`/files/${linkedFile.key}`)).status, 404);
});

test('outsiders cannot send into a thread or open its files', async () => {
  const [[patient, doctor], outsiders] = [await pair(), await pair()];
  const [first, second] = [await patient.must.upload(), await doctor.must.upload()];
  const thread = await consult(patient, doctor, { attachmentKeys: [first.key] });
  await say(doctor, thread, '', { attachmentKeys: [second.key] });
  for (const person of [...outsiders, await people.moderator(), await people.signIn()]) {
    assert.equal((await say(person, thread, 'Hello')).status, 404);
    for (const { key } of [first, second])
      assert.equal((await person.get(`/files/${key}`)).status, 404);
  }
  assert.equal((await doctor.get(`/files/${first.key}`)).status, 200);
  assert.equal((await patient.get(`/files/${second.key}`)).status, 200);
});

test('another person’s report or file, and empty or long text, are refused at the field', async () => {
  const [[patient, doctor], other] = [await pair(), await people.patient()];
  const thread = await consult(patient, doctor);
  const attachmentKeys = [(await other.must.upload()).key];
  const labReportIds = [(await addLabReport(other)).id];
  for (const bad of [{ labReportIds }, { attachmentKeys }, { question: ' ' }]) {
    const request = { doctorId: doctor.id, question: 'Why?', ...bad };
    const { body } = await patient.post('/consultations', request);
    assert.deepEqual(Object.keys(body.error.fields), Object.keys(bad));
  }
  for (const bad of [{ attachmentKeys }, { body: ' ' }, { body: '肾'.repeat(4001) }]) {
    const { error } = await say(patient, thread, 'Hello', bad);
    assert.deepEqual(Object.keys(error.fields), Object.keys(bad));
  }
  assert.equal((await patient.must.get('/consultations')).items.length, 1);
  assert.deepEqual(await messagesOf(patient, thread), []);
});

test('a withdrawn verification shuts the doctor out, and the patient is told not to wait', async () => {
  const [patient, doctor] = await pair();
  const thread = await consult(patient, doctor);
  const verdict = { state: 'rejected', reason: 'The licence has lapsed.' };
  await (
    await people.moderator()
  ).must.post(`/moderation/doctors/${doctor.id}/verification`, verdict);
  assert.equal((await say(doctor, thread, 'Hello')).status, 404);
  assert.match((await say(patient, thread, 'Hello')).error.message, /consult another/);
  assert.equal((await patient.must.get(pathOf(thread))).doctorAvailable, false);
  const again = await patient.post('/consultations', { doctorId: doctor.id, question: 'Why?' });
  assert.equal(again.status, 403);
});

test('a question about an item follows its author, carries the place and marks it asked', async () => {
  const [[patient, doctor], otherDoctor] = [await pair(), await people.doctor()];
  const body = 'Cook with herbs.\n\nRead the labels.';
  const { id: contentId } = await publishItem(doctor, { title: 'Salt', body });
  const request = {
    doctorId: doctor.id,
    question: 'Which labels?',
    contentId,
    contentPosition: 99,
  };
  const misdirected = await patient.post('/consultations', {
    ...request,
    doctorId: otherDoctor.id,
  });
  assert.equal(misdirected.status, 400);

  const thread = await patient.must.post('/consultations', request);
  const seen = await doctor.must.get(pathOf(thread));
  assert.deepEqual(
    [seen.contentTitle, seen.contentPosition, seen.contentQuote],
    ['Salt', 1, 'Read the labels.'],
  );
  assert.equal((await patient.must.get(`/doctors/${doctor.id}`)).following, true);
  assert.ok((await patient.must.get(`/content/${contentId}`)).progress.askedAt);

  await doctor.must.delete(`/content/${contentId}`);
  assert.equal((await patient.must.get(pathOf(thread))).contentId, null);
});

test('a question about a video carries the second and the caption spoken there', async () => {
  const [patient, doctor] = await pair();
  const { id } = await publishItem(doctor, { kind: 'video', videoKey: await readyVideo(doctor) });
  const bytes =
    'WEBVTT\n\n00:00.000 --> 00:00.900\nSit down.\n\n00:01.000 --> 00:01.900\nRest your arm.\n';
  await doctor.must.upload({
    path: `/content/${id}/captions`,
    method: 'PUT',
    name: 'a.vtt',
    bytes,
  });
  const thread = await consult(patient, doctor, { contentId: id, contentPosition: 1.4 });
  assert.deepEqual([thread.contentPosition, thread.contentQuote], [1, 'Rest your arm.']);
});
