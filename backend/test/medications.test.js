import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MEDICATION_LIMITS } from '../../domain/medications.js';
import { daysFromNow, tacrolimus } from '../../testing/dailyCare.js';
import { DRUG_LABELS } from '../modules/medications/labels/lookUp.js';
import { testServer } from './support/server.js';

const { people } = await testServer();

async function underCare() {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const binding = await people.bind(patient, doctor);
  const prescribe = (more) =>
    doctor.must.post('/medications', tacrolimus({ patientId: patient.id, ...more }));
  const end = () => patient.must.post(`/adviser-applications/${binding.id}/end`);
  return { patient, doctor, prescribe, end };
}
const itemsAt = async (person, path) => (await person.must.get(path)).items;
const pathOf = ({ id }) => `/medications/${id}`;

test('a repeated create makes one item, whose source and state the server decides', async () => {
  const patient = await people.patient();
  const claims = { id: randomUUID(), source: 'doctor', active: false, times: ['20:00', '08:00'] };
  const send = () => patient.post('/medications', tacrolimus({ ...claims, dose: 0.25 }));
  const replies = await Promise.all([send(), send()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 201]);
  const [{ source, active, times, dose }, ...others] = await itemsAt(patient, '/medications');
  assert.deepEqual([source, active, times, dose], ['self', true, ['08:00', '20:00'], 0.25]);
  assert.deepEqual(others, []);
});

test('bad values get a sentence at their field, on a create and on an edit', async () => {
  const patient = await people.patient();
  const item = await patient.must.post('/medications', tacrolimus());
  const faults = [
    [{ dose: 0 }, 'dose'],
    [{ dose: -2 }, 'dose'],
    [{ times: ['08:00', '25:00'] }, 'times'],
    [{ frequency: 'tid' }, 'times'],
    [{ endDate: daysFromNow(-31) }, 'endDate'],
  ];
  for (const [fault, field] of faults) {
    const replies = [
      await patient.post('/medications', tacrolimus(fault)),
      await patient.patch(pathOf(item), { version: 1, ...fault }),
    ];
    for (const { body } of replies) assert.deepEqual(Object.keys(body.error.fields), [field]);
  }
});

test('a doctor’s edit is recorded, and the patient is told with no name in the title', async () => {
  const { patient, doctor, prescribe } = await underCare();
  const order = await prescribe();
  const feed = await patient.connect();
  await doctor.must.patch(pathOf(order), { version: 1, dose: 1.5 });

  const { notification, refresh } = await feed.next('notification');
  assert.equal(notification.title, 'Your doctor changed your medicines');
  assert.equal(notification.body, 'Tacrolimus. Dose: now 1.5 mg (was 2 mg).');
  assert.equal(notification.link, pathOf(order));
  assert.ok(refresh.includes('medications'));
  const [edit, added] = await itemsAt(patient, `${pathOf(order)}/changes`);
  assert.deepEqual([edit.changedBy, edit.before.dose, edit.after.dose], [doctor.id, 2, 1.5]);
  assert.equal(added.before, null);
  await feed.close();
});

test('of five edits from one version, one wins and the rest are stale', async () => {
  const { doctor, prescribe } = await underCare();
  const order = await prescribe();
  const replies = await Promise.all(
    [3, 4, 5, 6, 7].map((dose) => doctor.patch(pathOf(order), { version: 1, dose })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409, 409, 409]);
  assert.equal((await itemsAt(doctor, `${pathOf(order)}/changes`)).length, 2);
});

test('a patient changes only an order’s reminder, until the binding ends', async () => {
  const { patient, doctor, prescribe, end } = await underCare();
  const path = pathOf(await prescribe());
  assert.equal((await patient.patch(path, { version: 1, dose: 9, reminderOn: false })).status, 403);
  const quiet = await patient.must.patch(path, { version: 1, reminderOn: false });
  assert.deepEqual([quiet.reminderOn, quiet.source], [false, 'doctor']);

  await end();
  const attempts = [
    await doctor.get(path),
    await doctor.patch(path, { version: 2, dose: 9 }),
    await doctor.post(`${path}/stop`, { version: 2 }),
    await doctor.post('/medications', tacrolimus({ patientId: patient.id })),
  ];
  assert.deepEqual(
    attempts.map(({ status }) => status),
    [404, 404, 404, 403],
  );
  assert.equal((await patient.must.patch(path, { version: 2, dose: 1 })).source, 'self');
});

