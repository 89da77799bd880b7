import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishItem } from '../../testing/content.js';
import { upgradedServer } from './support/upgrade.js';

const NEW_INDEXES = [
  'tagsByDate',
  'tagsByAuthor',
  'savesByDate',
  'recommendationsByDate',
  'patientsByName',
  'contentByAuthorAndKind',
  'contentByAuthorAndTopic',
  'progressByAuthor',
];

async function drop({ schema }, indexes, table, columns) {
  for (const name of indexes) await schema.dropIndex(name).execute();
  for (const name of columns) await schema.alterTable(table).dropColumn(name).execute();
}

test('tags and progress from before the upgrade count after it', async (t) => {
  const path = '/content?adviser=true&tag=bp';
  const { people, filled } = await upgradedServer(t, '019-content-lists', {
    async fill({ people }) {
      const [patient, doctor] = [await people.patient(), await people.doctor()];
      await people.bind(patient, doctor);
      const tagged = { tags: ['bp', 'weight'] };
      await publishItem(doctor, tagged);
      const [read, withdrawn] = [await publishItem(doctor, tagged), await publishItem(doctor)];
      for (const { id } of [read, withdrawn]) await patient.must.put(`/content/${id}/understood`);
      await doctor.must.post(`/content/${withdrawn.id}/unpublish`);
      await doctor.must.post('/content', { kind: 'article', tags: ['bp'] });
      await publishItem(await people.doctor(), { tags: ['bp'] });
      return { patient, before: await patient.must.get(path) };
    },
    async undo(trx) {
      await drop(trx, NEW_INDEXES, 'contentTags', ['authorId', 'publishedAt']);
      await drop(trx, [], 'contentProgress', ['authorId']);
    },
  });
  const patient = await people.signIn(filled.patient.identity);
  assert.equal(filled.before.items.length, 2);
  assert.deepEqual(await patient.must.get(path), filled.before);
  assert.deepEqual(await patient.must.get('/content/unread'), { count: 1 });
  const { nextCursor } = await patient.must.get(`${path}&limit=1`);
  const rest = await patient.must.get(`${path}&cursor=${nextCursor}`);
  assert.deepEqual(rest.items, filled.before.items.slice(1));
});

test('doctors who joined before the upgrade are found after it', async (t) => {
  const { people, filled } = await upgradedServer(t, '020-doctor-search', {
    async fill({ people }) {
      await people.doctor({ displayName: 'Zoe Ward' });
      await people.doctor({ displayName: 'ÉMILE Roy', hospital: '协和医院', verified: false });
      return people.doctor({ displayName: 'de Vries', department: 'Transplant' });
    },
    async undo(trx) {
      const indexes = ['doctorsByName', 'doctorsByState'];
      await drop(trx, indexes, 'doctorProfiles', ['sortName', 'searchText']);
      const restore = (name, table, columns) =>
        trx.schema.createIndex(name).on(table).columns(columns).execute();
      await restore('doctorsByState', 'doctorProfiles', ['verifyState', 'submittedAt', 'userId']);
      await restore('usersByName', 'users', ['role', 'displayName', 'id']);
    },
  });
  const names = async (person, path) =>
    (await person.must.get(encodeURI(path))).items.map(({ displayName }) => displayName);
  const doctor = await people.signIn(filled.identity);
  assert.deepEqual(await names(doctor, '/doctors'), ['de Vries', 'Zoe Ward']);
  assert.deepEqual(await names(doctor, '/doctors?q=VRIES transplant'), ['de Vries']);
  const queue = await names(await people.moderator(), '/moderation/doctors?q=émile 协和');
  assert.deepEqual(queue, ['ÉMILE Roy']);
});
