import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishItem } from '../../testing/content.js';
import { uploadVideo } from '../../testing/videos.js';
import { markAsked } from '../modules/content/progress.js';
import { makeCast } from './support/cast.js';
import { testServer } from './support/server.js';
import { clipPath } from './support/videos.js';

const server = await testServer();
const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
const titles = async (person, query) =>
  (await person.must.get(`/content?${encodeURI(query)}`)).items.map((card) => card.title);
const advance = (person, { id }, update) =>
  person.must.put(`/content/${id}/progress`, { at: inMinutes(0), ...update });

test('the feed filters, pages and searches in English and Chinese', async () => {
  const { patient, otherPatient, adviser, otherDoctor } = await makeCast(server);
  const salt = await publishItem(adviser, { title: 'Salt', topic: 'diet', tags: ['bp'] });
  await publishItem(adviser, { title: '高血钾', body: '少吃**香蕉**。Keep POTASSIUM 100% low' });
  await publishItem(otherDoctor, { title: 'Other', topic: 'diet' });
  await publishItem(otherPatient, { title: 'Mine', kind: 'experience' });
  await adviser.must.post('/content', { kind: 'article', title: 'Draft' });
  await patient.must.put(`/content/${salt.id}/saved`);
  const expected = {
    'adviser=true': ['高血钾', 'Salt'],
    'topic=diet': ['Other', 'Salt'],
    'kind=experience': ['Mine'],
    [`authorId=${otherDoctor.id}`]: ['Other'],
    'tag=bp&adviser=true': ['Salt'],
    'saved=true&tag=bp': ['Salt'],
    'q=吃香蕉': ['高血钾'],
    'q=ｐotassium 血钾': ['高血钾'],
    'q=%': ['高血钾'],
    'q=Draft': [],
  };
  for (const [query, list] of Object.entries(expected)) {
    assert.deepEqual(await titles(patient, query), list, query);
  }
  assert.deepEqual(await titles(otherPatient, 'adviser=true'), []);
  assert.deepEqual(await titles(adviser, 'mine=true'), ['Draft', '高血钾', 'Salt']);
  const { nextCursor } = await patient.must.get('/content?limit=3');
  assert.deepEqual(await titles(patient, `cursor=${nextCursor}`), ['Salt']);
});

test('opening clears unread, and finishing leaves the list to continue', async () => {
  const { patient, adviser } = await makeCast(server);
  const item = await publishItem(adviser);
  assert.deepEqual(await patient.must.get('/content/unread'), { count: 1 });
  await advance(patient, item, { position: 0, at: null });
  assert.deepEqual(await patient.must.get('/content/unread'), { count: 0 });
  assert.deepEqual(await titles(patient, 'inProgress=true'), [item.title]);
  const end = await advance(patient, item, { position: 99 });
  assert.deepEqual([end.position, end.finished], [3, true]);
  assert.deepEqual(await titles(patient, 'inProgress=true'), []);
});

test('an older update adds its seconds and leaves the position alone', async () => {
  const { patient, adviser } = await makeCast(server);
  const video = await uploadVideo(adviser, clipPath('minute.mp4'));
  const item = await publishItem(adviser, { kind: 'video', videoKey: video.key });
  const dragged = await advance(patient, item, { position: 999, at: inMinutes(9999) });
  assert.deepEqual([dragged.position, dragged.fraction], [video.durationSeconds, 0]);
  await advance(patient, item, { position: 20, at: inMinutes(1) });
  const older = (from) => ({ position: 5, watched: [[from, from + 11]], at: inMinutes(-9) });
  await Promise.all([0, 11, 22, 33, 44].map((from) => advance(patient, item, older(from))));
  const { progress } = await patient.must.get(`/content/${item.id}`);
  assert.deepEqual([progress.position, progress.watched, progress.finished], [20, [[0, 55]], true]);
});

