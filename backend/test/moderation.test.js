import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishItem } from '../../testing/content.js';
import { answer, ask, report } from '../../testing/posts.js';
import { testServer } from './support/server.js';

const { people } = await testServer();
const moderator = await people.moderator();
const [author, reader, ...reporters] = await Promise.all(
  Array.from({ length: 5 }, () => people.patient()),
);

const decide = (targetType, { id }, hidden) =>
  moderator.must.post('/reports/decisions', { targetType, targetId: id, hidden });
const inConsole = async ({ id }, state) =>
  (await moderator.must.get(`/reports?state=${state}`)).items.filter(
    ({ targetId }) => targetId === id,
  );
const isListed = async (path, { id }) =>
  (await reader.must.get(path)).items.some((item) => item.id === id);

const KINDS = {
  question: { make: () => ask(author), list: () => '/questions?channel=community' },
  answer: {
    make: async () => answer(author, await ask(reader)),
    list: ({ questionId }) => `/questions/${questionId}/answers`,
  },
  content: { make: () => publishItem(author, { kind: 'experience' }), list: () => '/content' },
};

for (const [type, { make, list }] of Object.entries(KINDS)) {
  test(`${type}: three different people hide it, and resolved reports do not count again`, async () => {
    const post = await make();
    const isShown = () => isListed(list(post), post);
    for (const n of [0, 0, 0, 1]) await report(reporters[n], type, post, `Reason ${n}`);
    assert.equal(await isShown(), true);
    await report(reporters[2], type, post, 'Reason 2');
    assert.equal(await isShown(), false);

    const [item, ...repeats] = await inConsole(post, 'open');
    assert.deepEqual(repeats, []);
    assert.deepEqual(item.reasons.sort(), ['Reason 0', 'Reason 1', 'Reason 2']);
    assert.deepEqual([item.post.hidden, item.post.authorName], [true, author.displayName]);
    assert.equal((await moderator.get(item.post.link.replace('/learn', '/content'))).status, 200);

    await decide(type, post, false);
    assert.deepEqual(await inConsole(post, 'open'), []);
    for (const person of [...reporters, reader]) await report(person, type, post);
    assert.equal(await isShown(), true);
    assert.equal((await inConsole(post, 'open'))[0].reasons.length, 1);
  });

  test(`${type}: a moderator can hide it at once, find it again and restore it`, async () => {
    const post = await make();
    await decide(type, post, true);
    assert.equal(await isListed(list(post), post), false);
    assert.equal((await inConsole(post, 'resolved'))[0].post.hidden, true);
    await decide(type, post, false);
    assert.equal(await isListed(list(post), post), true);
  });
}

test('a hidden question takes its photo and answers with it, except for its author, who is told', async () => {
  const asker = await people.patient();
  const { key } = await asker.must.upload();
  const question = await ask(asker, { imageKeys: [key] });
  await Promise.all(reporters.map((person) => report(person, 'question', question)));
  await decide('question', question, true);
  for (const path of [
    `/questions/${question.id}`,
    `/questions/${question.id}/answers`,
    `/files/${key}`,
  ]) {
    const replies = await Promise.all([reader, asker, moderator].map((person) => person.get(path)));
    assert.deepEqual(
      replies.map(({ status }) => status),
      [404, 200, 200],
    );
  }
  const { items } = await asker.must.get('/notifications');
  assert.deepEqual(
    items.map(({ title }) => title),
    ['A post of yours is hidden'],
  );
});

test('hiding the only answer puts the question back on the unanswered list', async () => {
  const question = await ask(author, { channel: 'specialist' });
  const given = await answer(await people.doctor(), question);
  await decide('answer', given, true);
  await decide('answer', given, true);
  assert.equal(await isListed('/questions?unanswered=true', question), true);
  await decide('answer', given, false);
  assert.equal(await isListed('/questions?unanswered=true', question), false);
});

test('a draft or a blank reason is refused, and reports on a deleted post can be closed', async () => {
  const doctor = await people.doctor();
  const draft = await doctor.must.post('/content', { kind: 'article', title: 'Draft' });
  await assert.rejects(report(reader, 'content', draft), /404/);
  const item = await publishItem(doctor);
  await assert.rejects(report(reader, 'content', item, ' '), /Say what is wrong/);

  await report(reader, 'content', item);
  await doctor.must.delete(`/content/${item.id}`);
  assert.equal((await inConsole(item, 'open'))[0].post, null);
  await decide('content', item, true);
  assert.deepEqual(await inConsole(item, 'open'), []);
});
