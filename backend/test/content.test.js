import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { publishItem } from '../../testing/content.js';
import { uploadVideo } from '../../testing/videos.js';
import { eraseContentOf } from '../modules/content/store.js';
import { makeCast } from './support/cast.js';
import { testServer } from './support/server.js';
import { clipPath } from './support/videos.js';

const server = await testServer();
const { app, people } = server;
const { patient, otherPatient, adviser, otherDoctor, moderator } = await makeCast(server);
const setRow = (table, id, values) =>
  app.write((trx) => trx.updateTable(table).set(values).where('id', '=', id).execute());

test('an incomplete draft is kept once, and cannot be published', async () => {
  const draft = { id: randomUUID(), kind: 'article' };
  assert.equal((await adviser.post('/content', draft)).status, 201);
  assert.equal((await adviser.post('/content', draft)).status, 200);
  assert.equal((await otherDoctor.post('/content', draft)).status, 409);
  const { body } = await adviser.post(`/content/${draft.id}/publish`);
  assert.deepEqual(Object.keys(body.error.fields), ['title', 'body']);
});

test('of five saves from one version, one wins and the rest are stale', async () => {
  const { id, version } = await publishItem(adviser, { tags: ['bp'] });
  const save = (title) => adviser.patch(`/content/${id}`, { version, title });
  const replies = await Promise.all([...'abcde'].map(save));
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 409, 409, 409, 409]);
  const item = await patient.must.get(`/content/${id}`);
  assert.deepEqual([item.version, item.tags, Boolean(item.editedAt)], [2, ['bp'], true]);
  assert.equal((await adviser.patch(`/content/${id}`, { version: 2, body: '' })).status, 400);
});

test('bound patients are told of new work once', async () => {
  const { id } = await publishItem(adviser);
  await adviser.must.post(`/content/${id}/unpublish`);
  await adviser.must.post(`/content/${id}/publish`);
  const told = async (person) =>
    (await person.must.get('/notifications')).items.filter(({ link }) => link === `/learn/${id}`);
  assert.deepEqual([(await told(patient)).length, (await told(otherPatient)).length], [1, 0]);
});

test('pictures follow their item through draft, published, hidden and deleted', async () => {
  const [cover, picture] = [await adviser.must.upload(), await adviser.must.upload()];
  const body = `![A plate](/files/${picture.key})`;
  const draft = { kind: 'article', title: 'T', body, coverKey: cover.key };
  const { id } = await adviser.must.post('/content', draft);
  const paths = [`/content/${id}`, `/files/${cover.key}`, `/files/${picture.key}`];
  async function expectStatus(person, status) {
    for (const path of paths) assert.equal((await person.get(path)).status, status, path);
  }
  await expectStatus(patient, 404);
  await expectStatus(moderator, 404);
  await adviser.must.post(`/content/${id}/publish`);
  await expectStatus(patient, 200);
  await setRow('content', id, { hidden: 1, reported: 1 });
  await adviser.must.post(`/content/${id}/publish`);
  await expectStatus(patient, 404);
  await expectStatus(moderator, 200);
  await expectStatus(adviser, 200);
  assert.ok(!(await patient.must.get('/content')).items.some((card) => card.id === id));
  await adviser.must.delete(`/content/${id}`);
  await expectStatus(moderator, 404);
});

test("nobody can publish another person's file or lesson", async () => {
  const { key } = await patient.must.upload();
  const lesson = await publishItem(otherDoctor);
  const attempts = {
    body: { kind: 'article', body: `![x](/files/${key})` },
    coverKey: { kind: 'article', coverKey: key },
    videoKey: { kind: 'video', videoKey: key },
    lessonIds: { kind: 'course', lessonIds: [lesson.id] },
  };
  for (const [field, draft] of Object.entries(attempts)) {
    const { body } = await adviser.post('/content', draft);
    assert.deepEqual(Object.keys(body.error.fields), [field]);
  }
});

test('captions are searchable, survive a broken file, and go with their video', async () => {
  const video = await uploadVideo(adviser, clipPath('minute.mp4'));
  const { id, version } = await publishItem(adviser, { kind: 'video', videoKey: video.key });
  const send = (bytes) => adviser.upload({ path: `/content/${id}/captions`, method: 'PUT', bytes });
  await send('1\n00:00:01,000 --> 00:00:02,000\nFistula care\n');
  assert.match((await send('1\n00:00:01,000 --> soon\nText\n')).body.error.message, /line 2/i);
  const item = await patient.must.get(`/content/${id}`);
  assert.deepEqual(item.cues, [{ start: 1, end: 2, text: 'Fistula care' }]);
  assert.equal((await patient.must.get('/content?q=fistula')).items[0].id, id);
  assert.equal((await patient.get(`/files/${video.key}`)).status, 200);

  const { key: videoKey } = await uploadVideo(adviser, clipPath('index-first.mp4'));
  assert.deepEqual((await adviser.must.patch(`/content/${id}`, { version, videoKey })).cues, []);
  assert.equal((await patient.get(`/files/${video.key}`)).status, 404);
});

test('the eleventh story in an hour is told when to try again', async () => {
  const writer = await people.patient();
  for (let n = 0; n < 10; n += 1) await writer.must.post('/content', { kind: 'experience' });
  const { status, body } = await writer.post('/content', { kind: 'experience' });
  assert.equal(status, 429);
  assert.match(body.error.message, /60 minutes/);
});

test('a deleted author leaves published stories under "deleted user", and no drafts', async () => {
  const writer = await people.patient();
  const { id } = await publishItem(writer, { kind: 'experience' });
  await writer.must.post('/content', { kind: 'experience' });
  await app.write((trx) => eraseContentOf(trx, writer.id));
  assert.equal((await writer.must.get('/content?mine=true')).items.length, 1);
  await setRow('users', writer.id, { deletedAt: new Date().toISOString() });
  assert.equal((await patient.must.get(`/content/${id}`)).author.displayName, 'deleted user');
});
