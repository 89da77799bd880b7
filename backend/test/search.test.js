import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { publishItem } from '../../testing/content.js';
import { inChunks, nowIso } from '../database/queries.js';
import { gramsOfSearch, gramsOfText } from '../modules/content/grams.js';
import { rebuildSearchIndex } from '../modules/content/searchIndex.js';
import { testServer } from './support/server.js';
import { upgradedServer } from './support/upgrade.js';

async function found(person, q, filters) {
  const titles = [];
  let cursor;
  do {
    const query = new URLSearchParams({ q, limit: 150, ...filters, ...(cursor && { cursor }) });
    const page = await person.must.get(`/content?${query}`);
    titles.push(...page.items.map((card) => card.title));
    cursor = page.nextCursor;
  } while (cursor);
  return titles;
}

test('every part of a text has only grams that the text has', () => {
  const letters = fc.array(fc.constantFrom(...'abcde1 .%é钾血𠮷😀'), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(letters, fc.nat(20), fc.nat(12), (text, start, length) => {
      const part = text.slice(start, start + length).join('');
      const grams = gramsOfText(text.join(''));
      assert.equal(gramsOfSearch(part).size > 0, part.trim() !== '');
      for (const gram of gramsOfSearch(part)) assert.ok(grams.has(gram), gram);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('search finds parts of words, and follows an item until it is deleted', async (t) => {
  const { people, db } = await testServer({}, t);
  const doctor = await people.doctor();
  const body = 'HAEMODIALYSIS 5.5 高血钾 Почки 𠮷 salt-free `a\\b!`';
  const { id, version } = await publishItem(doctor, { title: 'First', body });
  const other = await publishItem(doctor, { title: 'Second', body: 'Salt, 血压 and 高血脂' });
  for (const q of [
    'dialysis',
    'Y',
    'lysi',
    '5.5',
    '钾',
    '血钾',
    'почк',
    '𠮷',
    't-f',
    'a\\b!',
    'salt fir',
  ]) {
    assert.deepEqual(await found(doctor, q), ['First'], q);
  }
  for (const q of ['zebra', '高血压', 'first second', '_', '\\'.repeat(2)]) {
    assert.deepEqual(await found(doctor, q), [], q);
  }

  await doctor.must.patch(`/content/${id}`, { version, body: 'Salt and transplants' });
  assert.deepEqual(await found(doctor, 'transplant'), ['First']);
  assert.deepEqual(await found(doctor, 'dialysis'), []);
  await doctor.must.post(`/content/${id}/unpublish`);
  assert.deepEqual(await found(doctor, 'salt'), ['Second']);
  assert.deepEqual(await found(doctor, 'transplant', { mine: true }), ['First']);
  await doctor.must.post(`/content/${id}/publish`);
  assert.deepEqual(await found(doctor, 'salt'), ['Second', 'First']);

  for (const gone of [id, other.id]) await doctor.must.delete(`/content/${gone}`);
  assert.deepEqual(await db.selectFrom('contentGrams').selectAll().execute(), []);
});

test('a text with too many grams to index is still found', async (t) => {
  const { people, db } = await testServer({}, t);
  const doctor = await people.doctor();
  const characters = Array.from({ length: 7000 }, (_, n) => String.fromCharCode(0x4e00 + n));
  const paragraphs = inChunks(characters).map((chunk) => chunk.join(''));
  await publishItem(doctor, { title: 'Long', body: paragraphs.join('\n\n') });
  assert.equal((await db.selectFrom('contentGrams').selectAll().execute()).length, 1);
  assert.deepEqual(await found(doctor, '一丁'), ['Long']);
  assert.deepEqual(await found(doctor, '丁一'), []);
});

test('authors who publish at once are all found', async (t) => {
  const { people } = await testServer({}, t);
  const doctors = await Promise.all([people.doctor(), people.doctor(), people.doctor()]);
  await Promise.all([...doctors, ...doctors].map((doctor) => publishItem(doctor)));
  assert.equal((await found(doctors[0], 'three')).length, 6);
});

test('paging through a large library gives every match, newest first', async (t) => {
  const { app, people, db } = await testServer({}, t);
  const doctor = await people.doctor();
  await publishItem(doctor);
  const model = await db.selectFrom('content').selectAll().executeTakeFirst();
  const items = Array.from({ length: 1100 }, (_, n) => ({
    ...model,
    id: randomUUID(),
    title: `Item ${n}`,
    publishedAt: nowIso(-(n + 1) * 60_000),
    searchText: [n % 3 === 0 && 'fistula', n % 50 === 0 && '香蕉'].join(' '),
  }));
  await app.write(async (trx) => {
    for (const rows of inChunks(items, 500)) await trx.insertInto('content').values(rows).execute();
    await rebuildSearchIndex(trx);
  });
  const every = (step) => items.filter((_, n) => n % step === 0).map(({ title }) => title);
  await publishItem(doctor, { title: 'Fistula' });
  assert.deepEqual(await found(doctor, 'fistula'), ['Fistula', ...every(3)]);
  assert.deepEqual(await found(doctor, '香蕉 fistula'), every(150));
});

test('items published before the index existed are found after the upgrade', async (t) => {
  const { people, filled } = await upgradedServer(t, '018-search-index', {
    async fill({ people }) {
      const doctor = await people.doctor();
      await doctor.must.post('/content', { kind: 'article', title: 'Potassium draft' });
      return { doctor, item: await publishItem(doctor, { title: 'Potassium', body: '少吃香蕉' }) };
    },
    async undo({ schema }) {
      await schema.dropTable('contentGrams').execute();
      await schema.dropTable('contentNumbers').execute();
    },
  });
  const doctor = await people.signIn(filled.doctor.identity);
  assert.deepEqual(await doctor.must.get(`/content/${filled.item.id}`), filled.item);
  assert.deepEqual(await found(doctor, 'POTASS 香蕉'), ['Potassium']);
});
