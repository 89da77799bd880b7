import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { test } from 'node:test';
import { labItem } from '../../testing/labs.js';
import { publishItem } from '../../testing/content.js';
import { nowIso } from '../database/queries.js';
import { fullAccounts } from './support/fullAccounts.js';
import { testServer } from './support/server.js';

// A new table belongs in one of these lists, and in fullAccounts(), or the first test fails.
const PRIVATE = [
  ...['patientProfiles', 'adviserApplications', 'follows', 'vitals', 'labReports', 'labItems'],
  ...['alerts', 'medications', 'medicationChanges', 'doseLogs', 'doseChecks'],
  ...['historyEvents', 'consultations', 'consultationReports', 'messages'],
  ...['contentProgress', 'contentSaves', 'contentRecommendations'],
];
const PUBLIC_POSTS = [
  'answers',
  'content',
  'files',
  'helpfulVotes',
  'questions',
  'reports',
  'users',
];
const SHARED_WITH_OTHERS = [
  ...['notifications', 'sessions', 'fileUses', 'doctorProfiles', 'clinicSessions', 'videos'],
  ...['contentTags', 'contentLessons', 'contentNumbers', 'contentGrams'],
];
const HOUSEKEEPING = ['jobs', 'signInCodes', 'signInCounts', 'deletedIdentities'];

async function dump(db) {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    tables[name] = await db.selectFrom(name).selectAll().execute();
  }
  return tables;
}

const tablesHolding = (tables, words) =>
  Object.keys(tables)
    .filter((name) => JSON.stringify(tables[name]).includes(words))
    .sort();
const keysOf = (files) => files.map(({ key }) => key).sort();

async function deleteAndDump({ app, db }, person) {
  await person.must.delete('/me');
  const tables = await dump(db);
  assert.deepEqual(tablesHolding(tables, person.identity), []);
  assert.deepEqual(readdirSync(app.media.folder).sort(), keysOf(tables.files));
  return { tables, ownFiles: tables.files.filter(({ ownerId }) => ownerId === person.id) };
}

test('deleting a patient who has filled every table leaves only their public posts', async (t) => {
  const server = await testServer({}, t);
  const { patient, doctor, question, story, threadFiles } = await fullAccounts(server.people);
  const before = await dump(server.db);
  const filled = [...PRIVATE, ...PUBLIC_POSTS, ...SHARED_WITH_OTHERS];
  assert.deepEqual(Object.keys(before).sort(), [...filled, ...HOUSEKEEPING].sort());
  assert.deepEqual(
    filled.filter((name) => before[name].length === 0),
    [],
  );

  const { tables, ownFiles } = await deleteAndDump(server, patient);
  assert.deepEqual(
    PRIVATE.filter((name) => tables[name].length > 0),
    [],
  );
  assert.deepEqual(tablesHolding(tables, patient.id), PUBLIC_POSTS);
  assert.deepEqual(tablesHolding(tables, patient.displayName), []);
  assert.deepEqual(keysOf(ownFiles), question.imageKeys);
  assert.deepEqual(tablesHolding(tables, threadFiles.doctor), []);
  const stories = tables.content.filter(({ authorId }) => authorId === patient.id);
  assert.deepEqual(
    stories.map(({ id }) => id),
    [story.id],
  );

  assert.equal((await doctor.must.get(`/questions/${question.id}`)).authorName, 'deleted user');
  assert.equal((await doctor.must.get(`/content/${story.id}`)).author.displayName, 'deleted user');
  const { items } = await doctor.must.get('/notifications');
  assert.equal(items[0].body, 'They deleted their account.');
});

