import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/calendar.js';
import { daysFromNow, tacrolimus } from '../../testing/dailyCare.js';
import { ZONES } from '../../testing/timeZones.js';
import { nowIso } from '../database/queries.js';
import { checkDoses } from '../modules/medications/doseChecks.js';
import { clockIn } from '../services/clock.js';
import { testServer } from './support/server.js';

const { app, people } = await testServer();
// Far enough ahead to be in the future in every time zone, so that the real job has nothing to do.
const DAY = daysFromNow(3);

async function onTreatment(timeZone, ...items) {
  const patient = await people.patient({ timeZone });
  for (const item of items) {
    await patient.must.post('/medications', tacrolimus({ startDate: DAY, ...item }));
  }
  return {
    patient,
    checkAt: (time, zone = timeZone) => checkDoses(app, clockIn(zone).instantOf(DAY, time)),
    reminders: async () => (await patient.must.get('/notifications')).items,
    logs: async () => (await patient.must.get('/doses')).items,
  };
}

for (const zone of ZONES) {
  test(`in ${zone}, doses at one time store one reminder, and are missed after two hours`, async () => {
    const { checkAt, reminders, logs } = await onTreatment(zone, {}, { name: 'Sevelamer' });
    await checkAt('07:59');
    assert.deepEqual(await reminders(), []);

    await Promise.all([checkAt('08:00'), checkAt('08:00')]);
    await checkAt('10:00');
    const [{ kind, link, title, body }, ...others] = await reminders();
    assert.deepEqual([kind, link, others], ['dose', '/medications', []]);
    assert.doesNotMatch(title + body, /tacrolimus|sevelamer|\d/i);
    assert.deepEqual(await logs(), []);

    await checkAt('10:01');
    const missed = (await logs()).map(({ state, slot, date }) => `${state} ${date} ${slot}`);
    assert.deepEqual(missed, [`missed ${DAY} 08:00`, `missed ${DAY} 08:00`]);
  });
}

test('a silenced item stores no reminder', async () => {
  const { checkAt, reminders } = await onTreatment('UTC', { reminderOn: false });
  await checkAt('08:00');
  assert.deepEqual(await reminders(), []);
});

test('reminders follow the patient into a new time zone', async () => {
  const { patient, checkAt, reminders } = await onTreatment('UTC', {});
  await checkAt('01:00');
  await patient.must.put('/me/time-zone', { timeZone: 'Asia/Kolkata' });
  await checkAt('08:00', 'Asia/Kolkata');
  assert.equal((await reminders()).length, 1);
});

test('a late "taken" replaces a missed dose, survives a repeat or a skip, and can be undone', async () => {
  const patient = await people.patient();
  const { id } = await patient.must.post('/medications', tacrolimus());
  const date = clockIn('UTC').dateAt(Date.now() + 86_400_000);
  await checkDoses(app, Date.parse(`${date}T10:01Z`));
  const states = async () =>
    (await patient.must.get(`/doses?from=${date}`)).items.map(({ state }) => state);
  assert.deepEqual(await states(), ['missed']);

  const path = `/doses/${id}/${date}/08:00`;
  for (const state of ['taken', 'taken', 'skipped']) await patient.must.put(path, { state });
  assert.deepEqual(await states(), ['taken']);
  await patient.must.delete(path);
  assert.deepEqual(await states(), []);
});

test('adding a time to an item logs no missed dose for a time that had already passed', async () => {
  const patient = await people.patient();
  const once = tacrolimus({ frequency: 'qd', times: ['08:00'] });
  const { id } = await patient.must.post('/medications', once);
  const longAgo = { createdAt: nowIso(-30 * DAY_MS), updatedAt: nowIso(-30 * DAY_MS) };
  await app.write((trx) =>
    trx.updateTable('medications').set(longAgo).where('id', '=', id).execute(),
  );
  const missedSlots = async () => {
    await checkDoses(app, Date.now());
    return new Set((await patient.must.get('/doses')).items.map(({ slot }) => slot));
  };
  await patient.must.delete(`/doses/${id}/${daysFromNow(0)}/08:00`);
  assert.deepEqual(await missedSlots(), new Set(['08:00']));
  const twice = { version: 1, frequency: 'bid', times: ['08:00', '20:00'] };
  await patient.must.patch(`/medications/${id}`, twice);
  assert.deepEqual(await missedSlots(), new Set(['08:00']));
});

test('a log for next week, for 25:00 or of "missed" is refused', async () => {
  const patient = await people.patient();
  const { id } = await patient.must.post('/medications', tacrolimus());
  const faults = [
    [`${daysFromNow(7)}/08:00`, 'taken', 'date'],
    [`${daysFromNow(0)}/25:00`, 'taken', 'slot'],
    [`${daysFromNow(0)}/08:00`, 'missed', 'state'],
  ];
  for (const [dose, state, field] of faults) {
    const { body } = await patient.put(`/doses/${id}/${dose}`, { state });
    assert.deepEqual(Object.keys(body.error.fields), [field]);
  }
});
