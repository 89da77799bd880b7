import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assessVital } from '../../domain/vitals.js';
import { hoursAgo, vital } from '../../testing/readings.js';
import { testServer } from './support/server.js';

const { people } = await testServer();
const now = Date.now();

async function scales(details) {
  const { must, profile } = await people.patient(details);
  const oldestFirst = async () => (await must.get('/vitals')).items.reverse();
  return {
    must,
    profile,
    oldestFirst,
    weigh: (kg, hours) => must.post('/vitals', vital('weight', kg, hoursAgo(hours, now))),
    flags: async () => (await oldestFirst()).map(({ critical }) => critical),
    alerts: async () => (await must.get('/alerts')).items,
  };
}

test('exactly 2 kg is not critical, and more within exactly 24 hours is', async () => {
  const { weigh, flags } = await scales();
  for (const [kg, hours] of [
    [62.4, 80],
    [64.4, 79],
    [62.3, 55],
    [70, 30],
  ])
    await weigh(kg, hours);
  assert.deepEqual(await flags(), [false, false, true, false]);
});

test('a back-dated weight makes the next one critical, and deleting it takes that back', async () => {
  const { weigh, flags, alerts, must } = await scales();
  const next = await weigh(73, 1);
  const backDated = await weigh(70, 10);
  assert.deepEqual(await flags(), [false, true]);
  assert.deepEqual(
    (await alerts()).map(({ sourceId }) => sourceId),
    [next.id],
  );

  await must.delete(`/vitals/${backDated.id}`);
  assert.deepEqual(await flags(), [false]);
  assert.equal((await alerts())[0].valueCorrected, true);
});

test('a loss on haemodialysis alerts with its direction', async () => {
  const { weigh, alerts } = await scales({ stage: 'dialysis', dialysisType: 'hemo' });
  await weigh(72.6, 6);
  assert.equal((await weigh(70, 1)).critical, true);
  assert.match((await alerts())[0].summary, /down 2\.6 kg.*on haemodialysis/);
});

test('an acknowledged gain reopens when an edit of the weight before it changes its size', async () => {
  const { weigh, alerts, must } = await scales();
  const before = await weigh(70, 6);
  await weigh(72.1, 1);
  const [{ id }] = await alerts();
  await must.post(`/alerts/${id}/acknowledge`);

  await must.patch(`/vitals/${before.id}`, { value: 66.1 });
  const [alert, ...others] = await alerts();
  assert.deepEqual([alert.id, alert.state, others], [id, 'open', []]);
  assert.match(alert.summary, /up 6 kg/);
});

test('an acknowledged gain stays closed when a re-check only adds that it is on haemodialysis', async () => {
  const { weigh, alerts, must, profile } = await scales();
  const before = await weigh(70, 6);
  await weigh(73, 1);
  await must.post(`/alerts/${(await alerts())[0].id}/acknowledge`);

  await must.put('/me/patient-profile', { ...profile, stage: 'dialysis', dialysisType: 'hemo' });
  await must.patch(`/vitals/${before.id}`, { measuredAt: hoursAgo(7, now) });
  const [alert] = await alerts();
  assert.equal(alert.state, 'acknowledged');
  assert.match(alert.summary, /up 3 kg.*on haemodialysis/);
});

test('weights sent at the same moment are still compared with each other', async () => {
  const { weigh, flags } = await scales();
  await Promise.all([60, 63, 66, 69, 72].map((kg, n) => weigh(kg, 10 - n)));
  assert.deepEqual(await flags(), [false, true, true, true, true]);
});

test('of two weights at one instant, only one is critical', async () => {
  const { weigh, alerts } = await scales();
  await weigh(60, 1);
  await weigh(65, 1);
  assert.equal((await alerts()).length, 1);
});

test('after any additions, moves and deletions, exactly the critical weights have a live alert', async () => {
  const step = fc.record({
    action: fc.constantFrom('add', 'add', 'move', 'delete'),
    kg: fc.constantFrom(60, 61.5, 63, 66),
    hours: fc.integer({ min: 1, max: 70 }),
  });
  const steps = fc.uniqueArray(step, {
    selector: ({ hours }) => hours,
    minLength: 8,
    maxLength: 14,
  });

  async function holds(script) {
    const { weigh, must, oldestFirst, alerts } = await scales();
    const ids = [];
    for (const { action, kg, hours } of script) {
      const target = hours % ids.length;
      if (action === 'add' || ids.length === 0) ids.push((await weigh(kg, hours)).id);
      else if (action === 'delete') await must.delete(`/vitals/${ids.splice(target, 1)}`);
      else
        await must.patch(`/vitals/${ids[target]}`, { value: kg, measuredAt: hoursAgo(hours, now) });
    }
    const readings = await oldestFirst();
    const expected = readings.filter(
      (each, at) => assessVital(each, readings[at - 1]).level === 'critical',
    );
    assert.deepEqual(
      readings.filter(({ critical }) => critical),
      expected,
    );
    const live = (await alerts()).filter((alert) => !alert.valueCorrected && !alert.sourceDeleted);
    assert.deepEqual(
      live.map(({ sourceId }) => sourceId).sort(),
      expected.map(({ id }) => id).sort(),
    );
  }
  await fc.assert(fc.asyncProperty(steps, holds), { seed: 20260301, numRuns: 20 });
});
