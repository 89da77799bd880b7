import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { answer, ask, questionFields } from '../../testing/posts.js';
import { nowIso } from '../database/queries.js';
import { testServer } from './support/server.js';

const { app, people } = await testServer();
const idsAt = async (person, path) => (await person.must.get(path)).items.map(({ id }) => id);

test('a doctor’s answer is marked and labelled, tells the asker and leaves the unanswered list', async () => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const question = await ask(patient, { channel: 'specialist' });
  const unanswered = '/questions?channel=specialist&unanswered=true';
  assert.ok((await idsAt(doctor, unanswered)).includes(question.id));
  assert.ok(!(await idsAt(doctor, '/questions?channel=community')).includes(question.id));

  const feed = await patient.connect();
  const given = await answer(doctor, question);
  assert.equal(given.byVerifiedDoctor, true);
  assert.equal(given.disclaimer, 'Online advice does not replace an in-person visit');
  assert.equal((await feed.next('notification')).notification.link, `/questions/${question.id}`);
  assert.ok(!(await idsAt(doctor, unanswered)).includes(question.id));
});

test('a withdrawn verification takes the mark off old answers and leaves the label', async () => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const { questionId } = await answer(doctor, await ask(patient));
  const moderator = await people.moderator();
  const verdict = { state: 'rejected', reason: 'The licence has lapsed.' };
  await moderator.must.post(`/moderation/doctors/${doctor.id}/verification`, verdict);
  const [shown] = (await patient.must.get(`/questions/${questionId}/answers`)).items;
  assert.deepEqual([shown.byVerifiedDoctor, shown.hospital], [false, null]);
  assert.ok(shown.disclaimer);
});

test('of twelve specialist questions sent at once, ten are taken and the rest told when to retry', async () => {
  const patient = await people.patient();
  const post = (id) => patient.post('/questions', questionFields({ id, channel: 'specialist' }));
  const replies = await Promise.all(Array.from({ length: 12 }, () => post()));
  const taken = replies.filter(({ status }) => status === 201);
  assert.equal(taken.length, 10);
  const refusal = replies.find(({ status }) => status === 429);
  assert.match(
    refusal.body.error.message,
    /10 questions in an hour\. Try again in (59|60) minutes/,
  );
  assert.equal((await post(taken[0].body.id)).status, 200);
  await ask(patient, { channel: 'community' });

  const anHourAgo = { createdAt: nowIso(-3_600_001) };
  await app.write((trx) =>
    trx.updateTable('questions').set(anHourAgo).where('id', '=', taken[0].body.id).execute(),
  );
  assert.equal((await post()).status, 201);
});

test('a repeated answer counts once and notifies once', async () => {
  const [patient, other] = [await people.patient(), await people.patient()];
  const path = `/questions/${(await ask(patient)).id}`;
  const body = { id: randomUUID(), body: 'Frozen grapes.' };
  const replies = await Promise.all([1, 2, 3].map(() => other.post(`${path}/answers`, body)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 201]);
  assert.equal(replies[0].body.disclaimer, null);
  assert.equal((await patient.must.get(path)).answerCount, 1);
  assert.equal((await patient.must.get('/notifications')).unread, 1);
});

test('each person has one helpful vote, which they can take back', async () => {
  const [patient, other, doctor] = [
    await people.patient(),
    await people.patient(),
    await people.doctor(),
  ];
  const { id, questionId } = await answer(doctor, await ask(patient));
  const path = `/questions/${questionId}/answers/${id}/helpful`;
  await Promise.all([patient, patient, patient].map((voter) => voter.must.put(path)));
  const voted = await other.must.put(path);
  assert.deepEqual([voted.helpfulCount, voted.votedHelpful], [2, true]);
  await other.must.delete(path);
  const undone = await other.must.delete(path);
  assert.deepEqual([undone.helpfulCount, undone.votedHelpful], [1, false]);
});

test('bad input is refused at its field, and nothing is saved', async () => {
  const [patient, other] = [await people.patient(), await people.patient()];
  const foreign = await other.must.upload();
  for (const bad of [
    { title: '  ' },
    { body: 'x'.repeat(4001) },
    { topic: 'a\0b' },
    { imageKeys: Array.from({ length: 10 }, () => randomUUID()) },
    { imageKeys: [foreign.key] },
  ]) {
    const { status, body } = await patient.post('/questions', questionFields(bad));
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, Object.keys(bad)]);
  }
  assert.deepEqual(await idsAt(patient, '/questions?channel=community&mine=true'), []);
});

test('members see a post’s photo and its author’s name, but never their address', async () => {
  const [patient, other] = [await people.patient(), await people.patient()];
  const { key } = await patient.must.upload();
  const question = await ask(patient, { imageKeys: [key] });
  await answer(patient, question);
  const path = `/questions/${question.id}`;
  const paths = [path, `${path}/answers`, '/questions?channel=community'];
  for (const each of paths) {
    const shown = JSON.stringify(await other.must.get(each));
    assert.ok(shown.includes(patient.displayName) && !shown.includes(patient.identity));
  }
  assert.equal((await other.get(`/files/${key}`)).status, 200);
  assert.equal((await (await people.signIn()).get(`/files/${key}`)).status, 404);
});