test('a course counts only its published lessons', async () => {
  const { patient, adviser } = await makeCast(server);
  const lessons = [];
  for (const title of 'ABC') lessons.unshift(await publishItem(adviser, { title }));
  const lessonIds = lessons.map((lesson) => lesson.id);
  const course = await publishItem(adviser, { kind: 'course', title: 'Course', lessonIds });
  await advance(patient, course, { position: 0, at: null });
  await advance(patient, lessons[0], { position: 3 });
  await adviser.must.post(`/content/${lessonIds[1]}/unpublish`);
  const half = await patient.must.get(`/content/${course.id}`);
  assert.deepEqual(half.lessonIds, [lessonIds[0], lessonIds[2]]);
  assert.deepEqual([half.progress.fraction, half.progress.position], [0.5, 1]);
  assert.deepEqual(await titles(patient, 'inProgress=true'), ['Course']);
  await patient.must.put(`/content/${lessonIds[2]}/understood`);
  assert.deepEqual(await titles(patient, 'inProgress=true'), []);
  assert.equal((await adviser.must.get(`/content/${course.id}/learners`)).totals.finished, 1);
});

test('the author sees bound patients by name, and only until the binding ends', async () => {
  const { patient, otherPatient, adviser, binding, app } = await makeCast(server);
  const item = await publishItem(adviser);
  const learners = () => adviser.must.get(`/content/${item.id}/learners`);
  const steps = {
    notOpened: () =>
      adviser.must.post(`/content/${item.id}/recommendations`, {
        patientIds: [patient.id],
        note: 'Before Friday',
      }),
    started: () => advance(patient, item, { position: 1 }),
    finished: () => advance(patient, item, { position: 3 }),
    understood: () => patient.must.put(`/content/${item.id}/understood`),
    asked: () => app.write((trx) => markAsked(trx, patient.id, item.id)),
  };
  await advance(otherPatient, item, { position: 0 });
  for (const [state, step] of Object.entries(steps)) {
    await step();
    const { items, totals, others } = await learners();
    assert.deepEqual(
      [items.length, items[0].state, totals[state], others.started],
      [1, state, 1, 1],
    );
  }
  const { items } = await patient.must.get('/content?recommended=true');
  assert.equal(items[0].recommendation.note, 'Before Friday');

  await patient.must.post(`/adviser-applications/${binding.id}/end`);
  const after = await learners();
  assert.deepEqual([after.items, after.others.asked], [[], 1]);
  assert.deepEqual(await titles(patient, 'recommended=true'), []);
});

test('the counts of a course’s learners agree with the list', async () => {
  const { people } = server;
  const doctor = await people.doctor();
  const lessons = [await publishItem(doctor), await publishItem(doctor)];
  const lessonIds = lessons.map((lesson) => lesson.id);
  const course = await publishItem(doctor, { kind: 'course', lessonIds });
  const understand = (patient, { id }) => patient.must.put(`/content/${id}/understood`);
  const ask = (patient, { id }) => server.app.write((trx) => markAsked(trx, patient.id, id));
  const journeys = [
    ['notOpened'],
    ['started', [understand, lessons[0]], [ask, lessons[1]]],
    ['finished', [understand, lessons[0]], [understand, lessons[1]]],
    ['understood', [ask, course], [understand, lessons[0]], [understand, course]],
    ['asked', [understand, course], [ask, course]],
    ['asked', [ask, course]],
  ];
  for (const [n, [, ...steps]] of journeys.entries()) {
    const patient = await people.patient({ displayName: `Pat ${n}` });
    await people.bind(patient, doctor);
    for (const [step, item] of steps) await step(patient, item);
  }
  const { items, totals } = await doctor.must.get(`/content/${course.id}/learners`);
  assert.deepEqual(
    items.map(({ state }) => state),
    journeys.map(([state]) => state),
  );
  assert.deepEqual(totals, { notOpened: 1, started: 1, finished: 1, understood: 1, asked: 2 });
});