test('when a doctor leaves, patients are told and keep their orders, history and threads', async (t) => {
  const server = await testServer({}, t);
  const { patient, doctor, thread, threadFiles, video, draft } = await fullAccounts(server.people);
  const { licenseFileKey } = doctor.profile;
  const { tables } = await deleteAndDump(server, doctor);
  assert.deepEqual([tables.doctorProfiles, tables.clinicSessions, tables.follows], [[], [], []]);
  for (const gone of [licenseFileKey, draft.id, draft.videoKey]) {
    assert.deepEqual(tablesHolding(tables, gone), []);
  }

  const titles = (await patient.must.get('/notifications')).items.map(({ title }) => title);
  assert.ok(titles.includes('You have no supervising doctor now'));
  assert.ok(titles.includes('A doctor has left the app'));
  assert.equal((await patient.must.get('/me')).adviser, null);
  const [order] = (await patient.must.get('/medications')).items;
  const [change] = (await patient.must.get(`/medications/${order.id}/changes`)).items;
  assert.deepEqual([order.dose, change.byDoctor], [2, true]);
  const kept = await patient.must.get(`/consultations/${thread.id}`);
  assert.deepEqual([kept.state, kept.doctorName], ['closed', 'deleted user']);
  for (const key of [threadFiles.doctor, video.videoKey]) {
    assert.equal((await patient.get(`/files/${key}`)).status, 200);
  }
});

test('every session and socket ends, and the identity is refused until its 30 days pass', async (t) => {
  const { app, people } = await testServer({}, t);
  const patient = await people.patient();
  const secondDevice = await people.signIn(patient.identity);
  const feed = await secondDevice.connect();
  await patient.must.delete('/me');
  assert.equal(await feed.closed, 4401);
  assert.equal((await secondDevice.get('/me')).status, 401);
  await assert.rejects(people.signIn(patient.identity), /This account was deleted/);

  await app.write((trx) =>
    trx.updateTable('deletedIdentities').set({ expiresAt: '2000' }).execute(),
  );
  assert.notEqual((await people.signIn(patient.identity)).id, patient.id);
});

test('a save that commits just after the deletion is erased by the hourly job', async (t) => {
  const { app, db, people } = await testServer({}, t);
  const patient = await people.patient();
  await patient.must.delete('/me');
  const late = {
    id: randomUUID(),
    patientId: patient.id,
    kind: 'other',
    date: '2025-01-01',
    title: 'Late',
  };
  await app.write((trx) => trx.insertInto('historyEvents').values(late).execute());
  await app.jobs.run('finish deletions');
  assert.deepEqual(await db.selectFrom('historyEvents').selectAll().execute(), []);
});

test('a save that is under way when its patient leaves is refused, and names them to nobody', async (t) => {
  const server = await testServer({}, t);
  const [patient, doctor] = [await server.people.patient(), await server.people.doctor()];
  const item = await publishItem(doctor);
  const saves = {
    '/vitals': { type: 'heartRate', value: 140, measuredAt: nowIso() },
    '/labs': { date: '2025-01-01', items: [labItem('potassium', 6.8)] },
    '/adviser-applications': { doctorId: doctor.id },
    '/consultations': { doctorId: doctor.id, contentId: item.id, question: 'Why?' },
  };
  const finishers = [];
  for (const [path, body] of Object.entries(saves)) {
    const headers = {
      authorization: `Bearer ${patient.token}`,
      'content-type': 'application/json',
    };
    const slow = request(server.url + path, { method: 'POST', headers });
    const replied = once(slow, 'response');
    slow.flushHeaders();
    await once(server.app.server, 'request');
    finishers.push(async () => {
      slow.end(JSON.stringify(body));
      return (await replied)[0].resume().statusCode;
    });
  }

  await patient.must.delete('/me');
  assert.deepEqual(await Promise.all(finishers.map((finish) => finish())), [401, 401, 401, 401]);
  assert.deepEqual(tablesHolding(await dump(server.db), patient.id), ['users']);
});

test('moderators keep no name of a doctor who has left', async (t) => {
  const server = await testServer({}, t);
  await server.people.moderator();
  const doctor = await server.people.doctor({ verified: false });
  const { tables } = await deleteAndDump(server, doctor);
  assert.deepEqual(tablesHolding(tables, doctor.displayName), []);
});
