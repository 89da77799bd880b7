import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { clientFor } from '../../testing/client.js';
import { bp, hoursAgo, vital } from '../../testing/readings.js';
import { testServer } from './support/server.js';
import { upgradedServer } from './support/upgrade.js';

const { people, db } = await testServer();
const itemsAt = async (person, path) => (await person.must.get(path)).items;

test('a reading is stored with its unit, and critical is never taken from the caller', async () => {
  const patient = await people.patient();
  const body = {
    ...bp(120, 80, '2026-03-01T09:30:00+02:00'),
    value: 7,
    critical: true,
    note: ' 晨起 <b> ',
  };
  const saved = await patient.must.post('/vitals', body);
  assert.deepEqual(saved, {
    ...bp(120, 80, '2026-03-01T07:30:00.000Z'),
    id: saved.id,
    patientId: patient.id,
    value: null,
    unit: 'mmHg',
    note: '晨起 <b>',
    critical: false,
  });
  assert.deepEqual(await itemsAt(patient, '/vitals'), [saved]);
});

test('bad readings are refused at the field and nothing is stored', async () => {
  const patient = await people.patient();
  const cases = [
    [bp(120, 130), 'diastolic'],
    [bp(270, 150), 'systolic'],
    [bp(120), 'diastolic'],
    [vital('heartRate', 72.5), 'value'],
    [vital('weight', '70'), 'value'],
    [vital('urineOutput', null), 'value'],
    [vital('height', 170), 'type'],
    [vital('weight', 70, hoursAgo(-25)), 'measuredAt'],
    [{ ...vital('weight', 70), note: 'a\0b' }, 'note'],
  ];
  for (const [body, field] of cases) {
    const { status, body: reply } = await patient.post('/vitals', body);
    assert.deepEqual([status, Object.keys(reply.error.fields)], [400, [field]]);
  }
  assert.deepEqual(await itemsAt(patient, '/vitals'), []);
});

test('a time up to a day ahead is recorded as the server’s now', async () => {
  const patient = await people.patient();
  const before = hoursAgo(0);
  const { measuredAt } = await patient.must.post('/vitals', vital('weight', 70, hoursAgo(-23)));
  assert.ok(before <= measuredAt && measuredAt <= hoursAgo(0));
});

test('a fast clock’s time that is sent again neither moves the reading nor alerts again', async () => {
  const patient = await people.patient();
  const ahead = bp(190, 100, hoursAgo(-2));
  const saved = await patient.must.post('/vitals', ahead);
  const path = `/vitals/${saved.id}`;
  assert.deepEqual(await patient.must.patch(path, ahead), saved);
  assert.equal((await itemsAt(patient, '/notifications')).length, 1);

  const later = { measuredAt: hoursAgo(-3) };
  const moved = await patient.must.patch(path, later);
  await patient.must.patch(path, { note: '' });
  assert.ok(moved.measuredAt > saved.measuredAt);
  assert.deepEqual(await patient.must.patch(path, later), moved);
  assert.equal((await itemsAt(patient, '/notifications')).length, 2);
});

test('readings stored before fast clocks’ times were kept open whole and can be edited', async (t) => {
  const { url, filled } = await upgradedServer(t, '017-fast-clock-time', {
    async fill(server) {
      const { must, token } = await server.people.patient();
      return { token, saved: await must.post('/vitals', { ...bp(190, 100), note: 'Dizzy' }) };
    },
    undo: (trx) => trx.schema.alterTable('vitals').dropColumn('fastClockTime').execute(),
  });
  const patient = clientFor(url, filled.token);
  assert.deepEqual(await itemsAt(patient, '/vitals'), [filled.saved]);
  const edited = await patient.must.patch(`/vitals/${filled.saved.id}`, { diastolic: 101 });
  assert.deepEqual(edited, { ...filled.saved, diastolic: 101 });
});

test('a create repeated at once makes one reading, one alert and one notification', async () => {
  const patient = await people.patient();
  const body = { ...bp(190, 100), id: randomUUID() };
  const replies = await Promise.all([1, 2, 3, 4].map(() => patient.post('/vitals', body)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 201]);
  for (const reply of replies) assert.deepEqual(reply.body, replies[0].body);
  for (const path of ['/vitals', '/alerts', '/notifications']) {
    assert.equal((await itemsAt(patient, path)).length, 1, path);
  }
});

test('another patient’s id is refused without showing their reading', async () => {
  const [owner, other] = [await people.patient(), await people.patient()];
  const { id } = await owner.must.post('/vitals', bp(133, 77));
  const { status, body } = await other.post('/vitals', { ...bp(120, 80), id });
  assert.deepEqual([status, Object.keys(body)], [409, ['error']]);
});

test('ordinary readings that arrive together each get their own answer', async () => {
  const [patient, other] = [await people.patient(), await people.patient()];
  const taken = await other.must.post('/vitals', bp(110, 70));
  const twice = { ...bp(125, 80), id: randomUUID() };
  const pulses = Array.from({ length: 80 }, (_, index) => vital('heartRate', 45 + index));
  const bodies = [twice, twice, { ...bp(126, 81), id: taken.id }, ...pulses];
  const replies = await Promise.all(bodies.map((body) => patient.post('/vitals', body)));

  const [first, second, refused, ...rest] = replies;
  assert.deepEqual([first.status, second.status].sort(), [200, 201]);
  assert.equal(refused.status, 409);
  assert.deepEqual(
    rest.map(({ status, body }) => [status, body.value]),
    pulses.map(({ value }) => [201, value]),
  );
  assert.equal((await itemsAt(patient, '/vitals?limit=100')).length, 81);
  assert.deepEqual(await itemsAt(other, '/vitals'), [taken]);
});

