import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicSession, daysFromNow } from '../../testing/dailyCare.js';
import { testServer } from './support/server.js';

const { people } = await testServer();
const itemsAt = async (person, path) => (await person.must.get(path)).items;

test('followers hear of each real change once, and other patients hear nothing', async () => {
  const [doctor, follower] = [await people.doctor(), await people.patient()];
  const stranger = await people.patient();
  await follower.must.put(`/doctors/${doctor.id}/follow`);
  const feed = await follower.connect();
  const path = `/schedule/${(await doctor.must.post('/schedule', clinicSession())).id}`;
  for (const period of ['am', 'pm', 'pm']) await doctor.must.patch(path, { period });
  const [moved] = await itemsAt(follower, '/schedule');
  assert.equal(moved.state, 'changed');
  assert.match(moved.previous, /morning, Kidney clinic/);

  await doctor.must.post(`${path}/cancel`);
  await doctor.must.post(`${path}/cancel`);
  for (const state of ['scheduled', 'changed', 'cancelled']) {
    assert.equal((await feed.next('schedule')).session.state, state);
  }
  const links = (await itemsAt(follower, '/notifications')).map(({ link }) => link);
  assert.deepEqual(links, ['/schedule', '/schedule', '/schedule']);
  assert.equal((await doctor.patch(path, { period: 'am' })).status, 409);

  assert.deepEqual(await itemsAt(stranger, '/notifications'), []);
  assert.deepEqual(await itemsAt(stranger, '/schedule'), []);
  assert.equal((await itemsAt(stranger, `/schedule?doctorId=${doctor.id}`)).length, 1);
  await feed.close();
});

test('sessions read in the order of the day across pages', async () => {
  const doctor = await people.doctor();
  for (const period of ['evening', 'am', 'pm']) {
    await doctor.must.post('/schedule', clinicSession({ period }));
  }
  const first = await doctor.must.get('/schedule?limit=2');
  const rest = await itemsAt(doctor, `/schedule?cursor=${first.nextCursor}`);
  assert.equal([...first.items, ...rest].map(({ period }) => period).join(' '), 'am pm evening');
});

test('a doctor holds one session at a time, and a cancelled one frees its place', async () => {
  const doctor = await people.doctor();
  const add = () => doctor.post('/schedule', clinicSession());
  const replies = await Promise.all([add(), add(), add()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 400, 400]);
  await doctor.must.post(`/schedule/${replies.find(({ body }) => body.id).body.id}/cancel`);
  assert.equal((await add()).status, 201);
});

test('a past or far-off day, a blank place and an unknown period are refused', async () => {
  const doctor = await people.doctor();
  const dates = [-2, 800].map((days) => ({ date: daysFromNow(days) }));
  for (const fault of [...dates, { location: '' }, { period: 'night' }]) {
    const { body } = await doctor.post('/schedule', clinicSession(fault));
    assert.deepEqual(Object.keys(body.error.fields), Object.keys(fault));
  }
});