test('a doctor cannot edit a self-added item, but an order replaces it in one step', async () => {
  const { patient, doctor, prescribe } = await underCare();
  const own = await patient.must.post('/medications', tacrolimus());
  assert.equal((await doctor.patch(pathOf(own), { version: 1, dose: 3 })).status, 403);

  const order = await prescribe({ replacesIds: [own.id] });
  const ids = async (active) =>
    (await itemsAt(patient, `/medications?active=${active}`)).map(({ id }) => id);
  await assert.rejects(prescribe({ replacesIds: [own.id] }), /400/);
  assert.deepEqual([await ids(true), await ids(false)], [[order.id], [own.id]]);
});

test('an order that starts later ends the replaced item on the day before', async () => {
  const { patient, prescribe } = await underCare();
  const own = await patient.must.post('/medications', tacrolimus());
  await prescribe({ replacesIds: [own.id], startDate: daysFromNow(5) });
  const { active, endDate } = await patient.must.get(pathOf(own));
  assert.deepEqual([active, endDate], [true, daysFromNow(4)]);
});

test('starting an order sooner ends the item that it replaces sooner', async () => {
  const { patient, doctor, prescribe } = await underCare();
  const own = await patient.must.post('/medications', tacrolimus());
  const order = await prescribe({ replacesIds: [own.id], startDate: daysFromNow(5) });
  await doctor.must.patch(pathOf(order), { version: 1, startDate: daysFromNow(3) });
  assert.equal((await patient.must.get(pathOf(own))).endDate, daysFromNow(2));
  await doctor.must.patch(pathOf(order), { version: 2, startDate: daysFromNow(-1) });
  assert.equal((await patient.must.get(pathOf(own))).active, false);
});

test('putting an order off, or stopping it before it starts, leaves no gap in the old item', async () => {
  const { patient, doctor, prescribe } = await underCare();
  const own = await patient.must.post('/medications', tacrolimus({ endDate: daysFromNow(20) }));
  const order = await prescribe({ replacesIds: [own.id], startDate: daysFromNow(5) });
  const lastDay = async () => (await patient.must.get(pathOf(own))).endDate;
  await doctor.must.patch(pathOf(order), { version: 1, startDate: daysFromNow(30) });
  assert.equal(await lastDay(), daysFromNow(20));
  await doctor.must.patch(pathOf(order), { version: 2, startDate: daysFromNow(9) });
  assert.equal(await lastDay(), daysFromNow(8));
  await doctor.must.post(`${pathOf(order)}/stop`, { version: 3 });
  assert.equal(await lastDay(), daysFromNow(20));
});

test('a last day that the patient chose is not moved when the order is put off', async () => {
  const { patient, doctor, prescribe } = await underCare();
  const own = await patient.must.post('/medications', tacrolimus());
  const order = await prescribe({ replacesIds: [own.id], startDate: daysFromNow(5) });
  await patient.must.patch(pathOf(own), { version: 2, endDate: daysFromNow(2) });
  await doctor.must.patch(pathOf(order), { version: 1, startDate: daysFromNow(9) });
  assert.equal((await patient.must.get(pathOf(own))).endDate, daysFromNow(2));
});

test('a full list refuses more until an item is stopped, which then cannot be edited', async () => {
  const patient = await people.patient();
  const add = () => patient.post('/medications', tacrolimus());
  const [{ body }] = await Promise.all(Array.from({ length: MEDICATION_LIMITS.active }, add));
  assert.equal((await add()).status, 409);
  assert.equal((await patient.must.post(`${pathOf(body)}/stop`, { version: 1 })).active, false);
  assert.equal((await patient.patch(pathOf(body), { version: 2, dose: 1 })).status, 409);
  assert.equal((await add()).status, 201);
});

test('every label is found by its name, with its source and a model-written notice', async () => {
  const patient = await people.patient();
  assert.equal(DRUG_LABELS.length, 20);
  for (const { name, label } of DRUG_LABELS) {
    const { labels, notice } = await patient.must.get(
      `/drug-labels?name=${name.toUpperCase()}%201mg`,
    );
    assert.deepEqual(
      labels.map((found) => found.label),
      [label],
    );
    assert.match(notice, /model-written summary/);
  }
});

test('an unknown or misspelt name does not read as having no warnings', async () => {
  const patient = await people.patient();
  for (const name of ['tacro', 'temsirolimus', '他克莫司']) {
    const { labels, notice } = await patient.must.get(`/drug-labels?name=${encodeURI(name)}`);
    assert.deepEqual(labels, []);
    assert.match(notice, /no information.*does not mean it has no warnings/);
  }
});