test('a deleted reading is emptied, and a late repeat neither restores it nor alerts again', async () => {
  const patient = await people.patient();
  const body = { ...bp(190, 100), id: randomUUID(), note: 'private' };
  await patient.must.post('/vitals', body);
  await patient.must.delete(`/vitals/${body.id}`);
  await patient.must.delete(`/vitals/${body.id}`);

  const repeat = await patient.post('/vitals', body);
  assert.deepEqual([repeat.status, repeat.body.deleted], [200, true]);
  assert.equal((await patient.patch(`/vitals/${body.id}`, { systolic: 200 })).status, 404);
  assert.deepEqual(await itemsAt(patient, '/vitals'), []);
  assert.deepEqual(
    (await itemsAt(patient, '/alerts')).map((alert) => alert.sourceDeleted),
    [true],
  );
  const rows = await db
    .selectFrom('vitals')
    .select(['systolic', 'note'])
    .where('id', '=', body.id)
    .execute();
  assert.deepEqual(rows, [{ systolic: null, note: null }]);
});

test('an edit is checked as a whole reading and moves its alert', async () => {
  const patient = await people.patient();
  const path = `/vitals/${(await patient.must.post('/vitals', bp(120, 80))).id}`;
  assert.ok((await patient.patch(path, { diastolic: 130 })).body.error.fields.diastolic);
  assert.ok((await patient.patch(path, { type: 'weight', value: 70 })).body.error.fields.type);

  assert.equal((await patient.must.patch(path, { systolic: 190 })).critical, true);
  assert.equal((await patient.must.patch(path, { note: 'After stairs' })).critical, true);
  assert.equal((await itemsAt(patient, '/notifications')).length, 1);

  const corrected = await patient.must.patch(path, { systolic: 130, note: null });
  assert.deepEqual([corrected.critical, corrected.note], [false, null]);
  assert.deepEqual(await itemsAt(patient, '/vitals'), [corrected]);
  assert.deepEqual(
    (await itemsAt(patient, '/alerts')).map((alert) => alert.valueCorrected),
    [true],
  );
});

test('a low blood pressure raises no alert, and the adviser’s screen is told to refresh', async () => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await people.bind(patient, doctor);
  const feed = await doctor.connect();
  await patient.must.post('/vitals', bp(85, 55));
  await feed.next((frame) => frame.refresh?.includes('vitals'));
  assert.deepEqual(await itemsAt(doctor, '/alerts'), []);
  await feed.close();
});

test('pages hold every reading once, even at one instant, and latest has one of each type', async () => {
  const patient = await people.patient();
  const at = hoursAgo(2);
  for (const pulse of [60, 61, 62, 63, 64])
    await patient.must.post('/vitals', vital('heartRate', pulse, at));
  await patient.must.post('/vitals', vital('urineOutput', 0, hoursAgo(1)));
  await patient.must.post('/vitals', vital('urineOutput', 900, hoursAgo(30)));

  const first = await patient.must.get('/vitals?type=heartRate&limit=3');
  const rest = await itemsAt(patient, `/vitals?type=heartRate&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest].map(({ value }) => value).sort(),
    [60, 61, 62, 63, 64],
  );
  const latest = await itemsAt(patient, '/vitals/latest');
  assert.deepEqual(
    latest.map(({ value }) => value),
    [first.items[0].value, 0],
  );
});

test('a trend has statistics over every reading and keeps extremes and critical points', async () => {
  const patient = await people.patient();
  const special = { 100: [185, 95], 200: [70, 40], 201: [179, 109], 202: [150, 110] };
  const pairs = Array.from({ length: 600 }, (_, n) => special[n] ?? [120 + (n % 7), 80 + (n % 5)]);
  await Promise.all(
    pairs.map((pair, n) => patient.must.post('/vitals', bp(...pair, hoursAgo(12 * n + 1)))),
  );

  const { count, statistics, points } = await patient.must.get('/vitals/trend?type=bp');
  const mean = (line) => pairs.reduce((sum, pair) => sum + pair[line], 0) / 600;
  assert.equal(count, 600);
  assert.deepEqual(statistics, [
    { count, min: 70, max: 185, mean: mean(0) },
    { count, min: 40, max: 110, mean: mean(1) },
  ]);
  assert.ok(points.length < 200);
  assert.ok(points.some(({ values }) => values[0] === 70));
  const critical = points.filter((point) => point.critical).map(({ values }) => values);
  assert.deepEqual(critical, [special[202], special[100]]);
  assert.equal((await patient.must.get('/vitals/trend?type=bp&days=7')).count, 14);
  assert.deepEqual(await patient.must.get('/vitals/trend?type=weight'), {
    count: 0,
    statistics: [],
    points: [],
  });
});

test('PUT saves a reading whether or not its first version arrived, and can be repeated', async () => {
  const patient = await people.patient();
  const first = await patient.must.post('/vitals', { ...bp(220, 80), note: 'Slip' });
  const corrected = bp(120, 80);
  const statuses = [];
  for (const id of [first.id, first.id, randomUUID()])
    statuses.push((await patient.put(`/vitals/${id}`, corrected)).status);
  assert.deepEqual(statuses, [200, 200, 201]);
  const { items } = await patient.must.get('/vitals');
  assert.deepEqual(
    items.map(({ systolic, note }) => [systolic, note]),
    Array(2).fill([120, null]),
  );

  const stranger = await people.patient();
  assert.equal((await stranger.put(`/vitals/${first.id}`, bp(130, 85))).status, 409);
  await patient.must.delete(`/vitals/${first.id}`);
  assert.equal((await patient.put(`/vitals/${first.id}`, corrected)).status, 404);
});
