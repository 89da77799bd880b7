import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HISTORY_KINDS } from '../../domain/history.js';
import { biopsy, daysFromNow } from '../../testing/dailyCare.js';
import { testServer } from './support/server.js';

const { people } = await testServer();

test('all seven kinds are kept, and read newest first across pages', async () => {
  const patient = await people.patient();
  for (const [index, { value: kind }] of HISTORY_KINDS.entries()) {
    await patient.must.post('/history', biopsy({ kind, date: `${2020 - index}-01-01` }));
  }
  const first = await patient.must.get('/history?limit=4');
  const second = await patient.must.get(`/history?cursor=${first.nextCursor}`);
  assert.equal(
    [...first.items, ...second.items].map(({ kind }) => kind).join(' '),
    'diagnosis hospitalization dialysisStart surgery transplant biopsy other',
  );
});

test('the outbox can repeat a create, an edit and a deletion', async () => {
  const patient = await people.patient();
  const event = biopsy({ id: randomUUID(), notes: '左肾' });
  const twice = async (send) => [(await send()).status, (await send()).status];
  const path = `/history/${event.id}`;

  assert.deepEqual(await twice(() => patient.post('/history', event)), [201, 200]);
  assert.deepEqual(await twice(() => patient.patch(path, { title: 'Biopsy' })), [200, 200]);
  const { items } = await patient.must.get('/history');
  assert.deepEqual(items, [{ ...event, title: 'Biopsy', patientId: patient.id }]);
  assert.deepEqual(await twice(() => patient.delete(path)), [200, 200]);
  assert.deepEqual((await patient.must.get('/history')).items, []);
});

test('a future or impossible date, a blank title and an unknown kind are refused', async () => {
  const patient = await people.patient();
  const faults = [{ date: daysFromNow(3) }, { date: '2021-02-30' }, { title: ' ' }, { kind: 'x' }];
  for (const fault of faults) {
    const { body } = await patient.post('/history', biopsy(fault));
    assert.deepEqual(Object.keys(body.error.fields), Object.keys(fault));
  }
});

test('the adviser follows the history live, until the binding ends', async () => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const binding = await people.bind(patient, doctor);
  const feed = await doctor.connect();
  await patient.must.post('/history', biopsy());
  await feed.next(({ refresh }) => refresh?.includes('history'));
  await patient.must.post(`/adviser-applications/${binding.id}/end`);
  assert.equal((await doctor.get(`/history?patientId=${patient.id}`)).status, 403);
  await feed.close();
});
